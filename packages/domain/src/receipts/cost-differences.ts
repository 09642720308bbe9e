import { groupByKey } from '../primitives/group-by-key';
import { calculateAmount, sumValues } from '../primitives/money';
import { compareTimestamps } from '../primitives/time';
import type { Product } from '../rows/catalog';
import { getCurrentRow } from '../rows/current-row';
import type { ReceiptLine } from '../rows/receipts';
import type { RowReader } from '../rows/row-store';
import { convertQuantity, convertUnitCost } from '../rows/unit-conversion';
import { getCurrentProductId } from './pair-lots';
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

/** `lines` are of one part, latest first. */
function findCostDifference(rows: RowReader, lines: ReceiptLine[]): CostDifference | undefined {
  const latestLine = lines.find((line) => getPurchasedQuantity(line) > 0);
  const price = latestLine && findPaidPrice(rows, latestLine);
  if (!price || price.unitCost === price.product.unit_cost) return undefined;
  const { product, line, unitCost } = price;
  if (product.archived || (product.cost_changed_at ?? '') > (line.closed_at ?? '')) return undefined;
  const isDismissed = lines.some(
    (each) => each.is_cost_dismissed && findPaidPrice(rows, each)?.unitCost === unitCost,
  );
  return isDismissed ? undefined : toCostDifference(rows, price);
}

/**
 * Returns each part whose latest price in `lines` is not its catalog cost, largest amount first. A price is left out
 * when a manager has dismissed it, or has set the cost since it was paid.
 */
export function listCostDifferences(rows: RowReader, lines: readonly ReceiptLine[]): CostDifference[] {
  const latestFirst = lines
    .filter(({ accepted, unit_cost }) => accepted && unit_cost > 0)
    .sort((left, right) => compareTimestamps(right.closed_at ?? '', left.closed_at ?? ''));
  return groupByKey(latestFirst, ({ product_id }) => getCurrentProductId(rows, product_id ?? ''))
    .flatMap((partLines) => findCostDifference(rows, partLines) ?? [])
    .filter(({ amount }) => amount !== 0)
    .sort((left, right) => Math.abs(right.amount) - Math.abs(left.amount));
}
