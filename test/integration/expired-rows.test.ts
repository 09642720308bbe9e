import { deleteExpiredAccountRowsJob, deleteExpiredNoncesJob } from '@fti/server/features/retention/jobs';
import { describe, expect } from 'vitest';
import { test } from '../support/fixtures';

describe.for([
  { table: 'sessions', job: deleteExpiredAccountRowsJob, lifetimeDays: 14 },
  { table: 'version_nonces', job: deleteExpiredNoncesJob, lifetimeDays: 30 },
])('a row of $table', ({ table, job, lifetimeDays }) => {
  async function listRowsAfterDays(server, organization, days) {
    server.clock.advanceTime({ days });
    await job.run(server.services);
    return server.query(`select from ${table} where org_id = $1`, [organization.id]);
  }

  test('is kept during its lifetime', async ({ server, organization }) => {
    expect(await listRowsAfterDays(server, organization, lifetimeDays - 1)).not.toEqual([]);
  });

  test('is deleted after its lifetime', async ({ server, organization }) => {
    expect(await listRowsAfterDays(server, organization, lifetimeDays + 1)).toEqual([]);
  });
});
