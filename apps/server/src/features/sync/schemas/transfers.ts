import type { transferCommands } from '@fti/domain/commands/transfers/index';
import { field, type PayloadSchemas } from './field';

export const transferSchemas: PayloadSchemas<typeof transferCommands> = {
  transfer: {
    to_location_id: field.id,
    to_code: field.code.nullable().optional(),
    note: field.note,
    location_id: field.id.optional(),
    lines: field.list({
      bin_id: field.id,
      product_id: field.id.optional(),
      qty: field.number,
      usual_shelf_code: field.code.optional(),
    }),
  },
};
