import { subtractQuantities, sumQuantities } from '@fti/domain/primitives/quantity';

const REVERSIBLE_TYPES = ['adjust', 'receive', 'receipt_scan', 'transfer_out', 'transfer_in'];
const OPPOSITE_TRANSFER_TYPES = { transfer_out: 'transfer_in', transfer_in: 'transfer_out' };

function getRemainingQuantity(snapshot, movement) {
  const opposites = snapshot.findRows('movements', { reverses_movement_id: movement.id });
  return Math.abs(sumQuantities([movement, ...opposites].map((row) => row.qty_delta)));
}

function isReversible(movement) {
  return (
    movement.synced &&
    REVERSIBLE_TYPES.includes(movement.type) &&
    !movement.reverses_movement_id &&
    !movement.count_line_id
  );
}

function listReversalChanges({ movement_id, qty }, snapshot) {
  const original = snapshot.getRow('movements', movement_id);
  const { type, bin_id, product_id, paired_location_id } = original;
  const qty_delta = original.qty_delta > 0 ? -qty : qty;
  if (!original.transfer_group) return [{ type, bin_id, qty_delta }];
  return [
    { type: OPPOSITE_TRANSFER_TYPES[type], bin_id, qty_delta },
    { type, location_id: paired_location_id, product_id, qty_delta: -qty_delta },
  ];
}

export const correctionGenerators = {
  correct_issue: {
    weight: 3,
    generatePayload({ picker, random, snapshot }) {
      const movement = picker.pickRow('movements', (row) => row.type === 'issue' && row.qty_delta < 0);
      const issuedQuantity = getRemainingQuantity(snapshot, movement);
      const qty = subtractQuantities(issuedQuantity, picker.pickQuantity(issuedQuantity));
      return {
        issue_id: movement.issue_id,
        property_id: random.nextBoolean(0.3) ? picker.pickRow('properties').id : undefined,
        job_number: random.nextBoolean(0.3) ? random.pickItem([picker.pickJobNumber(), null]) : undefined,
        lines: [{ movement_id: movement.id, qty }],
        added_serial_numbers: random.nextBoolean(0.2) ? picker.pickSerialEntries(movement.product_id) : [],
        removed_serial_numbers: picker.pickSerialEntries(movement.product_id),
        already_counted_line_ids: picker.pickAlreadyCountedLineIds([movement.bin_id]),
      };
    },
  },
  reverse_movement: {
    weight: 5,
    generatePayload({ picker, random, snapshot }) {
      const movement = picker.pickRow('movements', isReversible);
      const remainingQuantity = getRemainingQuantity(snapshot, movement);
      return {
        movement_id: movement.id,
        qty: picker.pickQuantity(remainingQuantity),
        seen_qty: remainingQuantity,
        reason: movement.qty_delta > 0 && random.nextBoolean(0.3) ? 'returned to supplier' : 'mistake',
        already_counted_line_ids: picker.pickAlreadyCountedLineIds([movement.bin_id]),
      };
    },
    listStockChanges: listReversalChanges,
  },
  undo_transfer: {
    generatePayload({ picker, snapshot }) {
      const { id, client_id } = picker.pickRow(
        'movements',
        (row) =>
          row.type === 'transfer_out' &&
          row.member_id === snapshot.actor.memberId &&
          !row.reason &&
          !row.order_line_id &&
          snapshot.getRow('locations', row.paired_location_id),
      );
      return { transfer_id: client_id, movement_ids: [id] };
    },
  },
};
