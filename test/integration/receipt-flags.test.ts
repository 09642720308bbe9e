import { expect } from 'vitest';
import { buildFlagResolution, createValveReceipt, readReportTotals, test } from '../support/purchases';
import { buildAcceptReceipt } from '../support/receipts';

/** Accepts another photo of the receipt, a minute after the last. */
async function acceptCopy(organization, fields) {
  const { technician } = organization;
  technician.server.clock.advanceTime({ minutes: 1 });
  const copy = await createValveReceipt(organization);
  await technician.applyCommand(buildAcceptReceipt(copy, fields));
  return copy;
}

test('three photos of one receipt count once', async ({ organization, manager, bin }) => {
  const first = await acceptCopy(organization);
  const second = await acceptCopy(organization);
  const third = await acceptCopy(organization);

  await manager.applyCommand(buildFlagResolution(second, first.id));
  await manager.applyCommand(buildFlagResolution(third, second.id));

  expect(await organization.getQuantity(bin)).toBe(8);
});

test('three photos count once when only the last names a job', async ({ organization, manager, bin }) => {
  const first = await acceptCopy(organization);
  const second = await acceptCopy(organization);
  const third = await acceptCopy(organization, { property_id: organization.propertyId });

  await manager.applyCommand(buildFlagResolution(third, second.id));
  await manager.applyCommand(buildFlagResolution(second, first.id));

  expect(await organization.getQuantity(bin)).toBe(5);
});

test.for([0, 1])(
  'a job that only copy %d names stays charged',
  async (jobIndex, { organization, manager, bin }) => {
    const copies = [];
    for (const index of [0, 1])
      copies.push(
        await acceptCopy(organization, { property_id: index === jobIndex ? organization.propertyId : null }),
      );

    await manager.applyCommand(buildFlagResolution(copies[1], copies[0].id));

    expect(await readReportTotals(organization)).toEqual({ purchases: 29.91, usage: 29.91 });
    expect(await organization.getQuantity(bin)).toBe(5);
  },
);
