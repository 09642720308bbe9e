import { expect } from 'vitest';
import { test as baseTest } from '../support/fixtures';

const KEPT_LEVELS = { min_level: 4, max_level: 20 };
const EDITED_LEVELS = { min_level: 1, max_level: 2 };

/** `bin` is the one whose levels are edited. */
const test = baseTest.extend({
  bin: async ({ organization }, provide) => provide(await organization.createBin({ name: 'Elbow' })),
});

const buildEdit = ({ id }) => ({ kind: 'set_bin_levels', lines: [{ bin_id: id, ...EDITED_LEVELS }] });

async function mergeParts(organization, bin) {
  const keptBin = await organization.createBin({ name: 'PEX elbow', ...KEPT_LEVELS });
  await organization.admin.applyCommand({
    kind: 'merge_products',
    duplicate_product_id: bin.product_id,
    product_id: keptBin.product_id,
  });
  return keptBin;
}

async function mergeShelves(organization, { id, product_id }) {
  const keptBin = await organization.createBin({ product_id, code: 'B', quantity: 0, ...KEPT_LEVELS });
  await organization.admin.applyCommand({ kind: 'move_bin', bin_id: id, code: 'B' });
  return keptBin;
}

test.for([
  ['part', mergeParts, 'PEX elbow on A'],
  ['shelf', mergeShelves, 'Elbow on B'],
])(
  "a level edit of a bin that joined another %s's bin leaves that bin's levels",
  async ([, mergeBin, keptName], { organization, bin }) => {
    const keptBin = await mergeBin(organization, bin);

    const result = await organization.manager.pushCommand(buildEdit(bin));

    expect(await organization.getRow('bins', keptBin.id)).toMatchObject(KEPT_LEVELS);
    expect(result.reason).toBe(`This bin has been merged into ${keptName}. Set the levels there.`);
  },
);

test('a level edit follows a move to an empty shelf', async ({ organization, bin }) => {
  await organization.admin.applyCommand({ kind: 'move_bin', bin_id: bin.id, code: 'B' });

  await organization.manager.applyCommand(buildEdit(bin));

  expect(await organization.findRows('bins', { code: 'B' })).toMatchObject([EDITED_LEVELS]);
});

test('a level edit is rejected when the bin was moved and then merged', async ({ organization, bin }) => {
  await organization.admin.applyCommand({ kind: 'move_bin', bin_id: bin.id, code: 'C' });
  const [movedBin] = await organization.findRows('bins', { code: 'C' });
  await mergeShelves(organization, movedBin);

  expect((await organization.manager.pushCommand(buildEdit(bin))).code).toBe('conflict');
});
