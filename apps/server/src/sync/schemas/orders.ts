import type { orderCommands } from '@fti/domain/commands/orders/index';
import type { PayloadSchemas } from './payload-schemas';

export const orderSchemas: PayloadSchemas<typeof orderCommands> = {};
