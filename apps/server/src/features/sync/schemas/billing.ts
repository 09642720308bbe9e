import type { billingCommands } from '@fti/domain/commands/billing/index';
import { LIMITS } from '@fti/domain/primitives/limits';
import { field, type PayloadSchemas } from './field';

export const billingSchemas: PayloadSchemas<typeof billingCommands> = {
  mark_billed: {
    job_number: field.code.nullable(),
    property_id: field.id.nullable(),
    invoice_number: field.code.nullable(),
    lines: field.list({
      product_id: field.id,
      unit_price: field.number,
      serial_numbers: field.array(field.barcode, LIMITS.linesPerCommand).withDefault([]),
      charges: field.list({
        id: field.id,
        movement_id: field.id,
        product_id: field.id,
        qty: field.number,
        unit_cost: field.number,
      }),
    }),
  },
  set_billing_settings: {
    markup_percent: field.number.optional(),
    starts_at: field.timestamp.nullable().optional(),
    has_reminder: field.boolean.optional(),
  },
  undo_bill: { bill_id: field.id },
};
