import { randomUUID } from 'node:crypto';
import { IMPORT_LIMITS, MAX_IMPORT_FILE_BYTES } from '@fti/domain/wire/imports';
import { MAX_DRAFTS_PER_MEMBER } from '@fti/server/features/imports/drafts';
import { expect } from 'vitest';
import { test } from '../support/fixtures';
import {
  CATALOG,
  previewImport,
  requestConfirmation,
  uploadImportFile,
  waitForImport,
} from '../support/imports';
import { createEmptyOrganization } from '../support/test-organization';

const PARTS = 'Name,Cost\nTee,1';

test.for([
  ['GET', '/api/imports'],
  ['POST', '/api/imports?kind=catalog&file_name=list.csv'],
  ['GET', '/api/imports/:id'],
  ['GET', '/api/imports/:id/problems'],
  ['POST', '/api/imports/:id/preview'],
  ['POST', '/api/imports/:id/confirm'],
  ['POST', '/api/imports/:id/undo'],
  ['GET', '/api/exports/catalog?format=csv'],
  ['GET', '/api/exports/bins/template?format=xlsx'],
])('a technician is refused at %s %s', async ([method, path], { organization }) => {
  const response = await organization.technician.request(method, path.replace(':id', randomUUID()));
  expect(response.statusCode).toBe(403);
});

test('a manager cannot confirm the draft of someone else', async ({ organization }) => {
  const draft = await previewImport(organization.admin, PARTS, CATALOG);
  expect((await requestConfirmation(organization.manager, draft)).statusCode).toBe(404);
});

test('another organization cannot read an import', async ({ server, organization: { manager } }) => {
  const draft = await previewImport(manager, PARTS, CATALOG);
  await requestConfirmation(manager, draft);
  const { admin: otherAdmin } = await createEmptyOrganization(server);
  expect((await otherAdmin.request('GET', `/api/imports/${draft.id}`)).statusCode).toBe(404);
});

test('a preview that has been replaced cannot be confirmed', async ({ organization: { manager } }) => {
  const draft = await previewImport(manager, PARTS, CATALOG);
  await manager.request('POST', `/api/imports/${draft.id}/preview`, {
    ...CATALOG,
    sources: { unit_cost: null },
  });
  expect((await requestConfirmation(manager, draft)).json().message).toBe(
    'The preview has changed. Check it again.',
  );
});

test('a preview with an open question cannot be confirmed', async ({ organization: { manager } }) => {
  const draft = await previewImport(manager, 'Name,Cost\nTee,1.250', CATALOG);
  expect((await requestConfirmation(manager, draft)).json().message).toBe('Say how to read the numbers');
});

test('confirming twice imports once', async ({ organization: { manager } }) => {
  const draft = await previewImport(manager, PARTS, CATALOG);
  const responses = await Promise.all([
    requestConfirmation(manager, draft),
    requestConfirmation(manager, draft),
  ]);
  expect(responses.map((response) => response.statusCode)).toEqual([200, 200]);
  expect(await waitForImport(manager, draft)).toMatchObject({ status: 'finished', rejection_count: 0 });
});

test('a file past the size limit is refused with the limit', async ({ organization: { manager } }) => {
  const response = await uploadImportFile(manager, 'catalog', Buffer.alloc(MAX_IMPORT_FILE_BYTES + 1));
  expect([response.statusCode, response.json().message]).toEqual([
    413,
    expect.stringContaining('at most 50 MB'),
  ]);
});

test('an empty upload is refused with its cause', async ({ organization: { manager } }) => {
  const response = await uploadImportFile(manager, 'catalog', '');
  expect([response.statusCode, response.json().message]).toEqual([422, 'This file is empty']);
});

test('a further upload deletes the oldest draft', async ({ clock, organization }) => {
  const draftIds = [];
  for (let count = 0; count <= MAX_DRAFTS_PER_MEMBER; count++) {
    clock.advanceTime({ seconds: 1 });
    draftIds.push((await previewImport(organization.manager, PARTS, CATALOG)).id);
  }
  const response = await organization.manager.request('GET', `/api/imports/${draftIds[0]}`);
  expect(response.statusCode).toBe(404);
});

test('the problem report lists the problems that do not fit in the preview', async ({
  organization: { manager },
}) => {
  const { id } = await previewImport(
    manager,
    PARTS + '\nTee,1'.repeat(IMPORT_LIMITS.listedRows + 1),
    CATALOG,
  );
  const { body } = await manager.request('GET', `/api/imports/${id}/problems`);
  expect(body.trim().split('\r\n').at(-1)).toBe('103,Tee,Repeats row 2,Yes');
});
