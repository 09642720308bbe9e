import { describe, expect, test } from '@jest/globals';
import { documentPicker } from './native/document-picker';
import { imagePicker } from './native/image-picker';
import { network } from './native/network';
import { sharedFiles } from './native/sharing';
import { openRoute, signIn, waitForRows } from './support/actions';
import { takeConsoleProblems } from './support/console';
import { organization } from './support/fixtures';
import { findButton, findText, listTexts, press, waitUntil } from './support/screen';

/** A camera stores an upright photo sideways, with this EXIF orientation. */
const ROTATE_CLOCKWISE = 6;

describe('the photo picker', () => {
  async function choosePhoto(selection) {
    imagePicker.selection = selection;
    await signIn(organization.technician);
    await press('Scan Receipt');
    await press('Choose a photo');
  }

  test('a photo reaches the server upright and scaled down', async () => {
    // Noise keeps the JPEG as large as a real photo, which is uploaded in chunks.
    const noise = { type: 'gaussian', mean: 128, sigma: 30 };
    const bytes = await host
      .sharp({ create: { width: 2400, height: 1800, channels: 3, background: 'white', noise } })
      .withMetadata({ orientation: ROTATE_CLOCKWISE })
      .jpeg()
      .toBuffer();
    await choosePhoto({ name: 'receipt.jpg', bytes });

    await press('Send receipt');

    await waitForRows('receipts', {}, [{ status: 'review' }]);
    const [{ image_url }] = await organization.findRows('receipts');
    const { rawPayload } = await organization.technician.request('GET', image_url);
    expect(await host.sharp(rawPayload).metadata()).toMatchObject({ width: 1200, height: 1600 });
  });

  test('a file that is no photo is refused', async () => {
    await choosePhoto({ name: 'receipt.jpg', bytes: Buffer.from('not an image') });

    await findText("That file can't be opened as a photo. Choose another.");
    expect(takeConsoleProblems()).toEqual([expect.stringContaining('Cannot decode receipt.jpg')]);
  });

  test('cancelling returns to the camera', async () => {
    await choosePhoto(undefined);

    await findButton('Take photo', { disabled: false });
    expect(imagePicker.openCount).toBe(1);
    expect(listTexts().join()).not.toContain("can't be opened");
  });
});

test('a receipt of two photos is sent as one', async () => {
  await signIn(organization.technician);
  await press('Scan Receipt');
  await press('Take photo');
  await press('Add a page');
  await press('Take photo');

  await press('Send 2 pages');

  await waitForRows('receipts', {}, [{ page_count: 2 }]);
});

describe('the document picker', () => {
  test("a supplier's PDF reaches the server unchanged", async () => {
    const bytes = await (await host.importSource('test/support/receipts.ts')).createPdf(2);
    documentPicker.selection = { name: 'invoice.pdf', bytes };
    await signIn(organization.technician);
    await press('Scan Receipt');
    await press('Choose a PDF');

    await press('Send 1 document');

    await waitForRows('receipts', {}, [{ is_pdf: true, page_count: 2 }]);
    const [{ image_url }] = await organization.findRows('receipts');
    expect((await organization.technician.request('GET', `${image_url}/pdf`)).rawPayload.equals(bytes)).toBe(
      true,
    );
  });

  async function chooseFile(selection) {
    documentPicker.selection = selection;
    await signIn(organization.manager);
    openRoute('/import');
    await press('Choose a file');
  }

  test("a file's bytes reach the server unchanged, and are imported", async () => {
    const bytes = Buffer.from('SKU,Name,Unit cost\nCU-1,½ in. copper tee,1.50\n', 'latin1');
    await chooseFile({ name: 'parts list.csv', bytes });

    await press(/^Import \d/);

    await waitForRows('products', {}, [{ sku: 'CU-1', name: '½ in. copper tee', unit_cost: 1.5 }]);
  });

  test('cancelling uploads nothing', async () => {
    await chooseFile(undefined);

    await findButton('Choose a file', { disabled: false });
    expect(documentPicker.openCount).toBe(1);
    expect(
      network.requests.filter(({ method, path }) => method === 'POST' && path.includes('import')),
    ).toEqual([]);
  });
});

describe('the share sheet', () => {
  async function exportProperties() {
    await signIn(organization.manager);
    openRoute('/export');
    await press('CSV');
  }

  test('an export is shared whole, with its name and type', async () => {
    await exportProperties();

    await waitUntil(() => expect(sharedFiles).toHaveLength(1));
    const { body } = await organization.manager.request('GET', '/api/exports/properties?format=csv');
    expect(sharedFiles[0]).toMatchObject({
      uri: expect.stringMatching(/properties.*\.csv$/),
      mimeType: 'text/csv',
    });
    expect(sharedFiles[0].bytes.toString()).toBe(body);
  });

  test('a label sheet is shared as a PDF', async () => {
    await organization.createBin();
    await signIn(organization.manager);
    openRoute(`/labels?location=${organization.vanId}`);

    await press(/^Print /);

    await waitUntil(() => expect(sharedFiles).toMatchObject([{ mimeType: 'application/pdf' }]));
    expect(sharedFiles[0].bytes.toString('latin1')).toMatch(/^%PDF-.+%%EOF\s*$/s);
  });

  test('a download that is cut off shows an error and shares nothing', async () => {
    network.onResponse = (path, httpResponse) => {
      if (path.startsWith('/api/exports/'))
        httpResponse.once('data', () => httpResponse.destroy(new Error('The connection was reset'))).pause();
    };

    await exportProperties();

    await findText(/needs a connection/);
    expect(sharedFiles).toEqual([]);
  });
});
