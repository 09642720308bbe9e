import { deriveId } from '../../primitives/ids';
import { LIMITS } from '../../primitives/limits';
import { joinDetails } from '../../primitives/text';
import { applySerialChanges } from '../../serial-numbers/serial-entries';
import { isIssuedLine } from '../receipts/accept-receipt';
import type { ReviewedLine } from '../receipts/reviewed-line';
import type { Command } from '../registry';

// An amendment is a command that only changes an earlier one, its target. It fails when its target was rejected.

type CommandOf<Kind extends Command['kind']> = Extract<Command, { kind: Kind }>;

export function getAmendedClientId(command: Command): string | undefined {
  if (command.kind === 'correct_issue') return command.issue_id;
  if (command.kind === 'undo_transfer') return command.transfer_id;
  if (command.kind === 'undo_return') return command.return_id;
  return command.kind === 'count' ? command.cycle_count_id : undefined;
}

/** A command whose lines take stock out of bins. */
export type BinLinesCommand = CommandOf<'issue' | 'transfer' | 'return_to_supplier'>;

export function hasBinLines(command: Command | undefined): command is BinLinesCommand {
  return command?.kind === 'issue' || command?.kind === 'transfer' || command?.kind === 'return_to_supplier';
}

function applyCorrection(issue: CommandOf<'issue'>, correction: CommandOf<'correct_issue'>): Command {
  const { property_id = issue.property_id, job_number = issue.job_number } = correction;
  const quantities = new Map(correction.lines.map(({ movement_id, qty }) => [movement_id, qty]));
  const lines = issue.lines.map((line, index) => ({
    ...line,
    qty: Math.min(line.qty, quantities.get(deriveId(issue.client_id, index)) ?? line.qty),
  }));
  const note = joinDetails(issue.note, correction.note).slice(0, LIMITS.noteLength);
  const serial_numbers = applySerialChanges(issue.serial_numbers, correction);
  return { ...issue, property_id, job_number, note, lines, serial_numbers, description: undefined };
}

/**
 * Corrects the issue of "Used on this job". Version 1.0.0 sends no `receipt_lines`. It also names no order, so its
 * issue has one movement for each issued line.
 */
function applyReceiptCorrection(
  acceptance: CommandOf<'accept_receipt'>,
  correction: CommandOf<'correct_issue'>,
): Command {
  const { property_id = acceptance.property_id, job_number = acceptance.job_number } = correction;
  const quantities = new Map(correction.lines.map(({ movement_id, qty }) => [movement_id, qty]));
  const issuedLines = acceptance.lines.filter((line) => isIssuedLine(line, property_id));
  const findQuantity = (line: ReviewedLine, lineIndex: number): number | undefined =>
    correction.receipt_lines
      ? correction.receipt_lines.find(({ line_index }) => line_index === lineIndex)?.issued_qty
      : quantities.get(deriveId(acceptance.client_id, issuedLines.indexOf(line)));
  const lines = acceptance.lines.map((line, lineIndex) => ({
    ...line,
    issued_qty: findQuantity(line, lineIndex) ?? line.issued_qty,
  }));
  const serial_numbers = applySerialChanges(acceptance.serial_numbers, correction);
  return { ...acceptance, property_id, job_number, lines, serial_numbers };
}

function applyUndo(transfer: CommandOf<'transfer'>, undo: CommandOf<'undo_transfer'>): Command {
  const undoneIds = new Set(undo.movement_ids);
  const lines = transfer.lines.map((line, index) =>
    undoneIds.has(deriveId(transfer.client_id, `${index}:out`)) ? { ...line, qty: 0 } : line,
  );
  return { ...transfer, lines, description: undefined };
}

/**
 * Returns undefined when the two cannot be combined. Emptied lines stay, because a line's index determines the
 * movement id that later amendments name.
 */
export function applyAmendment(target: Command, amendment: Command): Command | undefined {
  if (target.kind === 'accept_receipt' && amendment.kind === 'correct_issue')
    return applyReceiptCorrection(target, amendment);
  if (target.kind === 'issue' && amendment.kind === 'correct_issue')
    return applyCorrection(target, amendment);
  if (target.kind === 'transfer' && amendment.kind === 'undo_transfer') return applyUndo(target, amendment);
  const isReturn = target.kind === 'return_to_supplier' || target.kind === 'return_under_warranty';
  if (isReturn && amendment.kind === 'undo_return') return { ...target, lines: [] };
  // A confirmation repeats every entry of its submission.
  if (target.kind === 'submit_count' && amendment.kind === 'count')
    return { ...amendment, client_id: target.client_id };
  return undefined;
}

export function canAmend(target: Command, amendment: Command): boolean {
  return applyAmendment(target, amendment) !== undefined;
}

/** Returns one command with the net effect of `target` and `amendments`, or undefined when they cancel it. */
export function combineAmendments(target: Command, amendments: Command[]): Command | undefined {
  if (amendments.length === 0) return target;
  const command = amendments.reduce(
    (result, amendment) => applyAmendment(result, amendment) ?? result,
    target,
  );
  if (command.kind === 'accept_receipt') {
    const lines = command.lines.map((line) =>
      line.issued_qty === 0 ? { ...line, issued: false, issued_qty: undefined } : line,
    );
    return { ...command, lines };
  }
  if (command.kind === 'return_under_warranty' && command.lines.length === 0) return undefined;
  if (!hasBinLines(command)) return command;
  const lines = command.lines.filter(({ qty }) => qty > 0);
  return lines.length === 0 ? undefined : { ...command, lines };
}
