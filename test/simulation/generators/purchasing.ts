import { getOpenQuantity, isUnplacedOrder, pickOpenLines } from './orders';

function pickUnsentPurchaseOrder({ picker }) {
  return { purchase_order_id: picker.pickRow('purchase_orders', (row) => row.status === 'unsent').id };
}

/** Returns an order on a pick list, and one of its open lines. */
function pickWarehouseLine(picker) {
  const order = picker.pickRow('orders', (row) => row.warehouse_id && row.closed_at === null);
  return { order, line: pickOpenLines(picker, order)[0] };
}

function generatePurchaseOrder({ picker, random, snapshot }) {
  const getSupplierId = (line) => snapshot.getRow('product_suppliers', line.product_id)?.supplier_id;
  const lines = pickOpenLines(picker, picker.pickRow('orders', isUnplacedOrder));
  const supplier_id = getSupplierId(picker.pickCandidate(lines.filter(getSupplierId)));
  return {
    purchase_order_id: random.nextId(),
    supplier_id,
    rounds_up_to_packs: random.pickItem([true, false]),
    order_line_ids: lines.filter((line) => getSupplierId(line) === supplier_id).map((line) => line.id),
  };
}

export const purchasingGenerators = {
  create_purchase_order: { weight: 6, generatePayload: generatePurchaseOrder },
  send_purchase_orders: {
    weight: 3,
    generatePayload: (context) => ({ purchase_orders: [generatePurchaseOrder(context)] }),
  },
  mark_purchase_order_sent: {
    generatePayload: pickUnsentPurchaseOrder,
  },
  cancel_purchase_order: {
    generatePayload: pickUnsentPurchaseOrder,
  },
  pick_from_warehouse: {
    weight: 6,
    generatePayload({ picker }) {
      const warehouse = picker.pickRow('locations', (row) => row.kind === 'warehouse' && !row.archived);
      const order = picker.pickRow(
        'orders',
        (row) => isUnplacedOrder(row) && row.location_id !== warehouse.id,
      );
      return {
        warehouse_id: warehouse.id,
        order_line_ids: pickOpenLines(picker, order).map((line) => line.id),
      };
    },
  },
  hand_over_order: {
    weight: 6,
    generatePayload({ picker, snapshot }) {
      const findSourceBin = ({ location_id, product_id }) =>
        snapshot.findRows('bins', { location_id, product_id }).find((bin) => bin.quantity > 0);
      const firstLine = picker.pickRow('pick_lines', (line) => line.qty > 0 && findSourceBin(line));
      const { location_id, recipient_id, order_id } = firstLine;
      const otherOrderLine = snapshot
        .findRows('pick_lines', { location_id, recipient_id })
        .find((line) => line.order_id !== order_id && line.qty > 0 && findSourceBin(line));
      const lines = [firstLine, otherOrderLine ?? []].flat().map((line) => {
        const sourceBin = picker.pickRow(
          'bins',
          (bin) => bin.location_id === location_id && bin.product_id === line.product_id && bin.quantity > 0,
        );
        const qty = picker.pickQuantity(Math.min(line.qty, sourceBin.quantity));
        return {
          order_line_id: line.order_line_id,
          from_bin_id: sourceBin.id,
          qty,
          seen_remaining_qty: line.qty,
        };
      });
      return { order_id, lines };
    },
    listStockChanges: ({ lines }, snapshot) =>
      lines.flatMap(({ order_line_id, from_bin_id, qty }) => {
        // A clerk's phone has no bins of the recipient.
        const [{ recipient_id, product_id }] = snapshot.findRows('pick_lines', { order_line_id });
        return [
          { type: 'transfer_out', bin_id: from_bin_id, qty_delta: -qty },
          { type: 'transfer_in', location_id: recipient_id, product_id, qty_delta: qty },
        ];
      }),
  },
  release_pick_lines: {
    generatePayload({ picker }) {
      const { line } = pickWarehouseLine(picker);
      const seen_remaining_qty = getOpenQuantity(line);
      return {
        lines: [{ order_line_id: line.id, qty: picker.pickQuantity(seen_remaining_qty), seen_remaining_qty }],
      };
    },
  },
};
