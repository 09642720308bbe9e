import { deriveId } from '@fti/domain/primitives/ids';

/** At one instant, entries apply in this order, and counts in the order of their line ids. */
const KIND_ORDER = ['cost', 'replace', 'adjust', 'count'];

export function getCountLineId(event) {
  return deriveId(event.clientId, 'count-line', 0);
}

function compareEvents(left, right) {
  return (
    left.minute - right.minute ||
    KIND_ORDER.indexOf(left.kind) - KIND_ORDER.indexOf(right.kind) ||
    (getCountLineId(left) < getCountLineId(right) ? -1 : 1)
  );
}

/**
 * An independent model of the ledger, which replays `events` in time order and so needs no offsets. Returns
 * each bin's quantity and, by client id, the quantity and unit cost that each event contributes to penalty A.
 */
export function replayInTimeOrder({ openingQuantities, unitCost, events }) {
  const quantities = [...openingQuantities];
  const unitCosts = quantities.map(() => unitCost);
  const replacementIndexes = new Map();
  const resolveIndex = (index) =>
    replacementIndexes.has(index) ? resolveIndex(replacementIndexes.get(index)) : index;
  const adjustments = {};

  for (const event of events.toSorted(compareEvents)) {
    const index = resolveIndex(event.binIndex);
    if (event.kind === 'cost') {
      unitCosts[event.binIndex] = event.unitCost;
    } else if (event.kind === 'replace') {
      quantities[event.replacementIndex] += quantities[index];
      quantities[index] = 0;
      replacementIndexes.set(index, event.replacementIndex);
    } else {
      const qtyDelta = event.kind === 'count' ? event.counted - quantities[index] : event.qtyDelta;
      quantities[index] += qtyDelta;
      adjustments[event.clientId] = { qtyDelta, unitCost: unitCosts[index] };
    }
  }
  return { quantities, adjustments };
}
