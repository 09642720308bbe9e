import { buildAdjust, buildIssue } from '../../support/commands';
import {
  applyMovement,
  buildCorrection,
  buildReversal,
  buildTransfer,
} from '../../support/movement-commands';
import { MANAGERS, VAN_USERS } from '../support/callers';

function createIssue(company) {
  return applyMovement(company, company.bin, buildIssue(company.bin, 3, { note: 'Secret note' }));
}

export const commands = {
  issue: { allowed: VAN_USERS, build: ({ bin }) => buildIssue(bin, 1, { note: 'Kitchen sink' }) },
  adjust: { allowed: VAN_USERS, build: ({ bin }) => buildAdjust(bin, -1) },
  transfer: {
    allowed: VAN_USERS,
    build: async (company) =>
      buildTransfer(company.bin, 1, await company.createLocation('Depot', [], 'warehouse'), { to_code: 'B' }),
  },
  correct_issue: {
    allowed: VAN_USERS,
    build: async (company) => buildCorrection(await createIssue(company), 1),
  },
  undo_transfer: {
    allowed: VAN_USERS,
    async build(company) {
      const transfer = buildTransfer(company.bin, 1, company.vanId, { to_code: 'B' });
      const { id, client_id } = await applyMovement(company, company.bin, transfer);
      return { transfer_id: client_id, movement_ids: [id] };
    },
  },
  reverse_movement: {
    allowed: MANAGERS,
    build: async (company) =>
      buildReversal(await applyMovement(company, company.bin, buildAdjust(company.bin, -2)), 1),
  },
};

export const routes = {
  'GET /api/movements': {
    allowed: VAN_USERS,
    isolated: ['otherOrganization', 'otherTechnician'],
    build: ({ vanId }) => ({ query: { location_id: vanId } }),
  },
  'GET /api/movements/{id}': {
    allowed: VAN_USERS,
    isolated: ['otherOrganization', 'otherTechnician'],
    build: async (company) => ({ params: { id: (await createIssue(company)).id } }),
  },
  'GET /api/issues/{id}': {
    allowed: VAN_USERS,
    isolated: ['otherOrganization', 'otherTechnician'],
    build: async (company) => ({ params: { id: (await createIssue(company)).issue_id } }),
  },
};
