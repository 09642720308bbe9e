import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request as createRequest } from 'node:http';
import { json as readJson } from 'node:stream/consumers';
import { describe, expect } from 'vitest';
import { buildAdjust } from '../support/commands';
import { test as baseTest } from '../support/fixtures';

const test = baseTest.extend({
  bin: async ({ organization }, provide) => provide(await organization.createBin({ quantity: 0 })),
});

const buildText = (length) => 'x'.repeat(length);
const buildProductUpdate = ({ product_id }, fields) => ({ kind: 'update_product', product_id, ...fields });
const buildProperty = (fields) => ({
  kind: 'create_property',
  property_id: randomUUID(),
  label: 'Unit 1',
  address_text: '',
  ...fields,
});

/** The limits of docs/limits.md: a name, the largest valid value, an invalid one, and a command that uses either. */
const FIELD_LIMITS = [
  ['a quantity', 99_999_999.99, 100_000_000, buildAdjust],
  ["a quantity's decimals", 0.01, 0.011, buildAdjust],
  ['a unit cost', 9_999_999, 9_999_999.01, (bin, unit_cost) => buildProductUpdate(bin, { unit_cost })],
  ["a unit cost's decimals", 0.000001, 0.0000011, (bin, unit_cost) => buildProductUpdate(bin, { unit_cost })],
  ['a name', 200, 201, (bin, length) => buildProductUpdate(bin, { name: buildText(length) })],
  ['a barcode', 200, 201, (bin, length) => buildProductUpdate(bin, { barcode: buildText(length) })],
  ['a label', 200, 201, (_bin, length) => buildProperty({ label: buildText(length) })],
  ['an address', 200, 201, (_bin, length) => buildProperty({ address_text: buildText(length) })],
  ['a SKU', 64, 65, (bin, length) => buildProductUpdate(bin, { sku: buildText(length) })],
  ['a unit', 64, 65, (bin, length) => buildProductUpdate(bin, { unit: buildText(length) })],
  ['a shelf code', 64, 65, (bin, length) => ({ kind: 'move_bin', bin_id: bin.id, code: buildText(length) })],
  ['a note', 1000, 1001, (bin, length) => buildAdjust(bin, 1, { note: buildText(length) })],
  [
    'the lines of a command',
    5000,
    5001,
    (bin, length) => ({
      kind: 'set_bin_levels',
      lines: Array(length).fill({ bin_id: bin.id, min_level: 1 }),
    }),
  ],
];

test.for(FIELD_LIMITS)(
  '%s: %d is accepted, and %d is rejected as invalid',
  async ([, validValue, invalidValue, buildCommand], { organization, bin }) => {
    const results = await organization.admin.pushCommands([
      buildCommand(bin, invalidValue),
      buildCommand(bin, validValue),
    ]);

    expect(results).toMatchObject([
      {
        status: 'rejected',
        code: 'invalid',
        reason: expect.stringMatching(/too large|at most|less than or equal/),
      },
      { status: 'applied' },
    ]);
  },
);

describe.for([
  ['/sync/push', 4 * 1024 * 1024],
  ['/api/invitations', 64 * 1024],
  ['/session', 64 * 1024],
  ['/api/imports?kind=catalog&file_name=parts.csv', 50 * 1024 * 1024],
])('a body for %s', ([path, maxBytes]) => {
  test(`that announces over ${maxBytes} bytes is refused before it is sent`, async ({
    server,
    organization,
  }) => {
    const request = createRequest(server.url + path, {
      method: 'POST',
      headers: {
        authorization: `Bearer ${await organization.admin.getToken()}`,
        'content-type': 'application/json',
        'content-length': maxBytes + 1,
      },
    });

    request.flushHeaders();
    const [response] = await once(request, 'response');
    const { message } = await readJson(response);
    request.destroy();

    expect([response.statusCode, message]).toEqual([413, expect.stringMatching(/too large|at most/)]);
  });
});

test('a pull page holds at most 10,000 rows', async ({ server, organization }) => {
  await server.query(
    `insert into properties
     select (jsonb_populate_record(properties, jsonb_build_object('id', gen_random_uuid()))).*
     from properties, generate_series(1, 10000) where id = $1`,
    [organization.propertyId],
  );

  const { changes, has_more } = await organization.technician.pullPage();

  expect([Object.values(changes).flat().length, has_more]).toEqual([10_000, true]);
});
