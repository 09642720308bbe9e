import assert from 'node:assert/strict';
import { MAX_REQUEST_DELAY_MS, REPLY_TIMEOUT_MS } from '../faulty-network';

/** The server spaces one phone's commands 1 ms apart, which can cross a bound by up to a batch's size. */
const SPACING_TOLERANCE_MS = 500;
/** Neither side can tell a message's delay from a clock error. */
const LATENCY_TOLERANCE_MS = MAX_REQUEST_DELAY_MS + REPLY_TIMEOUT_MS;

/** The uptime does not span a restart, so a phone can tell one jump from one restart, but not from several. */
function isClockAmbiguous({ jumpTimesMs, startTimesMs }, startMs, endMs) {
  const countEvents = (timesMs) => timesMs.filter((timeMs) => timeMs >= startMs && timeMs <= endMs).length;
  return countEvents(jumpTimesMs) * countEvents(startTimesMs) > 1;
}

/** Checks that a resent issue is dated no later than any command that it replaces. */
function checkResendTime(rows, actions, { client_id, replaces_client_id }) {
  const issue = rows.getRow('issues', client_id);
  let result = issue && rows.getRow('command_results', replaces_client_id);
  while (result?.resolution === 'replaced') {
    assert.ok(
      issue.occurred_at <= result.occurred_at,
      `Issue ${client_id} is dated after ${result.id}, which it replaces`,
    );
    result = rows.getRow('command_results', actions.get(result.id).command.replaces_client_id);
  }
}

/** Checks the time that the server gave each command, whatever its phone's clock said. */
export function checkTimes(rows, actions) {
  const previousTimesMs = new Map();
  for (const { command, phone, memberId, needsConnection, trueTimeMs, lastPullTimeMs } of actions.values()) {
    const result = rows.getRow('command_results', command.client_id);
    if (!result) continue;
    checkResendTime(rows, actions, command);
    const label = `${command.kind} ${command.client_id} of ${phone.name} is dated ${result.occurred_at}`;
    const timeMs = Date.parse(result.occurred_at);
    const outboxKey = `${phone.name} ${memberId}`;
    assert.ok(timeMs <= Date.parse(result.received_at) + SPACING_TOLERANCE_MS, `${label}, after its arrival`);
    assert.ok(timeMs >= lastPullTimeMs - SPACING_TOLERANCE_MS, `${label}, before the pull that preceded it`);
    assert.ok(
      timeMs > (previousTimesMs.get(outboxKey) ?? 0),
      `${label}, not after the phone's previous command`,
    );
    // Each retry of such a command has a new time, and queued commands can overtake it.
    if (needsConnection) continue;
    assert.ok(
      isClockAmbiguous(phone, lastPullTimeMs, Date.parse(result.received_at)) ||
        Math.abs(timeMs - trueTimeMs) <= LATENCY_TOLERANCE_MS,
      `${label}, but happened at ${new Date(trueTimeMs).toISOString()}`,
    );
    previousTimesMs.set(outboxKey, timeMs);
  }
}
