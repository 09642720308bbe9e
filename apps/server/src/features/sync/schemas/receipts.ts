import { DUPLICATE_ANSWERS } from '@fti/domain/commands/receipts/duplicate-check';
import type { receiptCommands } from '@fti/domain/commands/receipts/index';
import { ORDER_ANSWERS, type OrderAnswer } from '@fti/domain/commands/receipts/order-check';
import { field, type PayloadSchemas } from './field';
import { serialEntriesField } from './serial-entries';

export const receiptSchemas: PayloadSchemas<typeof receiptCommands> = {
  accept_receipt: {
    receipt_id: field.id,
    vendor_text: field.name.nullable().optional(),
    shelf_code: field.code.nullable().optional(),
    property_id: field.id.nullable().optional(),
    job_number: field.code.nullable().optional(),
    serial_numbers: serialEntriesField,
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
      issued_qty: field.number.optional(),
      usual_shelf_code: field.code.optional(),
    }),
    duplicate_answer: field.oneOf(DUPLICATE_ANSWERS).optional(),
    order_answers: field
      .list<OrderAnswer>({
        order_id: field.id,
        answer: field.oneOf(ORDER_ANSWERS),
        seen_received_qty: field.number,
      })
      .optional(),
  },
  set_receipt_vendor: { receipt_id: field.id, vendor_text: field.name.nullable() },
  issue_receipt: {
    receipt_id: field.id,
    property_id: field.id,
    job_number: field.code.nullable().optional(),
    serial_numbers: serialEntriesField,
    lines: field.list({ receipt_line_id: field.id, qty: field.number }),
  },
};
