import { MIN_LOG_CAPACITY } from '@fti/mobile/data/replica/row-segments';
import { describe, expect } from 'vitest';
import { buildIssue } from '../support/commands';
import { test as baseTest } from '../support/fixtures';
import { createSyncedDevice } from '../support/test-device';

const test = baseTest.extend({
  bin: async ({ organization }, provide) =>
    provide(await organization.createBin({ name: 'Flux', quantity: 5000 })),
  async device({ organization, bin: _bin }, provide) {
    const device = await createSyncedDevice(organization.technician);
    await provide(device);
    await device.client?.close();
  },
});

async function issueAndSynchronize(device, bin, issueCount) {
  await device.client.queueCommands(Array.from({ length: issueCount }, () => buildIssue(bin, 1)));
  await device.synchronize();
}

function listStoredSegments(device, table) {
  const [databaseText] = device.savedDatabases.values();
  return JSON.parse(databaseText).collections.find(({ name }) => name === table).data;
}

test('a restart shows the latest of more than ten pulled states of a row', async ({ device, bin }) => {
  for (let pullCount = 0; pullCount < 12; pullCount++) await issueAndSynchronize(device, bin, 1);

  await device.restart();

  expect(device.getQuantity(bin)).toBe(4988);
});

test('an expired movement does not come back after a restart', async ({
  device,
  bin,
  organization,
  clock,
}) => {
  for (let weekCount = 0; weekCount < 5; weekCount++) {
    clock.advanceTime({ weeks: 1 });
    await device.synchronize();
  }

  await device.restart();

  expect(await organization.findRows('movements', { bin_id: bin.id })).toHaveLength(1);
  expect(device.snapshot.listRows('movements')).toEqual([]);
});

test('sign-out erases the base and the log', async ({ device, bin }) => {
  await issueAndSynchronize(device, bin, 1);

  await device.client.signOut();

  expect([listStoredSegments(device, 'base_segments'), listStoredSegments(device, 'log_segments')]).toEqual([
    [],
    [],
  ]);
});

describe('a log that outgrows its capacity', () => {
  // Each issue adds an issue, a movement and a result.
  const ISSUE_COUNT = Math.ceil(MIN_LOG_CAPACITY / 3);

  test('is folded into the base', async ({ device, bin }) => {
    await issueAndSynchronize(device, bin, 1);

    await issueAndSynchronize(device, bin, ISSUE_COUNT);

    expect(listStoredSegments(device, 'log_segments')).toEqual([]);
  });

  test('loses no row', async ({ device, bin }) => {
    await issueAndSynchronize(device, bin, 1);
    await issueAndSynchronize(device, bin, ISSUE_COUNT);
    await issueAndSynchronize(device, bin, 1);

    await device.restart();

    expect(device.snapshot.listRows('issues')).toHaveLength(ISSUE_COUNT + 2);
    expect(device.snapshot.listRows('products')).toMatchObject([{ name: 'Flux' }]);
    expect(device.getQuantity(bin)).toBe(5000 - ISSUE_COUNT - 2);
  });
});
