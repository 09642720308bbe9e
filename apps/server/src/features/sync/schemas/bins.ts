import type { binCommands } from '@fti/domain/commands/bins/index';
import { field, type PayloadSchemas } from './field';

const levelFields = { min_level: field.number.optional(), max_level: field.number.nullable().optional() };

export const binSchemas: PayloadSchemas<typeof binCommands> = {
  add_bin: { location_id: field.id, product_id: field.id, code: field.code },
  archive_bin: { bin_id: field.id, archived: field.boolean },
  move_bin: { bin_id: field.id, code: field.code },
  set_bin_levels: { lines: field.list({ bin_id: field.id, ...levelFields }) },
  set_bins: {
    location_id: field.id,
    lines: field.list({
      product_id: field.id,
      code: field.code.nullable().optional(),
      ...levelFields,
      opening_qty: field.number.optional(),
      replaced_opening_qty: field.number.optional(),
    }),
  },
};
