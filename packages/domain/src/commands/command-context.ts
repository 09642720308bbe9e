import type { CommandContext } from '../decision/context';
import { resolveAlreadyCounted, type AlreadyCountedFields } from '../ledger/already-counted';
import type { Timestamp } from '../primitives/time';
import type { RowOverlay } from '../rows/row-overlay';

export interface CommandEnvelope extends AlreadyCountedFields {
  /** The idempotency key. */
  client_id: string;
  occurred_at: Timestamp;
  /** The server's time at the device's last pull. Clock correction never dates the command earlier. */
  not_before?: Timestamp;
  /** The rejected command that this one replaces. */
  replaces_client_id?: string;
}

export type DecisionOptions = Pick<
  CommandContext,
  'actor' | 'occurredAt' | 'receivedAt' | 'isPrediction' | 'isInteractive' | 'ignoresShortages'
>;

export function createCommandContext(
  command: CommandEnvelope,
  rows: RowOverlay,
  options: DecisionOptions,
): CommandContext {
  const context = {
    ...options,
    rows,
    clientId: command.client_id,
    clockOffsetMs: Date.parse(options.occurredAt) - Date.parse(command.occurred_at),
  };
  return { ...context, alreadyCounted: resolveAlreadyCounted(command, context) };
}
