import type { CommandDefinition } from '../../decision/definition';
import { requireLocation, requireValid } from '../../decision/guards';
import { validateEmptyPickList } from '../../orders/pick-list';
import { describeLocation } from '../../rows/descriptions';
import type { CreateLocationPayload } from './create-location';
import { putLocation, requireLocationFields } from './location-fields';

/** Carries only the fields that change. */
export interface UpdateLocationPayload extends Partial<CreateLocationPayload> {
  location_id: string;
  /** Unlike `assigned_member_ids`, these two keep the assignments made while the command was queued. */
  add_member_ids?: string[];
  remove_member_ids?: string[];
}

export const updateLocation: CommandDefinition<UpdateLocationPayload> = {
  access: 'admin',
  needsConnection: false,

  decide(command, context) {
    const location = requireLocation(context, command.location_id);
    const kind = command.location_kind ?? location.kind;
    if (location.kind === 'warehouse' && kind !== 'warehouse')
      requireValid(validateEmptyPickList(context.rows, location.id));
    const removedIds = new Set(command.remove_member_ids);
    const memberIds = (command.assigned_member_ids ?? location.assigned_member_ids)
      .concat(command.add_member_ids ?? [])
      .filter((memberId) => !removedIds.has(memberId));
    putLocation(context, {
      ...location,
      ...requireLocationFields(context, {
        id: location.id,
        name: command.name ?? location.name,
        kind,
        assigned_member_ids: memberIds,
        accepts_drop_offs: command.accepts_drop_offs ?? location.accepts_drop_offs,
        shares_stock: command.shares_stock ?? location.shares_stock,
      }),
    });
  },

  describe: (command, rows) => `Edit ${describeLocation(rows, command.location_id)}`,
};
