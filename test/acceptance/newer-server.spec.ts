import { expect } from '@playwright/test';
import { DEMO_MANAGER, DEMO_TECHNICIAN } from '../../dev/demo/company';
import { getButton, signIn, signInAndOpen, waitForScreen } from './support/actions';
import { test } from './support/demo-fixtures';
import { resolveRoute } from './support/screen-addresses';

const ENUM_FIELD_PATTERN = /"(kind|type|status|source|match_source|mail_failure|resolution)":"\w+"/g;
const ROUTES = [
  '/',
  '/admin/locations',
  '/locations/[id]',
  '/movements',
  '/movements/[id]',
  '/orders/[id]',
  '/orders',
  '/receipts',
  '/receipts/[id]',
];

test.describe.configure({ mode: 'default' });

test('screens open although every kind and status is unknown', async ({ deskPage: page, server }) => {
  await page.route(/\/(sync\/pull|api\/(?!.*photos))/, async (route) => {
    const response = await route.fetch();
    await route.fulfill({
      json: JSON.parse((await response.text()).replace(ENUM_FIELD_PATTERN, '"$1":"from_next_year"')),
    });
  });
  await signIn(page, DEMO_MANAGER);

  for (const route of ROUTES) {
    await page.goto(await resolveRoute(server, route));
    await waitForScreen(page);

    await expect
      .soft(page.locator('body'), route)
      .not.toContainText(/Something went wrong|undefined|from_next_year/, { timeout: 1000 });
  }
  await page.unrouteAll({ behavior: 'ignoreErrors' });
});

test("Settings shows the app's version", async ({ page }) => {
  await signInAndOpen(page, DEMO_TECHNICIAN, '/settings');

  await expect(page.getByRole('main')).toContainText(/App version\d+\.\d+\.\d+/);
});

test('an app that is too old says that it must be updated', async ({ page }) => {
  await signInAndOpen(page, DEMO_TECHNICIAN, '/settings');
  await page.route('**/sync/**', (route) =>
    route.continue({ headers: { ...route.request().headers(), 'x-app-version': '0.1.0' } }),
  );

  await getButton(page, 'Sync now').click();

  await expect(page.getByText('Update the app to see the latest')).toBeVisible();
});
