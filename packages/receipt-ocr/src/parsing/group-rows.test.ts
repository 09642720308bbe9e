import { expect, test } from 'vitest';
import { layOutBoxes } from '../../../../test/support/receipt-layout';
import type { TextBox } from '../text-box';
import { parseReceipt } from './parse-receipt';

const RECEIPT_TEXT = `
  BIRCHWOOD HARDWARE
  WAX RING                    6.00
  FLAPPER                     4.00
  PIPE STRAP                  1.80
  
  SUBTOTAL                   11.80
  TAX                         0.83
  TOTAL                      12.63`;

function shiftAmounts(boxes: TextBox[], rowOffset: number): TextBox[] {
  return boxes.map((box) =>
    /^\d/.test(box.text)
      ? { ...box, center: { x: box.center.x, y: box.center.y + rowOffset * box.height } }
      : box,
  );
}

test.each([-0.8, -0.6, 0.6, 0.8])(
  'pairs amounts that are shifted by %f rows with their items',
  (rowOffset) => {
    const reading = parseReceipt(shiftAmounts(layOutBoxes(RECEIPT_TEXT), rowOffset));
    expect(reading).toMatchObject({
      total: 12.63,
      lines: [
        { description: 'WAX RING', unit_cost: 6 },
        { description: 'FLAPPER', unit_cost: 4 },
        { description: 'PIPE STRAP', unit_cost: 1.8 },
      ],
    });
  },
);

test('keeps level rows when the amounts do not add up', () => {
  const reading = parseReceipt(layOutBoxes(RECEIPT_TEXT.replace('4.00', '2.45')));
  expect(reading.lines).toMatchObject([
    { description: 'WAX RING', unit_cost: 6 },
    { description: 'FLAPPER', unit_cost: 2.45 },
    { description: 'PIPE STRAP', unit_cost: 1.8 },
  ]);
});
