import { expect } from '@playwright/test';
import {
  addPartBySearch,
  chooseProperty,
  enterQuantity,
  getButton,
  getText,
  issuePart,
  signIn,
  signInAndOpen,
  typeJobNumber,
} from './support/actions';
import { test } from './support/fixtures';

test('an issue of 6 takes 5 from one shelf and 1 from another', async ({ page, organization }) => {
  const { product_id } = await organization.createBin({ code: 'A', quantity: 5 });
  const secondBin = await organization.createBin({ code: 'B', product_id, quantity: 3 });
  await signInAndOpen(page, organization.technician, `/issue?product=${product_id}`);

  await enterQuantity(page, '6');
  await chooseProperty(page, 'Unit 4B');
  await expect(getText(page, '5 from A, 1 from B')).toBeVisible();
  await getButton(page, 'Issue 6 to Unit 4B').click();

  await expect.poll(() => organization.getQuantity(secondBin)).toBe(2);
});

test('"Issue this part" opens on the van that has it', async ({ page, organization }) => {
  const location_id = await organization.createLocation('Van 9', [organization.technician]);
  const { product_id } = await organization.createBin({ location_id, quantity: 5 });
  await signInAndOpen(page, organization.technician, `/products/${product_id}`);

  await getButton(page, 'Issue this part').click();

  await expect(getText(page, '5 each on hand')).toBeVisible();
});

test.describe('with an abandoned issue, a part opened from its bin', () => {
  test.beforeEach(async ({ page, organization }) => {
    await organization.createBin({ name: 'Wax ring' });
    await organization.createBin({ name: 'Cap' });
    await signIn(page, organization.technician);
    await getButton(page, 'Issue').click();
    await addPartBySearch(page, 'Wax ring');
    await chooseProperty(page, 'Unit 4B');
    await typeJobNumber(page, 'WO-7');
    await getButton(page, 'Back').click();
    await getButton(page, /^Van 1/).click();
    await getButton(page, /Cap/).click();
    await getButton(page, 'Issue').click();
    await expect(page.getByRole('dialog')).toContainText(/1 × Wax ring.*For Unit 4B.*Job WO-7/);
  });

  test('can start a new issue, which has nothing of the old one', async ({ page, organization }) => {
    await getButton(page, 'Start a new issue').click();
    await chooseProperty(page, 'Add property later');
    await getButton(page, 'Issue 1 with no property').click();

    await expect.poll(() => organization.findRows('issues')).toMatchObject([{ job_number: null }]);
  });

  test('can join the old issue', async ({ page }) => {
    await getButton(page, 'Continue that issue').click();

    await expect(getButton(page, 'Issue 2 to Unit 4B')).toBeVisible();
  });
});

test('Clear empties a transfer for good', async ({ page, organization }) => {
  await organization.createBin();
  await signIn(page, organization.technician);
  await getButton(page, 'Transfer').click();
  await addPartBySearch(page, 'PEX elbow');

  await getButton(page, 'Clear').click();
  await getButton(page, 'Clear form').click();
  await expect(getText(page, 'What are you moving?')).toBeVisible();
  await getButton(page, 'Back').click();
  await getButton(page, 'Transfer').click();

  await expect(getText(page, 'What are you moving?')).toBeVisible();
});

test("a transfer between one's own locations can be undone", async ({ page, organization }) => {
  const trailerId = await organization.createLocation('Trailer', [organization.technician]);
  const bin = await organization.createBin({ quantity: 5 });
  await signInAndOpen(page, organization.technician, `/transfer?bin=${bin.id}&to=${trailerId}`);
  await getButton(page, 'Transfer 1 to Trailer').click();

  await getButton(page, 'Undo').click();

  await expect.poll(() => organization.findRows('movements', { reason: 'mistake' })).toHaveLength(2);
  expect(await organization.getQuantity(bin)).toBe(5);
});

test("the last issue's Undo is not shown on the next issue", async ({ page, organization }) => {
  await organization.createBin();
  await signIn(page, organization.technician);
  await issuePart(page, 'PEX elbow', 1);

  await getButton(page, 'Issue').click();
  await addPartBySearch(page, 'PEX elbow');

  expect(await getButton(page, 'Undo').count()).toBe(0);
});

test("a bin's Transfer asks about an abandoned transfer", async ({ page, organization }) => {
  await organization.createBin({ name: 'Wax ring' });
  await organization.createBin({ name: 'Cap' });
  await signIn(page, organization.technician);
  await getButton(page, 'Transfer').click();
  await addPartBySearch(page, 'Wax ring');
  await getButton(page, 'Back').click();
  await getButton(page, /^Van 1/).click();
  await getButton(page, /Cap/).click();

  await getButton(page, 'Transfer').click();

  await expect(page.getByRole('dialog')).toContainText(/unfinished transfer.*1 × Wax ring/);
});
