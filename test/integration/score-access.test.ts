import { expect } from 'vitest';
import { test } from '../support/fixtures';
import { createEmptyOrganization } from '../support/test-organization';

async function getStatusCode(member, locationId) {
  return (await member.request('GET', `/api/locations/${locationId}/score`)).statusCode;
}

test("a manager reads any location's explanation", async ({ organization }) => {
  expect(await getStatusCode(organization.manager, organization.otherVanId)).toBe(200);
});

test("a technician cannot read another van's explanation", async ({ organization }) => {
  expect(await getStatusCode(organization.technician, organization.otherVanId)).toBe(404);
});

test("a technician cannot read a drop-off location's explanation", async ({ organization }) => {
  expect(await getStatusCode(organization.technician, organization.warehouseId)).toBe(404);
});

test("a manager cannot read another organization's explanation", async ({ server, organization }) => {
  const { manager } = await createEmptyOrganization(server);

  expect(await getStatusCode(manager, organization.vanId)).toBe(404);
});

test('a malformed location id is a bad request', async ({ organization }) => {
  expect(await getStatusCode(organization.manager, 'van-1')).toBe(400);
});
