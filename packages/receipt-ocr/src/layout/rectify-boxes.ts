import { calculateMean, calculateMedian, calculateSum } from '@fti/domain/primitives/statistics';
import { getLeft, getRight, type Point, type TextBox } from '../text-box';
import { flattenCurl } from './flatten-curl';

/** The slope of lines that should be parallel. It changes across a page that was photographed at an angle. */
interface Tilt {
  slope: number;
  /** The change in `slope` from one edge of the page to the other. */
  convergence: number;
}

const ROW_SEARCH_RANGE: Tilt = { slope: 0.012, convergence: 0.03 };
const COLUMN_SEARCH_RANGE: Tilt = { slope: 0.06, convergence: 0.16 };
const SEARCH_STEPS = Array.from({ length: 31 }, (_value, index) => index / 15 - 1);
/** The share of its score that a tilt loses at the edge of the search range, so that chance does not move it. */
const RANGE_EDGE_PENALTY = 0.05;
const TOLERANCE_TEXT_HEIGHTS = 0.35;
/** Smoothing underestimates a curl, so each pass removes some of what the last one left. */
const CURL_PASS_COUNT = 3;

/** Counts the pairs of `values` that are within `tolerance`, each weighted by its closeness. */
function scoreAlignment(values: number[], tolerance: number): number {
  const sorted = Float64Array.from(values).sort();
  let score = 0;
  for (const [index, value] of sorted.entries()) {
    for (let next = index + 1; (sorted[next] ?? Infinity) - value < tolerance; next++) {
      score += 1 - ((sorted[next] ?? value) - value) / tolerance;
    }
  }
  return score;
}

function searchTilt(start: Tilt, range: Tilt, getScore: (tilt: Tilt) => number): Tilt {
  let best = { tilt: start, score: getScore(start) };
  for (const slopeStep of SEARCH_STEPS) {
    for (const convergenceStep of SEARCH_STEPS) {
      const tilt = {
        slope: start.slope + slopeStep * range.slope,
        convergence: start.convergence + convergenceStep * range.convergence,
      };
      const score = getScore(tilt) * (1 - RANGE_EDGE_PENALTY * Math.hypot(slopeStep, convergenceStep));
      if (score > best.score) best = { tilt, score };
    }
  }
  return best.tilt;
}

/** Fits the rows' tilt to the angles of the boxes, of which the long ones are measured best. */
function estimateRowTilt(boxes: TextBox[], pageSize: number): Tilt {
  const sumWeighted = (getValue: (box: TextBox) => number): number =>
    calculateSum(boxes.map((box) => (box.width / box.height) ** 2 * getValue(box)));
  const getMean = (getValue: (box: TextBox) => number): number =>
    sumWeighted(getValue) / sumWeighted(() => 1);
  const meanY = getMean(({ center }) => center.y);
  const variance = getMean(({ center }) => (center.y - meanY) ** 2);
  const gradient = getMean(({ center, angle }) => (center.y - meanY) * Math.tan(angle)) / variance || 0;
  return {
    slope: getMean(({ angle }) => Math.tan(angle)) - gradient * meanY,
    convergence: gradient * pageSize,
  };
}

function removePerspective(photoBoxes: TextBox[]): TextBox[] {
  const originX = calculateMean(photoBoxes.map(({ center }) => center.x));
  const originY = calculateMean(photoBoxes.map(({ center }) => center.y));
  const boxes = photoBoxes.map((box) => ({
    ...box,
    center: { x: box.center.x - originX, y: box.center.y - originY },
  }));
  const pageSize = 2 * Math.max(1, ...boxes.map(({ center }) => Math.hypot(center.x, center.y)));
  const tolerance = TOLERANCE_TEXT_HEIGHTS * calculateMedian(boxes.map(({ height }) => height));
  const getSlope = (tilt: Tilt, position: number): number =>
    tilt.slope + (tilt.convergence * position) / pageSize;
  const projectY = (tilt: Tilt, { x, y }: Point): number => y - getSlope(tilt, y) * x;
  const projectX = (tilt: Tilt, { x, y }: Point): number => x - getSlope(tilt, x) * y;

  const rowTilt = searchTilt(estimateRowTilt(boxes, pageSize), ROW_SEARCH_RANGE, (tilt) =>
    scoreAlignment(
      boxes.map(({ center }) => projectY(tilt, center)),
      tolerance,
    ),
  );
  const scoreEdges = (tilt: Tilt, getEdge: (box: TextBox) => number): number =>
    scoreAlignment(
      boxes.map((box) => projectX(tilt, { x: getEdge(box), y: box.center.y })),
      tolerance,
    );
  const columnTilt = searchTilt(
    { slope: -rowTilt.slope, convergence: 0 },
    COLUMN_SEARCH_RANGE,
    (tilt) => scoreEdges(tilt, getLeft) + scoreEdges(tilt, getRight),
  );
  return boxes.map((box) => ({
    ...box,
    center: { x: projectX(columnTilt, box.center), y: projectY(rowTilt, box.center) },
    width: box.width * (1 - (columnTilt.convergence * box.center.y) / pageSize),
    angle: box.angle - Math.atan(getSlope(rowTilt, box.center.y)),
  }));
}

/** Moves the boxes of a photo so that its rows are level and its columns are vertical. */
export function rectifyBoxes(photoBoxes: TextBox[]): TextBox[] {
  const tolerance = TOLERANCE_TEXT_HEIGHTS * calculateMedian(photoBoxes.map(({ height }) => height));
  const scoreRows = (boxes: TextBox[]): number =>
    scoreAlignment(
      boxes.map(({ center }) => center.y),
      tolerance,
    );
  let best = removePerspective(photoBoxes);
  let flattened = best;
  for (let pass = 0; pass < CURL_PASS_COUNT; pass++) {
    flattened = flattenCurl(flattened);
    // On a flat sheet, the errors in the boxes' angles would only add a curl.
    if (scoreRows(flattened) > scoreRows(best)) best = flattened;
  }
  return best;
}
