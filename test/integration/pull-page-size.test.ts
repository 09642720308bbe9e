import { PULL_PAGE_SIZE } from '@fti/server/features/sync/changed-rows';
import { expect } from 'vitest';
import { buildIssue } from '../support/commands';
import { test } from '../support/fixtures';
import { waitForScore } from '../support/scores';

/** Returns `<table>/<id>` for each row of each page after `since`, sorted. */
async function pullRowKeys(member, since, limit) {
  const rowKeys = [];
  for (let page = { cursor: since, has_more: true }; page.has_more;) {
    page = (await member.request('GET', `/sync/pull?since=${page.cursor}&limit=${limit}`)).json();
    for (const [table, rows] of Object.entries(page.changes))
      rowKeys.push(...rows.map((row) => `${table}/${row.id}`));
  }
  return rowKeys.sort();
}

// An issue and its command result have the same version and id, so some of these pages end on a tie.
test.for([
  ['a full download', 1],
  ['a full download', 3],
  ['an incremental pull', 1],
  ['an incremental pull', 3],
])('%s in pages of %i delivers each row once', async ([pullKind, limit], { server, organization }) => {
  const { admin } = organization;
  const bin = await organization.createBin();
  const since = pullKind === 'a full download' ? '' : (await admin.pullPage()).cursor;
  await admin.pushCommands([buildIssue(bin, 1), buildIssue(bin, 1), buildIssue(bin, 1)]);
  await waitForScore(server, organization);

  expect(await pullRowKeys(admin, since, limit)).toEqual(await pullRowKeys(admin, since, PULL_PAGE_SIZE));
});

test('a pull ends its page after `limit` rows', async ({ organization }) => {
  const { technician } = organization;
  const { cursor } = await technician.pullPage();
  for (const label of ['Unit 1', 'Unit 2', 'Unit 3']) await organization.createProperty(label);

  const page = (await technician.request('GET', `/sync/pull?since=${cursor}&limit=2`)).json();

  expect(page.changes.properties.map((property) => property.label).toSorted()).toEqual(['Unit 1', 'Unit 2']);
  expect(page.has_more).toBe(true);
});

test.for(['0', '10001', '1.5', 'all'])('a pull refuses the limit %s', async (limit, { organization }) => {
  const response = await organization.technician.request('GET', `/sync/pull?limit=${limit}`);

  expect(response.statusCode).toBe(400);
});
