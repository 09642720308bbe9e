import type { CommandContext } from '../../decision/context';
import { requireConvertedQuantity } from '../../decision/conversion-guard';
import type { CommandDefinition } from '../../decision/definition';
import { requireBin, requireCurrentBin, requireQuantity } from '../../decision/guards';
import { Rejection } from '../../decision/rejection';
import { getCurrentBin } from '../../ledger/bin-links';
import { getOrCreateBin, resolveShelfCode, type BinAddress } from '../../ledger/bins';
import { listRequestIds } from '../../orders/line-requests';
import { findOpenBinLines } from '../../orders/order-lines';
import { findProposal } from '../../orders/restock';
import { buildRestockBasis } from '../../orders/stale-lines';
import { formatQuantity } from '../../primitives/quantity';
import { describeBinProduct, describeProduct } from '../../rows/descriptions';
import type { OrderLine } from '../../rows/orders';
import type { RowReader } from '../../rows/row-store';
import type { Bin } from '../../rows/stock';
import { requireOrderableLocation, requireOrderableProduct } from './order-guards';
import { setLineQuantity, type SeenRequests } from './unseen-requests';
import { getOrCreateProposal, increaseOrderLine, insertProposalLine } from './write-order-lines';

// These commands name a line by its bin. A device's predicted order and line ids differ from the server's
// whenever the server already had a proposal for the location.

/** Returns the bin's line on its location's proposal. Rejects when that line has been approved since. */
export function findEditableLine({ rows }: CommandContext, bin: Bin): OrderLine | undefined {
  const proposal = findProposal(rows, bin.location_id);
  const openLines = findOpenBinLines(rows, bin.id);
  const proposedLine = openLines.find((line) => line.order_id === proposal?.id);
  if (!proposedLine && openLines.some((line) => line.reserves_bin)) {
    throw new Rejection(
      'conflict',
      `${describeProduct(rows, bin.product_id)} is already on an approved order`,
    );
  }
  return proposedLine;
}

/** Adds a part to the location's proposal, or increases its line by `qty`. */
export const addProposalLine: CommandDefinition<Omit<BinAddress, 'isUsualShelf'> & { qty: number }> = {
  access: 'member',
  needsConnection: false,

  prepare: (command, rows) => ({ code: resolveShelfCode(rows, command) }),

  decide(command, context) {
    requireQuantity(command.qty, 'positive');
    requireOrderableProduct(context, command.product_id);
    requireOrderableLocation(context, command.location_id);
    const bin = getCurrentBin(context.rows, getOrCreateBin(context, command).id);
    const line = findEditableLine(context, bin);
    const qty = requireConvertedQuantity(context.rows, command.qty, command.product_id, bin.product_id);
    if (line) increaseOrderLine(context, line, qty);
    else insertProposalLine(context, getOrCreateProposal(context, bin.location_id), bin, qty);
  },

  describe: ({ product_id, qty }, rows) =>
    `Add ${formatQuantity(qty)} × ${describeProduct(rows, product_id)} to the restock proposal`,
};

function prepareSeenRequests({ bin_id }: { bin_id: string }, rows: RowReader): SeenRequests {
  return { seen_request_ids: listRequestIds(findOpenBinLines(rows, bin_id)) };
}

export const editProposalLine: CommandDefinition<{ bin_id: string; qty: number } & SeenRequests> = {
  access: 'member',
  needsConnection: false,

  prepare: prepareSeenRequests,

  decide(command, context) {
    const { bin_id, qty } = command;
    requireQuantity(qty, 'positive');
    const bin = requireCurrentBin(context, bin_id);
    const line = findEditableLine(context, bin);
    if (!line) {
      throw new Rejection(
        'conflict',
        `${describeBinProduct(context.rows, bin_id)} is no longer on the proposal`,
      );
    }
    const { product_id } = requireBin(context, bin_id);
    const quantity = requireConvertedQuantity(context.rows, qty, product_id, line.product_id);
    // Without a `basis`, the quantity that was just chosen would be flagged as more than the bin needs.
    setLineQuantity(context, { ...line, basis: line.basis ?? buildRestockBasis(bin, 0) }, quantity, command);
  },

  describe: ({ bin_id, qty }, rows) =>
    `Change the proposed quantity of ${describeBinProduct(rows, bin_id)} to ${formatQuantity(qty)}`,
};

/** Succeeds without a change when the line is already gone. */
export const removeProposalLine: CommandDefinition<{ bin_id: string } & SeenRequests> = {
  access: 'member',
  needsConnection: false,

  prepare: prepareSeenRequests,

  decide(command, context) {
    const line = findEditableLine(context, requireCurrentBin(context, command.bin_id));
    if (line) setLineQuantity(context, line, 0, command);
  },

  describe: ({ bin_id }, rows) => `Remove ${describeBinProduct(rows, bin_id)} from the restock proposal`,
};
