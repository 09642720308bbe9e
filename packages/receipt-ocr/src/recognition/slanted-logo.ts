import { detectRegions } from './detect-regions';
import { sampleRegion, type GrayImage } from './gray-image';
import type { Models } from './models';
import { recognizeRegions } from './recognize-region';

const SLANT_ANGLE = -Math.PI / 4;
const MAX_ANGLE_ERROR = Math.PI / 10;
const SAMPLE_SIDE = 448;
const MIN_CONFIDENCE = 0.7;

/** Reads lettering that rises diagonally at the top of the page, which detection misses when upright. */
export async function recognizeSlantedLogo(models: Models, page: GrayImage): Promise<string | null> {
  const center = { x: page.width / 2, y: page.width / 5 };
  const area = { center, width: page.width, height: page.width, angle: SLANT_ANGLE };
  const image = sampleRegion(page, area, SAMPLE_SIDE, SAMPLE_SIDE);
  const regions = (await detectRegions(models, image, SAMPLE_SIDE ** 2))
    .filter(({ angle }) => Math.abs(angle) < MAX_ANGLE_ERROR)
    .sort((first, second) => first.center.y - second.center.y);
  const boxes = await recognizeRegions(models, image, regions, MIN_CONFIDENCE);
  // Smaller text is a fragment of the ordinary print.
  const minHeight = Math.max(...boxes.map(({ height }) => height)) / 2;
  return boxes.filter(({ height }) => height >= minHeight).flatMap(({ text }) => text.match(/[A-Z][A-Z'&]{2,30}/gi) ?? []).join(' ') || null;
}
