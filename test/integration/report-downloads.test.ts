import { MAX_PREVIEW_ROWS } from '@fti/domain/wire/reports';
import { MOVEMENTS_PER_PAGE, readMovementRows } from '@fti/server/features/reports/read-movement-rows';
import { createReportReader } from '@fti/server/features/reports/report-reader';
import Papa from 'papaparse';
import { readSheet } from 'read-excel-file/node';
import { expect } from 'vitest';
import { createBulkCompany } from '../support/bulk-company';
import { buildAdjust, buildIssue } from '../support/commands';
import { test as baseTest } from '../support/fixtures';
import { ALL_DAYS, readReportPreview, readReportRows, requestReport } from '../support/reports';

const FORMULA = '=HYPERLINK("a","b")';
const BIN_COUNT = 2500;
const MOVEMENT_COUNT = 2 * BIN_COUNT;

/** Adds a `company` whose reports have more rows than one page. */
const test = baseTest.extend({
  company: [
    async ({ server }, provide) => {
      const size = { vanCount: 10, binsPerVan: BIN_COUNT / 10, partCount: 500, propertyCount: 10 };
      await provide(await createBulkCompany(server, { ...size, movementCount: MOVEMENT_COUNT }));
    },
    { scope: 'file' },
  ],
});

/** Uses `FORMULA` as the part's name, the property's label and the note. */
async function issueWithFormulas(organization) {
  const bin = await organization.createBin({ name: FORMULA, sku: '0017' });
  const property_id = await organization.createProperty(FORMULA);
  await organization.technician.applyCommand(
    buildIssue(bin, 2, { property_id, job_number: '+1', note: FORMULA }),
  );
}

/** Reads the first of `rows`, runs `callback` while the rest wait, and returns how many rows there were. */
async function countRowsWithPause(rows, callback) {
  const readRows = [];
  for await (const row of rows) {
    if (readRows.push(row) === 1) await callback();
  }
  return readRows.length;
}

async function expectNoOpenTransaction(server) {
  const sql =
    "select query from pg_stat_activity where datname = current_database() and xact_start is not null and backend_type = 'client backend' and pid <> pg_backend_pid()";
  await expect.poll(() => server.query(sql), { timeout: 20_000 }).toEqual([]);
}

test('CSV keeps names and notes as text', async ({ organization }) => {
  await issueWithFormulas(organization);
  const { body } = await requestReport(organization.manager, 'movements', { type: 'issue', format: 'csv' });
  const escapedFormula = `'${FORMULA}`;
  expect(Papa.parse(body.trim(), { header: true }).data).toMatchObject([
    {
      Part: escapedFormula,
      Property: escapedFormula,
      Note: escapedFormula,
      'Job number': "'+1",
      Quantity: '-2',
    },
  ]);
});

test('XLSX keeps names as text and amounts as numbers', async ({ organization }) => {
  await issueWithFormulas(organization);
  const { rawPayload } = await requestReport(organization.manager, 'usage', { format: 'xlsx' });
  expect(await readSheet(rawPayload)).toEqual([
    ['Property', 'Address', 'Job number', 'Part', 'SKU', 'Unit', 'Quantity', 'Cost'],
    [FORMULA, null, '+1', FORMULA, '0017', 'each', 2, 4],
  ]);
});

test("XLSX has times as dates, on the organization's clock", async ({ organization }) => {
  await organization.createBin();
  const { rawPayload } = await requestReport(organization.manager, 'movements', { format: 'xlsx' });
  const [, [happenedAt]] = await readSheet(rawPayload);
  expect(happenedAt).toEqual(new Date('2027-03-01T09:00:00Z'));
});

test.for(['usage', 'losses', 'movements'])(
  "one location's %s download names it",
  async (name, { organization }) => {
    const bin = await organization.createBin();
    await organization.technician.pushCommands([buildIssue(bin, 1), buildAdjust(bin, -1)]);
    const { headers, body } = await requestReport(organization.manager, name, {
      location_id: bin.location_id,
      format: 'csv',
    });
    expect(headers['content-disposition']).toContain('-van-1-2020-01-01');
    expect(Papa.parse(body.trim(), { header: true }).data[0].Location).toBe('Van 1');
  },
);

test('a preview is cut to its largest rows, but its totals are not', async ({ company }) => {
  const values = (await readReportRows(company, 'stock-value'))
    .map(({ value }) => value)
    .sort((left, right) => right - left);
  const preview = await readReportPreview(company, 'stock-value');
  expect(preview.rows.map(({ value }) => value)).toEqual(values.slice(0, MAX_PREVIEW_ROWS));
  expect(preview.row_count).toBe(BIN_COUNT);
  expect(preview.totals.value).toBe(
    values.reduce((cents, value) => cents + Math.round(value * 100), 0) / 100,
  );
});

test('a report holds no connection while its client pauses', async ({ server, company }) => {
  const rows = createReportReader(server.database).readRows(
    await company.manager.getCaller(),
    'reconciliation',
    ALL_DAYS,
  );
  expect(await countRowsWithPause(rows, () => expectNoOpenTransaction(server))).toBe(BIN_COUNT);
});

test('the movements export holds no connection while its client pauses', async ({ server, company }) => {
  const rows = readMovementRows(server.database, await company.manager.getCaller(), {});
  expect(await countRowsWithPause(rows, () => expectNoOpenTransaction(server))).toBeGreaterThan(
    MOVEMENTS_PER_PAGE,
  );
});

test('the movements export leaves out what is pushed after it starts', async ({ server, company }) => {
  const [bin] = await company.findRows('bins');
  const rows = readMovementRows(server.database, await company.manager.getCaller(), {});
  expect(await countRowsWithPause(rows, () => company.manager.applyCommand(buildIssue(bin, 1)))).toBe(
    MOVEMENT_COUNT,
  );
});
