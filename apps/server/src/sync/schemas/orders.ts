import { MAX_ORDERS_PER_APPROVAL } from '@fti/domain/commands/orders/approve-order';
import type { orderCommands } from '@fti/domain/commands/orders/index';
import {
  codeField,
  createLinesField,
  idField,
  idListField,
  nameField,
  noteField,
  numberField,
} from '../../http/fields';
import type { PayloadSchemas } from './payload-schemas';

const referenceField = nameField.allow(null).optional();
const productLineFields = { product_id: idField, code: codeField.allow(null).optional(), qty: numberField };
const approvalFields = {
  order_id: idField,
  lines: createLinesField({ bin_id: idField, qty: numberField, approved_qty: numberField.optional() }),
};
const pickLineFields = { order_line_id: idField, qty: numberField, seen_remaining_qty: numberField };

export const orderSchemas: PayloadSchemas<typeof orderCommands> = {
  propose_restock: { location_id: idField, bin_ids: idListField.optional() },
  add_proposal_line: { location_id: idField, ...productLineFields },
  edit_proposal_line: { bin_id: idField, qty: numberField },
  remove_proposal_line: { bin_id: idField },
  approve_order: approvalFields,
  approve_orders: { orders: createLinesField(approvalFields).max(MAX_ORDERS_PER_APPROVAL) },
  reject_order: { order_id: idField, reason: noteField },
  mark_order_sent: { order_id: idField, reference: referenceField },
  create_external_order: {
    order_id: idField,
    location_id: idField,
    reference: referenceField,
    lines: createLinesField(productLineFields),
  },
  receive_order: {
    order_id: idField,
    lines: createLinesField({
      order_line_id: idField,
      qty: numberField,
      write_off_reason: noteField,
      surplus_qty: numberField.optional(),
    }),
    already_counted_line_ids: idListField.optional(),
  },
  create_purchase_order: {
    purchase_order_id: idField,
    supplier_id: idField,
    order_line_ids: idListField,
    note: noteField,
  },
  mark_purchase_order_sent: { purchase_order_id: idField },
  cancel_purchase_order: { purchase_order_id: idField },
  pick_from_warehouse: { warehouse_id: idField, order_line_ids: idListField },
  hand_over_order: {
    order_id: idField,
    lines: createLinesField({ ...pickLineFields, from_bin_id: idField }),
  },
  release_pick_lines: { lines: createLinesField(pickLineFields) },
};
