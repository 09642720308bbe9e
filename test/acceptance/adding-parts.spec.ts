import { expect } from '@playwright/test';
import { buildIssue } from '../support/commands';
import { getButton, getField, getText, signIn, signInAndOpen } from './support/actions';
import { test as baseTest } from './support/fixtures';

/** The technician usually issues the elbow, last to Unit 4B. */
const test = baseTest.extend({
  bins: [
    async ({ organization }, provide) => {
      const bins = {};
      for (const name of ['PEX elbow', 'Wax ring', 'Ball valve', 'Gate valve'])
        bins[name] = await organization.createBin({ name, quantity: 9 });
      await organization.technician.applyCommand(
        buildIssue(bins['PEX elbow'], 1, { property_id: organization.propertyId }),
      );
      await provide(bins);
    },
    { auto: true },
  ],
});

/** Returns a function that gives the number of taps since this call. */
async function startTapCounter(page) {
  await page.evaluate(() => {
    window.tapCount = 0;
    addEventListener('pointerdown', () => window.tapCount++, true);
  });
  return () => page.evaluate(() => window.tapCount);
}

async function confirmIssue(page, quantity) {
  await page.getByRole('radio', { name: /Unit 4B/ }).click();
  await getButton(page, `Issue ${quantity} to Unit 4B`).click();
  await expect(page.getByRole('status')).toContainText(`Issued ${quantity} to Unit 4B`);
}

/** Types `query` into whatever has the focus, and taps the result's row, or its plus button. */
async function searchAndTap(page, query, buttonName) {
  await expect(getField(page, 'Name, SKU or barcode')).toBeFocused();
  await page.keyboard.type(query, { delay: 60 });
  await expect(getField(page, 'Name, SKU or barcode')).toHaveValue(query);
  await getButton(page.getByRole('dialog'), buttonName).click();
}

test('a usual part is issued from Home in 4 taps', async ({ page, organization, bins }) => {
  await signIn(page, organization.technician);
  const getTapCount = await startTapCounter(page);

  await getButton(page, 'Issue').click();
  await getButton(page, /^PEX elbow Shelf A · 8 each on hand/).click();
  await confirmIssue(page, 1);

  expect(await getTapCount()).toBe(4);
  await expect.poll(() => organization.getQuantity(bins['PEX elbow'])).toBe(7);
});

test('one searched part is issued from Home in 5 taps', async ({ page, organization }) => {
  await signIn(page, organization.technician);
  const getTapCount = await startTapCounter(page);

  await getButton(page, 'Issue').click();
  await getButton(page, 'Search').click();
  await searchAndTap(page, 'wax', /^Wax ring/);
  await confirmIssue(page, 1);

  expect(await getTapCount()).toBe(5);
});

test('each further part in a search costs one tap', async ({ page, organization, bins }) => {
  await signIn(page, organization.technician);
  const getTapCount = await startTapCounter(page);

  await getButton(page, 'Issue').click();
  await getButton(page, 'Search').click();
  await searchAndTap(page, 'wax', /^Add Wax ring/);
  await searchAndTap(page, 'valve', /^Add Ball valve/);
  await getButton(page.getByRole('dialog'), /^Gate valve/).click();
  await confirmIssue(page, 3);

  expect(await getTapCount()).toBe(7);
  const getQuantities = () => Promise.all(Object.values(bins).map((bin) => organization.getQuantity(bin)));
  await expect.poll(getQuantities).toEqual([8, 8, 8, 8]);
});

test('a usual part that is added leaves the suggestions, and the others stay', async ({
  page,
  organization,
}) => {
  await signInAndOpen(page, organization.technician, '/issue');

  await getButton(page, /^PEX elbow Shelf/).click();

  await expect(getText(page, 'Your usual parts')).toBeHidden();
  await expect(getButton(page, / Shelf A · /)).toHaveCount(3);
});

for (const path of ['/issue', '/transfer', '/orders/new']) {
  test(`the search of ${path} counts what it adds, until Done`, async ({ page, organization }) => {
    await signInAndOpen(page, organization.manager, path);
    await getButton(page, 'Search').click();

    await searchAndTap(page, 'wax', 'Add Wax ring and keep searching');
    await getButton(page, 'Add Wax ring and keep searching, 1 added').click();
    await getButton(page, 'Done').click();

    await expect(getButton(page, 'Quantity 2')).toBeVisible();
  });
}
