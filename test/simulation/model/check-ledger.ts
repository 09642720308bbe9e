import assert from 'node:assert/strict';
import { checkSerialNumbers } from './check-serial-numbers';
import { addExactly, sumColumn } from './quantities';
import { getCurrentId, isRequestedMovement } from './stock-changes';
import { sumInCurrentUnit, toCurrentUnit } from './units';

const REPEATED_REASONS = ['mistake', 'opening stock', 'already counted'];

/** At one instant, replacements precede movements, which precede counts. Counts sort by line id. */
function listLedgerEvents(rows, actions) {
  const replacements = rows
    .listRows('bins')
    .filter((bin) => bin.replaced_by)
    .map((bin) => ({ sortKey: `${bin.replaced_at} 0`, binId: bin.id, replacementId: bin.replaced_by }));
  const movements = rows
    .listRows('movements')
    // A late count, or a late answer about one, can repeat an entry at another time.
    .filter(
      (movement) =>
        (REPEATED_REASONS.includes(movement.reason) && !movement.count_line_id) ||
        isRequestedMovement(movement, actions.get(movement.client_id)?.command.kind),
    )
    .map(({ occurred_at, bin_id, product_id, qty_delta }) => ({
      sortKey: `${occurred_at} 1`,
      binId: bin_id,
      qtyDelta: toCurrentUnit(rows, product_id, qty_delta),
    }));
  const counts = rows
    .findRows('count_lines', { needs_recount: false })
    .map(({ id, counted_at, bin_id, product_id, counted }) => ({
      sortKey: `${counted_at} 2 ${id}`,
      binId: bin_id,
      counted: toCurrentUnit(rows, product_id, counted),
    }));
  return [...replacements, ...movements, ...counts].sort((left, right) =>
    left.sortKey < right.sortKey ? -1 : 1,
  );
}

/** Returns each bin's latest count plus its later movements. Replaying in time order needs no offsets. */
function calculateQuantities(rows, actions) {
  const quantities = new Map(rows.listRows('bins').map((bin) => [bin.id, 0]));
  const replacementIds = new Map();
  const resolveBinId = (id) => (replacementIds.has(id) ? resolveBinId(replacementIds.get(id)) : id);
  const addQuantity = (id, qtyDelta) => quantities.set(id, addExactly(quantities.get(id), qtyDelta));

  for (const event of listLedgerEvents(rows, actions)) {
    const binId = resolveBinId(event.binId);
    if ('replacementId' in event) {
      addQuantity(resolveBinId(event.replacementId), quantities.get(binId));
      quantities.set(binId, 0);
      replacementIds.set(binId, event.replacementId);
    } else if ('counted' in event) {
      quantities.set(binId, event.counted);
    } else {
      addQuantity(binId, event.qtyDelta);
    }
  }
  return quantities;
}

function checkBins(rows, actions) {
  const expectedQuantities = calculateQuantities(rows, actions);
  for (const { id, product_id, quantity, archived } of rows.listRows('bins')) {
    const label = `Bin ${id} holds ${quantity}`;
    const ledgerQuantity = sumColumn(rows.findRows('movements', { bin_id: id }), 'qty_delta');
    const expectedQuantity = expectedQuantities.get(id);
    assert.ok(quantity >= 0, `${label}, which is negative`);
    assert.ok(quantity === 0 || !archived, `${label}, but is archived`);
    assert.ok(quantity === ledgerQuantity, `${label}, but its movements sum to ${ledgerQuantity}`);
    assert.ok(
      toCurrentUnit(rows, product_id, quantity) === expectedQuantity,
      `${label}, but its latest count plus later movements is ${expectedQuantity}`,
    );
  }
}

/** A bin asks for a recount exactly when its latest count, or that of a bin it replaced, is unposted. */
function checkLastCounts(rows) {
  const lines = rows
    .listRows('count_lines')
    .sort((left, right) => (left.counted_at + left.id < right.counted_at + right.id ? -1 : 1));
  for (const bin of rows.findRows('bins', { replaced_by: null })) {
    const binLines = lines.filter((line) => getCurrentId(rows, 'bins', line.bin_id) === bin.id);
    const lastPostedLine = binLines.findLast((line) => !line.needs_recount);
    const actual = [bin.needs_recount, bin.last_count_line_id, bin.last_count_variance];
    const expected = [
      binLines.at(-1)?.needs_recount ?? false,
      lastPostedLine?.id ?? null,
      lastPostedLine ? toCurrentUnit(rows, lastPostedLine.product_id, lastPostedLine.variance) : 0,
    ];
    assert.deepEqual(actual, expected, `The last count of bin ${bin.id} is ${actual}, expected ${expected}`);
  }
}

function checkTransfers(rows) {
  for (const { transfer_group } of rows.listRows('movements').filter((movement) => movement.transfer_group)) {
    const total = sumInCurrentUnit(rows, rows.findRows('movements', { transfer_group }), 'qty_delta');
    assert.ok(total === 0, `Transfer ${transfer_group} sums to ${total}`);
  }
}

/** A receipt may have added a line's goods in place of a delivery. */
function checkOrderLines(rows) {
  const purchases = rows
    .listRows('receipt_lines')
    .flatMap((line) => line.order_links)
    .map((link) => ({ ...link, qty_delta: link.qty }));
  for (const { id, location_id, product_id, qty_received } of rows.listRows('order_lines')) {
    const total = sumInCurrentUnit(
      rows,
      [
        ...rows.findRows('movements', { order_line_id: id, location_id }),
        ...purchases.filter((link) => link.order_line_id === id),
      ],
      'qty_delta',
    );
    assert.ok(
      total === toCurrentUnit(rows, product_id, qty_received),
      `Order line ${id} has received ${qty_received}, but its movements sum to ${total}`,
    );
  }
}

export function checkLedger(rows, actions) {
  checkBins(rows, actions);
  checkLastCounts(rows);
  checkTransfers(rows);
  checkOrderLines(rows);
  checkSerialNumbers(rows);
}
