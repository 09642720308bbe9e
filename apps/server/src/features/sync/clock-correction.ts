import type { CommandEnvelope } from '@fti/domain/commands/command-context';
import { toTimestamp, type Timestamp } from '@fti/domain/primitives/time';

const CLOCK_TOLERANCE_MS = 2 * 60 * 1000;

interface PushTimes {
  sentAt: Timestamp;
  receivedAt: Timestamp;
  /** The corrected time of the same device's preceding command. */
  previousOccurredAt: Timestamp | undefined;
  /** How many commands follow this one in the push. */
  remainingCount: number;
}

/**
 * Converts a command's device time to server time. A difference of over two minutes between the clocks is
 * corrected, no command is dated in the future, and one device's commands stay at least 1 ms apart, in order.
 */
export function correctCommandTime(command: CommandEnvelope, times: PushTimes): Timestamp {
  const receivedAtMs = Date.parse(times.receivedAt);
  const skewMs = receivedAtMs - Date.parse(times.sentAt);
  const shiftedMs = Date.parse(command.occurred_at) + (Math.abs(skewMs) > CLOCK_TOLERANCE_MS ? skewMs : 0);
  const notBeforeMs = command.not_before ? Date.parse(command.not_before) : 0;
  const boundedMs = Math.min(Math.max(shiftedMs, notBeforeMs), receivedAtMs - times.remainingCount);
  return toTimestamp(
    Math.max(boundedMs, times.previousOccurredAt ? Date.parse(times.previousOccurredAt) + 1 : 0),
  );
}
