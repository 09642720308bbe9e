import { buildCount } from '../../support/commands';
import { MANAGERS, VAN_USERS } from '../support/callers';

function buildVanCount({ server, bin }) {
  server.clock.advanceTime({ seconds: 1 });
  return buildCount(bin, 7, server.clock.now().toISOString());
}

async function createCount(company) {
  await company.technician.applyCommand(buildVanCount(company));
  return (await company.findRows('cycle_counts'))[0];
}

export const commands = {
  count: { allowed: VAN_USERS, build: buildVanCount },
  submit_count: { allowed: VAN_USERS, build: buildVanCount },
  mark_opening_count: {
    allowed: MANAGERS,
    build: async (company) => ({ cycle_count_id: (await createCount(company)).id }),
  },
};

export const routes = {
  'GET /api/counts': {
    allowed: MANAGERS,
    isolated: ['otherOrganization'],
    build: async (company) => ({ query: { location_id: (await createCount(company)).location_id } }),
  },
  'GET /api/counts/{id}': {
    allowed: VAN_USERS,
    build: async (company) => ({ params: { id: (await createCount(company)).id } }),
  },
};
