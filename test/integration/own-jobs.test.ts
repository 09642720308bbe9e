import { getDayStart } from '@fti/domain/reports/period';
import { unpackRows } from '@fti/domain/wire/packed-rows';
import { listOwnJobs } from '@fti/mobile/data/queries/jobs';
import { describe, expect } from 'vitest';
import { createProducts } from '../support/catalog';
import { buildIssue } from '../support/commands';
import { test } from '../support/fixtures';
import { assignJob, getLocalDate } from '../support/jobs';
import { buildKit } from '../support/kits';
import { createSyncedDevice } from '../support/test-device';

function listJobs(device, now) {
  return listOwnJobs(device.snapshot, now.toISOString(), 'America/Chicago').map(
    ({ number, timing }) => `${number} ${timing}`,
  );
}

describe("a device's jobs", () => {
  test('are ordered from today', async ({ organization, clock }) => {
    for (const days of [-20, 2, -2, 1, 0])
      await assignJob(organization, { job_number: `D${days}`, date: getLocalDate(clock, days) });
    expect(listJobs(await createSyncedDevice(organization.technician), clock.now())).toEqual([
      'D0 today',
      'D-2 recent',
      'D1 upcoming',
      'D2 upcoming',
      'D-20 past',
    ]);
  });

  test("change at the organization's midnight", async ({ organization, clock }) => {
    const date = getLocalDate(clock, 1);
    await assignJob(organization, { date });
    const device = await createSyncedDevice(organization.technician);
    const midnightMs = Date.parse(getDayStart(date, 'America/Chicago'));
    expect(listJobs(device, new Date(midnightMs - 1))).toEqual(['WO-7 upcoming']);
    expect(listJobs(device, new Date(midnightMs))).toEqual(['WO-7 today']);
  });

  test('include a number that was typed offline', async ({ organization, clock }) => {
    const bin = await organization.createBin();
    const device = await createSyncedDevice(organization.technician);
    await device.queueCommand(buildIssue(bin, 1, { job_number: 'wo-9' }));
    clock.advanceTime({ seconds: 5 });
    expect(listJobs(device, clock.now())).toEqual(['WO-9 today']);
  });

  test('lose one that went to someone else', async ({ organization, clock }) => {
    await assignJob(organization);
    const device = await createSyncedDevice(organization.technician);
    await assignJob(organization, { member: organization.otherTechnician });
    await device.synchronize();
    expect(listJobs(device, clock.now())).toEqual([]);
  });

  test('are deleted 30 days after their last visit', async ({ organization, clock }) => {
    await assignJob(organization, { date: getLocalDate(clock, -25) });
    const device = await createSyncedDevice(organization.technician);
    expect(device.snapshot.listRows('job_assignments')).toHaveLength(1);
    clock.advanceTime({ days: 7 });
    await device.synchronize();
    expect(device.snapshot.listRows('job_assignments')).toEqual([]);
  });
});

describe('while the catalog trails', () => {
  async function pullWithoutCatalog(organization) {
    await createProducts(organization, 250);
    const page = (await organization.technician.request('GET', '/sync/pull?since=&catalog=current')).json();
    expect(page.catalog_backlog).toBeDefined();
    return unpackRows(page.rows);
  }

  test("a pull brings an assignment's property", async ({ organization }) => {
    await assignJob(organization);
    expect((await pullWithoutCatalog(organization)).properties).toMatchObject([{ label: 'Unit 4B' }]);
  });

  test("a pull brings a kit's parts", async ({ organization }) => {
    await organization.manager.applyCommand(buildKit(await organization.createProduct({ name: 'Anode' })));
    expect((await pullWithoutCatalog(organization)).products).toMatchObject([{ name: 'Anode' }]);
  });
});
