import { MAX_DOCUMENT_PAGES } from '@fti/domain/receipts/document-file';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { drawScannedPdf, drawTextPdf, INVOICE_LINES, INVOICE_TEXT } from '../../../test/support/invoice-pdf';
import { createPdf } from '../../../test/support/receipts';
import { withPdf } from './pdf/open-pdf';
import { renderPage } from './pdf/render-page';
import { readDocument } from './read-document';
import { loadModels } from './recognition/models';

const pdf = await drawTextPdf(INVOICE_TEXT);

const readWithoutOcr = (...files: Uint8Array[]) =>
  readDocument(() => Promise.reject(new Error('The OCR models were requested')), files);

describe('text layers', () => {
  test('reads an invoice without the OCR models', async () => {
    expect(await readWithoutOcr(pdf)).toMatchObject({
      document_kind: 'invoice',
      vendor_text: 'BIRCHWOOD SUPPLY CO',
      invoice_number: '55120',
      po_number: 'PO-2701-7K4',
      subtotal: 56.3,
      lines: INVOICE_LINES,
    });
  });

  test.each([
    ['each row as one run with spaces', { pattern: /.+/g }],
    ['each character by itself', { pattern: /\S/g }],
    ['the page sideways', { isSideways: true }],
  ])('reads a PDF that draws %s', async (_name, options) => {
    expect((await readWithoutOcr(await drawTextPdf(INVOICE_TEXT, options))).lines).toMatchObject(
      INVOICE_LINES,
    );
  });
});

describe('pictures', async () => {
  const picture = await sharp(await withPdf(pdf, async (document) => renderPage(await document.getPage(1))))
    .resize(1275)
    .toBuffer();
  const models = await loadModels();
  const read = (...files: Uint8Array[]) => readDocument(async () => models, files);
  const expectedFigures = INVOICE_LINES.map(({ qty, unit_cost }) => ({ qty, unit_cost }));

  test('reads a scanned PDF by OCR', async () => {
    expect((await read(await drawScannedPdf(picture))).lines).toMatchObject(expectedFigures);
  });

  test('reads two overlapping photos as one document', async () => {
    const crop = (top: number, height: number) =>
      sharp(picture).extract({ left: 0, top, width: 1275, height }).toBuffer();
    expect((await read(await crop(0, 273), await crop(190, 200))).lines).toMatchObject(expectedFigures);
  });
});

describe('refusals', () => {
  test('rejects a locked PDF', async () => {
    await expect(readWithoutOcr(await createPdf(1, { userPassword: 'secret' }))).rejects.toThrow(
      'needs a password',
    );
  });

  test('rejects a truncated PDF', async () => {
    await expect(readWithoutOcr(pdf.subarray(0, 200))).rejects.toThrow('damaged');
  });

  test('rejects a PDF with too many pages', async () => {
    await expect(readWithoutOcr(await createPdf(MAX_DOCUMENT_PAGES + 1))).rejects.toThrow('has 21 pages');
  });

  test('rejects too many photos', async () => {
    const photos = Array.from({ length: MAX_DOCUMENT_PAGES + 1 }, () => new Uint8Array(1));
    await expect(readWithoutOcr(...photos)).rejects.toThrow('has 21 pages');
  });

  test('rejects a PDF among photos', async () => {
    await expect(readWithoutOcr(pdf, new Uint8Array(1))).rejects.toThrow('only file');
  });
});
