import { TEXT_ENCODINGS } from '@fti/domain/wire/import-encodings';
import { IMPORT_LIMITS } from '@fti/domain/wire/imports';
import iconv from 'iconv-lite';
import { expect, test } from 'vitest';
import writeExcelFile from 'write-excel-file/node';
import { listProblems, listWarnings, previewFile } from '../support/import-files';

test.for([',', ';', '\t', '|'])('cells separated by %j are read', async (separator) => {
  const { records } = await previewFile('SKU,Name,Cost\n0042,Valve,1.5'.replaceAll(',', separator));
  expect(records).toEqual([{ row: 2, sku: '0042', name: 'Valve', unit_cost: 1.5 }]);
});

test('semicolons are found under titles with commas, among quoted cells and decimal commas', async () => {
  const content = 'Acme, Inc.\nJanuary 3, 2027\n\nName;Cost\n"Tee, 1/2"", brass";1,35\nCap;0,4\nPlug;2,5';
  const { records } = await previewFile(content);
  expect(records[0]).toEqual({ row: 5, name: 'Tee, 1/2", brass', unit_cost: 1.35 });
});

test('a "sep=" line names the separator', async () => {
  const { records } = await previewFile('sep=;\r\nName\r\nTee, brass, 1/2');
  expect(records).toEqual([{ row: 2, name: 'Tee, brass, 1/2' }]);
});

test.for(['utf-8', 'utf-16le', 'utf-16be', 'windows-1252'])('text in %s is read', async (encoding) => {
  const name = 'Válvula de presión para calefacción de latón';
  const { records } = await previewFile(
    iconv.encode(`Código;Descripción\nV1;${name}`, encoding, { addBOM: true }),
  );
  expect(records).toEqual([{ row: 2, sku: 'V1', name }]);
});

test.for([
  ['utf-8', '¾ in. union'],
  ['windows-1252', 'Niño valve'],
  ['windows-1252', '45° elbow'],
])('%s with no byte order mark and one letter outside ASCII keeps %s', async ([encoding, name]) => {
  const { records } = await previewFile(iconv.encode(`SKU,Name\nU1,${name}\nU2,Pipe strap`, encoding));
  expect(records[0].name).toBe(name);
});

test('a letter outside ASCII at the end of a long file is kept', async () => {
  const content = `Name\n${'Pipe strap with a long name\n'.repeat(10_000)}¾ in. union`;
  const { records } = await previewFile(iconv.encode(content, 'windows-1252'));
  expect(records.at(-1).name).toBe('¾ in. union');
});

test('a chosen encoding replaces the detected one', async () => {
  const content = iconv.encode('SKU,Name\nZ1,Złączka mosiężna', 'windows-1250');
  const { records } = await previewFile(content, { encoding: 'windows-1250' });
  expect(records[0].name).toBe('Złączka mosiężna');
});

test('every encoding on offer can be decoded', () => {
  expect(TEXT_ENCODINGS.filter((encoding) => !iconv.encodingExists(encoding))).toEqual([]);
});

test.for([
  ['"P" trap 1-1/2"', '"P" trap 1-1/2"'],
  ['"P" trap', '"P" trap'],
  ['"45" elbow 3/4"', '"45" elbow 3/4"'],
  ['Nipple 1/2" x 3"', 'Nipple 1/2" x 3"'],
  ['"Nipple, 1/2" brass"', 'Nipple, 1/2" brass'],
  ['"Nipple 1/2""', 'Nipple 1/2"'],
  ['"""P"" trap, 2"""', '"P" trap, 2"'],
])('the cell %s is read as %s', async ([cell, expectedName]) => {
  const { records } = await previewFile(`SKU,Name,Cost\nP1,${cell},9\nC1,"Cap",2`);
  expect(records).toMatchObject([{ name: expectedName, unit_cost: 9 }, { name: 'Cap' }]);
});

test('mixed line endings each end a row', async () => {
  const { records } = await previewFile('Name\r\nTee\nCap\rPlug');
  expect(records.map((record) => record.name)).toEqual(['Tee', 'Cap', 'Plug']);
});

test('a line break inside a cell becomes a space and starts no row', async () => {
  const { records } = await previewFile('Name\n"Ball\nvalve"\nCap');
  expect(records).toEqual([
    { row: 2, name: 'Ball valve' },
    { row: 3, name: 'Cap' },
  ]);
});

const workbook = await writeExcelFile([
  { sheet: 'Notes', data: [['Prices include delivery'], ['Call before noon']] },
  {
    sheet: 'Plumbing',
    data: [
      ['SKU', 'Name'],
      ['T1', 'Tee'],
      ['C1', 'Cap'],
    ],
  },
  {
    sheet: 'Heating',
    data: [
      ['SKU', 'Name'],
      ['F1', 'Filter'],
    ],
  },
]).toBuffer();

test('the sheet with the longest parts list is chosen, and the others are mentioned', async () => {
  const preview = await previewFile(workbook);
  expect(preview.sheet_index).toBe(1);
  expect(listWarnings(preview)).toContain('This workbook has 3 sheets');
});

test('another sheet can be chosen', async () => {
  expect((await previewFile(workbook, { sheet_index: 2 })).records).toMatchObject([{ sku: 'F1' }]);
});

test('a SKU that became a date skips its row', async () => {
  const dateCell = { value: new Date('2027-03-04'), format: 'd-mmm' };
  const preview = await previewFile(
    await writeExcelFile([
      ['SKU', 'Name'],
      [dateCell, 'Tee'],
    ]).toBuffer(),
  );
  expect(listProblems(preview)).toEqual(['2: SKU “2027-03-04” was turned into a date by a spreadsheet']);
});

test('SKUs stored as numbers get a warning about leading zeros', async () => {
  const content = await writeExcelFile([
    ['SKU', 'Name'],
    [{ value: 42, format: '0000' }, 'Tee'],
  ]).toBuffer();
  expect(listWarnings(await previewFile(content))).toContain('Some SKUs are stored as numbers');
});

test('binary rounding error in a workbook is not a third decimal', async () => {
  const content = await writeExcelFile([
    ['Name', 'Quantity'],
    ['Tee', 0.1 + 0.2],
  ]).toBuffer();
  expect((await previewFile(content, { kind: 'bins' })).records).toMatchObject([{ quantity: 0.3 }]);
});

test.for([
  ['an empty file', '', 'This file is empty'],
  ['a PDF', '%PDF-1.7\n', 'This is a PDF'],
  ['an XLS file', Buffer.from('d0cf11e0a1b11ae1', 'hex'), 'older Excel file'],
  ['a web page', '<html><table></table></html>', 'not a spreadsheet'],
  [
    'binary data',
    Buffer.from(Array.from({ length: 4096 }, (_value, index) => index % 256)),
    'not a spreadsheet',
  ],
  ['a truncated workbook', workbook.subarray(0, 500), 'damaged'],
  ['an unclosed quote', 'Name,Cost\n"Tee,1\nCap,2\n', 'Row 2 has a quotation mark that is not closed'],
  ['an unclosed quote in the last row', 'Name,Cost\n"Tee,1', 'Row 2 has a quotation mark that is not closed'],
  ['too many rows', 'A\n'.repeat(IMPORT_LIMITS.rows + 100), 'at most 250,000 rows'],
  ['too many columns', 'A,'.repeat(IMPORT_LIMITS.columns), 'at most 500 columns'],
])('%s is refused with its cause', async ([, content, message]) => {
  await expect(previewFile(content)).rejects.toThrow(message);
});

test('a workbook that declares a huge entry is refused before it is unpacked', async () => {
  const content = Buffer.from(workbook);
  const unpackedSizeOffset = content.lastIndexOf('PK\x01\x02') + 24;
  content.writeUInt32LE(2 ** 31, unpackedSizeOffset);
  await expect(previewFile(content)).rejects.toThrow('unpacks to more than 150 MB');
});
