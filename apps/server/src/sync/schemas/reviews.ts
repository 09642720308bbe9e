import type { reviewCommands } from '@fti/domain/commands/reviews/index';
import { LIMITS } from '@fti/domain/limits';
import { createTextField, idField } from '../../http/fields';
import type { PayloadSchemas } from './payload-schemas';

export const reviewSchemas: PayloadSchemas<typeof reviewCommands> = {
  review_movement: { movement_id: idField, note: createTextField(LIMITS.noteLength) },
};
