import { parseShelfLabel } from '@fti/domain/codes/shelf-label';
import { getLabelRectangle, LABEL_FORMAT_IDS, LABEL_FORMATS } from '@fti/domain/labels/label-formats';
import { renderLabels } from '@fti/server/features/labels/render-labels';
import sharp from 'sharp';
import { describe, expect } from 'vitest';
import { decodeFrame } from '../../apps/mobile/src/device/camera/frame-decoder';
import { readFrame } from '../../dev/evaluate/kinds/barcodes';
import { test } from '../support/fixtures';
import { rasterizePdf, readPdfPages } from '../support/pdf';
import { createTestOrganization } from '../support/test-organization';

function requestLabels(organization, fields = {}, member = organization.manager) {
  return member.request('POST', '/api/labels', {
    location_ids: [organization.vanId],
    includes_shelves: false,
    parts: 'all',
    format: 'avery_5160',
    ...fields,
  });
}

async function readLabelPages(organization, fields) {
  return readPdfPages((await requestLabels(organization, fields)).rawPayload);
}

/** Returns one list of texts per label. */
async function readLabelTexts(organization, fields) {
  const pages = await readLabelPages(organization, { format: 'single_label', ...fields });
  return pages.map((page) => page.textRuns.map((run) => run.text));
}

async function readPartNames(organization, fields) {
  return (await readLabelTexts(organization, fields)).map(([name]) => name);
}

function expectTextInside({ textRuns }, { x, y, width, height }) {
  expect(textRuns).not.toEqual([]);
  expect(
    textRuns.filter((run) => run.x < x || run.x + run.width > x + width || run.y < y || run.y > y + height),
  ).toEqual([]);
}

describe('selection', () => {
  test('labels run by location and shelf, each shelf before its parts', async ({ organization }) => {
    const { vanId, otherVanId } = organization;
    await organization.createBin({ location_id: otherVanId, code: 'A1', sku: 'CAP', name: 'Cap' });
    await organization.createBin({ code: 'A10', sku: '0017', name: 'Adapter' });
    await organization.createBin({ code: 'A2', sku: 'EL-90', name: '½ in. × 90° Müller' });
    const fields = { location_ids: [otherVanId, vanId], includes_shelves: true };
    expect(await readLabelTexts(organization, fields)).toEqual([
      ['SHELF', 'A2', 'Van 1'],
      ['½ in. × 90° Müller', 'EL-90', 'A2 · Van 1'],
      ['SHELF', 'A10', 'Van 1'],
      ['Adapter', '0017', 'A10 · Van 1'],
      ['SHELF', 'A1', 'Van 2'],
      ['Cap', 'CAP', 'A1 · Van 2'],
    ]);
  });

  test('a shelf with several parts gets one shelf label', async ({ organization }) => {
    await organization.createBin();
    await organization.createBin();
    const labelTexts = await readLabelTexts(organization, { includes_shelves: true, parts: 'none' });
    expect(labelTexts).toEqual([['SHELF', 'A', 'Van 1']]);
  });

  test('parts without a barcode include those with only a pack barcode', async ({ organization }) => {
    await organization.createBin({ name: 'Barcoded', barcode: '042100005264' });
    await organization.createBin({ name: 'Loose' });
    for (const pack_quantity of [1, 25]) {
      const { product_id } = await organization.createBin({ name: `Pack of ${pack_quantity}` });
      const barcode = `PACK-${pack_quantity}`;
      await organization.manager.applyCommand({ kind: 'link_barcode', product_id, barcode, pack_quantity });
    }
    expect(await readPartNames(organization, { parts: 'without_barcode' })).toEqual(['Loose', 'Pack of 25']);
  });

  test('one shelf can be printed alone', async ({ organization }) => {
    await organization.createBin({ code: 'A1', name: 'Elbow' });
    await organization.createBin({ code: 'A2', name: 'Tee' });
    expect(await readPartNames(organization, { shelf_code: 'A2' })).toEqual(['Tee']);
  });

  test('an archived bin gets no label', async ({ organization }) => {
    await organization.createBin({ name: 'Elbow' });
    const { id } = await organization.createBin({ name: 'Tee', quantity: 0 });
    await organization.manager.applyCommand({ kind: 'archive_bin', bin_id: id, archived: true });
    expect(await readPartNames(organization)).toEqual(['Elbow']);
  });

  test('a partly used sheet starts at the given position, and the next at its first', async ({
    organization,
  }) => {
    await organization.createBin({ name: 'Elbow' });
    await organization.createBin({ name: 'Tee' });
    const [firstPage, secondPage] = await readLabelPages(organization, { start_position: 30 });
    expectTextInside(firstPage, getLabelRectangle(LABEL_FORMATS.avery_5160, 29));
    expectTextInside(secondPage, getLabelRectangle(LABEL_FORMATS.avery_5160, 0));
  });

  test('the first PDF is recorded for the setup checklist', async ({ organization, clock }) => {
    await organization.createBin();
    await requestLabels(organization);
    const { changes } = await organization.admin.pullPage();
    expect(changes.setup_progress).toMatchObject([{ labels_printed_at: clock.now().toISOString() }]);
  });
});

describe('refusals', () => {
  test('a technician cannot print labels', async ({ organization }) => {
    await organization.createBin();
    expect((await requestLabels(organization, {}, organization.technician)).statusCode).toBe(403);
  });

  test("another organization's location has nothing to label", async ({ server, organization }) => {
    const { location_id } = await (await createTestOrganization(server)).createBin();
    const response = await requestLabels(organization, { location_ids: [location_id] });
    expect(response.json().message).toBe('There is nothing to label');
  });

  test.for([{ start_position: 31 }, { start_position: 0 }, { format: 'poster' }, { location_ids: [] }])(
    '%j is a bad request',
    async (fields, { organization }) => {
      await organization.createBin();
      expect((await requestLabels(organization, fields)).statusCode).toBe(400);
    },
  );

  test('more labels than the limit are refused', async ({ server, organization }) => {
    const { id } = await organization.createBin();
    await server.query(
      `insert into bins (org_id, id, version, location_id, code, product_id, quantity, min_level, last_count_variance, archived)
       select org_id, gen_random_uuid(), version, location_id, shelf_number, product_id, 0, 0, 0, false
       from bins, generate_series(1, 10000) shelf_number where id = $1`,
      [id],
    );
    const response = await requestLabels(organization);
    expect(response.json().message).toBe('One PDF holds at most 10,000 labels. Choose fewer.');
  });
});

describe.for(LABEL_FORMAT_IDS)('drawing on %s', (formatId) => {
  const format = LABEL_FORMATS[formatId];
  const rectangle = getLabelRectangle(format, 0);
  const locationId = '0b7e4c52-91af-4d3e-8a60-5f2c1d9e7b34';

  function renderLabel(fields) {
    const label = {
      location_id: locationId,
      location_name: 'Van 1',
      shelf_code: 'A1',
      product: null,
      ...fields,
    };
    return renderLabels([label], { title: 'Labels', format, startPosition: 1 });
  }

  /** Decodes the label as a 203 dpi thermal printer would print it, in black and white dots. */
  async function scanLabel(fields) {
    const image = await rasterizePdf(await renderLabel(fields), { rectangle, dotsPerInch: 203 });
    const [code] = await decodeFrame(await readFrame(await sharp(image).threshold().toBuffer()));
    return code;
  }

  test.for([
    '0017',
    'PEX-EL-10',
    'CAP-45/5-440',
    'SB-U248LFA-12345678',
    'Müller ½',
    '球阀-20',
    'x'.repeat(64),
  ])('the part label of SKU %s scans', async (sku) => {
    expect(await scanLabel({ product: { sku, name: 'Elbow' } })).toBe(sku);
  });

  test.for(['A1', 'Tür links, oberste Schublade'])('the label of shelf %s scans', async (code) => {
    expect(parseShelfLabel(await scanLabel({ shelf_code: code }))).toEqual({ locationId, code });
  });

  async function readCompactText(fields) {
    const [page] = await readPdfPages(await renderLabel(fields));
    return page.textRuns.map((run) => run.text.replaceAll(' ', '')).join('');
  }

  const LONG_NAME =
    'Push-to-connect brass pressure reducing valve with gauge and double union, lead free, 15 to 80 psi, left hand, 3/4 in.';
  const LONG_SHELF = 'LEFT SIDE REAR CABINET DRAWER 12';
  const LONG_LOCATION = 'North County Plumbing Service Van 27';

  test.for([
    ['a shelf', null],
    ['a Code 128', { sku: 'PRV-075-LH', name: LONG_NAME }],
    ['a QR', { sku: 'SHARKBITE-PRV-EB45-DOUBLEUNION-LF-075-LH', name: LONG_NAME }],
  ])('long texts are printed whole on %s label', async ([, product]) => {
    const text = await readCompactText({ product, shelf_code: LONG_SHELF, location_name: LONG_LOCATION });

    for (const expected of [LONG_SHELF, LONG_LOCATION, ...Object.values(product ?? {})])
      expect(text).toContain(expected.replaceAll(' ', ''));
  });

  test('texts that cannot fit keep their ends', async () => {
    const text = await readCompactText({
      product: { sku: `${'W'.repeat(60)}-075`, name: `${'W'.repeat(195)} left` },
      shelf_code: `${'W'.repeat(61)}-12`,
      location_name: `${'W'.repeat(193)} Van 27`,
    });

    expect(text).toMatch(/^W+…W+left[W…]+-075[W…]+-12W+…W+Van27$/);
  });

  test.for([
    ['a shelf', null],
    ['a Code 128', { sku: 'W'.repeat(9), name: 'Wide word '.repeat(20) }],
    ['a QR', { sku: 'W'.repeat(64), name: 'W'.repeat(200) }],
  ])('the longest texts stay inside %s label', async ([, product]) => {
    const fields = { product, shelf_code: 'W'.repeat(64), location_name: 'Long name '.repeat(20) };
    const pages = await readPdfPages(await renderLabel(fields));
    expect(pages).toHaveLength(1);
    expectTextInside(pages[0], rectangle);
  });
});
