import { requestHourlyScoresJob } from '@fti/server/features/score/jobs';
import { recalculatePendingScores } from '@fti/server/features/score/pending-scores';
import { expect } from 'vitest';
import { buildAdjust, buildIssue } from '../support/commands';
import { test } from '../support/fixtures';
import { waitForScore } from '../support/scores';

/** Marks the van as waiting for a job that the worker will never run, enqueued `age` ago. */
async function simulateMissingJob(server, organization, age) {
  await waitForScore(server, organization);
  await server.query('insert into pending_scores values ($1, $2, 0, now() - $3::interval)', [
    organization.id,
    organization.vanId,
    age,
  ]);
}

/** Stops writes from enqueueing a job, so that the test can run the job itself. */
function suspendScoreJobs(server, organization) {
  return simulateMissingJob(server, organization, '-1 hour');
}

/** Runs the job, with `callback` between its read and its write. */
function runInterleavedJob({ database }, organization, callback) {
  const write = async (...parameters) => {
    await callback();
    return database.write(...parameters);
  };
  return recalculatePendingScores({ ...database, write }, organization.id);
}

test('a synced movement changes the score that its phone pulls', async ({ server, organization }) => {
  const bin = await organization.createBin({ quantity: 11 });
  await waitForScore(server, organization);
  const { cursor } = await organization.technician.pullPage();

  await organization.technician.applyCommand(buildAdjust(bin, -1));
  await waitForScore(server, organization);

  const { changes } = await organization.technician.pullPage(cursor);
  expect(changes.locations).toMatchObject([{ score: 90, penalty_a: 10, penalty_b: 0, penalty_c: 0 }]);
});

test('a location whose values are unchanged is not rewritten', async ({ server, organization }) => {
  const bin = await organization.createBin();
  const { version } = await waitForScore(server, organization);

  await organization.technician.applyCommand(buildIssue(bin, 1, { property_id: organization.propertyId }));

  expect(await waitForScore(server, organization)).toMatchObject({ version });
});

test('a push enqueues no job while its organization waits for one', async ({ server, organization }) => {
  const bin = await organization.createBin();
  await suspendScoreJobs(server, organization);
  const [{ now: startedAt }] = await server.query('select now()');

  await organization.technician.applyCommand(buildIssue(bin, 1));

  const newJobs = await server.query('select from graphile_worker.jobs where key = $1 and created_at >= $2', [
    `scores:${organization.id}`,
    startedAt,
  ]);
  expect(newJobs).toEqual([]);
});

test('a write between the read and the write of a job is not missed', async ({ server, organization }) => {
  const bin = await organization.createBin();
  await suspendScoreJobs(server, organization);

  await runInterleavedJob(server, organization, () =>
    organization.technician.applyCommand(buildIssue(bin, 1)),
  );

  expect(await waitForScore(server, organization)).toMatchObject({ score: 97 });
});

test('a slow job does not overwrite the score of a later one', async ({ server, organization }) => {
  const bin = await organization.createBin();
  await suspendScoreJobs(server, organization);

  await runInterleavedJob(server, organization, async () => {
    await organization.technician.applyCommand(buildIssue(bin, 1));
    await recalculatePendingScores(server.database, organization.id);
  });

  expect(await waitForScore(server, organization)).toMatchObject({ score: 97 });
});

test('the next push replaces a job that a killed worker never finished', async ({ server, organization }) => {
  const bin = await organization.createBin();
  await simulateMissingJob(server, organization, '1 minute');

  await organization.technician.applyCommand(buildIssue(bin, 1));

  expect(await waitForScore(server, organization)).toMatchObject({ score: 97 });
});

test('the hourly job restores a score with no new write', async ({ server, clock, organization }) => {
  await organization.technician.applyCommand(buildIssue(await organization.createBin(), 1));
  expect(await waitForScore(server, organization)).toMatchObject({ score: 97 });

  clock.advanceTime({ days: 30 });
  await requestHourlyScoresJob.run(server.services);

  expect(await waitForScore(server, organization)).toMatchObject({ score: 100 });
});
