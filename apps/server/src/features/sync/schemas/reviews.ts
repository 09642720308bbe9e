import type { reviewCommands } from '@fti/domain/commands/reviews/index';
import { LIMITS } from '@fti/domain/primitives/limits';
import { field, type PayloadSchemas } from './field';

export const reviewSchemas: PayloadSchemas<typeof reviewCommands> = {
  review_movement: { movement_id: field.id, note: field.text(LIMITS.noteLength) },
};
