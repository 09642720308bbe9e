import type { GrayImage } from '@fti/domain/primitives/gray-image';
import { detectRegions } from './detect-regions';
import { sampleRegion } from './gray-image';
import type { Models } from './models';
import { recognizeRegions } from './recognize-region';

const SLANT_ANGLE = -Math.PI / 4;
const MAX_ANGLE_ERROR = Math.PI / 10;
/** Detection of stylized lettering depends on its size, so two sizes are tried. */
const SAMPLE_SIDES = [512, 640];
const MIN_CONFIDENCE = 0.8;
/** Text under this share of the tallest word's height is a fragment of the ordinary print. */
const MIN_HEIGHT_RATIO = 0.6;

async function readSlantedWords(models: Models, page: GrayImage, side: number): Promise<string> {
  const center = { x: page.width / 2, y: page.width / 5 };
  const image = sampleRegion(
    page,
    { center, width: page.width, height: page.width, angle: SLANT_ANGLE },
    side,
    side,
  );
  const regions = (await detectRegions(models, image, side ** 2))
    .filter(({ angle }) => Math.abs(angle) < MAX_ANGLE_ERROR)
    .sort((first, second) => first.center.y - second.center.y);
  const boxes = await recognizeRegions(models, image, regions, MIN_CONFIDENCE);
  const minHeight = MIN_HEIGHT_RATIO * Math.max(...boxes.map(({ height }) => height));
  return boxes
    .filter(({ height }) => height >= minHeight)
    .flatMap(({ text }) => text.match(/[A-Z][A-Z'&]{2,}/gi) ?? [])
    .join(' ');
}

/** Reads lettering that rises diagonally at the top of the page, which detection misses on the upright page. */
export async function recognizeSlantedLogo(models: Models, page: GrayImage): Promise<string | null> {
  let longestText = '';
  for (const side of SAMPLE_SIDES) {
    const text = await readSlantedWords(models, page, side);
    if (text.length > longestText.length) longestText = text;
  }
  return longestText || null;
}
