import { MANAGERS, VAN_USERS } from '../support/callers';
import { createApprovedLine } from './orders';

async function buildPick(company) {
  const warehouse_id = await company.createLocation('Secret depot', [company.technician], 'warehouse');
  await company.createBin({ location_id: warehouse_id, product_id: company.bin.product_id, quantity: 50 });
  return {
    kind: 'pick_from_warehouse',
    warehouse_id,
    order_line_ids: [(await createApprovedLine(company)).id],
  };
}

/** Puts an order line on a pick list. Returns the `warehouseBin`, and a command `line` for 1 of its parts. */
async function createPick(company) {
  const command = await buildPick(company);
  await company.admin.applyCommand(command);
  const [warehouseBin] = await company.findRows('bins', { location_id: command.warehouse_id });
  const { id, qty_ordered } = await company.getRow('order_lines', command.order_line_ids[0]);
  return { warehouseBin, line: { order_line_id: id, qty: 1, seen_remaining_qty: qty_ordered } };
}

export const commands = {
  pick_from_warehouse: { allowed: MANAGERS, build: buildPick },
  release_pick_lines: {
    allowed: MANAGERS,
    build: async (company) => ({ lines: [(await createPick(company)).line] }),
  },
  // The technician is assigned to the warehouse.
  hand_over_order: {
    allowed: VAN_USERS,
    async build(company) {
      const { warehouseBin, line } = await createPick(company);
      const { order_id } = await company.getRow('order_lines', line.order_line_id);
      return { order_id, lines: [{ ...line, from_bin_id: warehouseBin.id }] };
    },
  },
};

export const routes = {
  'GET /api/locations/{id}/pick-list': {
    allowed: VAN_USERS,
    build: async (company) => ({ params: { id: (await createPick(company)).warehouseBin.location_id } }),
  },
};
