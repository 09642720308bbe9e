import { expect, test } from 'vitest';
import { CameraReadFilter } from './camera-read-filter';

const PRODUCT_IDS = { ELBOW: 'elbow', 'ELBOW-SKU': 'elbow', TEE: 'tee' };
const UNKNOWN_GTIN = '042100005264';

/** Each frame is the codes read in it. */
function listScans(frames, { intervalMs = 200, isFallback = false } = {}) {
  const filter = new CameraReadFilter();
  return frames.flatMap((codes, index) =>
    filter.selectScans(codes, isFallback, index * intervalMs, (code) => PRODUCT_IDS[code]),
  );
}

function repeatFrames(count, ...frames) {
  return Array.from({ length: count }, () => frames).flat();
}

test.for([
  ['a lingering label is one scan', repeatFrames(50, ['ELBOW']), ['ELBOW']],
  [
    'a label that returns is scanned again',
    [['ELBOW'], ...repeatFrames(10, []), ['ELBOW']],
    ['ELBOW', 'ELBOW'],
  ],
  ['another part is scanned at once', [['ELBOW'], ['TEE']], ['ELBOW', 'TEE']],
  ['two codes of one part are one scan', repeatFrames(20, ['ELBOW'], ['ELBOW-SKU']), ['ELBOW']],
  ['one known code among three is the only scan', repeatFrames(20, ['LOT', 'ELBOW', 'SERIAL']), ['ELBOW']],
  ['three codes read in turn are one scan', repeatFrames(20, ['LOT'], ['SERIAL'], ['ELBOW']), ['ELBOW']],
  [
    'an unknown label is one scan of its GTIN',
    repeatFrames(20, ['LOT', UNKNOWN_GTIN, 'SERIAL']),
    [UNKNOWN_GTIN],
  ],
  [
    'an unknown label after a known one is scanned',
    [['ELBOW'], ...repeatFrames(20, ['NEW'])],
    ['ELBOW', 'NEW'],
  ],
  ['an unknown code in a single frame is ignored', [['MISREAD'], ...repeatFrames(20, [])], []],
])('%s', ([, frames, expected]) => {
  expect(listScans(frames)).toEqual(expected);
});

test('a lingering label that only fallback decodes can read is one scan', () => {
  expect(listScans(repeatFrames(5, ['ELBOW'], ...repeatFrames(20, [])), { isFallback: true })).toEqual([
    'ELBOW',
  ]);
});

test('a stall does not scan a lingering label again', () => {
  expect(listScans(repeatFrames(3, ['ELBOW']), { intervalMs: 5000 })).toEqual(['ELBOW']);
});
