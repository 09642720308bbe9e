import { getMean, getMedian } from '../statistics';
import type { TextBox } from '../text-box';
import { alignRegion, detectRegions } from './detect-regions';
import { decodeImage } from './gray-image';
import type { Models } from './models';
import { findPageAngle } from './page-angle';
import { recognizeRegion } from './recognize-region';
import { restoreSpaces } from './restore-spaces';
import { straightenPage } from './straighten-page';

const COARSE_DETECTION_PIXELS = 400_000;
const MAX_DETECTION_PIXELS = 1_500_000;
/** The region height at which detection separates adjacent rows and still finds single digits. */
const DETECTION_TEXT_HEIGHT_PIXELS = 30;
const MIN_CONFIDENCE = 0.5;

/** Returns the text in a photo, positioned as if the receipt were upright. */
export async function recognizeText(models: Models, bytes: Uint8Array): Promise<TextBox[]> {
  // A coarse pass finds the direction, extent and size of the text, so the second pass spends its pixels well.
  const photo = await decodeImage(bytes);
  const coarseRegions = await detectRegions(models, photo, COARSE_DETECTION_PIXELS);
  if (coarseRegions.length === 0) return [];
  const page = await straightenPage(photo, coarseRegions, await findPageAngle(models, photo, coarseRegions));
  const scale = DETECTION_TEXT_HEIGHT_PIXELS / getMedian(coarseRegions.map(({ height }) => height));
  const pixelCount = Math.min(MAX_DETECTION_PIXELS, page.width * page.height * scale ** 2);

  const boxes: TextBox[] = [];
  for (const detectedRegion of await detectRegions(models, page, pixelCount)) {
    const region = alignRegion(detectedRegion, 0);
    const characters = await recognizeRegion(models, page, region);
    if (getMean(characters.map(({ probability }) => probability)) >= MIN_CONFIDENCE) {
      boxes.push({ ...region, text: restoreSpaces(characters) });
    }
  }
  return boxes;
}
