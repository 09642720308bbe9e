import { expect } from '@playwright/test';
import { inviteMember, listInvitations, takeMail } from '../support/accounts';
import { getButton, getField, getText, openDestination, signIn } from './support/actions';
import { test } from './support/fixtures';

async function openAdminScreen(page, { admin }, name) {
  await signIn(page, admin);
  await openDestination(page, 'Settings');
  await getButton(page, name).click();
}

test('a location is edited offline, and a duplicate name is refused', async ({
  page,
  context,
  organization,
}) => {
  await openAdminScreen(page, organization, 'Locations');
  await context.setOffline(true);
  await getButton(page, /^Van 1/).click();

  await getField(page, 'Name').fill('van 2');
  await expect(getButton(page, 'Another location has that name')).toBeDisabled();
  await getField(page, 'Name').fill('Van 7');
  await page.getByRole('checkbox', { name: 'Tess Technician' }).click();
  await page.getByRole('checkbox', { name: 'Otto Technician' }).click();
  await getButton(page, 'Save location').click();
  await expect(getButton(page, 'Van 7 Otto Technician Pending')).toBeVisible();
  await context.setOffline(false);

  await expect
    .poll(() => organization.getRow('locations', organization.vanId))
    .toMatchObject({ name: 'Van 7', assigned_member_ids: [organization.otherTechnician.id] });
});

test('an empty location is archived and restored', async ({ page, organization }) => {
  await openAdminScreen(page, organization, 'Locations');

  await getButton(page, /^Van 2/).click();
  await getButton(page, 'Archive location').click();
  await getButton(page.getByRole('dialog'), 'Archive location').click();
  await page.getByRole('radio', { name: 'Archived' }).click();
  await getButton(page, /^Van 2/).click();
  await getButton(page, 'Restore location').click();
  await getButton(page.getByRole('dialog'), 'Restore location').click();

  await expect(page.getByRole('status')).toContainText('Restored Van 2');
  expect((await organization.getRow('locations', organization.otherVanId)).archived).toBe(false);
});

test('an invitation is resent and canceled', async ({ page, server, organization }) => {
  const { email, code } = await inviteMember(organization.admin);
  await openAdminScreen(page, organization, 'Members');

  await getButton(page, /^Nia Newhire/).click();
  await getButton(page, 'Resend with a new code').click();
  expect((await takeMail(server.mailer, email)).code).not.toBe(code);
  await getButton(page, /^Nia Newhire/).click();
  await getButton(page, 'Cancel invitation').click();

  await expect(page.getByRole('status')).toContainText('Invitation cancelled');
  expect(await listInvitations(organization.admin)).toEqual([]);
});

test('a member is deactivated and reactivated', async ({ page, organization }) => {
  await openAdminScreen(page, organization, 'Members');
  await getButton(page, /^Tess Technician/).click();

  await getButton(page, 'Deactivate member').click();
  await getButton(page, 'Deactivate').click();
  await expect(getText(page, 'This member is deactivated')).toBeVisible();
  await getButton(page, 'Reactivate member').click();
  await getButton(page, 'Reactivate').click();

  await expect(getButton(page, 'Deactivate member')).toBeVisible();
});

test('the only admin can step down once there is another', async ({ page, organization }) => {
  await openAdminScreen(page, organization, 'Members');
  await getButton(page, /^Ada Admin/).click();
  await page.getByRole('checkbox', { name: 'Admin' }).click();
  await expect(getButton(page, 'Make someone else an admin first')).toBeDisabled();

  await getButton(page, 'Back').click();
  await getButton(page, /^Max Manager/).click();
  await page.getByRole('checkbox', { name: 'Admin' }).click();
  await getButton(page, 'Save member').click();
  await getButton(page, /^Ada Admin/).click();
  await getButton(page, 'Save member').click();

  await expect(page.getByRole('status')).toContainText('Saved Ada Admin');
  expect(await organization.findRows('members', { is_admin: true })).toMatchObject([
    { id: organization.manager.id },
  ]);
});

test('an abandoned edit is pointed out, and can be discarded', async ({ page, organization }) => {
  await openAdminScreen(page, organization, 'Members');
  await getButton(page, /^Max Manager/).click();
  await page.getByRole('checkbox', { name: 'Admin' }).click();
  await getButton(page, 'Back').click();

  await getButton(page, /^Max Manager/).click();
  await getButton(page, 'Discard changes').click();

  await expect(page.getByRole('checkbox', { name: 'Admin' })).not.toBeChecked();
});
