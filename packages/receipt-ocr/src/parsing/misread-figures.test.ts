import { describe, expect, test } from 'vitest';
import { parseLines } from '../../../../test/support/receipt-layout';

describe('misread figures', () => {
  test('splits a quantity from its price when the @ was read as a digit', () => {
    const lines = parseLines(`
      PLIERS
        203.49                 6.98`);
    expect(lines).toEqual(['2 x 3.49 PLIERS']);
  });

  test('infers a quantity that was not detected', () => {
    const lines = parseLines(`
      PIPE STRAP      0.60     1.80`);
    expect(lines).toEqual(['3 x 0.6 PIPE STRAP']);
  });

  test('corrects an amount when the subtotal agrees with quantity × price', () => {
    const lines = parseLines(`
      PIPE STRAP   3 @ 0.60    1.30
      SUBTOTAL                 1.80`);
    expect(lines).toEqual(['3 x 0.6 PIPE STRAP']);
  });

  test('corrects a price when the subtotal agrees with the amount', () => {
    const lines = parseLines(`
      PIPE STRAP   3 @ 0.80    1.80
      SUBTOTAL                 1.80`);
    expect(lines).toEqual(['3 x 0.6 PIPE STRAP']);
  });

  test('restores a lost decimal point', () => {
    const lines = parseLines(`
      WAX RING                  600
      PIPE STRAP               1.80
      SUBTOTAL                 7.80`);
    expect(lines).toEqual(['1 x 6 WAX RING', '1 x 1.8 PIPE STRAP']);
  });

  test('corrects the only digit whose lookalike makes the lines add up', () => {
    const lines = parseLines(`
      WAX RING                 6.11
      PIPE STRAP               1.32
      SUBTOTAL                 7.93
      TAX                      0.50
      TOTAL                    8.43`);
    expect(lines).toEqual(['1 x 6.11 WAX RING', '1 x 1.82 PIPE STRAP']);
  });

  test('drops a figure that the subtotal excludes', () => {
    const lines = parseLines(`
      FUEL REWARD RATE         0.10
      WAX RING                 6.00
      SUBTOTAL                 6.00`);
    expect(lines).toEqual(['1 x 6 WAX RING']);
  });

  test('ends the items at a sum whose label is illegible', () => {
    const lines = parseLines(`
      WAX RING                 6.00
      PIPE STRAP               1.80
      5U8IDIAI                 7.80
      IAK                      0.62
      TOTAL                    8.42`);
    expect(lines).toEqual(['1 x 6 WAX RING', '1 x 1.8 PIPE STRAP']);
  });

  test('restores the decimal point of a quantity', () => {
    const lines = parseLines(`
      WAX RING     2.00   6.00    12.00
      PIPE DOPE     100   7.00     7.00`);
    expect(lines).toEqual(['2 x 6 WAX RING', '1 x 7 PIPE DOPE']);
  });

  test('keeps the quantity when the price lost its decimal point', () => {
    const lines = parseLines(`
      55012   2   410    8.20
      BRASS NIPPLE
      TOTAL              8.20`);
    expect(lines).toEqual(['2 x 4.1 BRASS NIPPLE']);
  });

  test('keeps the quantity of a row below the amount when its price is misread', () => {
    const lines = parseLines(`
      PIPE STRAP               1.80
         3 @ 0.68
      TOTAL                    1.80`);
    expect(lines).toEqual(['3 x 0.6 PIPE STRAP']);
  });

  test('drops a currency sign that was read as a digit', () => {
    const lines = parseLines(`
      WAX RING                $6.00
      PIPE STRAP              51.80
      SUBTOTAL                $7.80
      TOTAL                   $7.80`);
    expect(lines).toEqual(['1 x 6 WAX RING', '1 x 1.8 PIPE STRAP']);
  });
});
