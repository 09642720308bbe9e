import { expect } from 'vitest';
import { buildIssue } from '../support/commands';
import { test as baseTest } from '../support/fixtures';
import { BLANK_PHOTO } from '../support/receipts';
import { createSyncedDevice } from '../support/test-device';

const test = baseTest.extend({
  bin: async ({ organization }, provide) => provide(await organization.createBin({ quantity: 5 })),
  async outdatedDevice({ organization, bin: _bin }, provide) {
    const device = await createSyncedDevice(organization.technician);
    device.platform.appVersion = '0.10.0';
    await device.restart();
    await provide(device);
  },
});

test('an app that is too old is told to update', async ({ outdatedDevice }) => {
  expect(await outdatedDevice.synchronize()).toMatchObject({ status: 426, code: 'update_required' });
});

test('an app that is too old still sends its outbox, once', async ({ organization, outdatedDevice, bin }) => {
  await outdatedDevice.queueCommand(buildIssue(bin, 2));

  await outdatedDevice.synchronize();
  await outdatedDevice.synchronize();

  expect(await organization.getQuantity(bin)).toBe(3);
});

test('an app that is too old still uploads its photos', async ({ organization, outdatedDevice }) => {
  await outdatedDevice.queuePhoto(BLANK_PHOTO, { location_id: organization.vanId });

  await outdatedDevice.uploadPhotos();

  expect(outdatedDevice.listPhotoStatuses()).toMatchObject([{ state: 'uploaded' }]);
});

test('an updated app settles what it sent while it was too old', async ({ outdatedDevice, bin }) => {
  await outdatedDevice.queueCommand(buildIssue(bin, 2));
  await outdatedDevice.synchronize();
  outdatedDevice.platform.appVersion = '10.0.0';

  await outdatedDevice.synchronize();

  expect(outdatedDevice.snapshot.pendingCommands).toEqual([]);
  expect(outdatedDevice.getQuantity(bin)).toBe(3);
});
