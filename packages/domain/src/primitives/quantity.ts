import { LIMITS } from './limits';

// Quantities are numbers with at most 2 decimals. Arithmetic runs on integer hundredths, so it is exact.
function toHundredths(quantity: number): number {
  return Math.round(quantity * 100);
}

export function sumQuantities(quantities: readonly number[]): number {
  return quantities.reduce((total, quantity) => total + toHundredths(quantity), 0) / 100;
}

export function addQuantities(left: number, right: number): number {
  return sumQuantities([left, right]);
}

export function subtractQuantities(left: number, right: number): number {
  return sumQuantities([left, -right]);
}

/** `positive`: amounts moved or ordered. `nonNegative`: counts and levels. `nonZero`: signed adjustments. */
export type QuantityRule = 'positive' | 'nonNegative' | 'nonZero';

/** Returns the message for the user, or undefined when `quantity` satisfies `rule`. */
export function validateQuantity(quantity: number, rule: QuantityRule): string | undefined {
  if (!Number.isFinite(quantity)) return 'Enter the quantity as a number';
  if (rule === 'positive' && quantity <= 0) return 'The quantity must be greater than 0';
  if (rule === 'nonNegative' && quantity < 0) return 'The quantity cannot be below 0';
  if (rule === 'nonZero' && quantity === 0) return 'The quantity cannot be 0';
  if (Math.abs(quantity) > LIMITS.quantity) return 'The quantity is too large';
  if (toHundredths(quantity) / 100 !== quantity) return 'The quantity can have at most 2 decimals';
  return undefined;
}

/**
 * Parses a typed decimal whose separator is a point or a comma. Grouping separators are not accepted, so
 * "1,35" is 1.35 in every locale. Returns NaN for any other text, and for "1,234", which is ambiguous.
 */
export function parseDecimal(text: string): number {
  const trimmedText = text.trim();
  if (/^[1-9]\d{0,2},\d{3}$/.test(trimmedText)) return NaN;
  return /^(\d+([.,]\d*)?|[.,]\d+)$/.test(trimmedText) ? Number(trimmedText.replace(',', '.')) : NaN;
}

/** Like `parseDecimal`, but returns null for blank text. */
export function parseOptionalDecimal(text: string): number | null {
  return text.trim() === '' ? null : parseDecimal(text);
}

/** Formats without grouping, so `parseDecimal` reads a non-negative result back unchanged. */
export function formatQuantity(quantity: number): string {
  return quantity < 0 ? `−${-quantity}` : String(quantity);
}

export function formatSignedQuantity(quantity: number): string {
  return quantity > 0 ? `+${quantity}` : formatQuantity(quantity);
}
