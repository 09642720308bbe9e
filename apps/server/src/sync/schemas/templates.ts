import type { templateCommands } from '@fti/domain/commands/templates/index';
import type { PayloadSchemas } from './payload-schemas';

export const templateSchemas: PayloadSchemas<typeof templateCommands> = {};
