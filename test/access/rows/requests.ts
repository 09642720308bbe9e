import { buildDispute, buildSettlement, loadVan } from '../../support/handovers';
import { buildRequest } from '../../support/requests';
import { MANAGERS, MEMBERS, VAN_USERS } from '../support/callers';

async function createHandover(company) {
  const location_id = await company.createLocation('Secret depot', [], 'warehouse');
  return loadVan(company, await company.createBin({ location_id, product_id: company.bin.product_id }), 2);
}

export const commands = {
  request_part: { allowed: VAN_USERS, build: ({ bin }) => buildRequest(bin, 2) },
  close_request: {
    allowed: VAN_USERS,
    build: async ({ technician, bin }) => ({
      request_id: await technician.applyCommand(buildRequest(bin, 2)),
      location_id: bin.location_id,
      product_id: bin.product_id,
      outcome: 'cancelled',
    }),
  },
  answer_handover: {
    allowed: ['technician'],
    build: async (company) => ({ movement_id: (await createHandover(company)).id, lines: [] }),
  },
  settle_handover: {
    allowed: MANAGERS,
    async build(company) {
      await company.technician.applyCommand(buildDispute(await createHandover(company), 0));
      const [answer] = await company.findRows('handover_answers');
      return buildSettlement(answer, 'never_left');
    },
  },
};

export const routes = {
  'GET /api/products/{id}/shared-stock': {
    allowed: MEMBERS,
    isolated: ['otherOrganization'],
    async build({ admin, bin }) {
      await admin.applyCommand({ kind: 'update_location', location_id: bin.location_id, shares_stock: true });
      return { params: { id: bin.product_id } };
    },
  },
};
