import { getLineUnitCost } from '../orders/order-lines';
import { isOpenRequest, listPartRequests, type PartRequest } from '../orders/part-requests';
import { calculateValue, sumValues } from '../primitives/money';
import { addDuration, type Timestamp } from '../primitives/time';
import type { HandoverAnswer } from '../rows/handovers';
import type { AttentionItem, FleetRows } from './attention-item';

/** A part that is with its supplier may still come too late for the day that it was needed, but for no other. */
function needsManager(request: PartRequest, now: Timestamp): boolean {
  if (!request.is_urgent || !isOpenRequest(request)) return false;
  return request.stage !== 'on_the_way' || now < addDuration(request.received_at, { days: 1 });
}

export function listUrgentRequestItems(rows: FleetRows, now: Timestamp): AttentionItem[] {
  return listPartRequests(rows, rows.listRows('order_lines'))
    .filter((request) => needsManager(request, now))
    .map(({ id, line, openQuantity, requested_at }) => ({
      kind: 'urgent_request',
      recordId: id,
      recordCount: 1,
      value: calculateValue(openQuantity, getLineUnitCost(rows, line)).toNumber(),
      locationId: line.location_id,
      since: requested_at,
    }));
}

export function calculateMissingValue({ missing_lines }: HandoverAnswer): number {
  return sumValues(missing_lines.map((line) => calculateValue(line.qty_missing, line.unit_cost))).toNumber();
}

export function listDisputeItems(rows: FleetRows): AttentionItem[] {
  return rows
    .listRows('handover_answers')
    .filter((answer) => answer.closed_at === null)
    .map((answer) => ({
      kind: 'disputed_handover',
      recordId: answer.id,
      recordCount: 1,
      value: calculateMissingValue(answer),
      locationId: answer.location_id,
      since: answer.answered_at,
    }));
}
