import type { BinSettings } from '../commands/bins/set-bins';
import { formatQuantity, sumQuantities } from '../primitives/quantity';
import { joinDetails } from '../primitives/text';
import type { ImportRecord } from '../wire/import-fields';
import { describeChange, type ExistingBin } from './plan';

export type BinChanges = Pick<
  BinSettings,
  'min_level' | 'max_level' | 'opening_qty' | 'replaced_opening_qty'
>;

/** What a record changes, and why any of its values is not applied. */
export interface BinComparison {
  changes: BinChanges;
  warnings: string[];
}

/** An export always has a minimum, so a blank maximum beside one was cleared. Other tools write 0 for no maximum. */
function getMaximum(
  { min, max, blank_fields }: ImportRecord,
  bin: ExistingBin | undefined,
): number | null | undefined {
  if (min !== undefined && blank_fields?.includes('max')) return null;
  return max === 0 && (min ?? bin?.min_level ?? 0) > 0 ? null : max;
}

function compareLevels(record: ImportRecord, bin: ExistingBin | undefined): BinComparison {
  const { min, blank_fields = [] } = record;
  const { min_level = 0, max_level = null } = bin ?? {};
  const max = getMaximum(record, bin);
  const changes: BinChanges = {};
  if (min !== undefined && min !== min_level) changes.min_level = min;
  if (max !== undefined && max !== max_level) changes.max_level = max;
  const warnings = [
    blank_fields.includes('min') &&
      min_level > 0 &&
      `Minimum is blank, so it stays at ${min_level}. Enter 0 to remove it.`,
    blank_fields.includes('max') &&
      max === undefined &&
      max_level !== null &&
      `Maximum is blank, so it stays at ${max_level}. Give a minimum with it to remove it.`,
  ];
  return { changes, warnings: warnings.filter((warning) => warning !== false) };
}

function compareQuantity(
  { quantity, shelf }: ImportRecord,
  bin: ExistingBin | undefined,
  otherBins: readonly ExistingBin[],
): BinComparison {
  const keepQuantity = (...warnings: string[]): BinComparison => ({ changes: {}, warnings });
  if (quantity === undefined || quantity === (bin?.quantity ?? 0)) return keepQuantity();
  if (bin && shelf === undefined && otherBins.length > 0) {
    const totalQuantity = sumQuantities([bin, ...otherBins].map((heldBin) => heldBin.quantity));
    if (quantity === totalQuantity) return keepQuantity();
    return keepQuantity('This part is on several shelves here, so its quantity is left out. Name the shelf.');
  }
  if (bin?.stock_history === 'used')
    return keepQuantity(
      `This bin has stock history, so it stays at ${formatQuantity(bin.quantity)}. Count it to change that.`,
    );
  const replaced_opening_qty = bin?.stock_history === 'opening' ? bin.quantity : undefined;
  return { changes: { opening_qty: quantity, replaced_opening_qty }, warnings: [] };
}

/** `bin` is undefined for a new bin. `otherBins` are the part's other active bins in the location. */
export function compareWithBin(
  record: ImportRecord,
  bin: ExistingBin | undefined,
  otherBins: readonly ExistingBin[],
): BinComparison {
  const levels = compareLevels(record, bin);
  const stock = compareQuantity(record, bin, otherBins);
  return {
    changes: { ...levels.changes, ...stock.changes },
    warnings: [...levels.warnings, ...stock.warnings],
  };
}

export function describeBinChanges(
  bin: Pick<ExistingBin, 'min_level' | 'max_level'> | undefined,
  changes: BinChanges,
  unit: string,
): string {
  const { opening_qty, replaced_opening_qty } = changes;

  function describeLevel(label: string, level: 'min_level' | 'max_level'): string | undefined {
    const value = changes[level];
    if (value === undefined) return undefined;
    return bin ? describeChange(label, bin[level], value) : `${label} ${value}`;
  }

  const openingStock = replaced_opening_qty
    ? describeChange('Opening stock', replaced_opening_qty, opening_qty)
    : `Opening stock ${opening_qty}`;
  return joinDetails(
    opening_qty !== undefined && `${openingStock} ${unit}`,
    describeLevel('Min', 'min_level'),
    describeLevel('Max', 'max_level'),
  );
}
