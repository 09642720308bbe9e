import { listOwnLateCountQuestions } from '@fti/mobile/data/late-count-answers';
import { describe, expect } from 'vitest';
import { buildAdjust, buildCount, buildIssue } from '../support/commands';
import { readBooks, test } from '../support/count-users';
import { takeTimestamp } from '../support/counts';
import { buildReversal, buildTransfer } from '../support/movement-commands';
import { buildDelivery, createSentOrder } from '../support/orders';
import { buildAcceptReceipt, createReadReceipt } from '../support/receipts';
import { readReportRows } from '../support/reports';

const listQuestions = ({ device }) => listOwnLateCountQuestions(device.snapshot).flat();

async function answerQuestions(user, isYes) {
  await user.device.synchronize();
  await user.device.answerLateCountQuestions(() => isYes);
  await user.device.synchronize();
}

/** The technician confirms a count offline. The manager then records `command`, and the phone syncs last. */
async function countOffline({ phone, desk, clock, bin }, counted, command) {
  await phone.device.submitCommand(buildCount(bin, counted, takeTimestamp(clock)));
  await desk.submitCommand(command);
  await phone.device.synchronize();
}

describe('a count that syncs after the record of parts that it found', () => {
  test('asks the counter and the author', async ({ phone, desk, clock, bin }) => {
    await countOffline({ phone, desk, clock, bin }, 9, buildIssue(bin, 3));
    await desk.device.synchronize();

    expect(listQuestions(phone)).toMatchObject([{ variance: -3, qtyDelta: -3 }]);
    expect(listQuestions(desk)).toMatchObject([{ variance: -3, qtyDelta: -3 }]);
  });

  test('yes takes the parts once, and the loss leaves the report', async ({
    organization,
    phone,
    desk,
    clock,
    bin,
  }) => {
    await countOffline({ phone, desk, clock, bin }, 9, buildIssue(bin, 3));

    await answerQuestions(phone, true);

    expect(await readBooks(organization, bin)).toEqual({ quantity: 9, variances: [0] });
    expect((await readReportRows(organization, 'losses')).filter((row) => row.lost_value)).toEqual([]);
    expect(await readReportRows(organization, 'usage')).toMatchObject([{ quantity: 3 }]);
  });

  test('yes adds a transfer to the van once', async ({ organization, phone, desk, clock, bin }) => {
    const source = await organization.createBin({
      location_id: organization.warehouseId,
      product_id: bin.product_id,
    });
    await countOffline({ phone, desk, clock, bin }, 15, buildTransfer(source, 3, bin.location_id));

    await answerQuestions(desk, true);

    expect(await readBooks(organization, bin)).toEqual({ quantity: 15, variances: [0] });
    expect(await organization.getQuantity(source)).toBe(2);
  });

  test('no changes nothing, and nobody is asked again', async ({ organization, phone, desk, clock, bin }) => {
    await countOffline({ phone, desk, clock, bin }, 9, buildIssue(bin, 3));

    await answerQuestions(phone, false);
    await desk.device.synchronize();

    expect(await readBooks(organization, bin)).toEqual({ quantity: 6, variances: [-3] });
    expect([...listQuestions(phone), ...listQuestions(desk)]).toEqual([]);
  });

  test('a yes from two people moves the record once', async ({ organization, phone, desk, clock, bin }) => {
    await countOffline({ phone, desk, clock, bin }, 6, buildIssue(bin, 3));
    await desk.device.synchronize();
    await desk.device.answerLateCountQuestions(() => true);

    await answerQuestions(phone, true);
    await desk.device.synchronize();

    expect(await readBooks(organization, bin)).toEqual({ quantity: 6, variances: [-3] });
    expect([...listQuestions(phone), ...listQuestions(desk)]).toEqual([]);
  });

  test('a record that was reversed meanwhile is not asked about', async ({
    organization,
    phone,
    desk,
    clock,
    bin,
  }) => {
    await countOffline({ phone, desk, clock, bin }, 9, buildAdjust(bin, -3));
    const [adjustment] = await organization.findRows('movements', { type: 'adjust' });
    await desk.submitCommand(buildReversal(adjustment, 3));
    await phone.device.synchronize();

    expect(listQuestions(phone)).toEqual([]);
  });

  test('reversing the record after a yes brings the loss back', async ({
    organization,
    phone,
    desk,
    clock,
    bin,
  }) => {
    await countOffline({ phone, desk, clock, bin }, 9, buildAdjust(bin, -3));
    await answerQuestions(phone, true);
    const [adjustment] = await organization.findRows('movements', { type: 'adjust' });

    await organization.manager.applyCommand(buildReversal(adjustment, 3));

    expect(await readBooks(organization, bin)).toEqual({ quantity: 9, variances: [-3] });
  });

  test('a delivery that its invoice has replaced is still asked about', async ({
    organization,
    phone,
    desk,
    clock,
    bin,
  }) => {
    const [line] = await createSentOrder(organization, [bin], 3);
    await countOffline({ phone, desk, clock, bin }, 15, buildDelivery(line, 3));
    const invoice = await createReadReceipt(organization, {
      lines: [{ description: '1/2in PEX elbow', qty: 3, unit_cost: 1.5 }],
    });
    const order_answers = [{ order_id: line.order_id, answer: 'delivered', seen_received_qty: 3 }];
    await organization.manager.applyCommand(buildAcceptReceipt(invoice, { order_answers }));

    await answerQuestions(phone, true);

    expect(await readBooks(organization, bin)).toEqual({ quantity: 15, variances: [0] });
  });

  test('yes follows a bin that has moved since', async ({ organization, phone, desk, clock, bin }) => {
    await countOffline({ phone, desk, clock, bin }, 9, buildIssue(bin, 3));
    await desk.submitCommand({ kind: 'move_bin', bin_id: bin.id, code: 'C3' });

    await answerQuestions(phone, true);

    const [movedBin] = await organization.findRows('bins', { code: 'C3' });
    expect(await readBooks(organization, movedBin)).toEqual({ quantity: 9, variances: [0] });
  });
});

describe('a record made on a phone that lacks the count', () => {
  test('is asked about once it has synced', async ({ organization, phone, desk, clock, bin }) => {
    await desk.countBin(bin, 9);
    clock.advanceTime({ minutes: 1 });
    await phone.device.submitCommand(buildIssue(bin, 3));

    await answerQuestions(phone, true);

    expect(await readBooks(organization, bin)).toEqual({ quantity: 9, variances: [0] });
  });

  test('yes for two counts moves it before the earlier', async ({
    organization,
    phone,
    desk,
    clock,
    bin,
  }) => {
    await desk.countBin(bin, 9);
    await desk.countBin(bin, 7);
    clock.advanceTime({ minutes: 1 });
    await phone.device.submitCommand(buildIssue(bin, 3));

    await answerQuestions(phone, true);

    expect(await readBooks(organization, bin)).toEqual({ quantity: 7, variances: [0, -2] });
  });
});

test('a no on the form is not asked again', async ({ phone, bin }) => {
  await phone.countBin(bin, 9);
  await phone.submitCommand(buildAdjust(bin, -3), () => false);

  expect(listQuestions(phone)).toEqual([]);
});

test('an issue after a remembered no is not asked about', async ({ phone, bin }) => {
  await phone.countBin(bin, 9);
  await phone.submitCommand(buildIssue(bin, 1), () => false);
  await phone.submitCommand(buildIssue(bin, 1));

  expect(listQuestions(phone)).toEqual([]);
});
