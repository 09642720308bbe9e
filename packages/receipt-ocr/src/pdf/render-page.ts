import type { PDFPageProxy } from 'pdfjs-dist';

/** About 200 dpi for a letter page. */
const PIXEL_COUNT = 4_000_000;
const MAX_SIDE = 16_000;

/** Draws `page` as a PNG. */
export async function renderPage(page: PDFPageProxy): Promise<Uint8Array> {
  const { createCanvas } = await import('@napi-rs/canvas');
  const { width, height } = page.getViewport({ scale: 1 });
  const scale = Math.min(Math.sqrt(PIXEL_COUNT / (width * height)), MAX_SIDE / Math.max(width, height));
  const viewport = page.getViewport({ scale });
  const canvas = createCanvas(Math.ceil(viewport.width), Math.ceil(viewport.height));
  await page.render({ canvasContext: canvas.getContext('2d') as never, viewport }).promise;
  page.cleanup();
  return canvas.encode('png');
}
