import { expect } from '@playwright/test';
import { buildCount, buildIssue } from '../support/commands';
import {
  addPartBySearch,
  chooseProperty,
  enterQuantity,
  getButton,
  getText,
  issuePart,
  openDestination,
  signIn,
  signInAndOpen,
} from './support/actions';
import { test } from './support/fixtures';

const OFFLINE_BANNER = 'Offline — changes will sync';

test('hiding the page sends what is pending', async ({ page, organization }) => {
  const bin = await organization.createBin({ quantity: 5 });
  await page.clock.install();
  await signIn(page, organization.technician);
  await page.route('**/sync/**', (route) => route.abort());
  await issuePart(page, 'PEX elbow', 2);
  // From here on, no retry timer fires.
  await page.clock.pauseAt(Date.now() + 60_000);
  await expect(getText(page, OFFLINE_BANNER)).toBeVisible();
  await page.unrouteAll({ behavior: 'wait' });

  await page.evaluate(() => {
    Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
    document.dispatchEvent(new Event('visibilitychange'));
  });

  // Each save to IndexedDB waits for a timer of 1 ms.
  await expect.poll(() => page.clock.runFor(5).then(() => organization.getQuantity(bin))).toBe(3);
});

test('a part scanned and issued offline reaches a manager once', async ({
  page,
  context,
  deskPage,
  camera,
  organization,
}) => {
  await organization.createBin({ quantity: 5, barcode: '482070001000' });
  await camera.showBarcode('482070001000');
  await signIn(page, organization.technician);
  await context.setOffline(true);
  await expect(getText(page, OFFLINE_BANNER)).toBeVisible();

  await getButton(page, 'Issue').click();
  await getButton(page, 'Scan').click();
  await getButton(page, 'One more').click();
  await chooseProperty(page, 'Unit 4B');
  await getButton(page, 'Issue 2 to Unit 4B').click();
  await expect(getButton(page, '1 pending')).toBeVisible();
  await context.setOffline(false);
  await expect(getButton(page, '1 pending')).toBeHidden();

  await signInAndOpen(deskPage, organization.manager, `/locations/${organization.vanId}`);
  await expect(
    deskPage.getByRole('row', { name: 'PEX elbow' }).getByRole('cell', { name: '3', exact: true }),
  ).toBeVisible();
  await deskPage.getByRole('radio', { name: 'Movements' }).click();
  await expect(getText(deskPage, /Issued to Unit 4B/)).toHaveCount(1);
});

test('acceptance 8: an offline issue is pending, then syncs once although it is sent twice', async ({
  page,
  context,
  organization,
}) => {
  await organization.createBin({ quantity: 5 });
  await signIn(page, organization.technician);
  await context.setOffline(true);
  await issuePart(page, 'PEX elbow', 1);
  await openDestination(page, 'Settings');
  await expect(getText(page, '1 change pending')).toBeVisible();

  await context.route('**/sync/push', async (route) => {
    await route.fetch();
    await route.continue();
  });
  await context.setOffline(false);

  await expect(getText(page, 'No changes pending')).toBeVisible();
  expect(await organization.findRows('movements', { type: 'issue' })).toHaveLength(1);
});

test('reloading the moment the toast shows loses nothing', async ({ page, context, organization }) => {
  await organization.createBin();
  await signIn(page, organization.technician);
  await context.route('**/sync/*', (route) => route.abort());

  await issuePart(page, 'PEX elbow', 2);
  await page.goto('/');

  await expect(getButton(page, '1 pending')).toBeVisible();
});

test('a second tab takes over without losing either tab’s work', async ({ page, context, organization }) => {
  const bin = await organization.createBin({ quantity: 5 });
  await signIn(page, organization.technician);
  await context.route('**/sync/*', (route) => route.abort());
  await issuePart(page, 'PEX elbow', 1);

  const secondPage = await context.newPage();
  await secondPage.goto('/');
  await getButton(secondPage, 'Use here').click();
  await issuePart(secondPage, 'PEX elbow', 2);
  await getButton(page, 'Use here').click();

  await expect(getButton(page, '2 pending')).toBeVisible();
  await context.unroute('**/sync/*');
  await expect.poll(() => organization.getQuantity(bin)).toBe(2);
});

test('the app refuses to run when IndexedDB cannot open', async ({ page, organization }) => {
  await signIn(page, organization.technician);
  await page.addInitScript(() => {
    indexedDB.open = () => {
      const request = {};
      setTimeout(() =>
        request.onerror({ target: { error: new DOMException('Blocked', 'InvalidStateError') } }),
      );
      return request;
    };
  });

  await page.reload();

  await expect(getText(page, "Can't save on this device")).toBeVisible();
});

test.describe('a rejected change', () => {
  test.beforeEach(async ({ page, context, organization }) => {
    const bin = await organization.createBin({ quantity: 5 });
    await signIn(page, organization.technician);
    await context.setOffline(true);
    await issuePart(page, 'PEX elbow', 4);
    await organization.manager.applyCommand(buildIssue(bin, 3));
    await context.setOffline(false);
    await getButton(page, 'Resolve').click();
    await expect(getText(page, 'Only 2 on hand')).toBeVisible();
  });

  test('can be changed and resent', async ({ page, organization }) => {
    await getButton(page, 'Change and resend').click();
    await enterQuantity(page, '2');
    await getButton(page, 'Issue 2 to Unit 4B').click();

    await expect.poll(() => organization.findRows('bins')).toMatchObject([{ quantity: 0 }]);
    await expect(getButton(page, 'Issue')).toBeVisible();
    await expect(getButton(page, 'Resolve')).toBeHidden();
  });

  test('is not deducted twice when a count has already found its parts missing', async ({
    page,
    organization,
  }) => {
    const [bin] = await organization.findRows('bins');
    await organization.manager.applyCommand(buildCount(bin, 1, new Date()));
    await getButton(page, 'Sync now').click();

    await getButton(page, 'Change and resend').click();
    await enterQuantity(page, '1');
    await getButton(page, 'Issue 1 to Unit 4B').click();

    await expect
      .poll(() => organization.getRow('bins', bin.id))
      .toMatchObject({ quantity: 1, last_count_variance: 0 });
  });

  test('can be discarded', async ({ page, organization }) => {
    await getButton(page, 'Discard').click();
    await getButton(page, 'Discard change').click();

    await expect(getText(page, 'Only 2 on hand')).toBeHidden();
    await expect
      .poll(() => organization.findRows('command_results', { resolution: 'discarded' }))
      .toHaveLength(1);
  });
});

test('Settings lists all of twelve pending changes', async ({ page, context, organization }) => {
  await organization.createBin({ quantity: 12 });
  await signIn(page, organization.technician);
  await context.setOffline(true);
  for (let issueCount = 0; issueCount < 12; issueCount++) {
    await getButton(page, 'Issue').click();
    await addPartBySearch(page, 'PEX elbow');
    await chooseProperty(page, 'Unit 4B');
    await getButton(page, 'Issue 1 to Unit 4B').click();
  }

  await getButton(page, '12 pending').click();

  await expect(getText(page, /^Issue 1 ×/)).toHaveCount(12);
});
