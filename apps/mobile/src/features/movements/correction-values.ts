import {
  changesSerialNumbers,
  validateCorrectedQuantity,
  type CorrectIssuePayload,
} from '@fti/domain/commands/corrections/correct-issue';
import { listIssuedQuantities } from '@fti/domain/commands/corrections/issue-lines';
import { normalizeJobNumber } from '@fti/domain/jobs/job';
import { subtractQuantities } from '@fti/domain/primitives/quantity';
import type { Property } from '@fti/domain/rows/catalog';
import type { RowReader } from '@fti/domain/rows/row-store';
import type { SerialEntry } from '@fti/domain/rows/serial-numbers';
import type { Issue } from '@fti/domain/rows/stock';
import {
  applySerialChanges,
  diffSerialEntries,
  listIssuedUnits,
  listSerialNumbers,
  type IssuedQuantity,
  type IssuedUnits,
  type SerialChanges,
} from '@fti/domain/serial-numbers/serial-entries';
import { listNamedIssueLines, type NamedIssueLine } from '@/data/queries/movements';
import { describeQuantitySum } from '@/shared/stock/stock-descriptions';

/** Holds only what the user changed, so a draft stays right when another phone corrects the same issue. */
export interface CorrectionValues {
  propertyId: string | null;
  jobNumber: string | null;
  /** The quantity that stays issued, by movement id. */
  quantities: Record<string, number>;
  serialChanges: SerialChanges;
  note: string;
}

export interface CorrectedLine extends NamedIssueLine {
  qty: number;
  unit: string;
  /** Negative when `qty` is more than is still issued. */
  returnedQuantity: number;
}

interface SerialCorrection {
  /** What stays issued. */
  quantities: IssuedQuantity[];
  /** The issue's serial numbers with the user's changes. Some may have no unit left. */
  serialEntries: SerialEntry[];
  serialChanges: SerialChanges;
  /** The parts that are lowered but not to 0, with their stored serial numbers. */
  loweredUnits: IssuedUnits[];
  /** Whether the user has yet to say which of those go back. */
  hasSurplusSerials: boolean;
}

/** The form's values compared with the issue as it stands. */
export interface Correction extends SerialCorrection {
  lines: CorrectedLine[];
  loweredLines: CorrectedLine[];
  newProperty: Property | undefined;
  /** Undefined when it is unchanged, and null when it is removed. */
  newJobNumber: string | null | undefined;
}

export function createCorrectionValues(rejected: CorrectIssuePayload | undefined): CorrectionValues {
  return {
    propertyId: rejected?.property_id ?? null,
    jobNumber: rejected?.job_number === undefined ? null : (rejected.job_number ?? ''),
    quantities: Object.fromEntries(rejected?.lines.map((line) => [line.movement_id, line.qty]) ?? []),
    serialChanges: {
      added_serial_numbers: rejected?.added_serial_numbers,
      removed_serial_numbers: rejected?.removed_serial_numbers,
    },
    note: rejected?.note ?? '',
  };
}

function resolveSerialCorrection(
  rows: RowReader,
  issue: Issue,
  lines: CorrectedLine[],
  changes: SerialChanges,
): SerialCorrection {
  const storedEntries = listSerialNumbers(rows, issue.id);
  const serialEntries = applySerialChanges(storedEntries, changes);
  const quantities = lines.map(({ movement, qty }) => ({ product_id: movement.product_id, qty }));
  const remainingUnits = listIssuedUnits(rows, quantities, serialEntries);
  const loweredUnits = listIssuedUnits(rows, listIssuedQuantities(rows, issue.id), storedEntries).filter(
    ({ product, unitCount, entries }) =>
      entries.length > 0 &&
      remainingUnits.some(
        (each) => each.product === product && each.unitCount > 0 && each.unitCount < unitCount,
      ),
  );
  const remainingEntries = remainingUnits.flatMap(({ entries }) => entries);
  return {
    quantities,
    serialEntries,
    serialChanges: diffSerialEntries(storedEntries, remainingEntries),
    loweredUnits,
    hasSurplusSerials: loweredUnits
      .flatMap(({ entries }) => entries)
      .some((entry) => serialEntries.includes(entry) && !remainingEntries.includes(entry)),
  };
}

export function resolveCorrection(rows: RowReader, issue: Issue, values: CorrectionValues): Correction {
  const lines = listNamedIssueLines(rows, issue.id).map((line) => {
    const qty = values.quantities[line.movement.id] ?? line.issuedQuantity;
    const unit = rows.getRow('products', line.movement.product_id)?.unit ?? '';
    return { ...line, qty, unit, returnedQuantity: subtractQuantities(line.issuedQuantity, qty) };
  });
  const jobNumber = normalizeJobNumber(values.jobNumber ?? issue.job_number);
  return {
    ...resolveSerialCorrection(rows, issue, lines, values.serialChanges),
    lines,
    newJobNumber: jobNumber === issue.job_number ? undefined : jobNumber,
    loweredLines: lines.filter((line) => line.returnedQuantity > 0),
    newProperty:
      values.propertyId === issue.property_id
        ? undefined
        : rows.getRow('properties', values.propertyId ?? ''),
  };
}

/** Returns why the correction cannot be confirmed yet, or undefined. */
export function validateCorrection({
  lines,
  loweredLines,
  newProperty,
  newJobNumber,
  serialChanges,
  hasSurplusSerials,
}: Correction): string | undefined {
  const message = lines.map((line) => validateCorrectedQuantity(line, line.qty)).find(Boolean);
  if (message) return message;
  if (hasSurplusSerials) return 'Choose the unit that goes back';
  const isUnchanged =
    loweredLines.length === 0 &&
    !newProperty &&
    newJobNumber === undefined &&
    !changesSerialNumbers(serialChanges);
  return isUnchanged ? 'Choose a property or lower a quantity' : undefined;
}

/** Returns the button's label and the toast's message. */
export function summarizeCorrection({ loweredLines, newProperty, newJobNumber }: Correction): {
  action: string;
  result: string;
} {
  if (loweredLines.length === 0 && !newProperty) {
    if (newJobNumber === undefined) return { action: 'Save serial numbers', result: 'Serial numbers saved' };
    return newJobNumber
      ? { action: `Set job number to ${newJobNumber}`, result: `Job number set to ${newJobNumber}` }
      : { action: 'Remove the job number', result: 'Job number removed' };
  }
  const total = describeQuantitySum(
    loweredLines.map(({ returnedQuantity, unit }) => ({ qty: returnedQuantity, unit })),
  );
  if (!newProperty) return { action: `Put back ${total}`, result: `Put ${total} back in stock` };
  const { label } = newProperty;
  if (loweredLines.length === 0)
    return { action: `Set property to ${label}`, result: `Property set to ${label}` };
  return {
    action: `Put back ${total}, set ${label}`,
    result: `Put back ${total}. Property set to ${label}.`,
  };
}
