import { LIMITS } from '@fti/domain/primitives/limits';
import { calculateUnitCost } from '@fti/domain/primitives/money';
import type { ReadLine } from '@fti/domain/receipts/reading';
import { toCents } from '../parsing/amounts';
import { UNREADABLE_DESCRIPTION } from '../parsing/build-lines';
import { PENALTY } from '../parsing/candidate';
import type { Summand } from '../parsing/select-candidates';
import { findCell, listFigures, type TableRow } from './cells';
import { QUANTITY_ROLES } from './column';
import { parseMoney } from './figures';
import type { ItemBlock } from './item-blocks';
import type { ItemName } from './item-names';
import { isDiscountLabel } from './labels';
import { deriveShipped, findVerifiedPricing, listPricings, type LinePricing } from './pricings';
import type { Table } from './read-table';

/** One possible meaning of an item's block. It has no line when nothing was shipped, or it is not goods. */
export interface LineCandidate extends Summand {
  line?: ReadLine;
}

const createIgnored = (penalty: number): LineCandidate => ({ kind: 'ignored', cents: 0, penalty });

/** OCR can lose the point of "2.00", where the column's other quantities show that it has one. */
function restoreDecimals(value: number, text: string, otherTexts: string[]): number {
  const decimals = /\.(0{2,})$/.exec(otherTexts.find((other) => other.includes('.')) ?? '')?.[1];
  const isUsual = 2 * otherTexts.filter((other) => other.includes('.')).length > otherTexts.length;
  return decimals && isUsual && !text.includes('.') && text.endsWith(decimals)
    ? value / 10 ** decimals.length
    : value;
}

/**
 * Returns the row's shipped quantity. An acknowledgement or a pick ticket leaves that column blank throughout, and
 * then the ordered quantity counts.
 */
function findQuantity(row: TableRow, { itemRows }: Table, isPicture: boolean): number | undefined {
  const role = QUANTITY_ROLES.find((known) =>
    itemRows.some((other) => listFigures(other, known).some(({ value }) => value !== 0)),
  );
  if (role === 'ordered') return deriveShipped(row) ?? listFigures(row, role)[0]?.value;
  const cell = row.cells.find(({ column, figure }) => column.role === role && figure);
  // OCR can miss a lone digit. In a text layer, a blank cell means that none was shipped.
  if (!cell?.figure) return deriveShipped(row) ?? (isPicture || !findCell(row, 'ordered') ? undefined : 0);
  const texts = itemRows.flatMap(({ cells }) =>
    cells.filter(({ column }) => column === cell.column).map(({ text }) => text),
  );
  return isPicture ? restoreDecimals(cell.figure.value, cell.text, texts) : cell.figure.value;
}

/** Lists what an item comes to after a discount on a row below it, which prints the reduction or the result. */
function listNetCents(cents: number, discountRow: TableRow, isLastItem: boolean): number[] {
  const percentage = Number(/([\d.]+) ?%/.exec(discountRow.text)?.[1]);
  const figure = discountRow.words
    .map(({ text }, index) => (discountRow.words[index + 1]?.text === '%' ? undefined : parseMoney(text)))
    .findLast(Boolean);
  if (!figure) return [cents];
  const printedCents = Math.sign(cents) * Math.abs(toCents(figure.value));
  const reduction = (cents * percentage) / 100;
  if (Math.abs(cents - reduction - printedCents) <= 1) return [printedCents];
  if (Math.abs(reduction - printedCents) <= 1) return [cents - printedCents, cents];
  // Below the last item, a discount that does not fit it is for the whole purchase.
  if (isLastItem || Math.abs(printedCents) > Math.abs(cents)) return [cents];
  return figure.value < 0 ? [cents - printedCents, cents] : [cents, cents - printedCents, printedCents];
}

function applyDiscountRow(pricing: LinePricing, { table, row, rowsBelow }: ItemBlock): LinePricing[] {
  const discountRow = rowsBelow.find(({ text }) => isDiscountLabel(text));
  if (!discountRow) return [pricing];
  const hasOtherDiscounts = table.rows
    .slice(0, table.rows.indexOf(row))
    .some(({ text }) => isDiscountLabel(text));
  const isLastItem = row === table.itemRows.at(-1) && table.itemRows.length > 1 && !hasOtherDiscounts;
  return listNetCents(pricing.cents, discountRow, isLastItem).map((cents, index) => ({
    ...pricing,
    cents,
    unitCost: cents === pricing.cents ? pricing.unitCost : calculateUnitCost(cents / 100, pricing.quantity),
    penalty: pricing.penalty + index * PENALTY.slight,
  }));
}

/** Without a column of its own, the quantity may start the name: "2 x Ball valve", "2 of: Ball valve". */
function separateQuantity(name: ItemName): { name: ItemName; quantity: number | undefined } {
  const [first = '', ...others] = name.descriptionRows;
  const [, count, text] = /^(\d+) (?:of:|[x×](?= [A-Z]{2})) (.+)/i.exec(first) ?? [];
  return {
    name: text ? { ...name, descriptionRows: [text, ...others] } : name,
    quantity: text ? Number(count) : undefined,
  };
}

function buildLine({ descriptionRows, code }: ItemName, quantity: number, unitCost: number): ReadLine {
  const description = descriptionRows.join(' ').slice(0, LIMITS.nameLength);
  return {
    description: description || (code ?? UNREADABLE_DESCRIPTION),
    qty: quantity,
    unit_cost: unitCost,
    code: code ?? null,
  };
}

/** Lists the possible meanings of an item's block, the most plausible first. */
export function listLineCandidates(
  block: ItemBlock,
  printedName: ItemName,
  isPicture: boolean,
): LineCandidate[] {
  const { table, row } = block;
  const printsQuantities = table.itemRows.some((other) => listFigures(other, ...QUANTITY_ROLES).length > 0);
  const { name, quantity } = printsQuantities
    ? { name: printedName, quantity: findQuantity(row, table, isPicture) }
    : separateQuantity(printedName);
  if (!table.hasPrices) {
    const count = quantity ?? listFigures(row, ...QUANTITY_ROLES)[0]?.value ?? Number(isPicture);
    return [
      count
        ? { kind: 'item', cents: 0, penalty: PENALTY.none, line: buildLine(name, count, 0) }
        : createIgnored(PENALTY.none),
    ];
  }
  const doubtsQuantity = isPicture && table.itemRows.some(findVerifiedPricing);
  const candidates = listPricings(row, quantity, doubtsQuantity)
    .flatMap((pricing) => applyDiscountRow(pricing, block))
    .map(({ quantity: count, unitCost, cents, penalty }) => ({
      kind: 'item',
      cents,
      penalty,
      line: buildLine(name, count, unitCost),
    }));
  const isBareAmount = printsQuantities && listFigures(row, 'price', ...QUANTITY_ROLES).length === 0;
  if (isBareAmount || candidates[0]?.penalty !== PENALTY.none) {
    return [
      createIgnored(PENALTY.none),
      ...candidates.map((candidate) => ({ ...candidate, penalty: candidate.penalty + PENALTY.slight })),
    ];
  }
  return [...candidates, createIgnored(PENALTY.unlikely)];
}
