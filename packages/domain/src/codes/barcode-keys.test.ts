import { expect, test } from 'vitest';
import { ScanKeyDetector } from './barcode-keys';

/** A string is a key, and a number sets the milliseconds before each of the following keys. */
function classifyKeys(steps) {
  const detector = new ScanKeyDetector();
  const meanings = [];
  let gapMs = 0;
  let timeMs = 0;
  for (const step of steps) {
    if (typeof step === 'number') gapMs = step;
    else meanings.push(detector.classifyKey(step, (timeMs += gapMs)));
  }
  return meanings;
}

test.for([
  ['a burst that ends in Enter', [8, ...'0017', 'Enter'], ['0017']],
  ['a burst that ends in Tab', [8, ...'0017', 'Tab'], ['0017']],
  ['capitals typed with Shift', [8, 'Shift', 'A', 'Shift', 'B', '1', 'Enter'], ['AB1']],
  ['a slow link with a stall', [30, ...'4820', 90, '7', 30, ...'0001', 'Enter'], ['482070001']],
  ['two scans without a pause', [2, ...'0017', 'Enter', ...'0017', 'Enter'], ['0017', '0017']],
  ['a typed digit before a scan', ['5', 400, '0', 8, ...'017', 'Enter'], ['0017']],
  ['a fast typist', [70, ...'elbow', 'Enter'], []],
  ['two digits rolled together', [30, ...'12', 'Enter'], []],
  ['a burst with a late Enter', [8, ...'0017', 500, 'Enter'], []],
])('the scans in %s', ([, steps, expected]) => {
  expect(classifyKeys(steps).flatMap((meaning) => meaning.code ?? [])).toEqual(expected);
});

test('a second terminator belongs to the scan', () => {
  expect(classifyKeys([8, ...'0017', 'Enter', 'Enter']).at(-1)).toEqual({ kind: 'scanSuffix' });
});
