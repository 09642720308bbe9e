import { findOrderLines } from '@fti/domain/orders/order-lines';
import { compareText } from '@fti/domain/primitives/text';
import type { Product } from '@fti/domain/rows/catalog';
import { getCurrentRow } from '@fti/domain/rows/current-row';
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

export function isOnPickList(order: Order): boolean {
  return Boolean(order.warehouse_id) && order.closed_at === null;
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
