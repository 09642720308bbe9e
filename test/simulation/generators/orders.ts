import { sumQuantities } from '@fti/domain/primitives/quantity';

function pickOrder(picker, ...statuses) {
  return picker.pickRow('orders', (order) => statuses.includes(order.status));
}

function pickExternalOrder(picker) {
  return picker.pickRow('orders', (order) => order.source === 'external' && order.status === 'sent');
}

function pickProposedBinId(picker) {
  const order = pickOrder(picker, 'proposed');
  return picker.pickRow('order_lines', (line) => line.order_id === order.id && !line.removed).bin_id;
}

export function getOpenQuantity(line) {
  return line.removed ? 0 : sumQuantities([line.qty_ordered, -line.qty_received, -line.qty_written_off]);
}

export function pickOpenLines(picker, order) {
  return picker.pickRows('order_lines', (line) => line.order_id === order.id && getOpenQuantity(line) > 0);
}

export function isUnplacedOrder(order) {
  return order.status === 'approved' && !order.purchase_order_id && !order.warehouse_id;
}

function buildApproval(picker, order) {
  const lines = picker.listRows('order_lines', (line) => line.order_id === order.id && !line.removed);
  return { order_id: order.id, lines: lines.map((line) => ({ bin_id: line.bin_id, qty: line.qty_ordered })) };
}

function generateDeliveryLine({ picker, random }, line) {
  const openQuantity = getOpenQuantity(line);
  return {
    order_line_id: line.id,
    ...random.pickItem([
      { qty: picker.pickQuantity(openQuantity) },
      { qty: openQuantity },
      { qty: openQuantity, surplus_qty: 1 },
      { qty: 0, write_off_reason: 'short shipped' },
    ]),
  };
}

export const orderGenerators = {
  propose_restock: { generatePayload: ({ picker }) => ({ location_id: picker.pickRow('locations').id }) },
  add_proposal_line: {
    generatePayload: ({ picker }) => ({
      location_id: picker.pickRow('locations').id,
      product_id: picker.pickRow('products').id,
      code: picker.pickOptionalShelfCode(),
      qty: picker.pickQuantity(),
    }),
  },
  edit_proposal_line: {
    generatePayload: ({ picker }) => ({ bin_id: pickProposedBinId(picker), qty: picker.pickQuantity() }),
  },
  remove_proposal_line: { generatePayload: ({ picker }) => ({ bin_id: pickProposedBinId(picker) }) },
  revise_order_lines: {
    generatePayload({ picker, random, snapshot }) {
      const order = picker.pickRow('orders', (row) => row.status === 'proposed' || isUnplacedOrder(row));
      const lines = pickOpenLines(picker, order).map(({ id, bin_id }) => {
        const { quantity, min_level, max_level } = snapshot.getRow('bins', bin_id);
        const qty = random.pickItem([0, picker.pickQuantity()]);
        return { order_line_id: id, bin_id, qty, supply_qty: quantity, min_level, max_level };
      });
      return { lines };
    },
  },
  approve_order: {
    weight: 3,
    generatePayload: ({ picker }) => buildApproval(picker, pickOrder(picker, 'proposed')),
  },
  approve_orders: {
    weight: 3,
    generatePayload: ({ picker }) => ({
      orders: picker
        .pickRows('orders', (order) => order.status === 'proposed')
        .map((order) => buildApproval(picker, order)),
    }),
  },
  reject_order: {
    generatePayload: ({ picker }) => ({ order_id: pickOrder(picker, 'proposed', 'approved').id }),
  },
  mark_order_sent: {
    weight: 3,
    generatePayload: ({ picker, random }) => ({
      order_id: picker.pickRow('orders', isUnplacedOrder).id,
      rounds_up_to_packs: random.nextBoolean(0.3),
    }),
  },
  create_external_order: {
    weight: 2,
    generatePayload: ({ picker, random }) => ({
      order_id: random.nextId(),
      location_id: picker.pickRow('locations').id,
      lines: picker.pickRows('products').map(({ id }) => ({ product_id: id, qty: picker.pickQuantity() })),
    }),
  },
  edit_external_order: {
    weight: 2,
    generatePayload({ picker, random }) {
      const order = pickExternalOrder(picker);
      const [line] = pickOpenLines(picker, order);
      return {
        order_id: order.id,
        ...random.pickItem([
          { reference: 'PO 78' },
          { changed_lines: [{ order_line_id: line.id, qty: random.pickItem([0, picker.pickQuantity()]) }] },
          { added_lines: [{ product_id: picker.pickRow('products').id, qty: picker.pickQuantity() }] },
        ]),
      };
    },
  },
  cancel_external_order: { generatePayload: ({ picker }) => ({ order_id: pickExternalOrder(picker).id }) },
  receive_order: {
    weight: 5,
    generatePayload(context) {
      const { picker } = context;
      const order = pickOrder(picker, 'sent', 'partially_received');
      const lines = pickOpenLines(picker, order);
      return {
        order_id: order.id,
        lines: lines.map((line) => generateDeliveryLine(context, line)),
        already_counted_line_ids: picker.pickAlreadyCountedLineIds(lines.map((line) => line.bin_id)),
      };
    },
    listStockChanges: ({ lines }, snapshot) =>
      lines.flatMap(({ order_line_id, qty, surplus_qty = 0 }) => {
        const { bin_id } = snapshot.getRow('order_lines', order_line_id);
        return [
          { type: 'receive', bin_id, qty_delta: qty },
          { type: 'adjust', bin_id, qty_delta: surplus_qty },
        ].filter((change) => change.qty_delta > 0);
      }),
  },
};
