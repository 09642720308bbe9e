import assert from 'node:assert/strict';
import { getCurrentId } from './stock-changes';
import { toCurrentUnit } from './units';

/** Returns what stays issued of `line`, in its own unit. */
function calculateIssuedQuantity(rows, line) {
  const unitSize = toCurrentUnit(rows, line.product_id, 1);
  return [line, ...rows.findRows('movements', { reverses_movement_id: line.id })].reduce(
    (sum, { product_id, qty_delta }) => sum - toCurrentUnit(rows, product_id, qty_delta) / unitSize,
    0,
  );
}

/** Each serial number has a unit that is still issued. */
export function checkSerialNumbers(rows) {
  const serialNumbers = rows.findRows('serial_numbers', { is_removed: false });
  const getProductId = ({ product_id }) => getCurrentId(rows, 'products', product_id);
  for (const serialNumber of serialNumbers) {
    const { issue_id } = serialNumber;
    const isSamePart = (row) => row.issue_id === issue_id && getProductId(row) === getProductId(serialNumber);
    const issuedQuantity = rows
      .findRows('movements', { issue_id, reverses_movement_id: null })
      .filter(isSamePart)
      .reduce((sum, line) => sum + calculateIssuedQuantity(rows, line), 0);
    const serialCount = serialNumbers.filter(isSamePart).length;
    assert.ok(
      serialCount <= Math.ceil(Number(issuedQuantity.toFixed(6))),
      `Issue ${issue_id} has ${serialCount} serial numbers for a quantity of ${issuedQuantity}`,
    );
  }
}
