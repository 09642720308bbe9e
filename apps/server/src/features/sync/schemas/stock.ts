import { ADJUST_REASONS } from '@fti/domain/commands/stock/adjust';
import type { stockCommands } from '@fti/domain/commands/stock/index';
import { field, type PayloadSchemas } from './field';
import { serialEntriesField } from './serial-entries';

export const stockSchemas: PayloadSchemas<typeof stockCommands> = {
  issue: {
    property_id: field.id.nullable().withDefault(null),
    job_number: field.code.nullable().optional(),
    note: field.note,
    serial_numbers: serialEntriesField,
    location_id: field.id.optional(),
    lines: field.list({ bin_id: field.id, product_id: field.id.optional(), qty: field.number }),
  },
  adjust: {
    bin_id: field.id,
    location_id: field.id.optional(),
    product_id: field.id.optional(),
    qty_delta: field.number,
    reason: field.oneOf(ADJUST_REASONS),
    note: field.note,
  },
};
