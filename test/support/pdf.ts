import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';

const POINTS_PER_INCH = 72;

async function readPdf(bytes, read) {
  const document = await getDocument({ data: new Uint8Array(bytes), verbosity: 0 }).promise;
  try {
    return await read(document);
  } finally {
    await document.destroy();
  }
}

/** Returns each page's size and its runs of text. Positions are in points from the top left to the baseline. */
export function readPdfPages(bytes) {
  return readPdf(bytes, async (document) => {
    const pages = [];
    for (let pageNumber = 1; pageNumber <= document.numPages; pageNumber++) {
      const page = await document.getPage(pageNumber);
      const { width, height } = page.getViewport({ scale: 1 });
      const textRuns = (await page.getTextContent()).items
        .filter((item) => item.str.trim() !== '')
        .map((item) => ({
          text: item.str,
          x: item.transform[4],
          y: height - item.transform[5],
          width: item.width,
        }));
      pages.push({ width, height, textRuns });
    }
    return pages;
  });
}

/** Draws `rectangle` (in points) of a page as a PNG. */
export function rasterizePdf(bytes, { rectangle, pageNumber = 1, dotsPerInch = 300 }) {
  return readPdf(bytes, async (document) => {
    const page = await document.getPage(pageNumber);
    const scale = dotsPerInch / POINTS_PER_INCH;
    const viewport = page.getViewport({
      scale,
      offsetX: -rectangle.x * scale,
      offsetY: -rectangle.y * scale,
    });
    const { canvas, context } = document.canvasFactory.create(
      Math.round(rectangle.width * scale),
      Math.round(rectangle.height * scale),
    );
    await page.render({ canvasContext: context, viewport }).promise;
    return canvas.toBuffer('image/png');
  });
}
