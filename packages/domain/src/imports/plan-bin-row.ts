import { validateLevels } from '../commands/bins/set-bins';
import { LIMITS } from '../primitives/limits';
import { calculateValue } from '../primitives/money';
import { subtractQuantities } from '../primitives/quantity';
import { joinDetails } from '../primitives/text';
import type { ImportRecord } from '../wire/import-fields';
import type { ShelfAnswer } from '../wire/import-questions';
import { compareWithBin, describeBinChanges } from './bin-changes';
import {
  describeChange,
  skipRow,
  type BinStep,
  type ExistingLocation,
  type ExistingProduct,
  type PlanningContext,
  type RowDecision,
} from './plan';
import type { ShelfMatch } from './shelf-matcher';

/** A record, in the unit of its part, with all that it names. */
export interface BinRow {
  record: ImportRecord;
  location: ExistingLocation;
  product: ExistingProduct;
  shelf: ShelfMatch;
  /** The part's shelves in the location, with those that earlier rows add. */
  knownCodes: readonly string[];
}

/** Whether the row would add a shelf, or a first stock, to what the location already holds of the part. */
function needsShelfAnswer({ record, shelf: { bin, otherBins } }: BinRow): boolean {
  if (!bin || bin.archived) return otherBins.length > 0;
  if (bin.quantity > 0 || otherBins.every(({ quantity }) => quantity === 0)) return false;
  return compareWithBin(record, bin, otherBins).changes.opening_qty !== undefined;
}

function askShelfQuestion(
  { options, plan }: PlanningContext,
  { record, location, product, shelf }: BinRow,
): ShelfAnswer | null {
  const givenAnswer = options.shelf_answers?.[record.row] ?? options.shelf_rule ?? null;
  const answer = givenAnswer === 'moved' && !shelf.movableBin ? null : givenAnswer;
  plan.shelfQuestions.push({
    row: record.row,
    title: product.name,
    location_name: location.name,
    unit: product.unit,
    code: shelf.code,
    quantity: record.quantity ?? null,
    held_bins: shelf.otherBins.map(({ code, quantity }) => ({ code, quantity })),
    moved_from_code: shelf.movableBin?.code ?? null,
    answer,
  });
  return answer;
}

/** Decides one row of a bins import. The caller adds `step` to the plan, after the part and location that it needs. */
export function planBinRow(
  context: PlanningContext,
  binRow: BinRow,
): { decision: RowDecision; step?: BinStep } {
  const { plan } = context;
  const { record, location, product, shelf } = binRow;
  const answer = needsShelfAnswer(binRow) ? askShelfQuestion(context, binRow) : undefined;
  if (answer === null || answer === 'skip') {
    const holding = `${location.name} already holds this part on ${shelf.otherBins.map(({ code }) => code).join(', ')}.`;
    return {
      decision: skipRow(answer ? holding : `${holding} Say whether ${shelf.code} is a second shelf.`),
    };
  }
  const movedBin = answer === 'moved' ? shelf.movableBin : undefined;
  const bin = movedBin ?? shelf.bin;
  const otherCodes = binRow.knownCodes.filter((code) => code !== shelf.code);
  if (!bin && otherCodes.length >= LIMITS.shelvesPerProduct)
    return {
      decision: skipRow(`A part can be on at most ${LIMITS.shelvesPerProduct} shelves in one location`),
    };
  const { changes, warnings } = compareWithBin(record, bin, shelf.otherBins);
  const { min_level = bin?.min_level ?? 0, max_level = bin?.max_level ?? null } = changes;
  const levelMessage = validateLevels({ min_level, max_level });
  if (levelMessage) return { decision: skipRow(levelMessage) };
  for (const warning of warnings) plan.addRowWarning(record, warning);
  if (bin?.archived === false && !movedBin && Object.keys(changes).length === 0)
    return { decision: { outcome: 'unchanged' } };

  const addedQuantity = subtractQuantities(changes.opening_qty ?? 0, changes.replaced_opening_qty ?? 0);
  plan.openingStockValue = plan.openingStockValue.plus(calculateValue(addedQuantity, product.unit_cost));
  const keptBin = bin?.archived ? undefined : bin;
  const describe = (): string =>
    joinDetails(
      location.name,
      movedBin ? describeChange('Moved', movedBin.code, shelf.code) : shelf.code,
      describeBinChanges(keptBin, changes, product.unit),
    );
  return {
    decision: { outcome: keptBin ? 'changed' : 'created', title: product.name, describe },
    step: {
      row: record.row,
      title: product.name,
      location_id: location.id,
      settings: { product_id: product.id, code: shelf.code, ...changes },
      moved_bin: movedBin && { id: movedBin.id, code: movedBin.code },
      undone_bin: shelf.undoneBin && { id: shelf.undoneBin.id, code: shelf.undoneBin.code },
      other_shelf_codes: otherCodes,
    },
  };
}
