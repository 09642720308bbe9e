import { randomUUID } from 'node:crypto';

/** A proposal for this bin is 8. */
export const LOW_BIN = { quantity: 2, min_level: 3, max_level: 10 };

export function buildProposal(locationId) {
  return { kind: 'propose_restock', location_id: locationId };
}

export function buildApproval({ id, lines }) {
  return {
    kind: 'approve_order',
    order_id: id,
    lines: lines.map((line) => ({ bin_id: line.bin_id, qty: line.qty_ordered })),
  };
}

export function buildDelivery(line, qty, lineFields = {}) {
  return {
    kind: 'receive_order',
    order_id: line.order_id,
    lines: [{ order_line_id: line.id, qty, ...lineFields }],
  };
}

/** Returns the first order that matches `filter`, with its `lines`. */
export async function findOrder(organization, filter) {
  const [order] = await organization.findRows('orders', filter);
  return (
    order && {
      ...order,
      lines: await organization.findRows('order_lines', { order_id: order.id, removed: false }),
    }
  );
}

/** Returns the lines of orders that are neither closed nor rejected. */
export async function listActiveLines(organization) {
  return (await organization.findRows('order_lines')).filter((line) => line.closed_at === null);
}

/** Proposes a restock of Van 1 as its technician, and returns the proposal. */
export async function proposeRestock(organization) {
  await organization.technician.applyCommand(buildProposal(organization.vanId));
  return findOrder(organization, { location_id: organization.vanId, status: 'proposed' });
}

/** Enters an external order of `qty` for each of `bins`, and returns its lines in the same order. */
export async function createSentOrder(organization, bins, qty, reference = 'PO 77') {
  const id = randomUUID();
  await organization.manager.applyCommand({
    kind: 'create_external_order',
    order_id: id,
    location_id: bins[0].location_id,
    reference,
    lines: bins.map(({ product_id, code }) => ({ product_id, code, qty })),
  });
  const { lines } = await findOrder(organization, { id });
  return bins.map((bin) => lines.find((line) => line.bin_id === bin.id));
}
