import { setTimeout } from 'node:timers/promises';

const POLL_INTERVAL_MS = 25;
const TIMEOUT_MS = 20_000;

/** Waits until the worker has stored every pending score of the organization, and returns the location's row. */
export async function waitForScore(server, organization, locationId = organization.vanId) {
  const deadlineMs = Date.now() + TIMEOUT_MS;
  while ((await server.query('select from pending_scores where org_id = $1', [organization.id])).length > 0) {
    if (Date.now() > deadlineMs) throw new Error(`Scores were still pending after ${TIMEOUT_MS} ms`);
    await setTimeout(POLL_INTERVAL_MS);
  }
  return organization.getRow('locations', locationId);
}

/** Returns the explanation of Van 1's score, which the server calculates on request. */
export async function readExplanation({ technician, vanId }) {
  return (await technician.request('GET', `/api/locations/${vanId}/score`)).json();
}
