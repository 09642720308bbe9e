import { expect } from '@playwright/test';
import { buildAdjust, buildIssue } from '../support/commands';
import { buildProposal, LOW_BIN, proposeRestock } from '../support/orders';
import { createPurchaseOrder } from '../support/purchasing';
import { waitForScore } from '../support/scores';
import { getButton, getField, getText, openDestination, signIn, signInAndOpen } from './support/actions';
import { DESK_VIEWPORT, test } from './support/fixtures';
import { approveAndSendEveryOrder } from './support/purchasing-actions';
import { getTableRows } from './support/tables';

function getAttentionItems(page, name) {
  return page.getByRole('region', { name: 'Needs attention' }).getByRole('button', { name });
}

/** Van 2 has lost two $90 pumps, and both vans have a proposal. */
async function seedWeekOfWork(server, organization) {
  const { vanId, otherVanId, technician, otherTechnician, manager } = organization;
  const elbowBin = await organization.createBin({ quantity: 51, min_level: 50, max_level: 60 });
  const pumpBin = await organization.createBin({
    location_id: otherVanId,
    name: 'Condensate pump',
    unit_cost: 90,
    quantity: 3,
    min_level: 2,
  });
  await technician.applyCommand(buildAdjust(elbowBin, -1, { reason: 'damaged' }));
  await otherTechnician.applyCommand(
    buildAdjust(pumpBin, -2, { reason: 'lost', note: 'Side door was open' }),
  );
  await manager.pushCommands([vanId, otherVanId].map(buildProposal));
  await waitForScore(server, organization);
}

test.describe('at a desk', () => {
  test.use({ viewport: DESK_VIEWPORT });

  test('Monday morning: find the worst van, trace its loss, approve and send every order', async ({
    page,
    server,
    organization,
  }) => {
    await seedWeekOfWork(server, organization);
    await signIn(page, organization.manager);

    await test.step('find the worst van', async () => {
      await expect(getTableRows(page).first()).toHaveText(
        /^60PoorNot countedVan 2Otto TechnicianAdjustments −40\$90\$1801Never<1h ago$/,
      );
      await expect(getAttentionItems(page)).toHaveText([
        /^2 proposals to approve.*\$290$/,
        /^2 vans need a count.*\$190$/,
        /^1 large adjustmentVan 2.*\$180$/,
      ]);
    });

    await test.step('see no 30-day change on the first day', async () => {
      await expect(getText(page, 'No change in 30 days')).toBeHidden();
    });

    await test.step('trace its loss to a record, and review it', async () => {
      await getButton(page, '$180 lost in Van 2').click();
      await page.getByRole('row', { name: /Condensate pump.*−\$180\.00/ }).click();
      await expect(getText(page, 'Side door was open')).toBeVisible();
      await getButton(page, 'Mark reviewed').click();
      await getField(page, 'What did you find?').fill('Reported as stolen');
      await getButton(page, 'Save review').click();
      await expect(getText(page, /^Reviewed by Max Manager/)).toBeVisible();
      await openDestination(page, 'Home');
      await expect(getAttentionItems(page)).toHaveCount(2);
    });

    await test.step('approve and send every order', async () => {
      await getAttentionItems(page, '2 proposals to approve').click();
      await expect(page).toHaveURL('/orders');
      await approveAndSendEveryOrder(page);
      await openDestination(page, 'Home');
      await expect(getAttentionItems(page)).toHaveText([/^2 vans need a count/]);
      const orders = await organization.findRows('orders', { source: 'restock_proposal' });
      expect(orders.map((order) => order.status)).toEqual(['sent', 'sent']);
    });
  });

  test('each attention item opens the screen that fixes it', async ({ page, organization }) => {
    const { technician } = organization;
    const bin = await organization.createBin({ name: 'Wax ring' });
    const issueId = await technician.applyCommand(buildIssue(bin, 1));
    const rejection = await technician.pushCommand(buildIssue(bin, 9));
    const duplicateId = await organization.createProduct({
      name: 'WAX RING',
      unit_cost: 0,
      off_catalog: true,
    });
    const purchaseOrder = await createPurchaseOrder(organization);
    const expectedUrls = {
      '1 issue with no property': `/issues/${issueId}`,
      '1 rejected change': `/rejections?view=open&selected=${rejection.client_id}`,
      'Purchase order not sent': `/orders?purchase_order=${purchaseOrder.id}`,
      'Van 1 needs a count': `/count?location=${organization.vanId}`,
      '1 unpriced part': '/products?view=unpriced',
      'Likely duplicate part': `/products/${duplicateId}/edit?merge_into=${bin.product_id}`,
    };
    await signIn(page, organization.manager);

    for (const [title, url] of Object.entries(expectedUrls)) {
      await getAttentionItems(page, title).click();
      await expect(page).toHaveURL(url);
      await page.goBack();
    }
  });

  test('an attention item that is worth a few cents shows no "$0"', async ({ page, organization }) => {
    await organization.createBin({ quantity: 1, unit_cost: 0.25 });
    await signIn(page, organization.manager);

    await expect(getAttentionItems(page, 'Van 1 needs a count')).toHaveText(/on record$/);
  });

  test('a false duplicate is dismissed', async ({ page, organization }) => {
    await organization.createProduct({ name: 'Wax ring' });
    await organization.createProduct({ name: 'WAX RING' });
    await signIn(page, organization.manager);

    await getAttentionItems(page, 'Likely duplicate part').click();
    await getButton(page, 'Not a duplicate').click();

    await expect(page).toHaveURL('/');
    await expect(page.getByRole('region', { name: 'Needs attention' })).not.toContainText('duplicate');
  });

  test("a technician's sync updates the score without another read of the fleet", async ({
    page,
    organization,
  }) => {
    const bin = await organization.createBin();
    await signIn(page, organization.manager);
    await expect(getText(page, 'Nothing lost')).toBeVisible();
    const requestUrls = [];
    page.on('request', (request) => requestUrls.push(request.url()));
    const expectedScores = [97, 94, 91, 88];

    for (const score of expectedScores) {
      await organization.technician.applyCommand(buildIssue(bin, 1));
      await expect(getTableRows(page).first()).toHaveText(new RegExp(`^${score}`));
    }

    // The periodic refresh may fall within the test.
    expect(requestUrls.filter((url) => url.includes('/api/fleet')).length).toBeLessThan(
      expectedScores.length,
    );
  });
});

test("offline on a phone, the device's own items are listed and open", async ({
  page,
  context,
  organization,
}) => {
  await organization.createBin(LOW_BIN);
  await organization.createBin({ location_id: organization.otherVanId, name: 'Wax ring' });
  await proposeRestock(organization);
  await context.route('**/api/fleet*', (route) => route.abort());
  await signIn(page, organization.manager);
  await context.setOffline(true);

  await page.getByRole('radio', { name: 'Attention (2)' }).click();

  await expect(getText(page, /did not load$/)).toBeVisible();
  await expect(getButton(page, /^1 proposal to approve.*\$16$/)).toBeVisible();
  await getButton(page, /^2 vans need a count/).click();
  await getButton(page.getByRole('dialog'), /^Van 2 needs a count/).click();
  await expect(page).toHaveURL(`/count?location=${organization.otherVanId}`);
});

test('offline, likely duplicates are still listed', async ({ page, context, organization }) => {
  await organization.createBin({ name: 'Wax ring' });
  await organization.createProduct({ name: 'WAX RING' });
  await context.route('**/api/fleet*', (route) => route.abort());
  await signInAndOpen(page, organization.manager, '/?view=attention');

  await context.setOffline(true);

  await expect(getButton(page, /^Likely duplicate part/)).toBeVisible();
});

test('a manager is told that their own adjustment needs another reviewer', async ({ page, organization }) => {
  const bin = await organization.createBin({ unit_cost: 390 });
  await organization.manager.applyCommand(buildAdjust(bin, -2));
  await signInAndOpen(page, organization.manager, '/?view=attention');

  await getButton(page, /^1 large adjustment.*\$780$/).click();

  await expect(getButton(page, 'Another manager must review this')).toBeDisabled();
});
