import { randomUUID } from 'node:crypto';
import { buildApproval, proposeRestock } from '../../support/orders';
import { MANAGERS } from '../support/callers';
import { createApprovedLine } from './orders';

function buildSupplier() {
  return {
    kind: 'create_supplier',
    supplier_id: randomUUID(),
    name: 'Secret supplier',
    email: 'orders@example.com',
  };
}

async function createSupplier({ admin }) {
  const command = buildSupplier();
  await admin.applyCommand(command);
  return command.supplier_id;
}

async function buildProductSupplier(company) {
  return {
    kind: 'set_product_suppliers',
    supplier_id: await createSupplier(company),
    lines: [{ product_id: company.bin.product_id, part_number: 'EL-12', pack_size: 5 }],
  };
}

async function buildPurchaseOrder(company) {
  const productSupplier = await buildProductSupplier(company);
  await company.admin.applyCommand(productSupplier);
  return {
    purchase_order_id: randomUUID(),
    supplier_id: productSupplier.supplier_id,
    order_line_ids: [(await createApprovedLine(company)).id],
  };
}

export async function createPurchaseOrder(company) {
  const command = { kind: 'create_purchase_order', ...(await buildPurchaseOrder(company)) };
  await company.admin.applyCommand(command);
  return command.purchase_order_id;
}

const purchaseOrderCommandRow = {
  allowed: MANAGERS,
  build: async (company) => ({ purchase_order_id: await createPurchaseOrder(company) }),
};
const purchaseOrderRouteRow = {
  allowed: MANAGERS,
  build: async (company) => ({ params: { id: await createPurchaseOrder(company) } }),
};

export const commands = {
  create_supplier: { allowed: MANAGERS, isolated: ['otherOrganization'], build: buildSupplier },
  update_supplier: {
    allowed: MANAGERS,
    build: async (company) => ({
      supplier_id: await createSupplier(company),
      name: 'Harbor Supply',
      email: 'sales@example.com',
    }),
  },
  set_product_suppliers: { allowed: MANAGERS, build: buildProductSupplier },
  approve_orders: {
    allowed: MANAGERS,
    build: async (company) => ({ orders: [buildApproval(await proposeRestock(company))] }),
  },
  create_purchase_order: { allowed: MANAGERS, build: buildPurchaseOrder },
  send_purchase_orders: {
    allowed: MANAGERS,
    build: async (company) => ({ purchase_orders: [await buildPurchaseOrder(company)] }),
  },
  cancel_purchase_order: purchaseOrderCommandRow,
  mark_purchase_order_sent: purchaseOrderCommandRow,
};

export const routes = {
  'GET /api/purchase-orders': {
    allowed: MANAGERS,
    isolated: ['otherOrganization'],
    build: (company) => createPurchaseOrder(company).then(() => ({})),
  },
  'GET /api/purchase-orders/{id}': purchaseOrderRouteRow,
  'GET /api/purchase-orders/{id}/file': {
    allowed: MANAGERS,
    build: async (company) => ({
      params: { id: await createPurchaseOrder(company) },
      query: { format: 'csv' },
    }),
  },
  'POST /api/purchase-orders/{id}/mail': purchaseOrderRouteRow,
};
