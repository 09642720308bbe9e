import { expect } from '@playwright/test';
import { DateTime } from 'luxon';
import { assignJob } from '../support/jobs';
import { createSupplier } from '../support/purchasing';
import { waitForScore } from '../support/scores';
import {
  addPartBySearch,
  clickButtons,
  enterQuantity,
  getButton,
  getField,
  getText,
  openDestination,
  signIn,
} from './support/actions';
import { test } from './support/offset-clock';
import { getTableRows } from './support/tables';

/** A week that lies within one month, and in the future, so that the browser keeps its cookie. */
const MONDAY = DateTime.now()
  .setZone('America/Chicago')
  .plus({ months: 1 })
  .set({ day: 8 })
  .startOf('week')
  .set({ hour: 10 });
const JOB_ROW = /^Unit 4B WO-7/;

/**
 * Van 1 holds 1 capacitor at $12 and 44 elbows at $2, and the warehouse 3 capacitors. Ferguson sells them in packs of 5.
 * Job WO-7 has a visit on Monday and another on Thursday.
 */
async function createCompany(organization) {
  const { admin, technician, otherTechnician: clerk, warehouseId, otherVanId } = organization;
  const vanBin = await organization.createBin({ name: 'Run capacitor', unit_cost: 12, quantity: 1 });
  const { product_id } = vanBin;
  await organization.createBin({ quantity: 44 });
  const warehouseBin = await organization.createBin({ location_id: warehouseId, product_id, quantity: 3 });
  await createSupplier(organization, [{ product_id, pack_size: 5 }], { name: 'Ferguson' });
  await admin.applyCommand({ kind: 'update_location', location_id: otherVanId, assigned_member_ids: [] });
  await admin.applyCommand({ kind: 'update_location', location_id: warehouseId, add_member_ids: [clerk.id] });
  const visits = [MONDAY, MONDAY.plus({ days: 3 })].map((time) => ({
    date: time.toISODate(),
    member_ids: [technician.id],
  }));
  await assignJob(organization, { visits });
  return { vanBin, warehouseBin };
}

/** Clicks a button, and then the one of the same name in its confirmation. */
async function clickAndConfirm(page, name) {
  await getButton(page, name).click();
  await getButton(page.getByRole('dialog'), name).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

function openStage(page, name) {
  return page.getByRole('radio', { name }).click();
}

test('a week from a request at a job to the credit for what was left over', async ({
  page: phone,
  deskPage: office,
  secondDeskPage: warehouse,
  server,
  organization,
}) => {
  test.slow();
  server.clock.setTime(MONDAY);
  const { vanBin, warehouseBin } = await createCompany(organization);
  const readQuantities = () =>
    Promise.all([vanBin, warehouseBin].map((bin) => organization.getQuantity(bin)));
  const expectQuantities = ({ inVan, inWarehouse }) =>
    expect.poll(readQuantities).toEqual([inVan, inWarehouse]);

  /** Sets every clock to the morning of that day, and reopens Home on `pages`. */
  async function startDay(daysAfterMonday, ...pages) {
    server.clock.setTime(MONDAY.plus({ days: daysAfterMonday }));
    for (const page of [phone, office, warehouse]) await page.clock.setSystemTime(server.clock.now());
    for (const page of pages) await page.goto('/');
  }

  await test.step('Monday: the job needs 6 capacitors, and the technician requests 5 offline', async () => {
    await startDay(0);
    await signIn(phone, organization.technician);
    await getButton(phone, JOB_ROW).click();
    await phone.context().setOffline(true);
    await addPartBySearch(phone, 'Run capacitor');
    await enterQuantity(phone, '6');
    await getButton(phone, 'Request this part').click();
    await phone.getByRole('checkbox', { name: /^Needed today/ }).click();
    await getButton(phone, 'Request 5 for Van 1').click();
    await phone.context().setOffline(false);
    await expect.poll(() => organization.findRows('order_lines', { qty_ordered: 5 })).toHaveLength(1);
  });

  await test.step('the manager approves it, and has it picked from the warehouse', async () => {
    await signIn(office, organization.manager);
    await expect(getButton(office, /^Needed today: 5 × Run capacitor/)).toBeVisible();
    await openDestination(office, 'Orders');
    await expect(getText(office, '5 requested by Tess Technician · Job WO-7')).toBeVisible();
    await getButton(office, 'Approve 1 proposal · $60.00').click();
    await clickAndConfirm(office, 'Pick 1 line from Warehouse');
  });

  await test.step('the shortfall of 2 goes to Ferguson as a pack of 5', async () => {
    await clickButtons(office, /^Pick list 1 handover/, 'Order shortfalls from suppliers');
    await office.getByRole('checkbox', { name: /^Round up.*adds \$36\.00/ }).click();
    await clickButtons(office, 'Email 1 purchase order', 'Send now');
    await expect.poll(() => organization.findRows('purchase_orders')).toMatchObject([{ status: 'sent' }]);
    expect(server.mailer.sentMails.filter(({ to }) => to.endsWith('@supplier.example'))).toHaveLength(1);
  });

  await test.step('the clerk hands over the 3 that the warehouse has', async () => {
    await signIn(warehouse, organization.otherTechnician);
    await clickButtons(
      warehouse,
      /^Pick list 1 handover.*Needed today/,
      /^Van 1 1 part Needed today/,
      'Hand 1 part to Van 1',
    );
    await expect(getText(warehouse, 'Nothing to pick')).toBeVisible();
    await expectQuantities({ inVan: 4, inWarehouse: 0 });
  });

  await test.step('Tuesday: the technician confirms the handover, and sees that the rest is on the way', async () => {
    await startDay(1, phone);
    await getButton(phone, 'Got it').click();
    await expect(getButton(phone, /^Requested 5 × Run capacitor.*On the way.*3 of 5 arrived/)).toBeVisible();
  });

  await test.step('Wednesday: the manager receives the purchase order', async () => {
    await startDay(2, office);
    await openDestination(office, 'Orders');
    await openStage(office, /^On the way/);
    await clickButtons(office, /^Ferguson · Van 1.*\$60\.00/, 'Receive the whole order');
    await clickButtons(office, 'All arrived', 'Receive 5');
    await expect(getText(office, 'Everything has arrived')).toBeVisible();
    await expectQuantities({ inVan: 9, inWarehouse: 0 });
  });

  await test.step("Thursday: the technician issues Monday's draft, and returns 2 of the 3 left over", async () => {
    await startDay(3, phone);
    await expect(getButton(phone, /^Requested 5 × Run capacitor.*Arrived/)).toBeVisible();
    await clickButtons(phone, JOB_ROW, 'Issue 6 to Unit 4B');
    await openDestination(phone, 'Search');
    await getField(phone, 'Name, SKU or barcode').fill('capacitor');
    await clickButtons(phone, /^Run capacitor/, 'Return', 'One more');
    await getField(phone, 'Return number (optional)').fill('RMA-7');
    await getButton(phone, 'Return 2 to Ferguson').click();
    await expectQuantities({ inVan: 1, inWarehouse: 0 });
    expect(await waitForScore(server, organization)).toMatchObject({ score: 100 });
  });

  await test.step('Friday: Ferguson credits $18 of $24, and the manager records the rest as a loss', async () => {
    await startDay(4, office);
    await openDestination(office, 'Manage');
    await clickButtons(office, 'Credits owed', /^2 × Run capacitor.*RMA-7/, 'Record credit');
    await getField(office, 'Amount credited').fill('18');
    await getButton(office, 'Record $18.00').click();
    await clickAndConfirm(office, 'Record $6.00 as a loss');
    await expect(getText(office, 'No credits are owed')).toBeVisible();
  });

  await test.step('a loss of $6 on $100 of stock costs 6 points', async () => {
    await expectQuantities({ inVan: 1, inWarehouse: 0 });
    expect(await waitForScore(server, organization)).toMatchObject({ score: 94, penalty_a: 6 });
    await phone.goto('/');
    await expect(getButton(phone, /^Van 1.*94/)).toBeVisible();
  });

  await test.step('Spend is the order of $60 less the credit of $18', async () => {
    await openDestination(office, 'Reports');
    await office.getByRole('radio', { name: 'Spend' }).click();
    await expect(getTableRows(office)).toHaveText([/^Ferguson.*\$60\.00.*\$18\.00.*\$42\.00/]);
  });

  await test.step('the reconciliation has each flow', async () => {
    await office.getByRole('radio', { name: 'Reconciliation' }).click();
    const totals = office.getByRole('group', { name: 'Totals' });
    for (const text of [
      '$136.00Setup value',
      '$60.00Bought value',
      '−$72.00Used value',
      '−$18.00Returned value',
      '−$6.00Lost value',
      '$100.00Closing value',
    ])
      await expect(totals).toContainText(text);
    await expect(getTableRows(office)).toHaveText([/^Van 1.*\$36\.00.*\$100\.00$/, /^Warehouse.*−\$36\.00/]);
  });
});
