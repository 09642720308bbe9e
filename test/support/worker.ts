import { vi } from 'vitest';

const JOB_TIMEOUT_MS = 30_000;

/** Waits until the server has no queued or running job named `name`. */
export async function waitForJobs(server, name) {
  const sql = 'select from graphile_worker.jobs where task_identifier = $1';
  await vi.waitUntil(async () => (await server.query(sql, [name])).length === 0, JOB_TIMEOUT_MS);
}
