import { describe, expect, test } from 'vitest';
import { parseLines } from '../../../../test/support/receipt-layout';

describe('the item of a discount', () => {
  test('reduces the item whose code the discount cites', () => {
    const lines = parseLines(`
      55012 WAX RING              6.00
      55340 FLAPPER               4.00
      900017 / 55012              1.00-
      TOTAL                       9.00`);
    expect(lines).toEqual(['1 x 5 WAX RING', '1 x 4 FLAPPER']);
  });

  test('does not take a discount on several items for a return', () => {
    const lines = parseLines(`
      55012 WAX RING              6.00
      55340 FLAPPER               4.00
      REPAIR BUNDLE               5.00-
      TOTAL                       5.00`);
    expect(lines).toEqual(['1 x 6 WAX RING', '1 x 4 FLAPPER']);
  });

  test('reads a discount whose label is on the next row', () => {
    const lines = parseLines(`
      WAX RING                    6.00
      PLUMBING                    1.00-
      STORE COUPON
      TOTAL                       5.00`);
    expect(lines).toEqual(['1 x 5 WAX RING']);
  });

  test('does not subtract savings that are printed left of the amount column', () => {
    const lines = parseLines(`
      WAX RING                    6.00
       SAVINGS -1.00
      FLAPPER                     4.00`);
    expect(lines).toEqual(['1 x 6 WAX RING', '1 x 4 FLAPPER']);
  });

  test('ignores savings that touch the amount', () => {
    const lines = parseLines(`
      WAX RING          6.00TSAVED .50`);
    expect(lines).toEqual(['1 x 6 WAX RING']);
  });
});
