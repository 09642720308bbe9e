import { getMean, getMedian } from '../statistics';
import type { TextBox } from '../text-box';
import { alignRegion, detectRegions } from './detect-regions';
import { decodeImage, stretchContrast } from './gray-image';
import type { Models } from './models';
import { findPageAngle } from './page-angle';
import { recognizeRegion } from './recognize-region';
import { restoreSpaces } from './restore-spaces';
import { straightenPage } from './straighten-page';

const COARSE_DETECTION_PIXELS = 400_000;
/** A long receipt gets more pixels, since narrower than this its text would vanish. */
const MIN_COARSE_SIDE = 320;
/** The region height at which detection separates adjacent rows and still finds single digits. */
const DETECTION_TEXT_HEIGHT_PIXELS = 30;
const MIN_CONFIDENCE = 0.5;
const CLIPPED_SHARE = 0.001;

/** Returns the text in a photo, positioned as if the receipt were upright. */
export async function recognizeText(models: Models, bytes: Uint8Array): Promise<TextBox[]> {
  // A coarse pass finds the direction, extent and size of the text, so the second pass spends its pixels well.
  const photo = stretchContrast(await decodeImage(bytes), CLIPPED_SHARE);
  const aspectRatio = Math.max(photo.width / photo.height, photo.height / photo.width);
  const coarsePixelCount = Math.max(COARSE_DETECTION_PIXELS, MIN_COARSE_SIDE ** 2 * aspectRatio);
  const coarseRegions = await detectRegions(models, photo, coarsePixelCount);
  if (coarseRegions.length === 0) return [];
  const page = await straightenPage(photo, coarseRegions, await findPageAngle(models, photo, coarseRegions));
  const scale = DETECTION_TEXT_HEIGHT_PIXELS / getMedian(coarseRegions.map(({ height }) => height));
  const pixelCount = page.width * page.height * scale ** 2;

  const boxes: TextBox[] = [];
  for (const detectedRegion of await detectRegions(models, page, pixelCount)) {
    const alignedRegion = alignRegion(detectedRegion, 0);
    // The rectangle around a lone character has an arbitrary tilt.
    const region =
      alignedRegion.width < 1.5 * alignedRegion.height ? { ...alignedRegion, angle: 0 } : alignedRegion;
    const characters = await recognizeRegion(models, page, region);
    if (getMean(characters.map(({ probability }) => probability)) >= MIN_CONFIDENCE) {
      boxes.push({ ...region, text: restoreSpaces(characters) });
    }
  }
  return boxes;
}
