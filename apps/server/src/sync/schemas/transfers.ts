import type { transferCommands } from '@fti/domain/commands/transfers/index';
import type { PayloadSchemas } from './payload-schemas';

export const transferSchemas: PayloadSchemas<typeof transferCommands> = {};
