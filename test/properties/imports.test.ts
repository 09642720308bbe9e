import { randomUUID } from 'node:crypto';
import { normalizeShelfCode } from '@fti/domain/codes/shelf-code';
import { deriveBinId } from '@fti/domain/primitives/ids';
import fc from 'fast-check';
import Papa from 'papaparse';
import { expect } from 'vitest';
import { buildAdjust } from '../support/commands';
import { test } from '../support/fixtures';
import { finishImport, listStock, previewImport, undoImport } from '../support/imports';
import { waitForScore } from '../support/scores';
import { createEmptyOrganization } from '../support/test-organization';
import { SEED } from './arbitraries';
import { resaveRows, SPREADSHEETS } from './resave-file';

/** Each run sets up an organization on the real server. `PROPERTY_RUNS` asks for more. */
const PARAMETERS = { seed: SEED, numRuns: Number(process.env.PROPERTY_RUNS ?? 12), endOnFailure: true };
const TEST_OPTIONS = { timeout: PARAMETERS.numRuns * 15_000 };

/** A spreadsheet changes most of these, and makes some of them the same. */
const SKUS = [
  '0017',
  '17',
  '10-24',
  '24-Oct',
  '1/2',
  '1-2',
  'MAR5',
  '-5',
  '1E5',
  '100000',
  '1.50',
  '123456789012',
  'true',
  'TRUE',
  'N/A',
  'T1',
  't1',
];
const NAMES = ['Tee', 'Cap', '3/4', '007', '"Y" strainer 1/2"', 'Caño ½', '=1+1', 'Total'];
const SHELVES = ['01', '1', '1-2', '2-1', '2-JAN', '1E2', '100', '1.10', '1.1', 'N/A', 'Main', 'A1'];
const LOCATION_NAMES = ['Van 1', '07', '7', '3-4'];
const UNITS = ['each', 'EA', 'ft', 'roll'];
const COSTS = [0, 0.000001, 0.125, 1.125, 2, 11.4, 1249.99, 123456.654321];
const QUANTITIES = [0, 0.5, 1, 6, 40, 137.25, 1500];

const pickFrom = (values) => fc.constantFrom(...values);
const pickOrBlank = (values) => pickFrom(['', ...values]);

const anyCompany = fc.uniqueArray(
  fc.record({
    sku: pickFrom(SKUS),
    name: pickFrom(NAMES),
    unit: pickFrom(UNITS),
    unit_cost: pickFrom(COSTS),
    bins: fc.uniqueArray(
      fc.record({
        locationName: pickFrom(['Van 1', ...LOCATION_NAMES]),
        code: pickFrom(SHELVES),
        opening_qty: pickFrom(QUANTITIES),
        min_level: pickFrom([0, 2]),
        max_level: pickFrom([null, 9]),
        isAdjusted: pickFrom([false, false, true]),
      }),
      { selector: ({ locationName, code }) => locationName + code, maxLength: 5 },
    ),
  }),
  { selector: ({ sku }) => sku, minLength: 6, maxLength: 12 },
);

/** The adjustments cost points, so each score depends on the value of its location's stock. */
async function createCompany(server, products) {
  const organization = await createEmptyOrganization(server);
  const locationIds = {};
  for (const name of LOCATION_NAMES) locationIds[name] = await organization.createLocation(name);
  const commands = products.flatMap(({ bins, ...fields }) => {
    const product_id = randomUUID();
    const binCommands = bins.flatMap(({ locationName, isAdjusted, ...settings }) => {
      const location_id = locationIds[locationName];
      const id = deriveBinId(location_id, normalizeShelfCode(settings.code), product_id);
      const setBins = { kind: 'set_bins', location_id, lines: [{ product_id, ...settings }] };
      return isAdjusted ? [setBins, buildAdjust({ id }, 1)] : [setBins];
    });
    return [{ kind: 'create_product', product_id, off_catalog: false, ...fields }, ...binCommands];
  });
  const results = await organization.admin.pushCommands(commands);
  expect(results.filter(({ status }) => status !== 'applied')).toEqual([]);
  return organization;
}

/** Returns the finished import, or undefined if its preview cannot be confirmed. */
async function importUnlessBlocked({ admin }, content, options) {
  const draft = await previewImport(admin, content, options);
  return draft.preview.blocked_reason ? undefined : finishImport(admin, draft);
}

async function readStock(server, organization) {
  const [{ value }] = await server.query(
    `select sum(quantity * unit_cost)::text as value
     from bins join products on (products.org_id, products.id) = (bins.org_id, product_id) where bins.org_id = $1`,
    [organization.id],
  );
  return { value, bins: await listStock(organization) };
}

/** Edits a column that is no quantity or cost in every row, so that there is something to confirm, and one shelf. */
async function downloadEditedExport({ admin }, kind) {
  const { body } = await admin.request('GET', `/api/exports/${kind}?format=csv`);
  const { data: rows, meta } = Papa.parse(body.trim(), { header: true });
  const editedRows = rows.map((row, index) => ({
    ...row,
    Minimum: '1',
    'Pack size': '10',
    Shelf: index === 0 ? 'Z9' : row.Shelf,
  }));
  return [meta.fields, ...editedRows.map((row) => meta.fields.map((field) => row[field]))];
}

test(
  'an export that a spreadsheet has saved changes no quantity and no value',
  TEST_OPTIONS,
  async ({ server }) => {
    let importCount = 0;
    const property = fc.asyncProperty(
      anyCompany,
      pickFrom(Object.keys(SPREADSHEETS)),
      async (products, spreadsheetName) => {
        const organization = await createCompany(server, products);
        const expectedStock = await readStock(server, organization);
        for (const [exportedKind, kind] of [
          ['bins', 'bins'],
          ['bins', 'catalog'],
          ['catalog', 'catalog'],
        ]) {
          const content = await resaveRows(
            await downloadEditedExport(organization, exportedKind),
            SPREADSHEETS[spreadsheetName],
          );
          if (await importUnlessBlocked(organization, content, { kind })) importCount++;
          expect(await readStock(server, organization)).toEqual(expectedStock);
        }
      },
    );
    await fc.assert(property, PARAMETERS);
    expect(importCount).toBeGreaterThanOrEqual(PARAMETERS.numRuns);
  },
);

const anyImport = fc.record({
  rows: fc.array(
    fc.record({
      Location: pickFrom(['Van 1', 'Van 1', '07', 'New van']),
      Shelf: pickOrBlank(SHELVES),
      SKU: pickOrBlank([...SKUS, 'NEW-1', 'NEW-2']),
      Name: pickOrBlank([...NAMES, 'Union']),
      Unit: pickFrom(['', '', '', ...UNITS]),
      Cost: pickOrBlank([0.5, 3, 19.99]),
      Quantity: pickOrBlank(QUANTITIES),
      Min: pickOrBlank([0, 4]),
      Max: pickOrBlank([5, 30]),
      Supplier: pickOrBlank(['Harbor Supply', 'Ridge Pipe']),
    }),
    { minLength: 8, maxLength: 25 },
  ),
  options: fc.record({
    kind: pickFrom(['bins', 'bins', 'catalog']),
    create_locations: fc.boolean(),
    shelf_rule: pickFrom(['moved', 'second_shelf']),
    cost_rule: pickFrom(['first', 'last', 'changed']),
    unit_answers: fc.dictionary(fc.integer({ min: 2, max: 26 }).map(String), pickFrom([2, 100])),
  }),
});

/** Returns all that a manager can see of the active rows, in a fixed order. */
async function readCompany(server, organization) {
  await waitForScore(server, organization);
  const queries = [
    'select location_id, product_id, code, quantity, min_level, max_level from bins',
    'select sku, name, unit, unit_cost, supplier_id from products left join product_suppliers using (org_id, id)',
    'select name, score, penalty_a, penalty_b, penalty_c from locations',
    'select name from suppliers',
  ];
  return Promise.all(
    queries.map((sql) =>
      server.query(`select * from (${sql} where org_id = $1 and not archived) result order by result`, [
        organization.id,
      ]),
    ),
  );
}

test(
  'undoing imports from the last restores every quantity, cost, level and score',
  TEST_OPTIONS,
  async ({ server, clock }) => {
    let undoCount = 0;
    const property = fc.asyncProperty(
      anyCompany,
      fc.array(anyImport, { minLength: 1, maxLength: 3 }),
      async (products, files) => {
        const organization = await createCompany(server, products);
        const imports = [];
        for (const { rows, options } of files) {
          clock.advanceTime({ seconds: 1 });
          const expectedCompany = await readCompany(server, organization);
          const importState = await importUnlessBlocked(organization, Papa.unparse(rows), options);
          if (importState) imports.unshift({ importState, expectedCompany });
        }
        for (const { importState, expectedCompany } of imports) {
          clock.advanceTime({ seconds: 1 });
          const { preview, rejections } = await undoImport(organization.admin, importState);
          undoCount++;
          expect([...importState.rejections, ...preview.problems, ...rejections]).toEqual([]);
          expect(await readCompany(server, organization)).toEqual(expectedCompany);
        }
      },
    );
    await fc.assert(property, PARAMETERS);
    expect(undoCount).toBeGreaterThanOrEqual(PARAMETERS.numRuns);
  },
);
