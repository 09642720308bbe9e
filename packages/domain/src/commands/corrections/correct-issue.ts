import type { CommandContext } from '../../decision/context';
import type { CommandDefinition } from '../../decision/definition';
import {
  findAccessibleRow,
  mapLines,
  requireDistinctLines,
  requireProperty,
  requireQuantity,
} from '../../decision/guards';
import { Rejection } from '../../decision/rejection';
import { moveCharges } from '../../jobs/charges';
import { normalizeJobNumber, recordJobChange, updateJobProperty } from '../../jobs/job';
import { formatQuantity, subtractQuantities } from '../../primitives/quantity';
import { trimToNull } from '../../primitives/text';
import { addDuration, type Timestamp } from '../../primitives/time';
import { sumLots } from '../../receipts/pair-lots';
import { describeProduct } from '../../rows/descriptions';
import type { RowReader } from '../../rows/row-store';
import type { Issue } from '../../rows/stock';
import { listSerialNumbers, type SerialChanges } from '../../serial-numbers/serial-entries';
import { correctSerialNumbers } from './correct-serial-numbers';
import { listIssueLines, type IssueLine } from './issue-lines';
import { listLineLots } from './movement-lots';
import { postOppositeMovement } from './opposite-movement';

export const FREE_REDUCTION_HOURS = 24;

export interface CorrectionLine {
  /** One of the issue's original movements. */
  movement_id: string;
  /** The quantity that stays issued. It is not a difference, so a repeated correction changes nothing. */
  qty: number;
}

/** What stays issued of one line of the receipt that made the issue, in stock units. */
export interface CorrectedReceiptLine {
  line_index: number;
  issued_qty: number;
}

export interface CorrectIssuePayload extends SerialChanges {
  issue_id: string;
  /** When absent, the property stays as it is. */
  property_id?: string;
  /** When absent, the job number stays as it is. Null or blank text removes it. */
  job_number?: string | null;
  note?: string | null;
  lines: CorrectionLine[];
  /** The effect of `lines` as the device knew it. If the receipt's acceptance is rejected, their movements never exist. */
  receipt_lines?: CorrectedReceiptLine[];
}

/** Returns the last instant at which lowering a quantity of `issue` costs no score points. */
export function getFreeReductionDeadline(issue: Issue): Timestamp {
  return addDuration(issue.occurred_at, { hours: FREE_REDUCTION_HOURS });
}

export function isLateReduction(issue: Issue, reducedAt: Timestamp): boolean {
  return reducedAt > getFreeReductionDeadline(issue);
}

/** Returns the message for the user, or undefined when `qty` does not raise the line. */
export function validateCorrectedQuantity({ issuedQuantity }: IssueLine, qty: number): string | undefined {
  return qty > issuedQuantity ? `Only ${formatQuantity(issuedQuantity)} still issued` : undefined;
}

/** An order can split a receipt's line into several movements, so each line's are summed. */
function listCorrectedReceiptLines(
  rows: RowReader,
  { issue_id, lines }: CorrectIssuePayload,
): CorrectedReceiptLine[] {
  const issue = rows.getRow('issues', issue_id);
  const quantities = new Map(lines.map(({ movement_id, qty }) => [movement_id, qty]));
  return (issue ? rows.findRows('receipt_lines', { location_id: issue.location_id }) : [])
    .filter(({ movement_ids }) => movement_ids.some((id) => quantities.has(id)))
    .map((line) => {
      const lots = listLineLots(rows, line, 'issue').map((lot) => ({
        ...lot,
        qty: quantities.get(lot.movement.id) ?? lot.qty,
      }));
      return { line_index: line.line_index, issued_qty: sumLots(rows, lots, line.product_id ?? '') };
    });
}

function requireIssue(context: CommandContext, issueId: string): Issue {
  const { rows, actor } = context;
  const issue = findAccessibleRow(context, 'issues', issueId);
  if (issue) return issue;
  const result = rows.getRow('command_results', issueId);
  if (result?.status === 'rejected' && result.code !== 'location_unavailable') {
    throw new Rejection('not_found', 'The issue itself was rejected, so there is nothing to correct');
  }
  if (actor.isAssignmentWaived) throw new Rejection('not_found', 'Apply the issue before its correction');
  throw new Rejection('location_unavailable', 'That issue is not in a location assigned to you');
}

/** Puts back the difference of each line that `command` lowers. Returns whether any stock moved. */
function postReductions(context: CommandContext, issue: Issue, command: CorrectIssuePayload): boolean {
  requireDistinctLines(command.lines, 'movement_id', 'A part is listed twice');
  const issueLines = new Map(listIssueLines(context.rows, issue.id).map((line) => [line.movement.id, line]));
  const reductions = mapLines(command.lines, ({ movement_id, qty }) => {
    requireQuantity(qty, 'nonNegative');
    const line = issueLines.get(movement_id);
    if (!line) throw new Rejection('not_found', 'That part is not on this issue');
    const message = validateCorrectedQuantity(line, qty);
    if (message) throw new Rejection('conflict', message);
    if (qty === line.issuedQuantity) return undefined;
    return postOppositeMovement(context, line.movement, subtractQuantities(line.issuedQuantity, qty), {
      property_id: issue.property_id,
      note: trimToNull(command.note),
    });
  });
  return reductions.some(Boolean);
}

export function changesSerialNumbers(changes: SerialChanges): boolean {
  return Boolean(changes.added_serial_numbers?.length || changes.removed_serial_numbers?.length);
}

export const correctIssue: CommandDefinition<CorrectIssuePayload> = {
  access: 'member',
  // A device holds only recent issues, and a manager's only their own.
  needsConnection: ({ issue_id }, rows) => listIssueLines(rows, issue_id).length === 0,

  prepare(command, rows) {
    const receipt_lines = listCorrectedReceiptLines(rows, command);
    return receipt_lines.length > 0 ? { receipt_lines } : {};
  },

  decide(command, context) {
    const { rows, occurredAt, receivedAt } = context;
    const { property_id, job_number } = command;
    const previousIssue = requireIssue(context, command.issue_id);
    let issue = previousIssue;
    if (property_id !== undefined || job_number !== undefined) {
      recordJobChange(context, issue);
      issue = rows.putRow('issues', {
        ...issue,
        ...(property_id !== undefined && { property_id: requireProperty(context, property_id).id }),
        ...(job_number !== undefined && { job_number: normalizeJobNumber(job_number) }),
      });
      recordJobChange(context, issue);
      moveCharges(
        context,
        previousIssue,
        issue,
        listIssueLines(rows, issue.id),
        listSerialNumbers(rows, issue.id),
      );
    } else if (command.lines.length === 0 && !changesSerialNumbers(command)) {
      throw new Rejection('invalid', 'Choose a property or lower a quantity');
    }
    const isReduced = postReductions(context, issue, command);
    if (isReduced) {
      const isUndone = listIssueLines(rows, issue.id).every((line) => line.issuedQuantity === 0);
      issue = rows.putRow('issues', {
        ...issue,
        // The command's time decides, because its movements may be dated before a count.
        late_reduction_at: isLateReduction(issue, occurredAt) ? receivedAt : issue.late_reduction_at,
        undone_at: isUndone ? occurredAt : null,
      });
    }
    if (isReduced || changesSerialNumbers(command)) correctSerialNumbers(context, issue, command);
    for (const jobNumber of new Set([previousIssue.job_number, issue.job_number]))
      updateJobProperty(context, jobNumber, issue);
  },

  describe(command, rows) {
    const { property_id, job_number, lines } = command;
    const [firstLine] = lines;
    if (!firstLine && changesSerialNumbers(command)) {
      const addedNumbers = command.added_serial_numbers?.map((entry) => entry.serial_number).join(', ');
      return addedNumbers
        ? `Add ${addedNumbers} to an issue's serial numbers`
        : "Remove an issue's serial number";
    }
    if (!firstLine && property_id === undefined && job_number !== undefined) {
      const jobNumber = normalizeJobNumber(job_number);
      return jobNumber ? `Set an issue's job number to ${jobNumber}` : "Remove an issue's job number";
    }
    if (!firstLine) {
      return `Set an issue's property to ${rows.getRow('properties', property_id ?? '')?.label ?? 'another one'}`;
    }
    const productName = describeProduct(
      rows,
      rows.getRow('movements', firstLine.movement_id)?.product_id ?? '',
    );
    const description = `Lower an issue of ${productName} to ${formatQuantity(firstLine.qty)}`;
    return lines.length === 1 ? description : `${description}, and ${lines.length - 1} more`;
  },
};
