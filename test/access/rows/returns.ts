import { buildCredit, buildReturn, buildReturnLoss, buildWarrantyReturn } from '../../support/returns';
import { MANAGERS, VAN_USERS } from '../support/callers';

function createReturn({ technician, bin }) {
  return technician.applyCommand(buildReturn(bin, 2, { note: 'Secret note' }));
}

export const commands = {
  return_to_supplier: { allowed: VAN_USERS, build: ({ bin }) => buildReturn(bin, 1) },
  return_under_warranty: { allowed: VAN_USERS, build: ({ bin }) => buildWarrantyReturn(bin, 1) },
  undo_return: { allowed: VAN_USERS, build: async (company) => ({ return_id: await createReturn(company) }) },
  update_return: {
    allowed: MANAGERS,
    build: async (company) => ({
      return_id: await createReturn(company),
      supplier_id: null,
      return_number: 'R1',
    }),
  },
  credit_return: { allowed: MANAGERS, build: async (company) => buildCredit(await createReturn(company), 1) },
  correct_return_credit: {
    allowed: MANAGERS,
    async build(company) {
      const return_id = await createReturn(company);
      return {
        return_id,
        credit_id: await company.manager.applyCommand(buildCredit(return_id, 1)),
        amount: 2,
      };
    },
  },
  record_return_loss: {
    allowed: MANAGERS,
    build: async (company) => buildReturnLoss(await createReturn(company)),
  },
  reopen_return: {
    allowed: MANAGERS,
    async build(company) {
      const return_id = await createReturn(company);
      await company.manager.applyCommand(buildReturnLoss(return_id));
      return { return_id };
    },
  },
};

export const routes = {
  'GET /api/returns/{id}': {
    allowed: VAN_USERS,
    isolated: ['otherOrganization', 'otherTechnician'],
    build: async (company) => ({ params: { id: await createReturn(company) } }),
  },
};
