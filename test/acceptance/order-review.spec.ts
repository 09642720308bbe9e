import { expect } from '@playwright/test';
import { buildApproval, createSentOrder, listActiveLines, proposeRestock } from '../support/orders';
import { createApprovedLines, createSupplier } from '../support/purchasing';
import { addPartBySearch, getButton, getField, getText, signInAndOpen } from './support/actions';
import { test } from './support/fixtures';

/** A proposal for this bin is 13. */
const LOW_BIN = { quantity: 2, min_level: 3, max_level: 15 };

/** Creates a part for each of `names`, each with a supplier of its own, a part number and packs of 10. */
async function createSuppliedParts(organization, names) {
  const productIds = [];
  for (const name of names) {
    const product_id = await organization.createProduct({ name });
    await createSupplier(organization, [{ product_id, part_number: `${name}-1`, pack_size: 10 }], {
      name: `${name} Co`,
    });
    productIds.push(product_id);
  }
  return productIds;
}

async function openBulkEdit(page, organization) {
  await createSuppliedParts(organization, ['Elbow', 'Tee']);
  await signInAndOpen(page, organization.manager, '/suppliers');
  await getButton(page, /^All parts/).click();
  await page.getByRole('checkbox', { name: 'Select all 2 parts' }).click();
  await getButton(page, 'Set the supplier of 2 parts').click();
}

test('one tap updates a proposed line that an external order partly covers', async ({
  deskPage,
  organization,
}) => {
  const bin = await organization.createBin(LOW_BIN);
  await proposeRestock(organization);
  await createSentOrder(organization, [bin], 5);
  await signInAndOpen(deskPage, organization.manager, '/orders');
  await expect(getText(deskPage, '5 already on another order')).toBeVisible();

  await getButton(deskPage, 'Update to 8').click();

  await expect(getButton(deskPage, 'Approve 1 proposal · $16.00')).toBeVisible();
  await expect(deskPage.getByRole('dialog')).toHaveCount(0);
});

test('one tap removes an approved line whose bin was filled', async ({ page, organization }) => {
  const bin = await organization.createBin(LOW_BIN);
  await organization.manager.pushCommands([
    buildApproval(await proposeRestock(organization)),
    { kind: 'adjust', bin_id: bin.id, qty_delta: 13, reason: 'found' },
  ]);
  await signInAndOpen(page, organization.manager, '/orders?stage=send');

  await getButton(page, 'Remove').click();

  await expect(getText(page, 'Nothing is waiting to be ordered')).toBeVisible();
});

test('a part added to an emptied proposal starts a new one', async ({ page, organization }) => {
  await organization.createBin(LOW_BIN);
  const product_id = await organization.createProduct({ name: 'Ball valve' });
  const { id } = await proposeRestock(organization);
  await signInAndOpen(page, organization.technician, `/orders/${id}`);
  await getButton(page, /PEX elbow/).click();
  await getButton(page, 'Remove from proposal').click();
  await expect(getText(page, 'Emptied')).toBeVisible();

  await addPartBySearch(page, 'Ball valve');
  await getButton(page, 'Propose 1 each').click();

  await expect(getText(page, 'Proposed')).toBeVisible();
  await expect.poll(() => listActiveLines(organization)).toMatchObject([{ product_id }]);
});

test('three purchase orders are mailed though the page closes after Send now', async ({
  deskPage,
  organization,
}) => {
  const productIds = await createSuppliedParts(organization, ['Elbow', 'Tee', 'Valve']);
  await createApprovedLines(
    organization,
    productIds.map((product_id) => ({ product_id, qty: 10 })),
  );
  await signInAndOpen(deskPage, organization.manager, '/orders?stage=send');
  await getButton(deskPage, 'Email 3 purchase orders').click();

  await Promise.all([deskPage.waitForResponse('**/sync/push'), getButton(deskPage, 'Send now').click()]);
  await deskPage.close();

  await expect.poll(() => organization.findRows('purchase_orders', { status: 'sent' })).toHaveLength(3);
});

test("Enter on a pack size keeps each part's supplier and part number", async ({
  deskPage,
  organization,
}) => {
  await openBulkEdit(deskPage, organization);

  await getField(deskPage, 'Units in a pack (optional)').fill('25');
  await deskPage.keyboard.press('Enter');

  await expect(getText(deskPage, /Elbow Co · their no\. Elbow-1 · pack of 25$/)).toBeVisible();
  await expect(getText(deskPage, /Tee Co · their no\. Tee-1 · pack of 25$/)).toBeVisible();
});

test("moving parts to another supplier asks before it erases the old one's numbers", async ({
  page,
  organization,
}) => {
  await openBulkEdit(page, organization);
  await getButton(page, /^Choose a supplier Or/).click();
  await getButton(page.getByRole('dialog', { name: 'Buy from' }), /^Tee Co/).click();

  await getButton(page, 'Save 2 parts').click();
  await getButton(page, 'Erase 1 part number and save').click();

  await expect(page.getByRole('checkbox', { name: /^Elbow .* Tee Co · pack of 10$/ })).toBeVisible();
});
