import type { GrayImage } from '@fti/domain/primitives/gray-image';
import { calculateMean } from '@fti/domain/primitives/statistics';
import type { TextBox, TextRegion } from '../text-box';
import type { DecodedCharacter } from './decode-characters';
import { sampleRegion, stretchContrast } from './gray-image';
import type { Models } from './models';
import { restoreSpaces } from './restore-spaces';

const INPUT_HEIGHT = 48;
const MIN_INPUT_WIDTH = 16;
const MAX_INPUT_WIDTH = 2400;
const CHANNEL_COUNT = 3;
const CLIPPED_SHARE = 0.01;

export function recognizeRegion(
  models: Models,
  image: GrayImage,
  region: TextRegion,
): Promise<DecodedCharacter[]> {
  const proportionalWidth = Math.round((INPUT_HEIGHT * region.width) / region.height);
  const width = Math.max(MIN_INPUT_WIDTH, Math.min(MAX_INPUT_WIDTH, proportionalWidth));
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
      boxes.push({ ...region, text: restoreSpaces(characters) });
    }
  }
  return boxes;
}
