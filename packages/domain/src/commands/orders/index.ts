import { approveOrder, approveOrders } from './approve-order';
import { createExternalOrder } from './create-external-order';
import { createPurchaseOrder } from './create-purchase-order';
import { editExternalOrder } from './edit-external-order';
import { handOverOrder } from './hand-over-order';
import { markOrderSent } from './mark-order-sent';
import { pickFromWarehouse } from './pick-from-warehouse';
import { addProposalLine, editProposalLine, removeProposalLine } from './proposal-lines';
import { proposeRestock } from './propose-restock';
import { receiveOrder } from './receive-order';
import { cancelExternalOrder, rejectOrder } from './reject-order';
import { releasePickLines } from './release-pick-lines';
import { reviseOrderLines } from './revise-order-lines';
import { sendPurchaseOrders } from './send-purchase-orders';
import { cancelPurchaseOrder, markPurchaseOrderSent } from './settle-purchase-order';

export const orderCommands = {
  propose_restock: proposeRestock,
  add_proposal_line: addProposalLine,
  edit_proposal_line: editProposalLine,
  remove_proposal_line: removeProposalLine,
  revise_order_lines: reviseOrderLines,
  approve_order: approveOrder,
  approve_orders: approveOrders,
  reject_order: rejectOrder,
  mark_order_sent: markOrderSent,
  create_external_order: createExternalOrder,
  edit_external_order: editExternalOrder,
  cancel_external_order: cancelExternalOrder,
  receive_order: receiveOrder,
  create_purchase_order: createPurchaseOrder,
  send_purchase_orders: sendPurchaseOrders,
  mark_purchase_order_sent: markPurchaseOrderSent,
  cancel_purchase_order: cancelPurchaseOrder,
  pick_from_warehouse: pickFromWarehouse,
  hand_over_order: handOverOrder,
  release_pick_lines: releasePickLines,
};
