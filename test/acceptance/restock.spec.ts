import { expect } from '@playwright/test';
import { findOrder, listActiveLines, LOW_BIN, proposeRestock } from '../support/orders';
import {
  addPartBySearch,
  enterQuantity,
  getButton,
  getField,
  getText,
  openDestination,
  signIn,
  signInAndOpen,
} from './support/actions';
import { test } from './support/fixtures';

async function openRestock(page, organization, member = organization.technician) {
  await signInAndOpen(page, member, `/restock?location=${organization.vanId}`);
  await expect(getButton(page, 'Propose Restock')).toBeVisible();
}

test('acceptance 3: a line for 8 is proposed, and running again adds no duplicate', async ({
  page,
  organization,
}) => {
  await organization.createBin(LOW_BIN);
  await openRestock(page, organization);

  await getButton(page, 'Propose Restock').click();
  await expect(getButton(page, /PEX elbow.* 8 each$/)).toBeVisible();
  await getButton(page, 'Back').click();
  await getButton(page, 'Propose Restock').click();

  await expect(page.getByRole('status')).toContainText('Nothing new to propose');
  await expect
    .poll(() => organization.findRows('command_results', { member_id: organization.technician.id }))
    .toHaveLength(2);
  expect(await listActiveLines(organization)).toMatchObject([{ qty_ordered: 8 }]);
});

test('one tap on Location Detail proposes its low bins', async ({ page, organization }) => {
  await organization.createBin(LOW_BIN);
  await signInAndOpen(page, organization.technician, `/locations/${organization.vanId}`);

  await getButton(page, 'Propose Restock').click();

  await expect(getButton(page, /^Van 1 · Restock proposal.* 1 part$/)).toBeVisible();
});

test('acceptance 4: a technician has no Approve button, and a manager approves', async ({
  page,
  deskPage,
  organization,
}) => {
  await organization.createBin(LOW_BIN);
  const proposal = await proposeRestock(organization);
  await openRestock(page, organization);
  await getButton(page, /Restock proposal/).click();
  await expect(getButton(page, /PEX elbow/)).toBeVisible();
  await expect(getButton(page, 'Approve')).toHaveCount(0);

  await signIn(deskPage, organization.manager);
  await openDestination(deskPage, 'Orders');
  await getButton(deskPage, 'Open the proposal of Van 1').click();
  await getButton(deskPage, 'Approve').click();

  await expect(getButton(deskPage, 'Mark as sent')).toBeVisible();
  expect(await organization.getRow('orders', proposal.id)).toMatchObject({
    status: 'approved',
    approved_by: organization.manager.id,
  });
});

test('an approved order appears in Receive Orders once it is marked as sent', async ({
  deskPage,
  organization,
}) => {
  await organization.createBin(LOW_BIN);
  const proposal = await proposeRestock(organization);
  await signInAndOpen(deskPage, organization.manager, `/orders?order=${proposal.id}`);

  await getButton(deskPage, 'Approve').click();
  await getButton(deskPage, 'Mark as sent').click();
  await getField(deskPage, 'Supplier or order number (optional)').fill('PO 77');
  await getButton(deskPage, 'Yes, it was sent').click();
  await openDestination(deskPage, /^Receive/);

  await expect(deskPage.getByRole('heading', { name: 'Receive Orders' })).toBeVisible();
  await expect(getButton(deskPage, /^Van 1 · PO 77/)).toBeVisible();
});

test("a proposal edited offline merges into the server's proposal and stays on screen", async ({
  page,
  context,
  organization,
}) => {
  await organization.createBin(LOW_BIN);
  await organization.createBin({ ...LOW_BIN, name: 'Wax ring' });
  await organization.createProduct({ name: 'Ball valve' });
  await openRestock(page, organization);
  await context.setOffline(true);

  await getButton(page, 'Propose Restock').click();
  await getButton(page, /PEX elbow/).click();
  await enterQuantity(page, '12');
  await getButton(page, 'Propose 12 each').click();
  await getButton(page, /Wax ring/).click();
  await getButton(page, 'Remove from proposal').click();
  await addPartBySearch(page, 'Ball valve');
  await getButton(page, 'Propose 1 each').click();
  const { id } = await proposeRestock(organization);
  await context.setOffline(false);

  await expect(getText(page, 'Pending')).toHaveCount(0);
  await expect(getButton(page, /PEX elbow.* 12 each$/)).toBeVisible();
  const { lines } = await findOrder(organization, { id });
  expect(lines.map((line) => line.qty_ordered).sort()).toEqual([1, 12]);
});

test('approving offline says that it needs a connection', async ({ page, context, organization }) => {
  await organization.createBin(LOW_BIN);
  await openRestock(page, organization, organization.manager);
  await context.setOffline(true);

  await getButton(page, 'Propose Restock').click();

  await expect(getButton(page, 'Needs a connection')).toBeDisabled();
});

test('a manager enters an external order', async ({ page, organization }) => {
  const bin = await organization.createBin();
  await openRestock(page, organization, organization.manager);

  await getButton(page, 'External order').click();
  await addPartBySearch(page, 'PEX elbow');
  await enterQuantity(page, '25');
  await getButton(page, 'Save order for Van 1').click();

  await expect(getButton(page, 'Receive this order')).toBeVisible();
  await expect
    .poll(() => findOrder(organization, { status: 'sent' }))
    .toMatchObject({ source: 'external', lines: [{ bin_id: bin.id, qty_ordered: 25 }] });
});

test("at desk size, a toast leaves a pane's main button uncovered", async ({ deskPage, organization }) => {
  await organization.createBin(LOW_BIN);
  await signInAndOpen(deskPage, organization.manager, `/locations/${organization.vanId}`);

  await getButton(deskPage, 'Propose Restock').click();

  const buttonBox = await getButton(deskPage, 'Approve').boundingBox();
  const toastBox = await deskPage.getByRole('status').boundingBox();
  expect(toastBox.y + toastBox.height).toBeLessThan(buttonBox.y);
});
