/** Transfers `qty` from `sourceBin` to Van 1 as the manager, and returns the inbound movement. */
export async function loadVan(organization, sourceBin, qty) {
  const client_id = await organization.manager.applyCommand({
    kind: 'transfer',
    to_location_id: organization.vanId,
    lines: [{ bin_id: sourceBin.id, qty }],
  });
  return (await organization.findRows('movements', { client_id, type: 'transfer_in' }))[0];
}

export function buildConfirmation({ id }) {
  return { kind: 'answer_handover', movement_id: id, lines: [] };
}

export function buildDispute({ id }, qty_received) {
  return { kind: 'answer_handover', movement_id: id, lines: [{ movement_id: id, qty_received }] };
}

export function buildSettlement({ id, answered_at }, settlement) {
  return { kind: 'settle_handover', handover_id: id, seen_answered_at: answered_at, settlement };
}
