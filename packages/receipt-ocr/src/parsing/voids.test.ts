import { describe, expect, test } from 'vitest';
import { parseLines } from '../../../../test/support/receipt-layout';

describe('voided items', () => {
  test('removes the item with the same wording and amount', () => {
    const lines = parseLines(`
      WAX RING                    6.00
      FLAPPER                     6.00
        * VOID *
      WAX RING                    6.00-
      TOTAL                       6.00`);
    expect(lines).toEqual(['1 x 6 FLAPPER']);
  });

  test('reads a marker below the void', () => {
    const lines = parseLines(`
      WAX RING                    6.00
      FLAPPER                     4.00
      FLAPPER                     4.00-
        VOID
      TOTAL                       6.00`);
    expect(lines).toEqual(['1 x 6 WAX RING']);
  });

  test('reads a void that has no minus sign', () => {
    const lines = parseLines(`
      WAX RING                    6.00
      FLAPPER                     4.00
      LINE VOIDED                 4.00
      TOTAL                       6.00`);
    expect(lines).toEqual(['1 x 6 WAX RING']);
  });

  test('removes only one of two identical items', () => {
    const lines = parseLines(`
      WAX RING                    6.00
      WAX RING                    6.00
      VOID WAX RING               6.00-
      TOTAL                       6.00`);
    expect(lines).toEqual(['1 x 6 WAX RING']);
  });
});
