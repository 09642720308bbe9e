import { expect } from '@playwright/test';
import { inviteMember, NEW_PASSWORD, takeMail } from '../support/accounts';
import { createTestUser } from '../support/test-organization';
import {
  getButton,
  getField,
  getText,
  issuePart,
  openDestination,
  signIn,
  submitSignIn,
} from './support/actions';
import { test } from './support/fixtures';

test('acceptance 11: a user with no organization is blocked, and no data loads', async ({ page, server }) => {
  const requestedUrls = [];
  page.on('request', (request) => requestedUrls.push(request.url()));
  await page.goto('/');

  await submitSignIn(page, await createTestUser(server));

  await expect(getText(page, 'Your account is not linked to an organization')).toBeVisible();
  expect(requestedUrls.filter((url) => url.includes('/sync/'))).toEqual([]);
});

test('a wrong password is reported', async ({ page, organization }) => {
  await page.goto('/');

  await submitSignIn(page, organization.technician, 'wrong password');

  await expect(getText(page, 'Wrong email or password')).toBeVisible();
});

test('an unreachable server is reported', async ({ page, context, organization }) => {
  await context.route('**/session', (route) => route.abort());
  await page.goto('/');

  await submitSignIn(page, organization.technician);

  await expect(getText(page, "Can't reach sign-in, try again")).toBeVisible();
});

test('a refused session returns to Sign-in', async ({ page, server, organization }) => {
  await signIn(page, organization.technician);

  await server.query('delete from sessions where member_id = $1', [organization.technician.id]);
  await page.reload();

  await expect(getText(page, 'Please sign in again')).toBeVisible();
});

test('sign-out warns about unsent work, which is sent at the next sign-in', async ({
  page,
  context,
  organization,
}) => {
  const bin = await organization.createBin({ quantity: 5 });
  await signIn(page, organization.technician);
  await context.setOffline(true);
  await issuePart(page, 'PEX elbow', 2);

  await openDestination(page, 'Settings');
  await getButton(page, 'Sign out').click();
  await expect(getText(page, /^1 change has not synced/)).toBeVisible();
  await getButton(page.getByRole('dialog'), 'Sign out').click();
  await expect(getButton(page, 'Sign in')).toBeVisible();
  await context.setOffline(false);
  await submitSignIn(page, organization.technician);

  await expect.poll(() => organization.getQuantity(bin)).toBe(3);
});

test('the password can be shown', async ({ page }) => {
  await page.goto('/');
  await expect(getField(page, 'Password')).toHaveJSProperty('type', 'password');

  await getButton(page, 'Show password').click();

  await expect(getField(page, 'Password')).toHaveJSProperty('type', 'text');
});

test('a forgotten password is reset with the mailed code, which ends signed in', async ({
  page,
  server,
  organization,
}) => {
  const { email } = organization.technician;
  await page.goto('/');
  await getField(page, 'Email').fill(email);

  await getButton(page, 'Forgot password?').click();
  await getButton(page, 'Email me a code').click();
  await getField(page, 'Code').fill((await takeMail(server.mailer, email)).code);
  await getField(page, 'New password').fill('short');
  await getButton(page, 'Save and sign in').click();
  await expect(getText(page, 'Use at least 12 characters')).toBeVisible();
  await getField(page, 'New password').fill(NEW_PASSWORD);
  await getButton(page, 'Save and sign in').click();

  await expect(getButton(page, 'Issue')).toBeVisible();
  await expect(page).toHaveURL('/');
});

test('a link opened while someone else is signed in asks before it switches accounts', async ({
  page,
  context,
  organization,
}) => {
  const { email, linkPath } = await inviteMember(organization.admin);
  await signIn(page, organization.technician);
  const linkPage = await context.newPage();

  await linkPage.goto(linkPath);
  await getButton(linkPage, 'Use here').click();
  await expect(linkPage.getByText(`The link is for ${email}`)).toBeVisible();
  await getButton(linkPage, 'Sign out and continue').click();
  await getField(linkPage, 'New password').fill(NEW_PASSWORD);
  await getButton(linkPage, 'Join and sign in').click();

  await expect(getText(linkPage, 'No locations assigned yet')).toBeVisible();
  await expect(linkPage).toHaveURL('/');
});

test('declining a link keeps the current member signed in', async ({ page, organization }) => {
  await signIn(page, organization.technician);
  await page.goto((await inviteMember(organization.admin)).linkPath);

  await getButton(page, 'Stay signed in').click();

  await expect(getButton(page, 'Issue')).toBeVisible();
  await expect(page).toHaveURL('/');
});
