import type { CommandContext } from '../../decision/context';
import { Rejection } from '../../decision/rejection';
import { creditSerialNumbers } from '../../jobs/charges';
import type { Issue } from '../../rows/stock';
import { putSerialNumbers } from '../../serial-numbers/put-serial-numbers';
import {
  applySerialChanges,
  listSerialNumbers,
  normalizeSerialNumber,
  type SerialChanges,
} from '../../serial-numbers/serial-entries';
import { listIssuedQuantities } from './issue-lines';

/**
 * Applies `changes` to the serial numbers of `issue`, and fits them to what is still issued. When `changes` do not say
 * which units were put back, those entered last are removed.
 */
export function correctSerialNumbers(
  context: CommandContext,
  issue: Issue,
  changes: SerialChanges = {},
): void {
  const { rows } = context;
  const previousRows = listSerialNumbers(rows, issue.id);
  const units = putSerialNumbers(context, issue, {
    quantities: listIssuedQuantities(rows, issue.id),
    previousRows,
    entries: applySerialChanges(previousRows, changes),
  });
  const storedNumbers = new Set(
    units.flatMap(({ entries }) => entries.map((entry) => normalizeSerialNumber(entry.serial_number))),
  );
  const removedRows = previousRows.filter((row) => !storedNumbers.has(row.serial_number));
  creditSerialNumbers(context, issue, removedRows);
  const surplusNumber = changes.added_serial_numbers
    ?.map((entry) => normalizeSerialNumber(entry.serial_number))
    .find((serialNumber) => serialNumber !== '' && !storedNumbers.has(serialNumber));
  if (surplusNumber !== undefined)
    throw new Rejection('conflict', `The issue has no unit left for the serial number ${surplusNumber}`);
}
