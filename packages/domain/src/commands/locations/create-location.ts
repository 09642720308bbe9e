import type { LocationKind } from '../../rows/locations';
import { Rejection, type CommandDefinition } from '../definition';
import { requireAdmin } from '../guards';
import { requireLocationFields } from './location-fields';

export interface CreateLocationPayload {
  location_id: string;
  name: string;
  /** Named apart from the envelope's `kind`. */
  location_kind: LocationKind;
  assigned_member_ids: string[];
  /** Defaults to true for a warehouse. */
  accepts_drop_offs?: boolean;
}

export const createLocation: CommandDefinition<CreateLocationPayload> = {
  decide(command, context) {
    requireAdmin(context);
    if (context.rows.getRow('locations', command.location_id)) {
      throw new Rejection('conflict', 'That location already exists');
    }
    context.rows.putRow('locations', {
      ...requireLocationFields(context, {
        id: command.location_id,
        name: command.name,
        kind: command.location_kind,
        assigned_member_ids: command.assigned_member_ids,
        accepts_drop_offs: command.accepts_drop_offs ?? command.location_kind === 'warehouse',
      }),
      archived: false,
      score: 100,
      penalty_a: 0,
      penalty_b: 0,
      penalty_c: 0,
      score_updated_at: context.receivedAt,
      score_trend: [],
      last_counted_at: null,
    });
  },

  describe: (command) => `Create the location ${command.name}`,
};
