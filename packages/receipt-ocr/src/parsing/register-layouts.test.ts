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
});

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
