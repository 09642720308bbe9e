import type { reviewCommands } from '@fti/domain/commands/reviews/index';
import type { PayloadSchemas } from './payload-schemas';

export const reviewSchemas: PayloadSchemas<typeof reviewCommands> = {};
