import { readBillingDetails } from '../model/check-billing';

/** Managers reload To bill. Until they do so again, they mark what it showed. */
export async function reloadBillingView(simulation) {
  simulation.trace.recordEvent('reload_billing');
  simulation.billingView = await readBillingDetails(simulation.organization);
}

async function checkBilling({ auditor }) {
  await auditor.checkBilling();
}

export const BILLING_EVENTS = [
  { weight: 3, run: reloadBillingView },
  { weight: 1, run: checkBilling },
];
