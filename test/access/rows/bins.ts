import { MANAGERS, VAN_USERS } from '../support/callers';

export const commands = {
  add_bin: {
    allowed: VAN_USERS,
    build: ({ vanId, bin }) => ({ location_id: vanId, product_id: bin.product_id, code: 'B' }),
  },
  archive_bin: {
    allowed: MANAGERS,
    build: async (company) => ({ bin_id: (await company.createBin({ quantity: 0 })).id, archived: true }),
  },
  move_bin: { allowed: MANAGERS, build: ({ bin }) => ({ bin_id: bin.id, code: 'B' }) },
  set_bin_levels: {
    allowed: MANAGERS,
    build: ({ bin }) => ({ lines: [{ bin_id: bin.id, min_level: 1, max_level: 4 }] }),
  },
  set_bins: {
    allowed: MANAGERS,
    build: ({ vanId, bin }) => ({
      location_id: vanId,
      lines: [{ product_id: bin.product_id, code: 'B', min_level: 1, max_level: 4, opening_qty: 2 }],
    }),
  },
};
