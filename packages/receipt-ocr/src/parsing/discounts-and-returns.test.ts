import { describe, expect, test } from 'vitest';
import { parseLines } from '../../../../test/support/receipt-layout';

describe('discounts', () => {
  test('subtracts a discount printed under its item', () => {
    const lines = parseLines(`
      012345678905 BALL VALVE <A>
        2@10.00                      20.00
        MAX REFUND VALUE $18.00/2
        Contractor Pricing           -2.00
      036000291452 WAX RING <A>       6.00
        Contractor Pricing           -0.60
        MAX REFUND VALUE $5.40
      SUBTOTAL                       23.40`);
    expect(lines).toEqual(['2 x 9 BALL VALVE', '1 x 5.4 WAX RING']);
  });

  test('leaves a per-unit discount that is already in the price', () => {
    const lines = parseLines(`
      23456 PVC ELBOW                 4.74
          2.49 DISCOUNT EACH         -0.12
             2 @    2.37
      7812 PVC CEMENT                 7.58
          7.98 DISCOUNT EACH         -0.40
      SUBTOTAL:                      12.32`);
    expect(lines).toEqual(['2 x 2.37 PVC ELBOW', '1 x 7.58 PVC CEMENT']);
  });

  test('leaves a signed discount when the subtotal shows it is already in the price', () => {
    const lines = parseLines(`
      BALL VALVE              9.00
        Regular Price        10.00
        Member Savings        1.00-
      SUBTOTAL                9.00`);
    expect(lines).toEqual(['1 x 9 BALL VALVE']);
  });

  test('subtracts an unsigned discount when the subtotal needs it', () => {
    const lines = parseLines(`
      BALL VALVE             10.00
        DISCOUNT              1.00
      SUBTOTAL                9.00`);
    expect(lines).toEqual(['1 x 9 BALL VALVE']);
  });

  test('subtracts discounts when the subtotal is printed before them', () => {
    const lines = parseLines(`
      BALL VALVE             10.00
        DISCOUNT             -1.00
      WAX RING                6.00
      SUBTOTAL               16.00
      TOTAL DISCOUNT          1.00
      TOTAL                  15.00`);
    expect(lines).toEqual(['1 x 9 BALL VALVE', '1 x 6 WAX RING']);
  });

  test('takes a reduced price printed under its item', () => {
    const lines = parseLines(`
      BALL VALVE             10.00
        YOU PAY               8.00
      WAX RING                6.00
      SUBTOTAL               14.00`);
    expect(lines).toEqual(['1 x 8 BALL VALVE', '1 x 6 WAX RING']);
  });

  test('does not charge a basket coupon to the last item', () => {
    const lines = parseLines(`
      BALL VALVE             10.00
      WAX RING                6.00
      STORE COUPON            5.00-
      SUBTOTAL               11.00`);
    expect(lines).toEqual(['1 x 10 BALL VALVE', '1 x 6 WAX RING']);
  });

  test('does not read a notice as an item, even without a subtotal', () => {
    const lines = parseLines(`
      BALL VALVE             10.00
      MAX REFUND VALUE        9.00
      YOU SAVED               1.00`);
    expect(lines).toEqual(['1 x 10 BALL VALVE']);
  });

  test('reads the current price of a marked-down item', () => {
    const lines = parseLines(`
      WAX RING                 6.00
      BALL VALVE
        was 5.00   now         4.00
      SUBTOTAL                10.00`);
    expect(lines).toEqual(['1 x 6 WAX RING', '1 x 4 BALL VALVE']);
  });
});

describe('returns', () => {
  test('reads a trailing minus as a negative quantity', () => {
    const lines = parseLines(`
      THERMOSTAT             33.99-
      SUBTOTAL               33.99-`);
    expect(lines).toEqual(['-1 x 33.99 THERMOSTAT']);
  });

  test('reads a return after a purchase as a line, not a discount', () => {
    const lines = parseLines(`
      012345678905 SUMP PUMP      120.00
      036000291452 THERMOSTAT      33.99-
      SUBTOTAL                     86.01`);
    expect(lines).toEqual(['1 x 120 SUMP PUMP', '-1 x 33.99 THERMOSTAT']);
  });

  test('reads a return that has no code', () => {
    const lines = parseLines(`
      SUMP PUMP              120.00
      THERMOSTAT              33.99-
      SUBTOTAL                86.01`);
    expect(lines).toEqual(['1 x 120 SUMP PUMP', '-1 x 33.99 THERMOSTAT']);
  });

  test('reads a return of several units below its description', () => {
    const lines = parseLines(`
      012345678905 SUMP PUMP      120.00
      036000291452 WAX RING
        2@-6.00                   -12.00
      SUBTOTAL                    108.00`);
    expect(lines).toEqual(['1 x 120 SUMP PUMP', '-2 x 6 WAX RING']);
  });
});
