import { describe, expect, test } from 'vitest';
import {
  formatLines,
  layOutBoxes,
  parseSheet,
  parseSheetLines,
} from '../../../../test/support/receipt-layout';
import { parseDocument } from '../parse-document';

const HEADER = `
      QTY  DESCRIPTION                                 PRICE    AMOUNT`;

describe('rows under a description', () => {
  test('leaves out a row whose template every item repeats', () => {
    const lines = parseSheetLines(`${HEADER}
      1    EXPANSION TANK WITH BRACKET                 40.00     40.00
           5.0 lb
      2    BALL VALVE                                  11.00     22.00
           0.8 lb
      4    PRESS ELBOW                                  5.00     20.00
           0.2 lb`);
    expect(lines).toEqual(['1 x 40 EXPANSION TANK WITH BRACKET', '2 x 11 BALL VALVE', '4 x 5 PRESS ELBOW']);
  });

  test('keeps two words that end every name', () => {
    const lines = parseSheetLines(`${HEADER}
      1    BRASS REDUCING COUPLING                      4.00      4.00
           LEAD FREE
      2    BRASS TEE                                    7.00     14.00
           LEAD FREE
      4    BRASS CAP                                    2.00      8.00
           LEAD FREE`);
    expect(lines[1]).toBe('2 x 7 BRASS TEE LEAD FREE');
  });

  test('ends a name at a wrapped row that is not full', () => {
    const lines = parseSheetLines(`${HEADER}
      2    SHOWER VALVE SPINDLE ASSEMBLY               44.00     88.00
           COLD
           ORDER TAKEN BY SUSAN`);
    expect(lines).toEqual(['2 x 44 SHOWER VALVE SPINDLE ASSEMBLY COLD']);
  });

  test('continues a name that ends with a preposition', () => {
    const lines = parseSheetLines(`${HEADER}
      1    Bearing assembly for                        90.00     90.00
           118705`);
    expect(lines).toEqual(['1 x 90 Bearing assembly for 118705']);
  });

  test('leaves out a row in another font', () => {
    const boxes = layOutBoxes(`${HEADER}
      2    PVC TRAP WITH UNION                          7.00     14.00
           HOLD FOR FRIDAY`).map((box) => ({
      ...box,
      font: box.text.startsWith('HOLD') ? 'italic' : 'regular',
    }));
    const { reading } = parseDocument([{ boxes, isPicture: false }]);
    expect(formatLines(reading)).toEqual(['2 x 7 PVC TRAP WITH UNION']);
  });
});

describe('codes in the description column', () => {
  test("takes a row of a maker's initials and number for the code", () => {
    const { lines } = parseSheet(`${HEADER}
      1    HW R8285D                                   88.00     88.00
           FAN CENTER`);
    expect(lines).toEqual([{ description: 'FAN CENTER', qty: 1, unit_cost: 88, code: 'R8285D' }]);
  });

  test('reads a description that follows its label within a row', () => {
    const lines = parseSheetLines(`${HEADER}
      5    PART: 255-1240 DESC: RELAY SPST 24V          2.00     10.00`);
    expect(lines).toEqual(['5 x 2 RELAY SPST 24V']);
  });
});

test('keeps a part whose long name mentions a charge', () => {
  const lines = parseSheetLines(`
      QTY  DESCRIPTION                                              PRICE    AMOUNT
      1    Cast iron circulator with two flanges, free freight      99.00     99.00`);
  expect(lines).toEqual(['1 x 99 Cast iron circulator with two flanges, free freight']);
});
