import { expect } from '@playwright/test';
import { generateEmail, NEW_PASSWORD, runAdminCommand, takeMail } from '../support/accounts';
import { addPartBySearch, getButton, getField, getText, openDestination } from './support/actions';
import { test } from './support/fixtures';

async function joinWithPassword(page) {
  await getField(page, 'New password').fill(NEW_PASSWORD);
  await getButton(page, 'Join and sign in').click();
}

test('acceptance 12: a company starts from nothing and issues its first part', async ({
  page: phonePage,
  deskPage,
  server,
}) => {
  test.slow();
  const adminEmail = `rae+${generateEmail()}`;
  const technicianEmail = generateEmail();
  const readBins = () =>
    server.query("select quantity from bins join organizations using (org_id) where name = 'Ridge Heating'");

  await test.step('the operator creates the organization', async () => {
    const result = await runAdminCommand(server.config.databaseUrl, 'create-organization', {
      name: 'Ridge Heating',
      'time-zone': 'America/Denver',
      currency: 'USD',
      'admin-name': 'Rae Ridge',
      'admin-email': adminEmail,
    });
    expect(result.exitCode).toBe(0);
  });

  await test.step("the admin accepts through the mail's link", async () => {
    await deskPage.goto((await takeMail(server.mailer, adminEmail)).linkPath);
    await joinWithPassword(deskPage);
    await expect(getText(deskPage, 'Add your first location')).toBeVisible();
  });

  await test.step('the admin adds a van and invites a technician', async () => {
    await getButton(deskPage, 'Add a location').click();
    await getField(deskPage, 'Name').fill('Van 1');
    await getButton(deskPage, 'Add Van 1').click();
    await expect(deskPage.getByRole('status')).toContainText('Added Van 1');
    await openDestination(deskPage, 'Settings');
    await getButton(deskPage, 'Members').click();
    await getButton(deskPage, 'Invite a member').click();
    await getField(deskPage, 'Name').fill('Nia Newhire');
    await getField(deskPage, 'Email').fill(technicianEmail);
    await getButton(deskPage, 'Send invitation').click();
    await expect(deskPage.getByRole('row', { name: /Nia Newhire.*Invited/ })).toBeVisible();
  });

  await test.step('the technician accepts by typing the code', async () => {
    const { code } = await takeMail(server.mailer, technicianEmail);
    await phonePage.goto('/');
    await getButton(phonePage, 'I have an invitation').click();
    await getField(phonePage, 'Code').fill(code.toLowerCase());
    await getField(phonePage, 'Email').fill(technicianEmail);
    await joinWithPassword(phonePage);
    await expect(getText(phonePage, 'No locations assigned yet')).toBeVisible();
  });

  await test.step('the admin assigns the van', async () => {
    await deskPage.reload();
    await deskPage.getByRole('row', { name: /Nia Newhire.*Active/ }).click();
    await deskPage.getByRole('checkbox', { name: 'Van 1' }).click();
    await getButton(deskPage, 'Save member').click();
    await expect(deskPage.getByRole('row', { name: /Nia Newhire.*Van 1/ })).toBeVisible();
  });

  await test.step('the admin adds a part and a bin with opening stock', async () => {
    await openDestination(deskPage, 'Manage');
    await getButton(deskPage.getByRole('main'), 'Parts').click();
    await getButton(deskPage, 'New part').click();
    await getField(deskPage, 'Name').fill('Wax ring');
    await getButton(deskPage, 'Save part').click();
    await getButton(deskPage, 'New bin').click();
    await getField(deskPage, 'Opening stock').fill('6');
    await getButton(deskPage, 'Add bin to Van 1').click();
    await expect.poll(readBins).toEqual([{ quantity: 6 }]);
  });

  await test.step('the technician issues the part', async () => {
    await phonePage.reload();
    await getButton(phonePage, 'Issue').click();
    await addPartBySearch(phonePage, 'Wax ring');
    await getButton(phonePage, 'Find or add a property').click();
    await getButton(phonePage, 'New property').click();
    await getField(phonePage, 'Label').fill('Unit 4B');
    await getButton(phonePage, 'Save property').click();
    await getButton(phonePage, 'Issue 1 to Unit 4B').click();
    await expect.poll(readBins).toEqual([{ quantity: 5 }]);
  });
});
