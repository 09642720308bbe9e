export function buildIssue(bin, qty, fields = {}) {
  return { kind: 'issue', property_id: null, lines: [{ bin_id: bin.id, qty }], ...fields };
}

export function buildAdjust(bin, qty_delta, fields = {}) {
  return { kind: 'adjust', bin_id: bin.id, qty_delta, reason: 'correction', ...fields };
}

export function buildCount(bin, counted, counted_at, fields = {}) {
  return {
    kind: 'count',
    location_id: bin.location_id,
    lines: [{ bin_id: bin.id, counted, system: bin.quantity, counted_at }],
    ...fields,
  };
}
