import { findProductSupplier } from '../orders/product-suppliers';
import { groupByKey } from '../primitives/group-by-key';
import { sumQuantities } from '../primitives/quantity';
import type { OrderLine } from '../rows/orders';
import type { LineMatch } from '../rows/receipts';
import type { RowReader } from '../rows/row-store';
import { convertUnitCost } from '../rows/unit-conversion';
import { normalizeWording } from './line-identity';
import { getCurrentProductId, sumLots, type Lot } from './pair-lots';
import { calculateRatio } from './prices';
import type { ReadLine } from './reading';

const MAX_SUGGESTIONS = 4;
/** Allows for a unit price that was rounded, or derived from a rounded amount. */
const MAX_SAME_PRICE_RATIO = 1.005;
/** A shorter part number occurs in descriptions by chance. */
const MIN_EMBEDDED_NUMBER_LENGTH = 5;

type MatchedLine = ReadLine & LineMatch;

/** One part of an order, over all of its lines, in its current unit. `qty` is what was ordered. */
export interface OrderedPart extends Lot {
  receivedQty: number;
  /** 0 when it was ordered unpriced. */
  unitCost: number;
}

interface NumberedPart extends OrderedPart {
  numberKeys: string[];
  packSize: number;
}

export function listOrderedParts(rows: RowReader, orderLines: readonly OrderLine[]): OrderedPart[] {
  return groupByKey(orderLines, (line) => getCurrentProductId(rows, line.product_id)).map((lines) => {
    const product_id = getCurrentProductId(rows, lines[0].product_id);
    const sumColumn = (column: 'qty_ordered' | 'qty_received'): number =>
      sumLots(
        rows,
        lines.map((line) => ({ product_id: line.product_id, qty: line[column] })),
        product_id,
      );
    const unitCosts = lines.map((line) =>
      convertUnitCost(rows, line.unit_cost ?? 0, line.product_id, product_id),
    );
    return {
      product_id,
      qty: sumColumn('qty_ordered'),
      receivedQty: sumColumn('qty_received'),
      unitCost: Math.max(...unitCosts),
    };
  });
}

/** Adds the numbers under which a purchase order lists the part. */
function addPartNumbers(rows: RowReader, part: OrderedPart): NumberedPart {
  const supplier = findProductSupplier(rows, part.product_id);
  const numbers = [supplier?.part_number, rows.getRow('products', part.product_id)?.sku];
  return {
    ...part,
    numberKeys: numbers.flatMap((number) => (number ? normalizeWording(number) : [])),
    packSize: supplier?.pack_size ?? 1,
  };
}

function listPrintedKeys({ code, description }: ReadLine): string[] {
  const words = description.split(/\s+/).filter((word) => word.length >= MIN_EMBEDDED_NUMBER_LENGTH);
  return [code ?? [], words].flat().map(normalizeWording);
}

/** A supplier may count and price in packs what was ordered in pieces. */
function findPackQuantity({ qty, unit_cost }: ReadLine, part: NumberedPart): number {
  const { packSize, unitCost } = part;
  const isInPacks =
    unit_cost > 0 && unitCost > 0
      ? calculateRatio(unit_cost / packSize, unitCost) < calculateRatio(unit_cost, unitCost)
      : qty % packSize !== 0 && qty * packSize <= part.qty;
  return isInPacks ? packSize : 1;
}

function hasOrderedQuantity(line: ReadLine, part: NumberedPart): boolean {
  return sumQuantities([line.qty * findPackQuantity(line, part)]) === part.qty;
}

/** Is 1 for equal prices, and when either is unknown. */
function comparePrices(line: ReadLine, part: NumberedPart): number {
  if (line.unit_cost === 0 || part.unitCost === 0) return 1;
  return calculateRatio(line.unit_cost / findPackQuantity(line, part), part.unitCost);
}

function isSuggested(line: MatchedLine, part: NumberedPart): boolean {
  return line.suggested_product_ids.includes(part.product_id);
}

function findOnlyPart(
  parts: NumberedPart[],
  isMatch: (part: NumberedPart) => boolean,
): NumberedPart | undefined {
  const [part, secondPart] = parts.filter(isMatch);
  return secondPart ? undefined : part;
}

function assignPart<Line extends MatchedLine>(line: Line, part: NumberedPart): Line {
  return {
    ...line,
    product_id: part.product_id,
    match_source: 'order',
    suggested_product_ids: [],
    pack_quantity: findPackQuantity(line, part),
  };
}

/** A printed part number overrides a match by name. */
function matchByNumber<Line extends MatchedLine>(line: Line, parts: NumberedPart[]): Line {
  const matchedPart = parts.find(({ product_id }) => product_id === line.product_id);
  if (matchedPart && line.match_source === 'name' && line.pack_quantity === 1)
    return { ...line, pack_quantity: findPackQuantity(line, matchedPart) };
  if (matchedPart || (line.product_id !== null && line.match_source !== 'name')) return line;
  const printedKeys = listPrintedKeys(line);
  const part = findOnlyPart(parts, ({ numberKeys }) => numberKeys.some((key) => printedKeys.includes(key)));
  return part ? assignPart(line, part) : line;
}

/** Chooses the only one of `freeParts` that has the line's quantity and price, or that its name suggests. */
function matchByEvidence<Line extends MatchedLine>(line: Line, freeParts: NumberedPart[]): Line {
  const hasSameFigures = (part: NumberedPart): boolean =>
    line.unit_cost > 0 &&
    part.unitCost > 0 &&
    comparePrices(line, part) <= MAX_SAME_PRICE_RATIO &&
    hasOrderedQuantity(line, part);
  const part =
    findOnlyPart(freeParts, hasSameFigures) ?? findOnlyPart(freeParts, (each) => isSuggested(line, each));
  return part ? assignPart(line, part) : line;
}

function suggestParts<Line extends MatchedLine>(line: Line, freeParts: NumberedPart[]): Line {
  const likeliestIds = freeParts
    .slice()
    .sort(
      (left, right) =>
        Number(isSuggested(line, right)) - Number(isSuggested(line, left)) ||
        Number(hasOrderedQuantity(line, right)) - Number(hasOrderedQuantity(line, left)) ||
        comparePrices(line, left) - comparePrices(line, right),
    )
    .map(({ product_id }) => product_id);
  const suggestedIds = new Set([...likeliestIds, ...line.suggested_product_ids]);
  return { ...line, suggested_product_ids: Array.from(suggestedIds).slice(0, MAX_SUGGESTIONS) };
}

/**
 * Matches the lines of a supplier's document to the parts of its order, which its wording alone seldom names. Call it
 * once for a document, because it takes the suggestions in `lines` for those of their names.
 */
export function matchOrderParts<Line extends MatchedLine>(
  rows: RowReader,
  lines: readonly Line[],
  orderLines: readonly OrderLine[],
): Line[] {
  const parts = listOrderedParts(rows, orderLines).map((part) => addPartNumbers(rows, part));
  const numberedLines = lines.map((line) => matchByNumber(line, parts));
  const takenIds = new Set(numberedLines.map((line) => line.product_id));
  const listFreeParts = (): NumberedPart[] => parts.filter((part) => !takenIds.has(part.product_id));
  const isUnmatched = (line: Line): boolean => line.product_id === null && line.qty > 0;
  const matchedLines = numberedLines.map((line) => {
    const matchedLine = isUnmatched(line) ? matchByEvidence(line, listFreeParts()) : line;
    takenIds.add(matchedLine.product_id);
    return matchedLine;
  });
  return matchedLines.map((line) => (isUnmatched(line) ? suggestParts(line, listFreeParts()) : line));
}
