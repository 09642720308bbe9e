import { deriveId } from '@fti/domain/primitives/ids';
import { expect, test, vi } from 'vitest';
import { MemoryLedger } from '../support/memory-ledger';

const LATE_MINUTE = 50;

/**
 * Gives two bins `countCount` counts each, with a loss before every count. The first bin is then counted and adjusted
 * once more. Returns how many distinct rows `lateEvent` of that bin, which precedes those two, searches for and finds.
 */
function countRowsRead(countCount, lateEvent) {
  const ledger = new MemoryLedger({ openingQuantities: [100, 100], unitCost: 2 });
  const applyEvent = (event) =>
    expect(ledger.applyEvent({ binIndex: 0, ...event, clientId: deriveId(JSON.stringify(event)) })).toBe(
      true,
    );
  for (let minute = 1; minute <= countCount; minute++) {
    for (const binIndex of [0, 1]) {
      applyEvent({ kind: 'adjust', binIndex, qtyDelta: -1, minute });
      applyEvent({ kind: 'count', binIndex, counted: 100 - minute, minute });
    }
  }
  applyEvent({ kind: 'count', counted: 50, minute: LATE_MINUTE + 1 });
  applyEvent({ kind: 'adjust', qtyDelta: -1, minute: LATE_MINUTE + 2 });
  const findRows = vi.spyOn(ledger.rows, 'findRows');

  applyEvent({ ...lateEvent, minute: LATE_MINUTE });

  return new Set(findRows.mock.results.flatMap(({ value }) => value.map(({ id }) => id))).size;
}

test.for([
  { kind: 'count', counted: 55 },
  { kind: 'adjust', qtyDelta: -1 },
])('a late $kind reads no more rows when the history is ten times as long', (lateEvent) => {
  expect(countRowsRead(40, lateEvent)).toBe(countRowsRead(4, lateEvent));
});
