import { expect } from 'vitest';
import { test } from '../support/fixtures';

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
