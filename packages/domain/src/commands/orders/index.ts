import { approveOrder } from './approve-order';
import { createExternalOrder } from './create-external-order';
import { markOrderSent } from './mark-order-sent';
import { addProposalLine, editProposalLine, removeProposalLine } from './proposal-lines';
import { proposeRestock } from './propose-restock';
import { receiveOrder } from './receive-order';
import { rejectOrder } from './reject-order';

export const orderCommands = {
  propose_restock: proposeRestock,
  add_proposal_line: addProposalLine,
  edit_proposal_line: editProposalLine,
  remove_proposal_line: removeProposalLine,
  approve_order: approveOrder,
  reject_order: rejectOrder,
  mark_order_sent: markOrderSent,
  create_external_order: createExternalOrder,
  receive_order: receiveOrder,
};
