import { normalizeBarcode } from '@fti/domain/codes/barcode';
import { GROUP_SEPARATOR } from '@fti/domain/codes/barcode-gs1';
import { encodeShelfLabel, parseShelfLabel } from '@fti/domain/codes/shelf-label';
import { createEmptyData } from '@fti/domain/imports/plan';
import { buildPreview, planImport, readImportFile } from '@fti/domain/imports/preview';
import { validateUnitCost } from '@fti/domain/primitives/money';
import { parseDecimal, validateQuantity } from '@fti/domain/primitives/quantity';
import { IMPORT_KINDS } from '@fti/domain/wire/import-fields';
import { parseReceipt } from '@fti/receipt-ocr/parsing/parse-receipt';
import { sanitizeReading } from '@fti/server/features/receipts/sanitize-reading';
import { readSheets } from '@fti/server/infrastructure/spreadsheets/read-sheets';
import { UnreadableFileError } from '@fti/server/infrastructure/spreadsheets/unreadable-file-error';
import { buildXlsx } from '@fti/server/infrastructure/spreadsheets/write-xlsx';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { anyNumber, anyText, createFragmentText, SEED } from './arbitraries';

const UNSTORABLE_ESCAPE_PATTERN = /(?<!\\)\\u(0000|d[89a-f]..)/;
const EMPTY_COMPANY = createEmptyData('USD');
const numberText = createFragmentText([...'0001259.,- e$()', '000']);

fc.configureGlobal({ seed: SEED, numRuns: 500 });

/** Asserts that `bytes` is refused with a message, or gives a preview that PostgreSQL can store as JSON. */
async function expectPreviewOrRefusal(bytes, kind) {
  const sheets = await readSheets(bytes).catch(
    (error) => void expect(error).toBeInstanceOf(UnreadableFileError),
  );
  if (!sheets) return;
  const reading = readImportFile(sheets, { kind });
  const preview = buildPreview(reading, planImport(reading, EMPTY_COMPANY));
  expect(JSON.stringify(preview)).not.toMatch(UNSTORABLE_ESCAPE_PATTERN);
}

function expectStorableReading(reading) {
  expect(JSON.stringify(reading)).not.toMatch(UNSTORABLE_ESCAPE_PATTERN);
  for (const { qty, unit_cost } of reading.lines)
    expect(validateQuantity(qty, 'nonZero') ?? validateUnitCost(unit_cost)).toBeUndefined();
}

test('typed text parses as the number that it spells, or as NaN', () => {
  fc.assert(
    fc.property(fc.oneof(anyText, numberText), (text) => {
      expect([NaN, Math.abs(Number(text.replace(',', '.')))]).toContainEqual(parseDecimal(text));
    }),
  );
});

test('a scan normalizes to a GTIN-14 or to a part of its own text', () => {
  const fragments = [
    ']C1',
    '(01)',
    '(10)',
    '01',
    '00',
    '0',
    '036000291452',
    '04252614',
    'https://example.com',
    '/01/',
    GROUP_SEPARATOR,
    ' ',
  ];
  fc.assert(
    fc.property(fc.oneof(anyText, createFragmentText(fragments)), (text) => {
      const compactText = text.toUpperCase().replaceAll(' ', '');
      expect(normalizeBarcode(text)).toSatisfy(
        (key) => /^\d{14}$/.test(key) || compactText.includes(key.replaceAll(' ', '')),
      );
    }),
  );
});

test('any shelf code survives its label', () => {
  fc.assert(
    fc.property(fc.uuid(), fc.string({ unit: 'binary', minLength: 1 }), (locationId, code) => {
      expect(parseShelfLabel(encodeShelfLabel(locationId, code))).toEqual({ locationId, code });
    }),
  );
});

test('text boxes scattered over a page give a storable reading', () => {
  const word = fc.constantFrom(
    'TOTAL',
    'SUBTOTAL',
    'TAX',
    'QTY',
    'PRICE',
    'TEE 2 @ 1.50',
    '3.00',
    '3.00-',
    'DISCOUNT',
  );
  const coordinate = fc.integer({ min: 0, max: 400 });
  const box = fc.record({
    text: fc.oneof(word, word, numberText, anyText),
    center: fc.record({ x: coordinate, y: coordinate }),
    width: coordinate,
    height: fc.integer({ min: 1, max: 30 }),
    angle: fc.double({ min: -0.5, max: 0.5, noNaN: true }),
  });
  fc.assert(
    fc.property(fc.array(box, { maxLength: 40, size: 'max' }), (boxes) =>
      expectStorableReading(sanitizeReading(parseReceipt(boxes))),
    ),
  );
});

test('whatever a reader returns is made storable', () => {
  const amount = fc.oneof(anyNumber, fc.double());
  const line = fc.record({ description: anyText, code: anyText, qty: amount, unit_cost: amount });
  fc.assert(
    fc.property(fc.record({ vendor_text: anyText, total: amount, lines: fc.array(line) }), (reading) =>
      expectStorableReading(sanitizeReading(reading)),
    ),
  );
});

test('any delimited text or binary file is previewed or refused', async () => {
  const header = fc.shuffledSubarray([
    'Name',
    'SKU',
    'Barcode',
    'Cost',
    'Location',
    'Qty',
    'Min',
    'Max',
    'Address',
    '',
  ]);
  const cell = fc.oneof(anyText, numberText, anyNumber, fc.constantFrom('"', 'Van 1', 'Elbow'));
  const table = fc
    .tuple(header, fc.array(fc.array(cell)), fc.constantFrom(',', ';', '\t'))
    .map(([names, rows, separator]) => [names, ...rows].map((cells) => cells.join(separator)).join('\n'));
  await fc.assert(
    fc.asyncProperty(
      fc.oneof(table, table, fc.uint8Array()),
      fc.constantFrom(...IMPORT_KINDS),
      (content, kind) => expectPreviewOrRefusal(Buffer.from(content), kind),
    ),
  );
});

test('a workbook with a corrupt byte is previewed or refused', async () => {
  const workbook = await buildXlsx({
    columns: [{ header: 'Name', getValue: String }],
    rows: ['Elbow', 'Tee'],
  });
  await fc.assert(
    fc.asyncProperty(fc.nat(workbook.length - 1), fc.nat(255), (index, byte) =>
      expectPreviewOrRefusal(Buffer.from(workbook).fill(byte, index, index + 1), 'catalog'),
    ),
    { numRuns: 200 },
  );
});
