import { expect } from '@playwright/test';
import { issueToJob, JOB, markBilled } from '../support/billing';
import { createReadReceipt } from '../support/receipts';
import { createHeaterBin, issueUnits } from '../support/serial-numbers';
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

test("a second trip's serial number is copied, and stays on its invoice", async ({
  deskPage: page,
  organization,
}) => {
  const bin = await createHeaterBin(organization, { sku: 'WH-1' });
  await issueUnits(organization, bin, 1, ['A1'], JOB);
  await markBilled(organization.manager, JOB, '1042');
  await issueUnits(organization, bin, 1, ['B2'], JOB);
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await signInAndOpen(page, organization.manager, '/billing');
  await page.getByRole('button', { name: /^Job WO-7/ }).click();

  await getButton(page, 'Copy').click();
  await expect(getButton(page, 'Copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(
    'WH-1\tWater heater (serial B2)\t1\t600\t600.00',
  );

  await markOnScreen(page, '1043', '$600.00');
  await page.getByRole('button', { name: /^Invoice 1043/ }).click();
  await expect(page.getByRole('dialog')).toContainText('Serial B2');
});

test('a job warns of parts at another property until the two are merged', async ({ page, organization }) => {
  const { manager, propertyId } = organization;
  const bin = await organization.createBin();
  const duplicate_property_id = await organization.createProperty('Ruiz house');
  await issueToJob(organization, bin, 1);
  await issueToJob(organization, bin, 1, { property_id: duplicate_property_id });
  await signInAndOpen(page, manager, '/billing');
  await page.getByRole('button', { name: /^Job WO-7/ }).click();
  await expect(getText(page, 'Parts were issued to Ruiz house')).toBeVisible();

  await manager.applyCommand({ kind: 'merge_properties', duplicate_property_id, property_id: propertyId });
  await page.reload();

  await expect(getButton(page, 'Mark billed')).toBeVisible();
  await expect(getText(page, 'Check before you bill')).toBeHidden();
});

test("a manager accepts a job's waiting receipt from To bill", async ({ deskPage: page, organization }) => {
  await issueToJob(organization, await organization.createBin({ unit_cost: 10 }), 1);
  const lines = [{ description: 'Expansion tank', qty: 1, unit_cost: 40 }];
  await createReadReceipt(organization, { lines }, { ...JOB, property_id: organization.propertyId });
  await signInAndOpen(page, organization.manager, '/billing');
  await page.getByRole('button', { name: /^Job WO-7/ }).click();

  await getButton(page, /^1 receipt is not accepted yet/).click();
  await getButton(page, /^Accept 1 line/).click();

  await expect(getButton(page, 'Show the latest')).toBeVisible();
  await expect(getText(page, 'Check before you bill')).toBeHidden();
  await getButton(page, 'Show the latest').click();
  await markOnScreen(page, '1042', '$50.00');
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
