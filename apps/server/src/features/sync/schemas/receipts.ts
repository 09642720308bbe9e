import type { receiptCommands } from '@fti/domain/commands/receipts/index';
import { field, type PayloadSchemas } from './field';

export const receiptSchemas: PayloadSchemas<typeof receiptCommands> = {
  accept_receipt: {
    receipt_id: field.id,
    vendor_text: field.name.nullable().optional(),
    shelf_code: field.code.nullable().optional(),
    property_id: field.id.nullable().optional(),
    reason: field.note,
    lines: field.list({
      description: field.name,
      printed_description: field.name.nullable().optional(),
      code: field.code.nullable().optional(),
      qty: field.number,
      unit_cost: field.number,
      pack_quantity: field.number.withDefault(1),
      product_id: field.id.nullable().withDefault(null),
      accepted: field.boolean.withDefault(true),
      issued: field.boolean.withDefault(true),
      usual_shelf_code: field.code.optional(),
    }),
  },
};
