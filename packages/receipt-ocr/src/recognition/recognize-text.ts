import { calculateMedian } from '@fti/domain/primitives/statistics';
import type { TextBox, TextRegion } from '../text-box';
import { alignRegion, detectRegions } from './detect-regions';
import { findMissedDigits } from './missed-digits';
import type { Models } from './models';
import type { Page } from './prepare-page';
import { recognizeRegions } from './recognize-region';

/** The region height at which detection separates adjacent rows and still finds single digits. */
const DETECTION_TEXT_HEIGHT_PIXELS = 30;
const MIN_CONFIDENCE = 0.5;
const MIN_DIGIT_CONFIDENCE = 0.7;
/** A till roll is narrower than this. Its print is wide, and its specks would be read as digits. */
const MIN_SHEET_WIDTH_TEXT_HEIGHTS = 36;
const MAX_CHARACTER_ASPECT_RATIO = 1.5;

function toUprightRegion(detectedRegion: TextRegion): TextRegion {
  const region = alignRegion(detectedRegion, 0);
  // The rectangle around a lone character has an arbitrary tilt.
  return region.width < MAX_CHARACTER_ASPECT_RATIO * region.height ? { ...region, angle: 0 } : region;
}

export async function recognizeText(models: Models, { image, textHeight }: Page): Promise<TextBox[]> {
  const pixelCount = image.width * image.height * (DETECTION_TEXT_HEIGHT_PIXELS / textHeight) ** 2;
  const regions = (await detectRegions(models, image, pixelCount)).map(toUprightRegion);
  const boxHeight = calculateMedian(regions.map(({ height }) => height));
  const isSheet = regions.length > 0 && image.width > MIN_SHEET_WIDTH_TEXT_HEIGHTS * boxHeight;
  const boxes = await recognizeRegions(models, image, regions, MIN_CONFIDENCE, {
    retriesNarrowPrint: isSheet,
  });
  if (!isSheet) return boxes;
  const missedRegions = await findMissedDigits(image, boxes, boxHeight);
  const missedBoxes = await recognizeRegions(models, image, missedRegions, MIN_DIGIT_CONFIDENCE);
  return [...boxes, ...missedBoxes.filter(({ text }) => /^\d+$/.test(text))];
}
