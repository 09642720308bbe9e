import { deriveId } from '@fti/domain/primitives/ids';
import { sumQuantities } from '@fti/domain/primitives/quantity';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { replayInTimeOrder } from '../support/ledger-model';
import { MemoryLedger } from '../support/memory-ledger';

const PARAMETERS = { seed: 7, numRuns: 500 };
const BIN_COUNT = 3;

// Few distinct minutes make ties common. Quarters are exact in the model's floating-point arithmetic.
const minuteArbitrary = fc.integer({ min: 1, max: 6 });
const binIndexArbitrary = fc.integer({ min: 0, max: BIN_COUNT - 1 });

function createQuantityArbitrary(minimum, maximum) {
  return fc.integer({ min: minimum * 4, max: maximum * 4 }).map((quarters) => quarters / 4);
}

/** Replacements and cost changes, which the server dates itself. They are in time order, at distinct minutes. */
const serverEventsArbitrary = fc
  .tuple(
    fc.subarray([
      { kind: 'cost', binIndex: 0, unitCost: 3 },
      { kind: 'replace', binIndex: 0, replacementIndex: 1 },
      { kind: 'cost', binIndex: 1, unitCost: 5 },
      { kind: 'cost', binIndex: 1, unitCost: 0.75 },
      { kind: 'replace', binIndex: 1, replacementIndex: 2 },
    ]),
    fc.shuffledSubarray([1, 2, 3, 4, 5, 6], { minLength: 5 }),
  )
  .map(([events, minutes]) => {
    const sortedMinutes = minutes.slice(0, events.length).toSorted();
    return events.map((event, index) => ({
      ...event,
      clientId: deriveId('server', index),
      minute: sortedMinutes[index],
    }));
  });

/** Nothing arrives from the future, so each server event precedes the first device event dated at or after it. */
function interleaveEvents(deviceEvents, serverEvents) {
  const events = new Set();
  for (const event of deviceEvents) {
    for (const serverEvent of serverEvents) if (serverEvent.minute <= event.minute) events.add(serverEvent);
    events.add(event);
  }
  return [...new Set([...events, ...serverEvents])];
}

/** Generates opening stock and two arrival orders of the same events. */
function createScenarioArbitrary(quantityArbitrary, binIndex = binIndexArbitrary) {
  const common = { minute: minuteArbitrary, binIndex };
  const deviceEventArbitrary = fc.oneof(
    fc.record({ ...common, kind: fc.constant('count'), counted: quantityArbitrary }),
    fc.record({
      ...common,
      kind: fc.constant('adjust'),
      qtyDelta: createQuantityArbitrary(-5, 5).filter(Boolean),
    }),
  );
  return fc
    .tuple(
      fc.array(quantityArbitrary, { minLength: BIN_COUNT, maxLength: BIN_COUNT }),
      fc.array(deviceEventArbitrary, { minLength: 2, maxLength: 12 }),
      serverEventsArbitrary,
    )
    .chain(([openingQuantities, events, serverEvents]) => {
      const deviceEvents = events.map((event, index) => ({ ...event, clientId: deriveId('device', index) }));
      const orderArbitrary = fc
        .shuffledSubarray(deviceEvents, { minLength: deviceEvents.length })
        .map((order) => interleaveEvents(order, serverEvents));
      return fc.tuple(fc.constant({ openingQuantities, unitCost: 2 }), orderArbitrary, orderArbitrary);
    });
}

const ampleStockArbitrary = createScenarioArbitrary(createQuantityArbitrary(100, 110));
const scarceStockArbitrary = createScenarioArbitrary(createQuantityArbitrary(0, 6));

function runEvents(opening, events) {
  const ledger = new MemoryLedger(opening);
  const acceptedEvents = events.filter((event) => ledger.applyEvent(event));
  const postedEvents = acceptedEvents.filter((event) => !ledger.isUnpostedCount(event));
  return { rows: ledger.rows, acceptedEvents, postedEvents, state: ledger.readState(postedEvents) };
}

function sumMovements(rows, filter) {
  return sumQuantities(rows.findRows('movements', filter).map((movement) => movement.qty_delta));
}

test('two arrival orders give the same quantities, variances and costs', () => {
  const property = fc.property(ampleStockArbitrary, ([opening, firstOrder, secondOrder]) => {
    expect(runEvents(opening, secondOrder).state).toEqual(runEvents(opening, firstOrder).state);
  });
  fc.assert(property, PARAMETERS);
});

test.for([
  ['one bin', createScenarioArbitrary(createQuantityArbitrary(0, 6), fc.constant(0))],
  ['merged bins', scarceStockArbitrary],
])('which counts of %s ask for a recount does not depend on arrival order', ([, scenarioArbitrary]) => {
  const property = fc.property(scenarioArbitrary, ([opening, firstOrder, secondOrder]) => {
    const firstRun = runEvents(opening, firstOrder);
    const secondRun = runEvents(
      opening,
      secondOrder.filter((event) => firstRun.acceptedEvents.includes(event)),
    );
    fc.pre(secondRun.acceptedEvents.length === firstRun.acceptedEvents.length);
    expect(secondRun.state).toEqual(firstRun.state);
  });
  fc.assert(property, PARAMETERS);
});

test.for(['first', 'second'])(
  'two bins of 5, counted 1 and 3, merged and lowered by 6, hold 0 when the %s count arrives first',
  (countName) => {
    const counts = [
      { kind: 'count', binIndex: 0, counted: 1, minute: 1 },
      { kind: 'count', binIndex: 1, counted: 3, minute: 2 },
    ];
    const events = [
      { kind: 'replace', binIndex: 0, replacementIndex: 1, minute: 3 },
      { kind: 'adjust', binIndex: 1, qtyDelta: -6, minute: 4 },
      ...(countName === 'first' ? counts : counts.toReversed()),
    ].map((event) => ({ ...event, clientId: deriveId('device', event.minute) }));

    expect(runEvents({ openingQuantities: [5, 5], unitCost: 2 }, events).state.quantities).toEqual([0, 0]);
  },
);

test('any arrival order equals its posted events replayed in time order', () => {
  const property = fc.property(fc.oneof(scarceStockArbitrary, ampleStockArbitrary), ([opening, order]) => {
    const { state, postedEvents } = runEvents(opening, order);
    expect(state).toEqual(replayInTimeOrder({ ...opening, events: postedEvents }));
  });
  fc.assert(property, PARAMETERS);
});

test('cached quantities and variances equal the sums of their movements in any arrival order', () => {
  const property = fc.property(scarceStockArbitrary, ([opening, order]) => {
    const { rows } = runEvents(opening, order);
    for (const bin of rows.listRows('bins')) {
      expect(bin.quantity).toBe(sumMovements(rows, { bin_id: bin.id }));
      expect(bin.quantity).toBeGreaterThanOrEqual(0);
      expect(bin.archived).toBe(bin.replaced_by !== null);
      expect(bin.last_count_variance).toBe(rows.getRow('count_lines', bin.last_count_line_id)?.variance ?? 0);
    }
    for (const line of rows.listRows('count_lines')) {
      expect(sumMovements(rows, { count_line_id: line.id })).toBe(line.needs_recount ? 0 : line.variance);
    }
  });
  fc.assert(property, PARAMETERS);
});
