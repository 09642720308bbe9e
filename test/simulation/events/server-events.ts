import assert from 'node:assert/strict';
import { RECEIPT_JOBS } from '@fti/server/features/receipts/jobs';
import { READ_RECEIPT_JOB_NAME } from '@fti/server/features/receipts/reading-queue';
import { recalculatePendingScores } from '@fti/server/features/score/pending-scores';
import { pickWeighted } from '../pick-weighted';

const readReceiptJob = RECEIPT_JOBS.find((job) => job.name === READ_RECEIPT_JOB_NAME);

/** A JWT lasts 15 minutes, a settled command 7 days, a sign-in 14 days and a phone's history 30 days. */
const TIME_SKIPS = [
  { weight: 8, duration: { minutes: 20 } },
  { weight: 5, duration: { hours: 9 } },
  { weight: 5, duration: { days: 3 } },
  { weight: 1, duration: { days: 15 } },
  { weight: 1, duration: { days: 31 } },
];

function skipTime({ server, random, trace }) {
  const { duration } = pickWeighted(random, TIME_SKIPS, (skip) => skip.weight);
  trace.recordEvent('time_skip', JSON.stringify(duration));
  server.clock.advanceTime(duration);
}

async function runJobs({ server, organization, random, trace }) {
  for (const receipt of await organization.findRows('receipts', { status: 'uploaded' })) {
    trace.recordEvent('read_receipt', receipt.id);
    const payload = { org_id: organization.id, receipt_id: receipt.id, photo_id: receipt.photo_id };
    // A worker runs each job at least once.
    const runCount = random.nextInteger(1, 2);
    for (let index = 0; index < runCount; index++) {
      await readReceiptJob.run(server.services, payload, { logger: console });
    }
  }
  await recalculatePendingScores(server.database, organization.id);
}

async function updateMember({ organization }, member, update) {
  const response = await organization.admin.request('POST', `/api/members/${member.id}`, update);
  assert.equal(response.statusCode, 200, `Updating member ${member.id} returned ${response.body}`);
}

async function reassignVan(simulation) {
  const { organization, random, trace } = simulation;
  const member = random.pickItem([organization.technician, organization.otherTechnician]);
  const [addedId, removedId] = random.pickItems([organization.vanId, organization.otherVanId], 2);
  trace.recordEvent('van_reassignment', member.id, addedId);
  await updateMember(simulation, member, { add_location_ids: [addedId], remove_location_ids: [removedId] });
}

async function changeRole(simulation) {
  const { organization, random, trace } = simulation;
  const member = organization.otherTechnician;
  const role = random.nextBoolean(0.3) ? 'manager' : 'technician';
  trace.recordEvent('role_change', member.id, role);
  await updateMember(simulation, member, { role });
}

async function revokeSessions(simulation) {
  const { organization, random, trace } = simulation;
  const member = random.pickItem([organization.technician, organization.manager]);
  trace.recordEvent('session_revocation', member.id);
  await updateMember(simulation, member, { active: false });
  await updateMember(simulation, member, { active: true });
}

/** What happens on the server, whatever the phones are doing. */
export const SERVER_EVENTS = [
  { weight: 3, run: skipTime },
  { weight: 6, run: runJobs },
  { weight: 4, run: reassignVan },
  { weight: 1, run: changeRole },
  { weight: 1, run: revokeSessions },
];
