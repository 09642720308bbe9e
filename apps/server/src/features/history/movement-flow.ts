import type { Flow } from '@fti/domain/reports/definitions';
import { OPENING_STOCK_REASON, RETURNED_REASON } from '@fti/domain/rows/stock';

/** A reversal from before returns were recorded has the reason, but no return. */
export const IS_RETURN_SQL = `(type in ('receive', 'receipt_scan')
  and (movements.supplier_return_id is not null or reason is not distinct from '${RETURNED_REASON}'))`;

const IS_OPENING_STOCK_SQL = `(reason = '${OPENING_STOCK_REASON}' or reverses_movement_id is not null and (
  select reason = '${OPENING_STOCK_REASON}' from movements original where original.id = movements.reverses_movement_id))`;

/** The first condition that holds decides. A write-off moves nothing, so its flow does not matter. */
const FLOW_CONDITIONS: [Flow, string][] = [
  ['used', "type = 'issue'"],
  ['lost', "type in ('adjust', 'count_adjust')"],
  ['transferred', 'paired_location_id <> movements.location_id'],
  ['other', "type not in ('receive', 'receipt_scan')"],
  ['returned', IS_RETURN_SQL],
  ['opening_stock', IS_OPENING_STOCK_SQL],
  ['bought', 'true'],
];

/** The `Flow` of a row of `movements`. Each movement has exactly one, so the flows add up to the change in stock. */
export const MOVEMENT_FLOW_SQL = `case ${FLOW_CONDITIONS.map(([flow, condition]) => `when ${condition} then '${flow}'`).join(' ')} end`;
