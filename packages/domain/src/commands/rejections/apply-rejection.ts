import type { CommandContext } from '../../decision/context';
import type { CommandDefinition } from '../../decision/definition';
import { requireAccess } from '../../decision/guards';
import { Rejection } from '../../decision/rejection';
import { findPostingTarget, type PostingTarget } from '../../ledger/balances';
import { getBinIdAt } from '../../ledger/bin-links';
import { getMovementPosition } from '../../ledger/position';
import { describeShortage } from '../../ledger/post-movement';
import { addQuantities } from '../../primitives/quantity';
import { buildFingerprint } from '../../receipts/fingerprint';
import type { CommandResult } from '../../rows/command-results';
import { getCurrentRow } from '../../rows/current-row';
import type { Receipt } from '../../rows/receipts';
import type { RowReader } from '../../rows/row-store';
import type { Movement } from '../../rows/stock';
import { createCommandContext } from '../command-context';
import { getUnreversedQuantity } from '../corrections/opposite-movement';
import type { AcceptReceiptPayload } from '../receipts/accept-receipt';
import { issueReceipt, listUnchargedLines } from '../receipts/issue-receipt';
import type { Command } from '../registry';
import { backdateDuplicates } from './backdate-duplicates';
import { decideBackdated } from './decide-backdated';
import { buildRejectedWork, getRejectedWork, listAmendmentResults } from './rejected-work';
import { markResolved, resolveRejection } from './resolve-rejection';

/** A discarded rejection qualifies too: its author could do nothing else with it. */
export function canManagerApply(result: CommandResult): boolean {
  return result.code === 'location_unavailable' && (result.resolution ?? 'discarded') === 'discarded';
}

type Definitions = Record<string, Pick<CommandDefinition<unknown>, 'access' | 'decide'>>;
type Shortage = PostingTarget & { movement: Movement };

const NOT_APPLICABLE_MESSAGE = 'That change can no longer be applied';

/** The work runs under its author's name, role and time; only the assignment is waived. */
function createAuthorContext(
  context: CommandContext,
  result: CommandResult,
  command: Command,
): CommandContext {
  return createCommandContext(command, context.rows, {
    ...context,
    actor: { memberId: result.member_id, role: 'technician', isAdmin: false, isAssignmentWaived: true },
    occurredAt: result.occurred_at,
  });
}

function applyStoredCommand(
  definitions: Definitions,
  context: CommandContext,
  result: CommandResult,
  shortages: Shortage[] = [],
): void {
  const work = buildRejectedWork(result, []);
  const { command } = work;
  const definition = command && definitions[command.kind];
  if (!definition) throw new Rejection('conflict', NOT_APPLICABLE_MESSAGE);
  markResolved(context, result, 'applied_by_manager');
  const authorContext = createAuthorContext(context, result, command);
  requireAccess(authorContext, definition.access);
  // A count cannot have missed more than the books held, so the amendment of a short line precedes it.
  const alreadyCounted = new Map(authorContext.alreadyCounted);
  for (const { movement, nextCount } of shortages) {
    if (nextCount)
      alreadyCounted.set(getBinIdAt(context.rows, movement.bin_id, result.occurred_at), nextCount);
  }
  decideBackdated(definition, command, { ...authorContext, alreadyCounted }, work);
}

/** Returns the movements of `result` that have taken more than the books held. */
function listShortages({ rows }: CommandContext, result: CommandResult): Shortage[] {
  return rows.changes
    .findRows('movements', { client_id: result.id })
    .filter((movement) => movement.qty_delta < 0 && movement.count_line_id === null)
    .map((movement) => ({
      movement,
      ...findPostingTarget(rows, movement.bin_id, getMovementPosition(movement)),
    }))
    .filter(({ availableQuantity }) => availableQuantity < 0);
}

/** Applies `result` and then its amendments. The stock has to suffice only for their net effect. */
function applyAmendedCommand(definitions: Definitions, context: CommandContext, result: CommandResult): void {
  const amendments = listAmendmentResults(context.rows, result).filter(canManagerApply);
  applyStoredCommand(definitions, { ...context, ignoresShortages: amendments.length > 0 }, result);
  for (const amendment of amendments)
    applyStoredCommand(definitions, context, amendment, listShortages(context, result));
  const [shortage] = listShortages(context, result);
  if (!shortage) return;
  const netQuantity = getUnreversedQuantity(context.rows, shortage.movement);
  const availableQuantity = Math.max(addQuantities(shortage.availableQuantity, netQuantity), 0);
  throw new Rejection('insufficient_stock', describeShortage(availableQuantity));
}

/** Whether somebody has added the parts of `receipt` since `review`, and charged them to no job but the review's. */
function isAcceptedAlike(rows: RowReader, receipt: Receipt, review: AcceptReceiptPayload): boolean {
  const propertyIds = [receipt, review].flatMap(
    ({ property_id }) => (property_id && getCurrentRow(rows, 'properties', property_id)?.id) ?? [],
  );
  return buildFingerprint(rows, receipt).state === 'posted' && new Set(propertyIds).size <= 1;
}

/** Applies what another acceptance of `receipt` has left of `review`: the time of the purchase, and its job. */
function applyRemainingReview(
  context: CommandContext,
  result: CommandResult,
  receipt: Receipt,
  review: Extract<Command, { kind: 'accept_receipt' }>,
): void {
  const { property_id, job_number, serial_numbers } = review;
  const work = getRejectedWork(context.rows, result);
  const lines = listUnchargedLines(context.rows, receipt, review);
  const authorContext = createAuthorContext(context, result, review);
  resolveRejection(context, result, 'applied_by_manager');
  if (!property_id || lines.length === 0) return backdateDuplicates(authorContext, work);
  const envelope = { client_id: result.id, occurred_at: review.occurred_at, replaces_client_id: result.id };
  const charge = { receipt_id: receipt.id, property_id, job_number, serial_numbers, lines };
  decideBackdated(issueReceipt, { kind: 'issue_receipt', ...envelope, ...charge }, authorContext, work);
}

/**
 * Builds the command with which a manager applies work that was rejected because its location had been
 * reassigned, together with its amendments.
 */
export function defineApplyRejection(
  definitions: Definitions,
): CommandDefinition<{ rejected_client_id: string }> {
  return {
    access: 'manager',
    needsConnection: true,

    decide(command, context) {
      const { rows } = context;
      const result = rows.getRow('command_results', command.rejected_client_id);
      if (!result || !canManagerApply(result)) throw new Rejection('conflict', NOT_APPLICABLE_MESSAGE);
      const { command: work } = getRejectedWork(rows, result);
      const receipt = work?.kind === 'accept_receipt' && rows.getRow('receipts', work.receipt_id);
      if (receipt && isAcceptedAlike(rows, receipt, work))
        applyRemainingReview(context, result, receipt, work);
      else applyAmendedCommand(definitions, context, result);
    },

    describe: () => 'Apply a rejected change',
  };
}
