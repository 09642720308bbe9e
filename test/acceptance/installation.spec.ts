import { appendFile, cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect } from '@playwright/test';
import { startTestServer } from '../support/test-server';
import { addPartBySearch, getButton, signIn } from './support/actions';
import { test as baseTest, WEB_DIRECTORY } from './support/fixtures';

/** Serves a copy of the web build, so that a test can deploy an update. */
const test = baseTest.extend({
  server: [
    async ({}, provide) => {
      const webDirectory = await mkdtemp(join(tmpdir(), 'inventory-web-'));
      await cp(WEB_DIRECTORY, webDirectory, { recursive: true });
      const server = await startTestServer({ config: { webDirectory } });
      await provide(server);
      await server.stop();
      await rm(webDirectory, { recursive: true });
    },
    { scope: 'worker' },
  ],
});

test.use({ serviceWorkers: 'allow' });
test.describe.configure({ mode: 'default' });

async function installApp(page, member) {
  await signIn(page, member);
  await expect.poll(() => page.evaluate(() => navigator.serviceWorker.controller?.state)).toBe('activated');
}

test('the installed app opens and scans with no network', async ({ page, context, camera, organization }) => {
  await organization.createBin({ barcode: '482070001000' });
  await camera.showBarcode('482070001000');
  await installApp(page, organization.technician);
  await (await context.newCDPSession(page)).send('Network.clearBrowserCache');
  await context.setOffline(true);

  await page.goto('/issue');
  await getButton(page, 'Scan').click();

  await expect(getButton(page, 'Quantity 1')).toBeVisible();
});

test('an update keeps the draft', async ({ page, server, organization }) => {
  await organization.createBin();
  await installApp(page, organization.technician);
  await getButton(page, 'Issue').click();
  await addPartBySearch(page, 'PEX elbow');

  await appendFile(join(server.config.webDirectory, 'service-worker.js'), '\n// The next release');
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await Promise.all([page.waitForEvent('load'), getButton(page, 'Update').click()]);

  await expect(getButton(page, 'Quantity 1')).toBeVisible();
});

test('an update that was missed is offered again when the tab is shown', async ({
  page,
  server,
  organization,
}) => {
  await installApp(page, organization.technician);
  await appendFile(join(server.config.webDirectory, 'service-worker.js'), '\n// The next release');
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await expect(getButton(page, 'Update')).toBeVisible();
  await expect(getButton(page, 'Update')).toBeHidden();

  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));

  await expect(getButton(page, 'Update')).toBeVisible();
});

test('Chromium finds the app installable', async ({ page, context, organization }) => {
  await installApp(page, organization.technician);
  const session = await context.newCDPSession(page);

  const { installabilityErrors } = await session.send('Page.getInstallabilityErrors');

  expect(await session.send('Page.getAppManifest')).toMatchObject({
    errors: [],
    manifest: { display: 'kStandalone' },
  });
  // Every test context is incognito.
  expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);
});

test('the app asks for persistent storage', async ({ page, organization }) => {
  await page.addInitScript(() => {
    navigator.storage.persist = async () => (window.wasPersistRequested = true);
  });

  await signIn(page, organization.technician);

  expect(await page.evaluate(() => window.wasPersistRequested)).toBe(true);
});
