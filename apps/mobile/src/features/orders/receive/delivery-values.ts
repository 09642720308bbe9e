import type { DeliveryLine, ReceiveOrderPayload } from '@fti/domain/commands/orders/receive-order';
import { getRemainingQuantity } from '@fti/domain/orders/order-lines';
import {
  addQuantities,
  formatQuantity,
  subtractQuantities,
  sumQuantities,
} from '@fti/domain/primitives/quantity';
import { capitalizeText, formatCount } from '@fti/domain/primitives/text';
import type { LineView } from '../order-views';

export interface DeliveryEntry {
  /** Everything that arrived, a surplus included. */
  arrivedQty: number;
  /** Applies only while `arrivedQty` is below the line's remaining quantity. */
  writeOffReason: string | null;
  /** The surplus that the user chose to record as found. A different surplus must be confirmed again. */
  foundQty: number;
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
}

const EMPTY_ENTRY: DeliveryEntry = { arrivedQty: 0, writeOffReason: null, foundQty: 0 };

export function createEntries(rejected: ReceiveOrderPayload | undefined): DeliveryEntries {
  return Object.fromEntries(
    (rejected?.lines ?? []).map(({ order_line_id, qty, surplus_qty = 0, write_off_reason = null }) => [
      order_line_id,
      { arrivedQty: addQuantities(qty, surplus_qty), writeOffReason: write_off_reason, foundQty: 0 },
    ]),
  );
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
      write_off_reason: view.isWrittenOff ? view.entry.writeOffReason : null,
    }));
}

export function hasUndecidedSurplus({ surplusQty, entry }: DeliveryView): boolean {
  return surplusQty > 0 && surplusQty !== entry.foundQty;
}

/** Returns why the delivery cannot be saved yet, or undefined. */
export function validateDelivery(views: DeliveryView[]): string | undefined {
  const surplusView = views.find(hasUndecidedSurplus);
  if (surplusView)
    return `Only ${formatQuantity(surplusView.remainingQty)} left to receive of ${surplusView.product.name}`;
  return toDeliveryLines(views).length === 0 ? 'Enter what arrived' : undefined;
}

/** For example "Receive 7, write off 3". Lines differ in unit, so a clause about several counts them. */
export function summarizeDelivery(views: DeliveryView[], receiveVerb: string, writeOffVerb: string): string {
  const formatAmount = (quantities: number[]): string =>
    quantities.length === 1
      ? formatQuantity(sumQuantities(quantities))
      : formatCount(quantities.length, 'part');
  const receivedQuantities = views.map((view) => view.receivedQty).filter((quantity) => quantity > 0);
  const writtenOffQuantities = views.filter((view) => view.isWrittenOff).map((view) => view.missingQty);
  const clauses = [
    receivedQuantities.length > 0 && `${receiveVerb} ${formatAmount(receivedQuantities)}`,
    writtenOffQuantities.length > 0 && `${writeOffVerb} ${formatAmount(writtenOffQuantities)}`,
  ];
  return capitalizeText(clauses.filter(Boolean).join(', '));
}
