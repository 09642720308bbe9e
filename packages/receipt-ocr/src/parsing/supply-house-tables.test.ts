import { describe, expect, test } from 'vitest';
import { parseLines, parseText } from '../../../../test/support/receipt-layout';

describe('supply-house tables', () => {
  test('takes the shipped quantity, not the ordered one', () => {
    const lines = parseLines(`
      ORDERED  SHIPPED  ITEM      DESCRIPTION          PRICE  UM  AMOUNT
           10        6  CE9012    1/2 COPPER 90 ELL    1.250  EA    7.50
            4        4  BV34      3/4 BALL VALVE      11.400  EA   45.60
                                                   SUBTOTAL        53.10`);
    expect(lines).toEqual(['6 x 1.25 1/2 COPPER 90 ELL', '4 x 11.4 3/4 BALL VALVE']);
  });

  test('reads quantity columns that follow the description', () => {
    const lines = parseLines(`
      LN  DESCRIPTION          ORD  SHIP  B/O  UM    PRICE      EXT
      1   1/2 COPPER 90 ELL     10     6    4  EA     1.25     7.50
      2   FILTER 16X25X1         2     2    0  BX    30.00    60.00
                                               SUBTOTAL       67.50`);
    expect(lines).toEqual(['6 x 1.25 1/2 COPPER 90 ELL', '2 x 30 FILTER 16X25X1']);
  });

  test('leaves out a back-ordered item', () => {
    const lines = parseLines(`
      ORDERED  SHIPPED  DESCRIPTION          PRICE    AMOUNT
            2        0  MIXING VALVE         80.00      0.00
            4        4  BALL VALVE           11.40     45.60
            1        0  EXPANSION TANK       39.00
                        TWO GALLON`);
    expect(lines).toEqual(['4 x 11.4 BALL VALVE']);
  });

  test('converts prices per hundred and per thousand', () => {
    const lines = parseLines(`
      QTY     DESCRIPTION          PRICE   PER    AMOUNT
      25      1/2 EMT STRAP        18.40   C        4.60
      500ft   12 THHN BLACK       189.50/M         94.75
      100     WIRE NUT RED         12.00C          12.00
      1000    STAPLE                9.00   M        9.00`);
    expect(lines).toEqual([
      '25 x 0.184 1/2 EMT STRAP',
      '500 x 0.1895 12 THHN BLACK',
      '100 x 0.12 WIRE NUT RED',
      '1000 x 0.009 STAPLE',
    ]);
  });

  test('applies a discount column', () => {
    const lines = parseLines(`
      QTY  DESCRIPTION       LIST    DISC    AMOUNT
      4    BALL VALVE       20.00     40%     48.00`);
    expect(lines).toEqual(['4 x 12 BALL VALVE']);
  });

  test('joins a wrapped description', () => {
    const lines = parseLines(`
      QTY  DESCRIPTION             PRICE    AMOUNT
      2    DUAL RUN CAPACITOR      14.00     28.00
           45/5 MFD 440V
      1    CONTACTOR               19.00     19.00`);
    expect(lines).toEqual(['2 x 14 DUAL RUN CAPACITOR 45/5 MFD 440V', '1 x 19 CONTACTOR']);
  });

  test('counts freight toward the sum but not as a line', () => {
    const lines = parseLines(`
      QTY  DESCRIPTION       PRICE    AMOUNT
      1    CONTACTOR         19.00     19.00
           FREIGHT                      8.00
           SUBTOTAL                    27.00`);
    expect(lines).toEqual(['1 x 19 CONTACTOR']);
  });

  test('reads past an amount due that is printed above the table', () => {
    const lines = parseLines(`
      ORDERED BY      SHIPPED VIA
      DANA            COUNTER
      ACCOUNT LIMIT                   500.00
                      TOTAL DUE        20.52
      QTY  DESCRIPTION       PRICE    AMOUNT
      1    CONTACTOR         19.00     19.00
           SUBTOTAL                    19.00`);
    expect(lines).toEqual(['1 x 19 CONTACTOR']);
  });

  test('reads a credited item as a return', () => {
    const lines = parseLines(`
      QTY  DESCRIPTION       PRICE    AMOUNT
      4    BALL VALVE        11.40     45.60
      -1   CONTACTOR         19.00   (19.00)`);
    expect(lines).toEqual(['4 x 11.4 BALL VALVE', '-1 x 19 CONTACTOR']);
  });
});

test('reads a part number column as the code', () => {
  const { lines } = parseText(`
    ORDERED  SHIPPED  ITEM       DESCRIPTION      PRICE   AMOUNT
       1000      500  TH12-BK    THHN BLACK        0.20   100.00`);
  expect(lines).toEqual([{ description: 'THHN BLACK', qty: 500, unit_cost: 0.2, code: 'TH12-BK' }]);
});
