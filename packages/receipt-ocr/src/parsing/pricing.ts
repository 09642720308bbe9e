import { calculateUnitCost } from '@fti/domain/primitives/money';
import { toCents } from './amounts';
import { isNumber, isPrice, type NumberToken, type Token } from './tokens';

/** A quantity and unit cost, with the tokens that they were read from. */
export interface Pricing {
  quantity: number;
  unitCost: number;
  tokens: Token[];
}

const MIN_QUANTITY = 0.01;
const MAX_QUANTITY = 10_000;
const MAX_INFERRED_QUANTITY = 200;
const OPERATOR_PATTERN = /^(@|X|\*|AT)$/i;
const UNIT_PATTERN =
  /^\/?(EA|EACH|PCS?|PCE|UNI|UNITS?|NOS|FT|LF|LBS?|KG|PK|PKT|BX|BOX|BAG|RL|ROLL|SET|PR|CS|CTN|BTL|MTR|DOZ|LGTH|SHT|BDL)[.(]?$/i;

export function isOperator(token: Token | undefined): boolean {
  return OPERATOR_PATTERN.test(token?.text ?? '');
}

export function isUnit(token: Token | undefined): boolean {
  return UNIT_PATTERN.test(token?.text ?? '');
}

/** True for a word that is short enough to be a unit outside `UNIT_PATTERN`. */
export function isShortWord({ text }: Token): boolean {
  return /^[A-Z]{1,5}$/i.test(text);
}

export function isQuantityLabel(token: Token | undefined): boolean {
  return /^QTY\W?$/i.test(token?.text ?? '');
}

export function isQuantity(token: Token): token is NumberToken {
  if (!isNumber(token) || /^0\d{3}/.test(token.text)) return false;
  const { value, suffix } = token.number;
  return (
    value >= MIN_QUANTITY && value <= MAX_QUANTITY && (/^[X.]?$/i.test(suffix) || UNIT_PATTERN.test(suffix))
  );
}

/** True for a whole number printed with more decimals than money has: "2.000". */
export function isPaddedQuantity({ text }: Token): boolean {
  return /^\d+\.0{3,}$/.test(text);
}

/** Returns the number of units that `price` is for: the 3 of "3 FOR 1.00", or else 1. */
function getPriceBasis(tokens: Token[], price: Token): number {
  const index = tokens.indexOf(price);
  const count = tokens[index - 2];
  const isMultiBuy = count && isQuantity(count) && /^(FOR|\/)$/i.test(tokens[index - 1]?.text ?? '');
  return isMultiBuy ? count.number.value : 1;
}

/** Lists every quantity and price pair, the most plausible first: whole quantities, then those nearest the amount. */
function listPairs(tokens: Token[]): [quantity: NumberToken, price: NumberToken][] {
  const prices = tokens.filter(isPrice).reverse();
  const isQuantityCell = (token: Token): boolean => {
    const [next, afterNext] = tokens.slice(tokens.indexOf(token) + 1);
    return (
      token.isAlone ||
      (/\.0+$/.test(token.text) && isUnit(next) && afterNext !== undefined && isPrice(afterNext))
    );
  };
  const getRank = (token: NumberToken): number =>
    (Number.isInteger(token.number.value) ? 0 : 2) + (isQuantityCell(token) ? 0 : 1);
  return tokens
    .filter(isQuantity)
    .reverse()
    .sort((left, right) => getRank(left) - getRank(right))
    .flatMap((quantity) =>
      prices
        .filter((price) => price !== quantity)
        .map((price): [NumberToken, NumberToken] => [quantity, price]),
    )
    .sort((left, right) => Number(left[0].left > left[1].left) - Number(right[0].left > right[1].left));
}

function findPlainPricing(tokens: Token[], cents: number): Pricing | undefined {
  for (const [quantity, price] of listPairs(tokens)) {
    const basis = getPriceBasis(tokens, price);
    const unitCost = calculateUnitCost(price.number.value, basis);
    // The amount is rounded to a cent, and the printed price may be rounded too.
    const toleranceCents = Math.max(1, Math.min(quantity.number.value / basis / 2, cents / 100));
    if (Math.abs(quantity.number.value * unitCost * 100 - cents) < toleranceCents + 0.01) {
      return { quantity: quantity.number.value, unitCost, tokens: [quantity, price] };
    }
  }
  return undefined;
}

/** Handles a discount column, which holds a percentage, a sum per line or a sum per unit. */
function findDiscountedPricing(tokens: Token[], cents: number): Pricing | undefined {
  for (const [quantityToken, price] of listPairs(tokens)) {
    const quantity = quantityToken.number.value;
    const gross = quantity * price.number.value;
    for (const { number } of tokens.slice(tokens.indexOf(price) + 1).filter(isNumber)) {
      const reductions = [(gross * number.value) / 100, number.value, number.value * quantity];
      if (reductions.some((reduction) => Math.abs(toCents(gross - reduction) - cents) <= 1)) {
        return {
          quantity,
          unitCost: calculateUnitCost(cents / 100, quantity),
          tokens: [quantityToken, price],
        };
      }
    }
  }
  return undefined;
}

/** Handles an @ that was read as a digit or a letter: "203.49" or "20 3.49" for "2@3.49". */
function findFusedPricing(tokens: Token[], cents: number): Pricing | undefined {
  for (const [index, token] of tokens.entries()) {
    for (const span of [[token], tokens.slice(index, index + 2)]) {
      const text = span.map((part) => part.text).join('');
      if (!/^\d+.\d*\.\d\d$/.test(text)) continue;
      for (let operatorIndex = 1; operatorIndex < text.indexOf('.'); operatorIndex++) {
        const quantity = Number(text.slice(0, operatorIndex));
        const unitCost = Number(text.slice(operatorIndex + 1));
        if (toCents(quantity * unitCost) === cents) return { quantity, unitCost, tokens: span };
      }
    }
  }
  return undefined;
}

/** Handles a price whose decimal point was lost: "2  410" before an amount of 8.20. */
function findPricingInCents(tokens: Token[], cents: number): Pricing | undefined {
  const [quantity, price] = tokens.filter((token) => !isOperator(token)).slice(-2);
  if (!quantity || !price || !isQuantity(quantity) || !/^\d{3,6}$/.test(price.text)) return undefined;
  if (quantity.number.value * Number(price.text) !== cents) return undefined;
  return { quantity: quantity.number.value, unitCost: Number(price.text) / 100, tokens: [quantity, price] };
}

/** Handles a quantity that was missed or misread, beside a price that divides the amount. */
function inferQuantity(tokens: Token[], cents: number): Pricing | undefined {
  for (const price of tokens.filter(isPrice).reverse()) {
    const quantity = cents / toCents(price.number.value);
    const isPriceCell = price.isAlone && !isPaddedQuantity(price);
    const index = tokens.indexOf(price);
    const isMarked =
      isOperator(tokens[index - 1]) ||
      price.number.suffix.startsWith('/') ||
      /^EA(CH)?\b/i.test(tokens[index + 1]?.text ?? '');
    if (
      (isPriceCell || isMarked || quantity === 1) &&
      Number.isInteger(quantity) &&
      quantity <= MAX_INFERRED_QUANTITY
    ) {
      return { quantity, unitCost: price.number.value, tokens: [price] };
    }
  }
  return undefined;
}

/** Returns a quantity and unit cost among `tokens` whose product is `amountCents`, whatever their order. */
export function findVerifiedPricing(tokens: Token[], amountCents: number): Pricing | undefined {
  const cents = Math.abs(amountCents);
  if (cents === 0) return undefined;
  return (
    findPlainPricing(tokens, cents) ??
    findDiscountedPricing(tokens, cents) ??
    findFusedPricing(tokens, cents) ??
    findPricingInCents(tokens, cents) ??
    inferQuantity(tokens, cents)
  );
}

/** Returns the quantity and price that the layout marks as such: "2 @ 3.49", "2 EA 3.49" or two table cells. */
export function findStatedPricing(tokens: Token[]): Pricing | undefined {
  // Without an amount to verify it, a figure that looks like money is the last choice for the quantity.
  const pairs = listPairs(tokens).sort(([left], [right]) => Number(isPrice(left)) - Number(isPrice(right)));
  for (const [quantity, price] of pairs) {
    if (quantity.left > price.left || price.number.value === 0) continue;
    const between = tokens.slice(tokens.indexOf(quantity) + 1, tokens.indexOf(price));
    const isMarked =
      between.length > 0 ||
      quantity.number.suffix !== '' ||
      (quantity.isAlone && quantity.number.value < 1000);
    const isUnitCell = (token: Token): boolean =>
      between.length === 1 && quantity.isAlone && token.isAlone && isShortWord(token);
    if (isMarked && between.every((token) => isOperator(token) || isUnit(token) || isUnitCell(token))) {
      return { quantity: quantity.number.value, unitCost: price.number.value, tokens: [quantity, price] };
    }
  }
  return undefined;
}
