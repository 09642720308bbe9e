import { findDuplicateQuestion } from '@fti/domain/commands/receipts/duplicate-check';
import { describe, expect } from 'vitest';
import { buildCount } from '../support/commands';
import { test as baseTest } from '../support/fixtures';
import { buildReversal } from '../support/movement-commands';
import { buildAcceptReceipt, createPhoto, createReadReceipt, sumMovementValues } from '../support/receipts';
import { createSyncedDevice } from '../support/test-device';
import { createTestOrganization } from '../support/test-organization';

const ELBOW_LINE = { description: '1/2in PEX elbow', qty: 4, unit_cost: 1.25 };
const READING = {
  vendor_text: 'THE HOME DEPOT',
  purchase_date: '2027-03-01',
  total: 5.41,
  lines: [ELBOW_LINE],
};
const photo = await createPhoto();

/** `bin` holds 5 elbows. `original` is an open receipt for 4 more, sent as `photo`. */
const test = baseTest.extend({
  bin: async ({ organization }, provide) => provide(await organization.createBin()),
  original: async ({ organization, bin }, provide) =>
    provide(await createReadReceipt(organization, READING, { photo, location_id: bin.location_id })),
  technician: ({ organization }, provide) => provide(organization.technician),
});

function createOtherVanCopy(organization) {
  return createReadReceipt(organization, READING, {
    photo,
    member: organization.otherTechnician,
    location_id: organization.otherVanId,
  });
}

async function findQuestion(member, receipt, lines = receipt.lines) {
  const { snapshot } = await createSyncedDevice(member);
  return findDuplicateQuestion(snapshot, snapshot.getRow('receipts', receipt.id), lines);
}

describe('the review', () => {
  test('recognizes the same photo', async ({ organization, technician, original }) => {
    await technician.applyCommand(buildAcceptReceipt(original));

    const copy = await createReadReceipt(organization, READING, { photo });

    expect(await findQuestion(technician, copy)).toMatchObject({
      receipt_id: original.id,
      is_same_photo: true,
    });
  });

  test.for([
    ['read alike', {}],
    ['with a misread vendor', { vendor_text: 'THE TOME DEPOT #0456' }],
    ['with the vendor and date cut off', { vendor_text: null, purchase_date: null }],
    ['with a misread day', { purchase_date: '2027-03-07' }],
    ['with a misread year', { purchase_date: '2021-03-01' }],
    ['with the day read as the month', { purchase_date: '2027-01-03' }],
    ['with a date that is still to come', { purchase_date: '2029-08-21' }],
    ['with no total', { total: null }],
    ['with misread wording', { lines: [{ ...ELBOW_LINE, description: '1/2in PFX e1bow' }] }],
    ['with a stray line', { lines: [ELBOW_LINE, { description: 'TAX', qty: 1, unit_cost: 0.41 }] }],
  ])(
    'recognizes another photo of the paper, %s',
    async ([, changes], { organization, technician, original }) => {
      const copy = await createReadReceipt(organization, { ...READING, ...changes });

      expect(await findQuestion(technician, copy)).toMatchObject({
        receipt_id: original.id,
        is_same_photo: false,
      });
    },
  );

  test.for([
    ['date', { purchase_date: '2027-03-02' }],
    ['month', { purchase_date: '2027-02-01' }],
    ['vendor', { vendor_text: 'Ferguson' }],
    ['part at that price', { lines: [{ ...ELBOW_LINE, description: 'HOSE WASHER' }] }],
    ['quantity', { total: 6.77, lines: [{ ...ELBOW_LINE, qty: 5 }] }],
  ])('asks nothing about another %s', async ([, changes], { organization, technician, original }) => {
    await technician.applyCommand(buildAcceptReceipt(original));

    const receipt = await createReadReceipt(organization, { ...READING, ...changes });

    expect(await findQuestion(technician, receipt)).toBeUndefined();
  });

  test('recognizes lines that were entered by hand', async ({ organization, technician, original }) => {
    await technician.applyCommand(buildAcceptReceipt(original));
    const copy = await createReadReceipt(organization, { vendor_text: null, lines: [] });

    expect(await findQuestion(technician, copy, original.lines)).toMatchObject({ receipt_id: original.id });
  });

  test("tells another van's technician no location, person or line", async ({ organization, original }) => {
    const copy = await createOtherVanCopy(organization);

    expect(await findQuestion(organization.otherTechnician, copy)).toEqual({
      receipt_id: original.id,
      uploaded_at: original.uploaded_at,
      is_same_photo: true,
    });
  });

  test("ignores another organization's receipt", async ({ server, original }) => {
    const copy = await createReadReceipt(await createTestOrganization(server), READING, { photo });

    expect(copy).toMatchObject({ photo_digest: original.photo_digest, duplicate_of: null });
  });

  test('ignores a receipt that was wholly reversed', async ({ organization, technician, original }) => {
    await technician.applyCommand(buildAcceptReceipt(original));
    const [purchase] = await organization.findRows('movements', { type: 'receipt_scan' });
    await organization.manager.applyCommand(buildReversal(purchase, 4));

    const copy = await createReadReceipt(organization, READING, { photo });

    expect(await findQuestion(technician, copy)).toBeUndefined();
  });
});

describe('the same photo', () => {
  test.for([
    ['same', 9, 5],
    ['separate', 13, 10],
  ])(
    'answered "%s" leaves %d in stock and $%d of purchases',
    async (
      [duplicate_answer, expectedQuantity, expectedValue],
      { organization, technician, bin, original },
    ) => {
      const copy = await createReadReceipt(organization, READING, { photo });

      await technician.applyCommand(buildAcceptReceipt(copy, { duplicate_answer }));
      await technician.applyCommand(buildAcceptReceipt(original));

      expect(await organization.getQuantity(bin)).toBe(expectedQuantity);
      expect(await sumMovementValues(organization, 'receipt_scan')).toBe(expectedValue);
      expect(await organization.findRows('receipts')).toMatchObject([{ flags: [] }, { flags: [] }]);
    },
  );

  test('is rejected in another van when nothing was asked', async ({
    organization,
    technician,
    bin,
    original,
  }) => {
    await organization.otherTechnician.applyCommand(
      buildAcceptReceipt(await createOtherVanCopy(organization)),
    );

    const result = await technician.pushCommand(buildAcceptReceipt(original));

    expect(result.reason).toBe('This photo was already accepted as another receipt, so nothing was added');
    expect(await organization.getQuantity(bin)).toBe(5);
  });

  test('is asked about after that rejection', async ({ organization, technician, original }) => {
    await organization.otherTechnician.applyCommand(
      buildAcceptReceipt(await createOtherVanCopy(organization)),
    );
    await technician.pushCommand(buildAcceptReceipt(original));

    expect(await findQuestion(technician, original)).toMatchObject({ is_same_photo: true });
  });

  test('accepted in two vans at once posts once', async ({ organization, technician, original }) => {
    const copy = await createOtherVanCopy(organization);

    await Promise.all([
      technician.pushCommand(buildAcceptReceipt(original)),
      organization.otherTechnician.pushCommand(buildAcceptReceipt(copy)),
    ]);

    expect(await sumMovementValues(organization, 'receipt_scan')).toBe(5);
  });

  test('cannot be dismissed on both receipts', async ({ organization, technician, original }) => {
    const copy = await createOtherVanCopy(organization);
    await technician.applyCommand(buildAcceptReceipt(original, { lines: [], reason: 'Sent twice' }));

    const result = await organization.otherTechnician.pushCommand(
      buildAcceptReceipt(copy, { duplicate_answer: 'same' }),
    );

    expect(result.reason).toBe('The other copy of this receipt added no parts, so this one has to add them');
    expect(await findQuestion(organization.otherTechnician, copy)).toBeUndefined();
  });
});

describe('a look-alike that nobody was asked about', () => {
  async function acceptTwice(organization, original, fields) {
    const copy = await createReadReceipt(organization, READING);
    for (const receipt of [original, copy])
      await organization.technician.applyCommand(buildAcceptReceipt(receipt, fields));
    return {
      kind: 'resolve_receipt_flag',
      receipt_id: copy.id,
      other_id: original.id,
      is_same_purchase: true,
    };
  }

  test('applies and is flagged', async ({ organization, bin, original }) => {
    const { receipt_id } = await acceptTwice(organization, original);

    expect(await organization.getQuantity(bin)).toBe(13);
    expect((await organization.getRow('receipts', receipt_id)).flags).toEqual([
      { kind: 'receipt', other_id: original.id },
    ]);
  });

  test.for([
    [true, 9],
    [false, 13],
  ])(
    'resolved with is_same_purchase %s leaves %d',
    async ([is_same_purchase, expectedQuantity], { organization, bin, original }) => {
      const resolution = await acceptTwice(organization, original);

      await organization.manager.applyCommand({ ...resolution, is_same_purchase });

      expect(await organization.getQuantity(bin)).toBe(expectedQuantity);
      expect((await organization.getRow('receipts', resolution.receipt_id)).flags).toEqual([]);
    },
  );

  test('charges its job once after it is resolved', async ({ organization, bin, original }) => {
    const resolution = await acceptTwice(organization, original, { property_id: organization.propertyId });

    await organization.manager.applyCommand(resolution);

    expect(await sumMovementValues(organization, 'issue')).toBe(-5);
    expect(await organization.getQuantity(bin)).toBe(5);
  });

  test('explains the shortage of a count in between', async ({
    organization,
    technician,
    bin,
    original,
    clock,
  }) => {
    const resolution = await acceptTwice(organization, original);
    clock.advanceTime({ hours: 1 });
    await technician.applyCommand(buildCount(bin, 9, clock.now().toISOString()));
    clock.advanceTime({ hours: 1 });

    await organization.manager.applyCommand(resolution);

    expect(await organization.getRow('bins', bin.id)).toMatchObject({ quantity: 9, last_count_variance: 0 });
  });

  test('is resolved by only one of two managers', async ({ organization, original }) => {
    const resolution = await acceptTwice(organization, original);
    await organization.manager.applyCommand(resolution);

    expect((await organization.admin.pushCommand(resolution)).reason).toBe(
      'A manager has already checked this receipt',
    );
  });

  test('stays in stock when its original has been reversed', async ({ organization, bin, original }) => {
    const resolution = await acceptTwice(organization, original);
    const [purchase] = await organization.findRows('movements', { receipt_id: original.id });
    await organization.manager.applyCommand(buildReversal(purchase, 4));

    await organization.manager.applyCommand(resolution);

    expect(await organization.getQuantity(bin)).toBe(9);
  });
});
