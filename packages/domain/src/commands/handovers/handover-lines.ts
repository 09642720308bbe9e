import { deriveId } from '../../primitives/ids';
import { subtractQuantities } from '../../primitives/quantity';
import type { RowReader } from '../../rows/row-store';
import type { Movement } from '../../rows/stock';
import { getUnreversedQuantity } from '../corrections/opposite-movement';

export type HandoverMovement = Movement & { paired_location_id: string };

/** Whether `movement` brought stock from another location. A reversal only corrects the books, so it is none. */
export function isHandoverMovement(movement: Movement): movement is HandoverMovement {
  const { type, location_id, paired_location_id, reverses_movement_id } = movement;
  const hasOtherSource = Boolean(paired_location_id) && paired_location_id !== location_id;
  return type === 'transfer_in' && hasOtherSource && reverses_movement_id === null;
}

/** A handover is all that one command moved into one location. */
export function deriveHandoverId({ client_id, location_id }: Movement): string {
  return deriveId('handover', client_id, location_id);
}

/** Returns how much more the books hold of `movement` than the technician received. */
export function calculateMissingQuantity(
  rows: RowReader,
  movement: Movement,
  receivedQuantity: number,
): number {
  return Math.max(subtractQuantities(getUnreversedQuantity(rows, movement), receivedQuantity), 0);
}
