import type { GrayImage } from '@fti/domain/primitives/gray-image';
import { calculateMedian } from '@fti/domain/primitives/statistics';
import { detectRegions } from './detect-regions';
import { decodeImage, stretchContrast } from './gray-image';
import type { Models } from './models';
import { findPageAngle } from './page-angle';
import { straightenPage } from './straighten-page';

export interface Page {
  /** Upright, and cropped to the text. */
  image: GrayImage;
  /** The median height of a text region, in pixels. */
  textHeight: number;
}

const COARSE_DETECTION_PIXELS = 350_000;
/** A long receipt gets more pixels, since narrower than this its text would vanish. */
const MIN_COARSE_SIDE = 320;
const CLIPPED_SHARE = 0.001;

/** Finds the direction, extent and size of a photo's text in a coarse pass. Returns undefined if it has none. */
export async function preparePage(models: Models, bytes: Uint8Array): Promise<Page | undefined> {
  const photo = stretchContrast(await decodeImage(bytes), CLIPPED_SHARE);
  const aspectRatio = Math.max(photo.width / photo.height, photo.height / photo.width);
  const pixelCount = Math.max(COARSE_DETECTION_PIXELS, MIN_COARSE_SIDE ** 2 * aspectRatio);
  const regions = await detectRegions(models, photo, pixelCount);
  if (regions.length === 0) return undefined;
  return {
    image: await straightenPage(photo, regions, await findPageAngle(models, photo, regions)),
    textHeight: calculateMedian(regions.map(({ height }) => height)),
  };
}
