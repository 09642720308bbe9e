import { calculateUnitCost } from '@fti/domain/money';
import { findAmount, findDamagedAmount, isUnitPrice, toCents, type Amount } from './amounts';
import { PENALTY, type Candidate, type ItemCandidate } from './candidate';
import { listDiscountCandidates } from './discount-candidates';
import { extractItemText, hasWords } from './item-text';
import { findStatedPricing, findVerifiedPricing, type Pricing } from './pricing';
import { isReturn } from './returns';
import { isCharge, isReducedPrice, isDiscount, isMetadata, isNotice, isSummaryRow } from './row-labels';
import type { Columns } from './sections';
import { joinTokens, type Row } from './tokens';

/** Where an item's "2 @ 3.49" may be printed, relative to the row of its amount. */
const PRICING_ROW_OFFSETS = [1, -1, 2];

function ignoreRow(row: Row, penalty: number): Candidate {
  return { kind: 'ignored', row, cents: 0, penalty };
}

function createItem(
  row: Row,
  { cents, labelTokens }: Amount,
  penalty: number,
  pricing?: Pricing,
): ItemCandidate {
  return { kind: 'item', row, cents, penalty, labelTokens, pricing };
}

function findOwnPricing(row: Row): Pricing | undefined {
  const amount = findAmount(row);
  return amount && findVerifiedPricing(amount.labelTokens, amount.cents);
}

/** Maps each row to the pricing that multiplies out to its amount, from the row itself or one near it. */
function findPricings(rows: Row[], columns: Columns): Map<Row, Pricing> {
  const pricings = new Map<Row, Pricing>();
  const pricingRows = new Set(
    rows.filter((row) => {
      const amount = findAmount(row);
      const hasOwnAmount =
        amount &&
        !isUnitPrice(row, amount) &&
        (amount.token.right >= columns.minAmountRight || findOwnPricing(row));
      return !hasOwnAmount && !isDiscount(row) && !isNotice(row.text);
    }),
  );
  for (const [index, row] of rows.entries()) {
    const amount = findAmount(row);
    if (!amount || pricingRows.has(row) || isDiscount(row)) continue;
    let pricing = findOwnPricing(row);
    for (const offset of PRICING_ROW_OFFSETS) {
      const neighbor = rows[index + offset];
      const nextRow = rows[index + 1];
      const crossesItem =
        offset === 2 && nextRow && findAmount(nextRow) && !isDiscount(nextRow) && !isNotice(nextRow.text);
      if (pricing || !neighbor || !pricingRows.has(neighbor) || crossesItem) continue;
      pricing = findVerifiedPricing(neighbor.tokens, amount.cents);
      if (pricing) pricingRows.delete(neighbor);
    }
    if (pricing) pricings.set(row, pricing);
  }
  return pricings;
}

/** For a row with no legible amount, which is an item only if its other figures or the sum say so. */
function listUnpricedCandidates(row: Row, columns: Columns): Candidate[] {
  const candidates = [ignoreRow(row, PENALTY.none)];
  const amount = findDamagedAmount(row);
  if (amount && amount.cents > 0 && amount.token.right >= columns.minAmountRight) {
    const pricing = findVerifiedPricing(amount.labelTokens, amount.cents);
    if (pricing) return [createItem(row, amount, PENALTY.none, pricing)];
    candidates.push(createItem(row, amount, PENALTY.plausible));
  }
  const pricing = findStatedPricing(row.tokens);
  if (pricing) {
    const cents = toCents(pricing.quantity * pricing.unitCost);
    candidates.push({
      kind: 'item',
      row,
      cents,
      penalty: PENALTY.plausible,
      labelTokens: row.tokens,
      pricing,
    });
  }
  return candidates;
}

/** For a row whose quantity × price is not its amount, so that one of the three was misread. */
function listConflictCandidates(row: Row, amount: Amount, pricing: Pricing): Candidate[] {
  const unitCost = calculateUnitCost(Math.abs(amount.cents) / 100, pricing.quantity);
  const productCents = Math.sign(amount.cents) * toCents(pricing.quantity * pricing.unitCost);
  return [
    createItem(row, amount, PENALTY.none, { ...pricing, unitCost }),
    createItem(row, { ...amount, cents: productCents }, PENALTY.plausible, pricing),
    ignoreRow(row, PENALTY.unlikely),
  ];
}

function listItemCandidates(
  row: Row,
  amount: Amount,
  pricing: Pricing | undefined,
  columns: Columns,
): Candidate[] {
  if (pricing) return [createItem(row, amount, PENALTY.none, pricing)];
  const label = joinTokens(amount.labelTokens);
  if (isNotice(label) || isSummaryRow(row))
    return [ignoreRow(row, PENALTY.none), createItem(row, amount, PENALTY.unlikely)];
  const statedPricing = findStatedPricing(amount.labelTokens);
  if (statedPricing) return listConflictCandidates(row, amount, statedPricing);
  if (isUnitPrice(row, amount) || amount.token.right < columns.minAmountRight || isMetadata(row)) {
    return [...listUnpricedCandidates(row, columns), createItem(row, amount, PENALTY.plausible)];
  }
  return [
    createItem(row, amount, PENALTY.none),
    ignoreRow(row, hasWords(amount.labelTokens) ? PENALTY.unlikely : PENALTY.plausible),
  ];
}

/** Lists the possible meanings of each row, the most plausible first. */
export function listCandidates(rows: Row[], columns: Columns): Candidate[][] {
  const pricings = findPricings(rows, columns);
  const pricingTokens = new Set([...pricings.values()].flatMap(({ tokens }) => tokens));
  let previousItem: ItemCandidate | undefined;

  function listRowCandidates(row: Row): Candidate[] {
    const amount = findAmount(row);
    const pricesAnotherRow = !pricings.has(row) && row.tokens.some((token) => pricingTokens.has(token));
    if (pricesAnotherRow || amount?.cents === 0) return [ignoreRow(row, PENALTY.none)];
    if (!amount)
      return isMetadata(row) ? [ignoreRow(row, PENALTY.none)] : listUnpricedCandidates(row, columns);
    if (isCharge(row))
      return [
        { kind: 'charge', row, cents: amount.cents, penalty: PENALTY.none },
        ignoreRow(row, PENALTY.plausible),
      ];
    if (isReducedPrice(row) && previousItem && amount.cents <= previousItem.cents) {
      const cents = amount.cents - previousItem.cents;
      return [
        { kind: 'discount', row, cents, penalty: PENALTY.none },
        createItem(row, amount, PENALTY.plausible),
      ];
    }
    if (
      amount.cents < 0
        ? !isReturn(row, amount, rows.slice(0, rows.indexOf(row)), previousItem)
        : isDiscount(row)
    ) {
      return [
        ...listDiscountCandidates(row, amount, previousItem),
        createItem(row, amount, PENALTY.unlikely, findOwnPricing(row)),
      ];
    }
    return listItemCandidates(row, amount, pricings.get(row), columns);
  }

  return rows.map((row) => {
    const candidates = listRowCandidates(row);
    if (candidates[0]?.kind === 'item') previousItem = candidates[0];
    return candidates;
  });
}
