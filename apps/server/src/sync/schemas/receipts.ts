import type { receiptCommands } from '@fti/domain/commands/receipts/index';
import type { PayloadSchemas } from './payload-schemas';

export const receiptSchemas: PayloadSchemas<typeof receiptCommands> = {};
