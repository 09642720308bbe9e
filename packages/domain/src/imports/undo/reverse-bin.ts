import { archiveBin } from '../../commands/bins/archive-bin';
import { moveBin } from '../../commands/bins/move-bin';
import { recordLevelChange } from '../../commands/bins/record-product-change';
import { validateLevels } from '../../commands/bins/set-bins';
import type { CommandContext } from '../../decision/context';
import { getLedgerBin } from '../../ledger/bin-links';
import { findProductBins } from '../../ledger/bins';
import { getStockHistory, setOpeningStock } from '../../ledger/correct-opening-stock';
import { findOpenBinLines } from '../../orders/order-lines';
import { calculateValue } from '../../primitives/money';
import { formatQuantity, subtractQuantities } from '../../primitives/quantity';
import { joinDetails } from '../../primitives/text';
import { getCurrentRow } from '../../rows/current-row';
import { describeLocation } from '../../rows/descriptions';
import type { RowReader } from '../../rows/row-store';
import type { Bin } from '../../rows/stock';
import { describeBinChanges, type BinChanges, type BinComparison } from '../bin-changes';
import type { JournalValues, RowChange } from '../journal';
import { describeChange } from '../plan';
import { compareColumns, hasValues, leaveRow, type Reversal } from './reversal';

type BinValues = JournalValues<'bins'>;
type Levels = Pick<Bin, 'min_level' | 'max_level'>;

interface BinReversal {
  changes: BinChanges;
  /** The shelf that the bin ends on. */
  code: string;
  archives: boolean;
  problems: string[];
}

/** A bin cannot be deleted, so one that the import created goes back to this. */
const UNUSED_BIN = { quantity: 0, min_level: 0, max_level: null, archived: true };

function pickLevels({ min_level, max_level }: Levels): Levels {
  return { min_level, max_level };
}

function restoreLevels(bin: Bin, before: BinValues, after: BinValues): BinComparison {
  const { restoredValues, touchedColumns } = compareColumns(bin, pickLevels(before), pickLevels(after));
  const isValid = validateLevels({ ...pickLevels(bin), ...restoredValues }) === undefined;
  // Somebody who sets a level of a new bin keeps the bin, with its other level.
  const isAdopted = before.archived && !hasValues(bin, pickLevels(after));
  if (!isValid || isAdopted)
    return { changes: {}, warnings: ['Its levels were changed since, so they stay'] };
  const warnings = touchedColumns.map(
    (column) => `Its ${column === 'min_level' ? 'minimum' : 'maximum'} was changed since, so it stays`,
  );
  return { changes: restoredValues, warnings };
}

function restoreStock(rows: RowReader, bin: Bin, before: BinValues, after: BinValues): BinComparison {
  const wasStocked = before.quantity !== after.quantity;
  if (!wasStocked && !(before.archived && bin.quantity > 0)) return { changes: {}, warnings: [] };
  const isUnused = getStockHistory(rows, bin) === 'opening';
  if (isUnused && bin.quantity === before.quantity) return { changes: {}, warnings: [] };
  if (isUnused && bin.quantity === after.quantity)
    return { changes: { opening_qty: before.quantity, replaced_opening_qty: bin.quantity }, warnings: [] };
  const warning = `Its stock was used, counted or changed since, so it stays at ${formatQuantity(bin.quantity)}`;
  return { changes: {}, warnings: [warning] };
}

/** The daily run proposes by itself, so a proposal does not show that anybody wants the bin. */
function isOrdered(rows: RowReader, bin: Bin): boolean {
  return findOpenBinLines(rows, bin.id).some(
    (line) => rows.getRow('orders', line.order_id)?.status !== 'proposed',
  );
}

function isShelfFree(rows: RowReader, { location_id, product_id }: Bin, code: string): boolean {
  return findProductBins(rows, location_id, product_id).every((bin) => bin.archived || bin.code !== code);
}

function planBinReversal(rows: RowReader, bin: Bin, before: BinValues, after: BinValues): BinReversal {
  const stock = restoreStock(rows, bin, before, after);
  // This is read before any return, so that the server loads it in one round with the movements.
  const orderProblems =
    before.archived && isOrdered(rows, bin) ? ['It is on an approved order, so it is not archived'] : [];
  if (before.archived && stock.warnings.length > 0)
    return { changes: {}, code: bin.code, archives: false, problems: stock.warnings };
  const levels = restoreLevels(bin, before, after);
  const problems = [...stock.warnings, ...levels.warnings, ...orderProblems];
  const code = before.code === bin.code || isShelfFree(rows, bin, before.code) ? before.code : bin.code;
  if (code !== before.code) problems.push(`${before.code} has this part again, so it is not moved back`);
  const archives = before.archived && problems.length === 0;
  return { changes: { ...stock.changes, ...levels.changes }, code, archives, problems };
}

function applyBinReversal(context: CommandContext, bin: Bin, { changes, code, archives }: BinReversal): void {
  const { opening_qty, min_level = bin.min_level, max_level = bin.max_level } = changes;
  if (opening_qty !== undefined) setOpeningStock(context, bin, opening_qty);
  // A new bin's first levels are not on record, so neither is their removal.
  if (!archives) recordLevelChange(context, bin, { min_level, max_level });
  context.rows.putRow('bins', { ...getLedgerBin(context.rows, bin.id), min_level, max_level });
  if (code !== bin.code) moveBin.decide({ bin_id: bin.id, code }, context);
  if (archives) archiveBin.decide({ bin_id: bin.id, archived: true }, context);
}

export function reverseBin(rows: RowReader, { id, before, after }: RowChange<'bins'>): Reversal {
  const bin = getCurrentRow(rows, 'bins', id);
  const product = bin && rows.getRow('products', bin.product_id);
  if (!product) return leaveRow('That bin was not found');
  const locationName = describeLocation(rows, bin.location_id);
  const locateProblem = (problem: string): string => `${locationName}, ${bin.code}: ${problem}`;
  if (bin.archived) return leaveRow();
  if (product.id !== after.product_id)
    return leaveRow(locateProblem('Its part was merged or given another unit since'));
  if (bin.code !== after.code) return leaveRow(locateProblem(`It was moved here from ${after.code} since`));

  const reversal = planBinReversal(rows, bin, before ?? { ...after, ...UNUSED_BIN }, after);
  const { changes, code, archives, problems } = reversal;
  const hasEffect = archives || code !== bin.code || Object.keys(changes).length > 0;
  const addedQuantity = subtractQuantities(changes.opening_qty ?? bin.quantity, bin.quantity);
  return {
    apply: hasEffect ? (context) => applyBinReversal(context, bin, reversal) : undefined,
    problems: problems.map(locateProblem),
    openingStockValue: calculateValue(addedQuantity, product.unit_cost),
    describe: () =>
      joinDetails(
        locationName,
        code === bin.code ? code : describeChange('Moved', bin.code, code),
        describeBinChanges(
          bin,
          archives ? { ...changes, min_level: undefined, max_level: undefined } : changes,
          product.unit,
        ),
        archives && 'Bin archived',
      ),
  };
}
