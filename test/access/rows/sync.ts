import { buildIssue } from '../../support/commands';
import { MANAGERS, MEMBERS, VAN_USERS } from '../support/callers';
import { buildPushBody } from '../support/requests';

/** Returns the fields that name an issue which the technician made after losing the van. */
async function createRejection({ admin, technician, vanId, bin }) {
  await admin.applyCommand({ kind: 'update_location', location_id: vanId, assigned_member_ids: [] });
  return { rejected_client_id: (await technician.pushCommand(buildIssue(bin, 1))).client_id };
}

export const commands = {
  apply_rejection: { allowed: MANAGERS, build: createRejection },
  discard_rejection: {
    allowed: ['technician'],
    isolated: ['otherOrganization', 'otherTechnician'],
    build: createRejection,
  },
};

export const routes = {
  'POST /sync/push': {
    allowed: VAN_USERS,
    build: ({ server, bin }) => ({ body: buildPushBody(server, 'issue', buildIssue(bin, 1)) }),
  },
  'GET /sync/catalog': {
    allowed: MEMBERS,
    async build(_company, member) {
      const { catalog_backlog } = (await member.request('GET', '/sync/pull?catalog=current&limit=1')).json();
      return { query: { since: catalog_backlog.cursor } };
    },
  },
  'GET /sync/pull': {
    allowed: VAN_USERS,
    isolated: ['otherOrganization', 'otherTechnician'],
    async build({ bin }, member) {
      const { cursor } = await member.pullPage();
      await member.applyCommand(buildIssue(bin, 1));
      return { query: { since: cursor } };
    },
  },
};
