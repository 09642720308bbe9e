import { expect, test } from 'vitest';
import { calculateCropRectangle, moveNearestEdge, NO_EDIT, rotateClockwise, trimEdge } from './photo-edit';

const PHOTO = { width: 1000, height: 2000 };

test('a tap moves the nearest edge to it', () => {
  const edit = moveNearestEdge(NO_EDIT, 0.25, 0.5);

  expect(calculateCropRectangle(PHOTO, edit)).toEqual({ originX: 250, originY: 0, width: 750, height: 2000 });
});

test('a tap outside the crop widens it again', () => {
  const edit = moveNearestEdge(moveNearestEdge(NO_EDIT, 0.25, 0.5), 0.1, 0.5);

  expect(calculateCropRectangle(PHOTO, edit).originX).toBe(100);
});

test('the crop keeps its content when the photo is rotated', () => {
  const edit = rotateClockwise(trimEdge(NO_EDIT, 'bottom'));

  expect(calculateCropRectangle(PHOTO, edit)).toEqual({
    originX: 99,
    originY: 0,
    width: 1900,
    height: 999,
  });
});

test('trimming stops at a tenth of the photo', () => {
  const edit = Array.from({ length: 40 }).reduce((current) => trimEdge(current, 'top'), NO_EDIT);

  expect(calculateCropRectangle(PHOTO, edit).height).toBe(200);
});
