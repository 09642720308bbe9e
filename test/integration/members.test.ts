import { expect } from 'vitest';
import {
  acceptInvitation,
  inviteMember,
  listInvitations,
  postInvitation,
  postSignIn,
  updateMember,
} from '../support/accounts';
import { test } from '../support/fixtures';
import { createTestOrganization } from '../support/test-organization';

/** Returns the status of each route that names a member or an invitation of `organization`. */
async function requestRowRoutes(caller, organization) {
  await inviteMember(organization.admin);
  const [{ id }] = await listInvitations(organization.admin);
  const responses = [
    await updateMember(caller, organization.manager, { is_admin: true }),
    await caller.request('POST', `/api/invitations/${id}/resend`),
    await caller.request('POST', `/api/invitations/${id}/cancel`),
  ];
  return responses.map((response) => response.statusCode);
}

test.for(['manager', 'technician'])(
  'a %s is refused by every member route',
  async (role, { organization }) => {
    const caller = organization[role];

    expect((await caller.request('GET', '/api/members')).statusCode).toBe(403);
    expect((await postInvitation(caller)).statusCode).toBe(403);
    expect(await requestRowRoutes(caller, organization)).toEqual([403, 403, 403]);
  },
);

test("another organization's admin finds no member or invitation", async ({ server, organization }) => {
  const { admin } = await createTestOrganization(server);

  expect(await requestRowRoutes(admin, organization)).toEqual([404, 404, 404]);
});

test("the directory holds only the organization's own emails", async ({ server, organization }) => {
  const { admin, manager, technician, otherTechnician } = organization;
  await inviteMember((await createTestOrganization(server)).admin);

  expect((await admin.request('GET', '/api/members')).json()).toEqual({
    emails_by_member_id: Object.fromEntries(
      [admin, manager, technician, otherTechnician].map(({ id, email }) => [id, email]),
    ),
    invitations: [],
    last_syncs_by_member_id: { [admin.id]: [server.clock.now().toISOString()] },
  });
});

test("another organization's location cannot be assigned", async ({ server, organization }) => {
  const { admin, technician } = organization;
  const { vanId } = await createTestOrganization(server);

  expect((await updateMember(admin, technician, { add_location_ids: [vanId] })).statusCode).toBe(404);
  expect((await postInvitation(admin, { location_ids: [vanId] })).statusCode).toBe(404);
});

test("a reassignment reaches the technician's next pull", async ({ organization }) => {
  const { admin, technician, vanId, otherVanId } = organization;
  const { cursor } = await technician.pullPage();

  await updateMember(admin, technician, { add_location_ids: [otherVanId], remove_location_ids: [vanId] });

  expect(await technician.pullPage(cursor)).toMatchObject({
    reset: true,
    changes: { locations: [{ id: otherVanId }] },
  });
});

test('an admin who is made a technician loses admin rights at once', async ({ organization }) => {
  const { admin, manager } = organization;
  await updateMember(admin, manager, { is_admin: true });

  await updateMember(manager, admin, { role: 'technician' });

  expect((await admin.request('GET', '/api/members')).statusCode).toBe(403);
});

test('a technician cannot be made an admin', async ({ organization }) => {
  const response = await updateMember(organization.admin, organization.technician, { is_admin: true });

  expect(response.json().message).toBe('Only a manager can be an admin');
});

test('reactivation allows a new sign-in and revives no old one', async ({ server, organization }) => {
  const { admin, technician } = organization;
  await technician.getToken();

  await updateMember(admin, technician, { active: false });
  await updateMember(admin, technician, { active: true });

  expect((await technician.request('GET', '/sync/pull')).statusCode).toBe(401);
  expect((await postSignIn(server, technician.email)).statusCode).toBe(200);
});

test('reactivation cannot take back someone who has joined another organization', async ({
  server,
  organization,
}) => {
  const { admin, technician } = organization;
  const otherOrganization = await createTestOrganization(server);
  await updateMember(admin, technician, { active: false });
  await acceptInvitation(server, await inviteMember(otherOrganization.admin, { email: technician.email }));

  const response = await updateMember(admin, technician, { active: true });

  expect(response.json().message).toBe("Tess Technician can't be reactivated. Invite them again instead.");
});

test("reactivation revokes the member's pending invitation", async ({ server, organization }) => {
  const { admin, manager } = organization;
  await updateMember(admin, manager, { active: false });
  const mail = await inviteMember(admin, { email: manager.email });

  await updateMember(admin, manager, { active: true });

  expect((await acceptInvitation(server, mail)).json().code).toBe('invalid_code');
});

test.for([{ active: false }, { is_admin: false }, { role: 'technician' }])(
  'the last admin cannot be changed to %j',
  async (update, { organization: { admin } }) => {
    expect((await updateMember(admin, admin, update)).json().code).toBe('last_admin');
  },
);

test.for(['each other', 'themselves'])(
  'two admins who remove %s at once leave one',
  async (target, { organization }) => {
    const admins = [organization.admin, organization.manager];
    await updateMember(organization.admin, organization.manager, { is_admin: true });
    await organization.manager.getToken();
    const targets = target === 'themselves' ? admins : admins.toReversed();

    await Promise.all(admins.map((admin, index) => updateMember(admin, targets[index], { active: false })));

    expect(await organization.findRows('members', { is_admin: true, active: true })).toHaveLength(1);
  },
);
