import { describe, expect, test } from 'vitest';
import { parseLines, parseText } from '../../../../test/support/receipt-layout';

describe('descriptions', () => {
  test('reads a description above its price', () => {
    const lines = parseLines(`
      PLUMBING
      BRASS NIPPLE
        2 @ 4.10             8.20
      COPPER COUPLING
        4 X 1.25             5.00
      TOTAL                 13.20`);
    expect(lines).toEqual(['2 x 4.1 BRASS NIPPLE', '4 x 1.25 COPPER COUPLING']);
  });

  test('reads a description below its price', () => {
    const lines = parseLines(`
      ITEM     QTY   PRICE   AMOUNT
      55012     2     4.10     8.20
      BRASS NIPPLE
      55340     4     1.25     5.00
      COPPER COUPLING
      TOTAL                   13.20`);
    expect(lines).toEqual(['2 x 4.1 BRASS NIPPLE', '4 x 1.25 COPPER COUPLING']);
  });

  test('reads a description below its price when no heading separates the letterhead', () => {
    const lines = parseLines(`
      BIRCHWOOD HARDWARE
      12 MILL ROAD, DAYTON OH 45402
      55012   2 EA   4.10 EA    8.20
      BRASS NIPPLE
      55340   4 EA   1.25 EA    5.00
      COPPER COUPLING
      TOTAL                    13.20`);
    expect(lines).toEqual(['2 x 4.1 BRASS NIPPLE', '4 x 1.25 COPPER COUPLING']);
  });

  test('prefers the full name under an abbreviation', () => {
    const lines = parseLines(`
      012345678905 BR NIP <A>         4.10
        1/2 IN X 3 IN BRASS NIPPLE
      036000291452 CU CPLG <A>
        3/4 IN COPPER COUPLING
        2@3.49                        6.98
      SUBTOTAL                       11.08`);
    expect(lines).toEqual(['1 x 4.1 1/2 IN X 3 IN BRASS NIPPLE', '2 x 3.49 3/4 IN COPPER COUPLING']);
  });

  test('leaves department headings out of descriptions', () => {
    const lines = parseLines(`
      PLUMBING
      012345678905  TEE        4.10
      ELECTRICAL AND LIGHTING
      036000291452  FUSE       1.25
      TOTAL                    5.35`);
    expect(lines).toEqual(['1 x 4.1 TEE', '1 x 1.25 FUSE']);
  });

  test('restores letters that were read as digits', () => {
    const lines = parseLines(`
      90 ELB0W 10FT 160Z       4.10`);
    expect(lines).toEqual(['1 x 4.1 90 ELBOW 10FT 16OZ']);
  });

  test('keeps an item whose name has a summary word', () => {
    const lines = parseLines(`
      PIPE STRAP               0.60
      TOTAL SEAL PASTE         7.00
      OIL CHANGE KIT          12.00
      CUTTING DISC             3.00
      SUBTOTAL                22.60`);
    expect(lines).toEqual([
      '1 x 0.6 PIPE STRAP',
      '1 x 7 TOTAL SEAL PASTE',
      '1 x 12 OIL CHANGE KIT',
      '1 x 3 CUTTING DISC',
    ]);
  });

  test('does not take an unfamiliar unit for the description', () => {
    const lines = parseLines(`
      PIPE DOPE
      2 TUB X 3.50             7.00`);
    expect(lines).toEqual(['2 x 3.5 PIPE DOPE']);
  });

  test('leaves a distant tax flag out of the description', () => {
    const lines = parseLines(`
      WAX RING                   TX
      1 X 6.00                 6.00`);
    expect(lines).toEqual(['1 x 6 WAX RING']);
  });

  test('leaves line numbers out of descriptions', () => {
    const lines = parseLines(`
      1. WAX RING              6.00
      2. PIPE STRAP            1.80`);
    expect(lines).toEqual(['1 x 6 WAX RING', '1 x 1.8 PIPE STRAP']);
  });

  test('keeps a decimal size in the description', () => {
    const lines = parseLines(`
      WASHER 1.25 IN           2.50
      WIRE 2.50MM              5.00`);
    expect(lines).toEqual(['1 x 2.5 WASHER 1.25 IN', '1 x 5 WIRE 2.50MM']);
  });

  test('keeps an item whose name has a word from the letterhead', () => {
    const lines = parseLines(`
      PHONE JACK               2.50
      WAX RING                 6.00
      DATE STAMP               4.00`);
    expect(lines).toEqual(['1 x 2.5 PHONE JACK', '1 x 6 WAX RING', '1 x 4 DATE STAMP']);
  });

  test('reads a description above a code and unit price', () => {
    const lines = parseLines(`
      WAX RING
      6851234   2 @6.00       12.00
      PIPE STRAP
      6850077                  1.80
      TOTAL                   13.80`);
    expect(lines).toEqual(['2 x 6 WAX RING', '1 x 1.8 PIPE STRAP']);
  });

  test('reads the items after an interim subtotal', () => {
    const lines = parseLines(`
      WAX RING                 6.00
      SUBTOTAL                 6.00
      PIPE STRAP               1.80
      SUBTOTAL                 7.80
      TOTAL                    7.80`);
    expect(lines).toEqual(['1 x 6 WAX RING', '1 x 1.8 PIPE STRAP']);
  });

  test('reads an amount that is followed by a long flag', () => {
    const lines = parseLines(`
      WAX RING          6.00 TAXABLE
      PIPE STRAP        1.80 EXEMPT
      TOTAL             7.80`);
    expect(lines).toEqual(['1 x 6 WAX RING', '1 x 1.8 PIPE STRAP']);
  });

  test('reads amounts that are not aligned in a column', () => {
    const lines = parseLines(`
      TEE $2.00
      LONG BRASS SHOWER ARM $16.00
      CAP $1.00`);
    expect(lines).toEqual(['1 x 2 TEE', '1 x 16 LONG BRASS SHOWER ARM', '1 x 1 CAP']);
  });

  test('skips a shelf location between the description and the price', () => {
    const lines = parseLines(`
      WAX RING
      BAY 14-220
      1 X 6.00                 6.00`);
    expect(lines).toEqual(['1 x 6 WAX RING']);
  });
});

describe('quantities', () => {
  test('reads a quantity row below its amount', () => {
    const lines = parseLines(`
      PIPE STRAP               1.80
         3 @ 0.60
      WAX RING                 6.00`);
    expect(lines).toEqual(['3 x 0.6 PIPE STRAP', '1 x 6 WAX RING']);
  });

  test('reads a quantity row above its amount', () => {
    const lines = parseLines(`
      55012    1 EA    $6.00 EA
      WAX RING                     $6.00
      55340    3 EA    $0.60 EA
      PIPE STRAP                   $1.80`);
    expect(lines).toEqual(['1 x 6 WAX RING', '3 x 0.6 PIPE STRAP']);
  });

  test('reads a multi-buy price', () => {
    const lines = parseLines(`
      HOSE WASHER
        4 @ 2/1.00             2.00
      WIRE NUT
        3 AT 1 FOR 0.20        0.60`);
    expect(lines).toEqual(['4 x 0.5 HOSE WASHER', '3 x 0.2 WIRE NUT']);
  });

  test('reads a weight', () => {
    const lines = parseLines(`
      ROOFING NAILS
        2.35 lb @ 1.99/lb      4.68`);
    expect(lines).toEqual(['2.35 x 1.99 ROOFING NAILS']);
  });

  test('reads a leading count column', () => {
    const lines = parseLines(`
      1 WAX RING               6.00
      3 PIPE STRAP             1.80`);
    expect(lines).toEqual(['1 x 6 WAX RING', '3 x 0.6 PIPE STRAP']);
  });

  test('reads a count column between the description and the amount', () => {
    const lines = parseLines(`
      WAX RING         1       6.00
      PIPE STRAP       3       1.80`);
    expect(lines).toEqual(['1 x 6 WAX RING', '3 x 0.6 PIPE STRAP']);
  });

  test('does not take a leading size for a count', () => {
    const lines = parseLines(`
      12 GA WIRE               6.00
      PIPE STRAP               1.80`);
    expect(lines).toEqual(['1 x 6 12 GA WIRE', '1 x 1.8 PIPE STRAP']);
  });

  test('keeps repeated lines separate', () => {
    const lines = parseLines(`
      WAX RING                 6.00
      WAX RING                 6.00
      FILL VALVE              12.00
      TOTAL                   24.00`);
    expect(lines).toEqual(['1 x 6 WAX RING', '1 x 6 WAX RING', '1 x 12 FILL VALVE']);
  });

  test('reads a quantity padded with decimals, without a unit price', () => {
    const lines = parseLines(`
      WAX RING
         2.000                12.00`);
    expect(lines).toEqual(['2 x 6 WAX RING']);
  });

  test('reads a labelled quantity', () => {
    const lines = parseLines(`
      WAX RING
      Qty: 2   Price: $6.00   $12.00
      PIPE STRAP  QTY 3        $1.80`);
    expect(lines).toEqual(['2 x 6 WAX RING', '3 x 0.6 PIPE STRAP']);
  });

  test('reads a weight priced per pound', () => {
    const lines = parseLines(`
      ROOFING NAILS 000000004011
      2.21 lb @ 1 lb /0.49     1.08 N`);
    expect(lines).toEqual(['2.21 x 0.49 ROOFING NAILS']);
  });

  test('reads a quantity row in parentheses', () => {
    const lines = parseLines(`
      WAX RING                12.00
       (2 @ $6.00)`);
    expect(lines).toEqual(['2 x 6 WAX RING']);
  });

  test('reads an item once when its quantity row repeats the amount', () => {
    const lines = parseLines(`
      WAX RING                12.00
        2 @ 6.00              12.00
      TOTAL                   12.00`);
    expect(lines).toEqual(['2 x 6 WAX RING']);
  });

  test('reads a quantity before the description and a price after it', () => {
    const lines = parseLines(`
      2 X WAX RING @ 6.00     12.00`);
    expect(lines).toEqual(['2 x 6 WAX RING']);
  });
});

describe('codes', () => {
  test.each([
    ['a leading barcode', '012345678905 WAX RING     6.00', '012345678905'],
    ['a barcode that touches the description', '012345678905WAX RING     6.00', '012345678905'],
    ['a trailing barcode with a tax flag', 'WAX RING 012345678905 F     6.00 N', '012345678905'],
    ['a store SKU', '23456 WAX RING     6.00', '23456'],
    ['a hyphenated store SKU', '0000-123-456 WAX RING <A>     6.00', '0000-123-456'],
    ['a barcode on the price row', 'WAX RING\n012345678905     6.00', '012345678905'],
    ['a barcode alone on the next row', 'WAX RING            6.00\n012345678905', '012345678905'],
    ['no code', 'WAX RING     6.00', null],
  ])('reads %s', (_name, text, code) => {
    expect(parseText(text).lines).toEqual([{ description: 'WAX RING', qty: 1, unit_cost: 6, code }]);
  });
});
