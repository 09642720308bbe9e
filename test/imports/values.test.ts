import { expect, test } from 'vitest';
import { listProblems, listWarnings, previewFile } from '../support/import-files';

function previewColumn(header, texts, options) {
  const lines = texts.map((text, index) => `Part ${index}\t${text}`);
  return previewFile([`Name\t${header}`, ...lines].join('\n'), options);
}

test.for([
  ['1,35', 1.35],
  ['0,125', 0.125],
  ['.5', 0.5],
  ['$1,249.99', 1249.99],
  ['1.249,99 €', 1249.99],
  ['1\u00A0249,99', 1249.99],
  ["CHF 1'249.50", 1249.5],
  ['R$ 3,20', 3.2],
  ['1,234,567', 1234567],
  ['4.45E-03', 0.00445],
  ['0.3333333333', 0.333333],
  ['１.５', 1.5],
])('the cost %s is read as %d', async ([text, expectedCost]) => {
  expect((await previewColumn('Cost', [text])).records[0].unit_cost).toBe(expectedCost);
});

test.for([
  ['call us', 'is not a number'],
  ['12/100', 'is not a number'],
  ['15%', 'is not a number'],
  ['89¢', 'is not a number'],
  ['1,2,3', 'is not a number'],
  ['(4.50)', 'cannot be below 0'],
  ['-$4.50', 'cannot be below 0'],
  ['99999999', 'is too large'],
])('the cost %s is reported and left out', async ([text, cause]) => {
  const preview = await previewColumn('Cost', ['1', text]);
  expect(listProblems(preview)).toEqual([`3: Unit cost “${text}” ${cause}, so it is left out`]);
  expect(preview.records[1].unit_cost).toBeUndefined();
});

test('a column that can be read two ways blocks the import with a question', async () => {
  expect(await previewColumn('Cost', ['7', '1,250'])).toMatchObject({
    decimal_questions: [{ field: 'unit_cost', row: 3, text: '1,250', readings: { '.': 1250, ',': 1.25 } }],
    blocked_reason: 'Say how to read the numbers',
  });
});

test.for([
  ['.', 1250],
  [',', 1.25],
])('the answer "%s" reads 1,250 as %d', async ([mark, expectedCost]) => {
  const preview = await previewColumn('Cost', ['1,250'], { decimal_marks: { unit_cost: mark } });
  expect(preview).toMatchObject({ records: [{ unit_cost: expectedCost }], blocked_reason: null });
});

test('another cell of the column settles the decimal mark', async () => {
  const { records } = await previewColumn('Cost', ['1,250', '0,5']);
  expect(records.map((record) => record.unit_cost)).toEqual([1.25, 0.5]);
});

test('cells that disagree about the decimal mark settle nothing', async () => {
  expect((await previewColumn('Cost', ['1,250', '0,5', '0.5'])).decimal_questions).toHaveLength(1);
});

test('costs that seem to have lost their decimal marks get a warning', async () => {
  const preview = await previewColumn('Cost', ['135000', '420000', '99000']);
  expect(listWarnings(preview)).toEqual(['Half of these costs are $135,000.00 or more']);
});

test('a third decimal in a quantity is reported, never rounded', async () => {
  const preview = await previewColumn('Quantity', ['0.125'], { kind: 'bins' });
  expect(listProblems(preview)).toContain(
    '2: Quantity “0.125” can have at most 2 decimals, so it is left out',
  );
});

test.for(['7.12345E+11', '7,12345E+11', '7E+11', '712345000000'])(
  'the barcode %s is reported and left out',
  async (text) => {
    const preview = await previewColumn('Barcode', [text]);
    expect(listProblems(preview)).toEqual([
      `2: Barcode “${text}” lost digits in a spreadsheet, so it is left out`,
    ]);
    expect(preview.records[0].barcode).toBeUndefined();
  },
);

test('a UPC gets back the leading zero that a spreadsheet dropped', async () => {
  expect((await previewColumn('Barcode', ['12345678905'])).records[0].barcode).toBe('012345678905');
});

test('eleven-digit codes that are not all UPCs are kept as written', async () => {
  expect((await previewColumn('Barcode', ['12345678905', '12345678906'])).records[0].barcode).toBe(
    '12345678905',
  );
});

test('a SKU that only resembles scientific notation is kept', async () => {
  expect((await previewColumn('SKU', ['4E12'])).records[0].sku).toBe('4E12');
});

test.for([
  ['a total', 'Total,,9,', 'Looks like a total'],
  ['a heading', 'FITTINGS,,,', 'Looks like a heading or a note'],
  ['a repeated header', 'SKU,Name,Cost,Type', 'Repeats the header'],
  ['a service', 'S1,Call-out,80,Service', 'Not a part: its type is “Service”'],
  ['an identical row', 'T1,Tee,1,Part', 'Repeats row 2'],
  ['a repeated SKU', 't1,Other tee,3,Part', 'SKU t1 is also in row 2 with other values'],
  ['an unquoted separator', 'E1,Elbow, brass,1,Part', 'Has more cells than there are columns'],
  ['a SKU in scientific notation', '1.2E+14,Elbow,1,Part', 'SKU “1.2E+14” lost digits'],
  ['a name that is too long', `E1,${'x'.repeat(201)},1,Part`, 'is longer than 200 characters'],
  ['a new SKU with no name', 'E1,,1,Part', 'a new part needs a name'],
])('%s is skipped with its row and cause', async ([, line, cause]) => {
  const preview = await previewFile(`SKU,Name,Cost,Type\nT1,Tee,1,Part\n\n${line}\nC1,Cap,2,Part\n`);
  expect(preview.problems).toMatchObject([
    { row: 4, detail: expect.stringContaining(cause), is_skipped: true },
  ]);
  expect(preview.row_counts).toEqual({ created: 2, changed: 0, unchanged: 0, skipped: 1 });
});

test('a footer under a two-column list is not a part', async () => {
  const { records } = await previewFile('Name,Cost\nTee,1\nCap,\n\nPrinted on Monday');
  expect(records.map((record) => record.name)).toEqual(['Tee', 'Cap']);
});

test('a part whose name starts with "Total" is kept', async () => {
  expect((await previewFile('Name,Cost\nTotal shutoff valve,9')).row_counts.created).toBe(1);
});

test('services are imported when the type column is turned off', async () => {
  const preview = await previewFile('Name,Type\nTee,Service', { sources: { item_type: null } });
  expect(preview.row_counts.created).toBe(1);
});
