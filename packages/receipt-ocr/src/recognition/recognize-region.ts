import type { GrayImage } from '@fti/domain/primitives/gray-image';
import { calculateMean } from '@fti/domain/primitives/statistics';
import type { TextBox, TextRegion } from '../text-box';
import type { DecodedCharacter } from './decode-characters';
import { sampleRegion, stretchContrast } from './gray-image';
import type { Models } from './models';
import { splitWords } from './split-words';

const INPUT_HEIGHT = 48;
const MIN_INPUT_WIDTH = 16;
const MAX_INPUT_WIDTH = 2400;
const CHANNEL_COUNT = 3;
const CLIPPED_SHARE = 0.01;
const PIXELS_PER_FRAME = 8;

/** Narrow print has too few frames for its characters, so a doubtful region is read again, enlarged by these. */
const RETRIES = [
  { belowConfidence: 0.92, zoom: { width: 1.5, height: 1.15 } },
  { belowConfidence: 0.85, zoom: { width: 2.1, height: 1 } },
];
const MIN_RETRY_ASPECT_RATIO = 3;

const getConfidence = (characters: DecodedCharacter[]): number =>
  calculateMean(characters.map(({ probability }) => probability));

function getInputWidth(region: TextRegion, widthZoom: number): number {
  const proportionalWidth = Math.round((widthZoom * INPUT_HEIGHT * region.width) / region.height);
  return Math.max(MIN_INPUT_WIDTH, Math.min(MAX_INPUT_WIDTH, proportionalWidth));
}

export function recognizeRegion(
  models: Models,
  image: GrayImage,
  region: TextRegion,
  width = getInputWidth(region, 1),
): Promise<DecodedCharacter[]> {
  // Stretching each region by itself evens out shadows and faded print.
  const { pixels } = stretchContrast(sampleRegion(image, region, width, INPUT_HEIGHT), CLIPPED_SHARE);
  const plane = new Float32Array(pixels).map((level) => level / 127.5 - 1);
  const tensor = new Float32Array(CHANNEL_COUNT * plane.length);
  for (let channel = 0; channel < CHANNEL_COUNT; channel++) tensor.set(plane, channel * plane.length);
  return models.recognizeLine(tensor, width, INPUT_HEIGHT);
}

async function recognizeBox(
  models: Models,
  image: GrayImage,
  region: TextRegion,
  zoom = { width: 1, height: 1 },
) {
  const width = getInputWidth(region, zoom.width);
  const characters = await recognizeRegion(
    models,
    image,
    { ...region, height: region.height / zoom.height },
    width,
  );
  const words = splitWords(characters);
  const frameCount = width / PIXELS_PER_FRAME;
  const box: TextBox = {
    ...region,
    text: words.map(({ text }) => text).join(' '),
    wordSpans: words.map(({ left, right }) => ({ left: left / frameCount, right: right / frameCount })),
  };
  const confidence = getConfidence(characters);
  return { box, confidence, score: confidence ** 2 * characters.length };
}

/** Returns the regions whose characters have a mean probability of at least `minConfidence`, with their text. */
export async function recognizeRegions(
  models: Models,
  image: GrayImage,
  regions: TextRegion[],
  minConfidence: number,
  { retriesNarrowPrint = false } = {},
): Promise<TextBox[]> {
  const boxes: TextBox[] = [];
  for (const region of regions) {
    let reading = await recognizeBox(models, image, region);
    const isLong = region.width > MIN_RETRY_ASPECT_RATIO * region.height;
    for (const { belowConfidence, zoom } of retriesNarrowPrint && isLong ? RETRIES : []) {
      if (reading.confidence >= belowConfidence) break;
      const retry = await recognizeBox(models, image, region, zoom);
      if (retry.score > reading.score) reading = retry;
    }
    if (reading.confidence >= minConfidence) boxes.push(reading.box);
  }
  return boxes;
}
