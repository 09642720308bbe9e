import { expect } from 'vitest';
import { buildAdjust, buildCount, buildIssue } from '../support/commands';
import { readBooks, test as baseTest } from '../support/count-users';
import { takeTimestamp } from '../support/counts';
import { queueDiscard, queueResend } from '../support/rejections';

// The books hold 12. Nobody records that 20 more arrive, so an issue of 18 is rejected, and a count then finds 14.
const test = baseTest.extend({
  async phone({ phone, technician, bin, clock }, provide) {
    takeTimestamp(clock);
    await technician.pushCommand(buildIssue(bin, 18));
    takeTimestamp(clock);
    await technician.applyCommand(buildCount(bin, 14, takeTimestamp(clock)));
    await phone.device.synchronize();
    await provide(phone);
  },
});

test('recording the stock that a rejected issue lacked asks about the count that found both', async ({
  organization,
  phone,
  bin,
}) => {
  const questions = await phone.device.submitCommand(buildAdjust(bin, 20));
  await queueResend(phone.device);
  await phone.device.synchronize();

  expect(questions).toMatchObject([{ qtyDelta: 20, variance: undefined }]);
  expect(await readBooks(organization, bin)).toEqual({ quantity: 14, variances: [0] });
});

test('the counter is asked afterwards when that stock came from a device without the rejection', async ({
  organization,
  phone,
  bin,
}) => {
  await organization.manager.applyCommand({ ...buildAdjust(bin, 20), not_counted: [] });
  await phone.device.synchronize();

  await phone.device.answerLateCountQuestions(() => true);
  await queueResend(phone.device);
  await phone.device.synchronize();

  expect(await readBooks(organization, bin)).toEqual({ quantity: 14, variances: [0] });
});

test('a discarded rejection raises no question', async ({ phone, bin }) => {
  await queueDiscard(phone.device);

  expect(await phone.device.submitCommand(buildAdjust(bin, 20))).toEqual([]);
});
