import type { CommandDefinition } from '../definition';
import { describeLocation } from '../descriptions';
import { requireAdmin, requireLocation } from '../guards';
import type { CreateLocationPayload } from './create-location';
import { requireLocationFields } from './location-fields';

/** Carries only the fields that change. */
export type UpdateLocationPayload = Partial<CreateLocationPayload> & { location_id: string };

export const updateLocation: CommandDefinition<UpdateLocationPayload> = {
  decide(command, context) {
    requireAdmin(context);
    const location = requireLocation(context, command.location_id);
    context.rows.putRow('locations', {
      ...location,
      ...requireLocationFields(context, {
        name: command.name ?? location.name,
        kind: command.location_kind ?? location.kind,
        assigned_member_ids: command.assigned_member_ids ?? location.assigned_member_ids,
        accepts_drop_offs: command.accepts_drop_offs ?? location.accepts_drop_offs,
      }),
    });
  },

  describe: (command, rows) => `Edit ${describeLocation(rows, command.location_id)}`,
};
