import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import { TEST_PASSWORD } from '../../support/test-member';

/** A string matches the whole accessible name. */
export function getButton(scope, name) {
  return scope.getByRole('button', { name, exact: true });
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

/** Signs in and waits for Home. */
export async function signIn(page, member, password) {
  await page.goto('/');
  await submitSignIn(page, member, password);
  await expect(page.getByRole('navigation')).toBeVisible();
}

export async function signInAndOpen(page, member, path) {
  await signIn(page, member);
  await page.goto(path);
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
  await page.getByRole('dialog').getByRole('button', { name }).click();
}

export async function chooseProperty(page, label) {
  await getButton(page, 'Find or add a property').click();
  await page.getByRole('dialog').getByRole('button', { name: label }).click();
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
