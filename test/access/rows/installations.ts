import { buildIssue } from '../../support/commands';
import { VAN_USERS } from '../support/callers';

export const routes = {
  'GET /api/installations': {
    allowed: VAN_USERS,
    isolated: ['otherOrganization', 'otherTechnician'],
    async build(company) {
      const property_id = await company.createProperty('Secret house');
      await company.technician.applyCommand(buildIssue(company.bin, 1, { property_id }));
      return { query: { property_id } };
    },
  },
};
