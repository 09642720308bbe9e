import Big from 'big.js';
import { calculateValue, sumValues } from '../money';

const AMOUNT_DECIMALS = 2;

/** Rounds each line, so that the amounts on a purchase order add up to its total. */
export function calculateAmount(quantity: number, unitCost: number): number {
  return calculateValue(quantity, unitCost).round(AMOUNT_DECIMALS).toNumber();
}

export function sumAmounts(lines: readonly { amount: number }[]): number {
  return sumValues(lines.map((line) => new Big(line.amount))).toNumber();
}
