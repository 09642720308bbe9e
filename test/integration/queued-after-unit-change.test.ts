import { randomUUID } from 'node:crypto';
import { deriveBinId, deriveId } from '@fti/domain/primitives/ids';
import { describe, expect } from 'vitest';
import { buildAdjust, buildCount, buildIssue } from '../support/commands';
import { takeTimestamp } from '../support/counts';
import { applyMovement, buildCorrection, buildReversal, buildTransfer } from '../support/movement-commands';
import {
  buildDelivery,
  createSentOrder,
  findOrder,
  listActiveLines,
  proposeRestock,
} from '../support/orders';
import { createSupplier } from '../support/purchasing';
import { buildAcceptReceipt, createReadReceipt } from '../support/receipts';
import { readExplanation } from '../support/scores';
import { createSyncedDevice } from '../support/test-device';
import { readCurrentRow, test as baseTest } from '../support/units';

describe.each(['before', 'after'])('a command in rolls, made offline %s the change to ft', (order) => {
  const test = baseTest.extend({
    /** Changes the unit, then pushes the commands that `buildCommands` returns for the time when they were made. */
    pushLate: ({ organization, clock, changeToFeet }, provide) =>
      provide(async (buildCommands) => {
        clock.advanceTime({ minutes: 1 });
        const earlierTime = takeTimestamp(clock);
        await changeToFeet();
        const occurred_at = order === 'before' ? earlierTime : takeTimestamp(clock);
        for (const command of buildCommands(occurred_at))
          await organization.manager.applyCommand({ ...command, occurred_at });
      }),
  });

  test('issues 2 rolls for $80', async ({ pushLate, organization, bin, readBin }) => {
    await pushLate(() => [buildIssue(bin, 2)]);
    const [{ qty_delta, unit_cost }] = await organization.findRows('movements', { type: 'issue' });
    expect([(await readBin()).quantity, qty_delta * unit_cost]).toEqual([300, -80]);
  });

  test('counts 4 rolls, a loss of $40', async ({ pushLate, organization, bin, readBin }) => {
    await pushLate((time) => [buildCount(bin, 4, time)]);
    const [{ variance, unit_cost }] = await organization.findRows('count_lines');
    expect([(await readBin()).quantity, variance * unit_cost]).toEqual([400, -40]);
  });

  test('submits a count of 4 rolls against 5', async ({ pushLate, organization, bin }) => {
    await pushLate((time) => [buildCount(bin, 4, time, { kind: 'submit_count' })]);
    expect(await organization.findRows('cycle_counts')).toMatchObject([
      { lines: [{ counted: 4, system: 5, unit_cost: 40 }] },
    ]);
  });

  test('transfers 2 rolls to a new bin and issues 1 from there', async ({ pushLate, organization, bin }) => {
    const { otherVanId } = organization;
    const predictedBin = { id: deriveBinId(otherVanId, 'B', bin.product_id) };
    await pushLate(() => [buildTransfer(bin, 2, otherVanId, { to_code: 'B' }), buildIssue(predictedBin, 1)]);
    expect((await readCurrentRow(organization, 'bins', predictedBin.id)).quantity).toBe(100);
  });

  test('accepts a receipt for 2 rolls at $45', async ({ pushLate, organization, bin, readBin }) => {
    const receipt = await createReadReceipt(organization, {
      lines: [{ description: 'PEX', qty: 2, unit_cost: 45 }],
    });
    await pushLate(() => [buildAcceptReceipt(receipt, {}, [{ product_id: bin.product_id }])]);
    const [{ qty_delta, unit_cost }] = await organization.findRows('movements', { type: 'receipt_scan' });
    expect([(await readBin()).quantity, qty_delta * unit_cost]).toEqual([700, 90]);
  });

  test('receives 2 of 3 ordered rolls for $80', async ({ pushLate, organization, bin, readBin }) => {
    const [line] = await createSentOrder(organization, [bin], 3);
    await pushLate(() => [buildDelivery(line, 2)]);
    const { lines } = await findOrder(organization, { id: line.order_id });
    const [{ qty_delta, unit_cost }] = await organization.findRows('movements', {
      order_line_id: lines[0].id,
    });
    expect(lines).toMatchObject([{ qty_ordered: 300, qty_received: 200, unit_cost: 0.4 }]);
    expect([(await readBin()).quantity, qty_delta * unit_cost]).toEqual([700, 80]);
  });

  test('enters an order of 3 rolls and receives 1', async ({ pushLate, organization, bin, readBin }) => {
    const { location_id, product_id, code } = bin;
    const order_id = randomUUID();
    await pushLate(() => [
      { kind: 'create_external_order', order_id, location_id, lines: [{ product_id, code, qty: 3 }] },
      buildDelivery({ order_id, id: deriveId(order_id, product_id, code) }, 1),
    ]);
    const { lines } = await findOrder(organization, { id: order_id });
    expect(lines).toMatchObject([{ qty_ordered: 300, qty_received: 100, unit_cost: 0.4 }]);
    expect((await readBin()).quantity).toBe(600);
  });

  test('proposes 1 roll, changes that to 2 and adds 1', async ({ pushLate, organization, bin }) => {
    const addition = {
      kind: 'add_proposal_line',
      location_id: bin.location_id,
      product_id: bin.product_id,
      qty: 1,
    };
    await pushLate(() => [addition, { kind: 'edit_proposal_line', bin_id: bin.id, qty: 2 }, addition]);
    expect(await listActiveLines(organization)).toMatchObject([{ qty_ordered: 300 }]);
  });

  test('sets a minimum of 2 rolls', async ({ pushLate, bin, readBin }) => {
    await pushLate(() => [{ kind: 'set_bin_levels', lines: [{ bin_id: bin.id, min_level: 2 }] }]);
    expect(await readBin()).toMatchObject({ min_level: 200, max_level: 600 });
  });

  test("sets the supplier's pack to 4 rolls", async ({ pushLate, organization, bin }) => {
    const supplier_id = await createSupplier(organization);
    await pushLate(() => [
      { kind: 'set_product_suppliers', supplier_id, lines: [{ product_id: bin.product_id, pack_size: 4 }] },
    ]);
    expect(await organization.findRows('product_suppliers')).toMatchObject([{ pack_size: 400 }]);
  });

  test('sets up a bin of 3 rolls', async ({ pushLate, organization, bin }) => {
    const location_id = organization.otherVanId;
    await pushLate(() => [
      {
        kind: 'set_bins',
        location_id,
        lines: [{ product_id: bin.product_id, min_level: 2, opening_qty: 3 }],
      },
    ]);
    expect(await organization.findRows('bins', { archived: false, location_id })).toMatchObject([
      { quantity: 300, min_level: 200, max_level: null },
    ]);
  });

  test('prices a roll at $50 and links a barcode for 4 rolls', async ({ pushLate, organization, bin }) => {
    const { product_id } = bin;
    await pushLate(() => [
      { kind: 'update_product', product_id, unit_cost: 50 },
      { kind: 'link_barcode', product_id, barcode: 'CASE-4', pack_quantity: 4 },
    ]);
    expect(await readCurrentRow(organization, 'products', product_id)).toMatchObject({
      unit_cost: 0.5,
      extra_barcodes: [{ pack_quantity: 100 }, { barcode: 'CASE-4', pack_quantity: 400 }],
    });
  });
});

describe('after the change to ft', () => {
  const test = baseTest;

  test('a late delivery that a count in rolls has found adds nothing', async ({
    organization,
    clock,
    bin,
    changeToFeet,
    readBin,
  }) => {
    const [line] = await createSentOrder(organization, [bin], 2);
    const occurred_at = takeTimestamp(clock);
    await organization.technician.applyCommand(buildCount(bin, 7, takeTimestamp(clock)));
    await changeToFeet();
    await organization.manager.applyCommand({ ...buildDelivery(line, 2), occurred_at });
    expect(await readBin()).toMatchObject({ quantity: 700, last_count_variance: 0 });
  });

  test('an issue in ft explains a shortage that was counted in rolls', async ({
    organization,
    clock,
    bin,
    changeToFeet,
    readBin,
  }) => {
    await organization.technician.applyCommand(buildCount(bin, 4, takeTimestamp(clock)));
    await changeToFeet();
    const device = await createSyncedDevice(organization.technician);
    const questions = await device.submitCommand(buildIssue(await readBin(), 100));
    await device.synchronize();
    expect(questions).toMatchObject([{ qtyDelta: -100, variance: -100 }]);
    expect(await readBin()).toMatchObject({ quantity: 400, last_count_variance: 0 });
  });

  test('a count of 4 rolls that is counted again as 400 ft is not summed', async ({
    organization,
    clock,
    bin,
    changeToFeet,
    readBin,
  }) => {
    await changeToFeet();
    const count = buildCount(bin, 4, takeTimestamp(clock));
    const { lines } = buildCount(await readBin(), 400, takeTimestamp(clock));
    await organization.technician.applyCommand({ ...count, lines: [...count.lines, ...lines] });
    expect((await readBin()).quantity).toBe(400);
  });

  test('lowering an issue of 2 rolls to 1 puts 100 ft back', async ({
    organization,
    bin,
    changeToFeet,
    readBin,
  }) => {
    const movement = await applyMovement(organization, bin, buildIssue(bin, 2));
    await changeToFeet();
    await organization.technician.pushCommands([buildCorrection(movement, 1), buildCorrection(movement, 1)]);
    expect((await readBin()).quantity).toBe(400);
  });

  test('reversing 1 of 2 lost rolls leaves $40 of $160 in the score', async ({
    organization,
    bin,
    changeToFeet,
  }) => {
    const movement = await applyMovement(organization, bin, buildAdjust(bin, -2));
    await changeToFeet();
    await organization.manager.applyCommand(buildReversal(movement, 1));
    expect(await readExplanation(organization)).toMatchObject({ penalty_a: 25 });
  });

  test('an order keeps the roll that arrived, and awaits the rest in ft', async ({
    organization,
    bin,
    changeToFeet,
  }) => {
    const [line] = await createSentOrder(organization, [bin], 3);
    await organization.technician.applyCommand(buildDelivery(line, 1));
    const { id } = await changeToFeet();
    expect(await organization.getRow('order_lines', line.id)).toMatchObject({
      qty_ordered: 1,
      qty_received: 1,
      unit_cost: 40,
    });
    expect(await organization.findRows('order_lines', { product_id: id })).toMatchObject([
      { order_id: line.order_id, qty_ordered: 200, qty_received: 0, unit_cost: 0.4 },
    ]);
  });

  test('reversing deliveries in rolls reopens the order in ft', async ({
    organization,
    bin,
    changeToFeet,
    readBin,
  }) => {
    const [line] = await createSentOrder(organization, [bin], 2);
    const movement = await applyMovement(organization, bin, buildDelivery(line, 2));
    const { id: product_id } = await changeToFeet();
    await organization.manager.pushCommands([buildReversal(movement, 1), buildReversal(movement, 1)]);
    const reopenedLine = { product_id, qty_ordered: 100, qty_received: 0, closed_at: null };
    expect(await findOrder(organization, { id: line.order_id })).toMatchObject({
      status: 'sent',
      lines: [reopenedLine, reopenedLine],
    });
    expect((await readBin()).quantity).toBe(500);
  });

  test('a proposed bin is not proposed again', async ({ organization, bin, changeToFeet }) => {
    await organization.technician.applyCommand(buildIssue(bin, 4));
    await proposeRestock(organization);
    await changeToFeet();
    expect((await proposeRestock(organization)).lines).toMatchObject([
      { qty_ordered: 500, reserves_bin: true },
    ]);
  });
});
