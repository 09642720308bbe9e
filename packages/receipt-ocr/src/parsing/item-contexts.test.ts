import { describe, expect, test } from 'vitest';
import { parseLines, parseText } from '../../../../test/support/receipt-layout';

describe('the side of the description', () => {
  test('chooses the side that is aligned with the rows between the items', () => {
    const lines = parseLines(`
              OPEN EVERY DAY
      55012                       6.00
      WAX RING
      55340                       4.00
      FLAPPER
      TOTAL                      10.00`);
    expect(lines).toEqual(['1 x 6 WAX RING', '1 x 4 FLAPPER']);
  });

  test('does not take a street address for the description', () => {
    const lines = parseLines(`
      410 MILL RD
      55012                       6.00
      WAX RING
      TOTAL                       6.00`);
    expect(lines).toEqual(['1 x 6 WAX RING']);
  });

  test('does not take opening days for the description', () => {
    const lines = parseLines(`
      OPEN MON-SAT
      55012                       6.00
      WAX RING
      TOTAL                       6.00`);
    expect(lines).toEqual(['1 x 6 WAX RING']);
  });
});

describe('table cells', () => {
  test('ignores an unfamiliar unit in the unit column', () => {
    const lines = parseLines(`
      QTY  UOM    PRICE         AMOUNT
      PIPE CEMENT
      2    JAR     3.00           6.00
      TOTAL                       6.00`);
    expect(lines).toEqual(['2 x 3 PIPE CEMENT']);
  });

  test('keeps the quantity before an unfamiliar unit when the amount includes tax', () => {
    const lines = parseLines(`
      QTY  UOM    PRICE   NET   AMOUNT
      PIPE CEMENT
      2    JAR     3.00  6.00     6.36
      TOTAL                       6.36`);
    expect(lines).toEqual(['2 x 3.18 PIPE CEMENT']);
  });

  test("does not append the manufacturer's number", () => {
    const lines = parseLines(`
      DESCRIPTION  QTY  PRICE   AMOUNT
      FAN BELT       2   3.00     6.00
      MANUFACTURER # AX
      TOTAL                       6.00`);
    expect(lines).toEqual(['2 x 3 FAN BELT']);
  });

  test('joins a wrapped description whose cell starts with the part number', () => {
    const reading = parseText(`
      QTY  DESCRIPTION           PRICE   AMOUNT
      2ea  K41-207 RUN CAPACITOR  3.00     6.00
           370V ROUND
      TOTAL                                6.00`);
    expect(reading).toMatchObject({ lines: [{ description: 'RUN CAPACITOR 370V ROUND', code: 'K41-207' }] });
  });

  test('joins a description that wraps twice', () => {
    const lines = parseLines(`
      DESCRIPTION  QTY  PRICE   AMOUNT
      BRASS          2   3.00     6.00
      COMPRESSION
      SLEEVE
      TOTAL                       6.00`);
    expect(lines).toEqual(['2 x 3 BRASS COMPRESSION SLEEVE']);
  });

  test('joins a last word that did not fit its row', () => {
    const lines = parseLines(`
      QUARTER TURN ANGLE STOP
      VALVE
        2 @ 3.00                  6.00
      TOTAL                       6.00`);
    expect(lines).toEqual(['2 x 3 QUARTER TURN ANGLE STOP VALVE']);
  });

  test('reads a quantity with decimals in a table without prices', () => {
    const lines = parseLines(`
      DESCRIPTION   QTY         AMOUNT
      WAX RING     2.00           6.00
      TOTAL                       6.00`);
    expect(lines).toEqual(['2 x 3 WAX RING']);
  });

  test('prefers a quantity with a unit to an equal line number', () => {
    const lines = parseLines(`
      1   WAX RING   1.00 PC   6.00   6.00
      TOTAL                           6.00`);
    expect(lines).toEqual(['1 x 6 WAX RING']);
  });
});

describe('quantities near the item', () => {
  test('reads a count before its label', () => {
    const lines = parseLines(`
      2QTY WAX RING               6.00
      TOTAL                       6.00`);
    expect(lines).toEqual(['2 x 3 WAX RING']);
  });

  test('derives the count from a price each', () => {
    const lines = parseLines(`
      Key Blank x 3               6.00
      ($2.00 each)
      TOTAL                       6.00`);
    expect(lines).toEqual(['3 x 2 Key Blank']);
  });

  test('reads a price each that touches its flag', () => {
    const lines = parseLines(`
      55012     2 EA          3.00 EAS
      WAX RING                    6.00`);
    expect(lines).toEqual(['2 x 3 WAX RING']);
  });

  test('reads a price whose currency touches the operator', () => {
    const lines = parseLines(`
      WAX RING                    6.00
        2 XRM 3.00
      TOTAL                       6.00`);
    expect(lines).toEqual(['2 x 3 WAX RING']);
  });

  test('reads a quantity that touches the price before it', () => {
    const lines = parseLines(`
      WAX RING
      55012   3.00*2              6.00
      TOTAL                       6.00`);
    expect(lines).toEqual(['2 x 3 WAX RING']);
  });

  test('reads a dollar sign that was recognised as a yen sign', () => {
    const lines = parseLines(`
      WAX RING                   ￥6.00
      TOTAL                       6.00`);
    expect(lines).toEqual(['1 x 6 WAX RING']);
  });

  test('gives a quantity row to the item that it multiplies out to', () => {
    const lines = parseLines(`
      WAX RING                    6.00
        3 @ 0.60
      PIPE STRAP                  1.80
      TOTAL                       7.80`);
    expect(lines).toEqual(['1 x 6 WAX RING', '3 x 0.6 PIPE STRAP']);
  });
});
