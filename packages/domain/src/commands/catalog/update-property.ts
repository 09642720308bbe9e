import type { CommandDefinition } from '../../decision/definition';
import { requireProperty, requireText } from '../../decision/guards';
import { Rejection } from '../../decision/rejection';
import type { Property } from '../../rows/catalog';
import { describeProperty } from '../../rows/descriptions';
import { addDistinctId, type DistinctFromField } from './distinct-ids';

/** Carries only the fields that change. */
export type UpdatePropertyPayload = Partial<Pick<Property, 'label' | 'address_text' | 'archived'>> &
  DistinctFromField & { property_id: string };

export const updateProperty: CommandDefinition<UpdatePropertyPayload> = {
  access: 'manager',
  needsConnection: ({ archived }) => archived !== undefined,

  decide(command, context) {
    const property = requireProperty(context, command.property_id);
    if (property.id !== command.property_id)
      throw new Rejection('conflict', `This property has been merged into ${property.label}`);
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
