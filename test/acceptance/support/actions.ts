import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import { TEST_PASSWORD } from '../../support/test-member';

/** A string matches the whole accessible name. */
export function getButton(scope, name) {
  return scope.getByRole('button', { name, exact: true });
}

export async function clickButtons(page, ...names) {
  for (const name of names) await getButton(page, name).click();
}

export function getField(scope, name) {
  return scope.getByRole('textbox', { name, exact: true });
}

/** Ignores the screens that stay mounted under the current one. */
export function getText(page, text) {
  return page
    .getByText(text, { exact: true })
    .filter({ visible: true })
    .and(page.locator(':not([aria-hidden="true"] *)'));
}

export async function submitSignIn(page, { email }, password = TEST_PASSWORD) {
  await getField(page, 'Email').fill(email);
  await getField(page, 'Password').fill(password);
  await getButton(page, 'Sign in').click();
}

/** Gives the browser the cookie and the stored session that the sign-in form would. */
async function storeSession(page, { email }, password) {
  const response = await page.request.post('/session', { data: { email, password } });
  const { member, expires_at } = await response.json();
  const session = { serverUrl: new URL(response.url()).origin, email, member, expiresAt: expires_at };
  await page.addInitScript(
    ({ json, markerKey }) => {
      // The script runs on every load, and must not undo a later sign-out.
      if (location.protocol !== 'http:' || localStorage.getItem(markerKey)) return;
      localStorage.setItem(markerKey, 'stored');
      localStorage.setItem('session', json);
    },
    { json: JSON.stringify(session), markerKey: randomUUID() },
  );
}

/** Opens `path` as `member`, and waits for the first download. */
export async function signInAndOpen(page, member, path, password = TEST_PASSWORD) {
  await storeSession(page, member, password);
  await page.goto(path);
  await page.getByRole('heading').filter({ hasNotText: 'Getting your stock' }).first().waitFor();
}

/** Opens Home as `member`. */
export function signIn(page, member, password) {
  return signInAndOpen(page, member, '/', password);
}

/** Clicks `button`, and returns the name and the bytes of the file that it downloads. */
export async function downloadFile(button) {
  const [download] = await Promise.all([button.page().waitForEvent('download'), button.click()]);
  return { name: download.suggestedFilename(), content: await readFile(await download.path()) };
}

/** Opens a tab on a phone, or a sidebar item at desk size. */
export function openDestination(page, name) {
  return page.getByRole('navigation').getByRole('button', { name }).click();
}

/** Adds a part through the Search button of the current form. */
export async function addPartBySearch(page, name) {
  await getButton(page.getByRole('main'), 'Search').click();
  await getField(page.getByRole('dialog'), 'Name, SKU or barcode').fill(name);
  await page.getByRole('dialog').getByRole('button', { name }).filter({ hasText: name }).click();
}

export async function chooseProperty(page, label) {
  await getButton(page, 'Find or add a property').click();
  await page.getByRole('dialog').getByRole('button', { name: label }).click();
}

export async function typeJobNumber(page, text) {
  await getButton(page, 'Job').click();
  await getField(page, 'Job number').fill(text);
  await getButton(page, /^Use job /).click();
}

/** Sets a stepper's quantity on the in-app keypad. */
export async function enterQuantity(page, text, stepper = page) {
  await getButton(stepper, /^Quantity /).click();
  for (const key of text)
    await getButton(page.getByRole('dialog'), key === '.' ? 'Decimal point' : key).click();
  await getButton(page, /^Set to /).click();
}

/** Goes from Home through Issue Parts to the toast. */
export async function issuePart(page, name, quantity) {
  await getButton(page, 'Issue').click();
  await addPartBySearch(page, name);
  await enterQuantity(page, String(quantity));
  await chooseProperty(page, 'Unit 4B');
  await getButton(page, `Issue ${quantity} to Unit 4B`).click();
  await expect(page.getByRole('status')).toContainText(`Issued ${quantity} to Unit 4B`);
}

/** Waits until the current screen has loaded its data. */
export async function waitForScreen(page) {
  await expect(page.getByRole('heading').first()).toBeVisible();
  await expect(
    page.locator('[role="progressbar"][aria-hidden="true"]').filter({ visible: true }),
  ).toHaveCount(0);
}
