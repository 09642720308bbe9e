function isHandedOver(snapshot, movement) {
  const { memberId } = snapshot.actor;
  return (
    movement.type === 'transfer_in' &&
    movement.member_id !== memberId &&
    movement.paired_location_id &&
    movement.paired_location_id !== movement.location_id &&
    !movement.reverses_movement_id &&
    snapshot.getRow('locations', movement.location_id)?.assigned_member_ids.includes(memberId)
  );
}

export const requestGenerators = {
  request_part: {
    weight: 3,
    generatePayload: ({ picker, random }) => ({
      location_id: picker.pickRow('locations').id,
      product_id: picker.pickRow('products').id,
      qty: picker.pickQuantity(),
      job_number: random.nextBoolean(0.5) ? picker.pickName('Job') : null,
      is_urgent: random.nextBoolean(0.5),
    }),
  },
  close_request: {
    generatePayload({ picker, snapshot }) {
      const line = picker.pickRow('order_lines', (row) => row.closed_at === null && row.requests?.length > 0);
      return {
        request_id: picker.pickCandidate(line.requests).id,
        location_id: line.location_id,
        product_id: line.product_id,
        outcome: snapshot.actor.role === 'manager' ? 'declined' : 'cancelled',
      };
    },
  },
  answer_handover: {
    weight: 3,
    generatePayload({ picker, random, snapshot }) {
      const { id, qty_delta } = picker.pickRow('movements', (row) => isHandedOver(snapshot, row));
      const qty_received = random.pickItem([0, 0, picker.pickQuantity(qty_delta)]);
      return { movement_id: id, lines: random.nextBoolean(0.8) ? [{ movement_id: id, qty_received }] : [] };
    },
  },
  settle_handover: {
    weight: 3,
    generatePayload({ picker, random }) {
      const { id, answered_at } = picker.pickRow('handover_answers', (row) => row.closed_at === null);
      const settlement = random.pickItem(['never_left', 'lost', 'arrived']);
      return { handover_id: id, seen_answered_at: answered_at, settlement };
    },
  },
};
