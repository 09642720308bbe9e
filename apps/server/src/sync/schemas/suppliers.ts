import type { supplierCommands } from '@fti/domain/commands/suppliers/index';
import type { PayloadSchemas } from './payload-schemas';

export const supplierSchemas: PayloadSchemas<typeof supplierCommands> = {};
