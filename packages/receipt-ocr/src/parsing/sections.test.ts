import { describe, expect, test } from 'vitest';
import { parseLines, parseText } from '../../../../test/support/receipt-layout';

describe('the end of the items', () => {
  test('reads past the tax on a single item', () => {
    const lines = parseLines(`
      WAX RING                    6.00
        SALES TAX  0.42
      FLAPPER                     4.00
        SALES TAX  0.28
      SUBTOTAL                   10.00`);
    expect(lines).toEqual(['1 x 6 WAX RING', '1 x 4 FLAPPER']);
  });

  test('does not take a sentence for the column heading', () => {
    const lines = parseLines(`
      WAX RING                    6.00
      CONTRACT PRICE WAS USED FOR THIS ITEM
      TOTAL                       6.00`);
    expect(lines).toEqual(['1 x 6 WAX RING']);
  });

  test('does not take a count without its figures for the column heading', () => {
    const lines = parseLines(`
      WAX RING  2 X 3.00          6.00
      ITEMS:     QTY:
      TOTAL                       6.00`);
    expect(lines).toEqual(['2 x 3 WAX RING']);
  });

  test('does not append a misread item count to a description', () => {
    const lines = parseLines(`
      ITEM  QTY  PRICE          AMOUNT
      55012   2   3.00            6.00
      WAX RING
      TOTAL QUAHTITY  2
      TOTAL                       6.00`);
    expect(lines).toEqual(['2 x 3 WAX RING']);
  });

  test('reads past a product named like the total that has a barcode', () => {
    const lines = parseLines(`
      FLAPPER  012345678912       4.00
      TOTAL 10  012345678905      2.00
      TOTAL                       6.00`);
    expect(lines).toEqual(['1 x 4 FLAPPER', '1 x 2 TOTAL 10']);
  });

  test('ends at a net total that the lines do not add up to', () => {
    const lines = parseLines(`
      WAX RING                    6.00
      NET TOTAL                   9.15`);
    expect(lines).toEqual(['1 x 6 WAX RING']);
  });

  test('leaves out an abbreviated charge', () => {
    const lines = parseLines(`
      WAX RING                    6.00
      DELIVERY CHG INCL TAX       5.00
      TOTAL                      11.00`);
    expect(lines).toEqual(['1 x 6 WAX RING']);
  });

  test('leaves out a tax whose label lost its space', () => {
    const lines = parseLines(`
      WAX RING                    6.00
      COUNTYTAX                   0.42`);
    expect(lines).toEqual(['1 x 6 WAX RING']);
  });

  test('ends at a merchandise subtotal', () => {
    const lines = parseLines(`
      WAX RING                    6.00
      FLAPPER                     4.00
      MDSE ST                    10.00
      CASH                       10.00`);
    expect(lines).toEqual(['1 x 6 WAX RING', '1 x 4 FLAPPER']);
  });
});

describe('totals', () => {
  test('reads two-letter labels', () => {
    const reading = parseText(`
      WAX RING                    6.00
      TA1                         6.00
      TX1                         0.42
      TL                          6.42
      CASH                       10.00
      CG                          3.58`);
    expect(reading).toMatchObject({ subtotal: 6, total: 6.42, lines: [{ description: 'WAX RING' }] });
  });

  test('reads two labelled figures on one row', () => {
    const reading = parseText(`
      WAX RING                    6.00
      SUBTOTAL  6.00  TAX          .42
      TOTAL                       6.42`);
    expect(reading).toMatchObject({ subtotal: 6, total: 6.42 });
  });

  test('does not take the balance after a payment for the total', () => {
    const reading = parseText(`
      WAX RING                    6.00
      SUBTOTAL                    6.00
      TAX                         0.42
      PAYMENT                    -6.42
      AMOUNT DUE                  0.00`);
    expect(reading).toMatchObject({ total: 6.42 });
  });

  test('prefers the total after a discount', () => {
    const reading = parseText(`
      WAX RING                    6.40
      TOTAL                       6.40
      DISCOUNT                    0.40
      NET TOTAL                   6.00
      CASH                        6.00`);
    expect(reading).toMatchObject({ total: 6 });
  });
});
