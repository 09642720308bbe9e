// Reads a `PdfPageRequest` from standard input, and writes a `PdfPageReply` to standard output.
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { json } from 'node:stream/consumers';
import { Worker } from 'node:worker_threads';
import { MAX_DOCUMENT_PAGES } from '@fti/domain/receipts/document-file';
import { calculatePhotoSize, PHOTO_LIMITS } from '@fti/domain/receipts/photo';
import { createCanvas } from '@napi-rs/canvas';
import { PDF_PAGE_LIMITS, type PdfPageReply, type PdfPageRequest } from './pdf-page';

const JPEG_QUALITY = 85;
/** Enough for a narrow till receipt to reach the width at which photos are stored. */
const MAX_SCALE = 4;
const MAX_SIDE_PIXELS = 8000;

// Decoding a stream blocks the main thread, and its buffers are outside the heap that V8 can limit.
const MEMORY_WATCHDOG_SOURCE = `setInterval(() => {
  if (process.memoryUsage.rss() > ${PDF_PAGE_LIMITS.residentBytes}) process.kill(process.pid, 'SIGKILL');
}, 20)`;
new Worker(MEMORY_WATCHDOG_SOURCE, { eval: true, execArgv: [] }).unref();

// pdf.js logs to standard output, even while it is imported.
console.log = console.error;
const { getDocument } = await import('pdfjs-dist/legacy/build/pdf.mjs');
const packageDirectory = dirname(createRequire(import.meta.url).resolve('pdfjs-dist/package.json'));

async function renderPage({ pdf, pageNumber }: PdfPageRequest): Promise<PdfPageReply> {
  const document = await getDocument({
    data: new Uint8Array(Buffer.from(pdf, 'base64')),
    isEvalSupported: false,
    maxImageSize: PHOTO_LIMITS.megapixels * 1_000_000,
    standardFontDataUrl: join(packageDirectory, 'standard_fonts/'),
    cMapUrl: join(packageDirectory, 'cmaps/'),
    verbosity: 0,
  }).promise;
  if (document.numPages > MAX_DOCUMENT_PAGES) return { problem: 'too_many_pages' };
  const page = await document.getPage(pageNumber);
  const { width, height } = page.getViewport({ scale: 1 });
  const photoSize = calculatePhotoSize({ width: width * MAX_SCALE, height: height * MAX_SCALE });
  const scale = Math.min(photoSize.width / width, MAX_SIDE_PIXELS / Math.max(width, height));
  const viewport = page.getViewport({ scale });
  const canvas = createCanvas(Math.ceil(viewport.width), Math.ceil(viewport.height));
  await page.render({ canvasContext: canvas.getContext('2d'), viewport }).promise;
  const jpeg = await canvas.encode('jpeg', JPEG_QUALITY);
  return { pageCount: document.numPages, jpeg: jpeg.toString('base64') };
}

const reply = await renderPage((await json(process.stdin)) as PdfPageRequest).catch(
  (error: Error): PdfPageReply => ({ problem: error.name === 'PasswordException' ? 'locked' : 'damaged' }),
);
process.stdout.write(JSON.stringify(reply));
