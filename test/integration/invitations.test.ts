import { expect } from 'vitest';
import {
  acceptInvitation,
  generateEmail,
  inviteMember,
  listInvitations,
  NEW_PASSWORD,
  postInvitation,
  postSignIn,
  takeMail,
  updateMember,
} from '../support/accounts';
import { test } from '../support/fixtures';
import { createTestOrganization, createTestUser } from '../support/test-organization';

test('accepting signs in a member with the invited role', async ({ server, organization }) => {
  const mail = await inviteMember(organization.admin, { role: 'manager', is_admin: true });

  const { token } = (await acceptInvitation(server, mail)).json();

  expect(server.app.jwt.decode(token)).toMatchObject({
    org_id: organization.id,
    role: 'manager',
    is_admin: true,
  });
});

test('other devices pull the new member and their assignment', async ({ server, organization }) => {
  const { admin, technician, vanId } = organization;
  const mail = await inviteMember(admin, { location_ids: [vanId] });
  const { cursor } = await admin.pullPage();

  const { member } = (await acceptInvitation(server, mail)).json();

  expect((await admin.pullPage(cursor)).changes).toMatchObject({
    members: [{ id: member.id, display_name: 'Nia Newhire' }],
    locations: [{ id: vanId, assigned_member_ids: [technician.id, member.id] }],
  });
});

test('a typed email and code ignore case and spacing', async ({ server, organization }) => {
  const { email, code } = await inviteMember(organization.admin);

  const response = await acceptInvitation(server, {
    email: ` ${email.toUpperCase()}`,
    code: code.toLowerCase().replace('-', ' '),
  });

  expect(response.statusCode).toBe(200);
});

test('a code used by several requests at once works once', async ({ server, organization }) => {
  const mail = await inviteMember(organization.admin);

  const responses = await Promise.all([1, 2, 3].map(() => acceptInvitation(server, mail)));

  expect(responses.map((response) => response.statusCode).sort()).toEqual([200, 400, 400]);
});

test("a code does not accept another email's invitation", async ({ server, organization }) => {
  const { code } = await inviteMember(organization.admin);
  const { email } = await inviteMember(organization.admin);

  expect((await acceptInvitation(server, { email, code })).json().code).toBe('invalid_code');
});

test('a code expires after 7 days', async ({ server, organization, clock }) => {
  const mail = await inviteMember(organization.admin);

  clock.advanceTime({ days: 7 });

  expect((await acceptInvitation(server, mail)).json().code).toBe('invalid_code');
  await expect.poll(() => listInvitations(organization.admin)).toMatchObject([{ status: 'expired' }]);
});

test('a weak password is refused without using up the code', async ({ server, organization }) => {
  const mail = await inviteMember(organization.admin);

  expect((await acceptInvitation(server, mail, 'short')).json().message).toBe('Use at least 12 characters');
  expect((await acceptInvitation(server, mail)).statusCode).toBe(200);
});

test('resending replaces the code', async ({ server, organization }) => {
  const firstMail = await inviteMember(organization.admin);
  const [{ id }] = await listInvitations(organization.admin);

  await organization.admin.request('POST', `/api/invitations/${id}/resend`);
  const secondMail = await takeMail(server.mailer, firstMail.email);

  expect((await acceptInvitation(server, firstMail)).statusCode).toBe(400);
  expect((await acceptInvitation(server, secondMail)).statusCode).toBe(200);
});

test('canceling revokes the code', async ({ server, organization }) => {
  const mail = await inviteMember(organization.admin);
  const [{ id }] = await listInvitations(organization.admin);

  await organization.admin.request('POST', `/api/invitations/${id}/cancel`);

  expect((await acceptInvitation(server, mail)).json().code).toBe('invalid_code');
});

test.for([
  [{ email: 'a@example.com, b@example.com' }, 'Enter an email like name@company.com'],
  [{ email: '' }, 'Enter an email like name@company.com'],
  [{ display_name: ' \n' }, 'Enter a name'],
  [{ role: 'technician', is_admin: true }, 'Only a manager can be an admin'],
])('an invitation with %j is refused', async ([fields, expectedMessage], { organization }) => {
  expect((await postInvitation(organization.admin, fields)).json().message).toBe(expectedMessage);
});

test('an active member cannot be invited again', async ({ organization }) => {
  const response = await postInvitation(organization.admin, {
    email: organization.technician.email.toUpperCase(),
  });

  expect(response.json().message).toBe('A member already has that email');
});

test('the inviter cannot tell whether an email has an account', async ({ server, organization }) => {
  const { technician } = await createTestOrganization(server);
  for (const email of [generateEmail(), (await createTestUser(server)).email, technician.email])
    await inviteMember(organization.admin, { email });

  const expectedInvitation = {
    id: expect.any(String),
    email: expect.any(String),
    display_name: 'Nia Newhire',
    role: 'technician',
    is_admin: false,
    location_ids: [],
    status: 'sent',
    sent_at: server.clock.now().toISOString(),
  };
  await expect.poll(() => listInvitations(organization.admin)).toEqual(Array(3).fill(expectedInvitation));
});

test('a member of another organization cannot accept, and keeps their password and session', async ({
  server,
  organization,
}) => {
  const { technician } = await createTestOrganization(server);
  await technician.getToken();
  const mail = await inviteMember(organization.admin, { email: technician.email });

  const response = await acceptInvitation(server, mail);

  expect(response.json().message).toMatch(/^This email is in use at another organization/);
  expect((await technician.request('GET', '/sync/pull')).statusCode).toBe(200);
  expect((await postSignIn(server, technician.email)).json().member.id).toBe(technician.id);
});

test('a member who was deactivated elsewhere can accept', async ({ server, organization }) => {
  const { admin, technician } = await createTestOrganization(server);
  await updateMember(admin, technician, { active: false });

  await acceptInvitation(server, await inviteMember(organization.admin, { email: technician.email }));

  expect((await postSignIn(server, technician.email, NEW_PASSWORD)).json().member.org_id).toBe(
    organization.id,
  );
});

test("one organization's invitation does not block another's", async ({ server, organization }) => {
  const { email } = await createTestUser(server);
  const mail = await inviteMember(organization.admin, { email });
  await inviteMember((await createTestOrganization(server)).admin, { email });

  expect((await acceptInvitation(server, mail)).json().member.org_id).toBe(organization.id);
});

test('a former member returns under the same id, with only the invited locations', async ({
  server,
  organization,
}) => {
  const { admin, technician, warehouseId } = organization;
  await updateMember(admin, technician, { active: false });

  await acceptInvitation(
    server,
    await inviteMember(admin, { email: technician.email, location_ids: [warehouseId] }),
  );

  const locations = await organization.findRows('locations');
  expect(locations.filter((location) => location.assigned_member_ids.includes(technician.id))).toMatchObject([
    { id: warehouseId },
  ]);
});
