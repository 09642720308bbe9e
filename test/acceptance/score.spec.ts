import { expect } from '@playwright/test';
import { buildAdjust, buildCount, buildIssue } from '../support/commands';
import { waitForScore } from '../support/scores';
import { createEmptyOrganization } from '../support/test-organization';
import { getButton, getText, signIn, signInAndOpen } from './support/actions';
import { test } from './support/fixtures';
import { getTableRows } from './support/tables';

test('an admin of an empty organization sees "Add your first location"', async ({ page, server }) => {
  await signIn(page, (await createEmptyOrganization(server)).admin);

  await expect(getText(page, 'Add your first location')).toBeVisible();
});

test('a manager who is not an admin sees "No locations assigned yet"', async ({ page, server }) => {
  await signIn(page, (await createEmptyOrganization(server)).manager);

  await expect(getText(page, 'No locations assigned yet')).toBeVisible();
});

test("a synced loss moves its van to the top of a manager's open Home", async ({
  deskPage,
  organization,
}) => {
  const bin = await organization.createBin({ location_id: organization.otherVanId, quantity: 131 });
  await signIn(deskPage, organization.manager);
  await expect(getTableRows(deskPage).first()).toHaveText(/Van 1/);

  await organization.otherTechnician.applyCommand(buildAdjust(bin, -31));

  await expect(getTableRows(deskPage).first()).toHaveText(/^69PoorNot countedVan 2.*Adjustments −31/);
});

test('a penalty lists its record with the remedy, and opens it', async ({ page, organization }) => {
  const issueId = await organization.technician.applyCommand(buildIssue(await organization.createBin(), 1));
  await signIn(page, organization.manager);
  await getButton(page, /Van 1/).click();

  await getButton(page, '−3 Issues').click();
  await getButton(page, /No property.*Add the property to clear it Drops off/).click();

  await expect(page).toHaveURL(`/issues/${issueId}`);
});

test('a technician reads the explanation offline', async ({ page, context, server, organization }) => {
  const bin = await organization.createBin({ quantity: 11 });
  await organization.technician.applyCommand(buildAdjust(bin, -1, { reason: 'lost' }));
  await waitForScore(server, organization);
  await signIn(page, organization.technician);
  await context.setOffline(true);

  await getButton(page, /^Van 1/).click();
  await getButton(page, '−10 Adjustments').click();

  await expect(getButton(page, /Lost: −1, worth \$2\.00.*−10 points/)).toBeVisible();
  await expect(getText(page, 'Estimated from what is on this device')).toBeVisible();
});

test('a manager who was offline gets the records on reconnecting', async ({
  page,
  context,
  organization,
}) => {
  await signIn(page, organization.manager);
  await getButton(page, /Van 1/).click();
  await context.setOffline(true);
  await getButton(page, '0 Receipts').click();
  await expect(getText(page, 'Could not load the records')).toBeVisible();

  await context.setOffline(false);

  await expect(getText(page, 'No points lost here')).toBeVisible();
});

test("each of Location Detail's actions opens with its location", async ({ page, organization }) => {
  const paths = {
    Count: '/count',
    Transfer: '/transfer',
    'Propose Restock': '/orders',
    'New bin': '/bins/new',
  };
  await signIn(page, organization.manager);
  await getButton(page, /Van 2/).click();

  for (const [label, path] of Object.entries(paths)) {
    await getButton(page, label).click();
    await expect(page).toHaveURL(`${path}?location=${organization.otherVanId}`);
    await page.goto(`/locations/${organization.otherVanId}`);
  }
});

test('a technician has no New bin button', async ({ page, organization }) => {
  await signIn(page, organization.technician);

  await getButton(page, /^Van 1/).click();

  await expect(getButton(page, 'Propose Restock')).toBeVisible();
  await expect(getButton(page, 'New bin')).toBeHidden();
});

test('a technician opens the count behind a variance, offline', async ({
  page,
  context,
  server,
  organization,
}) => {
  const bin = await organization.createBin({ quantity: 12 });
  await organization.technician.applyCommand(buildCount(bin, 10, server.clock.now().toISOString()));
  await signInAndOpen(page, organization.technician, `/locations/${organization.vanId}/score`);
  await context.setOffline(true);

  await getButton(page, /Count variance: −2, worth \$4\.00/).click();

  await expect(getText(page, 'Count of Van 1')).toBeVisible();
  await expect(getButton(page, /PEX elbow.*−2/)).toBeVisible();
  await expect(getText(page, 'Mark as opening stock')).toBeHidden();
});

test('empty locations are left out of the average, and say that they were not counted', async ({
  deskPage,
  server,
  organization,
}) => {
  const bin = await organization.createBin({ quantity: 12 });
  await organization.technician.applyCommand(buildAdjust(bin, -2));
  await waitForScore(server, organization);

  await signIn(deskPage, organization.manager);

  await expect(getTableRows(deskPage)).toHaveText([
    /^80FairNot countedVan 1/,
    /^100EmptyNot countedVan 2/,
    /^100EmptyNot countedWarehouse/,
  ]);
  await expect(deskPage.getByRole('main')).toContainText('Average score80Fair');
  await expect(getText(deskPage, '1 fair · 2 empty')).toBeVisible();
});
