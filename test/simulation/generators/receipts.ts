import { isOpenInvoice } from '@fti/domain/receipts/receipt';
import { getSupplierOrderId, isSentToSupplier } from '@fti/domain/receipts/supplier-orders';

const MANUAL_LINE = { description: 'Pipe strap', qty: 2, unit_cost: 0.5 };

function generateReviewedLine({ picker, random }, { description, qty, unit_cost }) {
  return {
    description,
    qty,
    unit_cost,
    pack_quantity: random.pickItem([1, 1, 5]),
    product_id: random.nextBoolean(0.7) ? picker.pickRow('products').id : null,
    accepted: random.nextBoolean(0.8),
    issued: random.nextBoolean(0.5),
  };
}

export const receiptGenerators = {
  accept_receipt: {
    weight: 5,
    generatePayload(context) {
      const { picker, random } = context;
      const receipt = picker.pickRow('receipts', (row) => row.status === 'review');
      const printedLines = picker
        .listRows('receipt_lines', (line) => line.photo_id === receipt.photo_id)
        .map((line) => ({ ...generateReviewedLine(context, line), printed_description: line.description }));
      return {
        receipt_id: receipt.id,
        shelf_code: picker.pickOptionalShelfCode(),
        property_id: random.nextBoolean(0.3) ? picker.pickRow('properties').id : null,
        reason: 'No parts on it',
        lines: [...printedLines, generateReviewedLine(context, MANUAL_LINE)],
      };
    },
    listStockChanges({ receipt_id, property_id, lines }, snapshot) {
      const { location_id } = snapshot.getRow('receipts', receipt_id);
      return lines
        .filter((line) => line.accepted)
        .flatMap(({ product_id, qty, pack_quantity, issued }) => {
          const purchase = { type: 'receipt_scan', location_id, product_id, qty_delta: qty * pack_quantity };
          const issue = { ...purchase, type: 'issue', qty_delta: -purchase.qty_delta };
          return property_id && issued ? [purchase, issue] : [purchase];
        });
    },
  },
  attach_document: {
    weight: 2,
    generatePayload(context) {
      const { picker, random } = context;
      const order = picker.pickRow('orders', isSentToSupplier);
      return {
        receipt_id: picker.pickRow('receipts', (row) => row.status === 'review').id,
        document_kind: random.pickItem(['invoice', 'invoice', 'invoice', 'packing_slip', 'credit_memo']),
        supplier_order_id: getSupplierOrderId(order),
        lines: [generateReviewedLine(context, MANUAL_LINE)],
      };
    },
  },
  decide_invoice: {
    generatePayload: ({ picker }) => ({
      receipt_id: picker.pickRow('receipts', isOpenInvoice).id,
      status: 'disputed',
    }),
  },
  resolve_cost_differences: {
    generatePayload: ({ picker, random }) => ({
      receipt_line_ids: [picker.pickRow('receipt_lines', (line) => line.accepted).id],
      resolution: random.pickItem(['update', 'dismiss']),
    }),
  },
  issue_receipt: {
    generatePayload({ picker, snapshot }) {
      const isIssuable = (line) =>
        line.accepted && snapshot.getRow('receipts', line.receipt_id)?.property_id === null;
      const line = picker.pickRow('receipt_lines', isIssuable);
      return {
        receipt_id: line.receipt_id,
        property_id: picker.pickRow('properties').id,
        lines: [{ receipt_line_id: line.id, qty: picker.pickQuantity(line.qty * line.pack_quantity) }],
      };
    },
    listStockChanges: ({ lines }, snapshot) =>
      lines.map(({ receipt_line_id, qty }) => {
        const { location_id } = snapshot.getRow('receipt_lines', receipt_line_id);
        // Another acceptance may win, and match the line to another product.
        return { type: 'issue', location_id, product_id: null, qty_delta: -qty };
      }),
  },
  set_receipt_vendor: {
    generatePayload: ({ picker, random }) => ({
      receipt_id: picker.pickRow('receipts', (receipt) => receipt.status === 'accepted').id,
      vendor_text: random.pickItem(['Supply Depot', null]),
    }),
  },
  resolve_receipt_flag: {
    generatePayload({ picker }) {
      const { id, flags } = picker.pickRow('receipts', (receipt) => receipt.flags.length > 0);
      return { receipt_id: id, other_id: flags[0].other_id, is_same_purchase: false };
    },
  },
};
