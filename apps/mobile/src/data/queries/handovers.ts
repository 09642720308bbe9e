import { getUnreversedQuantity } from '@fti/domain/commands/corrections/opposite-movement';
import {
  deriveHandoverId,
  isHandoverMovement,
  type HandoverMovement,
} from '@fti/domain/commands/handovers/handover-lines';
import { groupByKey } from '@fti/domain/primitives/group-by-key';
import { sumQuantities } from '@fti/domain/primitives/quantity';
import { compareText } from '@fti/domain/primitives/text';
import { compareTimestamps } from '@fti/domain/primitives/time';
import { describeProduct } from '@fti/domain/rows/descriptions';
import type { HandoverAnswer } from '@fti/domain/rows/handovers';
import type { Location } from '@fti/domain/rows/locations';
import type { Snapshot } from '../replica/snapshot';
import { isAssignedLocation, listLocations } from './locations';

/** One part. It has several movements if it came from several shelves, or for several orders. */
export interface HandoverLine {
  /** The first of `movements`. */
  movement_id: string;
  product_id: string;
  /** What no reversal has taken back. */
  qty: number;
  movements: { id: string; qty: number }[];
}

/** The stock that one command of another member moved into one of the member's locations. */
export interface Handover {
  id: string;
  /** One of its movements, for the sender, the locations and the time. */
  movement: HandoverMovement;
  /** By product name. */
  lines: HandoverLine[];
  answer: HandoverAnswer | undefined;
}

function listLines(snapshot: Snapshot, movements: HandoverMovement[]): HandoverLine[] {
  const unreversedMovements = movements
    .map((movement) => ({ ...movement, qty: getUnreversedQuantity(snapshot, movement) }))
    .filter(({ qty }) => qty > 0)
    .sort((left, right) => compareText(left.id, right.id));
  return groupByKey(unreversedMovements, ({ product_id }) => product_id)
    .map((group) => ({
      movement_id: group[0].id,
      product_id: group[0].product_id,
      qty: sumQuantities(group.map(({ qty }) => qty)),
      movements: group,
    }))
    .sort((left, right) =>
      compareText(describeProduct(snapshot, left.product_id), describeProduct(snapshot, right.product_id)),
    );
}

/** Stock that came before a van changed hands was handed to somebody else. */
function listLocationHandovers(snapshot: Snapshot, { id, changed_hands_at }: Location): Handover[] {
  const movements = snapshot
    .findRows('movements', { location_id: id, type: 'transfer_in' })
    .filter(isHandoverMovement)
    .filter(
      ({ member_id, occurred_at }) =>
        member_id !== snapshot.actor.memberId && occurred_at >= (changed_hands_at ?? ''),
    );
  return groupByKey(movements, ({ client_id }) => client_id).map((group) => {
    const handoverId = deriveHandoverId(group[0]);
    const answer = snapshot.getRow('handover_answers', handoverId);
    return { id: handoverId, movement: group[0], lines: listLines(snapshot, group), answer };
  });
}

/** Returns the handovers to the member that still hold stock, newest first. Drop-offs at a warehouse are not among them. */
export function listHandovers(snapshot: Snapshot): Handover[] {
  return listLocations(snapshot)
    .filter(({ id, kind }) => kind !== 'warehouse' && isAssignedLocation(snapshot, id))
    .flatMap((location) => listLocationHandovers(snapshot, location))
    .filter(({ lines }) => lines.length > 0)
    .sort((left, right) => compareTimestamps(right.movement.occurred_at, left.movement.occurred_at));
}

/** Returns the answers that named missing parts. */
export function listDisputes(snapshot: Snapshot): HandoverAnswer[] {
  return snapshot.listRows('handover_answers').filter(({ missing_lines }) => missing_lines.length > 0);
}
