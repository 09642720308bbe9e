import { expect } from '@playwright/test';
import { buildAdjust, buildCount, buildIssue } from '../support/commands';
import { applyMovement } from '../support/movement-commands';
import { createApprovedLines } from '../support/purchasing';
import { waitForScore } from '../support/scores';
import { chooseProperty, getButton, getText, issuePart, signIn, signInAndOpen } from './support/actions';
import { countBin, startCount } from './support/count-actions';
import { test } from './support/fixtures';

async function recordShortage(page) {
  await getButton(page, 'Record where they went').click();
  await chooseProperty(page, 'Unit 4B');
  await getButton(page, 'Issue 3 to Unit 4B').click();
  await getButton(page, 'Yes, it was').click();
}

test('a shortage is recorded from Variances, offline, before the count is confirmed', async ({
  page,
  context,
  organization,
}) => {
  const bin = await organization.createBin({ quantity: 11 });
  await signIn(page, organization.technician);
  await context.setOffline(true);
  await startCount(page);
  await countBin(page, '8');
  await getButton(page, 'Submit 1 bin').click();

  await recordShortage(page);
  await getButton(page, 'Confirm count').click();
  await context.setOffline(false);

  await expect.poll(() => organization.findRows('count_lines')).toMatchObject([{ variance: 0 }]);
  expect(await organization.getQuantity(bin)).toBe(8);
});

test('a shortage that is recorded from the score stops costing points', async ({
  deskPage,
  server,
  organization,
}) => {
  const bin = await organization.createBin({ quantity: 3 });
  await organization.technician.applyCommand(buildCount(bin, 0, new Date().toISOString()));
  await signInAndOpen(deskPage, organization.manager, `/locations/${organization.vanId}/score`);

  await recordShortage(deskPage);

  await expect.poll(() => organization.findRows('count_lines')).toMatchObject([{ variance: 0 }]);
  expect(await waitForScore(server, organization)).toMatchObject({ score: 100 });
});

test('closing the count question records nothing and keeps the form', async ({ page, organization }) => {
  const bin = await organization.createBin({ quantity: 11 });
  await organization.technician.applyCommand(buildCount(bin, 8, new Date().toISOString()));
  await signInAndOpen(page, organization.technician, `/issue?bin=${bin.id}`);
  await chooseProperty(page, 'Unit 4B');
  await getButton(page, 'Issue 1 to Unit 4B').click();

  await getButton(page, 'Close').click();
  await getButton(page, 'Issue 1 to Unit 4B').click();
  await getButton(page, 'No, it came after').click();

  await expect.poll(() => organization.getQuantity(bin)).toBe(7);
});

test('"I moved them back" keeps an issue that was made during the count', async ({ page, organization }) => {
  const bin = await organization.createBin({ code: 'A1', quantity: 4 });
  const otherBin = await organization.createBin({ code: 'D3', quantity: 6, product_id: bin.product_id });
  await signIn(page, organization.technician);
  await startCount(page);
  await countBin(page, '5');
  await countBin(page, '5');
  await getButton(page, 'Back').click();
  await issuePart(page, 'PEX elbow', 2);
  await getButton(page, 'Count').click();
  await getButton(page, 'Submit 2 bins').click();

  await getButton(page, 'I moved them back').click();
  await getButton(page, 'Confirm count').click();

  await expect.poll(() => organization.findRows('count_lines')).toHaveLength(2);
  expect([await organization.getQuantity(bin), await organization.getQuantity(otherBin)]).toEqual([2, 6]);
});

test('a count that is entered under a jumped clock is corrected while its form is open', async ({
  page,
  context,
  organization,
}) => {
  const bin = await organization.createBin({ quantity: 12 });
  await signIn(page, organization.technician);
  await context.setOffline(true);
  await page.evaluate(() => {
    globalThis.Date = class extends Date {
      constructor(...args) {
        super(...(args.length > 0 ? args : [Date.now() + 3 * 3_600_000]));
      }
    };
  });
  await startCount(page);
  await countBin(page, '12');
  await getButton(page, 'Submit 1 bin').click();
  await expect(getButton(page, 'Confirm count')).toBeEnabled();
  await organization.manager.applyCommand(buildIssue(bin, 2));

  await context.setOffline(false);
  await expect.poll(() => organization.findRows('cycle_counts')).toHaveLength(1);
  await getButton(page, 'Confirm count').click();

  await expect.poll(() => organization.findRows('count_lines')).toHaveLength(1);
  expect(await organization.getQuantity(bin)).toBe(10);
});

test('an issue that a colleague records before Submit is offered as the cause', async ({
  page,
  organization,
}) => {
  const bin = await organization.createBin({ quantity: 11 });
  await signIn(page, organization.technician);
  await startCount(page);
  await countBin(page, '8');
  await organization.manager.applyCommand(buildIssue(bin, 3));
  await getButton(page, 'Submit 1 bin').click();

  await getButton(page, 'It was already in my count').click();
  await getButton(page, 'Confirm count').click();

  await expect.poll(() => organization.findRows('count_lines')).toMatchObject([{ variance: 0 }]);
  expect(await organization.getQuantity(bin)).toBe(8);
});

test('a handover explains the counts of the van and of the emptied warehouse bin', async ({
  page,
  organization,
}) => {
  const { warehouseId, manager, technician } = organization;
  const bin = await organization.createBin({ quantity: 20 });
  const { product_id } = bin;
  const source = await organization.createBin({ location_id: warehouseId, quantity: 3, product_id });
  const [line] = await createApprovedLines(organization, [{ product_id, qty: 3 }]);
  await manager.applyCommand({
    kind: 'pick_from_warehouse',
    warehouse_id: warehouseId,
    order_line_ids: [line.id],
  });
  await technician.applyCommand(buildCount(bin, 23, new Date().toISOString()));
  await manager.applyCommand(buildCount(source, 0, new Date().toISOString()));
  await signInAndOpen(page, manager, '/orders/pick-list');
  await getButton(page, /^Van 1/).click();

  await getButton(page, 'One more').click({ clickCount: 3 });
  await getButton(page, 'Hand 1 part to Van 1').click();
  await getButton(page, 'Yes, they were').click();

  await expect
    .poll(() => organization.findRows('count_lines'))
    .toMatchObject([{ variance: 0 }, { variance: 0 }]);
  expect([await organization.getQuantity(bin), await organization.getQuantity(source)]).toEqual([23, 0]);
});

test("a manager's reversal of a mistake knows of a matching count since", async ({ page, organization }) => {
  const bin = await organization.createBin({ quantity: 11 });
  const movement = await applyMovement(organization, bin, buildAdjust(bin, -3));
  await organization.technician.applyCommand(buildCount(bin, 8, new Date().toISOString()));
  await signInAndOpen(page, organization.manager, `/movements/${movement.id}`);
  await getButton(page, 'Reverse').click();

  await page.getByRole('radio', { name: 'Mistake' }).click();

  await expect(getText(page, /^This bin has been counted since/)).toBeVisible();
});

test('a count confirmed offline asks, after the sync, about the issue that a colleague recorded meanwhile', async ({
  page,
  context,
  organization,
}) => {
  const bin = await organization.createBin({ quantity: 11 });
  await signIn(page, organization.technician);
  await context.setOffline(true);
  await startCount(page);
  await countBin(page, '8');
  await getButton(page, 'Submit 1 bin').click();
  await getButton(page, 'Confirm 1 adjustment').click();
  await organization.manager.applyCommand(
    buildIssue(bin, 3, { property_id: organization.propertyId, not_counted: [] }),
  );
  await context.setOffline(false);

  await expect(getText(page, '1 change may already be in a count')).toBeVisible();
  await getButton(page, 'Check').click();
  await expect(getText(page, /^Issued to Unit 4B · −3 · Max Manager/).last()).toBeVisible();
  await getButton(page, 'Yes, it was').click();

  await expect(getText(page, '1 change may already be in a count')).toBeHidden();
  await expect.poll(() => organization.getQuantity(bin)).toBe(8);
});
