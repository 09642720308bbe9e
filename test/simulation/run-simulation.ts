import { ManualClock } from '../../dev/stand-ins/manual-clock';
import { restoreBackup, takeBackup } from '../support/backup';
import { startTestServer } from '../support/test-server';
import { createSimulation } from './create-simulation';
import { BILLING_EVENTS, reloadBillingView } from './events/billing-events';
import { COMMAND_EVENTS, submitCommand } from './events/command-events';
import { PHONE_EVENTS } from './events/phone-events';
import { SERVER_EVENTS } from './events/server-events';
import { GENERATORS } from './generators';
import { pickWeighted } from './pick-weighted';
import { Trace } from './trace';

const START_TIME = new Date('2027-03-01T15:00:00.000Z');
const EVENTS = [...COMMAND_EVENTS, ...PHONE_EVENTS, ...SERVER_EVENTS, ...BILLING_EVENTS];
/** Phones keep settled work for 7 days and a restore undoes changes of access, so `SERVER_EVENTS` are left out. */
const RESTORE_EVENTS = [...COMMAND_EVENTS, ...PHONE_EVENTS, ...BILLING_EVENTS];
/** The steps between a backup and its restore, and again after it. */
const RESTORE_STEP_COUNT = 80;
const DEFAULT_STEP_COUNT = 500;
const MAX_DELIVERIES_PER_STEP = 3;
const REPORTED_LINE_COUNT = 12;

/** Starts a server without a worker, so jobs run only when the simulation runs them. */
export function startSimulationServer() {
  return startTestServer({ clock: new ManualClock(START_TIME), config: { processRole: 'api' } });
}

/** Sets the clock of `server` back for a new run. */
export function startTrace(server, onTraceLine) {
  server.clock.setTime(START_TIME);
  return new Trace(server.clock, onTraceLine);
}

/** `replayOptions` are the command-line options that select the failed run. */
export function createRunError(cause, trace, replayOptions) {
  const lines = [
    cause.message,
    `Replay with: npm run simulate -- ${replayOptions} --runs 1 --trace`,
    'Last events:',
    ...trace.lines.slice(-REPORTED_LINE_COUNT),
  ];
  return new Error(lines.join('\n'), { cause });
}

async function waitForPhones({ phones }) {
  for (const phone of phones) await phone.waitUntilIdle();
}

async function deliverMessage(simulation) {
  const { server, random, network } = simulation;
  server.clock.advanceTime({ milliseconds: random.nextInteger(1, 1000) });
  await network.deliverMessage();
  await waitForPhones(simulation);
}

async function deliverAllMessages(simulation) {
  await waitForPhones(simulation);
  while (simulation.network.messages.length > 0) await deliverMessage(simulation);
}

function pickEvent({ random, phones }, events) {
  const choices = phones.flatMap((phone) =>
    events.filter((event) => event.isPossible?.(phone) ?? true).map((event) => ({ event, phone })),
  );
  return pickWeighted(random, choices, ({ event }) => event.weight);
}

async function runStep(simulation, events) {
  const { random, network } = simulation;
  const { event, phone } = pickEvent(simulation, events);
  await event.run(simulation, phone);
  await waitForPhones(simulation);
  network.expireMessages();
  await waitForPhones(simulation);
  const deliveryCount = random.nextInteger(0, MAX_DELIVERIES_PER_STEP);
  for (let index = 0; index < deliveryCount; index++) await deliverMessage(simulation);
}

/** Signs each member of each phone in, and sends and pulls everything. The network must be reliable. */
async function synchronizePhones(simulation, onSynchronized) {
  for (const phone of simulation.phones) {
    for (const member of phone.members) {
      // A sync also ends a session that the server no longer accepts.
      if (phone.client && phone.member === member) phone.startSync();
      else if (phone.client) phone.startSignOut();
      await deliverAllMessages(simulation);
      if (!phone.client) phone.startSignIn(member);
      await deliverAllMessages(simulation);
      phone.startPhotoUpload();
      phone.startSync();
      await deliverAllMessages(simulation);
      await onSynchronized?.(phone);
    }
  }
}

async function stopFaults(simulation) {
  simulation.trace.recordEvent('stop_faults');
  simulation.network.isReliable = true;
  for (const phone of simulation.phones) Object.assign(phone, { isOnline: true, crashPoint: undefined });
  await deliverAllMessages(simulation);
  // Longer than the maximum backoff of a photo upload.
  simulation.server.clock.advanceTime({ minutes: 10 });
}

/** Managers try each kind that the run has not applied, on the state that the faults left. */
async function submitUnappliedKinds(simulation) {
  const { phones, auditor } = simulation;
  for (const phone of phones.filter(({ snapshot }) => snapshot.actor.role === 'manager')) {
    for (const kind of Object.keys(GENERATORS)) {
      if (auditor.appliedKinds.has(kind)) continue;
      await submitCommand(simulation, phone, kind);
      await deliverAllMessages(simulation);
    }
  }
}

async function runFaultySteps(simulation, events, stepCount) {
  simulation.network.isReliable = false;
  for (let step = 0; step < stepCount; step++) await runStep(simulation, events);
}

function checkPhones(simulation) {
  return synchronizePhones(simulation, async (phone) => {
    // A pull can deliver expired rows, which the next pull deletes.
    phone.startSync();
    await deliverAllMessages(simulation);
    await simulation.auditor.checkFinalPhone(phone);
  });
}

/** Loses some work and a manager's bill for it to a restore. The phones resend it in any order, among new work. */
async function runRestore(simulation) {
  const { server, organization, auditor, trace, phones } = simulation;
  const backup = await takeBackup(server, organization.id);
  simulation.backupBinIds = new Set((await organization.findRows('bins')).map(({ id }) => id));
  await runFaultySteps(simulation, RESTORE_EVENTS, RESTORE_STEP_COUNT);
  await stopFaults(simulation);
  await synchronizePhones(simulation);
  await reloadBillingView(simulation);
  await submitCommand(simulation, phones.at(-1), 'mark_billed');
  await deliverAllMessages(simulation);

  trace.recordEvent('restore');
  await auditor.recordRestore(() => restoreBackup(server, organization, backup));
  await runFaultySteps(simulation, RESTORE_EVENTS, RESTORE_STEP_COUNT);
  await stopFaults(simulation);
  // A phone notices a lost photo in one round, and uploads it in the next.
  await synchronizePhones(simulation);
  await synchronizePhones(simulation);
  await auditor.checkRestoredServerRows();
  await checkPhones(simulation);
}

async function runPhases(simulation, stepCount) {
  await synchronizePhones(simulation);
  await runFaultySteps(simulation, EVENTS, stepCount);
  await stopFaults(simulation);
  await synchronizePhones(simulation);
  await reloadBillingView(simulation);
  await submitUnappliedKinds(simulation);
  await simulation.auditor.checkFinalServerRows();
  await checkPhones(simulation);
  await runRestore(simulation);
}

/**
 * Runs the schedule of `seed` on a server from `startSimulationServer`, which can run each seed once. Throws an
 * error that names the seed when a check fails.
 */
export async function runSimulation(server, seed, { stepCount = DEFAULT_STEP_COUNT, onTraceLine } = {}) {
  const trace = startTrace(server, onTraceLine);
  const simulation = await createSimulation(server, seed, trace);
  try {
    await runPhases(simulation, stepCount);
    return { trace, appliedKinds: simulation.auditor.appliedKinds };
  } catch (error) {
    throw createRunError(error, trace, `--model commands --seed ${seed} --steps ${stepCount}`);
  } finally {
    // The timeout of an unanswered request would keep the process alive.
    for (const phone of simulation.phones) phone.disconnect();
  }
}
