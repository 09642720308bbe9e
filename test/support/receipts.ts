import { randomBytes, randomUUID } from 'node:crypto';
import { buffer } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';
import { calculateValue, sumValues } from '@fti/domain/primitives/money';
import PDFDocument from 'pdfkit';
import sharp from 'sharp';

const STATUS_TIMEOUT_MS = 40_000;
const POLL_INTERVAL_MS = 25;

/** Returns a sharp pipeline of a blank picture. */
export function createImage(width = 60, height = 80) {
  return sharp({ create: { width, height, channels: 3, background: 'white' } });
}

export const BLANK_PHOTO = await createImage().jpeg().toBuffer();

/** Returns a picture that differs for each `id`, which is a UUID. */
export function createPhoto(id: string = randomUUID()) {
  const pixels = Buffer.from(id.replaceAll('-', ''), 'hex');
  return sharp(pixels, { raw: { width: 4, height: 4, channels: 1 } })
    .resize(60, 80, { fit: 'fill', kernel: 'nearest' })
    .jpeg()
    .toBuffer();
}

/** Returns a JPEG of `byteCount` bytes. A decoder ignores the random bytes after the picture's end. */
export async function createLargePhoto(byteCount) {
  const photo = await createPhoto();
  return Buffer.concat([photo, randomBytes(byteCount - photo.length)]);
}

/** Returns a PDF whose pages each print their number. `options` are pdfkit's. */
export function createPdf(pageCount = 1, options = {}) {
  const document = new PDFDocument({ autoFirstPage: false, ...options });
  for (let pageNumber = 1; pageNumber <= pageCount; pageNumber++)
    document.addPage().fontSize(40).text(`Invoice page ${pageNumber}`);
  document.end();
  return buffer(document);
}

/** Posts a photo as `member`. Returns the upload's fields with the response's `status` and `body`. */
export async function uploadPhoto(member, { photo, ...fields }) {
  const upload = { receipt_id: randomUUID(), photo_id: randomUUID(), ...fields };
  const formData = new FormData();
  for (const [name, value] of Object.entries(upload)) formData.append(name, value);
  formData.append('photo', new Blob([photo ?? (await createPhoto())]), 'receipt.jpg');
  const response = await member.request('POST', '/receipts/upload', formData);
  return { upload, status: response.statusCode, body: response.json() };
}

/** Returns the receipt once it has `status`. */
export async function waitForReceiptStatus(organization, receiptId, status) {
  for (let elapsedMs = 0; ; elapsedMs += POLL_INTERVAL_MS) {
    const receipt = await organization.getRow('receipts', receiptId);
    if (receipt?.status === status) return receipt;
    if (elapsedMs > STATUS_TIMEOUT_MS) throw new Error(`Expected status ${status}, found ${receipt?.status}`);
    await sleep(POLL_INTERVAL_MS);
  }
}

/** Uploads a receipt that the `FixedReceiptReader` reads as `reading`. Returns it with its `lines`. */
export async function createReadReceipt(
  organization,
  reading,
  { member = organization.technician, ...fields } = {},
) {
  member.server.receiptReader.reading = { vendor_text: 'Supply Depot', ...reading };
  const { upload } = await uploadPhoto(member, { location_id: organization.vanId, ...fields });
  await waitForReceiptStatus(organization, upload.receipt_id, reading.lines.length > 0 ? 'review' : 'failed');
  const { receipt, lines } = (await member.request('GET', `/api/receipts/${upload.receipt_id}`)).json();
  return { ...receipt, lines };
}

/** Accepts every line of `receipt` as it was read and matched. `lineChanges` edits them by index. */
export function buildAcceptReceipt(receipt, fields = {}, lineChanges = []) {
  const lines = receipt.lines.map((line, index) => ({
    ...line,
    printed_description: line.description,
    accepted: true,
    issued: true,
    ...lineChanges[index],
  }));
  return {
    kind: 'accept_receipt',
    receipt_id: receipt.id,
    vendor_text: receipt.vendor_text,
    lines,
    ...fields,
  };
}

/** Returns the value of the organization's movements of `type`, reversals included. */
export async function sumMovementValues(organization, type) {
  const movements = await organization.findRows('movements', { type });
  return sumValues(
    movements.map(({ qty_delta, unit_cost }) => calculateValue(qty_delta, unit_cost)),
  ).toNumber();
}
