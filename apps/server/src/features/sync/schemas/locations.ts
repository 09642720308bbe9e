import type { locationCommands } from '@fti/domain/commands/locations/index';
import { LOCATION_KINDS } from '@fti/domain/rows/locations';
import { field, type PayloadSchemas } from './field';

const locationKindField = field.oneOf(LOCATION_KINDS);

export const locationSchemas: PayloadSchemas<typeof locationCommands> = {
  create_location: {
    location_id: field.id,
    name: field.name,
    location_kind: locationKindField,
    assigned_member_ids: field.ids,
    accepts_drop_offs: field.boolean.optional(),
    shares_stock: field.boolean.optional(),
  },
  update_location: {
    location_id: field.id,
    name: field.name.optional(),
    location_kind: locationKindField.optional(),
    assigned_member_ids: field.ids.optional(),
    add_member_ids: field.ids.optional(),
    remove_member_ids: field.ids.optional(),
    accepts_drop_offs: field.boolean.optional(),
    shares_stock: field.boolean.optional(),
  },
  archive_location: { location_id: field.id },
  restore_location: { location_id: field.id },
};
