import { expect } from '@playwright/test';
import { loadVan } from '../support/handovers';
import { buildApproval, findOrder } from '../support/orders';
import { readRequests } from '../support/requests';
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

function createCapacitors(organization, location_id, quantity) {
  return organization.createBin({ location_id, quantity, name: 'Run capacitor', unit_cost: 12 });
}

test('a technician sees who has a part once an admin shares it, and requests it offline for today', async ({
  page,
  context,
  deskPage,
  organization,
}) => {
  const { admin, technician, otherVanId } = organization;
  await createCapacitors(organization, otherVanId, 8);
  await signInAndOpen(deskPage, admin, `/admin/locations/${otherVanId}`);
  await deskPage.getByRole('checkbox', { name: /^Share its stock/ }).click();
  await getButton(deskPage, 'Save location').click();
  await expect.poll(async () => (await organization.getRow('locations', otherVanId)).shares_stock).toBe(true);
  await signIn(page, technician);

  await openDestination(page, 'Search');
  await getField(page, 'Name, SKU or barcode').fill('capacitor');
  await getButton(page, /^Run capacitor.*None in your locations/).click();
  for (const text of ['None in your locations', 'Van 2', 'Otto Technician', '8'])
    await expect(getText(page, text)).toBeVisible();
  await context.setOffline(true);
  await getButton(page, 'Request this part').click();
  await getButton(page, 'One more').click();
  await getButton(page, 'Job (optional)').click();
  await getField(page, 'Job number').fill('j-17');
  await getButton(page, 'Use job J-17').click();
  await page.getByRole('checkbox', { name: /^Needed today/ }).click();
  await getButton(page, 'Request 2 for Van 1').click();
  await expect(getButton(page, /^2 × Run capacitor.*Asked.*Pending/)).toBeVisible();
  await expect(getText(page, 'Connect to see which of them have it.')).toBeVisible();
  await context.setOffline(false);
  await expect.poll(() => readRequests(organization)).toMatchObject([{ qty: 2, is_urgent: true }]);

  await deskPage.goto('/orders');
  await expect(getText(deskPage, '2 requested by Tess Technician · Job J-17')).toBeVisible();
  await openDestination(deskPage, 'Home');
  await expect(getButton(deskPage, /^Needed today: 2 × Run capacitor/)).toBeVisible();
  await admin.applyCommand(buildApproval(await findOrder(organization, { status: 'proposed' })));
  await page.goto('/');
  await expect(getButton(page, /^Requested 2 × Run capacitor.*Approved/)).toBeVisible();
});

test('a shortage leads to a request for the rest, which a manager declines with a reason', async ({
  page,
  deskPage,
  organization,
}) => {
  await createCapacitors(organization, organization.vanId, 1);
  await signIn(page, organization.technician);
  await getButton(page, 'Issue').click();
  await addPartBySearch(page, 'Run capacitor');
  await enterQuantity(page, '4');

  await getButton(page, 'Request this part').click();
  await getButton(page, 'Request 3 for Van 1').click();
  await expect(getText(page, 'Only 1 on hand').first()).toBeVisible();
  await signInAndOpen(deskPage, organization.manager, '/requests');
  await getButton(deskPage, /^3 × Run capacitor/).click();
  await getButton(deskPage, 'Decline').click();
  await getField(deskPage, 'Reason (optional)').fill('Buy it at the counter');
  await getButton(deskPage, 'Decline request').click();
  await expect.poll(() => readRequests(organization)).toMatchObject([{ stage: 'declined' }]);

  await page.goto('/');
  await getButton(page, /^Requested 3 × Run capacitor.*Declined/).click();
  await expect(getText(page, 'Buy it at the counter')).toBeVisible();
});

test('a technician reports a handover short, and a manager puts the rest back', async ({
  page,
  deskPage,
  organization,
}) => {
  const warehouseBin = await createCapacitors(organization, organization.warehouseId, 24);
  const movement = await loadVan(organization, warehouseBin, 4);
  await signIn(page, organization.technician);

  await getButton(page, 'I did not get this').click();
  await getButton(page, 'One less').click();
  await getButton(page, 'Report 1 part missing').click();
  await expect(getButton(page, /^3 × Run capacitor.*Reported missing/)).toBeVisible();
  await expect.poll(() => organization.findRows('handover_answers')).toHaveLength(1);
  await signIn(deskPage, organization.manager);
  for (const name of [/^Van 1 did not get its parts/, 'Settle', 'Put back in Warehouse'])
    await getButton(deskPage, name).click();
  await expect(getText(deskPage, 'Settled: never left').last()).toBeVisible();

  expect(await organization.getQuantity({ id: movement.bin_id })).toBe(1);
  expect(await organization.getQuantity(warehouseBin)).toBe(23);
  await page.reload();
  await expect(getButton(page, /^3 × Run capacitor.*Settled: never left/)).toBeVisible();
});

test('a part that came from two shelves is one line of its handover', async ({ page, organization }) => {
  const { manager, technician, warehouseId, vanId } = organization;
  const firstBin = await createCapacitors(organization, warehouseId, 3);
  const { product_id } = firstBin;
  const secondBin = await organization.createBin({
    location_id: warehouseId,
    product_id,
    code: 'Z',
    quantity: 3,
  });
  const lines = [firstBin, secondBin].map(({ id }) => ({ bin_id: id, qty: 3 }));
  await manager.applyCommand({ kind: 'transfer', to_location_id: vanId, lines });
  await signIn(page, technician);

  for (const name of ['I did not get this', 'One less', 'Report 1 part missing'])
    await getButton(page, name).click();

  await expect(getButton(page, /^5 × Run capacitor.*Reported missing/)).toBeVisible();
  await expect
    .poll(() => organization.findRows('handover_answers'))
    .toMatchObject([{ missing_lines: [{ qty_missing: 3 }, { qty_missing: 2 }] }]);
});

test("a van's new technician is offered a count, and sees which records are from before", async ({
  page,
  organization,
}) => {
  const { admin, technician, otherTechnician, vanId } = organization;
  const bin = await createCapacitors(organization, vanId, 12);
  await technician.applyCommand({ kind: 'adjust', bin_id: bin.id, qty_delta: -2, reason: 'lost' });
  await admin.applyCommand({
    kind: 'update_location',
    location_id: vanId,
    assigned_member_ids: [otherTechnician.id],
  });

  await signIn(page, otherTechnician);
  await expect(getButton(page, /^Count what you took over/)).toBeVisible();
  await page.goto(`/locations/${vanId}/score?view=penalty_a`);

  await expect(
    getText(page, '1 record is from before then. Without it the score would be 100.'),
  ).toBeVisible();
  await expect(getButton(page, /^Run capacitor.*Before it changed hands/)).toBeVisible();
});
