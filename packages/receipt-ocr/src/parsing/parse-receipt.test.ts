import { validateUnitCost } from '@fti/domain/primitives/money';
import { validateQuantity } from '@fti/domain/primitives/quantity';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { layOutBoxes, parseText } from '../../../../test/support/receipt-layout';
import { parseReceipt } from './parse-receipt';

describe('totals', () => {
  test('reads the subtotal and the total', () => {
    expect(
      parseText(`
        WAX RING             6.00
        SUBTOTAL             6.00
        SALES TAX            0.48
        TOTAL               $6.48
        CASH                10.00
        CHANGE               3.52`),
    ).toMatchObject({ subtotal: 6, total: 6.48 });
  });

  test('takes neither total savings nor total tax for the total', () => {
    expect(
      parseText(`
        WAX RING             6.00
        TOTAL TAX            0.48
        BALANCE DUE          6.48
        TOTAL SAVINGS        9.00`).total,
    ).toBe(6.48);
  });

  test('derives a missing subtotal from the total and the tax', () => {
    expect(
      parseText(`
        WAX RING             6.00
        TAX                  0.48
        TOTAL                6.48`).subtotal,
    ).toBe(6);
  });

  test('corrects a misread total when the subtotal and the payment agree on another', () => {
    expect(
      parseText(`
        WAX RING             6.00
        SUBTOTAL             6.00
        TAX                  0.48
        TOTAL                8.48
        CASH                10.00
        CHANGE               3.52`).total,
    ).toBe(6.48);
  });

  test('keeps the printed total when the tax is misread', () => {
    expect(
      parseText(`
        WAX RING             6.00
        SUBTOTAL             6.00
        7A% 8%               0.48
        TOTAL                6.48`).total,
    ).toBe(6.48);
  });

  test('finds a total whose label is illegible by its repetition', () => {
    expect(
      parseText(`
        WAX RING             6.00
        SUBTOTAL             6.00
        7A% 8%               0.48
        IOIAI                6.48
        DEBIT                6.48`).total,
    ).toBe(6.48);
  });

  test('prefers the total after cash rounding', () => {
    expect(
      parseText(`
        WAX RING             6.48
        TOTAL                6.48
        ROUNDING             0.02
        TOTAL                6.50`).total,
    ).toBe(6.5);
  });

  test('prefers the invoice total to a settled balance', () => {
    expect(
      parseText(`
        WATER HEATER 50 GAL    1,204.50
        SUBTOTAL               1,204.50
        FREIGHT                   25.00
        TAX                       96.36
        INVOICE TOTAL          1,325.86
        PAYMENT               -1,325.86
        BALANCE DUE                0.00`),
    ).toMatchObject({ subtotal: 1204.5, total: 1325.86 });
  });

  test('reads totals that share their rows with the terms of sale', () => {
    expect(
      parseText(`
        WAX RING                                          6.00
        No cash refunds on cut pipe      SUBTOTAL         6.00
        or special orders.               TAX              0.48
        Discount if paid in ten days     TOTAL            6.48`),
    ).toMatchObject({ subtotal: 6, total: 6.48 });
  });

  test('reports the printed subtotal when the lines cannot reach it', () => {
    expect(
      parseText(`
        WAX RING             6.00
        SUBTOTAL            19.25`),
    ).toMatchObject({ subtotal: 19.25, lines: [{ unit_cost: 6 }] });
  });

  test('reads a card slip as a total with no lines', () => {
    expect(
      parseText(`
        CORNER FUEL
        AMOUNT              $41.20
        TOTAL               $41.20`),
    ).toMatchObject({ total: 41.2, lines: [] });
  });
});

describe('vendor', () => {
  const readVendor = (letterhead: string, footer = '') =>
    parseText(`${letterhead}\n12 MILL ROAD\nWAX RING      6.00\nTOTAL         6.00\n${footer}`).vendor_text;

  test.each([
    ['the first row', 'BIRCHWOOD', 'BIRCHWOOD'],
    ['the row after a document title', 'SALES RECEIPT\nBIRCHWOOD', 'BIRCHWOOD'],
    ['a greeting', 'WELCOME TO BIRCHWOOD', 'BIRCHWOOD'],
    ['a wrapped name', 'BIRCHWOOD\nPLUMBING SUPPLY CO.', 'BIRCHWOOD PLUMBING SUPPLY CO.'],
    ['a name with a branch number', 'BIRCHWOOD #214', 'BIRCHWOOD'],
    ['a name beside the document title', 'BIRCHWOOD SUPPLY          INVOICE 5521', 'BIRCHWOOD SUPPLY'],
    ['a name beside a phone number', 'BIRCHWOOD 555-201-3344', 'BIRCHWOOD'],
  ])('reads %s', (_name, letterhead, expected) => {
    expect(readVendor(letterhead)).toBe(expected);
  });

  test('prefers the closing thanks to a slogan beside an unreadable logo', () => {
    expect(readVendor('Built to last.', 'THANK YOU FOR SHOPPING AT PIPE BARN!')).toBe('PIPE BARN');
  });

  test('spells a web address as the small print does', () => {
    expect(readVendor('Built to last.', 'ASK FOR A PIPE BARN CARD\nwww.pipebarn.com')).toBe('PIPE BARN');
  });
});

describe('geometry', () => {
  test('drops a character that two overlapping boxes both read', () => {
    const [code, description, amount] = layOutBoxes('23456  6 WAX RING        6.00');
    description.center.x -= 36;
    expect(parseReceipt([code, description, amount]).lines).toMatchObject([
      { description: 'WAX RING', code: '23456' },
    ]);
  });

  test('keeps each amount with its description on a tilted page', () => {
    const angle = 0.08;
    const boxes = layOutBoxes(`
      BRASS NIPPLE LONG                   4.10
      COPPER COUPLING                     1.25
      PIPE STRAP                          0.60`).map((box) => ({
      ...box,
      angle,
      center: { x: box.center.x, y: box.center.y + box.center.x * Math.tan(angle) },
    }));
    expect(parseReceipt(boxes.reverse()).lines).toMatchObject([
      { description: 'BRASS NIPPLE LONG', unit_cost: 4.1 },
      { description: 'COPPER COUPLING', unit_cost: 1.25 },
      { description: 'PIPE STRAP', unit_cost: 0.6 },
    ]);
  });
});

describe('arbitrary text', () => {
  test('returns an empty reading for no text', () => {
    expect(parseReceipt([])).toEqual({ vendor_text: null, total: null, subtotal: null, lines: [] });
  });

  test('yields only lines with a description, a valid quantity and a valid cost', () => {
    const word = fc.constantFrom(
      ...'0 0.00 .00 1 2 0.333 0.004 3.00 1.00 2.00- 00.00 99999.99 @ X / FOR EA TEE DISCOUNT 10% TOTAL QTY PRICE'.split(
        ' ',
      ),
      ' ',
      '\n',
      '\n',
    );
    fc.assert(
      fc.property(fc.array(word, { maxLength: 40, size: 'max' }), (words) => {
        for (const line of parseText(words.join(' ')).lines) {
          expect(line.description).not.toBe('');
          expect(validateQuantity(line.qty, 'nonZero')).toBeUndefined();
          expect(validateUnitCost(line.unit_cost)).toBeUndefined();
        }
      }),
      { numRuns: 1000 },
    );
  });
});
