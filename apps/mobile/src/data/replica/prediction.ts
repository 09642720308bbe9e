import type { DecisionOptions } from '@fti/domain/commands/command-context';
import { decideCommand, type Command } from '@fti/domain/commands/registry';
import type { Actor } from '@fti/domain/decision/context';
import type { Rejection } from '@fti/domain/decision/rejection';
import type { RowOverlay } from '@fti/domain/rows/row-overlay';

/** Writes the predicted effect of `command` to `rows`, or returns why the command would be rejected. */
export function predictCommand(
  rows: RowOverlay,
  command: Command,
  actor: Actor,
  options: Pick<DecisionOptions, 'ignoresShortages'> = {},
): Rejection | undefined {
  const time = command.occurred_at;
  const decision = decideCommand(command, rows, {
    ...options,
    actor,
    occurredAt: time,
    receivedAt: time,
    isPrediction: true,
  });
  if (decision.rejection) return decision.rejection;
  for (const table of decision.changes.listTables()) {
    for (const row of decision.changes.listRows(table)) {
      // The device does not hold a drop-off location's stock, so it cannot predict that location's rows.
      const isVisible =
        !('location_id' in row) || rows.getRow('locations', row.location_id ?? '') !== undefined;
      if (isVisible) rows.putRow(table, row);
    }
  }
  return undefined;
}
