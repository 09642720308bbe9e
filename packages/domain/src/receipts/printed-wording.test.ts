import { expect, test } from 'vitest';
import { findPrintedPackQuantity } from './printed-wording';

test.for(['CRIMP RING 10PK', 'RING10PK', '1/2 ring (10-Pack)', 'RING, PACK OF 10'])(
  '%s is a pack of 10',
  (text) => {
    expect(findPrintedPackQuantity(text)).toBe(10);
  },
);

test.for(['3/4 PACKING NUT', '1/2 PK NUT', 'FILTER 1PK'])('%s is not a pack', (text) => {
  expect(findPrintedPackQuantity(text)).toBeUndefined();
});
