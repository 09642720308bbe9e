import { expect } from '@playwright/test';
import { buildAdjust } from '../support/commands';
import {
  getButton,
  getField,
  getText,
  openDestination,
  signIn,
  signInAndOpen,
  submitSignIn,
} from './support/actions';
import { chooseFilter } from './support/filter-actions';
import { DESK_VIEWPORT, test } from './support/fixtures';
import { getTableRows } from './support/tables';

function getTitle(page, name) {
  return page.getByRole('heading', { name, level: 1 });
}

test.describe('at a desk', () => {
  test.use({ viewport: DESK_VIEWPORT });

  test("a manager's sidebar has eleven entries", async ({ page, organization }) => {
    await signIn(page, organization.manager);

    await expect(page.getByRole('navigation').getByRole('button')).toHaveText([
      ...['Home', 'Search', 'Orders', 'Receive', 'Receipts', 'To bill'],
      ...['Counts', 'Movements', 'Reports', 'Manage', 'Settings'],
    ]);
  });

  test('each entry of Manage opens a screen of the same name', async ({ page, organization }) => {
    await signInAndOpen(page, organization.manager, '/manage');
    await getButton(page, 'Export').waitFor();

    for (const name of await page.getByRole('main').getByRole('button').allTextContents()) {
      await getButton(page.getByRole('main'), name).click();
      await expect.soft(getTitle(page, name)).toHaveText(name);
      await getButton(page, 'Back').click();
    }
  });

  test('Back retraces the sidebar, to a page with its filter and sort', async ({ page, organization }) => {
    await organization.createBin();
    await organization.createBin({ location_id: organization.otherVanId });
    await signIn(page, organization.manager);
    await openDestination(page, 'Movements');
    await chooseFilter(page, 'Location', 'Van 2');
    const valueHeader = page.getByRole('columnheader', { name: /^Value$/i });
    await valueHeader.click();
    for (const name of ['Counts', 'Home', 'Settings', 'Home']) await openDestination(page, name);
    await expect(page).toHaveURL('/');

    for (const title of ['Settings', 'Test Plumbing', 'Counts', 'Movements']) {
      await page.goBack();
      await expect(getTitle(page, title)).toBeVisible();
    }

    await expect(getTableRows(page)).toHaveText([/Van 2/]);
    await expect(valueHeader).toHaveAttribute('aria-sort', 'ascending');
  });

  test("a reload keeps a table's sort and typed filter", async ({ page, organization }) => {
    await signIn(page, organization.manager);
    await page.getByRole('columnheader', { name: 'Location' }).dblclick();
    await getField(page, 'Filter by location or person').fill('van');
    await page.waitForURL(/q=van/);

    await page.reload();

    await expect(getTableRows(page)).toHaveText([/Van 2/, /Van 1/]);
  });

  for (const [path, fieldName] of [
    ['/suppliers', 'Filter parts'],
    ['/levels', 'Part or shelf'],
  ]) {
    test(`a reload keeps the typed filter of ${path}`, async ({ page, organization }) => {
      await signInAndOpen(page, organization.manager, path);
      await getField(page, fieldName).fill('elbow');
      await page.waitForURL(/q=elbow/);

      await page.reload();

      await expect(getField(page, fieldName)).toHaveValue('elbow');
    });
  }

  test('a reload returns to the same row of an older page', async ({ page, organization }) => {
    const bin = await organization.createBin();
    for (let quantity = 1; quantity <= 80; quantity++)
      await organization.technician.applyCommand(buildAdjust(bin, quantity));
    await signInAndOpen(page, organization.manager, '/movements');
    await getButton(page, 'Show older').click();
    const oldRow = getTableRows(page).filter({ has: page.getByText('+2', { exact: true }) });
    await getTableRows(page).first().hover();
    await expect(async () => {
      await page.mouse.wheel(0, 2000);
      await expect(oldRow).toBeInViewport({ timeout: 100 });
    }).toPass({ intervals: [0] });
    const getSavedQuantity = async () =>
      (await organization.getRow('movements', new URL(page.url()).searchParams.get('row')))?.qty_delta ?? NaN;
    await expect.poll(getSavedQuantity).toBeLessThan(15);
    const savedQuantity = await getSavedQuantity();

    await page.reload();

    await expect(getText(page, `+${savedQuantity}`)).toBeInViewport();
  });

  test("the sidebar's pages have no back arrow, and the pages under them do", async ({
    page,
    organization,
  }) => {
    await signInAndOpen(page, organization.manager, '/counts');
    await expect(getButton(page, 'Back')).toBeHidden();

    await getButton(page, 'Start a count').click();

    await expect(getButton(page, 'Back')).toBeVisible();
  });

  test('an address that is opened signed out is shown after signing in', async ({ page, organization }) => {
    const visitedPaths = new Set();
    page.on('framenavigated', (frame) => visitedPaths.add(new URL(frame.url()).pathname));
    await page.goto('/orders?stage=send');

    await submitSignIn(page, organization.manager);

    await expect(getTitle(page, 'Orders')).toBeVisible();
    await expect(page).toHaveURL('/orders?stage=send');
    expect(visitedPaths).not.toContain('/adjust');
  });

  test('a screen that fails leaves the navigation working, and can be tried again', async ({
    page,
    organization,
  }) => {
    await page.route('**/api/counts', (route) => route.fulfill({ json: { counts: [null] } }));
    await signInAndOpen(page, organization.manager, '/counts');
    await expect(getTitle(page, 'Something went wrong')).toBeVisible();

    await openDestination(page, 'Receipts');
    await expect(getTitle(page, 'Receipts')).toBeVisible();
    await page.goBack();
    await page.unroute('**/api/counts');
    await getButton(page, 'Try again').click();

    await expect(getText(page, 'No counts yet')).toBeVisible();
  });
});

test("a sidebar's page has a back arrow on a phone", async ({ page, organization }) => {
  await signInAndOpen(page, organization.manager, '/manage');
  await getButton(page, 'Counts').click();

  await getButton(page, 'Back').click();

  await expect(page).toHaveURL('/manage');
});

test('a link with a broken id says so in plain words', async ({ page, organization }) => {
  await signInAndOpen(page, organization.manager, '/movements?location_id=4f2a');

  await expect(getText(page, 'That link is not valid. Check that all of it was copied.')).toBeVisible();
});

test('a link with a broken id can be cleared', async ({ page, organization }) => {
  await organization.createBin();
  await signInAndOpen(page, organization.manager, '/movements?location_id=4f2a');

  await getButton(page, 'Clear filters').click();

  await expect(getButton(page, /PEX elbow/)).toBeVisible();
});
