import { buildAdjust, buildIssue } from '../../support/commands';
import { MANAGERS } from '../support/callers';

export const routes = {
  'GET /api/fleet': {
    allowed: MANAGERS,
    isolated: ['otherOrganization'],
    async build({ technician, bin }) {
      await technician.pushCommands([buildIssue(bin, 1), buildAdjust(bin, -1, { reason: 'lost' })]);
      return {};
    },
  },
};
