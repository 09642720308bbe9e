import { expect } from '@playwright/test';
import { createTestUser } from '../support/test-organization';
import { getButton, getText, issuePart, openDestination, signIn, submitSignIn } from './support/actions';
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
