import { expect } from '@playwright/test';
import { issueToJob, markBilled } from '../support/billing';
import { downloadFile, getButton, getField, getText, signInAndOpen } from './support/actions';
import { test } from './support/fixtures';

async function markOnScreen(page, invoiceNumber, totalText) {
  await getButton(page, 'Mark billed').click();
  await getField(page, 'Invoice number').fill(invoiceNumber);
  await getButton(page, `Mark ${totalText} billed`).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

test('a manager bills a job, and then only what synced late', async ({ deskPage: page, organization }) => {
  const bin = await organization.createBin({ name: 'Ball valve', sku: 'BV-1', unit_cost: 10 });
  await issueToJob(organization, bin, 3);
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await signInAndOpen(page, organization.manager, '/billing');

  await test.step('set the markup', async () => {
    await getButton(page, 'Markup').click();
    await getField(page, 'Default markup (%)').fill('50');
    await getButton(page, 'Save').click();
    await page.getByRole('button', { name: /^Job WO-7.*\$45\.00/ }).click();
  });

  await test.step('copy the lines', async () => {
    await getButton(page, 'Copy').click();
    await expect(getButton(page, 'Copied')).toBeVisible();
    expect(await page.evaluate(() => navigator.clipboard.readText())).toBe('BV-1\tBall valve\t3\t15\t45.00');
  });

  await test.step('keep them during a late sync', async () => {
    await issueToJob(organization, bin, 1);
    await expect(getButton(page, 'Show the latest')).toBeVisible({ timeout: 45_000 });
    expect(String((await downloadFile(getButton(page, 'CSV'))).content)).toContain(
      'Ball valve,3,each,10,30,15,45',
    );
    await markOnScreen(page, '1042', '$45.00');
  });

  await test.step('bill the difference', async () => {
    await expect(getText(page, 'To bill: the difference')).toBeVisible();
    await markOnScreen(page, '1043', '$15.00');
    await expect(getText(page, 'Nothing to bill')).toBeVisible();
  });
});

test('a manager finds an invoice on a phone, and undoes its mark', async ({ page, organization }) => {
  await issueToJob(organization, await organization.createBin({ unit_cost: 10 }), 3);
  await markBilled(organization.manager, { job_number: 'WO-7' }, '1042');
  await signInAndOpen(page, organization.manager, '/billing');

  await page.getByRole('radio', { name: 'Billed' }).click();
  await getField(page, 'Invoice, job or property').fill('1042');
  await page.getByRole('button', { name: /^Job WO-7/ }).click();
  await page.getByRole('button', { name: /^Invoice 1042/ }).click();
  await getButton(page, 'Mark unbilled').click();
  await getButton(page.getByRole('dialog').last(), 'Mark unbilled').click();

  await expect(getButton(page, 'Mark billed')).toBeVisible();
});
