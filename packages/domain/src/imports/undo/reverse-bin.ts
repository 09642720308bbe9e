import { validateLevels } from '../../commands/bins/set-bins';
import type { CommandBody } from '../../commands/registry';
import { findProductBins } from '../../ledger/bins';
import { getStockHistory } from '../../ledger/correct-opening-stock';
import { findOpenBinLines } from '../../orders/order-lines';
import { calculateValue } from '../../primitives/money';
import { formatQuantity, subtractQuantities } from '../../primitives/quantity';
import { joinDetails } from '../../primitives/text';
import { getCurrentRow } from '../../rows/current-row';
import { describeLocation } from '../../rows/descriptions';
import type { RowReader } from '../../rows/row-store';
import type { Bin } from '../../rows/stock';
import { describeBinChanges, type BinComparison } from '../bin-changes';
import type { JournalValues, RowChange } from '../journal';
import { describeChange } from '../plan';
import { compareColumns, hasValues, leaveRow, type Reversal } from './reversal';

type BinValues = JournalValues<'bins'>;
type Levels = Pick<Bin, 'min_level' | 'max_level'>;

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
  if (bin.quantity === after.quantity && getStockHistory(rows, bin) === 'opening')
    return { changes: { opening_qty: before.quantity, replaced_opening_qty: bin.quantity }, warnings: [] };
  const warning = `Its stock was used, counted or changed since, so it stays at ${formatQuantity(bin.quantity)}`;
  return { changes: {}, warnings: [warning] };
}

export function reverseBin(rows: RowReader, change: RowChange<'bins'>): Reversal {
  const { after } = change;
  const before = change.before ?? { ...after, ...UNUSED_BIN };
  const bin = getCurrentRow(rows, 'bins', change.id);
  const product = bin && rows.getRow('products', bin.product_id);
  if (!product) return leaveRow('That bin was not found');
  // These are read before any test, so that the server loads them in one round.
  const activeBins = findProductBins(rows, bin.location_id, product.id).filter(({ archived }) => !archived);
  // The daily run proposes by itself, so a proposal does not show that anybody wants the bin.
  const isOrdered = findOpenBinLines(rows, bin.id).some(
    (line) => rows.getRow('orders', line.order_id)?.status !== 'proposed',
  );
  const locationName = describeLocation(rows, bin.location_id);
  const locateProblem = (problem: string): string => `${locationName}, ${bin.code}: ${problem}`;

  if (bin.archived) return leaveRow();
  if (product.id !== after.product_id)
    return leaveRow(locateProblem('Its part was merged or given another unit since'));
  if (bin.code !== after.code) return leaveRow(locateProblem(`It was moved here from ${after.code} since`));
  const stock = restoreStock(rows, bin, before, after);
  if (before.archived && stock.warnings.length > 0) return leaveRow(...stock.warnings.map(locateProblem));

  const levels = restoreLevels(bin, before, after);
  const problems = [...stock.warnings, ...levels.warnings];
  if (before.archived && isOrdered) problems.push('It is on an approved order, so it is not archived');
  const wasMoved = before.code !== after.code;
  const movesBack = wasMoved && !activeBins.some(({ code }) => code === before.code);
  if (wasMoved && !movesBack) problems.push(`${before.code} has this part again, so it is not moved back`);
  const archives = before.archived && problems.length === 0;

  const changes = { ...stock.changes, ...levels.changes };
  const commands: CommandBody[] = [];
  if (Object.keys(changes).length > 0) {
    const lines = [{ product_id: product.id, code: bin.code, ...changes }];
    commands.push({ kind: 'set_bins', location_id: bin.location_id, lines });
  }
  if (movesBack) commands.push({ kind: 'move_bin', bin_id: bin.id, code: before.code });
  if (archives) commands.push({ kind: 'archive_bin', bin_id: bin.id, archived: true });
  const addedQuantity = subtractQuantities(changes.opening_qty ?? bin.quantity, bin.quantity);
  return {
    commands,
    problems: problems.map(locateProblem),
    openingStockValue: calculateValue(addedQuantity, product.unit_cost).toNumber(),
    describe: () =>
      joinDetails(
        locationName,
        movesBack ? describeChange('Moved', bin.code, before.code) : bin.code,
        describeBinChanges(bin, archives ? stock.changes : changes, product.unit),
        archives && 'Bin archived',
      ),
  };
}
