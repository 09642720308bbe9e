import { expect } from '@playwright/test';
import { requestWithKey, startWebhookReceiver } from '../support/integrations';
import { getButton, getField, getText, signInAndOpen } from './support/actions';
import { test } from './support/fixtures';

test('an admin creates a key, uses it and revokes it', async ({ page, server, organization }) => {
  const putJob = async (key) =>
    (await requestWithKey(server, key, 'PUT', '/api/v1/jobs/7', { customer: 'Ana', address: '8 Elm St' }))
      .statusCode;
  await signInAndOpen(page, organization.admin, '/settings');
  await getText(page, 'Integrations').click();

  await getButton(page, 'New key').click();
  await getField(page, 'Name').fill('Zapier');
  await getButton(page, 'Create key').click();
  const key = await page.getByText(/^fti_/).textContent();
  await getButton(page, 'Done').click();
  expect(await putJob(key)).toBe(200);

  await getText(page, 'Zapier').click();
  await getButton(page, 'Revoke key').click();
  await expect(getText(page, 'Zapier')).toBeHidden();
  expect(await putJob(key)).toBe(401);
});

test('an admin sees that a private webhook address is refused', async ({ page, organization }) => {
  const receiver = await startWebhookReceiver();
  await signInAndOpen(page, organization.admin, '/admin/integrations');

  await getButton(page, 'Add an address').click();
  await getField(page, 'Address').fill(`https://127.0.0.1:${receiver.port}/`);
  await getButton(page, 'Save address').click();
  await expect(getText(page, 'The address is on a private network')).toBeVisible();

  await getField(page, 'Address').fill(`https://localhost:${receiver.port}/`);
  await getButton(page, 'Save address').click();
  await getButton(page, 'Send a test').click();
  await expect(page.getByRole('main')).toContainText(/private network\s*Failed/);
  receiver.stop();
  expect(receiver.connectionCount).toBe(0);
});
