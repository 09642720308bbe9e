import type { TextBox, TextRegion } from '../text-box';
import { alignRegion, detectRegions } from './detect-regions';
import type { Models } from './models';
import type { Page } from './prepare-page';
import { recognizeRegions } from './recognize-region';

/** The region height at which detection separates adjacent rows and still finds single digits. */
const DETECTION_TEXT_HEIGHT_PIXELS = 30;
const MIN_CONFIDENCE = 0.5;
const MAX_CHARACTER_ASPECT_RATIO = 1.5;

function toUprightRegion(detectedRegion: TextRegion): TextRegion {
  const region = alignRegion(detectedRegion, 0);
  // The rectangle around a lone character has an arbitrary tilt.
  return region.width < MAX_CHARACTER_ASPECT_RATIO * region.height ? { ...region, angle: 0 } : region;
}

export async function recognizeText(models: Models, { image, textHeight }: Page): Promise<TextBox[]> {
  const pixelCount = image.width * image.height * (DETECTION_TEXT_HEIGHT_PIXELS / textHeight) ** 2;
  const regions = await detectRegions(models, image, pixelCount);
  return recognizeRegions(models, image, regions.map(toUprightRegion), MIN_CONFIDENCE);
}
