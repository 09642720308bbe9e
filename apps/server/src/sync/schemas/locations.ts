import type { locationCommands } from '@fti/domain/commands/locations/index';
import { LOCATION_KINDS } from '@fti/domain/rows/locations';
import Joi from 'joi';
import { idField, idListField, nameField } from '../../http/fields';
import type { PayloadSchemas } from './payload-schemas';

const locationKindField = Joi.valid(...LOCATION_KINDS);

export const locationSchemas: PayloadSchemas<typeof locationCommands> = {
  create_location: {
    location_id: idField,
    name: nameField,
    location_kind: locationKindField,
    assigned_member_ids: idListField,
    accepts_drop_offs: Joi.boolean().optional(),
  },
  update_location: {
    location_id: idField,
    name: nameField.optional(),
    location_kind: locationKindField.optional(),
    assigned_member_ids: idListField.optional(),
    add_member_ids: idListField.optional(),
    remove_member_ids: idListField.optional(),
    accepts_drop_offs: Joi.boolean().optional(),
  },
  archive_location: { location_id: idField },
  restore_location: { location_id: idField },
};
