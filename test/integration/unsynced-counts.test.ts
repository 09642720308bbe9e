import { describe, expect } from 'vitest';
import { buildCount, buildIssue } from '../support/commands';
import { readBooks, test } from '../support/count-users';
import { takeTimestamp } from '../support/counts';

test('opening stock on top of an unsynced count adds nothing', async ({ organization, phone, clock }) => {
  const bin = await organization.createBin({ quantity: 0 });
  await phone.device.synchronize();
  await phone.device.submitCommand(buildCount(bin, 28, takeTimestamp(clock)));
  clock.advanceTime({ minutes: 1 });
  await organization.createBin({ product_id: bin.product_id, quantity: 30 });

  await phone.device.synchronize();

  expect(await readBooks(organization, bin)).toEqual({ quantity: 28, variances: [-2] });
});

describe('a phone that has missed the merge of a bin of 12 and a bin of 5', () => {
  async function mergeUnseen({ organization, phone, clock, bin }) {
    const duplicate = await organization.createBin({ quantity: 5 });
    await phone.device.synchronize();
    clock.advanceTime({ minutes: 1 });
    await organization.manager.applyCommand({
      kind: 'merge_products',
      duplicate_product_id: duplicate.product_id,
      product_id: bin.product_id,
    });
    return duplicate;
  }

  async function countBin({ phone, clock }, bin, counted) {
    await phone.device.submitCommand(buildCount(bin, counted, takeTimestamp(clock)));
    await phone.device.synchronize();
    return phone.device.snapshot;
  }

  test.for(['kept', 'merged'])(
    'posts nothing for a count of the %s bin alone, and asks for a recount',
    async (name, { organization, phone, clock, bin }) => {
      const duplicate = await mergeUnseen({ organization, phone, clock, bin });

      const rows = await countBin({ phone, clock }, name === 'kept' ? bin : duplicate, 5);

      expect(rows.getRow('bins', bin.id)).toMatchObject({ quantity: 17, needs_recount: true });
    },
  );

  test('keeps that count unposted through later movements', async ({ organization, phone, clock, bin }) => {
    await countBin({ phone, clock }, await mergeUnseen({ organization, phone, clock, bin }), 5);

    await phone.submitCommand(buildIssue(bin, 1));

    expect(phone.device.snapshot.getRow('bins', bin.id)).toMatchObject({ quantity: 16, needs_recount: true });
  });

  test('posts the recount', async ({ organization, phone, clock, bin }) => {
    await countBin({ phone, clock }, await mergeUnseen({ organization, phone, clock, bin }), 5);

    const rows = await countBin({ phone, clock }, bin, 16);

    expect(rows.getRow('bins', bin.id)).toMatchObject({ quantity: 16, needs_recount: false });
  });

  test('posts a count of both bins', async ({ organization, phone, clock, bin }) => {
    const duplicate = await mergeUnseen({ organization, phone, clock, bin });
    const count = buildCount(bin, 11, takeTimestamp(clock));
    count.lines.push({ ...count.lines[0], bin_id: duplicate.id, counted: 4 });

    await phone.submitCommand(count);

    expect(await organization.getRow('bins', bin.id)).toMatchObject({ quantity: 15, needs_recount: false });
  });
});
