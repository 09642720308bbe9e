import type { barcodeCommands } from '@fti/domain/commands/barcodes/index';
import type { PayloadSchemas } from './payload-schemas';

export const barcodeSchemas: PayloadSchemas<typeof barcodeCommands> = {};
