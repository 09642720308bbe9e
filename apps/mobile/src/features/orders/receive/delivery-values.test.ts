import { expect, test } from 'vitest';
import type { LineView } from '../order-views';
import {
  addScannedQuantity,
  buildDeliveryView,
  fillUntouchedEntries,
  resolveOverlap,
  summarizeDelivery,
  toDeliveryLines,
  validateDelivery,
  type DeliveryEntry,
} from './delivery-values';

function buildLineView(id: string, qty_ordered: number, qty_received = 0): LineView {
  return {
    line: { id, qty_ordered, qty_received, qty_written_off: 0 },
    product: { name: 'Elbow' },
  } as LineView;
}

function buildEntry(arrivedQty: number, fields: Partial<DeliveryEntry> = {}): DeliveryEntry {
  return { arrivedQty, writeOffReason: null, foundQty: 0, ...fields };
}

test('filling the other lines keeps a quantity that was already entered', () => {
  const views = [buildLineView('a', 10), buildLineView('b', 5, 1)];

  expect(fillUntouchedEntries(views, { a: buildEntry(7) })).toEqual({ a: buildEntry(7), b: buildEntry(4) });
});

test("a scanned pack fills a product's first line before its second", () => {
  const views = [buildLineView('a', 4), buildLineView('b', 8)];

  expect(addScannedQuantity(views, {}, 10)).toEqual({ a: buildEntry(4), b: buildEntry(6) });
});

test('a write-off is dropped once the whole quantity has arrived', () => {
  const view = buildDeliveryView(buildLineView('a', 10), {
    a: buildEntry(10, { writeOffReason: 'damaged' }),
  });

  expect(toDeliveryLines([view])).toMatchObject([{ qty: 10, write_off_reason: null }]);
});

test('a surplus that grew after it was confirmed blocks the delivery again', () => {
  const view = buildDeliveryView(buildLineView('a', 10, 7), { a: buildEntry(12, { foundQty: 2 }) });

  expect(validateDelivery([view])).toBe('Only 3 left to receive of Elbow');
});

test('the summary of several lines counts lines in both clauses', () => {
  const entries = { a: buildEntry(7, { writeOffReason: 'short shipped' }), b: buildEntry(5) };
  const views = [buildLineView('a', 10), buildLineView('b', 5)].map((view) =>
    buildDeliveryView(view, entries),
  );

  expect(summarizeDelivery(views, 'receive', 'write off')).toBe('Receive 2 lines, write off 1 short line');
});

test('an entry from before another delivery asks about that, and not about a surplus', () => {
  const view = buildDeliveryView(buildLineView('a', 6, 2), { a: buildEntry(6, { seenReceivedQty: 0 }) });

  expect(validateDelivery([view])).toBe('Check what was already received of Elbow');
});

test.for([
  { isSameGoods: true, expected: 'Write off 4' },
  { isSameGoods: false, expected: 'Receive 2, write off 2' },
])('2 of 6 and a write-off, after another 2, become "$expected"', ({ isSameGoods, expected }) => {
  const entry = buildEntry(2, { seenReceivedQty: 0, writeOffReason: 'short shipped' });
  const view = buildDeliveryView(buildLineView('a', 6, 2), { a: entry });

  const resolvedView = buildDeliveryView(view, { a: { ...entry, ...resolveOverlap(view, isSameGoods) } });

  expect(summarizeDelivery([resolvedView], 'receive', 'write off')).toBe(expected);
});
