import { expect, test } from 'vitest';
import writeExcelFile from 'write-excel-file/node';
import { previewFile } from '../support/import-files';

/** The costs are 1, 2, 3 and so on, in the order of `dates`. */
function previewPurchases(dates, options) {
  const lines = dates.map((date, index) => `${date}\tU1\tUnion\t${index + 1}`);
  return previewFile(['Invoice date\tSKU\tName\tCost', ...lines].join('\n'), options);
}

test.for([
  [['2025-06-01', '2026-10-09', '2026-02-03']],
  [['12/30/2025', '1/2/2026 8:15 AM', '01/01/26']],
  [['01.02.2026', '02.11.2026', '30.01.2026']],
  [['Dec 1, 2025', '3-Feb-26', '20 January 2026']],
  [['45800', '46300', '46000']],
  [['20260105', '20260301', '20251231']],
  [['1/2/2025', '3/4/2026', '5/6/2025']],
])('of purchases dated %j the second is the latest', async ([dates]) => {
  expect(await previewPurchases(dates)).toMatchObject({
    blocked_reason: null,
    created_rows: [{ detail: 'U1 · $2.00 · each' }],
  });
});

test('the dates of a workbook choose the latest cost', async () => {
  const buildRow = (date, cost) => [{ value: new Date(date), format: 'd-mmm-yy' }, 'Union', cost];
  const workbook = writeExcelFile([
    ['Date', 'Name', 'Cost'],
    buildRow('2025-06-01', 1),
    buildRow('2026-02-03', 2),
  ]);
  expect((await previewFile(await workbook.toBuffer())).created_rows).toMatchObject([{ row: 3 }]);
});

test.for([
  ['no dates', ['', ''], [1, 2]],
  ['one latest date', ['2025-01-01', '2026-05-05', '2026-05-05'], [2, 3]],
  ['dates whose order depends on the locale', ['1/2/2026', '2/1/2026'], [1, 2]],
  ['an unreadable date', ['soon', '2025-01-01', '2026-05-05'], [1, 3]],
])('different costs with %s block the import with a question', async ([, dates, expectedCosts]) => {
  const { blocked_reason, row_questions } = await previewPurchases(dates);
  expect(blocked_reason).toBe('Say which cost to use');
  expect(row_questions.costs.questions[0].choices.map((choice) => choice.unit_cost)).toEqual(expectedCosts);
});

test.for([
  [{ cost_rule: 'first' }, '$1.00'],
  [{ cost_rule: 'last' }, '$3.00'],
  [{ cost_rule: 'last', cost_answers: { 2: 3 } }, '$2.00'],
])('the answer %j gives %s', async ([answers, expectedCost]) => {
  expect(await previewPurchases(['', '', ''], answers)).toMatchObject({
    blocked_reason: null,
    created_rows: [{ detail: `U1 · ${expectedCost} · each` }],
  });
});

test('a row without a cost does not conflict with one that has it', async () => {
  const preview = await previewFile('SKU,Name,Cost\nU1,Union,0\nU1,Union,4');
  expect(preview).toMatchObject({ blocked_reason: null, created_rows: [{ detail: 'U1 · $4.00 · each' }] });
});

test('a new part in a bins file is valued at its latest cost', async () => {
  const content =
    'Location,Name,Cost,Date,Quantity\nVan 1,Union,1,2025-01-01,10\nVan 2,Union,3,2026-01-01,10';
  expect((await previewFile(content, { kind: 'bins', create_locations: true })).opening_stock_value).toBe(60);
});
