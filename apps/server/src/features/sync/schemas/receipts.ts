import { ATTACHABLE_KINDS } from '@fti/domain/commands/receipts/attach-document';
import type { ReviewPayload } from '@fti/domain/commands/receipts/close-receipt';
import { INVOICE_DECISIONS } from '@fti/domain/commands/receipts/decide-invoice';
import { DUPLICATE_ANSWERS } from '@fti/domain/commands/receipts/duplicate-check';
import type { receiptCommands } from '@fti/domain/commands/receipts/index';
import { ORDER_ANSWERS, type OrderAnswer } from '@fti/domain/commands/receipts/order-check';
import { COST_RESOLUTIONS } from '@fti/domain/commands/receipts/resolve-cost-differences';
import { DOCUMENT_KINDS } from '@fti/domain/receipts/reading';
import { field, type Fields, type PayloadSchemas } from './field';
import { serialEntriesField } from './serial-entries';

const reviewFields: Fields<ReviewPayload> = {
  receipt_id: field.id,
  vendor_text: field.name.nullable().optional(),
  document_kind: field.oneOf(DOCUMENT_KINDS).optional(),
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
  is_correction: field.boolean.optional(),
};

export const receiptSchemas: PayloadSchemas<typeof receiptCommands> = {
  accept_receipt: {
    ...reviewFields,
    shelf_code: field.code.nullable().optional(),
    property_id: field.id.nullable().optional(),
    job_number: field.code.nullable().optional(),
    serial_numbers: serialEntriesField,
    reason: field.note,
    duplicate_answer: field.oneOf(DUPLICATE_ANSWERS).optional(),
    order_answers: field
      .list<OrderAnswer>({
        order_id: field.id,
        answer: field.oneOf(ORDER_ANSWERS),
        seen_received_qty: field.number,
      })
      .optional(),
  },
  attach_document: {
    ...reviewFields,
    document_kind: field.oneOf(ATTACHABLE_KINDS),
    supplier_order_id: field.id.nullable(),
  },
  decide_invoice: { receipt_id: field.id, status: field.oneOf(INVOICE_DECISIONS), note: field.note },
  resolve_cost_differences: { receipt_line_ids: field.ids, resolution: field.oneOf(COST_RESOLUTIONS) },
  set_receipt_vendor: { receipt_id: field.id, vendor_text: field.name.nullable() },
  issue_receipt: {
    receipt_id: field.id,
    property_id: field.id,
    job_number: field.code.nullable().optional(),
    serial_numbers: serialEntriesField,
    lines: field.list({ receipt_line_id: field.id, qty: field.number }),
  },
};
