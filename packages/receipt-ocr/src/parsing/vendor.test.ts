import { describe, expect, test } from 'vitest';
import { parseText } from '../../../../test/support/receipt-layout';

describe('the letterhead', () => {
  test('reads a name that starts with a number', () => {
    const reading = parseText(`
      21 PIPE & VALVE
      410 MILL RD, DAYTON OH 45402
      WAX RING                    6.00
      TOTAL                       6.00`);
    expect(reading).toMatchObject({ vendor_text: '21 PIPE & VALVE' });
  });

  test('does not take a short street address for a name', () => {
    const reading = parseText(`
      21 MILL LANE
      WAX RING                    6.00
      TOTAL                       6.00`);
    expect(reading).toMatchObject({ vendor_text: null });
  });

  test('does not take an address without spaces for a name', () => {
    const reading = parseText(`
      410MILL RD, DAYTON
      WAX RING                    6.00
      TOTAL                       6.00`);
    expect(reading).toMatchObject({ vendor_text: null });
  });

  test('ends a name at an address whose zeros were read as letters', () => {
    const reading = parseText(`
      PIPE DEPOT
      12OO MILL PARKWAY
      WAX RING                    6.00
      TOTAL                       6.00`);
    expect(reading).toMatchObject({ vendor_text: 'PIPE DEPOT' });
  });

  test('does not take the first row of a slogan for a name', () => {
    const reading = parseText(`
      Where pros
      pay less.
      410 MILL RD, DAYTON OH 45402
      WAX RING                    6.00
      TOTAL                       6.00`);
    expect(reading).toMatchObject({ vendor_text: null });
  });

  test('joins a name with the trade on the next row', () => {
    const reading = parseText(`
      BIRCHWOOD
      REFRIGERATION
      410 MILL RD, DAYTON OH 45402
      WAX RING                    6.00
      TOTAL                       6.00`);
    expect(reading).toMatchObject({ vendor_text: 'BIRCHWOOD REFRIGERATION' });
  });

  test('completes a mentioned name from the letterhead', () => {
    const reading = parseText(`
      BIRCHWOOD PIPE YARD
      WAX RING                    6.00
      TOTAL                       6.00
      THANKS FOR SHOPPING AT BIRCHWOODPIPE`);
    expect(reading).toMatchObject({ vendor_text: 'BIRCHWOOD PIPE YARD' });
  });
});

describe('mentions', () => {
  test('reads a greeting with a branch number', () => {
    const reading = parseText(`
      WELCOME TO BIRCHWOOD #12
      WAX RING                    6.00
      TOTAL                       6.00`);
    expect(reading).toMatchObject({ vendor_text: 'BIRCHWOOD' });
  });

  test('reads a greeting that continues on the next row', () => {
    const reading = parseText(`
      410 MILL RD, DAYTON OH 45402
      WAX RING                    6.00
      TOTAL                       6.00
      THANKS FOR SHOPPING AT
      BIRCHWOOD`);
    expect(reading).toMatchObject({ vendor_text: 'BIRCHWOOD' });
  });

  test('reads the prize of a survey', () => {
    const reading = parseText(`
      410 MILL RD, DAYTON OH 45402
      WAX RING                    6.00
      TOTAL                       6.00
      WIN A $500 BIRCHWOOD GIFT CARD`);
    expect(reading).toMatchObject({ vendor_text: 'BIRCHWOOD' });
  });

  test('ignores the host of an email address', () => {
    const reading = parseText(`
      BIRCHWOOD
      WAX RING                    6.00
      TOTAL                       6.00
      sales@mail.example.com`);
    expect(reading).toMatchObject({ vendor_text: 'BIRCHWOOD' });
  });

  test('ignores a social network', () => {
    const reading = parseText(`
      BIRCHWOOD
      WAX RING                    6.00
      TOTAL                       6.00
      facebook.com/bwpipe`);
    expect(reading).toMatchObject({ vendor_text: 'BIRCHWOOD' });
  });

  test("ignores the site of the register's maker", () => {
    const reading = parseText(`
      BIRCHWOOD
      WAX RING                    6.00
      TOTAL                       6.00
      POWERED BY TILLWARE
      www.example.com`);
    expect(reading).toMatchObject({ vendor_text: 'BIRCHWOOD' });
  });
});
