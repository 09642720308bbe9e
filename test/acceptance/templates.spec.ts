import { expect } from '@playwright/test';
import { createEmptyBins, saveTemplate } from '../support/templates';
import { getButton, getField, getText, signIn, signInAndOpen } from './support/actions';
import { test } from './support/fixtures';

test('a template is replaced, then removed, on a phone', async ({ page, organization }) => {
  await organization.createBin();
  await saveTemplate(organization);
  await organization.createBin({ code: 'B', name: 'Wax ring' });
  await signInAndOpen(page, organization.manager, '/templates');
  await getButton(page, 'Plumbing van 1 bin on 1 shelf').click();

  await getButton(page, 'Replace template').click();
  await getButton(page, 'Replace with 2 bins on 2 shelves').click();
  await expect(getText(page, 'Wax ring')).toBeVisible();

  await getButton(page, 'Remove template').click();
  await getButton(page.getByRole('dialog'), 'Remove template').click();
  await expect(getText(page, 'No templates yet')).toBeVisible();
});

test('an interrupted application continues with the locations that are left', async ({
  page,
  organization,
}) => {
  // With 300 bins, each location takes a command of its own.
  await createEmptyBins(organization, organization.vanId, 300);
  const template = await saveTemplate(organization);
  await signInAndOpen(page, organization.manager, `/templates/${template.id}/apply`);
  await getButton(page, 'All').click();
  await getButton(page, 'Preview 3 locations').click();
  await page
    .context()
    .route('**/sync/push', (route) =>
      route.request().postData().includes(organization.warehouseId) ? route.abort() : route.fallback(),
    );

  await getButton(page, 'Apply to 2 locations').click();
  await expect(page.getByRole('alert')).toContainText('what is left to do');
  await page.context().unroute('**/sync/push');
  await getButton(page, 'Apply to 1 location').click();

  await expect(getText(page, 'Applied to 1 location')).toBeVisible();
  expect(await organization.findRows('bins')).toHaveLength(900);
});

test('levels are typed down a column, past the rows that mount first', async ({ deskPage, organization }) => {
  await createEmptyBins(organization, organization.vanId, 60);
  await signInAndOpen(deskPage, organization.manager, `/levels?location=${organization.vanId}`);

  for (const size of [8, 18, 28, 38, 48])
    await getField(deskPage, new RegExp(`^Minimum of .* size ${size} `)).click();
  for (const key of ['3', 'Enter', ...'4.5', 'ArrowDown', '5']) await deskPage.keyboard.press(key);
  await getButton(deskPage, 'Save 3 bins').click();

  await expect
    .poll(async () =>
      (await organization.findRows('bins'))
        .map((bin) => bin.min_level)
        .sort()
        .slice(-4),
    )
    .toEqual([2, 3, 4.5, 5]);
});

test('"Set all" changes the filtered bins, and its edits survive a restart', async ({
  page,
  organization,
}) => {
  const elbowBin = await organization.createBin({ name: 'Elbow', min_level: 1, max_level: 3 });
  const ringBin = await organization.createBin({ name: 'Wax ring', min_level: 1 });
  await signInAndOpen(page, organization.manager, `/levels?location=${organization.vanId}`);
  await getField(page, 'Part or shelf').fill('elbow');
  await getButton(page, 'Set all').click();
  await getField(page, 'Minimum').fill('4');
  await getButton(page, 'Set 1 bin').click();
  await expect(page.getByRole('alert')).toHaveText('The maximum cannot be below the minimum');
  await expect(getButton(page, 'Check the levels of Elbow')).toBeDisabled();

  await page.reload();
  await getField(page, 'Maximum of Elbow on A').fill('9');
  await getButton(page, 'Save 1 bin').click();

  await expect
    .poll(() => organization.getRow('bins', elbowBin.id))
    .toMatchObject({ min_level: 4, max_level: 9, quantity: 5 });
  expect(await organization.getRow('bins', ringBin.id)).toEqual(ringBin);
});

test("a dismissed setup checklist is gone from the admin's other devices", async ({
  page,
  deskPage,
  organization,
}) => {
  await signIn(page, organization.admin);
  await signIn(deskPage, organization.admin);
  await expect(getText(deskPage, /^Get set up/)).toBeVisible();

  await getButton(page, 'Dismiss').click();

  await expect(getText(deskPage, /^Get set up/)).toBeHidden();
});
