import { buildKit, createKit } from '../../support/kits';
import { MANAGERS, MEMBERS } from '../support/callers';

export const commands = {
  create_kit: { allowed: MEMBERS, build: ({ bin }) => buildKit(bin.product_id) },
  update_kit: {
    allowed: MANAGERS,
    build: async (company) => ({ ...(await createKit(company)), kind: 'update_kit', name: 'Renamed' }),
  },
  remove_kit: {
    allowed: MANAGERS,
    build: async (company) => ({ kit_id: (await createKit(company)).kit_id }),
  },
};
