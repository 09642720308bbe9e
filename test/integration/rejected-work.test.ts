import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { deriveId } from '@fti/domain/primitives/ids';
import { listOwnOpenRejections, listRejectedChanges } from '@fti/mobile/data/queries/rejections';
import { undoIssue } from '@fti/mobile/data/undo-issue';
import { undoTransfer } from '@fti/mobile/data/undo-transfer';
import { describe, expect } from 'vitest';
import { unassignVan } from '../support/assignments';
import { buildAdjust, buildCount, buildIssue } from '../support/commands';
import { test as baseTest } from '../support/fixtures';
import { buildTransfer } from '../support/movement-commands';
import { queueResend } from '../support/rejections';
import { createSyncedDevice } from '../support/test-device';

const MIGRATION_URL = new URL('../../apps/server/migrations/0250_rejected_work.sql', import.meta.url);

/** Van 1 holds 10 caps and its last stop. `device` is its technician's. */
const test = baseTest.extend({
  caps: async ({ organization }, provide) =>
    provide(await organization.createBin({ name: 'Cap', quantity: 10 })),
  stop: async ({ organization }, provide) =>
    provide(await organization.createBin({ name: 'Stop', quantity: 1 })),
  device: async ({ organization, caps: _caps, stop: _stop }, provide) =>
    provide(await createSyncedDevice(organization.technician)),
  /** The id of a queued issue of 5 caps and the stop, which a manager has taken meanwhile. */
  async issueId({ organization, device, caps, stop }, provide) {
    const client_id = randomUUID();
    const lines = [
      { bin_id: caps.id, qty: 5 },
      { bin_id: stop.id, qty: 1 },
    ];
    await device.queueCommand({ kind: 'issue', client_id, property_id: null, lines });
    await organization.manager.applyCommand(buildIssue(stop, 1));
    await provide(client_id);
  },
});

function buildCapCorrection(issue_id, qty, fields = {}) {
  return { kind: 'correct_issue', issue_id, lines: [{ movement_id: deriveId(issue_id, 0), qty }], ...fields };
}

function listOpenCommands(device) {
  return listOwnOpenRejections(device.snapshot).map(({ command }) => command);
}

describe('a rejected issue that was corrected', () => {
  test('is one change, with the net result', async ({ organization, device, issueId }) => {
    const property_id = organization.propertyId;
    await device.queueCommand(buildCapCorrection(issueId, 2, { property_id }));

    await device.synchronize();

    expect(listOpenCommands(device)).toMatchObject([
      { kind: 'issue', property_id, lines: [{ qty: 2 }, { qty: 1 }] },
    ]);
  });

  test('is linked by the migration when version 1.0.0 rejected it', async ({
    server,
    organization,
    device,
    issueId,
  }) => {
    await device.queueCommand(buildCapCorrection(issueId, 2));
    await device.synchronize();
    await server.query('update command_results set amends_client_id = null where org_id = $1', [
      organization.id,
    ]);
    const migration = await readFile(MIGRATION_URL, 'utf8');

    await server.query(migration.slice(migration.indexOf('update command_results')));

    expect(await organization.findRows('command_results', { amends_client_id: issueId })).toHaveLength(1);
  });

  test('leaves no flag once it is resent', async ({ organization, device, issueId, caps }) => {
    await device.queueCommand(buildCapCorrection(issueId, 2));
    await device.synchronize();

    await queueResend(device, { lines: [{ bin_id: caps.id, qty: 2 }] });
    await device.synchronize();

    expect(await organization.findRows('command_results', { status: 'rejected' })).toMatchObject([
      { resolution: 'replaced' },
      { resolution: 'replaced' },
    ]);
  });

  test('leaves no flag once it is discarded', async ({ device, issueId }) => {
    await device.queueCommand(buildCapCorrection(issueId, 2));
    await device.synchronize();

    await device.queueCommand({ kind: 'discard_rejection', rejected_client_id: issueId });
    await device.synchronize();

    expect(listOpenCommands(device)).toEqual([]);
  });

  test.for([
    [23, false],
    [25, true],
  ])(
    'after %i hours has a late reduction, however often it is resent: %s',
    async ([hours, isLate], { organization, clock, device, issueId, caps }) => {
      const { technician } = organization;
      clock.advanceTime({ hours });
      await device.queueCommand(buildCapCorrection(issueId, 2));
      await device.synchronize();
      const { client_id } = await technician.pushCommand(
        buildIssue(caps, 11, { replaces_client_id: issueId }),
      );

      const resentId = await technician.applyCommand(buildIssue(caps, 2, { replaces_client_id: client_id }));

      expect((await organization.getRow('issues', resentId)).late_reduction_at !== null).toBe(isLate);
    },
  );
});

test('an issue that was undone offline needs no attention', async ({ device, issueId }) => {
  await undoIssue(device.client, issueId);

  await device.synchronize();

  expect(listRejectedChanges(device.snapshot)).toEqual([]);
});

test('a transfer that was undone offline needs no attention', async ({ organization, device, stop }) => {
  const client_id = randomUUID();
  await device.queueCommand(buildTransfer(stop, 1, stop.location_id, { client_id, to_code: 'B' }));
  await undoTransfer(device.client, client_id);
  await organization.manager.applyCommand(buildIssue(stop, 1));

  await device.synchronize();

  expect((await organization.getRow('command_results', client_id)).resolution).toBe('discarded');
  expect(listOpenCommands(device)).toEqual([]);
});

describe('sending the lines that are in stock', () => {
  function sendCaps(device, caps, stop) {
    return queueResend(device, { lines: [{ bin_id: caps.id, qty: 5 }], withheld_bin_ids: [stop.id] });
  }

  test('keeps the short line flagged', async ({ organization, device, issueId: _issueId, caps, stop }) => {
    await device.synchronize();

    await sendCaps(device, caps, stop);
    const predictedCommands = listOpenCommands(device);
    await device.synchronize();

    expect(predictedCommands).toMatchObject([{ lines: [{ bin_id: stop.id, qty: 1 }] }]);
    expect(listOpenCommands(device)).toEqual(predictedCommands);
    expect(await organization.getQuantity(caps)).toBe(5);
  });

  test('on two phones posts them once', async ({ organization, device, issueId: _issueId, caps, stop }) => {
    await device.synchronize();
    const secondDevice = await createSyncedDevice(organization.technician);

    for (const each of [device, secondDevice]) await sendCaps(each, caps, stop);
    for (const each of [device, secondDevice]) await each.synchronize();

    expect(await organization.getQuantity(caps)).toBe(5);
  });
});

describe('after a reassignment', () => {
  test('an issue that version 1.0.0 queued names its part', async ({ organization, device, caps }) => {
    const { client } = device;
    await client.replica.queueCommands([client.buildCommand(buildIssue(caps, 2))]);
    await unassignVan(organization);
    await device.restart();

    await device.synchronize();

    expect(listOwnOpenRejections(device.snapshot)).toMatchObject([
      { description: 'Issue 2 × Cap', command: { lines: [{ product_id: caps.product_id }] } },
    ]);
  });

  test('the rejections still name their parts and location', async ({
    organization,
    clock,
    device,
    caps,
  }) => {
    await device.queueCommand(buildIssue(caps, 2));
    await device.queueCommand(buildAdjust(caps, -1));
    await device.queueCommand(buildCount(caps, 7, clock.now().toISOString()));
    await unassignVan(organization);

    await device.synchronize();

    expect(listOwnOpenRejections(device.snapshot).map(({ description }) => description)).toEqual([
      'Count 1 bin in Van 1',
      'Adjust Cap by −1',
      'Issue 2 × Cap',
    ]);
  });

  test('a submitted and confirmed count is one change, which a manager applies', async ({
    organization,
    clock,
    device,
    caps,
  }) => {
    clock.advanceTime({ minutes: 1 });
    const count = buildCount(caps, 7, clock.now().toISOString());
    const cycle_count_id = randomUUID();
    await device.queueCommand({ ...count, kind: 'submit_count', client_id: cycle_count_id });
    await device.queueCommand({ ...count, cycle_count_id });
    await unassignVan(organization);
    await device.synchronize();
    expect(listOpenCommands(device)).toMatchObject([{ kind: 'count' }]);

    await organization.manager.applyCommand({ kind: 'apply_rejection', rejected_client_id: cycle_count_id });

    expect(await organization.getQuantity(caps)).toBe(7);
  });
});

describe('a bin that only a rejected transfer would have created', () => {
  /** Queues a transfer of all 10 caps to a new shelf. A manager then takes 2. Returns the predicted bin. */
  async function queueFailingTransfer(organization, device, caps, locationId) {
    await device.synchronize();
    await device.queueCommand(buildTransfer(caps, 10, locationId, { to_code: 'B' }));
    await organization.manager.applyCommand(buildIssue(caps, 2));
    return device.snapshot.findRows('bins', { code: 'B' })[0];
  }

  test("is replaced by the part's other bin in that location", async ({ organization, device, caps }) => {
    const predictedBin = await queueFailingTransfer(organization, device, caps, organization.vanId);
    await device.queueCommand(buildIssue(predictedBin, 3));

    await device.synchronize();

    expect(await organization.getQuantity(caps)).toBe(5);
  });

  test('is reported as a shortage where the part has no other bin', async ({
    organization,
    device,
    caps,
  }) => {
    const trailerId = await organization.createLocation('Trailer', [organization.technician]);
    await device.queueCommand(
      buildIssue(await queueFailingTransfer(organization, device, caps, trailerId), 3),
    );

    await device.synchronize();

    expect(listOwnOpenRejections(device.snapshot).map(({ result }) => result.reason)).toEqual([
      'Only 0 on hand',
      'Only 8 on hand',
    ]);
  });
});

test("naming one's own location does not reach a bin in another", async ({ organization }) => {
  const bin = await organization.createBin({ location_id: organization.warehouseId, quantity: 5 });
  const lines = [{ bin_id: bin.id, product_id: bin.product_id, qty: 1 }];

  const result = await organization.technician.pushCommand(
    buildIssue(bin, 1, { location_id: organization.vanId, lines }),
  );

  expect(result.reason).toBe('Only 0 on hand');
});
