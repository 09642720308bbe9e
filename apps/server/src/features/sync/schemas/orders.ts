import { MAX_ORDERS_PER_APPROVAL, type ApproveOrderPayload } from '@fti/domain/commands/orders/approve-order';
import type { ExternalLine } from '@fti/domain/commands/orders/create-external-order';
import type { CreatePurchaseOrderPayload } from '@fti/domain/commands/orders/create-purchase-order';
import type { ChangedLine } from '@fti/domain/commands/orders/edit-external-order';
import type { orderCommands } from '@fti/domain/commands/orders/index';
import type { ReceiptAnswer } from '@fti/domain/commands/orders/receipt-check';
import { field, type Fields, type PayloadSchemas } from './field';

const referenceField = field.name.nullable().optional();
const productLineFields = { product_id: field.id, code: field.code.nullable().optional(), qty: field.number };
const approvalFields: Fields<ApproveOrderPayload> = {
  order_id: field.id,
  lines: field.list({ bin_id: field.id, qty: field.number, approved_qty: field.number.optional() }),
};
const purchaseOrderFields: Fields<CreatePurchaseOrderPayload> = {
  purchase_order_id: field.id,
  supplier_id: field.id,
  order_line_ids: field.ids,
  note: field.note,
  rounds_up_to_packs: field.boolean.optional(),
};
const seenRequestFields = { seen_request_ids: field.ids.optional() };
const pickLineFields = { order_line_id: field.id, qty: field.number, seen_remaining_qty: field.number };

export const orderSchemas: PayloadSchemas<typeof orderCommands> = {
  propose_restock: { location_id: field.id, bin_ids: field.ids.optional() },
  add_proposal_line: { location_id: field.id, ...productLineFields },
  edit_proposal_line: { bin_id: field.id, qty: field.number, ...seenRequestFields },
  remove_proposal_line: { bin_id: field.id, ...seenRequestFields },
  revise_order_lines: {
    lines: field.list({
      order_line_id: field.id,
      bin_id: field.id,
      qty: field.number,
      supply_qty: field.number,
      min_level: field.number,
      max_level: field.number.nullable(),
      ...seenRequestFields,
    }),
  },
  approve_order: approvalFields,
  approve_orders: { orders: field.list(approvalFields, MAX_ORDERS_PER_APPROVAL) },
  reject_order: { order_id: field.id, reason: field.note },
  mark_order_sent: {
    order_id: field.id,
    reference: referenceField,
    rounds_up_to_packs: field.boolean.optional(),
  },
  create_external_order: {
    order_id: field.id,
    location_id: field.id,
    reference: referenceField,
    lines: field.list(productLineFields),
  },
  edit_external_order: {
    order_id: field.id,
    reference: referenceField,
    changed_lines: field.list<ChangedLine>({ order_line_id: field.id, qty: field.number }).optional(),
    added_lines: field.list<ExternalLine>(productLineFields).optional(),
  },
  cancel_external_order: { order_id: field.id, reason: field.note },
  receive_order: {
    order_id: field.id,
    lines: field.list({
      order_line_id: field.id,
      qty: field.number,
      write_off_reason: field.note,
      surplus_qty: field.number.optional(),
      seen_received_qty: field.number.optional(),
    }),
    receipt_answers: field
      .list<ReceiptAnswer>({ receipt_id: field.id, is_same_purchase: field.boolean })
      .optional(),
  },
  create_purchase_order: purchaseOrderFields,
  send_purchase_orders: { purchase_orders: field.list(purchaseOrderFields) },
  mark_purchase_order_sent: { purchase_order_id: field.id },
  cancel_purchase_order: { purchase_order_id: field.id },
  pick_from_warehouse: { warehouse_id: field.id, order_line_ids: field.ids },
  hand_over_order: {
    order_id: field.id,
    lines: field.list({ ...pickLineFields, from_bin_id: field.id }),
  },
  release_pick_lines: { lines: field.list(pickLineFields) },
};
