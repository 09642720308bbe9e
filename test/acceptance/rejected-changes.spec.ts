import { expect } from '@playwright/test';
import { unassignVan } from '../support/assignments';
import { buildIssue } from '../support/commands';
import {
  addPartBySearch,
  chooseProperty,
  enterQuantity,
  getButton,
  getText,
  issuePart,
  signIn,
  signInAndOpen,
  submitSignIn,
} from './support/actions';
import { countBin, startCount } from './support/count-actions';
import { test } from './support/fixtures';

test('an issue and its offline correction reopen as their net result', async ({
  page,
  context,
  organization,
}) => {
  const caps = await organization.createBin({ name: 'Cap', quantity: 10 });
  const stop = await organization.createBin({ name: 'Angle stop', quantity: 1 });
  await signIn(page, organization.technician);
  await context.setOffline(true);
  await getButton(page, 'Issue').click();
  await addPartBySearch(page, 'Cap');
  await enterQuantity(page, '5');
  await addPartBySearch(page, 'Angle stop');
  await chooseProperty(page, 'Add property later');
  await getButton(page, 'Issue 6 with no property').click();
  await getButton(page, /^Cap/).click();
  await getButton(page, /^(Correct|Add property)/)
    .first()
    .click();
  await getButton(page, 'Quantity 5').click();
  await getButton(page.getByRole('dialog'), '2').click();
  await getButton(page, 'Set to 2').click();
  await getButton(page, /property/i)
    .first()
    .click();
  await getButton(page.getByRole('dialog'), /Unit 4B/).click();
  await getButton(page, 'Put back 3, set Unit 4B').click();
  await expect(page.getByRole('status')).toContainText('Put back 3');
  await organization.manager.applyCommand(buildIssue(stop, 1));
  await context.setOffline(false);

  await page.goto('/settings');
  await expect(getText(page, 'Rejected changes (1)')).toBeVisible();
  await getButton(page, 'Change and resend').click();
  await getButton(page.getByRole('group', { name: 'Angle stop' }), /^Remove/).click();
  await getButton(page, 'Issue 2 to Unit 4B').click();

  await expect
    .poll(() => organization.findRows('movements', { type: 'issue', bin_id: caps.id }))
    .toMatchObject([{ qty_delta: -2, property_id: organization.propertyId }]);
});

test.describe('a rejected issue of five parts, the last of which a colleague took', () => {
  test.beforeEach(async ({ page, organization }) => {
    const bins = [];
    for (const name of ['Cap', 'Tee', 'Elbow', 'Union', 'Angle stop'])
      bins.push(await organization.createBin({ name, quantity: 1 }));
    await organization.manager.applyCommand(buildIssue(bins[4], 1));
    const lines = bins.map(({ id }) => ({ bin_id: id, qty: 1 }));
    await organization.technician.pushCommand({
      kind: 'issue',
      property_id: organization.propertyId,
      job_number: 'WO-7',
      lines,
    });
    await signInAndOpen(page, organization.technician, '/settings');
  });

  test('names the short part and who took it', async ({ page }) => {
    await expect(page.getByRole('alert')).toContainText(/Only 0 on hand: Angle stop.*Max Manager issued 1/);
  });

  test('reopens in the order entered, scrolled to the short part', async ({ page }) => {
    await getButton(page, 'Change and resend').click();

    await expect(getButton(page, 'Record as found')).toBeInViewport({ ratio: 1 });
    await expect(getText(page, 'Angle stop')).toBeInViewport();
    await expect(page.getByRole('group').first()).toHaveAccessibleName('Cap');
    await expect(getText(page, 'Cap')).not.toBeInViewport();
  });

  test('sends the other four, and keeps the short part flagged', async ({ page, organization }) => {
    await getButton(page, 'Send the other 4').click();

    await expect
      .poll(() => organization.findRows('movements', { member_id: organization.technician.id }))
      .toHaveLength(4);
    await expect(getText(page, 'Issue 1 × Angle stop to Unit 4B')).toBeVisible();
  });

  test('lists what Discard drops', async ({ page }) => {
    await getButton(page, 'Discard').click();

    await expect(page.getByRole('dialog')).toContainText(
      /1 × Cap.*1 × Tee.*1 × Elbow.*1 × Union.*1 × Angle stop.*For Unit 4B.*Job WO-7/,
    );
  });
});

test('an issue that followed a rejected transfer says so, and can be sent after it', async ({
  page,
  context,
  organization,
}) => {
  const location_id = await organization.createLocation('Yard', [organization.technician], 'site');
  const yardBin = await organization.createBin({ location_id, quantity: 5 });
  await signInAndOpen(page, organization.technician, `/transfer?bin=${yardBin.id}&to=${organization.vanId}`);
  await context.route('**/sync/*', (route) => route.abort());
  await enterQuantity(page, '5');
  await getButton(page, 'Transfer 5 to Van 1').click();
  await issuePart(page, 'PEX elbow', 2);
  await organization.manager.applyCommand(buildIssue(yardBin, 1));
  await context.unroute('**/sync/*');
  await page.goto('/settings');
  await expect(getText(page, /^It was to come from “Transfer 5 × /)).toBeVisible();

  await getButton(page, 'Change and resend').first().click();
  await getButton(page, 'One less').click();
  await getButton(page, 'Transfer 4 to Van 1').click();
  await getButton(page, 'Send again').click();

  await expect
    .poll(() => organization.findRows('bins', { location_id: organization.vanId }))
    .toMatchObject([{ quantity: 2 }]);
});

test('a count that a reassignment interrupts is reported', async ({ page, organization }) => {
  await organization.createBin();
  await signIn(page, organization.technician);
  await startCount(page);
  await countBin(page, '4');
  await getButton(page, 'Back').click();
  await expect(getButton(page, 'Finish your count')).toBeVisible();

  await unassignVan(organization);

  await expect(getText(page, 'Your count of 1 bin is unfinished')).toBeVisible();
});

test('the admin sees the last sync, and the deactivated technician their unsent changes', async ({
  page,
  context,
  deskPage,
  organization,
}) => {
  const { admin, technician } = organization;
  await organization.createBin();
  await signIn(page, technician);
  await context.setOffline(true);
  await issuePart(page, 'PEX elbow', 1);
  await signInAndOpen(deskPage, admin, `/admin/members/${technician.id}`);
  await getButton(deskPage, 'Deactivate member').click();
  await expect(deskPage.getByRole('dialog')).toContainText('Their phone last synced around');
  await getButton(deskPage, 'Deactivate').click();
  await expect(getText(deskPage, 'This member is deactivated')).toBeVisible();

  await context.setOffline(false);
  await expect(getText(page, '1 change is still on this device')).toBeVisible();
  await getButton(page, 'Back to sign-in').click();
  await submitSignIn(page, technician);

  await expect(getText(page, 'Your account has been deactivated')).toBeVisible();
  await expect(getText(page, '1 change is still on this device')).toBeVisible();
});
