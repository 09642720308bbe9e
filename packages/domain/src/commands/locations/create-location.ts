import type { CommandDefinition } from '../../decision/definition';
import { Rejection } from '../../decision/rejection';
import type { LocationKind } from '../../rows/locations';
import { putLocation, requireLocationFields } from './location-fields';

export interface CreateLocationPayload {
  location_id: string;
  name: string;
  /** Named apart from the envelope's `kind`. */
  location_kind: LocationKind;
  assigned_member_ids: string[];
  /** Defaults to true for a warehouse. */
  accepts_drop_offs?: boolean;
  /** Defaults to false. */
  shares_stock?: boolean;
}

export const createLocation: CommandDefinition<CreateLocationPayload> = {
  access: 'admin',
  needsConnection: false,

  decide(command, context) {
    if (context.rows.getRow('locations', command.location_id)) {
      throw new Rejection('conflict', 'That location already exists');
    }
    putLocation(context, {
      ...requireLocationFields(context, {
        id: command.location_id,
        name: command.name,
        kind: command.location_kind,
        assigned_member_ids: command.assigned_member_ids,
        accepts_drop_offs: command.accepts_drop_offs ?? command.location_kind === 'warehouse',
        shares_stock: command.shares_stock ?? false,
      }),
      custodian_ids: [],
      changed_hands_at: null,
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
