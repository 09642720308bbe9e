import assert from 'node:assert/strict';
import { COMMAND_KINDS, getCommandDefinition } from '@fti/domain/commands/registry';
import { hasErrorClass } from '../error-classes';
import { generateCommand } from '../generators';
import { RowPicker } from '../generators/row-picker';
import { CRASH_POINTS } from './phone-events';

const DRAFT_KEY = 'form';
// A kind whose need for a connection depends on its payload is in both lists.
const QUEUED_KINDS = COMMAND_KINDS.filter((kind) => getCommandDefinition(kind).needsConnection !== true);
const ONLINE_KINDS = COMMAND_KINDS.filter((kind) => getCommandDefinition(kind).needsConnection !== false);

/** Taps Confirm, and records what the user is told in `action.outcome`. */
async function confirmAction(action, draftKey) {
  try {
    await action.phone.client.queueCommands([action.command], draftKey);
    action.outcome = 'confirmed';
  } catch (error) {
    if (hasErrorClass(error, 'Rejection')) action.outcome = 'refused';
    else if (!hasErrorClass(error, 'StorageError')) throw error;
  }
}

function createAction(simulation, phone, kinds, { isOnline = false } = {}) {
  const generated = generateCommand(simulation, phone, kinds, isOnline);
  return generated && simulation.auditor.recordAction(phone, generated);
}

async function queueCommand(simulation, phone, kinds = QUEUED_KINDS) {
  const action = createAction(simulation, phone, kinds);
  if (action) await confirmAction(action);
}

async function confirmTwice(simulation, phone) {
  const action = createAction(simulation, phone, QUEUED_KINDS);
  if (!action) return;
  simulation.trace.recordEvent('double_tap', phone.name);
  await Promise.all([confirmAction(action), confirmAction(action)]);
}

/** Kills the app while Confirm is writing. The user confirms again if the draft is still there. */
async function crashDuringConfirm(simulation, phone) {
  const action = createAction(simulation, phone, QUEUED_KINDS);
  if (!action) return;
  const clientId = action.command.client_id;
  await phone.client.replica.drafts.saveDraft(DRAFT_KEY, { clientId, values: action.command });
  phone.crashPoint = simulation.random.pickItem(CRASH_POINTS);
  await confirmAction(action, DRAFT_KEY);
  await phone.waitUntilIdle();
  if (!phone.isUsable) return;

  const { replica } = phone.client;
  const hasDraft = replica.drafts.getDraft(DRAFT_KEY) !== undefined;
  const isQueued = replica.outbox.listEntries().some((entry) => entry.command.client_id === clientId);
  assert.notEqual(hasDraft, isQueued, `After a crash, ${clientId} must be either a draft or in the outbox`);
  if (hasDraft) await confirmAction(action, DRAFT_KEY);
}

/** Resends one of the member's flagged commands under a new `client_id`. */
async function resendRejectedCommand({ random, auditor, trace }, phone) {
  const results = new RowPicker(random, phone.snapshot).listOwnOpenRejections();
  if (results.length === 0) return;
  const { command, stockChanges } = auditor.actions.get(random.pickItem(results).id);
  const replacement = { ...command, client_id: random.nextId(), replaces_client_id: command.client_id };
  trace.recordEvent('resend', phone.name);
  await confirmAction(
    auditor.recordAction(phone, { command: replacement, stockChanges, needsConnection: false }),
  );
}

/** Sends a command that needs a connection. Like the screens, it retries an unanswered one with the same id. */
function sendCommand(simulation, phone, kinds = ONLINE_KINDS) {
  phone.startOperation('send_command', async () => {
    const unansweredAction = [...simulation.auditor.actions.values()].find(
      (action) => action.isUnanswered && action.phone === phone && action.memberId === phone.member.id,
    );
    const action = unansweredAction ?? createAction(simulation, phone, kinds, { isOnline: true });
    if (!action) return;
    action.isUnanswered = false;
    try {
      await phone.client.sendCommand(action.command);
      action.outcome = 'confirmed';
    } catch (error) {
      if (hasErrorClass(error, 'Rejection')) action.outcome = 'refused';
      else if (hasErrorClass(error, 'UnreachableError')) action.isUnanswered = true;
      else throw error;
    }
  });
}

/** Starts sending a command of `kind`, if the phone's user can enter one. */
export async function submitCommand(simulation, phone, kind) {
  if (!QUEUED_KINDS.includes(kind)) {
    sendCommand(simulation, phone, [kind]);
  } else {
    await queueCommand(simulation, phone, [kind]);
    phone.startSync();
  }
}

const isUsable = (phone) => phone.isUsable;

/** The ways in which a user submits a command. */
export const COMMAND_EVENTS = [
  { weight: 110, isPossible: isUsable, run: queueCommand },
  { weight: 6, isPossible: isUsable, run: confirmTwice },
  { weight: 6, isPossible: isUsable, run: resendRejectedCommand },
  { weight: 3, isPossible: (phone) => phone.isUsable && !phone.crashPoint, run: crashDuringConfirm },
  {
    weight: 250,
    isPossible: (phone) =>
      phone.isUsable &&
      phone.isOnline &&
      !phone.runningOperations.has('send_command') &&
      phone.snapshot.actor.role === 'manager',
    run: sendCommand,
  },
];
