import { isPrice, joinTokens, type Row, type Token } from './tokens';

/** The money figure that ends a row. */
export interface Amount {
  /** Negative for a return or a discount. */
  cents: number;
  token: Token;
  /** The tokens to its left. */
  labelTokens: Token[];
}

/** Tax and sale flags after an amount are no longer than this in total. */
const MAX_FLAG_LENGTH = 5;
const TRAILING_NOTICE_PATTERN = /^(SAVED?|WAS|REG|TARE|TAXABLE|EXEMPT)\b/i;
const UNIT_PRICE_PREFIX_PATTERN = /(@|(^| )[\d.]{1,5} ?([A-Z]{2,4} )?(X|\*|AT|FOR|\/))$/i;
const UNIT_PRICE_SUFFIX_PATTERN = /^(\/ ?[A-Z]+|EA[A-Z]?|EACH)\b/i;

export function toCents(value: number): number {
  return Math.round(value * 100);
}

function hasOnlyFlags(tokens: Token[]): boolean {
  return joinTokens(tokens).replace(/\W/g, '').length <= MAX_FLAG_LENGTH;
}

/** Returns the row's last price, unless words follow it. */
export function findAmount(row: Row): Amount | undefined {
  const firstPriceIndex = row.tokens.findIndex(isPrice);
  const noticeIndex = row.tokens.findIndex(
    ({ text }, index) => index > firstPriceIndex && TRAILING_NOTICE_PATTERN.test(text),
  );
  const tokens = noticeIndex < 0 ? row.tokens : row.tokens.slice(0, noticeIndex);
  const token = tokens.findLast(isPrice);
  if (!token) return undefined;
  const index = tokens.indexOf(token);
  if (!hasOnlyFlags(tokens.slice(index + 1))) return undefined;

  // An amount has two decimals. A third is a tax flag that was read as a digit.
  const magnitude = Math.floor(Math.round(token.number.value * 10_000) / 100);
  return {
    cents: token.number.isNegative ? -magnitude : magnitude,
    token,
    labelTokens: tokens.slice(0, index),
  };
}

/** Returns an amount whose decimal point was lost or misread: "480", "27 00", "4:00". */
export function findDamagedAmount({ tokens }: Row): Amount | undefined {
  const index = tokens.findLastIndex(({ text }) => /^(\d{1,3}[:;'-]?)?\d\d[A-Z]?$/.test(text));
  const token = tokens[index];
  if (!token || !hasOnlyFlags(tokens.slice(index + 1))) return undefined;
  const isSplit =
    !token.isAlone && /^\d{1,3} \d\d[A-Z]?$/.test(joinTokens(tokens.slice(index - 1, index + 1)));
  const startIndex = isSplit ? index - 1 : index;
  const digits = joinTokens(tokens.slice(startIndex, index + 1)).replace(/\D/g, '');
  return { cents: Number(digits), token, labelTokens: tokens.slice(0, startIndex) };
}

/** True when `amount` is marked as the price of one unit: "2 @ 3.49", "3.49 EA". */
export function isUnitPrice(row: Row, { token, labelTokens }: Amount): boolean {
  const suffix = `${token.number?.suffix ?? ''}${joinTokens(row.tokens.slice(labelTokens.length + 1))}`;
  return UNIT_PRICE_PREFIX_PATTERN.test(joinTokens(labelTokens)) || UNIT_PRICE_SUFFIX_PATTERN.test(suffix);
}
