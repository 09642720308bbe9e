import { verifyLedger } from '@fti/server/features/ledger/verify-ledger';
import { describe, expect } from 'vitest';
import { buildAdjust, buildIssue } from '../support/commands';
import { takeTimestamp } from '../support/counts';
import { readFleetActivity } from '../support/fleet';
import { applyMovement, buildCorrection, buildReversal } from '../support/movement-commands';
import { readProductChanges, readReportRows } from '../support/reports';
import { buildUnitChange, readCurrentRow, test } from '../support/units';

describe('after issuing 2 rolls, changing to ft, putting 1 roll back and issuing 30 ft', () => {
  test.beforeEach(async ({ organization, bin, changeToFeet, readBin }) => {
    const movement = await applyMovement(organization, bin, buildIssue(bin, 2));
    await changeToFeet();
    await organization.technician.pushCommands([
      buildCorrection(movement, 1),
      buildIssue(await readBin(), 30),
    ]);
  });

  test('Parts used has one row of 130 ft', async ({ organization }) => {
    expect(await readReportRows(organization, 'usage')).toMatchObject([
      { sku: 'PEX-1', unit: 'ft', quantity: 130, value: 52 },
    ]);
  });

  test('the reconciliation has no cost change', async ({ organization }) => {
    expect(await readReportRows(organization, 'reconciliation')).toMatchObject([
      { closing: 370, closing_value: 148, revaluation: 0 },
    ]);
  });

  test('the movements download has each in its own unit', async ({ organization }) => {
    const rows = await readReportRows(organization, 'movements', { type: 'issue' });
    expect(rows.map(({ quantity, unit }) => `${quantity} ${unit}`)).toEqual(['-2 roll', '100 ft', '-30 ft']);
  });

  test('stock advice sees 130 ft of use', async ({ organization: { manager, vanId } }) => {
    const usage = (await manager.request('GET', `/api/locations/${vanId}/usage`)).json();
    expect(usage.products).toMatchObject([{ weekly_quantities: [130] }]);
  });

  test('the ledger verifies', async ({ server }) => {
    expect(await verifyLedger(server.database)).toEqual([]);
  });
});

test('a late issue of 1 each is rounded into boxes of 12, and the ledger verifies', async ({
  server,
  organization,
  clock,
}) => {
  const bin = await organization.createBin({ quantity: 24 });
  const occurred_at = takeTimestamp(clock);
  await organization.manager.applyCommand(
    buildUnitChange(bin, { unit: 'box', conversion: { qty: 12, replacement_qty: 1 } }),
  );
  await organization.technician.applyCommand(buildIssue(bin, 1, { occurred_at }));
  expect((await readCurrentRow(organization, 'bins', bin.id)).quantity).toBe(1.92);
  expect(await verifyLedger(server.database)).toEqual([]);
});

test('a large loss in rolls is netted with its reversal in ft', async ({
  organization,
  bin,
  changeToFeet,
}) => {
  const loss = await applyMovement(organization, bin, buildAdjust(bin, -5));
  await changeToFeet();
  await organization.manager.applyCommand(buildReversal(loss, 1));
  expect((await readFleetActivity(organization)).findings).toMatchObject([
    { kind: 'large_adjustments', value: 160 },
  ]);
});

test("a bin's history reaches back through a move and a merge", async ({ organization }) => {
  const { technician, manager } = organization;
  const [bin, duplicateBin] = [
    await organization.createBin({ code: 'C3', quantity: 9 }),
    await organization.createBin(),
  ];
  await technician.applyCommand(buildIssue(duplicateBin, 2));
  await manager.pushCommands([
    { kind: 'move_bin', bin_id: duplicateBin.id, code: 'C3' },
    { kind: 'merge_products', duplicate_product_id: duplicateBin.product_id, product_id: bin.product_id },
  ]);
  const { movements } = (await technician.request('GET', `/api/movements?bin_id=${bin.id}`)).json();
  const deltas = movements.filter(({ transfer_group }) => !transfer_group).map(({ qty_delta }) => qty_delta);
  expect(deltas.sort()).toEqual([-2, 5, 9]);
});

describe("a part's changes", () => {
  test('name who changed the cost, when, and what it did to the stock of that time', async ({
    organization,
    clock,
  }) => {
    const { manager, technician } = organization;
    const bin = await organization.createBin({ quantity: 4, unit_cost: 780 });
    await manager.applyCommand({ kind: 'update_product', product_id: bin.product_id, unit_cost: 7.8 });
    const changed_at = takeTimestamp(clock);
    await technician.applyCommand(buildIssue(bin, 3));
    expect((await readProductChanges(organization, bin.product_id)).changes).toMatchObject([
      {
        member_id: manager.id,
        changed_at,
        details: { kind: 'cost', previous_unit_cost: 780, unit_cost: 7.8, value_change: -3088.8 },
      },
    ]);
  });

  test('name who merged 4 at $9 into a part at $4.50', async ({ organization }) => {
    const product_id = await organization.createProduct({ unit_cost: 4.5 });
    const { product_id: duplicate_product_id } = await organization.createBin({ quantity: 4, unit_cost: 9 });
    await organization.manager.applyCommand({ kind: 'merge_products', duplicate_product_id, product_id });
    expect((await readProductChanges(organization, product_id)).changes).toMatchObject([
      {
        member_id: organization.manager.id,
        details: { kind: 'merge', duplicate_product_id, value_change: -18 },
      },
    ]);
  });

  test('keep a level change from before a change of unit', async ({ organization, bin, changeToFeet }) => {
    await organization.admin.applyCommand({
      kind: 'set_bin_levels',
      lines: [{ bin_id: bin.id, min_level: 2 }],
    });
    const { id } = await changeToFeet();
    expect((await readProductChanges(organization, id)).changes).toMatchObject([
      { member_id: organization.manager.id, details: { kind: 'unit', previous_unit: 'roll', unit: 'ft' } },
      {
        member_id: organization.admin.id,
        details: { kind: 'levels', previous_levels: { min_level: 1 }, levels: { min_level: 2 } },
      },
    ]);
  });

  test('continue on a second page', async ({ organization, bin: { product_id } }) => {
    await organization.manager.pushCommands(
      Array.from({ length: 25 }, (_value, unit_cost) => ({ kind: 'update_product', product_id, unit_cost })),
    );
    const firstPage = await readProductChanges(organization, product_id);
    const secondPage = await readProductChanges(organization, product_id, firstPage.next_before);
    expect(new Set([...firstPage.changes, ...secondPage.changes].map(({ id }) => id)).size).toBe(25);
  });
});
