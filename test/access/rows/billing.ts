import { buildMark, issueToJob, JOB, markBilled, readBilling } from '../../support/billing';
import { MANAGERS } from '../support/callers';

/** Leaves the job with a bill and an unbilled line. */
async function createBilledJob(company) {
  await issueToJob(company, company.bin, 1);
  const billId = await markBilled(company.manager, JOB, 'Secret invoice');
  await issueToJob(company, company.bin, 1);
  return billId;
}

async function buildJobRequest(company) {
  await createBilledJob(company);
  return { query: JOB };
}

const listRow = { allowed: MANAGERS, isolated: ['otherOrganization'], build: buildJobRequest };

export const commands = {
  mark_billed: {
    allowed: MANAGERS,
    async build(company) {
      await issueToJob(company, company.bin, 1);
      return buildMark(await readBilling(company.manager, 'detail', JOB));
    },
  },
  undo_bill: { allowed: MANAGERS, build: async (company) => ({ bill_id: await createBilledJob(company) }) },
  set_billing_settings: {
    allowed: MANAGERS,
    isolated: ['otherOrganization'],
    build: () => ({ markup_percent: 35 }),
  },
};

export const routes = {
  'GET /api/billing/unbilled': listRow,
  'GET /api/billing/bills': listRow,
  'GET /api/billing/jobs': listRow,
  'GET /api/billing/lines': listRow,
  'GET /api/billing/detail': { allowed: MANAGERS, build: buildJobRequest },
};
