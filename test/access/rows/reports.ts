import { REPORT_NAMES } from '@fti/domain/reports/definitions';
import { buildAdjust, buildIssue } from '../../support/commands';
import { applyMovement } from '../../support/movement-commands';
import { buildDelivery, createSentOrder } from '../../support/orders';
import { INTEGRATIONS, MANAGERS } from '../support/callers';

function createLoss(company) {
  return applyMovement(company, company.bin, buildAdjust(company.bin, -1, { reason: 'lost' }));
}

const reportRow = {
  allowed: MANAGERS,
  isolated: ['otherOrganization'],
  async build(company) {
    const [orderLine] = await createSentOrder(company, [company.bin], 4);
    await company.technician.pushCommands([buildDelivery(orderLine, 4), buildIssue(company.bin, 1)]);
    await createLoss(company);
    return { query: { from: '2027-03-01', to: '2027-03-01', location_id: company.vanId } };
  },
};

const downloadRow = {
  ...reportRow,
  allowed: INTEGRATIONS,
  isolated: ['otherOrganization', 'otherOrganizationKey'],
};

export const commands = {
  review_movement: {
    allowed: MANAGERS,
    build: async (company) => ({ movement_id: (await createLoss(company)).id, note: 'Left on site' }),
  },
};

export const routes = {
  ...Object.fromEntries(REPORT_NAMES.map((name) => [`GET /reports/${name}`, downloadRow])),
  ...Object.fromEntries(REPORT_NAMES.map((name) => [`GET /api/report-previews/${name}`, reportRow])),
  'GET /reports/movements': downloadRow,
  'GET /api/report-previews/movements': reportRow,
  'GET /api/investigation': reportRow,
  'GET /api/products/{id}/changes': {
    allowed: MANAGERS,
    isolated: ['otherOrganization'],
    async build({ manager, bin }) {
      await manager.pushCommands([
        { kind: 'update_product', product_id: bin.product_id, unit_cost: 7 },
        { kind: 'set_bin_levels', lines: [{ bin_id: bin.id, min_level: 1 }] },
      ]);
      return { params: { id: bin.product_id } };
    },
  },
  'GET /api/locations/{id}/usage': {
    allowed: MANAGERS,
    isolated: ['otherOrganization'],
    async build({ technician, bin, vanId }) {
      await technician.applyCommand(buildIssue(bin, 1));
      return { params: { id: vanId } };
    },
  },
};
