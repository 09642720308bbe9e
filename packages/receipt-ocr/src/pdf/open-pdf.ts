import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import type { PDFDocumentProxy } from 'pdfjs-dist';

/** A letter page scanned at 600 dpi has 34 million pixels. A larger image is not drawn. */
const MAX_IMAGE_PIXELS = 40_000_000;

function getDataDirectory(name: string): string {
  return join(dirname(createRequire(import.meta.url).resolve('pdfjs-dist/package.json')), name, '/');
}

function describeFailure(error: unknown): Error {
  const isLocked = error instanceof Error && error.name === 'PasswordException';
  return new Error(isLocked ? 'The PDF needs a password' : 'The PDF is damaged', { cause: error });
}

/** Opens `bytes` for the duration of `read`. */
export async function withPdf<Result>(
  bytes: Uint8Array,
  read: (document: PDFDocumentProxy) => Promise<Result>,
): Promise<Result> {
  // Imported on demand, so that a process that reads only photos does not hold it in memory.
  const { getDocument } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const loadingTask = getDocument({
    // pdf.js rejects a Buffer, and detaches the array that it is given.
    data: new Uint8Array(bytes),
    isEvalSupported: false,
    maxImageSize: MAX_IMAGE_PIXELS,
    cMapUrl: getDataDirectory('cmaps'),
    standardFontDataUrl: getDataDirectory('standard_fonts'),
    verbosity: 0,
  });
  try {
    const document = await loadingTask.promise.catch((error: unknown) => {
      throw describeFailure(error);
    });
    return await read(document);
  } finally {
    await loadingTask.destroy();
  }
}
