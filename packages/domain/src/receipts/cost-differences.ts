import { groupByKey } from '../primitives/group-by-key';
import { calculateAmount, sumValues } from '../primitives/money';
import { compareTimestamps } from '../primitives/time';
import type { Product } from '../rows/catalog';
import { getCurrentRow } from '../rows/current-row';
import type { ReceiptLine } from '../rows/receipts';
import type { RowReader } from '../rows/row-store';
import { convertQuantity, convertUnitCost } from '../rows/unit-conversion';
import { convertToStockUnits, getPurchasedQuantity } from './receipt';

/** The price that a receipt line paid for a part, in the part's current unit. */
export interface PaidPrice {
  product: Product;
  line: ReceiptLine;
  unitCost: number;
}

export interface CostDifference extends PaidPrice {
  /** What the line cost beyond the catalog's figure. Negative when it cost less. */
  amount: number;
}

/** Returns undefined for a line that bought nothing, or got it free. */
export function findPaidPrice(rows: RowReader, line: ReceiptLine): PaidPrice | undefined {
  if (line.product_id === null || line.unit_cost === 0 || getPurchasedQuantity(line) <= 0) return undefined;
  const product = getCurrentRow(rows, 'products', line.product_id);
  const { unit_cost } = convertToStockUnits(line);
  return (
    product && { product, line, unitCost: convertUnitCost(rows, unit_cost, line.product_id, product.id) }
  );
}

function toCostDifference(rows: RowReader, price: PaidPrice): CostDifference {
  const { product, line, unitCost } = price;
  const qty = convertQuantity(rows, getPurchasedQuantity(line), line.product_id ?? product.id, product.id);
  return { ...price, amount: calculateAmount(qty, sumValues([unitCost, -product.unit_cost]).toNumber()) };
}

/**
 * Returns each part whose latest price in `lines` is not its catalog cost, largest amount first. A price is left out
 * when a manager has dismissed it, or has set the cost since it was paid.
 */
export function listCostDifferences(rows: RowReader, lines: readonly ReceiptLine[]): CostDifference[] {
  const latestFirst = lines
    .flatMap((line) => findPaidPrice(rows, line) ?? [])
    .sort((left, right) => compareTimestamps(right.line.closed_at ?? '', left.line.closed_at ?? ''));
  return groupByKey(latestFirst, ({ product }) => product.id)
    .filter(
      (prices) =>
        !prices.some(({ line, unitCost }) => line.is_cost_dismissed && unitCost === prices[0].unitCost),
    )
    .map(([latestPrice]) => latestPrice)
    .filter(
      ({ product, line }) => !product.archived && (product.cost_changed_at ?? '') <= (line.closed_at ?? ''),
    )
    .map((price) => toCostDifference(rows, price))
    .filter(({ amount }) => amount !== 0)
    .sort((left, right) => Math.abs(right.amount) - Math.abs(left.amount));
}
