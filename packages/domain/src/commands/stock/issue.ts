import type { CommandContext } from '../../decision/context';
import type { CommandDefinition } from '../../decision/definition';
import { mapLines } from '../../decision/guards';
import { Rejection } from '../../decision/rejection';
import { normalizeJobNumber, recordJobChange } from '../../jobs/job';
import { postMovement, type MovementInput } from '../../ledger/post-movement';
import { trimToNull } from '../../primitives/text';
import { getCurrentRow } from '../../rows/current-row';
import { describeBinLines } from '../../rows/descriptions';
import type { SerialEntry } from '../../rows/serial-numbers';
import type { Movement } from '../../rows/stock';
import { putSerialNumbers } from '../../serial-numbers/put-serial-numbers';
import { prepareSourceLines, requireSourceLines, type SourceLines } from './source-lines';

export interface IssuePayload extends SourceLines {
  /** Null means "Add property later". */
  property_id: string | null;
  job_number?: string | null;
  note?: string | null;
  /** A missing, repeated or surplus one does not reject the issue. */
  serial_numbers?: SerialEntry[];
}

/** Records an issue, and returns the movement of each line. `purchases` give, by line index, a purchase's unit, cost and time. */
export function postIssue(
  context: CommandContext,
  command: IssuePayload,
  purchases: Pick<MovementInput, 'product_id' | 'unit_cost' | 'occurred_at'>[] = [],
): Movement[] {
  const property =
    command.property_id === null ? null : getCurrentRow(context.rows, 'properties', command.property_id);
  const destination = {
    property_id: property?.id ?? null,
    job_number: normalizeJobNumber(command.job_number),
  };
  // Before the first guard, so that the server loads the job together with the bins.
  recordJobChange(context, { id: context.clientId, ...destination });
  const { locationId, lines } = requireSourceLines(context, command, 'issue');
  if (property === undefined) throw new Rejection('not_found', 'That property was not found');

  const issueRow = context.rows.putRow('issues', {
    id: context.clientId,
    location_id: locationId,
    ...destination,
    note: trimToNull(command.note),
    member_id: context.actor.memberId,
    occurred_at: context.occurredAt,
    received_at: context.receivedAt,
    late_reduction_at: null,
    undone_at: null,
    lacks_serial_numbers: false,
  });
  const { id, property_id, note } = issueRow;
  const movements = mapLines(lines, ({ bin, product_id, occurred_at, qty }, index) =>
    postMovement(context, {
      key: index,
      type: 'issue',
      bin_id: bin.id,
      product_id,
      occurred_at,
      qty_delta: -qty,
      issue_id: id,
      property_id,
      note,
      ...purchases[index],
    }),
  );
  putSerialNumbers(context, issueRow, {
    quantities: movements.map(({ product_id, qty_delta }) => ({ product_id, qty: -qty_delta })),
    previousRows: [],
    entries: command.serial_numbers ?? [],
  });
  return movements;
}

export const issue: CommandDefinition<IssuePayload> = {
  access: 'member',
  needsConnection: false,
  prepare: prepareSourceLines,

  decide(command, context) {
    postIssue(context, command);
  },

  describe(command, rows) {
    const property =
      command.property_id === null ? undefined : rows.getRow('properties', command.property_id);
    return `Issue ${describeBinLines(rows, command.lines)}${property ? ` to ${property.label}` : ''}`;
  },
};
