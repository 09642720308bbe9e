import { randomUUID } from 'node:crypto';
import { BLANK_PHOTO, uploadPhoto } from '../../support/receipts';
import { VAN_USERS } from '../support/callers';

async function createReceipt({ technician, vanId }) {
  const { receipt_id, photo_id } = (await uploadPhoto(technician, { location_id: vanId })).upload;
  return { receipt_id, photo_id };
}

const receiptRouteRow = {
  allowed: VAN_USERS,
  build: async (company) => ({ params: await createReceipt(company) }),
};

export const commands = {
  accept_receipt: {
    allowed: VAN_USERS,
    build: async (company) => ({
      receipt_id: (await createReceipt(company)).receipt_id,
      vendor_text: 'Supply Depot',
      lines: [
        {
          description: 'Elbow',
          qty: 2,
          unit_cost: 1.5,
          pack_quantity: 1,
          product_id: company.bin.product_id,
        },
      ],
    }),
  },
};

export const routes = {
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
  'GET /api/receipts/{receipt_id}': receiptRouteRow,
  'GET /api/receipts/{receipt_id}/photos/{photo_id}': receiptRouteRow,
};
