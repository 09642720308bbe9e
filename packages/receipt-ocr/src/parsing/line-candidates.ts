import { calculateUnitCost } from '@fti/domain/primitives/money';
import { findAmount, findDamagedAmount, isUnitPrice, toCents, type Amount } from './amounts';
import {
  createIgnoredCandidate,
  createItemCandidate,
  PENALTY,
  type Candidate,
  type ItemCandidate,
} from './candidate';
import { listDiscountCandidates } from './discount-candidates';
import { extractItemText, hasWords } from './item-text';
import { findStatedPricing, findVerifiedPricing, type Pricing } from './pricing';
import { isReturn } from './returns';
import { isCharge, isDiscount, isMetadata, isNotice, isReducedPrice, isSummaryRow } from './row-labels';
import { findOwnPricing, findRowPricings } from './row-pricings';
import type { Columns } from './sections';
import { isPrice, type Row } from './tokens';
import { isVoid } from './voids';

interface RowContext {
  row: Row;
  columns: Columns;
  /** The quantity and unit cost that multiply out to the row's amount. */
  pricing: Pricing | undefined;
  previousItem: ItemCandidate | undefined;
  /** The rows between `previousItem` and `row`. */
  interveningRows: Row[];
  nextRow: Row | undefined;
}

/** For a row with no legible amount, which is an item only if its other figures or the sum say so. */
function listUnpricedCandidates({ row, columns, previousItem }: RowContext): Candidate[] {
  const candidates = [createIgnoredCandidate(row, PENALTY.none)];
  if (isMetadata(row)) return candidates;
  const amount = findDamagedAmount(row);
  if (amount && amount.cents > 0 && amount.token.right >= columns.minAmountRight) {
    if (isDiscount(row)) return listDiscountCandidates(row, amount, previousItem, columns);
    const pricing = findVerifiedPricing(amount.labelTokens, amount.cents);
    const { code, words } = extractItemText(amount.labelTokens);
    if (
      pricing ||
      isReducedPrice(amount.labelTokens) ||
      (previousItem && code !== undefined && words.length > 0)
    ) {
      return [
        createItemCandidate(row, amount, PENALTY.none, pricing),
        createIgnoredCandidate(row, PENALTY.plausible),
      ];
    }
    candidates.push(createItemCandidate(row, amount, PENALTY.slight));
  }
  const pricing = findStatedPricing(row.tokens);
  const cents = pricing ? toCents(pricing.quantity * pricing.unitCost) : 0;
  if (cents > 0)
    candidates.push(createItemCandidate(row, { cents, labelTokens: row.tokens }, PENALTY.plausible, pricing));
  return candidates;
}

/** For a row whose quantity × price is not its amount, so that one of the three was misread. */
function listConflictCandidates(row: Row, amount: Amount, pricing: Pricing): Candidate[] {
  const unitCost = calculateUnitCost(Math.abs(amount.cents) / 100, pricing.quantity);
  const productCents = Math.sign(amount.cents) * Math.max(1, toCents(pricing.quantity * pricing.unitCost));
  return [
    createItemCandidate(row, amount, PENALTY.none, { ...pricing, unitCost }),
    createItemCandidate(row, { ...amount, cents: productCents }, PENALTY.plausible, pricing),
    createIgnoredCandidate(row, PENALTY.unlikely),
  ];
}

function listItemCandidates(context: RowContext, amount: Amount): Candidate[] {
  const { row, columns, pricing } = context;
  if (pricing)
    return [
      createItemCandidate(row, amount, PENALTY.none, pricing),
      createIgnoredCandidate(row, PENALTY.unlikely),
    ];
  if (isNotice(amount.labelTokens) || isSummaryRow(row)) {
    return [createIgnoredCandidate(row, PENALTY.none), createItemCandidate(row, amount, PENALTY.unlikely)];
  }
  const statedPricing = findStatedPricing(amount.labelTokens);
  if (statedPricing) return listConflictCandidates(row, amount, statedPricing);
  if (isUnitPrice(row, amount) || amount.token.right < columns.minAmountRight || isMetadata(row)) {
    return [...listUnpricedCandidates(context), createItemCandidate(row, amount, PENALTY.plausible)];
  }
  return [
    createItemCandidate(row, amount, PENALTY.none),
    createIgnoredCandidate(row, hasWords(amount.labelTokens) ? PENALTY.unlikely : PENALTY.plausible),
  ];
}

function isDiscountAmount(
  { row, previousItem, interveningRows, nextRow }: RowContext,
  amount: Amount,
): boolean {
  if (amount.cents > 0) return isDiscount(row);
  const isLabelledBelow = nextRow !== undefined && isDiscount(nextRow) && !nextRow.tokens.some(isPrice);
  return (
    (isLabelledBelow && (previousItem?.cents ?? 0) > 0) ||
    !isReturn(row, amount, interveningRows, previousItem)
  );
}

function listRowCandidates(context: RowContext): Candidate[] {
  const { row, columns, previousItem, interveningRows, nextRow } = context;
  const amount = findAmount(row);
  if (!amount) return listUnpricedCandidates(context);
  if (amount.cents === 0) return [createIgnoredCandidate(row, PENALTY.none)];
  if (previousItem && isVoid(row, amount, [...interveningRows.slice(-1), ...(nextRow ? [nextRow] : [])])) {
    return [
      { kind: 'void', row, cents: -Math.abs(amount.cents), penalty: PENALTY.none },
      createIgnoredCandidate(row, PENALTY.plausible),
    ];
  }
  if (isCharge(row)) {
    return [
      { kind: 'charge', row, cents: amount.cents, penalty: PENALTY.none },
      createIgnoredCandidate(row, PENALTY.plausible),
    ];
  }
  const followsItem =
    previousItem && !interveningRows.some(({ tokens }) => hasWords(tokens) && !isNotice(tokens));
  if (followsItem && isReducedPrice(amount.labelTokens) && amount.cents <= previousItem.cents) {
    const cents = amount.cents - previousItem.cents;
    return [
      { kind: 'discount', row, cents, penalty: PENALTY.none },
      createItemCandidate(row, amount, PENALTY.plausible),
    ];
  }
  return isDiscountAmount(context, amount)
    ? [
        ...listDiscountCandidates(row, amount, previousItem, columns),
        createItemCandidate(row, amount, PENALTY.unlikely, findOwnPricing(row)),
      ]
    : listItemCandidates(context, amount);
}

/** Lists the possible meanings of each row, the most plausible first. */
export function listCandidates(rows: Row[], columns: Columns): Candidate[][] {
  const pricings = findRowPricings(rows, columns);
  const pricingTokens = new Set([...pricings.values()].flatMap(({ tokens }) => tokens));
  let previousItem: ItemCandidate | undefined;
  return rows.map((row, index) => {
    const pricing = pricings.get(row);
    const pricesAnotherRow = !pricing && row.tokens.some((token) => pricingTokens.has(token));
    if (pricesAnotherRow) return [createIgnoredCandidate(row, PENALTY.none)];
    const interveningRows = rows.slice(previousItem ? rows.indexOf(previousItem.row) + 1 : 0, index);
    const candidates = listRowCandidates({
      row,
      columns,
      pricing,
      previousItem,
      interveningRows,
      nextRow: rows[index + 1],
    });
    if (candidates[0]?.kind === 'item') previousItem = candidates[0];
    return candidates;
  });
}
