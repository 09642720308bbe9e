import { findOrderLines } from '@fti/domain/orders/order-lines';
import { describePacks, roundUpToPacks } from '@fti/domain/orders/packs';
import { findActiveSupplier } from '@fti/domain/orders/product-suppliers';
import { findStaleLine, type StaleLine } from '@fti/domain/orders/stale-lines';
import { calculateAmount } from '@fti/domain/primitives/money';
import { compareText } from '@fti/domain/primitives/text';
import type { Product } from '@fti/domain/rows/catalog';
import { describeLocation } from '@fti/domain/rows/descriptions';
import type { Order } from '@fti/domain/rows/orders';
import type { Supplier } from '@fti/domain/rows/purchasing';
import type { RowReader } from '@fti/domain/rows/row-store';
import { listLineViews, type LineView } from './order-views';

/** A line that is proposed, or approved and not placed yet. */
export interface WaitingLine extends LineView {
  locationName: string;
  supplier: Supplier | undefined;
  /** The quantity to order: the line's, or that rounded up to packs. */
  qty: number;
  packs: string | undefined;
  amount: number;
  staleLine: StaleLine | undefined;
}

function buildQuantityFields(
  rows: RowReader,
  product: Product,
  qty: number,
): Pick<WaitingLine, 'qty' | 'packs' | 'amount'> {
  return { qty, packs: describePacks(rows, product, qty), amount: calculateAmount(qty, product.unit_cost) };
}

/** Returns `item` with its quantity rounded up to whole packs. */
export function roundUpLine(rows: RowReader, item: WaitingLine): WaitingLine {
  const qty = roundUpToPacks(rows, item.product, item.qty);
  return qty === item.qty ? item : { ...item, ...buildQuantityFields(rows, item.product, qty) };
}

export function isRoundedLine({ line, qty }: WaitingLine): boolean {
  return qty !== line.qty_ordered;
}

/** Returns the lines of `orders` by location, then by shelf. */
export function listWaitingLines(rows: RowReader, orders: Order[]): WaitingLine[] {
  return listLineViews(
    rows,
    orders.flatMap(({ id }) => findOrderLines(rows, id)),
  )
    .map((view) => ({
      ...view,
      ...buildQuantityFields(rows, view.product, view.line.qty_ordered),
      locationName: describeLocation(rows, view.line.location_id),
      supplier: findActiveSupplier(rows, view.product.id),
      staleLine: findStaleLine(rows, view.line),
    }))
    .sort((left, right) => compareText(left.locationName, right.locationName));
}

export function filterLinesByOrders(lines: WaitingLine[], orders: Order[]): WaitingLine[] {
  const orderIds = new Set(orders.map(({ id }) => id));
  return lines.filter(({ line }) => orderIds.has(line.order_id));
}

export function getSupplierName({ supplier }: WaitingLine): string {
  return supplier?.name ?? 'No supplier';
}

export function collectStaleLines(lines: WaitingLine[]): StaleLine[] {
  return lines.flatMap(({ staleLine }) => staleLine ?? []);
}
