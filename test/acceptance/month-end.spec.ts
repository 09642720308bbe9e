import { expect } from '@playwright/test';
import { DateTime } from 'luxon';
import { readSheet } from 'read-excel-file/node';
import { buildAdjust, buildIssue } from '../support/commands';
import { downloadFile, getButton, getField, getText, signInAndOpen } from './support/actions';
import { chooseFilter } from './support/filter-actions';
import { test } from './support/fixtures';
import { getTableRows } from './support/tables';

/** Van 1 starts last month with 20 parts at $5, issues 3 at 23:30 on its last day, loses 2, and issues 1 today. */
async function recordLastMonth(organization) {
  const { manager, technician, vanId, propertyId } = organization;
  const monthStart = DateTime.now().setZone('America/Chicago').startOf('month');
  const dateBefore = (duration) => ({ occurred_at: monthStart.minus(duration).toISO() });
  const product_id = await organization.createProduct({ sku: '0017', unit_cost: 5 });
  const lines = [{ product_id, opening_qty: 20 }];
  await manager.applyCommand({ kind: 'set_bins', location_id: vanId, lines, ...dateBefore({ months: 2 }) });
  const [bin] = await organization.findRows('bins');
  const job = { property_id: propertyId, job_number: 'WO-7' };
  await technician.applyCommand(buildAdjust(bin, -2, { reason: 'lost', ...dateBefore({ days: 9 }) }));
  await technician.applyCommand(buildIssue(bin, 3, { ...job, ...dateBefore({ minutes: 30 }) }));
  await technician.applyCommand(buildIssue(bin, 1, job));
}

async function downloadReport(page, formatLabel) {
  await getButton(page, 'Download').click();
  const { content } = await downloadFile(page.getByRole('dialog').getByRole('button', { name: formatLabel }));
  await expect(page.getByRole('dialog')).toBeHidden();
  return content;
}

test("a manager closes last month's books", async ({ deskPage: page, organization }) => {
  await recordLastMonth(organization);
  await signInAndOpen(page, organization.manager, '/reporting');
  await chooseFilter(page, 'Dates', 'Last month');

  await test.step('total the parts of each job', async () => {
    await chooseFilter(page, 'Totals', 'By job');
    await expect(getTableRows(page)).toHaveText([/^WO-7.*\$15\.00$/]);
    expect(String(await downloadReport(page, 'CSV')).trim()).toBe('Job number,Cost\r\nWO-7,15');
  });

  await test.step('trace the loss to its adjustment and review it', async () => {
    await page.getByRole('radio', { name: 'Losses' }).click();
    await getTableRows(page)
      .filter({ hasText: /^Van 1.*\$10\.00/ })
      .click();
    await getTableRows(page).filter({ hasText: 'Adjusted: lost' }).click();
    await getButton(page, 'Mark reviewed').click();
    await getField(page, 'What did you find?').fill('<b>Left at a job</b>');
    await getButton(page, 'Save review').click();
    await expect(getText(page, '<b>Left at a job</b>')).toBeVisible();
    await expect(getTableRows(page)).toHaveText([/Reviewed/]);
    await page.goBack();
  });

  await test.step('value the stock', async () => {
    await page.getByRole('radio', { name: 'Stock value' }).click();
    await expect(getTableRows(page)).toHaveText([/^Van 1.*\$75\.00$/]);
  });

  await test.step('download the reconciliation', async () => {
    await page.getByRole('radio', { name: 'Reconciliation' }).click();
    await expect(page.getByRole('group', { name: 'Totals' })).toContainText('−$15.00Used value');
    await chooseFilter(page, 'Totals', 'Full detail');
    const [, ...rows] = await readSheet(await downloadReport(page, 'Excel'));
    const balances = [20, 0, 5, 15, 100, 0, 25, 0, 75];
    const flows = [0, 0, -3, 0, -2, 0, 0, 0, 0, -15, 0, -10, 0, 0];
    expect(rows).toEqual([['Van 1', '1/2 in. PEX elbow', '0017', 'each', ...balances, ...flows]]);
  });
});
