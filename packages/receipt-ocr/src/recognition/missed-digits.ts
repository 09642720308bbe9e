import type { GrayImage } from '@fti/domain/primitives/gray-image';
import type { TextRegion } from '../text-box';
import { toGrayImage, toPipeline } from './gray-image';

/** The bounds of connected ink, in pixels. */
interface Blob {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

/** A pixel is ink when it is darker than this share of its surroundings. */
const INK_LEVEL_RATIO = 0.78;
/** A digit's height as a share of that of a detected region, which includes a margin. */
const MIN_DIGIT_HEIGHT_RATIO = 0.35;
const MAX_DIGIT_HEIGHT_RATIO = 0.9;
/** Anything thinner than a "1" is a piece of a rule or a barcode. */
const MIN_DIGIT_ASPECT_RATIO = 0.25;
const MAX_DIGIT_ASPECT_RATIO = 1.6;
const MAX_DIGIT_GAP_RATIO = 0.5;
const MARGIN_RATIO = 0.35;
/** Bounds the time that a speckled photo takes. */
const MAX_BLOBS = 150;

async function findInk(image: GrayImage, textHeight: number): Promise<Uint8Array> {
  const { width, height } = image;
  const small = await toGrayImage(toPipeline(image).resize(Math.ceil(width / (2 * textHeight))));
  const { pixels: background } = await toGrayImage(toPipeline(small).resize(width, height, { fit: 'fill' }));
  return new Uint8Array(image.pixels).map((level, index) =>
    Number(level < INK_LEVEL_RATIO * (background[index] ?? 0)),
  );
}

/** Erases the ink that is connected to `start`, and returns its bounds. */
function eraseBlob(ink: Uint8Array, width: number, start: number): Blob {
  const blob = { left: Infinity, right: 0, top: Infinity, bottom: 0 };
  const offsets = [-width - 1, -width, -width + 1, -1, 1, width - 1, width, width + 1];
  const pending = [start];
  ink[start] = 0;
  for (let index = pending.pop(); index !== undefined; index = pending.pop()) {
    const [x, y] = [index % width, Math.floor(index / width)];
    blob.left = Math.min(blob.left, x);
    blob.right = Math.max(blob.right, x + 1);
    blob.top = Math.min(blob.top, y);
    blob.bottom = Math.max(blob.bottom, y + 1);
    for (const offset of offsets) {
      if (!ink[index + offset]) continue;
      ink[index + offset] = 0;
      pending.push(index + offset);
    }
  }
  return blob;
}

function isDigitSized({ left, right, top, bottom }: Blob, textHeight: number): boolean {
  const [heightRatio, aspectRatio] = [(bottom - top) / textHeight, (right - left) / (bottom - top)];
  return (
    heightRatio > MIN_DIGIT_HEIGHT_RATIO &&
    heightRatio < MAX_DIGIT_HEIGHT_RATIO &&
    aspectRatio > MIN_DIGIT_ASPECT_RATIO &&
    aspectRatio < MAX_DIGIT_ASPECT_RATIO
  );
}

function isInside({ left, right, top, bottom }: Blob, { center, width, height, angle }: TextRegion): boolean {
  const [x, y] = [(left + right) / 2 - center.x, (top + bottom) / 2 - center.y];
  const [cosine, sine] = [Math.cos(angle), Math.sin(angle)];
  return Math.abs(x * cosine + y * sine) < width / 2 && Math.abs(y * cosine - x * sine) < height / 2;
}

/** Joins the digits of each number. */
function joinNeighbors(blobs: Blob[]): Blob[] {
  const numbers: Blob[] = [];
  for (const blob of blobs.toSorted((first, second) => first.left - second.left)) {
    const reach = MAX_DIGIT_GAP_RATIO * (blob.bottom - blob.top);
    const number = numbers.find(
      ({ right, top }) => blob.left - right < reach && Math.abs(blob.top - top) < reach,
    );
    if (number) number.right = blob.right;
    else numbers.push({ ...blob });
  }
  return numbers;
}

function toRegion({ left, right, top, bottom }: Blob): TextRegion {
  const margins = 2 * MARGIN_RATIO * (bottom - top);
  const center = { x: (left + right) / 2, y: (top + bottom) / 2 };
  return { center, width: right - left + margins, height: bottom - top + margins, angle: 0 };
}

/** Returns regions around digit-sized ink outside `regions`. Detection often misses a quantity that stands alone. */
export async function findMissedDigits(
  image: GrayImage,
  regions: TextRegion[],
  textHeight: number,
): Promise<TextRegion[]> {
  const ink = await findInk(image, textHeight);
  const blobs: Blob[] = [];
  for (let index = ink.indexOf(1); index >= 0 && blobs.length < MAX_BLOBS; index = ink.indexOf(1, index)) {
    const blob = eraseBlob(ink, image.width, index);
    if (isDigitSized(blob, textHeight) && !regions.some((region) => isInside(blob, region))) blobs.push(blob);
  }
  return joinNeighbors(blobs).map(toRegion);
}
