import { listPurchases } from '@fti/domain/commands/receipts/order-check';
import { formatQuantity } from '@fti/domain/primitives/quantity';
import { compareTimestamps, formatDateTime, type Timestamp } from '@fti/domain/primitives/time';
import type { Movement, MovementType } from '@fti/domain/rows/stock';
import { predictTrialChanges } from '@/data/count-answers';
import { getMemberName } from '@/data/queries/members';
import type { RejectedChange } from '@/data/queries/rejections';
import type { Snapshot } from '@/data/replica/snapshot';
import type { ResolvedStockLine } from '@/shared/stock/stock-lines';

interface ShortageContext {
  locationId: string;
  /** The server's time at the last pull before the rejected command. */
  lastPullAt: Timestamp | undefined;
  earlierChanges: RejectedChange[];
}

const REMOVAL_VERBS: Partial<Record<MovementType, string>> = {
  issue: 'issued',
  transfer_out: 'transferred out',
  count_adjust: 'counted a shortage of',
};

function wouldAddStock(
  snapshot: Snapshot,
  { command }: RejectedChange,
  locationId: string,
  productId: string,
): boolean {
  if (!command || command.kind === 'issue') return false;
  // A trial would repeat the rejection of a receipt, which is not about stock.
  if (command.kind === 'accept_receipt') {
    const purchases = listPurchases(snapshot, command.vendor_text ?? null, command.lines);
    return (
      snapshot.getRow('receipts', command.receipt_id)?.location_id === locationId &&
      purchases.some((purchase) => purchase.product_id === productId)
    );
  }
  return predictTrialChanges(snapshot, [{ ...command, replaces_client_id: undefined }], snapshot.actor)
    .findRows('movements', { location_id: locationId, product_id: productId })
    .some(({ qty_delta, offsets_movement_id }) => qty_delta > 0 && offsets_movement_id === null);
}

/** Returns the latest removal that the device had not pulled at `lastPullAt`, preferring somebody else's. */
function findUnseenRemoval(
  snapshot: Snapshot,
  { bins }: ResolvedStockLine,
  lastPullAt: Timestamp = '',
): Movement | undefined {
  const removals = bins
    .flatMap(({ id }) => snapshot.findRows('movements', { bin_id: id }))
    .filter(({ qty_delta, offsets_movement_id }) => qty_delta < 0 && offsets_movement_id === null)
    .filter(({ received_at }) => received_at >= lastPullAt)
    .sort((left, right) => compareTimestamps(right.received_at, left.received_at));
  return removals.find(({ member_id }) => member_id !== snapshot.actor.memberId) ?? removals[0];
}

/** Names the one of `earlierChanges` that would have brought `productId` to the location, if there is one. */
export function describeRejectedSupply(
  snapshot: Snapshot,
  productId: string,
  { locationId, earlierChanges }: Pick<ShortageContext, 'locationId' | 'earlierChanges'>,
): string | undefined {
  const change = earlierChanges.find((each) => wouldAddStock(snapshot, each, locationId, productId));
  return change && `It was to come from “${change.description}”, which was rejected too. Resolve that first.`;
}

/** Returns why `line` is short: one of `earlierChanges` would have brought the part, or somebody took it. */
export function describeShortageCause(
  snapshot: Snapshot,
  line: ResolvedStockLine,
  context: ShortageContext,
): string | undefined {
  const supplyText = describeRejectedSupply(snapshot, line.product.id, context);
  if (supplyText) return supplyText;
  const removal = findUnseenRemoval(snapshot, line, context.lastPullAt);
  if (!removal) return undefined;
  const { member_id, type, qty_delta, occurred_at } = removal;
  const action = `${REMOVAL_VERBS[type] ?? 'removed'} ${formatQuantity(-qty_delta)}`;
  return `${getMemberName(snapshot, member_id)} ${action} on ${formatDateTime(occurred_at)}.`;
}
