import type { CommandDefinition } from '../../decision/definition';
import { requireText } from '../../decision/guards';
import { Rejection } from '../../decision/rejection';

export interface CreatePropertyPayload {
  property_id: string;
  label: string;
  address_text: string;
}

export const createProperty: CommandDefinition<CreatePropertyPayload> = {
  access: 'member',
  needsConnection: false,

  decide(command, { rows }) {
    if (rows.getRow('properties', command.property_id)) {
      throw new Rejection('conflict', 'That property already exists');
    }
    rows.putRow('properties', {
      id: command.property_id,
      label: requireText(command.label, 'Enter a label for the property'),
      address_text: command.address_text.trim(),
      distinct_from_ids: [],
      archived: false,
      replaced_by: null,
    });
  },

  describe: (command) => `Create the property ${command.label}`,
};
