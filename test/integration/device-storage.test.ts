import { randomUUID } from 'node:crypto';
import { describeCommand } from '@fti/domain/commands/registry';
import { createCommandSubmitter } from '@fti/mobile/data/command-submitter';
import { StorageError } from '@fti/mobile/data/storage/local-store';
import { describe, expect, onTestFinished, vi } from 'vitest';
import { buildAdjust, buildIssue } from '../support/commands';
import { test as baseTest } from '../support/fixtures';
import { applyMovement, buildReversal } from '../support/movement-commands';
import { BLANK_PHOTO } from '../support/receipts';
import { createSyncedDevice } from '../support/test-device';

const test = baseTest.extend({
  bin: async ({ organization }, provide) => provide(await organization.createBin({ quantity: 5000 })),
  async device({ organization, bin: _bin }, provide) {
    const device = await createSyncedDevice(organization.technician);
    await provide(device);
    await device.client.close();
  },
});

/** Runs `write` while the storage is full, then frees it, lets a later write succeed, and restarts. */
async function refuseWrite(device, write) {
  device.isStorageFull = true;
  await expect(write()).rejects.toThrow(StorageError);
  device.isStorageFull = false;
  await device.synchronize();
  await device.restart();
}

describe('a device whose storage is full', () => {
  test('never sends a command that it reported as not saved', async ({ device, bin }) => {
    await refuseWrite(device, () => device.queueCommand(buildIssue(bin, 2)));

    expect(device.snapshot.pendingCommands).toEqual([]);
  });

  test('keeps the draft of a command that it could not save', async ({ device, bin }) => {
    const draft = { clientId: randomUUID(), values: { qty: 2 } };
    await device.client.replica.drafts.saveDraft('issue', draft);

    await refuseWrite(device, () =>
      device.client.queueCommands([buildIssue(bin, 2, { client_id: draft.clientId })], 'issue'),
    );

    expect(device.client.replica.drafts.getDraft('issue')).toEqual(draft);
  });

  test('applies an online command once when it is retried after a failed save', async ({
    organization,
    bin,
  }) => {
    const device = await createSyncedDevice(organization.manager);
    const reversal = buildReversal(await applyMovement(organization, bin, buildAdjust(bin, -4)), 2);
    const submitCommand = createCommandSubmitter(device.client);
    device.isStorageFull = true;
    await expect(submitCommand(reversal)).rejects.toThrow(StorageError);
    device.isStorageFull = false;

    await submitCommand(reversal);

    expect(await organization.getQuantity(bin)).toBe(4998);
  });

  test('sends its outbox although it cannot save the renewed session', async ({
    organization,
    device,
    bin,
  }) => {
    await device.queueCommand(buildIssue(bin, 2));
    await device.restart();
    device.platform.secrets.setItem = () => Promise.reject(new Error('QuotaExceededError'));

    await device.synchronize();

    expect(await organization.getQuantity(bin)).toBe(4998);
  });

  test('never uploads a photo that it reported as not saved', async ({ organization, device }) => {
    await refuseWrite(device, () => device.queuePhoto(BLANK_PHOTO, { location_id: organization.vanId }));

    expect(device.listPhotoStatuses()).toEqual([]);
  });

  test('still sends the commands that it holds', async ({ organization, device, bin }) => {
    await device.queueCommand(buildIssue(bin, 2));
    await device.restart();
    device.isStorageFull = true;

    await device.synchronize();

    expect(await organization.getQuantity(bin)).toBe(4998);
  });

  test('shows each command once after space is freed', async ({ device, bin }) => {
    await device.queueCommand(buildIssue(bin, 2));
    device.isStorageFull = true;
    await device.synchronize();
    device.isStorageFull = false;

    await device.synchronize();

    expect([device.getQuantity(bin), device.snapshot.pendingCommands]).toEqual([4998, []]);
  });
});

// In a browser the flush fails. On a phone the batch itself does, because it is an SQLite transaction.
describe('after a batch has failed', () => {
  function failNextBatch(device) {
    vi.spyOn(device.storageAdapter, 'batch').mockImplementationOnce((_operations, callback) =>
      callback({ error: new Error('database or disk is full') }),
    );
  }

  test('the draft that it would have deleted can be saved again', async ({ device, bin }) => {
    const clientId = randomUUID();
    await device.client.replica.drafts.saveDraft('issue', { clientId, values: { qty: 2 } });
    failNextBatch(device);
    await expect(
      device.client.queueCommands([buildIssue(bin, 2, { client_id: clientId })], 'issue'),
    ).rejects.toThrow(StorageError);

    await device.client.replica.drafts.saveDraft('issue', { clientId, values: { qty: 3 } });
    await device.restart();

    expect(device.client.replica.drafts.getDraft('issue').values).toEqual({ qty: 3 });
  });

  test('the next pull stores the rows that it would have stored', async ({ organization, device, bin }) => {
    await organization.admin.applyCommand(buildIssue(bin, 2));
    failNextBatch(device);
    expect(await device.synchronize()).toBeInstanceOf(StorageError);

    await device.synchronize();
    await device.restart();

    expect(device.getQuantity(bin)).toBe(4998);
  });
});

test('an outbox of 5,000 commands survives a restart and drains in one sync', async ({
  organization,
  device,
  bin,
}) => {
  await device.client.queueCommands(Array.from({ length: 5000 }, () => buildIssue(bin, 1)));
  await device.restart();

  expect(await device.synchronize()).toBeUndefined();

  expect(device.snapshot.pendingCommands).toEqual([]);
  expect([device.getQuantity(bin), await organization.getQuantity(bin)]).toEqual([0, 0]);
  expect(await organization.findRows('movements', { type: 'issue' })).toHaveLength(5000);
});

describe('an outbox with a command kind of a later release', () => {
  /** Queues an adjustment and an issue of 2, then renames the adjustment's kind in the stored database. */
  async function restartWithUnknownKind(device, bin) {
    const errorLog = vi.spyOn(console, 'error').mockReturnValue();
    onTestFinished(() => errorLog.mockRestore());
    await device.client.queueCommands([buildAdjust(bin, 1), buildIssue(bin, 2)]);
    for (const [name, text] of device.savedDatabases) {
      device.savedDatabases.set(name, text.replace(String.raw`\"adjust\"`, String.raw`\"future_kind\"`));
    }
    await device.restart();
  }

  test('still sends its other commands', async ({ organization, device, bin }) => {
    await restartWithUnknownKind(device, bin);

    await device.synchronize();

    expect(await organization.getQuantity(bin)).toBe(4998);
  });

  test('lists that command as pending', async ({ device, bin }) => {
    await restartWithUnknownKind(device, bin);

    const { snapshot } = device;
    expect(describeCommand(snapshot.pendingCommands[0], snapshot)).toBe('A change made in a newer version');
  });
});
