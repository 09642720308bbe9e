import { randomUUID } from 'node:crypto';
import {
  buildApproval,
  buildDelivery,
  buildProposal,
  createSentOrder,
  proposeRestock,
} from '../../support/orders';
import { MANAGERS, VAN_USERS } from '../support/callers';

async function createProposalLine(company) {
  return (await proposeRestock(company)).lines[0];
}

export async function createApprovedLine(company) {
  const order = await proposeRestock(company);
  await company.admin.applyCommand(buildApproval(order));
  return order.lines[0];
}

export const commands = {
  propose_restock: { allowed: VAN_USERS, build: ({ vanId }) => buildProposal(vanId) },
  add_proposal_line: {
    allowed: VAN_USERS,
    build: ({ vanId, bin }) => ({ location_id: vanId, product_id: bin.product_id, qty: 4 }),
  },
  edit_proposal_line: {
    allowed: VAN_USERS,
    build: async (company) => ({ bin_id: (await createProposalLine(company)).bin_id, qty: 3 }),
  },
  remove_proposal_line: {
    allowed: VAN_USERS,
    build: async (company) => ({ bin_id: (await createProposalLine(company)).bin_id }),
  },
  revise_order_lines: {
    allowed: VAN_USERS,
    async build(company) {
      const { id, bin_id } = await createProposalLine(company);
      return { lines: [{ order_line_id: id, bin_id, qty: 3, supply_qty: 2, min_level: 3, max_level: 5 }] };
    },
  },
  approve_order: {
    allowed: MANAGERS,
    build: async (company) => buildApproval(await proposeRestock(company)),
  },
  reject_order: {
    allowed: MANAGERS,
    build: async (company) => ({ order_id: (await proposeRestock(company)).id, reason: 'Not needed' }),
  },
  mark_order_sent: {
    allowed: MANAGERS,
    build: async (company) => ({
      order_id: (await createApprovedLine(company)).order_id,
      reference: 'PO 12',
    }),
  },
  create_external_order: {
    allowed: MANAGERS,
    build: ({ vanId, bin }) => ({
      order_id: randomUUID(),
      location_id: vanId,
      lines: [{ product_id: bin.product_id, qty: 4 }],
    }),
  },
  edit_external_order: {
    allowed: MANAGERS,
    async build(company) {
      const [{ id, order_id }] = await createSentOrder(company, [company.bin], 80);
      return { order_id, changed_lines: [{ order_line_id: id, qty: 8 }] };
    },
  },
  cancel_external_order: {
    allowed: MANAGERS,
    build: async (company) => ({ order_id: (await createSentOrder(company, [company.bin], 80))[0].order_id }),
  },
  receive_order: {
    allowed: VAN_USERS,
    build: async (company) => buildDelivery((await createSentOrder(company, [company.bin], 4))[0], 1),
  },
};

export const routes = {
  'GET /api/orders/{id}': {
    allowed: VAN_USERS,
    build: async (company) => ({ params: { id: (await proposeRestock(company)).id } }),
  },
  'GET /api/past-orders': {
    allowed: VAN_USERS,
    isolated: ['otherOrganization', 'otherTechnician'],
    async build(company) {
      const [line] = await createSentOrder(company, [company.bin], 4);
      await company.admin.applyCommand(buildDelivery(line, 4));
      return { query: { location_id: company.vanId, q: 'PO 77' } };
    },
  },
};
