import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, utimes } from 'node:fs/promises';
import { ROWS_PER_CHUNK } from '@fti/server/features/imports/chunks';
import {
  deleteDirectory,
  getImportDirectory,
  getPlanDirectory,
  getUploadPath,
  ITEMS_PER_PAGE,
  readPlanPage,
  writePlanList,
} from '@fti/server/features/imports/files';
import { deleteExpiredImports, requeueStalledImports } from '@fti/server/features/imports/maintenance';
import { applyNextPage } from '@fti/server/features/imports/run-import';
import { startWorker } from '@fti/server/infrastructure/jobs/worker';
import { JOBS } from '@fti/server/jobs';
import { expect, onTestFinished } from 'vitest';
import { ManualClock } from '../../dev/stand-ins/manual-clock';
import { test as baseTest } from '../support/fixtures';
import {
  finishImport,
  previewImport,
  previewUndo,
  requestConfirmation,
  requestUndo,
  undoImport,
  waitForImport,
} from '../support/imports';
import { startTestServer } from '../support/test-server';

/** The server runs no jobs until a test starts a worker. */
const test = baseTest.extend({
  server: [
    async ({}, provide) => {
      const server = await startTestServer({
        clock: new ManualClock(new Date()),
        config: { processRole: 'api' },
      });
      await provide(server);
      await server.stop();
    },
    { scope: 'file' },
  ],
});

/** One chunk creates the parts, and four more their bins. */
const ROW_COUNT = ROWS_PER_CHUNK;

function previewBins({ manager }, rowCount = ROW_COUNT) {
  const lines = Array.from({ length: rowCount }, (_value, index) => `Van 1,Part ${index},3`);
  return previewImport(manager, ['Location,Name,Quantity', ...lines].join('\n'), { kind: 'bins' });
}

/** Returns the job's payload. */
async function confirmBins(organization, rowCount) {
  const draft = await previewBins(organization, rowCount);
  await requestConfirmation(organization.manager, draft);
  return { org_id: organization.id, id: draft.id };
}

async function startTestWorker(server) {
  const worker = await startWorker(server.services, server.app.log, JOBS);
  onTestFinished(() => worker.stop());
}

async function expectImportedOnce(organization, rowCount = ROW_COUNT) {
  const bins = await organization.findRows('bins');
  expect(bins.map((bin) => bin.quantity)).toEqual(new Array(rowCount).fill(3));
  expect(await organization.findRows('products')).toHaveLength(rowCount);
}

/** Runs the job until its transaction number `failingWriteNumber`, which fails just before it would commit. */
async function interruptImport({ services, database }, key, failingWriteNumber) {
  let writeCount = 0;
  const write = (caller, callback) =>
    database.write(caller, async (transaction) => {
      const result = await callback(transaction);
      if (++writeCount === failingWriteNumber) throw new Error('Interrupted');
      return result;
    });
  await expect(applyNextPage({ ...services, database: { ...database, write } }, key)).rejects.toThrow(
    'Interrupted',
  );
}

test('progress counts the chunks that have committed', async ({ server, organization }) => {
  const key = await confirmBins(organization);
  await interruptImport(server, key, 4);
  const response = await organization.manager.request('GET', `/api/imports/${key.id}`);
  expect(response.json()).toMatchObject({ status: 'running', progress: 0.75 });
});

test('an import whose worker was killed is queued again, and finishes without doubling', async ({
  server,
  clock,
  organization,
}) => {
  const key = await confirmBins(organization);
  await interruptImport(server, key, 4);
  await server.query('select graphile_worker.complete_jobs(array(select id from graphile_worker.jobs))');
  clock.advanceTime({ minutes: 1 });
  await requeueStalledImports(server.services);
  await startTestWorker(server);
  await waitForImport(organization.manager, key);
  await expectImportedOnce(organization);
});

test('two workers on one import apply each chunk once', async ({ server, organization }) => {
  const key = await confirmBins(organization);
  await Promise.all([applyNextPage(server.services, key), applyNextPage(server.services, key)]);
  expect(await waitForImport(organization.manager, key)).toMatchObject({
    status: 'finished',
    rejection_count: 0,
  });
  await expectImportedOnce(organization);
});

test('one write transaction of an import sets up at most 125 bins', async ({ server, organization }) => {
  await applyNextPage(server.services, await confirmBins(organization));
  const writes = await server.query(
    'select count(*) as bin_count from bins where org_id = $1 group by version',
    [organization.id],
  );
  expect(writes.map((write) => write.bin_count)).toEqual([125, 125, 125, 125]);
});

test('a plan of several pages is applied to its end', async ({ server, organization }) => {
  const rowCount = ITEMS_PER_PAGE / 2 + 1;
  await startTestWorker(server);
  await waitForImport(organization.manager, await confirmBins(organization, rowCount));
  await expectImportedOnce(organization, rowCount);
});

test('confirming two previews of one file doubles nothing', async ({ server, organization }) => {
  const drafts = [await previewBins(organization, 2), await previewBins(organization, 2)];
  await startTestWorker(server);
  for (const draft of drafts) await finishImport(organization.manager, draft);
  await expectImportedOnce(organization, 2);
});

test('a second import cannot start while one is running', async ({ organization }) => {
  await confirmBins(organization, 1);
  const response = await requestConfirmation(organization.manager, await previewBins(organization, 1));
  expect(response.json().message).toBe('list.csv is still being imported. Wait for it to finish.');
});

test('an import stops when its manager is demoted', async ({ server, organization }) => {
  const key = await confirmBins(organization, 1);
  await server.query(`update members set role = 'technician' where id = $1`, [organization.manager.id]);
  await applyNextPage(server.services, key);
  expect(await waitForImport(organization.admin, key)).toMatchObject({ status: 'failed', progress: 0 });
});

test('an import whose plan is lost fails instead of running forever', async ({ server, organization }) => {
  const key = await confirmBins(organization, 1);
  await deleteDirectory(getImportDirectory(server.config.dataDirectory, key.id));
  await startTestWorker(server);
  expect((await waitForImport(organization.manager, key)).status).toBe('failed');
});

test('an upload is deleted after a day', async ({ server, clock, organization }) => {
  const directory = getImportDirectory(server.config.dataDirectory, (await previewBins(organization, 1)).id);
  clock.advanceTime({ hours: 25 });
  await utimes(directory, 0, 0);
  await deleteExpiredImports(server.services);
  expect([(await organization.manager.request('GET', '/api/imports')).json(), existsSync(directory)]).toEqual(
    [[], false],
  );
});

test('a confirmed import outlives its upload, and can still be undone', async ({
  server,
  clock,
  organization,
}) => {
  const key = await confirmBins(organization, 1);
  await applyNextPage(server.services, key);
  clock.advanceTime({ days: 2 });
  await deleteExpiredImports(server.services);
  expect(existsSync(getUploadPath(server.config.dataDirectory, key.id))).toBe(false);
  expect((await previewUndo(organization.manager, key)).preview.reversed_count).toBe(2);
});

test('a confirmed import is deleted after 90 days', async ({ server, clock, organization }) => {
  await applyNextPage(server.services, await confirmBins(organization, 1));
  clock.advanceTime({ days: 91 });
  await deleteExpiredImports(server.services);
  expect((await organization.manager.request('GET', '/api/imports')).json()).toEqual([]);
});

test('an import that stopped halfway is undone as far as it got', async ({ server, organization }) => {
  const key = await confirmBins(organization);
  await interruptImport(server, key, 4);
  await server.query(`update imports set status = 'failed' where id = $1`, [key.id]);
  await startTestWorker(server);
  await undoImport(organization.manager, key);
  expect(await organization.findRows('products', { archived: false })).toEqual([]);
});

/** Rewrites an import's row and plan as version 1.0.0 stored them. */
async function storeAsFirstVersion(server, draft) {
  const planDirectory = getPlanDirectory(server.config.dataDirectory, draft);
  const steps = await readPlanPage(planDirectory, 'steps', 0);
  await writePlanList(
    planDirectory,
    'steps',
    steps.map((step) => ({ ...step, other_shelf_codes: undefined })),
  );
  await server.query(
    `update imports set is_undoable = false, preview = preview::jsonb - 'row_questions' where id = $1`,
    [draft.id],
  );
}

test('an import that version 1.0.0 left running finishes, and cannot be undone', async ({
  server,
  organization,
}) => {
  const draft = await previewBins(organization, 2);
  await requestConfirmation(organization.manager, draft);
  await storeAsFirstVersion(server, draft);
  await applyNextPage(server.services, { org_id: organization.id, id: draft.id });
  await expectImportedOnce(organization, 2);
  expect((await requestUndo(organization.manager, draft)).json().message).toBe(
    'This import cannot be undone',
  );
});

test('a draft of version 1.0.0 is planned again before it can be confirmed', async ({
  server,
  organization,
}) => {
  const draft = await previewBins(organization, 2);
  await storeAsFirstVersion(server, draft);
  expect((await requestConfirmation(organization.manager, draft)).json().message).toBe(
    'The preview has changed. Check it again.',
  );
  await startTestWorker(server);
  await finishImport(organization.manager, await waitForImport(organization.manager, draft));
  await expectImportedOnce(organization, 2);
});

test('an upload that is still being read is not deleted', async ({ server }) => {
  const directory = getImportDirectory(server.config.dataDirectory, randomUUID());
  await mkdir(directory, { recursive: true });
  await deleteExpiredImports(server.services);
  expect(existsSync(directory)).toBe(true);
});
