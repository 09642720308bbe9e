import { fileURLToPath } from 'node:url';
import { expect } from '@playwright/test';
import { DEMO_TECHNICIAN, DEMO_VANS } from '../../dev/demo/company';
import { getButton, signIn } from './support/actions';
import { test } from './support/demo-fixtures';

const BARCODE_FILE = fileURLToPath(new URL('../../docs/images/demo-barcode.png', import.meta.url));

async function readElbowQuantity(server) {
  const [{ quantity }] = await server.query(
    'select quantity from bins join products on products.id = product_id where location_id = $1 and barcode = $2',
    [DEMO_VANS[0].id, '482070001000'],
  );
  return quantity;
}

test("the README's barcode issues two elbows offline", async ({ page, context, server, camera }) => {
  const quantityBefore = await readElbowQuantity(server);
  await camera.showImage(BARCODE_FILE);
  await signIn(page, DEMO_TECHNICIAN);
  await getButton(page, /^Van 1/).waitFor();
  await context.setOffline(true);

  for (const name of ['Issue', 'Scan', 'One more']) await getButton(page, name).click();
  await page.getByRole('radio', { name: /^Unit 4B/ }).click();
  await getButton(page, 'Issue 2 to Unit 4B').click();
  await context.setOffline(false);

  await expect.poll(() => readElbowQuantity(server)).toBe(quantityBefore - 2);
});

test("the README's kit asks for the heater's serial number", async ({ page }) => {
  await signIn(page, DEMO_TECHNICIAN);

  for (const name of [/^Unit 4B WO-/, 'Kits', /^Water heater install/, /^Issue .* to Unit 4B$/])
    await getButton(page, name).click();

  await expect(getButton(page, 'Issue now, add it later')).toBeVisible();
});
