import type { correctionCommands } from '@fti/domain/commands/corrections/index';
import type { PayloadSchemas } from './payload-schemas';

export const correctionSchemas: PayloadSchemas<typeof correctionCommands> = {};
