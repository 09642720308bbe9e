import { expect } from '@playwright/test';
import { buildCount, buildIssue } from '../support/commands';
import { createSentOrder } from '../support/orders';
import { createReadReceipt } from '../support/receipts';
import { getButton, signIn } from './support/actions';
import { DESK_VIEWPORT, test } from './support/fixtures';
import { getTableRows } from './support/tables';

test.use({ viewport: DESK_VIEWPORT });

async function openAttentionItem(page, organization, title) {
  await signIn(page, organization.manager);
  await page.getByRole('region', { name: 'Needs attention' }).getByRole('button', { name: title }).click();
}

function backdateRows(server, table, column, ids) {
  return server.query(`update ${table} set ${column} = now() - interval '10 days' where id = any ($1)`, [
    ids,
  ]);
}

test("a van's late orders open without its other orders or another van's", async ({
  page,
  server,
  organization,
}) => {
  const createOrder = async (reference, location_id = organization.vanId) => {
    const [line] = await createSentOrder(
      organization,
      [await organization.createBin({ location_id })],
      1,
      reference,
    );
    return line.order_id;
  };
  await createOrder('PO on time');
  const lateOrderIds = [
    await createOrder('PO late 1'),
    await createOrder('PO late 2'),
    await createOrder('PO elsewhere', organization.otherVanId),
  ];
  await backdateRows(server, 'orders', 'sent_at', lateOrderIds);

  await openAttentionItem(page, organization, '2 late orders');

  await expect(getButton(page, /PO /)).toHaveText([/PO late/, /PO late/]);
  await getButton(page, 'Clear filter').click();
  await expect(getButton(page, /PO /)).toHaveCount(4);
});

test("a van's abandoned counts open without its other counts", async ({ page, server, organization }) => {
  const submitCount = async () =>
    organization.technician.applyCommand(
      buildCount(await organization.createBin(), 1, new Date().toISOString(), { kind: 'submit_count' }),
    );
  await backdateRows(server, 'cycle_counts', 'submitted_at', [await submitCount(), await submitCount()]);
  await submitCount();

  await openAttentionItem(page, organization, '2 abandoned counts');

  await expect(getTableRows(page)).toHaveText([/Abandoned/, /Abandoned/]);
});

test("a van's overdue receipts open without its newer ones", async ({ page, server, organization }) => {
  const createReceipt = async () => (await createReadReceipt(organization, { lines: [] })).id;
  await backdateRows(server, 'receipts', 'uploaded_at', [await createReceipt(), await createReceipt()]);
  await createReceipt();

  await openAttentionItem(page, organization, '2 overdue receipts');

  await expect(page).toHaveURL(/receipts/);
  await expect(getTableRows(page)).toHaveCount(2);
});

test("a member's rejected changes open without a colleague's", async ({ page, organization }) => {
  const bin = await organization.createBin({ quantity: 1 });
  await organization.technician.pushCommands([buildIssue(bin, 2), buildIssue(bin, 3)]);
  await organization.admin.pushCommand(buildIssue(bin, 4));

  await openAttentionItem(page, organization, '2 rejected changes');

  await expect(getButton(page, /^Issue \d ×/)).toHaveText([/Tess/, /Tess/]);
});
