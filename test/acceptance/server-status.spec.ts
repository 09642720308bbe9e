import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { checkPhotoFiles } from '@fti/server/features/receipts/missing-photos';
import { expect } from '@playwright/test';
import { createReadReceipt } from '../support/receipts';
import { getText, signInAndOpen } from './support/actions';
import { test } from './support/fixtures';

test('an admin sees why mail is failing, and what to do', async ({ page, server, organization }) => {
  await server.query("insert into mail_problems values ($1, 'login', now(), now())", [organization.id]);

  await signInAndOpen(page, organization.admin, '/settings');

  await expect(page.getByRole('alert')).toContainText('check the user and password');
});

test('an admin opens a receipt from the list of lost photos', async ({ page, server, organization }) => {
  const { id } = await createReadReceipt(organization, { vendor_text: 'Pipe Barn', lines: [] });
  await server.query("update receipts set reading_updated_at = now() - interval '8 days' where id = $1", [
    id,
  ]);
  await rm(join(server.config.dataDirectory, 'receipts', organization.id), { recursive: true });
  await checkPhotoFiles(server.services, server.app.log);
  await signInAndOpen(page, organization.admin, '/settings');

  await getText(page, '1 lost receipt photo').click();
  await getText(page, 'Pipe Barn').click();

  await expect(page).toHaveURL(`/receipts/${id}`);
});
