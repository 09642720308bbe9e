import { randomUUID } from 'node:crypto';
import { undoIssue } from '@fti/mobile/data/undo-issue';
import { describe, expect } from 'vitest';
import { buildAdjust, buildCount, buildIssue } from '../support/commands';
import { readBooks, test } from '../support/count-users';
import { takeTimestamp } from '../support/counts';
import { buildCorrection, buildReversal, buildTransfer } from '../support/movement-commands';
import { buildDelivery, createSentOrder } from '../support/orders';
import { createApprovedLines } from '../support/purchasing';
import { buildAcceptReceipt, createReadReceipt } from '../support/receipts';
import { createSyncedDevice } from '../support/test-device';

const answerNo = () => false;

describe('after a confirmed count', () => {
  test('yes explains the shortage and takes no stock', async ({ organization, phone, bin }) => {
    await phone.countBin(bin, 9);

    expect(await phone.submitCommand(buildIssue(bin, 3))).toMatchObject([{ variance: -3 }]);
    expect(await readBooks(organization, bin)).toEqual({ quantity: 9, variances: [0] });
  });

  test('no takes the stock and leaves the shortage', async ({ organization, phone, bin }) => {
    await phone.countBin(bin, 9);

    await phone.submitCommand(buildIssue(bin, 3), answerNo);

    expect(await readBooks(organization, bin)).toEqual({ quantity: 6, variances: [-3] });
  });

  test('an issue remembers a no across a restart', async ({ phone, bin }) => {
    await phone.countBin(bin, 9);
    await phone.submitCommand(buildIssue(bin, 1), answerNo);
    await phone.device.restart();

    expect(await phone.device.submitCommand(buildIssue(bin, 1))).toEqual([]);
  });

  test('a resent issue is asked about, although a later issue got a no', async ({
    organization,
    phone,
    bin,
  }) => {
    await phone.countBin(bin, 2);
    const { client_id } = await organization.technician.pushCommand(buildIssue(bin, 10));
    await phone.submitCommand(buildIssue(bin, 1), answerNo);

    await phone.submitCommand(buildIssue(bin, 10, { replaces_client_id: client_id }));

    expect(await readBooks(organization, bin)).toEqual({ quantity: 1, variances: [0] });
  });

  test('parts that were counted as gone can be issued from the empty bin', async ({
    organization,
    phone,
    bin,
  }) => {
    await phone.countBin(bin, 0);

    await phone.submitCommand(buildIssue(bin, 12));

    expect(await readBooks(organization, bin)).toEqual({ quantity: 0, variances: [0] });
  });

  test('a movement that would enlarge the variance asks nothing', async ({ phone, bin }) => {
    await phone.countBin(bin, 9);

    expect(await phone.submitCommand(buildAdjust(bin, 3))).toEqual([]);
  });

  test('a variance that a later count left standing is asked about', async ({ organization, phone, bin }) => {
    await phone.countBin(bin, 9);
    await phone.countBin(bin, 9);

    await phone.submitCommand(buildIssue(bin, 3));

    expect(await readBooks(organization, bin)).toEqual({ quantity: 9, variances: [0, 0] });
  });

  test('a variance that a later count cancelled is not asked about', async ({ phone, bin }) => {
    await phone.countBin(bin, 9);
    await phone.countBin(bin, 12);

    expect(await phone.submitCommand(buildIssue(bin, 3))).toEqual([]);
  });

  test('yes for two counts dates the movement before the earlier', async ({ organization, phone, bin }) => {
    await phone.countBin(bin, 9);
    await phone.countBin(bin, 7);

    await phone.submitCommand(buildIssue(bin, 3));

    expect(await readBooks(organization, bin)).toEqual({ quantity: 7, variances: [0, -2] });
  });

  test("a technician's drop-off explains the van's shortage", async ({ organization, phone, bin }) => {
    await phone.countBin(bin, 8);

    await phone.submitCommand(buildTransfer(bin, 4, organization.warehouseId));

    expect(await readBooks(organization, bin)).toEqual({ quantity: 8, variances: [0] });
    expect(await organization.findRows('bins', { location_id: organization.warehouseId })).toMatchObject([
      { quantity: 4 },
    ]);
  });

  test('a handover of parts that the van has counted adds nothing', async ({
    organization,
    phone,
    desk,
    bin,
  }) => {
    const { manager, warehouseId } = organization;
    const source = await organization.createBin({ location_id: warehouseId, product_id: bin.product_id });
    const [line] = await createApprovedLines(organization, [{ product_id: bin.product_id, qty: 3 }]);
    await manager.applyCommand({
      kind: 'pick_from_warehouse',
      warehouse_id: warehouseId,
      order_line_ids: [line.id],
    });
    await phone.countBin(bin, 15);

    await desk.submitCommand({
      kind: 'hand_over_order',
      order_id: line.order_id,
      lines: [{ order_line_id: line.id, from_bin_id: source.id, qty: 3, seen_remaining_qty: 3 }],
    });

    expect(await readBooks(organization, bin)).toEqual({ quantity: 15, variances: [0] });
    expect(await organization.getQuantity(source)).toBe(2);
  });

  test('moving the bin asks nothing, and its replacement still asks', async ({
    organization,
    phone,
    desk,
    bin,
  }) => {
    await phone.countBin(bin, 4);

    expect(await desk.submitCommand({ kind: 'move_bin', bin_id: bin.id, code: 'C3' })).toEqual([]);
    const [movedBin] = await organization.findRows('bins', { code: 'C3' });
    await phone.submitCommand(buildIssue(movedBin, 8));

    expect(await readBooks(organization, movedBin)).toEqual({ quantity: 4, variances: [0] });
  });

  test("a manager's device, which lacks the count's line, predicts a yes", async ({ phone, desk, bin }) => {
    await phone.countBin(bin, 9);
    await desk.device.synchronize();

    await desk.device.submitCommand(buildAdjust(bin, -3));

    expect(desk.device.getQuantity(bin)).toBe(9);
  });
});

describe('during a count', () => {
  test('an issue before Submit is asked about without revealing the variance', async ({
    organization,
    phone,
    bin,
  }) => {
    const { submitCount, confirmCount } = await phone.enterCount(bin, 10);

    expect(await phone.submitCommand(buildIssue(bin, 2))).toMatchObject([{ variance: undefined }]);
    await submitCount();
    await confirmCount();

    expect(await readBooks(organization, bin)).toEqual({ quantity: 10, variances: [0] });
  });

  test('a receipt accepted between Submit and Confirm adds its parts once', async ({
    organization,
    phone,
    bin,
  }) => {
    const receipt = await createReadReceipt(organization, {
      lines: [{ description: 'Elbow', qty: 2, unit_cost: 2 }],
    });
    const { submitCount, confirmCount } = await phone.enterCount(bin, 14);
    await submitCount();

    await phone.submitCommand(buildAcceptReceipt(receipt, {}, [{ product_id: bin.product_id }]));
    await confirmCount();

    expect(await readBooks(organization, bin)).toEqual({ quantity: 14, variances: [0] });
  });

  test("a manager is asked about a technician's submitted count", async ({
    organization,
    phone,
    desk,
    bin,
  }) => {
    const [line] = await createSentOrder(organization, [bin], 6);
    const { submitCount, confirmCount } = await phone.enterCount(bin, 18);
    await submitCount();

    await desk.submitCommand(buildDelivery(line, 6));
    await confirmCount();

    expect(await readBooks(organization, bin)).toEqual({ quantity: 18, variances: [0] });
  });

  test('a variance that was explained is not asked about again', async ({ phone, bin }) => {
    await (await phone.enterCount(bin, 10)).submitCount();
    await phone.submitCommand(buildIssue(bin, 2));

    expect(await phone.submitCommand(buildIssue(bin, 2))).toEqual([]);
  });
});

describe('an issue is in a draft count, and then the clock steps 200 ms ahead', () => {
  const issueId = randomUUID();

  /** Returns the device and its count of 10, in which an issue of 2 has synced. */
  async function recordCountedIssue({ technician, clock, bin }) {
    let clockErrorMs = 0;
    const device = await createSyncedDevice(technician, {
      clock: { now: () => new Date(clock.now().getTime() + clockErrorMs) },
    });
    clock.advanceTime({ minutes: 1 });
    const counted_at = takeTimestamp(clock);
    const already_counted = [{ count_line_id: null, bin_id: bin.id, counted_at }];
    await device.queueCommand(buildIssue(bin, 2, { client_id: issueId, already_counted }));
    await device.synchronize();
    clock.advanceTime({ seconds: 1 });
    clockErrorMs = 200;
    return { device, count: buildCount(bin, 10, counted_at) };
  }

  test('Confirm takes the parts once', async ({ organization, technician, clock, bin }) => {
    const { device, count } = await recordCountedIssue({ technician, clock, bin });

    await device.queueCommand(count);
    await device.synchronize();

    expect(await readBooks(organization, bin)).toEqual({ quantity: 10, variances: [0] });
  });

  test('Undo restores the shortage', async ({ organization, technician, clock, bin }) => {
    const { device, count } = await recordCountedIssue({ technician, clock, bin });

    await undoIssue(device.client, issueId);
    await device.synchronize();
    clock.advanceTime({ minutes: 1 });
    await device.queueCommand(count);
    await device.synchronize();

    expect(await readBooks(organization, bin)).toEqual({ quantity: 10, variances: [-2] });
  });
});

describe('cancelling a movement', () => {
  const findAdjustment = async (organization) =>
    (await organization.findRows('movements', { type: 'adjust' }))[0];

  test('reversing an adjustment that explained a count restores the shortage', async ({
    organization,
    phone,
    desk,
    bin,
  }) => {
    await phone.countBin(bin, 9);
    await phone.submitCommand(buildAdjust(bin, -3));

    await desk.submitCommand(buildReversal(await findAdjustment(organization), 3));

    expect(await readBooks(organization, bin)).toEqual({ quantity: 9, variances: [-3] });
  });

  test('reversing a mistyped adjustment after two counts adds no stock', async ({
    organization,
    phone,
    desk,
    bin,
  }) => {
    await phone.submitCommand(buildAdjust(bin, -10));
    await phone.countBin(bin, 11);
    await phone.countBin(bin, 11);

    await desk.submitCommand(buildReversal(await findAdjustment(organization), 9));

    expect(await readBooks(organization, bin)).toEqual({ quantity: 11, variances: [0, 0] });
  });

  test('reversing a mistake before its count has arrived adds no stock', async ({
    organization,
    phone,
    desk,
    bin,
  }) => {
    await phone.submitCommand(buildAdjust(bin, -10));
    const { confirmCount } = await phone.enterCount(bin, 11);

    await desk.submitCommand(buildReversal(await findAdjustment(organization), 9));
    await confirmCount();

    expect(await readBooks(organization, bin)).toEqual({ quantity: 11, variances: [0] });
  });

  test('undoing an issue that explained a count restores the shortage', async ({
    organization,
    phone,
    bin,
  }) => {
    const client_id = randomUUID();
    await phone.countBin(bin, 9);
    await phone.submitCommand(buildIssue(bin, 3, { client_id }));

    await undoIssue(phone.device.client, client_id);
    await phone.device.synchronize();

    expect(await readBooks(organization, bin)).toEqual({ quantity: 9, variances: [-3] });
  });

  test('lowering an issue that explained a count asks about that count', async ({
    organization,
    phone,
    bin,
  }) => {
    await phone.countBin(bin, 9);
    await phone.submitCommand(buildIssue(bin, 3));
    const [movement] = await organization.findRows('movements', { type: 'issue' });

    await phone.submitCommand(buildCorrection(movement, 1));

    expect(await readBooks(organization, bin)).toEqual({ quantity: 9, variances: [-2] });
  });
});

test('a count that lists a bin twice is rejected', async ({ technician, clock, bin }) => {
  const count = buildCount(bin, 9, clock.now().toISOString());

  expect(await technician.pushCommand({ ...count, lines: [...count.lines, ...count.lines] })).toMatchObject({
    reason: 'A count can list each bin only once',
  });
});
