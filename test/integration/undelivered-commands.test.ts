import { randomUUID } from 'node:crypto';
import { isServerFailure } from '@fti/mobile/data/api/http';
import { listOwnOpenRejections } from '@fti/mobile/data/queries/rejections';
import { MAX_PUSH_FAILURES } from '@fti/mobile/data/sync/outbox-pusher';
import { describe, expect } from 'vitest';
import { buildIssue } from '../support/commands';
import { test as baseTest } from '../support/fixtures';
import { createSyncedDevice } from '../support/test-device';

const FAILING_NOTE = 'This note makes the proxy fail';

/** `proxy.status` answers every push that contains `proxy.text`. With `isForwarded`, the server applies it first. */
const test = baseTest.extend({
  bin: async ({ organization }, provide) => provide(await organization.createBin({ quantity: 20 })),
  proxy: async ({ bin: _bin }, provide) => provide({ status: 500, text: FAILING_NOTE, isForwarded: false }),
  device: async ({ organization, proxy }, provide) =>
    provide(
      await createSyncedDevice(organization.technician, {
        async fetch(url, init) {
          if (!url.endsWith('/sync/push') || !init.body.includes(proxy.text)) return fetch(url, init);
          if (proxy.isForwarded) await fetch(url, init);
          return new Response('<h1>Error</h1>', { status: proxy.status });
        },
      }),
    ),
});

async function queueIssuesAroundFailure(device, bin) {
  await device.queueCommand(buildIssue(bin, 1));
  await device.queueCommand(buildIssue(bin, 2, { note: FAILING_NOTE }));
  await device.queueCommand(buildIssue(bin, 4));
}

async function syncUntilFlagged(device) {
  for (let count = 0; count < MAX_PUSH_FAILURES; count++) await device.synchronize();
}

describe.for([500, 413])('a command that always gets status %i', (status) => {
  test('is flagged, and the others are applied', async ({ organization, proxy, device, bin }) => {
    proxy.status = status;
    await queueIssuesAroundFailure(device, bin);

    await syncUntilFlagged(device);

    expect([await organization.getQuantity(bin), device.getQuantity(bin)]).toEqual([15, 15]);
    expect(listOwnOpenRejections(device.snapshot)).toMatchObject([
      {
        command: { note: FAILING_NOTE },
        result: { reason: 'The server failed each time this change was sent' },
      },
    ]);
  });
});

test('one failure reports that the server failed, and flags nothing', async ({ device, bin }) => {
  await queueIssuesAroundFailure(device, bin);

  expect(isServerFailure(await device.synchronize())).toBe(true);
  expect(device.snapshot.pendingCommands).toHaveLength(2);
});

test('nothing is flagged while every push fails', async ({ organization, proxy, device, bin }) => {
  proxy.text = '';
  await queueIssuesAroundFailure(device, bin);
  await syncUntilFlagged(device);

  proxy.text = 'nothing';
  await device.synchronize();

  expect(await organization.getQuantity(bin)).toBe(13);
});

test('a command that was applied before its reply failed is not flagged', async ({
  organization,
  proxy,
  device,
  bin,
}) => {
  proxy.isForwarded = true;
  await queueIssuesAroundFailure(device, bin);

  await syncUntilFlagged(device);

  expect([await organization.getQuantity(bin), listOwnOpenRejections(device.snapshot)]).toEqual([13, []]);
});

test('a flagged command can be resent weeks and a sign-out later', async ({
  server,
  organization,
  device,
  bin,
}) => {
  await queueIssuesAroundFailure(device, bin);
  await syncUntilFlagged(device);
  server.clock.advanceTime({ days: 10 });
  await device.synchronize();
  await device.client.signOut();
  await device.signIn(organization.technician);
  await device.synchronize();
  const [{ command }] = listOwnOpenRejections(device.snapshot);

  await device.queueCommand({
    ...command,
    note: null,
    client_id: randomUUID(),
    replaces_client_id: command.client_id,
  });
  await device.synchronize();

  expect([await organization.getQuantity(bin), listOwnOpenRejections(device.snapshot)]).toEqual([13, []]);
});

test('a resend that fails too leaves one flag', async ({ device, bin }) => {
  await queueIssuesAroundFailure(device, bin);
  await syncUntilFlagged(device);
  const [{ command }] = listOwnOpenRejections(device.snapshot);
  const client_id = randomUUID();

  await device.queueCommand({ ...command, client_id, replaces_client_id: command.client_id });
  await syncUntilFlagged(device);

  expect(listOwnOpenRejections(device.snapshot)).toMatchObject([{ result: { id: client_id } }]);
});

test('one run of the background task gets past a command that always fails', async ({
  organization,
  device,
  bin,
}) => {
  await queueIssuesAroundFailure(device, bin);

  await device.client.flushChanges();

  expect(await organization.getQuantity(bin)).toBe(15);
});
