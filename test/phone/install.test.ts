import { beforeEach, expect, test } from '@jest/globals';
import { assignJob } from '../support/jobs';
import { buildKit } from '../support/kits';
import { createHeaterBin, readSerialNumbers } from '../support/serial-numbers';
import { listCameraViews, showBarcode } from './native/camera';
import { signIn } from './support/actions';
import { organization } from './support/fixtures';
import { findButton, findText, press, waitUntil } from './support/screen';

beforeEach(async () => {
  const { product_id } = await createHeaterBin(organization, { barcode: 'MODEL50' });
  await organization.manager.applyCommand(buildKit(product_id, { lines: [{ product_id, qty: 1 }] }));
  await assignJob(organization);
  await signIn(organization.technician);
  await press(/^WO-7/);
  await press('Kits');
  await press(/^Water heater install/);
  await press('Issue 1 to Unit 4B');
  await findButton('Issue now, add it later');
  await waitUntil(() => expect(listCameraViews().length).toBe(1));
});

test("the camera skips the part's own barcode, and takes the serial number beside it", async () => {
  await showBarcode('MODEL50');
  await showBarcode('Q412601873');
  await findText('Q412601873');
  await press('Issue 1 to Unit 4B');

  await waitUntil(async () => expect(await readSerialNumbers(organization)).toEqual(['Q412601873']));
});

test('of two unknown codes on one label, the user chooses the serial number', async () => {
  await showBarcode('XG50T06');
  await showBarcode('Q412601873');
  await findText('Which code is the serial number?');
  await press('Q412601873');
  await press('Issue 1 to Unit 4B');

  await waitUntil(async () => expect(await readSerialNumbers(organization)).toEqual(['Q412601873']));
});
