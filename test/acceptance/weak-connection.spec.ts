import { expect } from '@playwright/test';
import { createProducts } from '../support/catalog';
import { getButton, getText, issuePart, openDestination, signIn } from './support/actions';
import { test } from './support/fixtures';
import { triggerScanner } from './support/keyboard-scanner';

/** Signs in with a catalog whose pages after the first wait. Returns the function that lets them through. */
async function signInWithHeldCatalog(page, organization) {
  await createProducts(organization, 600);
  await organization.createProduct({ name: 'Wax ring', barcode: 'WAX-777' });
  let releasePages;
  const isReleased = new Promise((resolve) => (releasePages = resolve));
  let pageCount = 0;
  await page.route('**/sync/catalog?*', async (route) => {
    if (pageCount++ > 0) await isReleased;
    await route.continue();
  });
  await signIn(page, organization.technician);
  await expect(getText(page, /^Getting the catalog, 8\d%/)).toBeVisible();
  return releasePages;
}

test("the van's parts can be issued while the catalog is on its way", async ({ page, organization }) => {
  const bin = await organization.createBin({ quantity: 5 });
  await signInWithHeldCatalog(page, organization);

  await issuePart(page, '1/2 in. PEX elbow', '2');

  await expect.poll(() => organization.getQuantity(bin)).toBe(3);
});

test('a part that has not arrived is not called unknown, and appears when it does', async ({
  page,
  organization,
}) => {
  const releasePages = await signInWithHeldCatalog(page, organization);
  await openDestination(page, 'Search');
  await page.getByRole('textbox').fill('wax ring');
  await expect(getText(page, 'Not on this device yet')).toBeVisible();

  releasePages();

  await expect(getText(page, 'Wax ring')).toBeVisible();
  await expect(getText(page, /^Getting the catalog/)).toBeHidden();
});

test('a barcode that has not arrived is not called unknown', async ({ page, organization }) => {
  await signInWithHeldCatalog(page, organization);
  await getButton(page, 'Issue').click();
  await expect(getButton(page, 'Search')).toBeVisible();

  await triggerScanner(page, 'WAX-777');

  await expect(getText(page, 'Not on this device yet')).toBeVisible();
});

test('an issue on which the server fails is flagged, and can be resent', async ({ page, organization }) => {
  const bin = await organization.createBin({ quantity: 5 });
  await signIn(page, organization.technician);
  await page.route('**/sync/push', (route) =>
    route.request().postData().includes('"issue"') ? route.fulfill({ status: 500 }) : route.continue(),
  );
  await issuePart(page, '1/2 in. PEX elbow', '2');
  await expect(getText(page, /^The server failed\./)).toBeVisible();
  await getButton(page, 'Resolve').click();
  await expect(getText(page, 'The server failed each time this change was sent')).toBeVisible();
  await page.unroute('**/sync/push');

  await getButton(page, 'Change and resend').click();
  await getButton(page, 'Issue 2 to Unit 4B').click();

  await expect.poll(() => organization.getQuantity(bin)).toBe(3);
});
