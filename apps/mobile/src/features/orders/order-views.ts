import { findOrderLines } from '@fti/domain/orders/order-lines';
import { compareText } from '@fti/domain/primitives/text';
import { compareTimestamps } from '@fti/domain/primitives/time';
import type { Product } from '@fti/domain/rows/catalog';
import { getCurrentRow } from '@fti/domain/rows/current-row';
import { describeLocation } from '@fti/domain/rows/descriptions';
import type { Order, OrderLine } from '@fti/domain/rows/orders';
import type { RowReader } from '@fti/domain/rows/row-store';
import type { Bin } from '@fti/domain/rows/stock';
import { getSameUnitProduct } from '@fti/domain/rows/unit-conversion';
import type { OrderWithLines } from '@fti/domain/wire/orders';

export interface LineView {
  line: OrderLine;
  product: Product;
  bin: Bin;
}

/** Returns the open orders of a purchase order. A device holds all of those, however old. */
export function findUndeliveredOrders(rows: RowReader, purchaseOrderId: string): Order[] {
  return rows
    .findRows('orders', { purchase_order_id: purchaseOrderId })
    .filter(({ closed_at }) => closed_at === null);
}

/** Sorts `orders` in place, by their location's name and then oldest first. */
export function sortByLocation(rows: RowReader, orders: Order[]): Order[] {
  const getName = (order: Order): string => describeLocation(rows, order.location_id);
  return orders.sort(
    (left, right) =>
      compareText(getName(left), getName(right)) || compareTimestamps(left.created_at, right.created_at),
  );
}

export function attachLines(rows: RowReader, order: Order): OrderWithLines {
  return { order, lines: findOrderLines(rows, order.id) };
}

/** Returns the lines with their product, in the line's unit, and current bin, by shelf and product name. */
export function listLineViews(rows: RowReader, lines: OrderLine[]): LineView[] {
  return lines
    .flatMap((line) => {
      const product = getSameUnitProduct(rows, line.product_id);
      const bin = getCurrentRow(rows, 'bins', line.bin_id);
      return product && bin ? [{ line, product, bin }] : [];
    })
    .sort(
      (left, right) =>
        compareText(left.bin.code, right.bin.code) || compareText(left.product.name, right.product.name),
    );
}
