import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { DEMO_MANAGER, DEMO_TECHNICIAN } from '../../dev/demo/company';
import { addPartBySearch, getButton, signIn, signInAndOpen, waitForScreen } from './support/actions';
import { test } from './support/demo-fixtures';
import { SMALL_PHONE_VIEWPORT } from './support/fixtures';
import { chooseFile } from './support/import-actions';
import {
  IMPORT_ROUTE,
  resolveRoute,
  SIGNED_IN_ROUTES,
  SIGNED_OUT_ROUTES,
  TECHNICIAN_ROUTES,
} from './support/screen-addresses';

test.describe.configure({ mode: 'default', timeout: 600_000 });

async function expectNoViolations(page, screenName) {
  await waitForScreen(page);
  // The default mode opens a second page per run, for cross-origin frames, which the app does not have.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  expect
    .soft(
      violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`),
      screenName,
    )
    .toEqual([]);
}

async function expectAccessibleRoutes(page, server, routes) {
  for (const route of routes) {
    await page.goto(await resolveRoute(server, route));
    await expectNoViolations(page, route);
    await expect.soft(page.getByRole('heading', { name: 'Not available' }), route).toBeHidden({ timeout: 1 });
  }
}

test.describe('on a small phone in the dark', () => {
  test.use({ viewport: SMALL_PHONE_VIEWPORT, colorScheme: 'dark' });

  test('axe finds no violation on the signed-out screens', async ({ page, server }) => {
    await expectAccessibleRoutes(page, server, [...SIGNED_OUT_ROUTES, '/get-app']);
  });

  test("axe finds no violation on a technician's screens", async ({ page, server }) => {
    await signIn(page, DEMO_TECHNICIAN);

    await expectAccessibleRoutes(page, server, TECHNICIAN_ROUTES);
  });

  test('axe finds no violation in the scanner and the sheets', async ({ page }) => {
    await signIn(page, DEMO_TECHNICIAN);
    await getButton(page, 'Issue').click();
    await addPartBySearch(page, 'PEX-EL-10');

    for (const buttonName of ['Search', 'Quantity 1', 'Find or add a property', 'Job', 'Kits']) {
      await getButton(page, buttonName).click();
      await expectNoViolations(page, buttonName);
      await getButton(page, 'Close').click();
    }
    await getButton(page, 'Scan').click();
    await expectNoViolations(page, 'Scan');
  });

  test('axe finds no violation in a sheet over another sheet', async ({ page }) => {
    await signInAndOpen(page, DEMO_TECHNICIAN, '/issue');
    await getButton(page, 'Find or add a property').click();

    await getButton(page.getByRole('dialog'), /New property/).click();

    await expectNoViolations(page, 'New property');
  });
});

test('axe finds no violation on any screen at desk size', async ({ deskPage, server }) => {
  await signIn(deskPage, DEMO_MANAGER);

  await expectAccessibleRoutes(
    deskPage,
    server,
    SIGNED_IN_ROUTES.filter((route) => route !== IMPORT_ROUTE),
  );
  await deskPage.goto('/import');
  await chooseFile(deskPage, { kind: 'properties', content: 'Label,Address\nUnit 9,210 Alder Court\n' });
  await expect(getButton(deskPage, /^Import \d/)).toBeVisible();
  await expectNoViolations(deskPage, IMPORT_ROUTE);
});
