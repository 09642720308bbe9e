import { randomUUID } from 'node:crypto';
import { createSentOrder } from '../../support/orders';
import { BLANK_PHOTO, createPdf, uploadPhoto } from '../../support/receipts';
import { MANAGERS, VAN_USERS } from '../support/callers';

async function createReceipt({ technician, vanId }, photo) {
  const { receipt_id, photo_id } = (await uploadPhoto(technician, { location_id: vanId, photo })).upload;
  return { receipt_id, photo_id };
}

const receiptRouteRow = {
  allowed: VAN_USERS,
  build: async (company) => ({ params: await createReceipt(company) }),
};

/** Returns the payload that accepts a new receipt. All of them look alike. */
async function buildAcceptance(company) {
  return {
    receipt_id: (await createReceipt(company)).receipt_id,
    vendor_text: 'Supply Depot',
    lines: [
      { description: 'Elbow', qty: 2, unit_cost: 1.5, pack_quantity: 1, product_id: company.bin.product_id },
    ],
  };
}

async function createAcceptedReceipt(company) {
  const payload = await buildAcceptance(company);
  await company.technician.applyCommand({ kind: 'accept_receipt', ...payload });
  return company.getRow('receipts', payload.receipt_id);
}

async function buildAttachment(company) {
  const [{ order_id }] = await createSentOrder(company, [company.bin], 2);
  return { ...(await buildAcceptance(company)), document_kind: 'invoice', supplier_order_id: order_id };
}

async function createAttachedInvoice(company) {
  const payload = await buildAttachment(company);
  await company.technician.applyCommand({ kind: 'attach_document', ...payload });
  return payload;
}

export const commands = {
  attach_document: { allowed: VAN_USERS, build: buildAttachment },
  decide_invoice: {
    allowed: MANAGERS,
    build: async (company) => ({
      receipt_id: (await createAttachedInvoice(company)).receipt_id,
      status: 'accepted',
    }),
  },
  resolve_cost_differences: {
    allowed: MANAGERS,
    async build(company) {
      const lines = await company.findRows('receipt_lines', {
        receipt_id: (await createAcceptedReceipt(company)).id,
      });
      return { receipt_line_ids: lines.map(({ id }) => id), resolution: 'update' };
    },
  },
  accept_receipt: { allowed: VAN_USERS, build: buildAcceptance },
  issue_receipt: {
    allowed: VAN_USERS,
    async build(company) {
      const { id: receipt_id } = await createAcceptedReceipt(company);
      const lines = await company.findRows('receipt_lines', { receipt_id });
      return {
        receipt_id,
        property_id: await company.createProperty('Unit 7'),
        lines: lines.map(({ id, qty }) => ({ receipt_line_id: id, qty })),
      };
    },
  },
  set_receipt_vendor: {
    allowed: VAN_USERS,
    build: async (company) => ({
      receipt_id: (await createAcceptedReceipt(company)).id,
      vendor_text: 'Supply Depot',
    }),
  },
  resolve_receipt_flag: {
    allowed: MANAGERS,
    async build(company) {
      await createAcceptedReceipt(company);
      const { id, flags } = await createAcceptedReceipt(company);
      return { receipt_id: id, other_id: flags[0].other_id, is_same_purchase: true };
    },
  },
};

export const routes = {
  'GET /api/invoices': {
    allowed: MANAGERS,
    isolated: ['otherOrganization'],
    build: (company) => createAttachedInvoice(company).then(() => ({})),
  },
  'GET /api/supplier-orders/{id}': {
    allowed: MANAGERS,
    isolated: ['otherOrganization'],
    build: async (company) => ({ params: { id: (await createAttachedInvoice(company)).supplier_order_id } }),
  },
  'POST /receipts/upload': {
    allowed: VAN_USERS,
    build({ vanId }) {
      const body = new FormData();
      body.append('receipt_id', randomUUID());
      body.append('location_id', vanId);
      body.append('photo', new Blob([BLANK_PHOTO]), 'receipt.jpg');
      return { body };
    },
  },
  'POST /receipts/upload/chunks': {
    allowed: VAN_USERS,
    build: ({ vanId }) => ({
      query: { receipt_id: randomUUID(), location_id: vanId, size: BLANK_PHOTO.length, offset: 0 },
      body: BLANK_PHOTO,
    }),
  },
  'GET /api/receipts/{receipt_id}': receiptRouteRow,
  'GET /api/receipts/{receipt_id}/photos/{photo_id}': receiptRouteRow,
  'GET /api/receipts/{receipt_id}/photos/{photo_id}/pdf': {
    allowed: VAN_USERS,
    build: async (company) => ({ params: await createReceipt(company, await createPdf()) }),
  },
};
