import type { CommandContext } from '../../decision/context';
import { requireConvertedQuantity } from '../../decision/conversion-guard';
import type { CommandDefinition } from '../../decision/definition';
import {
  hasAccess,
  mapLines,
  requireBin,
  requireCurrentBin,
  requireDistinctLines,
  requireLines,
  requireQuantity,
} from '../../decision/guards';
import { Rejection } from '../../decision/rejection';
import { findOpenBinLines } from '../../orders/order-lines';
import { isProposalLine } from '../../orders/restock';
import type { LineRevision } from '../../orders/stale-lines';
import { formatCount } from '../../primitives/text';
import { describeBinProduct } from '../../rows/descriptions';
import type { OrderLine } from '../../rows/orders';
import { requireUnplacedOrder } from './order-guards';
import { findEditableLine } from './proposal-lines';
import { setLineQuantity } from './unseen-requests';

/** Returns the named line if a manager revises an approved one, or else the bin's line on the proposal. */
function findRevisedLine(
  context: CommandContext,
  { order_line_id, bin_id }: LineRevision,
): OrderLine | undefined {
  const { rows, actor } = context;
  const bin = requireCurrentBin(context, bin_id);
  const line = findOpenBinLines(rows, bin.id).find(({ id }) => id === order_line_id);
  if (!line || isProposalLine(rows, line.id) || !hasAccess(actor, 'manager'))
    return findEditableLine(context, bin);
  requireUnplacedOrder(context, line.order_id);
  return line;
}

function changeQuantity(context: CommandContext, revision: LineRevision): void {
  const { bin_id, qty, supply_qty, min_level, max_level } = revision;
  requireQuantity(qty, 'positive');
  const line = findRevisedLine(context, revision);
  if (!line)
    throw new Rejection('conflict', `${describeBinProduct(context.rows, bin_id)} is no longer on the order`);
  const { product_id } = requireBin(context, bin_id);
  const basis = { product_id, supply_qty, min_level, max_level };
  const quantity = requireConvertedQuantity(context.rows, qty, product_id, line.product_id);
  setLineQuantity(context, { ...line, basis }, quantity, revision);
}

function removeLine(context: CommandContext, revision: LineRevision): void {
  const line = findRevisedLine(context, revision);
  if (line) setLineQuantity(context, line, 0, revision);
}

/** Updates, keeps or removes waiting lines that `findStaleLine` flagged. */
export const reviseOrderLines: CommandDefinition<{ lines: LineRevision[] }> = {
  access: 'member',
  needsConnection: ({ lines }, rows) =>
    !lines.every(({ order_line_id }) => isProposalLine(rows, order_line_id)),

  decide({ lines }, context) {
    requireLines(lines);
    requireDistinctLines(lines, 'order_line_id', 'List each part only once');
    const changes = lines.filter(({ qty }) => qty !== 0);
    const removals = lines.filter(({ qty }) => qty === 0);
    mapLines(changes, (revision) => changeQuantity(context, revision));
    mapLines(removals, (revision) => removeLine(context, revision));
  },

  describe: ({ lines }) => `Update ${formatCount(lines.length, 'part')} waiting to be ordered`,
};
