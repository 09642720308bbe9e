import { calculateUnitCost } from '@fti/domain/primitives/money';
import { toCents } from '../parsing/amounts';
import { PENALTY } from '../parsing/candidate';
import { findCell, listFigures, type TableRow } from './cells';
import { QUANTITY_ROLES } from './column';
import type { Figure } from './figures';

/** One reading of a row's figures. `quantity` and `cents` are negative for a return. */
export interface LinePricing {
  quantity: number;
  unitCost: number;
  cents: number;
  penalty: number;
}

const PRICE_BASES = [1, 100, 1000];
const BASIS_BY_UNIT: Record<string, number> = {
  C: 100,
  H: 100,
  HD: 100,
  HU: 100,
  CFT: 100,
  CWT: 100,
  M: 1000,
  TH: 1000,
  MFT: 1000,
};
const CENT_TOLERANCE = 0.0101;
/** A price that is rounded for print may miss the amount by at most this share. */
const MAX_ROUNDING_SHARE = 0.06;

/** Returns the number of units that the row says its price is for. */
function getStatedBasis(row: TableRow, price: Figure): number {
  const units = row.cells
    .filter(({ column }) => column.role === 'unit')
    .map(({ text }) => text.toUpperCase());
  const bases = [price.suffix, ...units].map(
    (unit) => BASIS_BY_UNIT[unit] ?? Number(/^10+/.exec(unit)?.[0] ?? 0),
  );
  return bases.find((basis) => basis > 0) ?? findCell(row, 'price')?.column.priceBasis ?? 1;
}

/** Lists what a line of `gross` costs if `discount` is a percentage, a multiplier, or a sum per line or unit. */
function listNetAmounts(gross: number, quantity: number, { value }: Figure): number[] {
  const size = Math.abs(value);
  return [gross * (1 - size / 100), gross * size, gross - size, gross - size * quantity];
}

/** Keeps the printed `unitCost` when it gives `amount` to the cent. Otherwise it was rounded or discounted. */
function buildPricing(quantity: number, amount: number, penalty: number, unitCost = 0): LinePricing {
  const [count, magnitude] = [Math.abs(quantity), Math.abs(amount)];
  const sign = quantity < 0 || amount < 0 ? -1 : 1;
  const isExact = Math.abs(count * unitCost - magnitude) < 0.00501;
  return {
    quantity: sign * count,
    unitCost: isExact ? calculateUnitCost(unitCost, 1) : calculateUnitCost(magnitude, count),
    cents: sign * toCents(magnitude),
    penalty,
  };
}

/** Returns the pricing if `quantity` × `price`, less one of `discounts`, is `amount`. */
export function verifyProduct(
  quantity: number,
  price: Figure,
  amount: number,
  { discounts = [], bases = PRICE_BASES }: { discounts?: Figure[]; bases?: number[] } = {},
): LinePricing | undefined {
  const [count, magnitude] = [Math.abs(quantity), Math.abs(amount)];
  if (count === 0 || magnitude === 0) return undefined;
  for (const basis of bases) {
    const gross = (count * Math.abs(price.value)) / basis;
    const rounding = (count * 0.5 * 10 ** -Math.max(2, price.decimalCount)) / basis;
    const tolerance = CENT_TOLERANCE + Math.min(rounding, MAX_ROUNDING_SHARE * magnitude);
    const net = [gross, ...discounts.flatMap((discount) => listNetAmounts(gross, count, discount))].find(
      (product) => Math.abs(product - magnitude) <= tolerance,
    );
    if (net !== undefined) return buildPricing(quantity, amount, PENALTY.none, net / count);
  }
  return undefined;
}

/** Returns the ordered quantity less the back-ordered one, if the row prints both. */
export function deriveShipped(row: TableRow): number | undefined {
  const [[ordered], [backordered]] = [listFigures(row, 'ordered'), listFigures(row, 'backordered')];
  return ordered && backordered && ordered.value - backordered.value;
}

/** Returns the reading in which the row's quantity and price multiply out to its amount. */
export function findVerifiedPricing(row: TableRow): LinePricing | undefined {
  const discounts = listFigures(row, 'discount');
  const quantities = [
    ...listFigures(row, ...QUANTITY_ROLES).map(({ value }) => value),
    deriveShipped(row) ?? 0,
  ];
  for (const amount of listFigures(row, 'amount').reverse()) {
    for (const quantity of quantities) {
      for (const price of listFigures(row, 'price').reverse()) {
        const bases = [getStatedBasis(row, price), ...PRICE_BASES];
        // OCR may read "1,250" as "1.250".
        if (price.decimalCount === 3) bases.push(1 / 1000);
        const pricing = verifyProduct(quantity, price, amount.value, { discounts, bases });
        if (pricing) return pricing;
      }
    }
  }
  return undefined;
}

/** Returns the whole quantity at which `unitCost` comes to `amount`, if there is one. */
function inferQuantity(unitCost: number, amount: number): number | undefined {
  const quantity = Math.round(Math.abs(amount) / unitCost);
  return quantity > 0 && Math.abs(quantity * unitCost - Math.abs(amount)) < CENT_TOLERANCE
    ? quantity
    : undefined;
}

/**
 * Lists the readings of a priced row, the most plausible first. Where its figures disagree, each reading doubts
 * one of them. `quantity` is undefined when the row prints none. Unless `doubtsQuantity`, a price that does not
 * fit it is taken to be for another unit, such as a foot of a 20-foot pipe.
 */
export function listPricings(
  row: TableRow,
  quantity: number | undefined,
  doubtsQuantity: boolean,
): LinePricing[] {
  const verified = findVerifiedPricing(row);
  if (verified) return [verified];
  const amount = listFigures(row, 'amount').at(-1)?.value;
  const price = listFigures(row, 'price').at(-1);
  const discountShare = Math.abs(listFigures(row, 'discount')[0]?.value ?? 0) / 100;
  const unitCost =
    price && (Math.abs(price.value) / getStatedBasis(row, price)) * Math.max(0, 1 - discountShare);
  const inferredQuantity = unitCost && amount ? inferQuantity(unitCost, amount) : undefined;

  const pricings: LinePricing[] = [];
  if (amount && inferredQuantity && (doubtsQuantity || !quantity)) {
    pricings.push(buildPricing(inferredQuantity, amount, PENALTY.none, unitCost));
  } else if (amount || (amount === 0 && quantity && !unitCost)) {
    pricings.push(buildPricing(quantity || 1, amount, PENALTY.none));
  }
  if (quantity && unitCost !== undefined) {
    const penalty = amount === undefined ? PENALTY.none : PENALTY.plausible;
    pricings.push(buildPricing(quantity, Math.abs(quantity) * unitCost, penalty, unitCost));
  }
  return pricings;
}
