import type { Property } from '../../rows/catalog';
import type { CommandDefinition } from '../definition';
import { describeProperty } from '../descriptions';
import { requireManager, requireProperty, requireText } from '../guards';
import { addDistinctId, type DistinctFromField } from './distinct-ids';

/** Carries only the fields that change. */
export type UpdatePropertyPayload = Partial<Pick<Property, 'label' | 'address_text' | 'archived'>> &
  DistinctFromField & { property_id: string };

export const updateProperty: CommandDefinition<UpdatePropertyPayload> = {
  decide(command, context) {
    requireManager(context);
    const property = requireProperty(context, command.property_id);
    context.rows.putRow('properties', {
      ...property,
      label: requireText(command.label ?? property.label, 'Enter a label for the property'),
      address_text: (command.address_text ?? property.address_text).trim(),
      distinct_from_ids: addDistinctId(property.distinct_from_ids, command),
      archived: command.archived ?? property.archived,
    });
  },

  describe: (command, rows) => `Edit ${describeProperty(rows, command.property_id)}`,
};
