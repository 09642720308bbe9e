import { expect } from 'vitest';
import { test } from '../support/fixtures';
import { listProblems } from '../support/import-files';
import {
  BINS,
  buildBinsFile,
  listStock,
  previewUndo,
  requestConfirmation,
  requestUndo,
  runImport,
  undoImport,
} from '../support/imports';

/** Imports two bins, corrects the first, and undoes the import. That leaves the corrected bin. */
async function undoBeforeCorrection({ manager }, clock) {
  const importState = await runImport(
    manager,
    buildBinsFile('Van 1,A,T1,Tee,2,400,,', 'Van 1,B,C1,Cap,3,10,,'),
    BINS,
  );
  const correction = await runImport(manager, buildBinsFile('Van 1,A,T1,Tee,2,40,,'), BINS);
  await undoImport(manager, importState);
  clock.advanceTime({ seconds: 1 });
  return { importState, correction };
}

test('imports that were undone from the first to the last are undone in full by a further undo', async ({
  clock,
  organization,
}) => {
  const { importState, correction } = await undoBeforeCorrection(organization, clock);
  await undoImport(organization.manager, correction);
  await undoImport(organization.manager, importState);
  expect(await listStock(organization)).toEqual([]);
});

test('an undo that left nothing cannot be repeated', async ({ clock, organization }) => {
  const { importState, correction } = await undoBeforeCorrection(organization, clock);
  await undoImport(organization.manager, correction);
  await undoImport(organization.manager, importState);
  expect((await requestUndo(organization.manager, importState)).json().message).toBe(
    'This import has already been undone',
  );
});

test('a repeated undo leaves what the first took back and a later import gave again', async ({
  clock,
  organization,
}) => {
  const { importState, correction } = await undoBeforeCorrection(organization, clock);
  await undoImport(organization.manager, correction);
  await runImport(organization.manager, buildBinsFile('Van 1,B,C1,Cap,3,10,,'), BINS);
  await undoImport(organization.manager, importState);
  expect(await listStock(organization)).toEqual(['Van 1 B C1: 10']);
});

test('a repeated undo does not list the stock that the first took back', async ({ organization }) => {
  const { manager } = organization;
  const importState = await runImport(manager, buildBinsFile('Van 1,A,T1,Tee,2,400,,'), BINS);
  await runImport(manager, buildBinsFile('Van 1,A,T1,,,,6,'), BINS);
  const firstUndo = await undoImport(manager, importState);
  expect(listProblems((await previewUndo(manager, importState)).preview)).toEqual(
    listProblems(firstUndo.preview),
  );
});

function importNewLocation(admin) {
  return runImport(admin, buildBinsFile('Van 9,A,T1,Tee,2,4,,'), { ...BINS, create_locations: true });
}

test("an admin archives the location that a manager's undo had to leave", async ({ organization }) => {
  const importState = await importNewLocation(organization.admin);
  await undoImport(organization.manager, importState);
  await undoImport(organization.admin, importState);
  expect(await organization.findRows('locations', { name: 'Van 9' })).toMatchObject([{ archived: true }]);
});

test("a preview from before a colleague's partial undo cannot be confirmed", async ({
  organization: { admin, manager },
}) => {
  const importState = await importNewLocation(admin);
  const draft = await previewUndo(admin, importState);
  await undoImport(manager, importState);
  expect((await requestConfirmation(admin, draft)).statusCode).toBe(409);
});
