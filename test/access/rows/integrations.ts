import { createApiKey } from '../../support/integrations';
import { ADMINS, INTEGRATIONS } from '../support/callers';

const SITE = { customer: 'Secret customer', address: '8 Elm St' };
/** These servers have no worker, so nothing is sent to it. */
const WEBHOOK = { url: 'https://localhost/Secret hook' };

const webhookRow = {
  allowed: ADMINS,
  isolated: ['otherOrganization'],
  build: ({ admin }) => admin.request('POST', '/api/webhook', WEBHOOK).then(() => ({})),
};

async function buildJobRequest({ manager }) {
  await manager.request('PUT', '/api/v1/jobs/7', SITE);
  return { params: { number: '7' } };
}

export const routes = {
  'GET /api/keys': {
    allowed: ADMINS,
    isolated: ['otherOrganization'],
    build: (company) => createApiKey(company, 'Secret key').then(() => ({})),
  },
  'POST /api/keys': {
    allowed: ADMINS,
    isolated: ['otherOrganization'],
    build: () => ({ body: { name: 'Dispatch' } }),
  },
  'POST /api/keys/{id}/revoke': {
    allowed: ADMINS,
    build: async (company) => ({ params: { id: (await createApiKey(company)).id } }),
  },
  'GET /api/webhook': webhookRow,
  'POST /api/webhook': { ...webhookRow, build: () => ({ body: WEBHOOK }) },
  'POST /api/webhook/remove': webhookRow,
  'POST /api/webhook/test': { ...webhookRow, isolated: [] },
  'GET /api/v1/jobs/{number}': { allowed: INTEGRATIONS, build: buildJobRequest },
  'PUT /api/v1/jobs/{number}': {
    allowed: INTEGRATIONS,
    isolated: ['otherOrganization', 'otherOrganizationKey'],
    build: async (company) => ({
      ...(await buildJobRequest(company)),
      body: { customer: 'Ana', address: '9 Oak St' },
    }),
  },
};
