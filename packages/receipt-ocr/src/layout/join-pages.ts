import { calculateMean, calculateMedian, calculateSum } from '@fti/domain/primitives/statistics';
import { containsApproximately } from './fuzzy-text';
import { getLeft, getRight, type TextBox } from '../text-box';
import { groupLevelRows } from './group-rows';
import { rectifyBoxes } from './rectify-boxes';

/** The boxes of a text layer are exact. Those of a photo or a scan are tilted, and have a scale of their own. */
export interface PageBoxes {
  boxes: TextBox[];
  isPicture: boolean;
}

type BoxRow = TextBox[];

/** Maps one page's coordinates to another's. */
interface Placement {
  scale: number;
  offsetX: number;
  offsetY: number;
}

/** A photo's edge cuts through this many rows at most, which are then misread. */
const MAX_EDGE_ROWS = 2;
/** An overlap takes one row that is read alike in both photos, or this many that are read nearly alike. */
const EXACT_MATCH_SCORE = 3;
/** A shorter match, such as a wrapped word or a unit, recurs by chance. */
const MIN_OVERLAP_CHARACTERS = 14;
const MIN_MATCHED_SHARE = 0.7;
const CHARACTERS_PER_EDIT = 8;
const ROW_PITCH_TEXT_HEIGHTS = 1.2;

const getY = (row: BoxRow): number => calculateMean(row.map(({ center }) => center.y));
const getTextHeight = (rows: BoxRow[]): number => calculateMedian(rows.flat().map(({ height }) => height));

function getRowKey(row: BoxRow): string {
  return row.map(({ text }) => text.toUpperCase().replace(/[^A-Z\d]/g, '')).join('');
}

function areSameText(first: string, second: string): boolean {
  const [shorter = '', longer = ''] = [first, second].sort((left, right) => left.length - right.length);
  const maxEdits = Math.floor(longer.length / CHARACTERS_PER_EDIT);
  return longer.length - shorter.length <= maxEdits && containsApproximately(shorter, longer, maxEdits);
}

/** Pairs the rows from `start` on, passing over a row that one photo split or missed. */
function alignRows(upperKeys: string[], lowerKeys: string[], start: [number, number]): [number, number][] {
  const pairs: [number, number][] = [];
  const steps = [
    [1, 1],
    [1, 2],
    [2, 1],
    [2, 2],
    [2, 3],
    [3, 2],
    [3, 3],
  ] as const;
  const isMatch = ([upperIndex, lowerIndex]: [number, number]): boolean => {
    const [upperKey, lowerKey] = [upperKeys[upperIndex], lowerKeys[lowerIndex]];
    return Boolean(upperKey && lowerKey && areSameText(upperKey, lowerKey));
  };
  let pair = isMatch(start) ? start : undefined;
  while (pair) {
    pairs.push(pair);
    const [upperIndex, lowerIndex] = pair;
    pair = steps
      .map(([upperStep, lowerStep]): [number, number] => [upperIndex + upperStep, lowerIndex + lowerStep])
      .find(isMatch);
  }
  return pairs;
}

/** Returns the indexes of the rows that end `upperRows` and are photographed again at the top of `lowerRows`. */
function findOverlap(upperRows: BoxRow[], lowerRows: BoxRow[]): [number, number][] {
  const [upperKeys, lowerKeys] = [upperRows.map(getRowKey), lowerRows.map(getRowKey)];
  const overlaps = upperKeys
    .flatMap((_upperKey, upperIndex) =>
      lowerKeys
        .slice(0, MAX_EDGE_ROWS + 1)
        .map((_lowerKey, lowerIndex) => alignRows(upperKeys, lowerKeys, [upperIndex, lowerIndex])),
    )
    .filter((pairs) => {
      const [firstIndex, lastIndex] = [pairs[0]?.[0] ?? 0, pairs.at(-1)?.[0] ?? 0];
      return (
        pairs.length > 0 &&
        pairs.length >= MIN_MATCHED_SHARE * (lastIndex - firstIndex + 1) &&
        lastIndex >= upperKeys.length - 1 - MAX_EDGE_ROWS
      );
    });
  // Lines for different sizes of one part nearly match, so exact matches count for more.
  const getScore = (pairs: [number, number][]): number =>
    calculateSum(
      pairs.map(([upper, lower]) => (upperKeys[upper] === lowerKeys[lower] ? EXACT_MATCH_SCORE : 1)),
    );
  const [best = []] = overlaps.sort((first, second) => getScore(second) - getScore(first));
  const isLongEnough = best.map(([upper]) => upperKeys[upper]).join('').length >= MIN_OVERLAP_CHARACTERS;
  return isLongEnough && getScore(best) >= EXACT_MATCH_SCORE ? best : [];
}

/** Returns the placement that gives `rows` the horizontal extent of `targetRows`. */
function fitExtent(rows: BoxRow[], targetRows: BoxRow[]): Omit<Placement, 'offsetY'> {
  const getMinLeft = (group: BoxRow[]): number => Math.min(...group.flat().map(getLeft));
  const getWidth = (group: BoxRow[]): number => Math.max(...group.flat().map(getRight)) - getMinLeft(group);
  const scale = getWidth(targetRows) / getWidth(rows) || 1;
  return { scale, offsetX: getMinLeft(targetRows) - scale * getMinLeft(rows) };
}

function placeRows(rows: BoxRow[], { scale, offsetX, offsetY }: Placement): BoxRow[] {
  return rows.map((row) =>
    row.map((box) => ({
      ...box,
      center: { x: scale * box.center.x + offsetX, y: scale * box.center.y + offsetY },
      width: scale * box.width,
      height: scale * box.height,
    })),
  );
}

function appendPage(upperRows: BoxRow[], lowerRows: BoxRow[], isPicture: boolean): BoxRow[] {
  const [lastRow, firstRow] = [upperRows.at(-1), lowerRows[0]];
  if (!lastRow || !firstRow) return [...upperRows, ...lowerRows];
  const pairs = isPicture ? findOverlap(upperRows, lowerRows) : [];
  // The middle of the overlap is the farthest from both photos' edges.
  const seam = pairs[Math.floor(pairs.length / 2)];
  if (!seam) {
    const fit = isPicture ? fitExtent(lowerRows, upperRows) : { scale: 1, offsetX: 0 };
    const top = getY(lastRow) + ROW_PITCH_TEXT_HEIGHTS * getTextHeight(upperRows);
    return [...upperRows, ...placeRows(lowerRows, { ...fit, offsetY: top - fit.scale * getY(firstRow) })];
  }
  const fit = fitExtent(
    pairs.map(([, index]) => lowerRows[index] ?? []),
    pairs.map(([index]) => upperRows[index] ?? []),
  );
  const [upperIndex, lowerIndex] = seam;
  const offsetY = getY(upperRows[upperIndex] ?? []) - fit.scale * getY(lowerRows[lowerIndex] ?? []);
  return [...upperRows.slice(0, upperIndex), ...placeRows(lowerRows.slice(lowerIndex), { ...fit, offsetY })];
}

/** Returns the rows of all `pages` as one long, level page. Rows that two photos share appear once. */
export function joinPages(pages: PageBoxes[]): BoxRow[] {
  return pages.reduce<BoxRow[]>(
    (rows, { boxes, isPicture }) =>
      appendPage(rows, groupLevelRows(isPicture ? rectifyBoxes(boxes) : boxes), isPicture),
    [],
  );
}
