import { updateMember } from '../../support/accounts';
import { createApiKey } from '../../support/integrations';
import { createSignedInOrganization } from './signed-in-organization';

export const ADMINS = ['admin'];
export const MANAGERS = ['manager', ...ADMINS];
export const VAN_USERS = ['technician', ...MANAGERS];
export const MEMBERS = ['otherTechnician', ...VAN_USERS];
export const INTEGRATIONS = ['apiKey', ...MANAGERS];
export const UNAUTHENTICATED_CALLERS = ['anonymous', 'expired', 'deactivated'];
/** The further callers of a route for `INTEGRATIONS`. */
export const DENIED_KEY_CALLERS = ['otherOrganizationKey', 'revokedKey'];
// `deactivated` is last, because becoming that caller deactivates `otherTechnician`.
export const ALL_CALLERS = ['otherOrganization', 'apiKey', ...MEMBERS, ...UNAUTHENTICATED_CALLERS];

/** Each of these is or was an admin, so only its named defect can explain a refusal. */
const TOKEN_FACTORIES = {
  anonymous: () => undefined,
  async expired({ server, admin }) {
    const exp = Math.floor(server.clock.now().getTime() / 1000) - 1;
    return server.app.jwt.sign({ ...(await admin.getCaller()), exp });
  },
  async deactivated({ server, admin, otherTechnician }) {
    await updateMember(admin, otherTechnician, { role: 'manager', is_admin: true });
    const claims = { ...(await otherTechnician.getCaller()), role: 'manager', is_admin: true };
    await updateMember(admin, otherTechnician, { active: false });
    return server.app.jwt.sign(claims);
  },
  otherOrganization: async ({ server }) => (await createSignedInOrganization(server)).admin.getToken(),
  apiKey: async (company) => (await createApiKey(company)).key,
  otherOrganizationKey: async ({ server }) =>
    (await createApiKey(await createSignedInOrganization(server))).key,
  async revokedKey(company) {
    const { id, key } = await createApiKey(company);
    await company.admin.request('POST', `/api/keys/${id}/revoke`);
    return key;
  },
};

/** Returns the headers with which `caller` makes a request about `company`. */
export async function createHeaders(company, caller) {
  const token = await (MEMBERS.includes(caller)
    ? company[caller].getToken()
    : TOKEN_FACTORIES[caller](company));
  return token ? { authorization: `Bearer ${token}` } : {};
}
