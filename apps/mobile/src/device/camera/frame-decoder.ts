import type { ImageSize } from '@fti/domain/receipts/photo';
import {
  prepareZXingModule,
  readBarcodes,
  type ReaderOptions,
  type ReadResult,
  type ZXingModuleOverrides,
} from 'zxing-wasm/reader';
import { convertToGray, convertToRgba, sharpenImage, transformImage, type RgbaImage } from './gray-image';
import { calculateCenterOffset, isOffsetVisible } from './preview-geometry';

const READER_OPTIONS: ReaderOptions = {
  formats: ['UPCA', 'UPCE', 'EAN13', 'EAN8', 'ITF', 'Code39', 'Code128', 'QRCode', 'DataMatrix'],
};

// One check digit passes a tenth of all misreads, so a linear code needs many scan lines that agree.
const MIN_SINGLE_PASS_LINE_COUNT = 20;
const MIN_TOTAL_LINE_COUNT = 16;
const MIN_PASS_COUNT = 2;
/** How many times more scan lines a code needs than any other reading in its symbology. */
const MIN_LEAD_FACTOR = 4;

const MAX_ENLARGED_SIDE = 1920;
const FALLBACK_PASSES = [
  { sharpenRadius: 0, sharpenAmount: 0, scale: 1, degrees: 0 },
  { sharpenRadius: 0, sharpenAmount: 0, scale: 2, degrees: 0 },
  { sharpenRadius: 1, sharpenAmount: 1.5, scale: 3, degrees: 0 },
  { sharpenRadius: 1, sharpenAmount: 1.5, scale: 2, degrees: -8 },
  { sharpenRadius: 2, sharpenAmount: 1.5, scale: 2, degrees: 0 },
  { sharpenRadius: 2, sharpenAmount: 1.5, scale: 3, degrees: 0 },
  { sharpenRadius: 2, sharpenAmount: 4, scale: 2, degrees: 8 },
  { sharpenRadius: 4, sharpenAmount: 2, scale: 3, degrees: 0 },
  // For a label that fills the frame, too close to be in focus.
  { sharpenRadius: 8, sharpenAmount: 2, scale: 1, degrees: 0 },
  { sharpenRadius: 8, sharpenAmount: 4, scale: 1, degrees: 0 },
];

/** `overrides` must locate the WebAssembly file. Without them the library fetches it from a CDN. */
export async function loadFrameDecoder(overrides: ZXingModuleOverrides): Promise<void> {
  await prepareZXingModule({ overrides, fireImmediately: true });
}

function hasErrorCorrection({ symbology }: ReadResult): boolean {
  return symbology === 'QRCode' || symbology === 'DataMatrix';
}

function listTexts(reads: ReadResult[]): string[] {
  return Array.from(new Set(reads.map(({ text }) => text)));
}

function isConfirmed({ text, symbology }: ReadResult, passes: ReadResult[][]): boolean {
  const reads = passes.flat().filter((read) => read.symbology === symbology);
  const sumLineCounts = (readText: string): number =>
    reads.reduce((sum, read) => (read.text === readText ? sum + read.lineCount : sum), 0);
  const lineCount = sumLineCounts(text);
  return (
    lineCount >= MIN_TOTAL_LINE_COUNT &&
    passes.filter((pass) => listTexts(pass).includes(text)).length >= MIN_PASS_COUNT &&
    reads.every((read) => read.text === text || lineCount >= MIN_LEAD_FACTOR * sumLineCounts(read.text))
  );
}

/** `image` is the frame after `transformImage` with `scale` and `degrees`. `visibleSize` is in the frame's pixels. */
async function readVisibleBarcodes(
  image: RgbaImage,
  visibleSize: ImageSize,
  scale = 1,
  degrees = 0,
): Promise<ReadResult[]> {
  const cosine = Math.cos((degrees * Math.PI) / 180) / scale;
  const sine = Math.sin((degrees * Math.PI) / 180) / scale;
  const reads = await readBarcodes(image, READER_OPTIONS);
  return reads.filter(({ position: { topLeft, topRight, bottomRight, bottomLeft } }) => {
    const { x, y } = calculateCenterOffset([topLeft, topRight, bottomRight, bottomLeft], image);
    return isOffsetVisible({ x: x * cosine + y * sine, y: y * cosine - x * sine }, visibleSize);
  });
}

/** Returns the codes that one pass reads beyond doubt, in the centred part of `frame` that has `visibleSize`. */
export async function decodeFrame(frame: RgbaImage, visibleSize: ImageSize = frame): Promise<string[]> {
  const reads = await readVisibleBarcodes(frame, visibleSize);
  return listTexts(
    reads.filter((read) => hasErrorCorrection(read) || read.lineCount >= MIN_SINGLE_PASS_LINE_COUNT),
  );
}

/** The fallback decode: reads enlarged, sharpened and rotated copies, and returns the codes on which they agree. */
export async function decodeEnhancedFrame(
  frame: RgbaImage,
  visibleSize: ImageSize = frame,
): Promise<string[]> {
  const image = convertToGray(frame);
  const maxScale = MAX_ENLARGED_SIDE / Math.max(frame.width, frame.height);
  const passes: ReadResult[][] = [];
  for (const { sharpenRadius, sharpenAmount, scale, degrees } of FALLBACK_PASSES) {
    // Yields to the event loop, so that live frames are decoded between passes.
    await new Promise((resolve) => setTimeout(resolve));
    const sharpened = sharpenImage(image, sharpenRadius, sharpenAmount);
    const limitedScale = Math.min(scale, maxScale);
    const transformed = convertToRgba(transformImage(sharpened, limitedScale, degrees));
    passes.push(await readVisibleBarcodes(transformed, visibleSize, limitedScale, degrees));
  }
  return listTexts(passes.flat().filter((read) => hasErrorCorrection(read) || isConfirmed(read, passes)));
}
