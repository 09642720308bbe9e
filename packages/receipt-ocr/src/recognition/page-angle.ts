import { getSum } from '../statistics';
import type { TextRegion } from '../text-box';
import { alignRegion } from './detect-regions';
import type { GrayImage } from './gray-image';
import type { Models } from './models';
import { recognizeRegion } from './recognize-region';

const SAMPLE_COUNT = 5;
const MAX_SAMPLE_ASPECT_RATIO = 7;

/** Returns the reading direction of the page, in radians clockwise from the x axis. */
export async function findPageAngle(
  models: Models,
  image: GrayImage,
  regions: TextRegion[],
): Promise<number> {
  const axisAngle = getAxisAngle(regions);
  const samples = regions
    .map((region) => alignRegion(region, axisAngle))
    .filter((region) => region.width > 3 * region.height)
    .filter((_region, index, all) => index % Math.ceil(all.length / SAMPLE_COUNT) === 0)
    .map((region) => ({ ...region, width: Math.min(region.width, MAX_SAMPLE_ASPECT_RATIO * region.height) }));

  // The geometry cannot tell upright from upside-down, but inverted text yields few confident characters.
  const scoreDirection = async (angle: number): Promise<number> => {
    let score = 0;
    for (const sample of samples) {
      const characters = await recognizeRegion(models, image, alignRegion(sample, angle));
      score += getSum(characters.map(({ probability }) => probability ** 4));
    }
    return score;
  };
  const oppositeAngle = axisAngle + Math.PI;
  return (await scoreDirection(axisAngle)) >= (await scoreDirection(oppositeAngle))
    ? axisAngle
    : oppositeAngle;
}

/** Returns the regions' mean direction modulo a half turn, weighted by how elongated each one is. */
function getAxisAngle(regions: TextRegion[]): number {
  const sumComponent = (project: (angle: number) => number): number =>
    getSum(regions.map(({ width, height, angle }) => (width / height - 1) * project(2 * angle)));
  return Math.atan2(sumComponent(Math.sin), sumComponent(Math.cos)) / 2;
}
