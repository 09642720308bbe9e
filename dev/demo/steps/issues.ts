import type { IssuePayload } from '@fti/domain/commands/stock/issue';
import { DEMO_PROPERTIES, DEMO_VANS, type DemoLocation } from '../company';
import { listUsableBins, pushCommands, type DemoContext, type DemoStep } from '../demo-context';

const JOBS_PER_DAY = 2;
const LAST_JOB_NUMBER = 4821;
const NOTES = ['Warranty call', 'Customer approved on site', 'Second visit', 'After-hours emergency'];

async function issueParts(
  context: DemoContext,
  van: DemoLocation,
  job: Pick<IssuePayload, 'property_id' | 'job_number'>,
): Promise<void> {
  const { random } = context;
  const lines = random
    .pickItems(await listUsableBins(context, van), random.nextInteger(1, 3))
    .map((bin) => ({ bin_id: bin.id, qty: random.nextInteger(1, Math.ceil(bin.quantity / 2)) }));
  const note = random.nextBoolean(0.15) ? random.pickItem(NOTES) : null;
  await pushCommands(context, van.member, [{ kind: 'issue', ...job, note, lines }]);
}

/** Numbers the jobs in order, and leaves every fifth without a number. */
function buildJobNumber(daysAgo: number, visitNumber: number, van: DemoLocation): string | null {
  const serialNumber =
    LAST_JOB_NUMBER - (daysAgo * JOBS_PER_DAY - visitNumber) * DEMO_VANS.length - DEMO_VANS.indexOf(van);
  return serialNumber % 5 === 0 ? null : `WO-${serialNumber}`;
}

async function recordLoss(context: DemoContext, van: DemoLocation): Promise<void> {
  const { random } = context;
  const bin = random.pickItem(await listUsableBins(context, van));
  const reason = random.pickItem(['damaged', 'lost', 'correction'] as const);
  await pushCommands(context, van.member, [
    { kind: 'adjust', bin_id: bin.id, qty_delta: -random.nextInteger(1, Math.floor(bin.quantity)), reason },
  ]);
}

export const addIssuesAndAdjustments: DemoStep = async (context, daysAgo) => {
  const { random } = context;
  for (let visitNumber = 1; visitNumber <= JOBS_PER_DAY; visitNumber++) {
    for (const van of DEMO_VANS) {
      // The last job is at the first property, so the README's walkthrough finds it among the recent ones.
      const isLastJob = daysAgo === 1 && visitNumber === JOBS_PER_DAY;
      const { property_id } = random.pickItem(isLastJob ? DEMO_PROPERTIES.slice(0, 1) : DEMO_PROPERTIES);
      await issueParts(context, van, {
        property_id: !isLastJob && random.nextBoolean(van.errorRate / 7) ? null : property_id,
        job_number: buildJobNumber(daysAgo, visitNumber, van),
      });
      if (random.nextBoolean(van.errorRate / 2)) await recordLoss(context, van);
    }
  }
};
