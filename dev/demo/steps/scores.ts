import { requestAllScores } from '@fti/server/features/score/pending-scores';
import { readScores } from '@fti/server/features/score/read-scores';
import { buildScoreChanges } from '@fti/server/features/score/score-changes';
import { writeRows } from '@fti/server/infrastructure/db/row-writer';
import { createJobCaller } from '@fti/server/infrastructure/db/transaction';
import { DEMO_ORGANIZATION, DEMO_VANS, DEMO_WAREHOUSE } from '../company';
import type { DemoStep } from '../demo-context';

/** Stores the day's scores at the demo's clock. The worker runs on the real clock, and adds today's. */
export const addScores: DemoStep = async ({ services: { database } }, daysAgo) => {
  const locationIds = [DEMO_WAREHOUSE, ...DEMO_VANS].map((location) => location.id);
  await database.write(createJobCaller(DEMO_ORGANIZATION.id), async (transaction) => {
    const scores = await readScores(transaction, locationIds);
    await writeRows(transaction, await buildScoreChanges(transaction, scores));
  });
  if (daysAgo === 1) await requestAllScores(database, DEMO_ORGANIZATION.id);
};
