import { applyNextPage } from '@fti/server/features/imports/run-import';
import { requestConfirmation } from '../../support/imports';
import { MANAGERS } from '../support/callers';

const CATALOG_FILE = Buffer.from('Name,SKU,Cost\nSecret valve,BV-34,12.50\n');

async function createDraft(member) {
  return (await member.request('POST', '/api/imports?kind=catalog&file_name=parts.csv', CATALOG_FILE)).json();
}

async function buildDraftRequest(_company, member) {
  return { params: { id: (await createDraft(member)).id } };
}

const exportRow = {
  allowed: MANAGERS,
  isolated: ['otherOrganization'],
  build: () => ({ params: { kind: 'bins' }, query: { format: 'csv' } }),
};

export const routes = {
  'POST /api/imports': {
    allowed: MANAGERS,
    isolated: ['otherOrganization'],
    build: () => ({ query: { kind: 'catalog', file_name: 'parts.csv' }, body: CATALOG_FILE }),
  },
  'GET /api/imports': {
    allowed: MANAGERS,
    isolated: ['otherOrganization'],
    build: (_company, member) => createDraft(member).then(() => ({})),
  },
  'GET /api/imports/{id}': { allowed: MANAGERS, build: buildDraftRequest },
  'GET /api/imports/{id}/problems': { allowed: MANAGERS, build: buildDraftRequest },
  'POST /api/imports/{id}/preview': {
    allowed: MANAGERS,
    build: async (company, member) => ({
      ...(await buildDraftRequest(company, member)),
      body: { kind: 'catalog', sheet_index: 0, header_row: 1 },
    }),
  },
  'POST /api/imports/{id}/confirm': {
    allowed: MANAGERS,
    async build(_company, member) {
      const { id, plan_id } = await createDraft(member);
      return { params: { id }, body: { plan_id } };
    },
  },
  'POST /api/imports/{id}/undo': {
    allowed: MANAGERS,
    async build({ id: org_id, server }, member) {
      const { id, plan_id } = await createDraft(member);
      await requestConfirmation(member, { id, plan_id });
      await applyNextPage(server.services, { org_id, id });
      return { params: { id } };
    },
  },
  'GET /api/exports/{kind}': exportRow,
  'GET /api/exports/{kind}/template': exportRow,
};
