import { expect } from '@playwright/test';
import { buildIssue } from '../support/commands';
import { assignJob } from '../support/jobs';
import { buildKit } from '../support/kits';
import { createHeaterBin, issueUnits, readSerialNumbers } from '../support/serial-numbers';
import {
  addPartBySearch,
  chooseProperty,
  getButton,
  getField,
  getText,
  openDestination,
  signIn,
  signInAndOpen,
} from './support/actions';
import { test } from './support/fixtures';

const TODAYS_JOB = /^Unit 4B WO-7/;

async function createBins(organization, names) {
  const bins = [];
  for (const name of names) bins.push(await organization.createBin({ name, quantity: 20 }));
  return bins;
}

/** Counts the page's taps, keys and scrolls from now on. Returns a function that reads the counts. */
async function startCountingInput(page) {
  const counts = await page.evaluateHandle(() => {
    const eventCounts = { pointerdown: 0, keydown: 0, scroll: 0 };
    for (const type of Object.keys(eventCounts)) addEventListener(type, () => eventCounts[type]++, true);
    return eventCounts;
  });
  return () => counts.jsonValue();
}

/** Goes back online, and waits until the server has `lineCount` issued lines on job WO-7. */
async function expectSyncedToJob(page, organization, lineCount) {
  await page.context().setOffline(false);
  const findIssues = () => organization.findRows('issues', { job_number: 'WO-7' });
  await expect.poll(findIssues).toMatchObject([{ property_id: organization.propertyId }]);
  const [{ id: issue_id }] = await findIssues();
  expect(await organization.findRows('movements', { issue_id })).toHaveLength(lineCount);
}

test("three usual parts go onto today's job in 5 taps, offline", async ({ page, context, organization }) => {
  const names = ['Ball valve', 'Copper tee', 'PEX elbow'];
  for (const bin of await createBins(organization, names))
    await organization.technician.applyCommand(buildIssue(bin, 1));
  await assignJob(organization);
  await signIn(page, organization.technician);
  await context.setOffline(true);
  const readInputCounts = await startCountingInput(page);

  await getButton(page, TODAYS_JOB).click();
  for (const name of names) await getButton(page, new RegExp(`^${name} Shelf`)).click();
  await getButton(page, 'Issue 3 to Unit 4B').click();

  await expect(page.getByRole('status')).toContainText('Issued 3 to Unit 4B');
  expect(await readInputCounts()).toEqual({ pointerdown: 5, keydown: 0, scroll: 0 });
  await expectSyncedToJob(page, organization, 3);
});

test.describe('in the installed app', () => {
  test.use({ serviceWorkers: 'allow' });

  test('a 15-part install with a scanned serial number takes 5 taps, offline', async ({
    page,
    context,
    organization,
    camera,
  }) => {
    const fittingNames = Array.from({ length: 14 }, (_, index) => `Fitting ${index + 1}`);
    const bins = [await createHeaterBin(organization), ...(await createBins(organization, fittingNames))];
    const lines = bins.map(({ product_id }) => ({ product_id, qty: 1 }));
    await organization.manager.applyCommand(buildKit(undefined, { lines }));
    await assignJob(organization);
    await camera.showBarcode('Q412601873', 'code128');
    await signIn(page, organization.technician);
    // The barcode decoder comes from the service worker's cache.
    await expect.poll(() => page.evaluate(() => navigator.serviceWorker.controller?.state)).toBe('activated');
    await context.setOffline(true);
    const readInputCounts = await startCountingInput(page);

    await getButton(page, TODAYS_JOB).click();
    await getButton(page, 'Kits').click();
    await getButton(page, 'Water heater install 15 parts · all in Van 1').click();
    await getButton(page, 'Issue 15 to Unit 4B').click();
    await getButton(page.getByRole('dialog'), 'Issue 15 to Unit 4B').click();

    await expect(page.getByRole('status')).toContainText('Issued 15 to Unit 4B');
    expect(await readInputCounts()).toMatchObject({ pointerdown: 5, keydown: 0 });
    await expectSyncedToJob(page, organization, 15);
    expect(await readSerialNumbers(organization)).toEqual(['Q412601873']);
  });
});

test("a job opens with a colleague's parts, and leaves another draft as it was", async ({
  page,
  organization,
}) => {
  await organization.createBin();
  await assignJob(organization);
  const otherBin = await organization.createBin({ name: 'Ball valve', location_id: organization.otherVanId });
  await issueUnits(organization, otherBin, 2, [], { job_number: 'WO-7' });
  await signIn(page, organization.technician);
  await getButton(page, 'Issue').click();
  await addPartBySearch(page, 'PEX elbow');
  await getButton(page, 'Back').click();

  await getButton(page, TODAYS_JOB).click();
  await expect(getButton(page, 'Job WO-7 1 part so far: 2 × Ball valve')).toBeVisible();
  await expect(getButton(page, 'Add a part to issue')).toBeDisabled();

  await getButton(page, 'Unfinished issue 1 × 1/2 in. PEX elbow').click();
  await expect(getButton(page, 'Choose a property')).toBeDisabled();
  await expect(getButton(page, /^Job WO-7/)).toBeHidden();
});

test("a receipt photographed offline for today's job charges that job, with a serial number", async ({
  page,
  context,
  server,
  organization,
}) => {
  await createHeaterBin(organization);
  await assignJob(organization);
  server.receiptReader.reading = { lines: [{ description: 'Water heater', qty: 1, unit_cost: 640 }] };
  await signIn(page, organization.technician);
  await context.setOffline(true);
  await getButton(page, 'Scan a receipt for job WO-7').click();
  await getButton(page, 'Take photo').click();
  await getButton(page, 'Send receipt').click();

  await context.setOffline(false);
  await getButton(page, 'Accept 1 line, used at Unit 4B').click();
  await getField(page, 'Serial number').fill('Q41');
  await getButton(page, 'Add this serial number').click();
  await getButton(page.getByRole('dialog'), 'Accept 1 line, used at Unit 4B').click();

  await expectSyncedToJob(page, organization, 1);
  expect(await readSerialNumbers(organization)).toEqual(['Q41']);
});

test('a second trip is offered the job of the first', async ({ page, organization }) => {
  await issueUnits(organization, await organization.createBin(), 1, [], { job_number: 'WO-9' });
  await signInAndOpen(page, organization.technician, '/issue');
  await addPartBySearch(page, 'PEX elbow');
  await expect(page.getByRole('radio', { name: 'Unit 4B Job WO-9' })).toBeVisible();

  await chooseProperty(page, 'Unit 4B');
  await getButton(page, 'Put it on job WO-9').click();
  await getButton(page, 'Issue 1 to Unit 4B').click();

  await expect.poll(() => organization.findRows('issues', { job_number: 'WO-9' })).toHaveLength(2);
});

test('a serial number that was left for later is added, and then found', async ({ page, organization }) => {
  await createHeaterBin(organization);
  await signInAndOpen(page, organization.technician, '/issue');
  await addPartBySearch(page, 'Water heater');
  await chooseProperty(page, 'Unit 4B');
  await getButton(page, 'Issue 1 to Unit 4B').click();
  await getButton(page, 'Issue now, add it later').click();

  await getButton(page, '1 serial number to add').click();
  await getButton(page, /^Water heater.*1 serial number missing/).click();
  await getField(page, 'Serial number').fill('q41-2601');
  await getButton(page, 'Add this serial number').click();
  await getButton(page.getByRole('dialog'), 'Save serial numbers').click();
  await expect(getText(page, 'No serial number is missing')).toBeVisible();

  await getButton(page, 'Back').click();
  await openDestination(page, 'Search');
  await getField(page, 'Name, SKU or barcode').fill('2601');
  await getButton(page, /^Water heater Unit 4B.*Serial Q41-2601/).click();
  await expect(getText(page, 'Installed here')).toBeVisible();
});

test('a manager marks a part as serialized', async ({ page, organization }) => {
  const productId = await organization.createProduct();
  await signInAndOpen(page, organization.manager, `/products/${productId}/edit`);
  await page.getByRole('checkbox', { name: 'Has serial numbers' }).click();
  await getButton(page, 'Save part').click();

  await expect.poll(() => organization.getRow('products', productId)).toMatchObject({ is_serialized: true });
});

test('lowering an issue asks which unit goes back', async ({ page, organization }) => {
  const { issue_id } = await issueUnits(organization, await createHeaterBin(organization), 2, ['A1', 'B2']);
  await signInAndOpen(page, organization.technician, `/issues/correct?issue=${issue_id}`);

  await getButton(page, 'One less').click();
  await expect(getButton(page, 'Choose the unit that goes back')).toBeDisabled();
  await page.getByRole('checkbox', { name: 'A1' }).click();
  await getButton(page, 'Put back 1').click();

  await expect.poll(() => readSerialNumbers(organization)).toEqual(['B2']);
});

test('an issue is saved as a kit, which a manager extends with a part that the van lacks', async ({
  page,
  deskPage,
  organization,
}) => {
  const { issue_id } = await issueUnits(organization, await organization.createBin(), 2, []);
  await organization.createProduct({ name: 'Wax ring' });
  await signInAndOpen(page, organization.technician, `/issues/${issue_id}`);
  await getButton(page, 'Save as a kit').click();
  await getField(page, 'Name').fill('Toilet reset');
  await getButton(page, 'Save kit').click();
  await expect.poll(() => organization.findRows('kits')).toHaveLength(1);

  await signInAndOpen(deskPage, organization.manager, '/kits');
  await getButton(deskPage, /^Toilet reset/).click();
  await addPartBySearch(deskPage, 'Wax ring');
  await getButton(deskPage, 'Save kit of 2 parts').click();
  await expect(getButton(deskPage, /^Toilet reset 2 parts/)).toBeVisible();

  await page.goto('/issue');
  await getButton(page, 'Kits').click();
  await getButton(page, 'Toilet reset 2 parts · Van 1 is short of 1').click();
  await expect(getButton(page, 'Only 0 on hand: Wax ring')).toBeDisabled();
});
