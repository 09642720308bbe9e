import { buildCount } from './commands';
import { takeTimestamp } from './counts';
import { test as baseTest } from './fixtures';
import { createReadReceipt } from './receipts';
import { readReportRows } from './reports';

/** Uploads a receipt for `qty` valves at $9.97. */
export function createValveReceipt(organization, qty = 3, fields = {}) {
  return createReadReceipt(
    organization,
    { lines: [{ description: 'BALL VALVE', qty, unit_cost: 9.97 }] },
    fields,
  );
}

/** `bin` holds 5 valves at $7.45, and `receipt` is an open receipt for 3 more. */
export const test = baseTest.extend({
  bin: async ({ organization }, provide) =>
    provide(await organization.createBin({ name: 'Ball valve', unit_cost: 7.45 })),
  receipt: async ({ organization, bin: _bin }, provide) => provide(await createValveReceipt(organization)),
  technician: ({ organization }, provide) => provide(organization.technician),
  manager: ({ organization }, provide) => provide(organization.manager),
});

export function buildFlagResolution(receipt, other_id) {
  return { kind: 'resolve_receipt_flag', receipt_id: receipt.id, other_id, is_same_purchase: true };
}

/** Returns a count of `bin` that is ten minutes from both the previous command and the next. */
export function buildLaterCount(clock, bin, counted) {
  takeTimestamp(clock);
  return buildCount(bin, counted, takeTimestamp(clock));
}

/** Returns the totals of the Store purchases and Parts used reports. */
export async function readReportTotals(organization) {
  const readTotal = async (name) =>
    (await readReportRows(organization, name, { group_by: 'part' }))[0]?.value ?? 0;
  return { purchases: await readTotal('purchases'), usage: await readTotal('usage') };
}
