import { expect } from '@playwright/test';
import { buildCount, buildIssue } from '../support/commands';
import { getButton, getText, signInAndOpen } from './support/actions';
import { test } from './support/fixtures';
import { getTableRows } from './support/tables';

test('sorting and the total cover the movements that are not loaded', async ({
  deskPage: page,
  organization,
}) => {
  const bin = await organization.createBin({ quantity: 100 });
  await organization.technician.applyCommand(buildIssue(bin, 30));
  await organization.technician.pushCommands(Array.from({ length: 60 }, () => buildIssue(bin, 1)));
  await signInAndOpen(page, organization.manager, '/movements?type=issue');

  await page.getByRole('columnheader', { name: 'Value' }).click();

  await expect(getTableRows(page).first()).toContainText('−$60.00');
  await expect(page.getByRole('group', { name: 'Totals' })).toHaveText('Total −$180.0050 of 61 movements');
});

test("Home's issues with no property open together", async ({ deskPage: page, organization }) => {
  const bin = await organization.createBin();
  await organization.technician.pushCommands([buildIssue(bin, 1), buildIssue(bin, 2)]);
  await signInAndOpen(page, organization.manager, '/');

  await getButton(page, /^2 issues with no property/).click();

  await expect(page.getByRole('group', { name: 'Totals' })).toHaveText('Total −$6.002 movements');
});

test.describe('on a device in another time zone', () => {
  test.use({ timezoneId: 'Asia/Tokyo' });

  test("a movement's detail has the time of its row", async ({ page, organization }) => {
    await organization.createBin();
    await signInAndOpen(page, organization.manager, '/movements');
    const row = getButton(page, /PEX elbow/);
    const [listedTime] = (await row.innerText()).match(/\w+ \d+, \d{4}.* C[SD]T/);

    await row.click();

    await expect(getText(page, listedTime).first()).toBeVisible();
  });

  test("a rejection has the organization's time", async ({ page, organization }) => {
    await organization.technician.pushCommand(buildIssue(await organization.createBin({ quantity: 1 }), 2));

    await signInAndOpen(page, organization.manager, '/rejections');

    await expect(getButton(page, /Only 1 on hand.* C[SD]T/s)).toBeVisible();
  });

  test("a count's row and detail have the organization's time", async ({ page, organization }) => {
    const bin = await organization.createBin();
    await organization.technician.applyCommand(buildCount(bin, 1, new Date().toISOString()));
    await signInAndOpen(page, organization.manager, '/counts');

    await getButton(page, /^Van 1.* C[SD]T/).click();

    await expect(getText(page, /Technician.* C[SD]T$/)).toBeVisible();
  });
});
