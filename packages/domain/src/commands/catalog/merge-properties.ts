import type { CommandDefinition } from '../../decision/definition';
import { requireProperty } from '../../decision/guards';
import { Rejection } from '../../decision/rejection';
import { describeProperty } from '../../rows/descriptions';

export interface MergePropertiesPayload {
  duplicate_property_id: string;
  /** The property that stays. */
  property_id: string;
}

/** Past issues keep the duplicate's id. Screens and reports follow its `replaced_by`. */
export const mergeProperties: CommandDefinition<MergePropertiesPayload> = {
  access: 'manager',
  needsConnection: true,

  decide(command, context) {
    const duplicate = requireProperty(context, command.duplicate_property_id);
    const property = requireProperty(context, command.property_id);
    if (duplicate.id !== command.duplicate_property_id || duplicate.id === property.id) {
      throw new Rejection('conflict', 'That property has already been merged');
    }
    context.rows.putRow('properties', { ...property, archived: false });
    context.rows.putRow('properties', { ...duplicate, archived: true, replaced_by: property.id });
  },

  describe: (command, rows) =>
    `Merge ${describeProperty(rows, command.duplicate_property_id)} into ${describeProperty(rows, command.property_id)}`,
};
