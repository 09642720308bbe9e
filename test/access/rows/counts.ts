import { buildCount, buildIssue } from '../../support/commands';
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
  answer_count_question: {
    allowed: VAN_USERS,
    async build(company) {
      await createCount(company);
      company.server.clock.advanceTime({ seconds: 1 });
      const client_id = await company.technician.applyCommand(
        buildIssue(company.bin, 1, { not_counted: [] }),
      );
      const [line] = await company.findRows('count_lines');
      const [movement] = await company.findRows('movements', { client_id });
      return { count_line_id: line.id, lines: [{ movement_id: movement.id }], was_counted: true };
    },
  },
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
