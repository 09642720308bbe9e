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

function getInputWidth(region: TextRegion): number {
  const proportionalWidth = Math.round((INPUT_HEIGHT * region.width) / region.height);
  return Math.max(MIN_INPUT_WIDTH, Math.min(MAX_INPUT_WIDTH, proportionalWidth));
}

function toTextBox(region: TextRegion, characters: DecodedCharacter[]): TextBox {
  const words = splitWords(characters);
  const frameCount = getInputWidth(region) / PIXELS_PER_FRAME;
  return {
    ...region,
    text: words.map(({ text }) => text).join(' '),
    wordSpans: words.map(({ left, right }) => ({ left: left / frameCount, right: right / frameCount })),
  };
}

export function recognizeRegion(
  models: Models,
  image: GrayImage,
  region: TextRegion,
): Promise<DecodedCharacter[]> {
  const width = getInputWidth(region);
  // Stretching each region by itself evens out shadows and faded print.
  const { pixels } = stretchContrast(sampleRegion(image, region, width, INPUT_HEIGHT), CLIPPED_SHARE);
  const plane = new Float32Array(pixels).map((level) => level / 127.5 - 1);
  const tensor = new Float32Array(CHANNEL_COUNT * plane.length);
  for (let channel = 0; channel < CHANNEL_COUNT; channel++) tensor.set(plane, channel * plane.length);
  return models.recognizeLine(tensor, width, INPUT_HEIGHT);
}

/** Returns the regions whose characters have a mean probability of at least `minConfidence`, with their text. */
export async function recognizeRegions(
  models: Models,
  image: GrayImage,
  regions: TextRegion[],
  minConfidence: number,
): Promise<TextBox[]> {
  const boxes: TextBox[] = [];
  for (const region of regions) {
    const characters = await recognizeRegion(models, image, region);
    if (calculateMean(characters.map(({ probability }) => probability)) >= minConfidence) {
      boxes.push(toTextBox(region, characters));
    }
  }
  return boxes;
}
