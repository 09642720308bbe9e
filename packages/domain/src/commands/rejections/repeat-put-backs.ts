import type { CommandContext } from '../../decision/context';
import { findPostingTarget } from '../../ledger/balances';
import { explainsVariance } from '../../ledger/count-questions';
import { locateMovement, postMovement } from '../../ledger/post-movement';
import { subtractQuantities, validateQuantity } from '../../primitives/quantity';
import type { Timestamp } from '../../primitives/time';
import { convertToStockUnits, listReceiptLines } from '../../receipts/receipt';
import type { RowReader } from '../../rows/row-store';
import { listLineLots } from '../corrections/movement-lots';
import { postOppositeMovement } from '../corrections/opposite-movement';
import type { Command } from '../registry';
import { applyAmendment } from './amendments';
import { listAmendmentResults, parseStoredCommand } from './rejected-work';

export const PUT_BACK_NOTE = 'These parts were put back after a count';

/** What a rejected correction took off one line. */
interface PutBack {
  bin_id: string | undefined;
  qty: number;
  occurred_at: Timestamp;
}

/** Returns what each line of `command` takes for its job. A receipt's line has a bin once it is accepted. */
function listIssuedLines(rows: RowReader, command: Command): Omit<PutBack, 'occurred_at'>[] {
  if (command.kind === 'issue') return command.lines;
  if (command.kind !== 'accept_receipt') return [];
  const receipt = rows.getRow('receipts', command.receipt_id);
  const storedLines = receipt ? listReceiptLines(rows, receipt) : [];
  return command.lines.map((line, index) => ({
    bin_id: storedLines[index] && listLineLots(rows, storedLines[index], 'receipt_scan')[0]?.movement.bin_id,
    qty: line.issued_qty ?? convertToStockUnits(line).qty,
  }));
}

/** Returns the put-backs of the rejection `clientId`, and of those that it replaced in turn. */
function listPutBacks(rows: RowReader, clientId: string | undefined): PutBack[] {
  const result = clientId && rows.getRow('command_results', clientId);
  let command = result && parseStoredCommand(result);
  if (!result || !command) return [];
  const putBacks = result.original_occurred_at === null ? [] : listPutBacks(rows, command.replaces_client_id);
  for (const amendmentResult of listAmendmentResults(rows, result)) {
    const amendment = parseStoredCommand(amendmentResult);
    const previousLines = listIssuedLines(rows, command);
    command = (amendment && applyAmendment(command, amendment)) ?? command;
    for (const [index, { bin_id, qty }] of listIssuedLines(rows, command).entries()) {
      const putBackQuantity = subtractQuantities(previousLines[index]?.qty ?? qty, qty);
      putBacks.push({ bin_id, qty: putBackQuantity, occurred_at: amendmentResult.occurred_at });
    }
  }
  return putBacks.filter(({ qty }) => validateQuantity(qty, 'positive') === undefined);
}

/**
 * A resend issues the net quantity. If a count before the correction missed the rest too, this issues that rest at the
 * time of the work, and puts it back at the time of the correction.
 */
export function repeatPutBacks(context: CommandContext, rejectedClientId: string | undefined): void {
  const { rows } = context;
  const issue = rows.changes.getRow('issues', context.clientId);
  if (!issue) return;
  for (const [index, { bin_id, qty, occurred_at }] of listPutBacks(rows, rejectedClientId).entries()) {
    if (!bin_id || rows.getRow('bins', bin_id)?.location_id !== issue.location_id) continue;
    const { bin, time } = locateMovement(context, { bin_id });
    const { nextCount, availableQuantity } = findPostingTarget(rows, bin.id, { time, countLineId: null });
    const wasMissed =
      nextCount && nextCount.counted_at < occurred_at && explainsVariance(nextCount.variance, -qty);
    if (!wasMissed || availableQuantity < qty) continue;
    const details = { property_id: issue.property_id, note: PUT_BACK_NOTE };
    const movement = postMovement(context, {
      ...details,
      key: `put-back:${index}`,
      type: 'issue',
      bin_id,
      qty_delta: -qty,
      issue_id: issue.id,
    });
    const correctionContext = { ...context, occurredAt: occurred_at, alreadyCounted: new Map() };
    postOppositeMovement(correctionContext, movement, qty, { ...details, reason: 'put back' });
  }
}
