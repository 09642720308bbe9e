// Writes the pictures of the app in docs/images, from the demo company.
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { DEMO_MANAGER, DEMO_TECHNICIAN, DEMO_VANS } from '../../dev/demo/company';
import { buildPrintedReceipt, drawReceipt } from '../../dev/draw-receipt';
import {
  addPartBySearch,
  enterQuantity,
  getButton,
  getField,
  getText,
  openDestination,
  signIn,
  waitForScreen,
} from '../acceptance/support/actions';
import { countBin } from '../acceptance/support/count-actions';
import { test } from '../acceptance/support/demo-fixtures';
import { resolveRoute } from '../acceptance/support/screen-addresses';

const IMAGE_DIRECTORY = fileURLToPath(new URL('../../docs/images', import.meta.url));
const GAP_PX = 12;
const ANIMATION_MS = 600;
const ELBOW_SKU = 'PEX-EL-10';

async function takeScreenshot(page, colorScheme = 'light') {
  await page.emulateMedia({ colorScheme });
  await page.mouse.move(0, 0);
  await waitForScreen(page);
  await page.waitForTimeout(ANIMATION_MS);
  return page.screenshot();
}

/** Writes `screenshots` side by side, with a palette to keep the file small. */
async function writePicture(name, screenshots) {
  const join = { across: screenshots.length, shim: GAP_PX, background: '#74879E' };
  await (screenshots.length > 1 ? sharp(screenshots, { join }) : sharp(screenshots[0]))
    .png({ palette: true, colors: 128, dither: 0 })
    .toFile(`${IMAGE_DIRECTORY}/${name}.png`);
}

async function scanTwoElbows(page, camera) {
  await camera.showImage(`${IMAGE_DIRECTORY}/demo-barcode.png`);
  await getButton(page, 'Scan').click();
  await getText(page, /^Scanned /).waitFor();
  await getButton(page, 'One more').click();
  await page.getByRole('radio', { name: /^Unit 4B/ }).click();
}

async function startShelfCount(page) {
  await page.getByRole('checkbox', { name: /^Shelf A1/ }).click();
  await getButton(page, /^Count /)
    .last()
    .click();
}

/** Returns the quantities of the open count's bins, in the order of the screen. */
async function readShownQuantities(page, server) {
  await getButton(page, 'Next').waitFor();
  const skus = await getText(page, /^[A-Z]+-[A-Z]+-\d+$/).allTextContents();
  const bins = await server.query(
    'select sku, quantity from bins join products on products.id = product_id where location_id = $1',
    [DEMO_VANS[0].id],
  );
  return skus.map((sku) => bins.find((bin) => bin.sku === sku).quantity);
}

test('manager', async ({ deskPage: page }) => {
  const savePage = async (name) => writePicture(name, [await takeScreenshot(page)]);
  const lossLink = page.getByRole('row', { name: /Van 4/ }).getByText(/^\$/).nth(1);
  await signIn(page, DEMO_MANAGER);
  await lossLink.waitFor();
  await savePage('manager');
  await lossLink.click();
  await getText(page, /^Total /).waitFor();
  await savePage('manager-movements');
  await openDestination(page, 'Orders');
  await savePage('manager-orders');
  await page.goto(`/locations/${DEMO_VANS[2].id}/score?view=penalty_a`);
  await savePage('manager-score');
});

test.describe('technician', () => {
  test.use({ viewport: { width: 412, height: 892 } });
  test.beforeEach(({ page }) => signIn(page, DEMO_TECHNICIAN));

  test('overview', async ({ page, server, camera }) => {
    const screenshots = [await takeScreenshot(page)];
    await getButton(page, 'Issue').click();
    await scanTwoElbows(page, camera);
    screenshots.push(await takeScreenshot(page, 'dark'));
    await page.goto('/count');
    await startShelfCount(page);
    for (const quantity of (await readShownQuantities(page, server)).slice(0, 2))
      await countBin(page, String(quantity));
    screenshots.push(await takeScreenshot(page, 'dark'));
    await page.goto(await resolveRoute(server, '/receipts/[id]'));
    screenshots.push(await takeScreenshot(page));
    await writePicture('technician', screenshots);
  });

  test('issue', async ({ page, camera }) => {
    const screenshots = [await takeScreenshot(page)];
    await getButton(page, 'Issue').click();
    await getButton(page.getByRole('main'), 'Search').click();
    await getField(page, 'Name, SKU or barcode').fill('1/2 pex ell');
    screenshots.push(await takeScreenshot(page));
    await getButton(page, 'Close').click();
    await scanTwoElbows(page, camera);
    screenshots.push(await takeScreenshot(page));
    await getButton(page, 'Stop scanning').click();
    await enterQuantity(page, '40');
    screenshots.push(await takeScreenshot(page));
    await writePicture('technician-issue', screenshots);
  });

  test('receipt', async ({ page, context, server }) => {
    const reviewPath = await resolveRoute(server, '/receipts/[id]');
    await page.goto(reviewPath);
    const reviewScreenshot = await takeScreenshot(page);
    await page.goto('/scan-receipt');
    const lines = await server.query(
      'select * from receipt_lines where receipt_id = $1 order by line_index',
      [reviewPath.split('/').at(-1)],
    );
    const buffer = await drawReceipt(buildPrintedReceipt('Northside Hardware', lines));
    const fileChooser = page.waitForEvent('filechooser');
    await getButton(page, 'Choose a photo').click();
    await (await fileChooser).setFiles({ name: 'receipt.jpg', mimeType: 'image/jpeg', buffer });
    await getButton(page, 'Send receipt').waitFor();
    const photoScreenshot = await takeScreenshot(page);
    await context.setOffline(true);
    await getButton(page, 'Send receipt').click();
    await getText(page, 'Saved on this device').waitFor();
    await writePicture('technician-receipt', [photoScreenshot, await takeScreenshot(page), reviewScreenshot]);
  });

  test('stock', async ({ page, server }) => {
    await getButton(page, 'Receive').click();
    await getButton(page, /^Van 1 /)
      .first()
      .click();
    await getButton(page, 'All arrived').click();
    await getButton(page, 'One less').first().click();
    await getButton(page, 'Write off 1').click();
    await page.getByRole('radio', { name: 'Short shipped' }).click();
    await getButton(page.getByRole('dialog'), 'Write off 1').click();
    const screenshots = [await takeScreenshot(page)];
    await page.goto('/transfer');
    await addPartBySearch(page, ELBOW_SKU);
    await enterQuantity(page, '4');
    screenshots.push(await takeScreenshot(page));
    await page.goto(await resolveRoute(server, '/adjust'));
    await page.getByRole('radio', { name: 'Damaged' }).click();
    screenshots.push(await takeScreenshot(page));
    await page.goto(await resolveRoute(server, '/locations/[id]/score'));
    screenshots.push(await takeScreenshot(page));
    await writePicture('technician-stock', screenshots);
  });

  // Last, because it submits a count, which the other pictures would show.
  test('count', async ({ page, server }) => {
    await getButton(page, 'Count').click();
    const screenshots = [await takeScreenshot(page)];
    await startShelfCount(page);
    const [firstQuantity, ...otherQuantities] = await readShownQuantities(page, server);
    await countBin(page, String(firstQuantity - 1));
    screenshots.push(await takeScreenshot(page));
    for (const quantity of otherQuantities) await countBin(page, String(quantity));
    await getButton(page, /^Submit /).click();
    await getButton(page, /^Confirm /).waitFor();
    screenshots.push(await takeScreenshot(page));
    await writePicture('technician-count', screenshots);
  });
});
