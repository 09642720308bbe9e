import { readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { LABEL_FORMAT_IDS } from '@fti/domain/labels/label-formats';
import { MAX_IN_PROCESS_CELLS } from '@fti/server/infrastructure/spreadsheets/write-xlsx';
import readExcelFile from 'read-excel-file/node';
import { expect } from 'vitest';
import writeExcelFile from 'write-excel-file/node';
import { takeMail } from '../support/accounts';
import { runProgram } from '../support/child-process';
import { CATALOG, runImport } from '../support/imports';
import { drawScannedPdf, drawTextPdf, INVOICE_LINES, INVOICE_TEXT } from '../support/invoice-pdf';
import { readPdfPages } from '../support/pdf';
import { createImage, createPdf, uploadPhoto, waitForReceiptStatus } from '../support/receipts';
import { BUILD_DIRECTORY } from './support/deployment';
import { RECEIPT_PHOTO, test } from './support/fixtures';

const MAX_BUILD_BYTES = 200_000_000;

async function readLines(organization, photo: Buffer) {
  const { technician, vanId } = organization;
  const { upload } = await uploadPhoto(technician, { location_id: vanId, photo });
  await waitForReceiptStatus(organization, upload.receipt_id, 'review');
  return (await technician.request('GET', `/api/receipts/${upload.receipt_id}`)).json().lines;
}

test('the build is at most 200 MB', () => {
  const byteCount = readdirSync(BUILD_DIRECTORY, { recursive: true })
    .map((path) => statSync(join(BUILD_DIRECTORY, path)).size)
    .reduce((sum, size) => sum + size);

  expect(byteCount).toBeLessThanOrEqual(MAX_BUILD_BYTES);
});

test('the build creates an organization in an empty database', async ({ deployment }) => {
  const command = `npm run admin -- create-organization --name Ridgeline --time-zone America/Denver \
    --currency USD --admin-name Dana --admin-email dana@example.com`;
  await runProgram('sh', ['-c', command], { cwd: BUILD_DIRECTORY, env: deployment.environment });
  await deployment.startServer();

  expect((await takeMail(deployment.mailer, 'dana@example.com')).text).toContain('Ridgeline');
});

test('the build reads a receipt', async ({ organization }) => {
  expect(await readLines(organization, RECEIPT_PHOTO)).toMatchObject([{ qty: 3, unit_cost: 12.5 }]);
});

test('the build reads the text of a PDF', async ({ organization }) => {
  expect(await readLines(organization, await drawTextPdf(INVOICE_TEXT))).toMatchObject(INVOICE_LINES);
});

test('the build reads a scanned PDF', async ({ organization }) => {
  expect(await readLines(organization, await drawScannedPdf(RECEIPT_PHOTO))).toMatchObject([
    { qty: 3, unit_cost: 12.5 },
  ]);
});

test('the build imports a CSV file that is not UTF-8', async ({ organization }) => {
  await runImport(organization.manager, Buffer.from('SKU,Name\nT1,½ in copper tee', 'latin1'), CATALOG);

  expect(await organization.findRows('products')).toMatchObject([{ name: '½ in copper tee' }]);
});

test('the build stores a photo that needs a child process', async ({ organization }) => {
  const photo = await createImage(4000, 3000).jpeg().toBuffer();

  const { status } = await uploadPhoto(organization.technician, { location_id: organization.vanId, photo });

  expect(status).toBe(200);
});

test('the build draws the page of a PDF', async ({ organization }) => {
  const photo = await createPdf();

  const { status } = await uploadPhoto(organization.technician, { location_id: organization.vanId, photo });

  expect(status).toBe(200);
});

test('the build imports a workbook, and exports one that needs a child process', async ({ organization }) => {
  // Each exported row has more than five cells.
  const skus = Array.from({ length: MAX_IN_PROCESS_CELLS / 5 }, (_, index) => `T${index}`);
  const workbook = await writeExcelFile([
    ['SKU', 'Name'],
    ...skus.map((sku) => [sku, `Tee ${sku}`]),
  ]).toBuffer();
  await runImport(organization.manager, workbook, CATALOG);

  const { rawPayload } = await organization.manager.request('GET', '/api/exports/catalog?format=xlsx');

  const [{ data }] = await readExcelFile(rawPayload);
  expect(data.flat().length).toBeGreaterThan(MAX_IN_PROCESS_CELLS);
  expect(data).toHaveLength(skus.length + 1);
});

test('the build draws a PDF', async ({ organization }) => {
  await organization.createBin({ code: 'A7' });

  const { rawPayload } = await organization.manager.request('POST', '/api/labels', {
    location_ids: [organization.vanId],
    includes_shelves: true,
    parts: 'all',
    format: LABEL_FORMAT_IDS[0],
  });

  const [{ textRuns }] = await readPdfPages(rawPayload);
  expect(textRuns.map(({ text }) => text)).toContain('A7');
});

test('the build describes its API', async ({ server }) => {
  expect((await (await fetch(`${server.url}/openapi.json`)).json()).paths).toHaveProperty(['/sync/push']);
});
