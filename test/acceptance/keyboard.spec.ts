import { expect } from '@playwright/test';
import { buildAdjust } from '../support/commands';
import { LOW_BIN, proposeRestock } from '../support/orders';
import { createApprovedLines } from '../support/purchasing';
import { getButton, getField, getText, signInAndOpen } from './support/actions';
import { DESK_VIEWPORT, test } from './support/fixtures';
import { triggerScanner } from './support/keyboard-scanner';
import { getTableRows } from './support/tables';

const BARCODE = '012345678905';

test.use({ viewport: DESK_VIEWPORT });

/** Types too slowly to be taken for a scanner. */
function typeText(page, text) {
  return page.keyboard.type(text, { delay: 120 });
}

/** Opens the sheet of a proposal's line of 8, and returns the line. */
async function openProposalLine(page, organization) {
  await organization.createBin(LOW_BIN);
  const { id, lines } = await proposeRestock(organization);
  await signInAndOpen(page, organization.manager, `/orders?order=${id}`);
  await getButton(page, /PEX elbow/)
    .last()
    .click();
  await expect(getField(page, 'Quantity')).toBeFocused();
  return lines[0];
}

test.describe('on a proposal line', () => {
  test('a typed quantity and Enter save it', async ({ page, organization }) => {
    const line = await openProposalLine(page, organization);

    await typeText(page, '12\n');

    await expect.poll(() => organization.getRow('order_lines', line.id)).toMatchObject({ qty_ordered: 12 });
    await expect(getButton(page, /PEX elbow/).last()).toBeFocused();
  });

  test('Enter does not save a third decimal', async ({ page, organization }) => {
    await openProposalLine(page, organization);

    await typeText(page, '1.234\n');

    await expect(getField(page, 'Quantity')).toHaveAttribute('aria-invalid', 'true');
    await expect(getButton(page, 'Propose 8 each')).toBeVisible();
  });
});

test('a scan neither fills nor submits an adjustment, whose form takes no scans', async ({
  page,
  organization,
}) => {
  const bin = await organization.createBin({ quantity: 50 });
  await signInAndOpen(page, organization.manager, `/adjust?bin=${bin.id}`);
  await page.getByRole('radio', { name: 'Damaged' }).click();
  await getField(page, 'Quantity').focus();

  await triggerScanner(page, '0017');

  await getButton(page, 'One more').click();
  await expect(getButton(page, 'Remove 2 as damaged')).toBeVisible();
});

test('Enter moves down the quantities of a handover, and then hands over', async ({ page, organization }) => {
  const { warehouseId, manager } = organization;
  const elbowBin = await organization.createBin({ location_id: warehouseId, quantity: 20 });
  const ringBin = await organization.createBin({ location_id: warehouseId, quantity: 20, name: 'Wax ring' });
  const lines = await createApprovedLines(
    organization,
    [elbowBin, ringBin].map(({ product_id }) => ({ product_id, qty: 8 })),
  );
  await manager.applyCommand({
    kind: 'pick_from_warehouse',
    warehouse_id: warehouseId,
    order_line_ids: lines.map(({ id }) => id),
  });
  await signInAndOpen(page, manager, '/orders/pick-list');
  await getButton(page, /^Van 1/).click();
  await expect(getField(page, 'Quantity').first()).toBeFocused();

  await typeText(page, '3\n5\n');

  await expect.poll(() => organization.getQuantity(elbowBin)).toBe(17);
  expect(await organization.getQuantity(ringBin)).toBe(15);
});

test("a person's Enter saves the part form, and a scanner's does not", async ({ page, organization }) => {
  await signInAndOpen(page, organization.manager, '/products/new');
  await getField(page, 'Name').fill('Wax ring');
  await getField(page, 'Barcode (optional)').focus();

  await triggerScanner(page, BARCODE);
  await getField(page, 'Unit cost (USD)').focus();
  await typeText(page, '3.1\n');

  await expect
    .poll(() => organization.findRows('products'))
    .toMatchObject([{ name: 'Wax ring', barcode: BARCODE, unit_cost: 3.1 }]);
});

test('Enter adds a location only once its button is not blocked', async ({ page, organization }) => {
  await signInAndOpen(page, organization.admin, '/admin/locations/new');
  await expect(getField(page, 'Name')).toBeFocused();

  await typeText(page, 'Van 1\n0\n');

  await expect.poll(() => organization.findRows('locations', { name: 'Van 10' })).toHaveLength(1);
});

test('Enter applies typed dates', async ({ page, organization }) => {
  await signInAndOpen(page, organization.manager, '/movements');
  await getButton(page, 'Dates').click();
  await page.getByLabel('First day').fill('2026-02-01');
  await page.getByLabel('Last day').fill('2026-02-10');

  await page.keyboard.press('Enter');

  await expect(page).toHaveURL('/movements?from=2026-02-01&to=2026-02-10');
});

test("Enter does not reject an order, and Escape closes the sheet before the order's pane", async ({
  page,
  organization,
}) => {
  await organization.createBin(LOW_BIN);
  const { id } = await proposeRestock(organization);
  await signInAndOpen(page, organization.manager, `/orders?order=${id}`);
  await getButton(page, 'Reject').click();
  await expect(getField(page, 'Reason (optional)')).toBeFocused();

  await typeText(page, 'No\n');
  await page.keyboard.press('Escape');
  await expect(getButton(page, 'Reject')).toBeFocused();
  await page.keyboard.press('Escape');

  await expect(page.getByRole('table', { name: 'Proposed parts' })).toBeVisible();
  expect(await organization.getRow('orders', id)).toMatchObject({ status: 'proposed' });
});

test('an adjustment is reviewed from its row by keyboard, and Escape returns to the row', async ({
  page,
  organization,
}) => {
  const bin = await organization.createBin({ quantity: 60 });
  await organization.technician.pushCommands(Array(40).fill(buildAdjust(bin, -1)));
  await signInAndOpen(page, organization.manager, '/movements?type=adjust');
  const row = getTableRows(page).first();

  await row.press('Enter');
  await getButton(page, 'Mark reviewed').waitFor();
  // The scroll area, the part, the bin, its balance and Reverse come first.
  for (let count = 0; count < 6; count++) await page.keyboard.press('Tab');
  await page.keyboard.press('Enter');
  await expect(getField(page, 'What did you find?')).toBeFocused();
  await typeText(page, 'OK\n');
  await expect(getText(page, /^Reviewed by Max Manager/)).toBeVisible();
  await page.keyboard.press('Escape');

  await expect(getButton(page, 'Close details')).toBeHidden();
  await expect(row).toBeFocused();
});
