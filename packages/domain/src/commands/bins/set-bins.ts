import { parseOptionalShelfCode } from '../../codes/shelf-code';
import type { CommandContext } from '../../decision/context';
import { requireConvertedQuantity } from '../../decision/conversion-guard';
import type { CommandDefinition } from '../../decision/definition';
import {
  mapLines,
  requireLocation,
  requireProduct,
  requireQuantity,
  requireValid,
} from '../../decision/guards';
import { Rejection } from '../../decision/rejection';
import { getCurrentBin } from '../../ledger/bin-links';
import { findProductBins, getOrCreateBin, resolveShelfCode } from '../../ledger/bins';
import { getStockHistory, setOpeningStock } from '../../ledger/correct-opening-stock';
import { validateQuantity } from '../../primitives/quantity';
import { formatCount } from '../../primitives/text';
import { describeLocation, describeProduct } from '../../rows/descriptions';
import type { BinLevels } from '../../rows/product-changes';
import type { RowReader } from '../../rows/row-store';
import type { Bin } from '../../rows/stock';
import { convertLevels } from '../../rows/unit-conversion';
import { recordLevelChange } from './record-product-change';

/** An absent level keeps its current value. */
export interface BinSettings {
  product_id: string;
  code?: string | null;
  min_level?: number;
  max_level?: number | null;
  /** Allowed for a bin with no history, for one that an undo emptied and archived, and as a correction. */
  opening_qty?: number;
  /** Makes `opening_qty` a correction. The bin must hold this much, and nothing but opening stock. */
  replaced_opening_qty?: number;
}

export interface SetBinsPayload {
  location_id: string;
  lines: BinSettings[];
}

export function validateLevels({ min_level, max_level }: BinLevels): string | undefined {
  const message =
    validateQuantity(min_level, 'nonNegative') ?? validateQuantity(max_level ?? 0, 'nonNegative');
  if (message) return message;
  return max_level !== null && max_level < min_level ? 'The maximum cannot be below the minimum' : undefined;
}

export function hasBinHistory(bin: Bin): boolean {
  return bin.last_movement_at !== null || bin.last_counted_at !== null;
}

function applyOpeningStock(context: CommandContext, bin: Bin, settings: BinSettings): void {
  const { rows } = context;
  const { opening_qty, replaced_opening_qty } = settings;
  if (opening_qty === undefined) return;
  requireQuantity(opening_qty, 'nonNegative');
  const isCorrection = replaced_opening_qty !== undefined;
  if (opening_qty === 0 && !isCorrection) return;
  const isAllowed =
    isCorrection || bin.archived
      ? getStockHistory(rows, bin) !== 'used' && bin.quantity === (replaced_opening_qty ?? 0)
      : !hasBinHistory(bin);
  if (!isAllowed) {
    const message = `${describeProduct(rows, bin.product_id)} already has stock history here. Count it instead.`;
    throw new Rejection('conflict', message);
  }
  setOpeningStock(
    context,
    bin,
    requireConvertedQuantity(rows, opening_qty, settings.product_id, bin.product_id),
  );
}

function applyBinSettings(context: CommandContext, locationId: string, settings: BinSettings): void {
  const { rows } = context;
  const product = requireProduct(context, settings.product_id);
  const existingBins = findProductBins(rows, locationId, product.id);
  const bin = getCurrentBin(rows, getOrCreateBin(context, { ...settings, location_id: locationId }).id);
  const levels = convertLevels(rows, settings, settings.product_id, product.id);
  const { min_level = bin.min_level, max_level = bin.max_level } = levels;
  requireValid(validateLevels({ min_level, max_level }));
  if (existingBins.some(({ id }) => id === bin.id)) recordLevelChange(context, bin, { min_level, max_level });
  rows.putRow('bins', { ...bin, min_level, max_level, archived: false });
  applyOpeningStock(context, bin, settings);
}

/** A manager's device does not hold the movements that show whether earlier opening stock is untouched. */
function needsStockHistory(rows: RowReader, locationId: string, settings: BinSettings): boolean {
  if (settings.replaced_opening_qty !== undefined) return true;
  if (!settings.opening_qty) return false;
  const code = parseOptionalShelfCode(settings.code);
  return findProductBins(rows, locationId, settings.product_id).some(
    (bin) => bin.code === code && bin.archived && hasBinHistory(bin),
  );
}

/** Creates bins or changes their levels, optionally with opening stock. */
export const setBins: CommandDefinition<SetBinsPayload> = {
  access: 'manager',
  needsConnection: ({ location_id, lines }, rows) =>
    lines.some((line) => needsStockHistory(rows, location_id, line)),

  prepare: ({ location_id, lines }, rows) => ({
    lines: lines.map((line) => ({ ...line, code: resolveShelfCode(rows, { ...line, location_id }) })),
  }),

  decide(command, context) {
    const location = requireLocation(context, command.location_id);
    mapLines(command.lines, (settings) => applyBinSettings(context, location.id, settings));
  },

  describe: (command, rows) =>
    `Set up ${formatCount(command.lines.length, 'bin')} in ${describeLocation(rows, command.location_id)}`,
};
