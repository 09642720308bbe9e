import { expect } from 'vitest';
import { buildAdjust, buildCount, buildIssue } from '../support/commands';
import { takeTimestamp } from '../support/counts';
import { test } from '../support/fixtures';
import { readAttentionSources, readFleetActivity } from '../support/fleet';
import { applyMovement, buildReversal } from '../support/movement-commands';
import { LOW_BIN } from '../support/orders';
import { createSyncedDevice } from '../support/test-device';

async function readReportByLocation({ manager }, name, period, measure) {
  const query = new URLSearchParams({ ...period, group_by: 'location' });
  const { rows } = (await manager.request('GET', `/reports/${name}?${query}`)).json();
  return Object.fromEntries(rows.map((row) => [row.location_id, row[measure]]));
}

test('a technician is refused', async ({ organization }) => {
  expect((await organization.technician.request('GET', '/api/fleet')).statusCode).toBe(403);
});

test('losses equal the losses report after a find, a reversal and a late sync', async ({
  organization,
  clock,
}) => {
  const { technician, otherTechnician, manager, vanId, otherVanId } = organization;
  const bin = await organization.createBin({ quantity: 20, unit_cost: 0.1 });
  const otherBin = await organization.createBin({ location_id: otherVanId, quantity: 12 });
  const loss = await applyMovement(organization, bin, buildAdjust(bin, -4));
  await technician.applyCommand(buildAdjust(bin, 2, { reason: 'found' }));
  clock.advanceTime({ days: 1 });
  await manager.applyCommand(buildReversal(loss, 1));
  const issuedAt = takeTimestamp(clock);
  await otherTechnician.applyCommand(buildCount(otherBin, 7, takeTimestamp(clock)));
  await manager.applyCommand(buildIssue(otherBin, 2, { occurred_at: issuedAt }));

  const { losses } = await readFleetActivity(organization);

  expect(losses).toMatchObject({ total: 6.3, by_location: { [vanId]: 0.3, [otherVanId]: 6 } });
  expect(losses.by_location).toEqual(
    await readReportByLocation(organization, 'losses', losses.period, 'lost_value'),
  );
});

test("a loss at 23:30 belongs to that day in the organization's time zone", async ({
  organization,
  clock,
}) => {
  const bin = await organization.createBin();
  const { to: date } = (await readFleetActivity(organization)).losses.period;
  clock.advanceTime({ days: 1 });
  const occurred_at = new Date(`${date}T23:30:00-06:00`).toISOString();
  await organization.technician.applyCommand(buildAdjust(bin, -1, { occurred_at }));

  const { by_day } = (await readFleetActivity(organization)).losses;

  expect(by_day.filter(({ value }) => value !== 0)).toEqual([{ date, value: 2 }]);
});

test('a loss leaves the total after 30 days', async ({ organization, clock }) => {
  await organization.technician.applyCommand(buildAdjust(await organization.createBin(), -1));
  clock.advanceTime({ days: 29 });
  expect((await readFleetActivity(organization)).losses.total).toBe(2);

  clock.advanceTime({ days: 1 });

  expect((await readFleetActivity(organization)).losses.total).toBe(0);
});

test('stock value equals the stock value report', async ({ organization }) => {
  const { product_id } = await organization.createBin({ quantity: 3 });
  await organization.createBin({ quantity: 200, unit_cost: 0.00445 });
  await organization.manager.applyCommand({ kind: 'update_product', product_id, unit_cost: 4.1 });

  const { stockByLocation, activity } = await readAttentionSources(organization);

  const reportValues = await readReportByLocation(
    organization,
    'stock-value',
    activity.losses.period,
    'value',
  );
  expect(stockByLocation.get(organization.vanId).value).toBeCloseTo(reportValues[organization.vanId], 8);
});

test('only bins at or below a minimum are low', async ({ organization }) => {
  await organization.createBin(LOW_BIN);
  await organization.createBin({ ...LOW_BIN, quantity: 4 });
  await organization.createBin({ quantity: 0 });

  const { stockByLocation } = await readAttentionSources(organization);

  expect(stockByLocation.get(organization.vanId).lowBinCount).toBe(1);
});

test('a device that only pulls moves the last sync of its van', async ({ organization, clock }) => {
  const device = await createSyncedDevice(organization.technician);
  clock.advanceTime({ hours: 5 });

  await device.synchronize();

  expect((await readFleetActivity(organization)).last_syncs).toEqual({
    [organization.vanId]: clock.now().toISOString(),
  });
});

test("after sign-out, the last sync is the member's last command", async ({ organization, clock }) => {
  const bin = await organization.createBin();
  const device = await createSyncedDevice(organization.technician);
  await device.queueCommand(buildIssue(bin, 1));
  await device.synchronize();
  const pushedAt = clock.now().toISOString();
  clock.advanceTime({ hours: 5 });
  await device.synchronize();

  await device.client.signOut();

  await expect
    .poll(async () => (await readFleetActivity(organization)).last_syncs)
    .toEqual({ [organization.vanId]: pushedAt });
});
