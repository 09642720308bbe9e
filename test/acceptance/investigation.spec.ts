import { expect } from '@playwright/test';
import { buildAdjust } from '../support/commands';
import { createIssuedBin } from '../support/movement-commands';
import {
  addPartBySearch,
  chooseProperty,
  getButton,
  getField,
  getText,
  signIn,
  signInAndOpen,
  typeJobNumber,
} from './support/actions';
import { chooseFilter } from './support/filter-actions';
import { test } from './support/fixtures';
import { getTableRows } from './support/tables';

test('the filters and the selection survive Back and a reload', async ({ deskPage: page, organization }) => {
  await createIssuedBin(organization, { property_id: organization.propertyId, job_number: 'WO-7' });
  await createIssuedBin(organization);
  await signInAndOpen(page, organization.manager, '/movements');
  await chooseFilter(page, 'Person', 'Tess Technician');
  await chooseFilter(page, 'Property', 'Unit 4B');
  await getTableRows(page).filter({ hasText: 'Job WO-7' }).click();
  await getButton(page, /^Issue to Unit 4B/).click();
  await page.waitForURL(/\/issues\//);

  await page.goBack();
  await page.reload();

  await expect(getTableRows(page)).toHaveText([/Issued to Unit 4B/]);
  await expect(getText(page, 'WO-7')).toBeVisible();
});

test('a location and a part show the running balance on a phone', async ({ page, organization }) => {
  const { bin } = await createIssuedBin(organization);
  await organization.technician.applyCommand(buildAdjust(bin, 4));
  await signInAndOpen(page, organization.manager, '/movements');

  await chooseFilter(page, 'Location', 'Van 1');
  await chooseFilter(page, 'Part', 'PEX elbow');

  await expect(getText(page, /^\d+ left$/)).toHaveText(['6 left', '2 left', '5 left']);
});

test('filters that match nothing can be cleared', async ({ deskPage: page, organization }) => {
  await organization.createBin();
  await signInAndOpen(page, organization.manager, '/movements?type=write_off&job_number=1');

  await getButton(page, 'Clear filters').click();

  await expect(getTableRows(page)).toHaveCount(1);
});

test('a technician enters a job number and corrects it', async ({ page, organization }) => {
  await organization.createBin();
  await signIn(page, organization.technician);
  await getButton(page, 'Issue').click();
  await addPartBySearch(page, 'PEX elbow');
  await typeJobNumber(page, 'wo-17');
  await chooseProperty(page, 'Unit 4B');
  await getButton(page, 'Issue 1 to Unit 4B').click();

  await getButton(page, /PEX elbow.*Job WO-17/).click();
  await getButton(page, 'Correct').click();
  await getField(page, 'Job number (optional)').fill('WO-71');
  await getButton(page, 'Set job number to WO-71').click();

  await expect(getText(page, 'WO-71')).toBeVisible();
  await expect.poll(() => organization.findRows('issues')).toMatchObject([{ job_number: 'WO-71' }]);
});
