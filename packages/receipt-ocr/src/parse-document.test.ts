import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  formatLines,
  layOutBoxes,
  parsePhotos,
  parseSheet,
  parseSheetLines,
} from '../../../test/support/receipt-layout';
import type { TextBox } from './text-box';

const HEADER = 'QTY  DESCRIPTION                                 PRICE    AMOUNT';
const ITEM_ROWS = [
  '4    BALL VALVE                                  11.40     45.60',
  '1    CONTACTOR                                   19.00     19.00',
  '2    WAX RING                                     3.10      6.20',
  '6    1/2 PEX ELBOW                                1.25      7.50',
  '6    3/4 PEX ELBOW                                1.75     10.50',
  '3    PIPE DOPE                                    8.00     24.00',
];
const QUANTITIES = [4, 1, 2, 6, 6, 3];

const layOutRows = (...rows: string[]): TextBox[] => layOutBoxes(rows.join('\n'));
const listQuantities = ({ lines }): number[] => lines.map(({ qty }) => qty);

function transformBoxes(boxes: TextBox[], scale: number, angle: number): TextBox[] {
  const [cosine, sine] = [scale * Math.cos(angle), scale * Math.sin(angle)];
  return boxes.map(({ text, center: { x, y }, width, height }) => ({
    text,
    center: { x: 80 + x * cosine - y * sine, y: x * sine + y * cosine },
    width: scale * width,
    height: scale * height,
    angle,
  }));
}

describe('pages', () => {
  test('continues a table under the header of the next page', () => {
    const reading = parseSheet(
      [HEADER, ITEM_ROWS[0], 'PAGE SUBTOTAL'.padStart(54) + '     45.60'].join('\n'),
      [HEADER, '     BROUGHT FORWARD'.padEnd(59) + '45.60', ITEM_ROWS[1]].join('\n'),
    );
    expect(formatLines(reading)).toEqual(['4 x 11.4 BALL VALVE', '1 x 19 CONTACTOR']);
  });

  test('reads a second copy of a page once', () => {
    const page = [HEADER, ITEM_ROWS[0]].join('\n');
    expect(parseSheetLines(page, page)).toEqual(['4 x 11.4 BALL VALVE']);
  });
});

describe('photos', () => {
  test('levels a tilted photo', () => {
    const boxes = transformBoxes(layOutRows(HEADER, ...ITEM_ROWS), 1, 0.045);
    expect(listQuantities(parsePhotos(boxes))).toEqual(QUANTITIES);
  });

  test('levels the rows of a curled sheet', () => {
    // The right edge drops by more than a row.
    const curvature = 0.0002;
    const boxes = layOutRows(HEADER, ...ITEM_ROWS).map((box) => {
      const run = Math.max(0, box.center.x - 350);
      const center = { x: box.center.x, y: box.center.y + curvature * run ** 2 };
      return { ...box, center, angle: Math.atan(2 * curvature * run) };
    });
    expect(formatLines(parsePhotos(boxes))).toEqual(parseSheetLines([HEADER, ...ITEM_ROWS].join('\n')));
  });

  test('reads the rows that two photos share once', () => {
    const lower = transformBoxes(layOutRows(...ITEM_ROWS.slice(2)), 1.3, -0.02);
    expect(listQuantities(parsePhotos(layOutRows(HEADER, ...ITEM_ROWS.slice(0, 4)), lower))).toEqual(
      QUANTITIES,
    );
  });

  test('reads a single row that two photos share once', () => {
    const reading = parsePhotos(
      layOutRows(HEADER, ...ITEM_ROWS.slice(0, 3)),
      layOutRows(...ITEM_ROWS.slice(2)),
    );
    expect(listQuantities(reading)).toEqual(QUANTITIES);
  });

  test('keeps similar rows on either side of the join of two photos', () => {
    const lower = transformBoxes(layOutRows(...ITEM_ROWS.slice(4)), 0.8, 0);
    expect(listQuantities(parsePhotos(layOutRows(HEADER, ...ITEM_ROWS.slice(0, 4)), lower))).toEqual(
      QUANTITIES,
    );
  });

  test('joins overlapping photos of a till receipt', () => {
    const rows = [
      'WAX RING        6.00',
      'PIPE DOPE       8.00',
      'HOSE BIBB      12.00',
      'FLUX            4.00',
    ];
    const reading = parsePhotos(
      layOutRows(...rows.slice(0, 3)),
      layOutRows(...rows.slice(1), 'TOTAL          30.00'),
    );
    expect(reading.lines.map(({ unit_cost }) => unit_cost)).toEqual([6, 8, 12, 4]);
  });
});

test('any cells under a header give lines with finite figures', () => {
  const cell = fc.constantFrom(
    '',
    '0',
    '1',
    '-2',
    '0.00',
    '3.50',
    '(7.00)',
    '1,400.00',
    '100%',
    'C',
    'N/C',
    'TEE',
    'TOTAL',
    'Discount',
  );
  const row = fc
    .array(cell, { minLength: 6, maxLength: 6 })
    .map((cells) => cells.map((text) => text.padEnd(13)).join(''));
  const header = ['ORDERED', 'SHIPPED', 'DESCRIPTION', 'PRICE', 'DISC', 'AMOUNT']
    .map((text) => text.padEnd(13))
    .join('');
  fc.assert(
    fc.property(fc.array(row, { maxLength: 6 }), (rows) => {
      for (const { qty, unit_cost } of parsePhotos(layOutRows(header, ...rows)).lines) {
        expect(Number.isFinite(qty * unit_cost) && qty !== 0 && unit_cost >= 0).toBe(true);
      }
    }),
    { seed: 1, numRuns: 300 },
  );
});
