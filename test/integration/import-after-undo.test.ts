import { describe, expect } from 'vitest';
import { buildAdjust, buildCount } from '../support/commands';
import { takeTimestamp } from '../support/counts';
import { test } from '../support/fixtures';
import { BINS, buildBinsFile, CATALOG, listStock, runImport, undoImport } from '../support/imports';
import { waitForScore } from '../support/scores';

const WRONG_FILE = buildBinsFile('Van 1,A,T1,Tee,200,400,,');
const CORRECTED_FILE = buildBinsFile('Van 1,A,T1,Tee,2,40,,');

function buildOpeningStock({ location_id, product_id, code }, opening_qty) {
  return { kind: 'set_bins', location_id, lines: [{ product_id, code, opening_qty }] };
}

test('a count that was queued before an undo and the corrected file finds no variance', async ({
  server,
  clock,
  organization,
}) => {
  const importState = await runImport(organization.manager, WRONG_FILE, BINS);
  const [bin] = await organization.findRows('bins');
  clock.advanceTime({ minutes: 1 });
  const countedAt = clock.now().toISOString();
  clock.advanceTime({ minutes: 1 });
  await undoImport(organization.manager, importState);
  await runImport(organization.manager, CORRECTED_FILE, BINS);
  await organization.technician.applyCommand({ ...buildCount(bin, 40, countedAt), occurred_at: countedAt });
  expect(await listStock(organization)).toEqual(['Van 1 A T1: 40']);
  expect((await waitForScore(server, organization)).score).toBe(100);
});

describe('an undone import that is repeated on another shelf', () => {
  const MOVED_FILE = buildBinsFile('Van 1,B,T1,Tee,2,40,,');

  /** Returns a count of 40 on shelf A, from before the undo. */
  async function undoCountedImport(organization, clock) {
    const importState = await runImport(organization.manager, CORRECTED_FILE, BINS);
    const [bin] = await organization.findRows('bins');
    takeTimestamp(clock);
    const occurred_at = takeTimestamp(clock);
    await undoImport(organization.manager, importState);
    return { ...buildCount(bin, 40, occurred_at), occurred_at };
  }

  test('is not doubled by a queued count of the first shelf', async ({ clock, organization }) => {
    const count = await undoCountedImport(organization, clock);
    await runImport(organization.manager, MOVED_FILE, BINS);
    await organization.technician.applyCommand(count);
    expect(await listStock(organization)).toEqual(['Van 1 B T1: 40']);
    expect(await organization.findRows('count_lines')).toMatchObject([{ variance: 0 }]);
  });

  test('keeps that count on the first shelf when the file lists both', async ({ clock, organization }) => {
    const count = await undoCountedImport(organization, clock);
    await runImport(
      organization.manager,
      buildBinsFile('Van 1,B,T1,Tee,2,5,,', 'Van 1,A,T1,Tee,2,40,,'),
      BINS,
    );
    await organization.technician.applyCommand(count);
    expect(await listStock(organization)).toEqual(['Van 1 A T1: 40', 'Van 1 B T1: 5']);
  });

  test('can be undone and repeated on the first shelf', async ({ clock, organization }) => {
    const count = await undoCountedImport(organization, clock);
    await undoImport(organization.manager, await runImport(organization.manager, MOVED_FILE, BINS));
    expect(await listStock(organization)).toEqual([]);
    await runImport(organization.manager, CORRECTED_FILE, BINS);
    await organization.technician.applyCommand(count);
    expect(await listStock(organization)).toEqual(['Van 1 A T1: 40']);
  });
});

test('the stock of a corrected file is received at its corrected cost', async ({ clock, organization }) => {
  await undoImport(organization.manager, await runImport(organization.manager, WRONG_FILE, BINS));
  clock.advanceTime({ minutes: 1 });
  await runImport(organization.manager, CORRECTED_FILE, BINS);
  expect(await organization.findRows('movements', { qty_delta: 40 })).toMatchObject([{ unit_cost: 2 }]);
});

test('a bin that an undo archived can be added by hand with opening stock', async ({ organization }) => {
  await organization.createProduct({ sku: 'T1' });
  await undoImport(organization.manager, await runImport(organization.manager, WRONG_FILE, BINS));
  const [bin] = await organization.findRows('bins');
  await organization.manager.applyCommand(buildOpeningStock(bin, 40));
  expect(await listStock(organization)).toEqual(['Van 1 A T1: 40']);
});

test('a bin that was used up and archived gets no opening stock', async ({ organization }) => {
  const bin = await organization.createBin({ quantity: 5 });
  await organization.manager.applyCommand(buildAdjust(bin, -5));
  await organization.manager.applyCommand({ kind: 'archive_bin', bin_id: bin.id, archived: true });
  expect(await organization.manager.pushCommand(buildOpeningStock(bin, 40))).toMatchObject({
    reason: expect.stringContaining('already has stock history'),
  });
});

test('a SKU from the wrong column does not come back with its undone part', async ({ organization }) => {
  const content = 'Code,Name\nPLUMBING,Tee';
  await undoImport(organization.manager, await runImport(organization.manager, content, CATALOG));
  await runImport(organization.manager, content, { ...CATALOG, sources: { sku: null } });
  expect(await organization.findRows('products', { archived: false })).toMatchObject([
    { sku: expect.stringMatching(/^P-/) },
  ]);
});

test('a file without SKUs brings its undone parts back', async ({ organization }) => {
  const content = 'Name,Cost\nTee,2';
  await undoImport(organization.manager, await runImport(organization.manager, content, CATALOG));
  await runImport(organization.manager, content, CATALOG);
  expect(await organization.findRows('products')).toMatchObject([{ archived: false }]);
});
