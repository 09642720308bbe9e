import { listInstalledParts } from '@fti/mobile/data/queries/installations';
import { INSTALLATION_PAGE_SIZE } from '@fti/server/features/installations/read-installations';
import { describe, expect } from 'vitest';
import { buildIssue } from '../support/commands';
import { test as baseTest } from '../support/fixtures';
import { assignJob } from '../support/jobs';
import { buildCorrection } from '../support/movement-commands';
import { buildSerialEntries, createHeaterBin, issueUnits } from '../support/serial-numbers';
import { createSyncedDevice } from '../support/test-device';
import { buildUnitChange } from '../support/units';

/** The other technician has installed 2 heaters at the property on job WO-7. `bin` is in the technician's own van. */
const test = baseTest.extend({
  otherBin: async ({ organization }, provide) =>
    provide(await createHeaterBin(organization, { location_id: organization.otherVanId })),
  movement: [
    async ({ organization, otherBin }, provide) =>
      provide(await issueUnits(organization, otherBin, 2, ['Q41-2601', 'Q41-2777'], { job_number: 'WO-7' })),
    { auto: true },
  ],
  bin: async ({ organization }, provide) => provide(await organization.createBin({ quantity: 100 })),
});

function requestPage(member, query) {
  return member.request('GET', `/api/installations?${new URLSearchParams(query)}`);
}

async function readPage(member, query) {
  return (await requestPage(member, query)).json();
}

/** Returns the list as the member's device shows it while online. */
async function readParts(member, filter) {
  const { snapshot } = await createSyncedDevice(member);
  return listInstalledParts(snapshot, filter, (await readPage(member, filter)).installations);
}

async function countInstallations(member, query) {
  return (await readPage(member, query)).installations.length;
}

describe("a property's parts", () => {
  test('say what was installed, by whom and with which serial numbers', async ({
    organization,
    movement,
  }) => {
    expect(await readParts(organization.manager, { property_id: organization.propertyId })).toMatchObject([
      {
        name: 'Water heater',
        qty: 2,
        serialNumbers: ['Q41-2601', 'Q41-2777'],
        installation: { member_id: organization.otherTechnician.id, occurred_at: movement.occurred_at },
      },
    ]);
  });

  test('are hidden from a technician who does not work there', async ({ organization }) => {
    expect(await readPage(organization.technician, { property_id: organization.propertyId })).toEqual({
      installations: [],
      next_before: null,
      is_hidden: true,
    });
  });

  test('are shown to a technician with a job there, without a location or a cost', async ({
    organization,
  }) => {
    await assignJob(organization, { job_number: 'WO-8' });
    const response = await requestPage(organization.technician, { property_id: organization.propertyId });
    expect(response.json().installations).toMatchObject([{ is_accessible: false }]);
    expect(response.body).not.toMatch(new RegExp(`${organization.otherVanId}|location|cost|price`));
  });

  test('are hidden again when the job goes to someone else', async ({ organization }) => {
    await assignJob(organization);
    await assignJob(organization, { member: organization.otherTechnician });
    expect(await countInstallations(organization.technician, { property_id: organization.propertyId })).toBe(
      0,
    );
  });

  test("are shown while the technician's own issue there stands", async ({ organization, bin }) => {
    const query = { property_id: organization.propertyId };
    const ownMovement = await issueUnits(organization, bin, 1, []);
    expect(await countInstallations(organization.technician, query)).toBe(2);
    await organization.technician.applyCommand(buildCorrection(ownMovement, 0));
    expect(await countInstallations(organization.technician, query)).toBe(0);
  });

  test('follow a merge of properties, and so does who may see them', async ({ organization }) => {
    const property_id = await organization.createProperty('Apartment 4B');
    await assignJob(organization, { job_number: 'WO-8', property_id });
    await organization.manager.applyCommand({
      kind: 'merge_properties',
      duplicate_property_id: organization.propertyId,
      property_id,
    });
    expect(await readParts(organization.technician, { property_id })).toMatchObject([{ qty: 2 }]);
  });

  test('are net of a correction that follows a change of unit', async ({ organization, movement, clock }) => {
    clock.advanceTime({ minutes: 1 });
    await organization.manager.applyCommand(buildUnitChange(movement));
    clock.advanceTime({ minutes: 1 });
    await organization.otherTechnician.applyCommand(buildCorrection(movement, 1));
    expect(await readParts(organization.manager, { property_id: organization.propertyId })).toMatchObject([
      { qty: 100, serialNumbers: ['Q41-2601'], missingCount: 0 },
    ]);
  });

  test('come in pages that repeat nothing', async ({ organization, bin }) => {
    const query = { property_id: organization.propertyId };
    await organization.technician.pushCommands(
      Array.from({ length: INSTALLATION_PAGE_SIZE }, () => buildIssue(bin, 1, query)),
    );
    const firstPage = await readPage(organization.manager, query);
    const secondPage = await readPage(organization.manager, { ...query, before: firstPage.next_before });
    const ids = [...firstPage.installations, ...secondPage.installations].map(({ id }) => id);
    expect([ids.length, new Set(ids).size]).toEqual([INSTALLATION_PAGE_SIZE + 1, INSTALLATION_PAGE_SIZE + 1]);
  });
});

describe("a job's parts", () => {
  test("include a colleague's for its technician", async ({ organization, bin }) => {
    await assignJob(organization, { property_id: null });
    await issueUnits(organization, bin, 3, [], { job_number: 'WO-7', property_id: null });
    const parts = await readParts(organization.technician, { job_number: 'wo-7' });
    expect(parts.map(({ qty }) => qty).sort()).toEqual([2, 3]);
  });

  test('are hidden from a technician who only knows its number', async ({ organization }) => {
    expect(await countInstallations(organization.technician, { job_number: 'WO-7' })).toBe(0);
  });

  test('leave out an issue that a pending correction moves to another job', async ({
    organization,
    movement,
  }) => {
    const filter = { job_number: 'WO-7' };
    const { installations } = await readPage(organization.otherTechnician, filter);
    const device = await createSyncedDevice(organization.otherTechnician);
    await device.queueCommand({
      kind: 'correct_issue',
      issue_id: movement.issue_id,
      job_number: 'WO-8',
      lines: [],
    });
    expect(listInstalledParts(device.snapshot, filter, installations)).toEqual([]);
  });
});

describe('a search for a serial number', () => {
  test.for(['Q41-2601', 'q41 26', '2601'])('finds %s', async (serial_number, { organization }) => {
    expect(await readParts(organization.manager, { serial_number })).toMatchObject([
      { name: 'Water heater' },
    ]);
  });

  test('finds a pending one on the device alone', async ({ organization, bin }) => {
    const device = await createSyncedDevice(organization.technician);
    await device.queueCommand(buildIssue(bin, 1, { serial_numbers: buildSerialEntries(bin, 'ZX-900') }));
    expect(listInstalledParts(device.snapshot, { serial_number: 'x900' })).toHaveLength(1);
  });

  test('finds only those where the technician works', async ({ organization }) => {
    const query = { serial_number: 'Q41-2601' };
    expect(await countInstallations(organization.technician, query)).toBe(0);
    await assignJob(organization, { job_number: 'WO-8' });
    expect(await countInstallations(organization.technician, query)).toBe(1);
  });

  test('does not find one that was put back', async ({ organization, movement }) => {
    await organization.otherTechnician.applyCommand(buildCorrection(movement, 1));
    expect(await countInstallations(organization.manager, { serial_number: '2777' })).toBe(0);
  });

  test('refuses text without enough letters or digits', async ({ organization }) => {
    expect((await requestPage(organization.manager, { serial_number: '%_%' })).statusCode).toBe(400);
  });
});

describe('the missing serial numbers', () => {
  const filter = { missing: 'serial_numbers' };

  test('are listed for a manager and for the technician who issued them', async ({
    organization,
    otherBin,
  }) => {
    await issueUnits(organization, otherBin, 3, ['A1']);
    for (const member of [organization.manager, organization.otherTechnician])
      expect(await readParts(member, filter)).toMatchObject([{ missingCount: 2 }]);
  });

  test('are not listed for a colleague at the same property', async ({ organization, otherBin }) => {
    await assignJob(organization);
    await issueUnits(organization, otherBin, 1, []);
    expect(await countInstallations(organization.technician, filter)).toBe(0);
  });
});
