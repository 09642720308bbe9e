import { calculateCheckDigit } from '../codes/barcode';
import { findCodeMatches, type Catalog } from '../codes/barcode-lookup';
import { validateQuantity } from '../primitives/quantity';
import type { Product } from '../rows/catalog';
import { getCurrentRow } from '../rows/current-row';
import type { LineMatch, MatchSource, ReceiptAlias } from '../rows/receipts';
import { convertExactly } from '../rows/unit-conversion';
import { MATCH_SIMILARITIES } from './compare-names';
import { deriveCodeAliasId, deriveWordingAliasId, isPrintedBarcode, normalizeWording } from './line-identity';
import type { MatchCatalog } from './match-catalog';
import { isPlausiblePrice, isStockedByPiece } from './prices';
import { findPrintedPackQuantity } from './printed-wording';
import type { ReadLine, ReceiptReading } from './reading';

const MAX_SUGGESTIONS = 3;

export interface MatchedReading extends ReceiptReading {
  lines: (ReadLine & LineMatch)[];
}

interface MatchContext {
  catalog: MatchCatalog;
  aliasesById: ReadonlyMap<string, ReceiptAlias>;
  vendorText: string | null;
}

interface Candidate {
  productId: string;
  packQuantity: number;
  isCertain: boolean;
}

/** Some stores print a barcode without its check digit. */
function listCodeSpellings(code: string): string[] {
  return /^\d{11,12}$/.test(code) ? [code, `${code}${calculateCheckDigit(code)}`] : [code];
}

function findByCode({ code, description }: ReadLine, { catalog }: MatchContext): Candidate[] {
  return (code ? listCodeSpellings(code) : []).flatMap((spelling) =>
    findCodeMatches(catalog.rows, spelling).flatMap(({ product, quantity }) => {
      const candidate = { productId: product.id, packQuantity: quantity };
      if (isPrintedBarcode(spelling)) return { ...candidate, isCertain: true };
      // A store's SKU can equal a catalog SKU by chance, so the name has to agree.
      const similarity = catalog.compareToProduct(description, product);
      return similarity === 'different_size' ? [] : { ...candidate, isCertain: similarity !== 'unrelated' };
    }),
  );
}

function findAlias(
  aliasId: string,
  { catalog, aliasesById }: MatchContext,
): (ReceiptAlias & { product: Product }) | undefined {
  const alias = aliasesById.get(aliasId);
  const product = alias && getCurrentRow(catalog.rows, 'products', alias.product_id);
  if (!product || product.archived) return undefined;
  const pack_quantity = convertExactly(catalog.rows, alias.pack_quantity, alias.product_id, product.id);
  return validateQuantity(pack_quantity, 'positive') ? undefined : { ...alias, product, pack_quantity };
}

function findByEarlierCode({ code, description }: ReadLine, context: MatchContext): Candidate[] {
  const alias = code && findAlias(deriveCodeAliasId(context.vendorText, code), context);
  if (!alias) return [];
  // A store SKU has no check digit, and one misread digit can give the SKU of the next size.
  const isMisread =
    !isPrintedBarcode(code) &&
    context.catalog.compareToProduct(description, alias.product) === 'different_size';
  return isMisread
    ? []
    : [{ productId: alias.product.id, packQuantity: alias.pack_quantity, isCertain: true }];
}

function findByEarlierWording(
  { code, description, unit_cost }: ReadLine,
  context: MatchContext,
): Candidate[] {
  const alias = findAlias(deriveWordingAliasId(context.vendorText, description), context);
  if (!alias) return [];
  // A store may print one short wording for several sizes, which only their codes tell apart.
  const hasOtherCode = code && alias.code && normalizeWording(code) !== normalizeWording(alias.code);
  const { product, pack_quantity } = alias;
  const isCertain = !hasOtherCode && isPlausiblePrice({ unit_cost, pack_quantity }, product.unit_cost);
  return [{ productId: product.id, packQuantity: pack_quantity, isCertain }];
}

function findByName({ description, unit_cost }: ReadLine, { catalog }: MatchContext): Candidate[] {
  const candidates = catalog.listNameCandidates(description);
  const hasIdenticalName = candidates.some(({ similarity }) => similarity === 'identical');
  const decisiveSimilarity = hasIdenticalName ? 'identical' : 'certain';
  const pricedLine = { unit_cost, pack_quantity: findPrintedPackQuantity(description) ?? 1 };
  // An off-catalog product is named by a receipt, which may print "Fitting" for any of them.
  const hasPlausiblePrice = (product: Product): boolean =>
    !product.off_catalog || isPlausiblePrice(pricedLine, product.unit_cost);
  return MATCH_SIMILARITIES.flatMap((similarity) =>
    candidates.filter((candidate) => candidate.similarity === similarity),
  ).map(({ product, similarity }) => ({
    productId: product.id,
    packQuantity: isStockedByPiece(product, pricedLine) ? pricedLine.pack_quantity : 1,
    isCertain: similarity === decisiveSimilarity && hasPlausiblePrice(product),
  }));
}

/** In order of trust. */
const CANDIDATE_SOURCES: [MatchSource, (line: ReadLine, context: MatchContext) => Candidate[]][] = [
  ['code', findByCode],
  ['history', findByEarlierCode],
  ['history', findByEarlierWording],
  ['name', findByName],
];

/** Chooses the product of the first source that is certain of exactly one, or else only suggests. */
function matchLine(line: ReadLine, context: MatchContext): LineMatch {
  const suggestedIds = new Set<string>();
  for (const [source, findCandidates] of CANDIDATE_SOURCES) {
    const candidates = findCandidates(line, context);
    const [choice, secondChoice] = candidates.filter((candidate) => candidate.isCertain);
    // A match by name does not override the uncertain matches of a more reliable source.
    const hasEarlierSuggestion = source === 'name' && suggestedIds.size > 0;
    if (choice && !secondChoice && !hasEarlierSuggestion) {
      const { productId: product_id, packQuantity: pack_quantity } = choice;
      return { product_id, pack_quantity, match_source: source, suggested_product_ids: [] };
    }
    for (const { productId } of candidates) suggestedIds.add(productId);
  }
  const suggested_product_ids = Array.from(suggestedIds).slice(0, MAX_SUGGESTIONS);
  return { product_id: null, pack_quantity: 1, match_source: null, suggested_product_ids };
}

/** Matches an unmatched line to the product that has been given its barcode since the receipt was read. */
export function rematchByBarcode<Line extends ReadLine & LineMatch>(line: Line, catalog: Catalog): Line {
  if (line.product_id !== null || !line.code || !isPrintedBarcode(line.code)) return line;
  const [match, secondMatch] = findCodeMatches(catalog, line.code);
  if (!match || secondMatch) return line;
  return {
    ...line,
    product_id: match.product.id,
    pack_quantity: match.quantity,
    match_source: 'code',
    suggested_product_ids: [],
  };
}

/** Returns the ids of the aliases that `matchReading` can use for `reading`. */
export function listAliasIds({ vendor_text, lines }: ReceiptReading): string[] {
  return lines.flatMap(({ code, description }) => [
    deriveWordingAliasId(vendor_text, description),
    ...(code ? [deriveCodeAliasId(vendor_text, code)] : []),
  ]);
}

export function matchReading(
  reading: ReceiptReading,
  catalog: MatchCatalog,
  aliases: ReceiptAlias[],
): MatchedReading {
  const aliasesById = new Map(aliases.map((alias) => [alias.id, alias]));
  const context: MatchContext = { catalog, aliasesById, vendorText: reading.vendor_text };
  return { ...reading, lines: reading.lines.map((line) => ({ ...line, ...matchLine(line, context) })) };
}
