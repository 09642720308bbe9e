import Big from 'big.js';
import { LIMITS } from './limits';
import { parseOptionalDecimal } from './quantity';

const AMOUNT_DECIMALS = 2;
const UNIT_COST_DECIMALS = 6;

/** Returns the exact product of `quantity` and `unitCost`. */
export function calculateValue(quantity: number, unitCost: number): Big {
  return new Big(quantity).times(unitCost);
}

export function sumValues(values: readonly (Big | number)[]): Big {
  return values.reduce<Big>((total, value) => total.plus(value), new Big(0));
}

/** Returns the amount of a printed line. It is rounded to cents, so that the lines add up to their total. */
export function calculateAmount(quantity: number, unitCost: number): number {
  return calculateValue(quantity, unitCost).round(AMOUNT_DECIMALS).toNumber();
}

export function sumAmounts(lines: readonly { amount: number }[]): number {
  return sumValues(lines.map((line) => line.amount)).toNumber();
}

/** Returns `amount` ÷ `quantity`, rounded half up to the precision of a unit cost. */
export function calculateUnitCost(amount: number, quantity: number): number {
  return new Big(amount).div(quantity).round(UNIT_COST_DECIMALS).toNumber();
}

/** Parses a typed cost. Blank text is 0, which leaves the product unpriced. */
export function parseUnitCost(text: string): number {
  return parseOptionalDecimal(text) ?? 0;
}

function validateUnitValue(value: number, noun: string, maximum: number): string | undefined {
  if (!Number.isFinite(value)) return `Enter the ${noun} as a number, like 4.25`;
  if (value < 0) return `The ${noun} cannot be below 0`;
  if (value > maximum) return `The ${noun} is too large`;
  if (!new Big(value).round(UNIT_COST_DECIMALS).eq(value)) {
    return `The ${noun} can have at most ${UNIT_COST_DECIMALS} decimals`;
  }
  return undefined;
}

/** Returns the message for the user, or undefined when `unitCost` is valid. 0 means unpriced. */
export function validateUnitCost(unitCost: number): string | undefined {
  return validateUnitValue(unitCost, 'cost', LIMITS.unitCost);
}

/** Like `validateUnitCost`. A marked-up cost can exceed the default `maximum`. */
export function validateUnitPrice(unitPrice: number, maximum: number = LIMITS.unitCost): string | undefined {
  return validateUnitValue(unitPrice, 'price', maximum);
}

/** Returns the message for the user, or undefined when `amount` is a sum of money of at least 0. */
export function validateAmount(amount: number): string | undefined {
  if (!Number.isFinite(amount)) return 'Enter the amount as a number, like 42.50';
  if (amount < 0) return 'The amount cannot be below 0';
  if (amount > LIMITS.amount) return 'The amount is too large';
  if (!new Big(amount).round(AMOUNT_DECIMALS).eq(amount)) {
    return `The amount can have at most ${AMOUNT_DECIMALS} decimals`;
  }
  return undefined;
}

/** Cached, because Hermes builds a new platform formatter for each `toLocaleString`. */
const currencyFormatters = new Map<string, Intl.NumberFormat>();

function formatCurrency(amount: number, currency: string, maximumFractionDigits?: number): string {
  const cacheKey = [currency, maximumFractionDigits].join(':');
  let formatter = currencyFormatters.get(cacheKey);
  if (!formatter) {
    // Older engines throw when the currency's default minimum exceeds the maximum.
    const minimumFractionDigits = maximumFractionDigits === 0 ? 0 : undefined;
    formatter = new Intl.NumberFormat(undefined, {
      style: 'currency',
      currency,
      minimumFractionDigits,
      maximumFractionDigits,
    });
    currencyFormatters.set(cacheKey, formatter);
  }
  return formatter.format(amount).replace('-', '−');
}

/** Formats in whole units of `currency`, for example "$1,235". */
export function formatRoundedMoney(amount: number, currency: string): string {
  // Adding 0 turns −0 into 0.
  return formatCurrency(Math.round(amount) + 0, currency, 0);
}

export function formatMoney(amount: Big | number, currency: string): string {
  return formatCurrency(new Big(amount).plus(0).toNumber(), currency);
}

export function formatUnitCost(unitCost: number, currency: string): string {
  return formatCurrency(unitCost, currency, UNIT_COST_DECIMALS);
}
