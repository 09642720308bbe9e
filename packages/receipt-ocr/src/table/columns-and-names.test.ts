import { describe, expect, test } from 'vitest';
import { parseSheet, parseSheetLines } from '../../../../test/support/receipt-layout';
import { repairName } from './repair-name';

const HEADER = `
      QTY  DESCRIPTION                                 PRICE    AMOUNT`;

describe('columns', () => {
  test('reads a header of two rows', () => {
    const lines = parseSheetLines(`
      QUANTITY  QUANTITY  QUANTITY                          ITEM
      ORDERED   SHIPPED   BACKORDER   DESCRIPTION           NUMBER
            20        12          8   1 5/8 SLOT STRUT      84162`);
    expect(lines).toEqual(['12 x 0 1 5/8 SLOT STRUT']);
  });

  test('splits headings and cells that are one space apart', () => {
    const lines = parseSheetLines(`
      ORDER QTY SHIP QTY B/O DESCRIPTION                     BIN
             20       12   8 1 1/2 X 1 1/2 TRAP              A-14`);
    expect(lines).toEqual(['12 x 0 1 1/2 X 1 1/2 TRAP']);
  });

  test('reads a description that starts far left of its centred heading', () => {
    const { lines } = parseSheet(`
      QTY  ITEM                     DESCRIPTION             PRICE   AMOUNT
        2  CT34    3/4 TEE                                   4.00     8.00`);
    expect(lines).toEqual([{ description: '3/4 TEE', qty: 2, unit_cost: 4, code: 'CT34' }]);
  });

  test('finds a column that has no heading', () => {
    const { lines } = parseSheet(`
      PRODUCT                                   SHIPPED   PRICE   TOTAL
      4429K1    Brass union, 1/2 NPT,                 2    7.00   14.00
                low pressure`);
    expect(lines).toEqual([
      { description: 'Brass union, 1/2 NPT, low pressure', qty: 2, unit_cost: 7, code: '4429K1' },
    ]);
  });

  test('infers the columns from arithmetic when there is no header', () => {
    const lines = parseSheetLines(`
      10     6   CE9012    1/2 COPPER 90 ELL           1.250  EA     7.50
                           LONG TURN
      50    50   ST12      1/2 STRAP                  18.400  C      9.20
                                                    SUBTOTAL        16.70`);
    expect(lines).toEqual(['6 x 1.25 1/2 COPPER 90 ELL LONG TURN', '50 x 0.184 1/2 STRAP']);
  });

  test('does not take a weight for a price on a packing slip', () => {
    const lines = parseSheetLines(`
      SHIPPED  DESCRIPTION                  WEIGHT    PRICE    AMOUNT
            1  TRANSFORMER                    1.90`);
    expect(lines).toEqual(['1 x 0 TRANSFORMER']);
  });

  test('does not take a remark under a packing slip for an item', () => {
    const lines = parseSheetLines(`
      QTY      DESCRIPTION
      6        WAX RING

        3 BOXES ON 1 PALLET`);
    expect(lines).toEqual(['6 x 0 WAX RING']);
  });
});

describe('names', () => {
  test('joins a wrapped description', () => {
    const lines = parseSheetLines(`${HEADER}
      2    2" PEX ADAPTER                              14.00     28.00
           MIP
      1    2" PEX ADAPTER                              19.00     19.00
           FIP`);
    expect(lines).toEqual(['2 x 14 2" PEX ADAPTER MIP', '1 x 19 2" PEX ADAPTER FIP']);
  });

  test.each([
    'Serial Number: 26K5583',
    'LOT 558301',
    'Inv# 361948',
    '** WILL CALL **',
    '049317726058',
    'Catalog 77402',
    'Keep the carton until installed',
  ])('leaves out the remark "%s"', (remark) => {
    const lines = parseSheetLines(`${HEADER}
      1    CONTACTOR                                   19.00     19.00
           ${remark}`);
    expect(lines).toEqual(['1 x 19 CONTACTOR']);
  });

  test('reads a description under its code, past a remark', () => {
    const { lines } = parseSheet(`
      QTY  ITEM / DESCRIPTION                          PRICE    AMOUNT
      6    RC455R                                      18.50    111.00
              upc code: 049317726058
           45/5 MFD CAPACITOR`);
    expect(lines).toEqual([{ description: '45/5 MFD CAPACITOR', qty: 6, unit_cost: 18.5, code: 'RC455R' }]);
  });

  test('reads descriptions above their figures', () => {
    const lines = parseSheetLines(`${HEADER}
           BRASS BALL VALVE
      4                                                11.40     45.60
           TWO POLE CONTACTOR
      1                                                19.00     19.00`);
    expect(lines).toEqual(['4 x 11.4 BRASS BALL VALVE', '1 x 19 TWO POLE CONTACTOR']);
  });

  test('reads figures that are centred beside their description', () => {
    const lines = parseSheetLines(`${HEADER}
           Brass ball valve, lead free,
      4    full port,                                  11.40     45.60
           lever handle

           Definite purpose contactor,
      1    two pole,                                   19.00     19.00
           24 volt coil`);
    expect(lines).toEqual([
      '4 x 11.4 Brass ball valve, lead free, full port, lever handle',
      '1 x 19 Definite purpose contactor, two pole, 24 volt coil',
    ]);
  });

  test.each([
    ['11/2 X 11/4 TEE', '1 1/2 X 1 1/4 TEE'],
    ['7/8 0D TUBE', '7/8 OD TUBE'],
    ['R41OA 8OZ', 'R410A 8OZ'],
    ['I/2 Ba11 valve', '1/2 Ball valve'],
    ['11/16 SOCKET 1/0 LUG', '11/16 SOCKET 1/0 LUG'],
  ])('repairs the recognised name "%s" to "%s"', (recognised, expected) => {
    expect(repairName(recognised)).toBe(expected);
  });
});
