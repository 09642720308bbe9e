import { followUnitChange, type DeliveryLine } from '@fti/domain/commands/orders/delivery-line';
import type { ReceiveOrderPayload } from '@fti/domain/commands/orders/receive-order';
import { getUnseenQuantity } from '@fti/domain/commands/orders/unseen-deliveries';
import { getRemainingQuantity } from '@fti/domain/orders/order-lines';
import {
  addQuantities,
  formatQuantity,
  subtractQuantities,
  sumQuantities,
} from '@fti/domain/primitives/quantity';
import { capitalizeText, formatCount } from '@fti/domain/primitives/text';
import { listDocumentArrivals } from '@fti/domain/receipts/document-arrivals';
import type { Receipt } from '@fti/domain/rows/receipts';
import type { RowReader } from '@fti/domain/rows/row-store';
import type { LineView } from '../order-views';

export interface DeliveryEntry {
  /** Everything that arrived, a surplus included. */
  arrivedQty: number;
  /** Applies only while `arrivedQty` is below the line's remaining quantity. */
  writeOffReason: string | null;
  /** The surplus that the user chose to record as found. A different surplus must be confirmed again. */
  foundQty: number;
  /** The line's `qty_received` when the entry was made. Absent in a draft of version 1.0.0. */
  seenReceivedQty?: number;
}

/** By order line id. */
export type DeliveryEntries = Record<string, DeliveryEntry>;

/** An order line with its entry, split into what the delivery would record. */
export interface DeliveryView extends LineView {
  entry: DeliveryEntry;
  remainingQty: number;
  receivedQty: number;
  surplusQty: number;
  missingQty: number;
  isWrittenOff: boolean;
  /** What others received after the entry was made. The user has to say whether it is the same goods. */
  unseenQty: number;
}

const EMPTY_ENTRY: DeliveryEntry = { arrivedQty: 0, writeOffReason: null, foundQty: 0 };

function isBlankEntry({ arrivedQty, writeOffReason }: DeliveryEntry): boolean {
  return arrivedQty === 0 && writeOffReason === null;
}

export function createEntries(rows: RowReader, rejected: ReceiveOrderPayload | undefined): DeliveryEntries {
  return Object.fromEntries(
    (rejected?.lines ?? [])
      .map((line) => followUnitChange(rows, line))
      .map(({ order_line_id, qty, surplus_qty = 0, write_off_reason = null, seen_received_qty = 0 }) => [
        order_line_id,
        {
          arrivedQty: addQuantities(qty, surplus_qty),
          writeOffReason: write_off_reason,
          foundQty: 0,
          seenReceivedQty: seen_received_qty,
        },
      ]),
  );
}

/** Enters what an attached packing slip or invoice lists. Goods that were received without one are then asked about. */
export function createDocumentEntries(
  rows: RowReader,
  document: Receipt,
  views: LineView[],
): DeliveryEntries {
  const arrivals = listDocumentArrivals(
    rows,
    document,
    views.map(({ line }) => line),
  );
  return Object.fromEntries(
    arrivals.map(({ line, qty, accountedQty }) => [
      line.id,
      { ...EMPTY_ENTRY, arrivedQty: qty, seenReceivedQty: accountedQty },
    ]),
  );
}

/** Notes, on each entry that was blank in `previousEntries`, how much of its line has been received so far. */
export function stampNewEntries(
  rows: RowReader,
  previousEntries: DeliveryEntries,
  entries: DeliveryEntries,
): DeliveryEntries {
  return Object.fromEntries(
    Object.entries(entries).map(([lineId, entry]) => [
      lineId,
      isBlankEntry(previousEntries[lineId] ?? EMPTY_ENTRY)
        ? { ...entry, seenReceivedQty: rows.getRow('order_lines', lineId)?.qty_received }
        : entry,
    ]),
  );
}

/** Returns the changes to an entry once the user has said whether its `unseenQty` is among the goods they entered. */
export function resolveOverlap(
  { entry, line, unseenQty }: DeliveryView,
  isSameGoods: boolean,
): Partial<DeliveryEntry> {
  const arrivedQty = isSameGoods
    ? Math.max(subtractQuantities(entry.arrivedQty, unseenQty), 0)
    : entry.arrivedQty;
  return { arrivedQty, seenReceivedQty: line.qty_received };
}

export function buildDeliveryView(view: LineView, entries: DeliveryEntries): DeliveryView {
  const remainingQty = getRemainingQuantity(view.line);
  // Another device may have settled the line since the draft was saved.
  const entry = remainingQty > 0 ? (entries[view.line.id] ?? EMPTY_ENTRY) : EMPTY_ENTRY;
  const receivedQty = Math.min(entry.arrivedQty, remainingQty);
  const missingQty = subtractQuantities(remainingQty, receivedQty);
  return {
    ...view,
    entry,
    remainingQty,
    receivedQty,
    missingQty,
    unseenQty: isBlankEntry(entry) ? 0 : getUnseenQuantity(view.line, entry.seenReceivedQty),
    surplusQty: subtractQuantities(entry.arrivedQty, receivedQty),
    isWrittenOff: missingQty > 0 && entry.writeOffReason !== null,
  };
}

export function isUntouched({ remainingQty, receivedQty, isWrittenOff }: DeliveryView): boolean {
  return remainingQty > 0 && receivedQty === 0 && !isWrittenOff;
}

/** Enters the remaining quantity on each line that has no entry yet. */
export function fillUntouchedEntries(views: LineView[], entries: DeliveryEntries): DeliveryEntries {
  const filledEntries = views
    .map((view) => buildDeliveryView(view, entries))
    .filter(isUntouched)
    .map(({ line, remainingQty }): [string, DeliveryEntry] => [
      line.id,
      { ...EMPTY_ENTRY, arrivedQty: remainingQty },
    ]);
  return { ...entries, ...Object.fromEntries(filledEntries) };
}

/** Spreads a scanned `quantity` over one product's open lines, in order. The last one takes any surplus. */
export function addScannedQuantity(
  productViews: LineView[],
  entries: DeliveryEntries,
  quantity: number,
): DeliveryEntries {
  const changedEntries = { ...entries };
  let unassignedQty = quantity;
  for (const [index, view] of productViews.entries()) {
    const { entry, missingQty } = buildDeliveryView(view, entries);
    const addedQty = index === productViews.length - 1 ? unassignedQty : Math.min(unassignedQty, missingQty);
    changedEntries[view.line.id] = { ...entry, arrivedQty: addQuantities(entry.arrivedQty, addedQty) };
    unassignedQty = subtractQuantities(unassignedQty, addedQty);
  }
  return changedEntries;
}

export function toDeliveryLines(views: DeliveryView[]): DeliveryLine[] {
  return views
    .filter((view) => view.receivedQty > 0 || view.isWrittenOff)
    .map((view) => ({
      order_line_id: view.line.id,
      qty: view.receivedQty,
      surplus_qty: view.surplusQty,
      seen_received_qty: view.line.qty_received,
      write_off_reason: view.isWrittenOff ? view.entry.writeOffReason : null,
    }));
}

export function hasUndecidedSurplus({ surplusQty, entry }: DeliveryView): boolean {
  return surplusQty > 0 && surplusQty !== entry.foundQty;
}

/** Returns why the delivery cannot be saved yet, or undefined. */
export function validateDelivery(views: DeliveryView[]): string | undefined {
  const overlapView = views.find((view) => view.unseenQty > 0);
  if (overlapView) return `Check what was already received of ${overlapView.product.name}`;
  const surplusView = views.find(hasUndecidedSurplus);
  if (surplusView)
    return `Only ${formatQuantity(surplusView.remainingQty)} left to receive of ${surplusView.product.name}`;
  return toDeliveryLines(views).length === 0 ? 'Enter what arrived' : undefined;
}

/**
 * For example "Receive 7, write off 3" for one line. Lines differ in unit, so with several both clauses count
 * lines: "Receive 2 lines, write off 1 short line".
 */
export function summarizeDelivery(views: DeliveryView[], receiveVerb: string, writeOffVerb: string): string {
  const isSingleLine = toDeliveryLines(views).length === 1;
  const formatAmount = (quantities: number[], noun: string): string =>
    isSingleLine ? formatQuantity(sumQuantities(quantities)) : formatCount(quantities.length, noun);
  const receivedQuantities = views.map((view) => view.receivedQty).filter((quantity) => quantity > 0);
  const writtenOffQuantities = views.filter((view) => view.isWrittenOff).map((view) => view.missingQty);
  const receivedNoun = writtenOffQuantities.length === 0 ? 'part' : 'line';
  const clauses = [
    receivedQuantities.length > 0 && `${receiveVerb} ${formatAmount(receivedQuantities, receivedNoun)}`,
    writtenOffQuantities.length > 0 && `${writeOffVerb} ${formatAmount(writtenOffQuantities, 'short line')}`,
  ];
  return capitalizeText(clauses.filter(Boolean).join(', '));
}
