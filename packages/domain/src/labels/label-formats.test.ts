import { expect, test } from 'vitest';
import { countPages, getLabelRectangle, LABEL_FORMATS } from './label-formats';

function getCorner(format, index, pointsPerUnit) {
  const { x, y } = getLabelRectangle(format, index);
  return [x, y].map((points) => Number((points / pointsPerUnit).toFixed(4)));
}

test('Avery 5160 has margins of 3/16 and 1/2 in., and a pitch of 2.75 by 1 in.', () => {
  expect([0, 1, 3, 29].map((index) => getCorner(LABEL_FORMATS.avery_5160, index, 72))).toEqual([
    [0.1875, 0.5],
    [2.9375, 0.5],
    [0.1875, 1.5],
    [5.6875, 9.5],
  ]);
});

test('Avery L7160 has margins of 7.21 and 15.15 mm, and a pitch of 66.04 by 38.1 mm', () => {
  expect([0, 1, 3, 20].map((index) => getCorner(LABEL_FORMATS.avery_l7160, index, 72 / 25.4))).toEqual([
    [7.21, 15.15],
    [73.25, 15.15],
    [7.21, 53.25],
    [139.29, 243.75],
  ]);
});

test.for([
  [30, 1, 1],
  [30, 2, 2],
  [1, 30, 1],
])('%i labels from position %i take %i sheets', ([labelCount, startPosition, expectedCount]) => {
  expect(countPages(LABEL_FORMATS.avery_5160, labelCount, startPosition)).toBe(expectedCount);
});
