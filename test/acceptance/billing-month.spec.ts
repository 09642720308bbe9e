import { expect } from '@playwright/test';
import { DateTime } from 'luxon';
import { assignJob } from '../support/jobs';
import { buildKit } from '../support/kits';
import { waitForScore } from '../support/scores';
import { createHeaterBin } from '../support/serial-numbers';
import {
  addPartBySearch,
  chooseProperty,
  clickButtons,
  enterQuantity,
  getButton,
  getField,
  openDestination,
  signIn,
} from './support/actions';
import { countBin, startCount, submitAndConfirm } from './support/count-actions';
import { chooseFilter } from './support/filter-actions';
import { test } from './support/offset-clock';
import { getTableRows } from './support/tables';

/** In the future, so that the browser keeps its cookie. */
const FIRST_DAY = DateTime.now()
  .setZone('America/Chicago')
  .plus({ months: 1 })
  .startOf('month')
  .set({ hour: 10 });

/**
 * Van 1 holds 2 heaters at $600, which sell for $1,100, and 20 valves at $10: $1,400 in all. The markup is 50%. The kit is
 * a heater and 2 valves, and job WO-7 is on the 3rd.
 */
async function createCompany(organization) {
  const { manager } = organization;
  const heaterBin = await createHeaterBin(organization, { code: 'A', quantity: 2 });
  const valveBin = await organization.createBin({
    code: 'B',
    name: 'Ball valve',
    unit_cost: 10,
    quantity: 20,
  });
  await manager.applyCommand({ kind: 'update_product', product_id: heaterBin.product_id, sell_price: 1100 });
  await manager.applyCommand({ kind: 'set_billing_settings', markup_percent: 50 });
  const lines = [
    { product_id: heaterBin.product_id, qty: 1 },
    { product_id: valveBin.product_id, qty: 2 },
  ];
  await manager.applyCommand(buildKit(undefined, { lines }));
  await assignJob(organization, { date: FIRST_DAY.set({ day: 3 }).toISODate() });
  return { heaterBin, valveBin };
}

test("a month from a job's first visit to its invoice, a credit and the reports", async ({
  page: phone,
  deskPage: office,
  server,
  organization,
}) => {
  test.slow();
  server.clock.setTime(FIRST_DAY);
  const { heaterBin, valveBin } = await createCompany(organization);
  const readQuantities = () => Promise.all([heaterBin, valveBin].map((bin) => organization.getQuantity(bin)));
  const expectQuantities = ({ heaters, valves }) => expect.poll(readQuantities).toEqual([heaters, valves]);

  /** Sets every clock to the morning of that day of the month, and reopens Home on `pages`. */
  async function startDay(day, ...pages) {
    server.clock.setTime(FIRST_DAY.plus({ days: day - 1 }));
    for (const page of [phone, office]) await page.clock.setSystemTime(server.clock.now());
    for (const page of pages) await page.goto('/');
  }

  await test.step("the 3rd: the kit goes onto today's job, offline", async () => {
    await startDay(3);
    await signIn(phone, organization.technician);
    await getButton(phone, /^Unit 4B WO-7/).click();
    await phone.context().setOffline(true);
    await clickButtons(phone, 'Kits', /^Water heater install/, 'Issue 3 to Unit 4B');
    await getField(phone, 'Serial number').fill('SN-100');
    await getButton(phone, 'Add this serial number').click();
    await getButton(phone.getByRole('dialog'), 'Issue 3 to Unit 4B').click();
    await phone.context().setOffline(false);
    await expectQuantities({ heaters: 1, valves: 18 });
  });

  await test.step("the 5th: a second trip's receipt for $40 is offered the job", async () => {
    await startDay(5, phone);
    server.receiptReader.reading = { lines: [{ description: 'Expansion tank', qty: 1, unit_cost: 40 }] };
    await clickButtons(phone, 'Scan Receipt', 'Take photo');
    await phone.getByRole('checkbox', { name: 'Used on this job' }).click();
    await getButton(phone.getByRole('dialog'), /^Unit 4B/).click();
    await clickButtons(phone, 'Put it on job WO-7', 'Send receipt', 'Accept 1 line, used at Unit 4B');
    await expect.poll(() => organization.findRows('issues', { job_number: 'WO-7' })).toHaveLength(2);
  });

  await test.step('4 valves that were issued with no property are corrected onto the job', async () => {
    await getButton(phone, 'Issue').click();
    await addPartBySearch(phone, 'Ball valve');
    await enterQuantity(phone, '4');
    await chooseProperty(phone, 'Add property later');
    await clickButtons(phone, 'Issue 4 with no property', /^Ball valve.*No property/);
    await clickButtons(phone, 'Add property or correct', /^Add a property/);
    await getButton(phone.getByRole('dialog'), /^Unit 4B/).click();
    await clickButtons(phone, 'Put it on job WO-7', 'Set property to Unit 4B');
    await expect.poll(() => organization.findRows('issues', { job_number: 'WO-7' })).toHaveLength(3);
  });

  await test.step('the 12th: Home has the job, at $1,100 + 6 × $15 + $60, and the manager bills it', async () => {
    await startDay(12);
    await signIn(office, organization.manager);
    await clickButtons(office, /^1 job unbilled for a week.*\$1,250/, /^Job WO-7/, 'Mark billed');
    await getField(office, 'Invoice number').fill('1001');
    await getButton(office, 'Mark $1,250.00 billed').click();
    await expect(getButton(office, /^Invoice 1001/)).toBeVisible();
  });

  await test.step('the 17th: the heater goes back, and its credit has the billed price and serial number', async () => {
    await startDay(17, phone);
    const [{ issue_id }] = await organization.findRows('serial_numbers');
    await phone.goto(`/issues/correct?issue=${issue_id}`);
    await getButton(phone.getByRole('group', { name: 'Water heater' }), 'One less').click();
    await getButton(phone, 'Put back 1').click();
    await expectQuantities({ heaters: 2, valves: 14 });
    await office.goto('/billing?job=WO-7');
    await expect(getButton(office, /^Water heater −1 each × \$1,100\.00.*Serial SN-100/)).toBeVisible();
  });

  await test.step('the 27th: 4 valves are missing, which costs 3 points on $1,300, and the late correction 3', async () => {
    await startDay(27, phone);
    await startCount(phone);
    for (const digits of ['2', '10', '0']) await countBin(phone, digits);
    await submitAndConfirm(phone);
    await expectQuantities({ heaters: 2, valves: 10 });
    expect(await waitForScore(server, organization)).toMatchObject({ score: 94, penalty_b: 3 });
    await office.goto('/');
  });

  await test.step("the next month: the job has cost 6 × $10 + $40, and last month's stock reconciles", async () => {
    await startDay(FIRST_DAY.daysInMonth + 1, office);
    await openDestination(office, 'Reports');
    await chooseFilter(office, 'Dates', 'Last month');
    await chooseFilter(office, 'Totals', 'By job');
    await expect(getTableRows(office)).toHaveText([/^WO-7.*\$100\.00$/]);
    await office.getByRole('radio', { name: 'Reconciliation' }).click();
    for (const text of [
      '$1,400.00Setup value',
      '$40.00Bought value',
      '−$100.00Used value',
      '−$40.00Lost value',
      '$1,300.00Closing value',
    ])
      await expect(office.getByRole('group', { name: 'Totals' })).toContainText(text);
  });
});
