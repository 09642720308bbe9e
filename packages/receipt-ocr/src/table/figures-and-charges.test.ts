import { describe, expect, test } from 'vitest';
import {
  formatLines,
  layOutBoxes,
  parsePhotos,
  parseSheet,
  parseSheetLines,
} from '../../../../test/support/receipt-layout';

describe('quantities', () => {
  test('takes the shipped quantity, not the ordered one', () => {
    const lines = parseSheetLines(`
      ORDERED  SHIPPED  ITEM      DESCRIPTION          PRICE  UM  AMOUNT
           10        6  CE9012    1/2 COPPER 90 ELL    1.250  EA    7.50`);
    expect(lines).toEqual(['6 x 1.25 1/2 COPPER 90 ELL']);
  });

  test('subtracts the back order where no shipped quantity is printed', () => {
    const lines = parseSheetLines(`
      ORDERED  BACK ORDERED  DESCRIPTION               PRICE    AMOUNT
            5             2  BALL VALVE                11.40     34.20`);
    expect(lines).toEqual(['3 x 11.4 BALL VALVE']);
  });

  test('takes the ordered quantity on an acknowledgement, where nothing has shipped', () => {
    const lines = parseSheetLines(`
      LINE  DESCRIPTION           QTY ORD  QTY SHP  UNIT COST  EXT COST
      1     BALL VALVE                  4        0      11.40     45.60`);
    expect(lines).toEqual(['4 x 11.4 BALL VALVE']);
  });

  test('leaves out a back-ordered item with its wrapped description', () => {
    const lines = parseSheetLines(`
      ORDERED  SHIPPED  DESCRIPTION                    PRICE    AMOUNT
            2        0  MIXING VALVE                   80.00      0.00
            4        4  BALL VALVE                     11.40     45.60
            1        0  EXPANSION TANK                 39.00
                        TWO GALLON`);
    expect(lines).toEqual(['4 x 11.4 BALL VALVE']);
  });

  test('does not read one expensive item as many cheap ones', () => {
    const lines = parseSheetLines(`
      SHIPPED  DESCRIPTION                      UNIT PRICE    EXTENDED
         1.00  GAS FURNACE                     1,400.00000    1,400.00`);
    expect(lines).toEqual(['1 x 1400 GAS FURNACE']);
  });

  test('ignores a quantity that is restated in another unit', () => {
    const lines = parseSheetLines(`
      ORDERED    SHIPPED  ITEM     DESCRIPTION          PRICE    AMOUNT
        40.00   40.00 FT  CU78     7/8 ACR TUBE          5.00    200.00
                 2.00 PC           CAPPED`);
    expect(lines).toEqual(['40 x 5 7/8 ACR TUBE CAPPED']);
  });

  test('gathers figures that are spread over two rows', () => {
    const lines = parseSheetLines(`
      QTY  DESCRIPTION                                 PRICE    AMOUNT
      4    BALL VALVE
           FULL PORT                                   11.40     45.60`);
    expect(lines).toEqual(['4 x 11.4 BALL VALVE FULL PORT']);
  });
});

describe('prices', () => {
  test('converts prices per hundred and per thousand', () => {
    const lines = parseSheetLines(`
      QTY     DESCRIPTION          PRICE   PER    AMOUNT
      25      1/2 EMT STRAP        18.40   C        4.60
      500ft   12 THHN BLACK       189.50/M         94.75
      100ea   WIRE NUT RED         12.00C          12.00`);
    expect(lines).toEqual([
      '25 x 0.184 1/2 EMT STRAP',
      '500 x 0.1895 12 THHN BLACK',
      '100 x 0.12 WIRE NUT RED',
    ]);
  });

  test.each(['40%', '40.00', '0.600', '32.00'])('applies a discount column that holds %s', (discount) => {
    const lines = parseSheetLines(`
      QTY  DESCRIPTION                     LIST     DISC      AMOUNT
      4    BALL VALVE                     20.00    ${discount.padStart(5)}       48.00`);
    expect(lines).toEqual(['4 x 12 BALL VALVE']);
  });

  test.each(['60.00', '-20.00'])('applies a discount row that prints %s', (figure) => {
    const lines = parseSheetLines(`
      QTY  DESCRIPTION                             PRICE      AMOUNT
      4    BALL VALVE                              20.00       80.00
                                           25% Discount:      ${figure.padStart(6)}`);
    expect(lines).toEqual(['4 x 15 BALL VALVE']);
  });

  test('derives the cost from the amount when the price is by weight', () => {
    const lines = parseSheetLines(`
      DESCRIPTION              PCS     WEIGHT      PRICE  PER   AMOUNT
      STEEL ANGLE                4     250.00      80.00  CWT   200.00`);
    expect(lines).toEqual(['4 x 50 STEEL ANGLE']);
  });

  test('lets the subtotal say that a lone price column holds amounts', () => {
    const lines = parseSheetLines(`
      ITEM                                          QUANTITY     PRICE
      BALL VALVE                                           4     45.60
                                                    SUBTOTAL     45.60`);
    expect(lines).toEqual(['4 x 11.4 BALL VALVE']);
  });
});

describe('misread figures', () => {
  const readPhoto = (row: string) =>
    formatLines(
      parsePhotos(
        layOutBoxes(`
      QTY  DESCRIPTION                                 PRICE    AMOUNT
      2    CONTACTOR                                   19.00     38.00
      ${row}
                                                    SUBTOTAL     83.60`),
      ),
    );

  test.each([
    ['a missed quantity', '     BALL VALVE                                  11.40     45.60'],
    ['a misread quantity', '9    BALL VALVE                                  11.40     45.60'],
    ['a misread price', '4    BALL VALVE                                  17.40     45.60'],
    ['a misread amount', '4    BALL VALVE                                  11.40     46.60'],
  ])('repairs %s by arithmetic', (_name, row) => {
    expect(readPhoto(row)).toEqual(['2 x 19 CONTACTOR', '4 x 11.4 BALL VALVE']);
  });
});

describe('charges and sums', () => {
  const reading = parseSheet(`
    QTY  DESCRIPTION                                   PRICE    AMOUNT
    1    AIR HANDLING UNIT                            900.00    900.00
    2    CHARGE HOSE                                   10.00     20.00
    2    CYLINDER RENTAL                                9.00     18.00
    1    SHIPPING & HANDLING                           12.00     12.00
                                                    SUBTOTAL    950.00
                                                   SALES TAX     70.00
                                                       TOTAL  1,020.00`);

  test('makes lines of goods only', () => {
    expect(formatLines(reading)).toEqual(['1 x 900 AIR HANDLING UNIT', '2 x 10 CHARGE HOSE']);
  });

  test('takes the charges out of the subtotal', () => {
    expect(reading).toMatchObject({ subtotal: 920, charges: 30, total: 1020 });
  });

  test('reads sums that are printed side by side under their labels', () => {
    expect(
      parseSheet(`
      QTY  DESCRIPTION                                 PRICE    AMOUNT
      1    WAX RING                                     6.00      6.00

      SUBTOTAL      FREIGHT       TAX        TOTAL
          6.00         2.00      0.48         8.48`),
    ).toMatchObject({ subtotal: 6, charges: 2, total: 8.48 });
  });

  test('keeps the items that follow the subtotal of a section', () => {
    const lines = parseSheetLines(`
      QTY  DESCRIPTION                                 PRICE    AMOUNT
      4    BALL VALVE                                  11.40     45.60
                                                    SUBTOTAL     45.60
      1    CONTACTOR                                   19.00     19.00`);
    expect(lines).toEqual(['4 x 11.4 BALL VALVE', '1 x 19 CONTACTOR']);
  });

  test('reports the printed subtotal when the lines miss it', () => {
    expect(
      parseSheet(`
      QTY  DESCRIPTION                                 PRICE    AMOUNT
      4    BALL VALVE                                  11.40     45.60
                                                    SUBTOTAL     64.60`).subtotal,
    ).toBe(64.6);
  });
});
