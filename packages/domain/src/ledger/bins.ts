import { DEFAULT_SHELF_CODE, parseOptionalShelfCode } from '../codes/shelf-code';
import type { CommandContext } from '../decision/context';
import { requireProduct } from '../decision/guards';
import { Rejection } from '../decision/rejection';
import { deriveBinId, deriveId } from '../primitives/ids';
import { LIMITS } from '../primitives/limits';
import { compareText } from '../primitives/text';
import { compareTimestamps } from '../primitives/time';
import { getCurrentRow } from '../rows/current-row';
import type { RowReader } from '../rows/row-store';
import type { Bin } from '../rows/stock';
import { NO_LAST_COUNT } from './last-count';

export interface BinAddress {
  location_id: string;
  product_id: string;
  /** The shelf. When absent, the product's existing bin in the location is used. */
  code?: string | null;
  /** True when nobody chose `code`: it is the product's shelf as the device knew it. */
  isUsualShelf?: boolean;
}

type NormalizedAddress = BinAddress & { code: string | null };

/** A bin with neither a minimum nor a maximum is not restocked, so it is never low. */
export function isLowBin(bin: Bin): boolean {
  const hasLevels = bin.min_level > 0 || (bin.max_level ?? 0) > 0;
  return !bin.archived && hasLevels && bin.quantity <= bin.min_level;
}

/** Returns the product's bins in a location, replaced ones excluded: active first, then in shelf order. */
export function findProductBins(rows: RowReader, locationId: string, productId: string): Bin[] {
  return rows
    .findRows('bins', { location_id: locationId, product_id: productId })
    .filter((bin) => bin.replaced_by === null)
    .sort(
      (left, right) => Number(left.archived) - Number(right.archived) || compareText(left.code, right.code),
    );
}

/**
 * Returns the shelf that the product goes to in a location when a command names none. A command's `prepare` adds
 * it, because later queued commands name the predicted bin, even if the product has another shelf by then.
 */
export function getUsualShelfCode(rows: RowReader, locationId: string, productId: string): string {
  const currentProductId = getCurrentRow(rows, 'products', productId)?.id ?? productId;
  return findProductBins(rows, locationId, currentProductId)[0]?.code ?? DEFAULT_SHELF_CODE;
}

export function resolveShelfCode(rows: RowReader, { location_id, product_id, code }: BinAddress): string {
  return parseOptionalShelfCode(code) ?? getUsualShelfCode(rows, location_id, product_id);
}

/** Returns the id that a new bin at `address` gets. */
export function deriveNewBinId(
  rows: RowReader,
  { location_id, product_id, code }: BinAddress & { code: string },
): string {
  const usedIds = new Set(rows.findRows('bins', { location_id, product_id }).map((bin) => bin.id));
  let id = deriveBinId(location_id, code, product_id);
  // A replaced bin keeps its id, so a later bin at the same address derives its own from it.
  while (usedIds.has(id)) id = deriveId(id, 'successor');
  return id;
}

/** Inserts an empty bin. The caller has normalized `code` and checked that the address has no current bin. */
export function insertBin({ rows }: CommandContext, address: BinAddress & { code: string }): Bin {
  const { location_id, product_id, code } = address;
  // Upper-casing can lengthen a code that passed its schema.
  if (code.length > LIMITS.codeLength) throw new Rejection('invalid', 'That shelf name is too long');
  const productBins = rows.findRows('bins', { location_id, product_id });
  if (productBins.filter((bin) => bin.replaced_by === null).length >= LIMITS.shelvesPerProduct) {
    throw new Rejection(
      'invalid',
      `A part can be on at most ${LIMITS.shelvesPerProduct} shelves in one location`,
    );
  }
  return rows.putRow('bins', {
    id: deriveNewBinId(rows, address),
    location_id,
    product_id,
    code,
    quantity: 0,
    min_level: 0,
    max_level: null,
    last_movement_at: null,
    ...NO_LAST_COUNT,
    count_variances: [],
    needs_recount: false,
    archived: false,
    replaced_by: null,
    replaced_at: null,
  });
}

/** Returns the bin that was at `address` when the command happened, if it has been moved or merged since. */
function findLaterReplacedBin(
  { rows, occurredAt }: CommandContext,
  { location_id, product_id, code }: NormalizedAddress,
): Bin | undefined {
  const bins = rows
    .findRows('bins', { location_id, product_id })
    .filter((bin) => (bin.replaced_at === null ? !bin.archived : bin.replaced_at > occurredAt));
  // A shelf that the product was moved to later was not its usual one then.
  const [usualCode] = bins
    .filter(({ id }) => !bins.some((other) => other.replaced_by === id))
    .map((bin) => bin.code)
    .sort(compareText);
  return bins
    .filter((bin) => bin.replaced_at !== null && bin.code === (code ?? usualCode))
    .sort((left, right) => compareTimestamps(left.replaced_at ?? '', right.replaced_at ?? ''))[0];
}

/** A device that has not pulled a move still takes the vacated shelf for the usual one. */
function findMovedUsualBin(
  rows: RowReader,
  { location_id, product_id, code, isUsualShelf }: NormalizedAddress,
): Bin | undefined {
  if (!isUsualShelf) return undefined;
  return rows.findRows('bins', { location_id, product_id }).find((bin) => bin.code === code);
}

function getOrCreateProductBin(context: CommandContext, address: NormalizedAddress): Bin {
  const { location_id, product_id, code } = address;
  const bins = findProductBins(context.rows, location_id, product_id);
  return (
    bins.find((bin) => code === null || bin.code === code) ??
    findMovedUsualBin(context.rows, address) ??
    insertBin(context, { location_id, product_id, code: code ?? DEFAULT_SHELF_CODE })
  );
}

/**
 * A device that has not pulled a merge predicts a bin of the duplicate, and its later commands name that bin.
 * So the stock follows that bin's link, and a missing bin is inserted as already replaced.
 */
function getOrCreateMergedBin(
  context: CommandContext,
  address: NormalizedAddress,
  currentProductId: string,
): Bin {
  const { rows } = context;
  const { location_id, product_id, code } = address;
  const [duplicateBin] = rows
    .findRows('bins', { location_id, product_id })
    .filter((bin) => code === null || bin.code === code)
    .sort((left, right) => compareText(left.code, right.code));
  if (duplicateBin) return duplicateBin;
  const keptBin = getOrCreateProductBin(context, { ...address, product_id: currentProductId });
  rows.putRow('bins', {
    ...insertBin(context, { ...address, code: code ?? DEFAULT_SHELF_CODE }),
    archived: true,
    replaced_by: keptBin.id,
    replaced_at: context.occurredAt,
  });
  return keptBin;
}

/**
 * Returns the bin that stock for `address` went into at the command's time, creating it if needed. It may be
 * replaced by now: `postMovement` follows the links, and so meets the counts on the way. The caller checks permissions.
 */
export function getOrCreateBin(context: CommandContext, address: BinAddress): Bin {
  const { product_id } = address;
  const normalizedAddress = { ...address, code: parseOptionalShelfCode(address.code) };
  const currentProductId = requireProduct(context, product_id).id;
  const replacedBin = findLaterReplacedBin(context, normalizedAddress);
  if (replacedBin) return replacedBin;
  return currentProductId === product_id
    ? getOrCreateProductBin(context, normalizedAddress)
    : getOrCreateMergedBin(context, normalizedAddress, currentProductId);
}
