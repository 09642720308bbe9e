import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { expect } from '@playwright/test';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';
import { inviteMember, NEW_PASSWORD } from '../support/accounts';
import { startTestServer } from '../support/test-server';
import { getButton, getField, getText, signInAndOpen } from './support/actions';
import { test, WEB_DIRECTORY } from './support/fixtures';

const ANDROID_INSTALL_PATH = '/downloads/inventory.apk';

async function decodeBarcodes(image) {
  const wasmBinary = await readFile(
    createRequire(import.meta.url).resolve('zxing-wasm/reader/zxing_reader.wasm'),
  );
  prepareZXingModule({ overrides: { wasmBinary } });
  return (await readBarcodes(image)).map(({ text }) => text);
}

/** Presses "Open the app", and returns the link that the browser would hand to the phone. */
async function captureAppLink(page) {
  await page.evaluate(() =>
    navigation.addEventListener('navigate', (event) => {
      event.preventDefault();
      window.appLink = event.destination.url;
    }),
  );
  await getButton(page, 'Open the app').click();
  return page.evaluate(() => window.appLink);
}

test("an admin's QR code holds only the address of the install page, in the dark theme too", async ({
  page,
  organization,
}) => {
  await page.emulateMedia({ colorScheme: 'dark' });
  await signInAndOpen(page, organization.admin, '/settings');

  await getButton(page, 'Phone app').click();
  await expect(page.getByRole('img', { name: 'QR code' })).toBeVisible();

  expect(await decodeBarcodes(await page.screenshot())).toEqual(['http://127.0.0.1/get-app']);
});

test('an admin is told that no install address is set', async ({ page, organization }) => {
  await signInAndOpen(page, organization.admin, '/admin/phone-app');

  await expect(getText(page, 'No install address for Android or iPhone')).toBeVisible();
});

test('the install page leads to the install address that is set', async ({ page, server }) => {
  const androidInstallUrl = server.url + ANDROID_INSTALL_PATH;
  const installServer = await startTestServer({ config: { webDirectory: WEB_DIRECTORY, androidInstallUrl } });
  try {
    await page.goto(`${installServer.url}/get-app`);
    const popup = page.context().waitForEvent('page');

    await getButton(page, 'Install on Android').click();

    await expect(await popup).toHaveURL(androidInstallUrl);
    await expect(getButton(page, 'Install on iPhone')).toBeHidden();
  } finally {
    await installServer.stop();
  }
});

test("the install page opens the app with the server's address", async ({ page, server }) => {
  await page.goto('/get-app');

  expect(await captureAppLink(page)).toBe(
    `fieldinventory://sign-in?server=${encodeURIComponent(server.url)}`,
  );
});

test('a browser ignores the server that a link names', async ({ page, organization }) => {
  const { linkPath } = await inviteMember(organization.admin);
  await page.goto(linkPath.replace('#', '?server=127.0.0.1:1#'));

  await getField(page, 'New password').fill(NEW_PASSWORD);
  await getButton(page, 'Join and sign in').click();

  await expect(getText(page, 'No locations assigned yet')).toBeVisible();
});

test.describe("in a phone's browser", () => {
  test.use({ hasTouch: true, isMobile: true });

  test('an invitation opens the app with the server, the email and the code', async ({
    page,
    server,
    organization,
  }) => {
    const { email, code, linkPath } = await inviteMember(organization.admin);
    await page.goto(linkPath);

    expect(await captureAppLink(page)).toBe(
      `fieldinventory://accept-invitation?server=${encodeURIComponent(server.url)}#${encodeURIComponent(email)}:${code}`,
    );
  });

  test("no request holds an invitation's code", async ({ page, organization }) => {
    const { code, linkPath } = await inviteMember(organization.admin);
    const requests = [];
    page.on('request', (request) => requests.push([request.url(), request.headers(), request.postData()]));

    await page.goto(linkPath);
    await expect(page.getByText('No app yet?')).toBeVisible();

    expect(JSON.stringify(requests)).not.toContain(code);
  });
});
