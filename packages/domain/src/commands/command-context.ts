import type { CommandContext } from '../decision/context';
import {
  resolveAlreadyCounted,
  resolveNotCounted,
  type AlreadyCountedFields,
} from '../ledger/already-counted';
import type { Timestamp } from '../primitives/time';
import type { RowOverlay } from '../rows/row-overlay';

export interface CommandEnvelope extends AlreadyCountedFields {
  /** The idempotency key. */
  client_id: string;
  occurred_at: Timestamp;
  /** The server's time at the device's last pull. Clock correction never dates the command earlier. */
  not_before?: Timestamp;
  /** The rejected command that this one replaces, and from which it is dated. */
  replaces_client_id?: string;
  /** The bins of the replaced command's lines that this one leaves for later. Those lines stay flagged. */
  withheld_bin_ids?: string[];
  /** The command as its device described it. After a reassignment, the device lacks the rows to do so again. */
  description?: string;
}

export type DecisionOptions = Pick<
  CommandContext,
  'actor' | 'occurredAt' | 'receivedAt' | 'isPrediction' | 'isInteractive' | 'ignoresShortages'
>;

export function createCommandContext(
  command: CommandEnvelope,
  rows: RowOverlay,
  { actor, occurredAt, receivedAt, isPrediction, isInteractive, ignoresShortages }: DecisionOptions,
): CommandContext {
  const context = {
    rows,
    clientId: command.client_id,
    pulledAt: command.not_before,
    clockOffsetMs: Date.parse(occurredAt) - Date.parse(command.occurred_at),
    actor,
    occurredAt,
    receivedAt,
    isPrediction,
    isInteractive,
    ignoresShortages,
  };
  return {
    alreadyCounted: resolveAlreadyCounted(command, context),
    notCounted: resolveNotCounted(command, context),
    ...context,
  };
}
