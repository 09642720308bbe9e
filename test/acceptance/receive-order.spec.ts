import { expect } from '@playwright/test';
import { buildCount } from '../support/commands';
import { buildDelivery, createSentOrder, findOrder } from '../support/orders';
import { enterQuantity, getButton, getText, openDestination, signIn } from './support/actions';
import { PHONE_VIEWPORTS, test } from './support/fixtures';

async function openDelivery(page, organization) {
  await signIn(page, organization.technician);
  await getButton(page, 'Receive').click();
  await getButton(page, 'Receive PO 77').click();
  await expect(page.getByRole('heading', { name: 'Delivery for Van 1' })).toBeVisible();
}

test('acceptance 5: receiving 7 of 10 and writing off the rest closes the order', async ({
  page,
  organization,
}) => {
  const [line] = await createSentOrder(organization, [await organization.createBin()], 10);
  await openDelivery(page, organization);

  await enterQuantity(page, '7');
  await getButton(page, 'Receive 7').click();
  await getButton(page, 'Receive').click();
  await getButton(page, /Partially received/).click();
  await expect(getText(page, 'Ordered 10 each · received 7')).toBeVisible();
  await getButton(page, 'Write off 3').click();
  await page.getByRole('radio', { name: 'Short shipped' }).click();
  await getButton(page.getByRole('dialog'), 'Write off 3').click();
  await getButton(page, 'Write off 3').click();

  await expect
    .poll(() => findOrder(organization, { id: line.order_id }))
    .toMatchObject({
      status: 'closed',
      lines: [{ qty_received: 7, qty_written_off: 3, write_off_reason: 'short shipped' }],
    });
});

for (const viewport of PHONE_VIEWPORTS) {
  test(`at ${viewport.width}×${viewport.height}, a complete order takes 4 taps in the lower half`, async ({
    page,
    organization,
  }) => {
    const bins = [await organization.createBin(), await organization.createBin({ name: 'Wax ring' })];
    await createSentOrder(organization, bins, 10);
    await page.setViewportSize(viewport);
    await signIn(page, organization.technician);

    for (const name of ['Receive', 'Receive PO 77', 'All arrived', 'Receive 2 parts']) {
      const { y, height } = await getButton(page, name).boundingBox();
      expect(y + height / 2, name).toBeGreaterThan(viewport.height / 2);
      await getButton(page, name).click();
    }

    await expect.poll(() => Promise.all(bins.map((bin) => organization.getQuantity(bin)))).toEqual([15, 15]);
  });
}

test('a scan ticks its line off', async ({ page, camera, organization }) => {
  const bins = [
    await organization.createBin(),
    await organization.createBin({ name: 'Wax ring', barcode: '482070001000' }),
  ];
  await createSentOrder(organization, bins, 1);
  await camera.showBarcode('482070001000');
  await openDelivery(page, organization);

  await getButton(page, 'Scan').click();
  await expect(page.getByRole('checkbox', { name: 'Wax ring' })).toBeChecked();
  await getButton(page, 'Receive 1').click();

  await expect.poll(() => Promise.all(bins.map((bin) => organization.getQuantity(bin)))).toEqual([5, 6]);
});

test('a surplus blocks the delivery until it is recorded as found', async ({ page, organization }) => {
  await createSentOrder(organization, [await organization.createBin()], 10);
  await openDelivery(page, organization);

  await enterQuantity(page, '12');
  await expect(getButton(page, /^Only 10 left to receive/)).toBeDisabled();
  await getButton(page, 'Record 2 as found').click();
  await getButton(page, 'Receive 10').click();

  await expect
    .poll(() => organization.findRows('movements', { type: 'adjust' }))
    .toMatchObject([{ qty_delta: 2, reason: 'found' }]);
});

test('a delivery that a count already found is asked about, and not added twice', async ({
  page,
  organization,
}) => {
  const bin = await organization.createBin({ quantity: 5 });
  await createSentOrder(organization, [bin], 10);
  await organization.technician.applyCommand(buildCount(bin, 15, new Date().toISOString()));
  await openDelivery(page, organization);

  await getButton(page, 'All arrived').click();
  await getButton(page, 'Receive 10').click();
  await getButton(page, 'Yes, it was').click();

  await expect
    .poll(() => organization.getRow('bins', bin.id))
    .toMatchObject({ quantity: 15, last_count_variance: 0 });
});

test('a delivery flagged because of another phone can be changed and resent', async ({
  page,
  context,
  organization,
}) => {
  const bin = await organization.createBin({ quantity: 5 });
  const [line] = await createSentOrder(organization, [bin], 10);
  await openDelivery(page, organization);
  await context.setOffline(true);
  await getButton(page, 'All arrived').click();
  await getButton(page, 'Receive 10').click();
  await organization.manager.applyCommand(buildDelivery(line, 7));
  await context.setOffline(false);

  await openDestination(page, 'Settings');
  await getButton(page, 'Change and resend').click();
  await getButton(page, 'Same parts, count them once').click();
  await getButton(page, 'Receive 3').click();

  await expect.poll(() => organization.getQuantity(bin)).toBe(15);
  expect(await organization.findRows('command_results', { status: 'rejected' })).toMatchObject([
    { resolution: 'replaced' },
  ]);
});

test('40 pieces show as 4 packs of 10, and receiving them adds 40', async ({ page, organization }) => {
  const bin = await organization.createBin({ quantity: 0 });
  await organization.manager.applyCommand({
    kind: 'link_barcode',
    product_id: bin.product_id,
    barcode: 'BOX-10',
    pack_quantity: 10,
  });
  await createSentOrder(organization, [bin], 40);
  await openDelivery(page, organization);

  await page.getByRole('checkbox', { name: '4 packs of 10' }).click();
  await getButton(page, 'Receive 40').click();

  await expect.poll(() => organization.getQuantity(bin)).toBe(40);
});

test('an order that closed too long ago to sync is read online', async ({ page, server, organization }) => {
  const [line] = await createSentOrder(organization, [await organization.createBin()], 10);
  await organization.technician.applyCommand(buildDelivery(line, 7, { write_off_reason: 'damaged' }));
  for (const table of ['orders', 'order_lines']) {
    await server.query(`update ${table} set closed_at = closed_at - interval '40 days' where org_id = $1`, [
      organization.id,
    ]);
  }
  await signIn(page, organization.technician);

  await page.goto('/restock?stage=done');
  await getButton(page, /PO 77/).click();

  await expect(getText(page, 'Written off 3: damaged')).toBeVisible();
});
