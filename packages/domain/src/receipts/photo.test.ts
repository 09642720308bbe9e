import { expect, test } from 'vitest';
import { calculatePhotoSize } from './photo';

test('a camera photo shrinks to 1600 px on its long side', () => {
  expect(calculatePhotoSize({ width: 3024, height: 4032 })).toEqual({ width: 1200, height: 1600 });
});

test('a long receipt stays 800 px wide', () => {
  expect(calculatePhotoSize({ width: 1000, height: 4000 })).toEqual({ width: 800, height: 3200 });
});

test('a long receipt that lies sideways keeps the same detail', () => {
  expect(calculatePhotoSize({ width: 4000, height: 1000 })).toEqual({ width: 3200, height: 800 });
});

test('a small photo is not enlarged', () => {
  expect(calculatePhotoSize({ width: 500, height: 2400 })).toEqual({ width: 500, height: 2400 });
});
