import { expect } from '@playwright/test';
import {
  addPartBySearch,
  chooseProperty,
  enterQuantity,
  getButton,
  getField,
  getText,
  issuePart,
  signIn,
} from './support/actions';
import { test } from './support/fixtures';

test('acceptance 1: issuing 6 from a bin of 5 is blocked', async ({ page, organization }) => {
  await organization.createBin({ quantity: 5 });
  await signIn(page, organization.technician);

  await getButton(page, 'Issue').click();
  await addPartBySearch(page, 'PEX elbow');
  await enterQuantity(page, '6');
  await chooseProperty(page, 'Unit 4B');

  await expect(getButton(page, 'Only 5 on hand')).toBeDisabled();
});

test('acceptance 2: an issue lowers the bin and records its property', async ({ page, organization }) => {
  await organization.createBin({ quantity: 5 });
  await signIn(page, organization.technician);

  await issuePart(page, 'PEX elbow', 2);
  await getButton(page, /^Van 1/).click();

  await expect(getButton(page, /PEX elbow.* 3 each$/)).toBeVisible();
  await expect
    .poll(() => organization.findRows('movements', { type: 'issue' }))
    .toMatchObject([{ qty_delta: -2, property_id: organization.propertyId }]);
});

test('a double tap on Confirm issues once', async ({ page, organization }) => {
  const bin = await organization.createBin({ quantity: 5 });
  await signIn(page, organization.technician);
  await getButton(page, 'Issue').click();
  await addPartBySearch(page, 'PEX elbow');
  await chooseProperty(page, 'Unit 4B');

  await getButton(page, 'Issue 1 to Unit 4B').evaluate((button) => [button.click(), button.click()]);
  await expect(page.getByRole('status')).toBeVisible();
  await expect(getButton(page, /^\d+ pending$/)).toBeHidden();

  expect(await organization.getQuantity(bin)).toBe(4);
});

test('the second tap of a double tap does not press the next screen', async ({ page, organization }) => {
  await organization.createBin({ quantity: 5 });
  await signIn(page, organization.technician);
  await getButton(page, 'Issue').click();
  await addPartBySearch(page, 'PEX elbow');
  await chooseProperty(page, 'Unit 4B');
  await getButton(page, 'Quantity 1').click();

  // The sheet's button covers the one that confirms the issue.
  await getButton(page, 'Set to 1').dblclick({ delay: 50 });
  await getButton(page, 'One more').dblclick({ delay: 50 });

  await expect(getButton(page, 'Issue 3 to Unit 4B')).toBeVisible();
});

test('a shortage can be recorded as found without losing the draft', async ({ page, organization }) => {
  await organization.createProduct({ name: 'Wax ring' });
  await signIn(page, organization.technician);
  await getButton(page, 'Issue').click();
  await addPartBySearch(page, 'Wax ring');
  await chooseProperty(page, 'Unit 4B');
  await expect(getText(page, 'Record where the part came from, or remove it.')).toBeVisible();

  await getButton(page, 'Record as found').click();
  await getButton(page, 'Add 1 as found').click();
  await getButton(page, 'Issue 1 to Unit 4B').click();

  await expect
    .poll(() => organization.findRows('movements', { type: 'issue' }))
    .toMatchObject([{ qty_delta: -1 }]);
});

test('a property created offline can be issued to at once', async ({ page, context, organization }) => {
  await organization.createBin();
  await signIn(page, organization.technician);
  await context.setOffline(true);
  await getButton(page, 'Issue').click();
  await addPartBySearch(page, 'PEX elbow');

  await chooseProperty(page, 'New property');
  await getField(page, 'Label').fill('Lopez house');
  await getField(page, 'Address').fill('48 Juniper Lane');
  await getButton(page, 'Save property').click();
  await getButton(page, 'Issue 1 to Lopez house').click();
  await context.setOffline(false);

  await expect.poll(() => organization.findRows('issues')).toHaveLength(1);
  const [issue] = await organization.findRows('issues');
  expect(await organization.getRow('properties', issue.property_id)).toMatchObject({
    address_text: '48 Juniper Lane',
  });
});

test('a draft survives leaving the screen and a reload', async ({ page, organization }) => {
  await organization.createBin();
  await signIn(page, organization.technician);
  await getButton(page, 'Issue').click();
  await addPartBySearch(page, 'PEX elbow');
  await enterQuantity(page, '1.25');
  await getButton(page, 'Back').click();

  await page.reload();
  await getButton(page, 'Issue').click();

  await expect(getButton(page, 'Quantity 1.25')).toBeVisible();
});

test('a manual adjustment needs a reason, and "other" needs text', async ({ page, organization }) => {
  const bin = await organization.createBin({ quantity: 5 });
  await signIn(page, organization.technician);
  await getButton(page, /^Van 1/).click();
  await getButton(page, /PEX elbow/).click();
  await getButton(page, 'Adjust').click();

  await expect(getButton(page, 'Choose a reason')).toBeDisabled();
  await page.getByRole('radio', { name: 'Other' }).click();
  await expect(getButton(page, 'Say what happened')).toBeDisabled();
  await getField(page, 'What happened?').fill('Dropped in a drain');
  await getButton(page, 'Remove 1').click();

  await expect(getText(page, /Adjusted: other · Dropped in a drain/)).toBeVisible();
  await expect.poll(() => organization.getQuantity(bin)).toBe(4);
});
