import { isPdfFile, MAX_DOCUMENT_PAGES } from '@fti/domain/receipts/document-file';
import type { ReceiptReading } from '@fti/domain/receipts/reading';
import type { PDFDocumentProxy } from 'pdfjs-dist';
import type { PageBoxes } from './layout/join-pages';
import { parseDocument } from './parse-document';
import { withPdf } from './pdf/open-pdf';
import { renderPage } from './pdf/render-page';
import { readTextLayer } from './pdf/text-layer';
import type { Models } from './recognition/models';
import { preparePage } from './recognition/prepare-page';
import { recognizeText } from './recognition/recognize-text';
import { recognizeSlantedLogo } from './recognition/slanted-logo';

/** Loads the OCR models on its first call. A PDF with a text layer does not need them. */
type ModelLoader = () => Promise<Models>;

/** A scanned page may have this much real text, such as a scanner's stamp or a page number. */
const MAX_SCAN_BOXES = 5;

function checkPageCount(pageCount: number): void {
  if (pageCount < 1 || pageCount > MAX_DOCUMENT_PAGES) {
    throw new Error(`The document has ${pageCount} pages, but must have 1 to ${MAX_DOCUMENT_PAGES}`);
  }
}

async function recognizePicture(models: Models, picture: Uint8Array) {
  const page = await preparePage(models, picture);
  const boxes = page ? await recognizeText(models, page) : [];
  return { image: page?.image, pageBoxes: { boxes, isPicture: true } };
}

async function readPhotos(models: Models, photos: readonly Uint8Array[]): Promise<ReceiptReading> {
  const pages: PageBoxes[] = [];
  let firstImage;
  for (const photo of photos) {
    const { image, pageBoxes } = await recognizePicture(models, photo);
    firstImage ??= image;
    pages.push(pageBoxes);
  }
  const { reading } = parseDocument(pages);
  if (reading.vendor_text !== null || !firstImage) return reading;
  return { ...reading, vendor_text: await recognizeSlantedLogo(models, firstImage) };
}

/**
 * Reads the text layer. If that does not add up, OCR reads the scanned pages. If it has no table either, OCR reads
 * every page, since the form may be a picture, or the fonts may not map to text.
 */
async function readPdf(loadModels: ModelLoader, document: PDFDocumentProxy): Promise<ReceiptReading> {
  checkPageCount(document.numPages);
  const pages: PageBoxes[] = [];
  for (let pageNumber = 1; pageNumber <= document.numPages; pageNumber++) {
    pages.push({ boxes: await readTextLayer(await document.getPage(pageNumber)), isPicture: false });
  }
  const fromText = parseDocument(pages);
  const needsOcr = ({ boxes }: PageBoxes): boolean => !fromText.hasHeader || boxes.length <= MAX_SCAN_BOXES;
  if (fromText.isReconciled || !pages.some(needsOcr)) return fromText.reading;

  for (const [index, page] of pages.entries()) {
    if (!needsOcr(page)) continue;
    const picture = await renderPage(await document.getPage(index + 1));
    pages[index] = (await recognizePicture(await loadModels(), picture)).pageBoxes;
  }
  const { reading, isReconciled, hasHeader } = parseDocument(pages);
  return isReconciled || hasHeader || fromText.reading.lines.length === 0 ? reading : fromText.reading;
}

/** Reads one PDF, or the photos of one document, in the calling process, whose event loop it blocks. */
export async function readDocument(
  loadModels: ModelLoader,
  files: readonly Uint8Array[],
): Promise<ReceiptReading> {
  const pdf = files.find(isPdfFile);
  if (pdf && files.length > 1) throw new Error('A PDF must be the only file of its document');
  if (pdf) return withPdf(pdf, (document) => readPdf(loadModels, document));
  checkPageCount(files.length);
  return readPhotos(await loadModels(), files);
}
