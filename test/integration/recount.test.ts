import { describe, expect } from 'vitest';
import { buildAdjust, buildCount, buildIssue } from '../support/commands';
import { listCountAdjustments, takeTimestamp, test as baseTest } from '../support/counts';
import { buildAcceptReceipt, createReadReceipt } from '../support/receipts';

const test = baseTest.extend({
  /** Pushes the named commands in the given order. They happened in the order of their keys, on a bin of 12. */
  pushInOrder({ technician, bin, clock }, provide) {
    const commands = {
      count: buildCount(bin, 4, takeTimestamp(clock)),
      issue: buildIssue(bin, 5, { occurred_at: takeTimestamp(clock) }),
      recount: buildCount(bin, 7, takeTimestamp(clock)),
      find: buildAdjust(bin, 10, { occurred_at: takeTimestamp(clock) }),
    };
    return provide(async (names) => {
      for (const name of names) await technician.applyCommand(commands[name]);
    });
  },
});

test.for([
  ['issue', 'count', 'find'],
  ['issue', 'find', 'count'],
  ['count', 'find', 'issue'],
])(
  'a count whose shortfall later stock covers is posted: %s, %s, %s',
  async (names, { organization, bin, pushInOrder }) => {
    await pushInOrder(names);

    expect(await listCountAdjustments(organization)).toEqual([-8]);
    expect(await organization.getRow('bins', bin.id)).toMatchObject({ quantity: 9, needs_recount: false });
  },
);

test.for([
  ['issue', 'count', 'recount', 'find'],
  ['issue', 'recount', 'count', 'find'],
  ['count', 'find', 'issue', 'recount'],
])(
  'a count that is short until its recount leaves no variance: %s, %s, %s, %s',
  async (names, { organization, bin, pushInOrder }) => {
    await pushInOrder(names);

    expect(await organization.findRows('count_lines', { needs_recount: false })).toMatchObject([
      { counted: 7, variance: 0 },
    ]);
    expect(await organization.getRow('bins', bin.id)).toMatchObject({ quantity: 17, needs_recount: false });
  },
);

describe('a bin that needs a recount', () => {
  test.beforeEach(({ pushInOrder }) => pushInOrder(['issue', 'count']));

  test('still needs it on another shelf', async ({ organization, bin }) => {
    await organization.manager.applyCommand({ kind: 'move_bin', bin_id: bin.id, code: 'B' });

    expect(await organization.findRows('bins', { needs_recount: true })).toMatchObject([
      { code: 'B', quantity: 7 },
    ]);
  });

  test("posts the variance in the counter's name when another member adds stock", async ({
    organization,
    technician,
    bin,
  }) => {
    await organization.manager.applyCommand(buildAdjust(bin, 10));

    expect(await organization.findRows('movements', { type: 'count_adjust' })).toMatchObject([
      { member_id: technician.id },
    ]);
  });

  test('is unchanged by a receipt whose parts went straight to the job', async ({
    organization,
    technician,
    bin,
  }) => {
    const receipt = await createReadReceipt(organization, {
      lines: [{ description: 'ELBOW', qty: 4, unit_cost: 1 }],
    });

    await technician.applyCommand(
      buildAcceptReceipt(receipt, { property_id: organization.propertyId }, [{ product_id: bin.product_id }]),
    );

    expect(await organization.getRow('bins', bin.id)).toMatchObject({ quantity: 7, needs_recount: true });
  });
});
