import type { GrayImage } from '@fti/domain/primitives/gray-image';
import { calculateSum } from '@fti/domain/primitives/statistics';
import type { TextRegion } from '../text-box';
import { alignRegion, turnRegion } from './detect-regions';
import type { Models } from './models';
import { recognizeRegion } from './recognize-region';

const MAX_SAMPLE_COUNT = 12;
const MIN_SAMPLE_ASPECT_RATIO = 2.5;
const MAX_SAMPLE_ASPECT_RATIO = 5;
/** The margin, in confident characters, at which sampling stops. */
const DECISIVE_MARGIN = 10;

/** Returns the reading direction of the page, in radians clockwise from the x axis. */
export async function findPageAngle(
  models: Models,
  image: GrayImage,
  regions: TextRegion[],
): Promise<number> {
  const axisAngle = getAxisAngle(regions);
  const samples = regions
    .map((region) => alignRegion(region, axisAngle))
    .filter((region) => region.width > MIN_SAMPLE_ASPECT_RATIO * region.height)
    .filter((_region, index, all) => index % Math.ceil(all.length / MAX_SAMPLE_COUNT) === 0)
    .map((region) => ({ ...region, width: Math.min(region.width, MAX_SAMPLE_ASPECT_RATIO * region.height) }));

  async function countConfidentCharacters(region: TextRegion): Promise<number> {
    const characters = await recognizeRegion(models, image, region);
    return calculateSum(characters.map(({ probability }) => probability ** 4));
  }

  // The geometry cannot tell upright from upside-down, but inverted text yields few confident characters.
  let uprightMargin = 0;
  for (const sample of samples) {
    uprightMargin +=
      (await countConfidentCharacters(sample)) - (await countConfidentCharacters(turnRegion(sample, 2)));
    if (Math.abs(uprightMargin) >= DECISIVE_MARGIN) break;
  }
  return uprightMargin >= 0 ? axisAngle : axisAngle + Math.PI;
}

/** Returns the regions' mean direction modulo a half turn, weighted by how elongated each one is. */
function getAxisAngle(regions: TextRegion[]): number {
  const sumComponent = (project: (angle: number) => number): number =>
    calculateSum(regions.map(({ width, height, angle }) => (width / height - 1) * project(2 * angle)));
  return Math.atan2(sumComponent(Math.sin), sumComponent(Math.cos)) / 2;
}
