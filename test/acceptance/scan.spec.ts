import { encodeShelfLabel } from '@fti/domain/codes/shelf-label';
import { expect } from '@playwright/test';
import bwipjs from 'bwip-js';
import sharp from 'sharp';
import { buildIssue } from '../support/commands';
import { getButton, getField, getText, openDestination, signIn, signInAndOpen } from './support/actions';
import { DESK_VIEWPORT, PHONE_VIEWPORTS, test } from './support/fixtures';
import { triggerScanner } from './support/keyboard-scanner';

const BARCODE = '482070001000';

async function openIssueParts(page, organization) {
  await signIn(page, organization.technician);
  await getButton(page, 'Issue').click();
  await expect(getButton(page, 'Scan')).toBeVisible();
}

for (const viewport of PHONE_VIEWPORTS) {
  test(`a scanned part is issued in 4 taps in the lower half of ${viewport.width}×${viewport.height}`, async ({
    page,
    camera,
    organization,
  }) => {
    const bin = await organization.createBin({ barcode: BARCODE, quantity: 5 });
    await organization.technician.applyCommand({
      ...buildIssue(bin, 1),
      property_id: organization.propertyId,
    });
    await camera.showBarcode(BARCODE);
    await page.setViewportSize(viewport);
    await signIn(page, organization.technician);

    for (const target of [
      getButton(page, 'Issue'),
      getButton(page, 'Scan'),
      page.getByRole('radio', { name: /Unit 4B/ }),
      getButton(page, 'Issue 1 to Unit 4B'),
    ]) {
      await expect(target).toBeInViewport({ ratio: 1 });
      expect((await target.boundingBox()).y).toBeGreaterThanOrEqual(viewport.height / 2);
      await target.click();
    }

    await expect.poll(() => organization.getQuantity(bin)).toBe(3);
  });
}

test('a lingering label with one known code among three adds 1, offline', async ({
  page,
  context,
  camera,
  organization,
}) => {
  await organization.createBin({ barcode: 'PART-2' });
  const images = await Promise.all(
    ['LOTS-1', 'PART-2', 'UNIT-3'].map((text) =>
      bwipjs.toBuffer({ bcid: 'code128', text, padding: 12, backgroundcolor: 'FFFFFF' }),
    ),
  );
  await camera.showImage(
    await sharp(images, { join: { across: 1 } })
      .png()
      .toBuffer(),
  );
  await openIssueParts(page, organization);
  await context.setOffline(true);

  await getButton(page, 'Scan').click();
  await expect(getText(page, 'Scanned 1/2 in. PEX elbow')).toBeVisible();
  // Longer than the gap after which a label counts again.
  await page.waitForTimeout(2500);

  await expect(getButton(page, 'Quantity 1')).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('a blurred label is read on the fallback decode', async ({ page, camera, organization }) => {
  await organization.createBin({ barcode: BARCODE });
  const label = await bwipjs.toBuffer({
    bcid: 'upca',
    text: BARCODE,
    scale: 3,
    padding: 57,
    backgroundcolor: 'FFFFFF',
  });
  await camera.showImage(await sharp(label).blur(1.9).toBuffer());
  await openIssueParts(page, organization);

  await getButton(page, 'Scan').click();

  // The fallback decode is CPU-bound, so a busy machine needs a longer timeout.
  await expect(getButton(page, 'Quantity 1')).toBeVisible({ timeout: 60_000 });
});

test('a typed unknown code is linked to a part as a pack', async ({ page, camera, organization }) => {
  const bin = await organization.createBin();
  await camera.showImage({ create: { width: 16, height: 16, channels: 3, background: 'grey' } });
  await openIssueParts(page, organization);
  await getButton(page, 'Scan').click();
  await getButton(page, 'Type a code').click();
  await getField(page, 'Barcode').fill('TWIN-PACK');
  await getButton(page, 'Find').click();

  await getButton(page, 'Link to an existing part').click();
  await getButton(page.getByRole('dialog'), /PEX elbow/).click();
  await getButton(page, 'One more').click();
  await getButton(page, 'Link barcode').click();

  await expect(getButton(page.getByRole('main'), 'Quantity 2')).toBeVisible();
  await expect
    .poll(() => organization.getRow('products', bin.product_id))
    .toMatchObject({ extra_barcodes: [{ barcode: 'TWIN-PACK', pack_quantity: 2 }] });
});

test('a manager unlinks a barcode on Product Detail', async ({ page, organization }) => {
  const productId = await organization.createProduct({ barcode: BARCODE });
  await signInAndOpen(page, organization.manager, `/products/${productId}`);

  await getButton(page, `Unlink ${BARCODE}`).click();
  await getButton(page, 'Unlink barcode').click();

  await expect.poll(() => organization.getRow('products', productId)).toMatchObject({ barcode: null });
});

test('a browser without camera APIs offers typing and no torch', async ({ page, organization }) => {
  await page.addInitScript(() => {
    delete Navigator.prototype.mediaDevices;
    delete Navigator.prototype.permissions;
  });
  await openIssueParts(page, organization);

  await getButton(page, 'Scan').click();

  await expect(getText(page, 'The camera is not available')).toBeVisible();
  await expect(getField(page, 'Barcode')).toBeVisible();
  await expect(getButton(page, 'Turn torch on')).toBeHidden();
});

test.describe('with a keyboard scanner', () => {
  test('ten triggers add ten and do not press the focused button', async ({ page, organization }) => {
    await organization.createBin({ barcode: 'EL 050', quantity: 50 });
    await openIssueParts(page, organization);
    await getButton(page, 'Back').focus();

    for (let count = 0; count < 10; count++) await triggerScanner(page, 'EL 050');

    await expect(getButton(page, 'Quantity 10')).toBeVisible();
  });

  test('a scan does not fill the focused quantity', async ({ page, organization }) => {
    await organization.createBin({ barcode: BARCODE });
    await organization.createBin({ name: 'Wax ring', sku: '0017' });
    await page.setViewportSize(DESK_VIEWPORT);
    await openIssueParts(page, organization);
    await triggerScanner(page, BARCODE);
    await getField(page, 'Quantity').fill('3');

    await triggerScanner(page, '0017');

    await expect(getField(page.getByRole('group', { name: 'PEX elbow' }), 'Quantity')).toHaveValue('3');
    await expect(getText(page, 'Wax ring')).toBeVisible();
  });

  test('the tone sounds offline', async ({ page, context, organization }) => {
    await organization.createBin({ barcode: BARCODE });
    await openIssueParts(page, organization);
    await page.evaluate(() => {
      const { play } = HTMLMediaElement.prototype;
      HTMLMediaElement.prototype.play = function () {
        return play.call(this).then(() => (window.hasPlayedTone = true));
      };
    });
    await context.setOffline(true);

    await triggerScanner(page, BARCODE);

    await expect.poll(() => page.evaluate(() => window.hasPlayedTone)).toBe(true);
  });

  test('a barcode with two owners asks which', async ({ page, organization }) => {
    await organization.createBin({ barcode: BARCODE });
    await organization.createBin({ name: 'Wax ring', barcode: BARCODE });
    await openIssueParts(page, organization);

    await triggerScanner(page, BARCODE);
    await getButton(page.getByRole('dialog', { name: 'Which part is it?' }), /Wax ring/).click();

    await expect(getButton(page.getByRole('group', { name: 'Wax ring' }), 'Quantity 1')).toBeVisible();
  });

  test('a shelf label opens its shelf', async ({ page, organization }) => {
    await openIssueParts(page, organization);

    await triggerScanner(page, encodeShelfLabel(organization.vanId, 'Top #2'));

    await expect(page).toHaveURL(
      (url) =>
        url.pathname === `/locations/${organization.vanId}` && url.searchParams.get('shelf') === 'Top #2',
    );
  });
});

test('an unknown barcode offers to create an off-catalog product', async ({ page, camera, organization }) => {
  await camera.showBarcode('WAX-77', 'code128');
  await signIn(page, organization.technician);
  await openDestination(page, 'Search');

  await getButton(page, 'Scan').click();
  await getButton(page.getByRole('dialog'), 'Create off-catalog product').click();
  await getField(page, 'Name').fill('Jumbo wax ring');
  await getField(page, 'Unit cost (USD)').fill('1,35');
  await getButton(page, 'Save part').click();

  await expect(getText(page, 'Off-catalog')).toBeVisible();
  await expect
    .poll(() => organization.findRows('products'))
    .toMatchObject([{ name: 'Jumbo wax ring', barcode: 'WAX-77', unit_cost: 1.35, off_catalog: true }]);
});

test('a search result shows the quantity in each bin across locations', async ({ page, organization }) => {
  const { product_id } = await organization.createBin({ quantity: 5, sku: 'PEX-EL-10' });
  await organization.createBin({
    location_id: organization.warehouseId,
    product_id,
    code: 'W7',
    quantity: 40,
  });
  await signIn(page, organization.manager);
  await openDestination(page, 'Search');

  await getField(page, 'Name, SKU or barcode').fill('pex-el');

  await expect(getButton(page, /Van 1 A: 5 Warehouse W7: 40/)).toBeVisible();
});

test.describe('with camera permission denied', () => {
  test.use({ permissions: [] });

  test('acceptance 10: the settings prompt appears, and typing a barcode works', async ({
    page,
    organization,
  }) => {
    await organization.createBin({ barcode: BARCODE });
    await signIn(page, organization.technician);
    await openDestination(page, 'Search');

    await getButton(page, 'Scan').click();
    await expect(getButton(page, 'Open settings')).toBeVisible();
    await getField(page, 'Barcode').fill(BARCODE);
    await getButton(page, 'Find').click();

    await expect(page.getByRole('heading', { name: '1/2 in. PEX elbow' })).toBeVisible();
  });
});
