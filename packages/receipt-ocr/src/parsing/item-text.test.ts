import { describe, expect, test } from 'vitest';
import { parseLines, parseText } from '../../../../test/support/receipt-layout';

describe('product codes', () => {
  test('separates a SKU from the description that it touches', () => {
    const reading = parseText(`
      55012WAXRING                6.00
      TOTAL                       6.00`);
    expect(reading).toMatchObject({ lines: [{ description: 'WAXRING', code: '55012' }] });
  });

  test('separates a barcode from a description with a misread letter', () => {
    const reading = parseText(`
      012345678905C0UPLING        6.00
      TOTAL                       6.00`);
    expect(reading).toMatchObject({ lines: [{ description: 'COUPLING', code: '012345678905' }] });
  });

  test('keeps a rating in the description', () => {
    const reading = parseText(`
      40000BTU IGNITER            6.00
      TOTAL                       6.00`);
    expect(reading).toMatchObject({ lines: [{ description: '40000BTU IGNITER', code: null }] });
  });

  test('removes the dash between a SKU and its description', () => {
    const reading = parseText(`
      550123-WAX RING             6.00
      TOTAL                       6.00`);
    expect(reading).toMatchObject({ lines: [{ description: 'WAX RING', code: '550123' }] });
  });

  test('reads a SKU in two groups of digits', () => {
    const reading = parseText(`
      5501-2034 WAX RING          6.00
      TOTAL                       6.00`);
    expect(reading).toMatchObject({ lines: [{ description: 'WAX RING', code: '5501-2034' }] });
  });

  test('restores digits that were read as letters', () => {
    const reading = parseText(`
      WAX RING  0l23456789O5      6.00
      TOTAL                       6.00`);
    expect(reading).toMatchObject({ lines: [{ description: 'WAX RING', code: '012345678905' }] });
  });

  test('keeps an illegible barcode out of the description', () => {
    const lines = parseLines(`
      WAX RING  0123456%8905      6.00
      TOTAL                       6.00`);
    expect(lines).toEqual(['1 x 6 WAX RING']);
  });

  test('separates a short fused code when the other items have codes', () => {
    const lines = parseLines(`
      55012 WAX RING              6.00
      731FLAPPER                  4.00
      TOTAL                      10.00`);
    expect(lines).toEqual(['1 x 6 WAX RING', '1 x 4 FLAPPER']);
  });

  test('does not take a description without spaces for a part number', () => {
    const reading = parseText(`
      20MMBRASSNIPPLE             6.00
      TOTAL                       6.00`);
    expect(reading).toMatchObject({ lines: [{ description: '20MMBRASSNIPPLE', code: null }] });
  });

  test('does not take a word that touches a number for a part number', () => {
    const reading = parseText(`
      SEALANT300 CLEAR            6.00
      TOTAL                       6.00`);
    expect(reading).toMatchObject({ lines: [{ description: 'SEALANT300 CLEAR', code: null }] });
  });
});

describe('flags', () => {
  test('removes a flag before the code', () => {
    const lines = parseLines(`
      SR 012345678905 WAX RING    6.00
      TOTAL                       6.00`);
    expect(lines).toEqual(['1 x 6 WAX RING']);
  });

  test('keeps a short first word after a flag and a code', () => {
    const lines = parseLines(`
      E   55012 PV ELBOW          6.00
      TOTAL                       6.00`);
    expect(lines).toEqual(['1 x 6 PV ELBOW']);
  });

  test('removes a flag in its own column left of the description', () => {
    const lines = parseLines(`
      NT     WAX RING             6.00
      TOTAL                       6.00`);
    expect(lines).toEqual(['1 x 6 WAX RING']);
  });

  test('removes a numbered tax flag', () => {
    const lines = parseLines(`
      WAX RING        T1          6.00
      TOTAL                       6.00`);
    expect(lines).toEqual(['1 x 6 WAX RING']);
  });

  test('removes the mark of a weighed item', () => {
    const lines = parseLines(`
      1.50 lb @ 4.00 /lb
      WT NAILS                    6.00
      TOTAL                       6.00`);
    expect(lines).toEqual(['1.5 x 4 NAILS']);
  });
});

describe('descriptions that resemble other rows', () => {
  test('reads dimensions alone', () => {
    const lines = parseLines(`
      2 X 4 X 8
        2 @ 3.00                  6.00
      TOTAL                       6.00`);
    expect(lines).toEqual(['2 x 3 2 X 4 X 8']);
  });

  test('reads a register, which starts like a regular price', () => {
    const lines = parseLines(`
      REG 10X4 WHITE              6.00`);
    expect(lines).toEqual(['1 x 6 REG 10X4 WHITE']);
  });

  test('reads a department that is named taxable', () => {
    const lines = parseLines(`
      HARDWARE TAXABLE            6.00`);
    expect(lines).toEqual(['1 x 6 HARDWARE TAXABLE']);
  });

  test('reads a description that ends like an item count', () => {
    const lines = parseLines(`
      CLEARANCE ITEM
        2 @ 3.00                  6.00
      TOTAL                       6.00`);
    expect(lines).toEqual(['2 x 3 CLEARANCE ITEM']);
  });

  test('reads past a shelf location that resembles a date', () => {
    const lines = parseLines(`
      WAX RING
      B 12-14-22 - 6/48
      55012   2 X 3.00            6.00
      TOTAL                       6.00`);
    expect(lines).toEqual(['2 x 3 WAX RING']);
  });
});
