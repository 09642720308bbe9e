import type { CommandContext } from '../decision/context';
import { recordJobChange } from '../jobs/job';
import { deriveId } from '../primitives/ids';
import type { SerialEntry, SerialNumber } from '../rows/serial-numbers';
import type { Issue } from '../rows/stock';
import {
  listIssuedUnits,
  normalizeSerialNumber,
  type IssuedQuantity,
  type IssuedUnits,
} from './serial-entries';

interface SerialUpdate {
  quantities: IssuedQuantity[];
  /** The issue's serial numbers before the command. */
  previousRows: SerialNumber[];
  entries: SerialEntry[];
}

/** Stores as many of `entries` as the issue has units for, and removes its other serial numbers. It never rejects. */
export function putSerialNumbers(
  context: CommandContext,
  issue: Issue,
  { quantities, previousRows, entries }: SerialUpdate,
): IssuedUnits[] {
  const { rows } = context;
  const units = listIssuedUnits(rows, quantities, entries);
  const firstIndex = (previousRows.at(-1)?.entry_index ?? -1) + 1;
  const currentRows = units
    .flatMap((each) => each.entries)
    .map(({ product_id, serial_number }, index): SerialNumber => {
      const serialNumber = normalizeSerialNumber(serial_number);
      return {
        id: deriveId('serial-number', issue.id, product_id, serialNumber),
        issue_id: issue.id,
        location_id: issue.location_id,
        member_id: issue.member_id,
        received_at: issue.received_at,
        product_id,
        serial_number: serialNumber,
        entry_index: firstIndex + index,
        is_removed: false,
      };
    });
  const previousIds = new Set(previousRows.map(({ id }) => id));
  const currentIds = new Set(currentRows.map(({ id }) => id));
  const changedRows = [
    ...previousRows.filter(({ id }) => !currentIds.has(id)).map((row) => ({ ...row, is_removed: true })),
    ...currentRows.filter(({ id }) => !previousIds.has(id)),
  ];
  for (const row of changedRows) rows.putRow('serial_numbers', row);
  if (changedRows.length > 0) recordJobChange(context, issue);

  const lacks_serial_numbers = units.some(({ missingCount }) => missingCount > 0);
  if (lacks_serial_numbers !== issue.lacks_serial_numbers)
    rows.putRow('issues', { ...issue, lacks_serial_numbers });
  return units;
}
