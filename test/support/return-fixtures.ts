import { sumCreditsOwed } from '@fti/domain/returns/credits-owed';
import { test as baseTest } from './fixtures';
import { readReportPreview } from './reports';

/** `bin` holds 2 heaters at $780, beside 100 elbows at $2: the van's stock is worth $1,760. */
export const test = baseTest.extend({
  bin: async ({ organization }, provide) => {
    await organization.createBin({ quantity: 100 });
    await provide(await organization.createBin({ name: 'Water heater', unit_cost: 780, quantity: 2 }));
  },
  technician: ({ organization }, provide) => provide(organization.technician),
  manager: ({ organization }, provide) => provide(organization.manager),
});

export async function readOwedAmount(organization) {
  const now = organization.manager.server.clock.now().toISOString();
  return sumCreditsOwed(await organization.findRows('supplier_returns'), now).amount;
}

export async function readLostValue(organization, period) {
  return (await readReportPreview(organization, 'losses', period)).totals.lost_value;
}
