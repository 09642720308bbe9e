import { randomUUID } from 'node:crypto';
import { LIMITS } from '@fti/domain/primitives/limits';
import { describe, expect } from 'vitest';
import { buildAdjust, buildIssue } from '../support/commands';
import { test } from '../support/fixtures';

const listStatuses = (results) => results.map((result) => result.status);

test('an issue lowers the bin and records its property, cost and author', async ({ organization }) => {
  const { technician, propertyId } = organization;
  const bin = await organization.createBin({ quantity: 5, unit_cost: 1.25 });

  await technician.applyCommand(buildIssue(bin, 2, { property_id: propertyId }));

  expect(await organization.getQuantity(bin)).toBe(3);
  expect(await organization.findRows('movements', { type: 'issue' })).toMatchObject([
    { qty_delta: -2, property_id: propertyId, unit_cost: 1.25, member_id: technician.id, synced: true },
  ]);
});

test('20 simultaneous issues of 1 from a bin of 5 apply five and flag fifteen', async ({ organization }) => {
  const bin = await organization.createBin({ quantity: 5 });

  const results = await Promise.all(
    Array.from({ length: 20 }, () => organization.technician.pushCommand(buildIssue(bin, 1))),
  );

  expect(results.filter((result) => result.status === 'applied')).toHaveLength(5);
  expect(await organization.findRows('command_results', { reason: 'Only 0 on hand' })).toHaveLength(15);
  expect(await organization.getQuantity(bin)).toBe(0);
});

test('the same command sent twice at once applies once', async ({ organization }) => {
  const bin = await organization.createBin({ quantity: 5 });
  const command = buildIssue(bin, 2, { client_id: randomUUID() });

  const results = await Promise.all(
    [command, command].map((copy) => organization.technician.pushCommand(copy)),
  );

  expect(listStatuses(results).sort()).toEqual(['applied', 'duplicate']);
  expect(await organization.getQuantity(bin)).toBe(3);
});

test('the same command twice in one push applies once', async ({ organization }) => {
  const command = buildIssue(await organization.createBin(), 2, { client_id: randomUUID() });

  expect(listStatuses(await organization.technician.pushCommands([command, command]))).toEqual([
    'applied',
    'duplicate',
  ]);
});

test('a rejected command stays rejected after stock arrives', async ({ organization }) => {
  const { technician } = organization;
  const bin = await organization.createBin({ quantity: 5 });
  const command = buildIssue(bin, 6, { client_id: randomUUID() });
  await technician.pushCommand(command);
  await technician.applyCommand(buildAdjust(bin, 10));

  expect(await technician.pushCommand(command)).toMatchObject({
    status: 'rejected',
    reason: 'Only 5 on hand',
  });
});

test('an issue with one short line moves nothing', async ({ organization }) => {
  const [bin, shortBin] = [
    await organization.createBin({ quantity: 5 }),
    await organization.createBin({ quantity: 1 }),
  ];
  const lines = [bin, shortBin].map(({ id }) => ({ bin_id: id, qty: 2 }));

  await organization.technician.pushCommand({ kind: 'issue', property_id: null, lines });

  expect(await organization.getQuantity(bin)).toBe(5);
});

test('0.30 less three issues of 0.10 is 0', async ({ organization }) => {
  const bin = await organization.createBin({ quantity: 0.3 });

  await organization.technician.pushCommands([0.1, 0.1, 0.1].map((qty) => buildIssue(bin, qty)));

  expect(await organization.getQuantity(bin)).toBe(0);
});

describe('a bad command is rejected and stored, and its neighbours apply', () => {
  test.for([
    ['a quantity of 0', (bin) => buildIssue(bin, 0), 'The quantity must be greater than 0'],
    ['a quantity of -1', (bin) => buildIssue(bin, -1), 'The quantity must be greater than 0'],
    ['a quantity of 1.239', (bin) => buildIssue(bin, 1.239), 'The quantity can have at most 2 decimals'],
    ['a quantity of 1e21', (bin) => buildIssue(bin, 1e21), 'The quantity is too large'],
    ['a quantity as text', (bin) => buildIssue(bin, '1'), 'lines[0].qty must be a number'],
    [
      'an unknown bin',
      () => buildIssue({ id: randomUUID() }, 1),
      'That bin is not in a location assigned to you',
    ],
    [
      'an unknown property',
      (bin) => buildIssue(bin, 1, { property_id: randomUUID() }),
      'That property was not found',
    ],
    ['no lines', (bin) => buildIssue(bin, 1, { lines: [] }), 'Add at least one part'],
    [
      'a NUL character',
      (bin) => buildIssue(bin, 1, { note: 'a\0b' }),
      'note contains a character that cannot be saved',
    ],
    [
      'an unpaired surrogate',
      (bin) => buildIssue(bin, 1, { note: '\ud83d' }),
      'note contains a character that cannot be saved',
    ],
    [
      'a time without a zone',
      (bin) => buildIssue(bin, 1, { occurred_at: '2027-03-01T09:00' }),
      'occurred_at must be in iso format',
    ],
    [
      'the reason "other" without text',
      (bin) => buildAdjust(bin, -1, { reason: 'other' }),
      'Say what happened',
    ],
    ['an unknown kind', () => ({ kind: 'constructor' }), 'The server does not know this kind of change'],
  ])('%s', async ([, buildCommand, reason], { organization }) => {
    const bin = await organization.createBin({ quantity: 5 });

    const results = await organization.technician.pushCommands([
      buildIssue(bin, 1),
      buildCommand(bin),
      buildIssue(bin, 1),
    ]);

    expect(results).toMatchObject([
      { status: 'applied' },
      { status: 'rejected', reason },
      { status: 'applied' },
    ]);
    expect(await organization.getRow('command_results', results[1].client_id)).toMatchObject({
      reason,
      resolved_at: null,
    });
    expect(await organization.getQuantity(bin)).toBe(3);
  });

  test('a command that the database refuses', async ({ server, organization }) => {
    const bin = await organization.createBin({ quantity: 5 });
    await server.query("alter table issues add check (note <> 'refused by a constraint')");

    const results = await organization.technician.pushCommands([
      buildIssue(bin, 1),
      buildIssue(bin, 1, { note: 'refused by a constraint' }),
      buildIssue(bin, 1),
    ]);

    expect(listStatuses(results)).toEqual(['applied', 'rejected', 'applied']);
    expect(await organization.findRows('command_results', { status: 'rejected' })).toHaveLength(1);
  });
});

test('a push whose COMMIT fails is answered with an error, not a result', async ({
  server,
  organization,
}) => {
  const bin = await organization.createBin();
  await server.query(`
    create function fail_commit() returns trigger language plpgsql as 'begin raise disk_full; end';
    create constraint trigger fail_commit after insert on issues initially deferred
      for each row when (new.note = 'fails at commit') execute function fail_commit()`);

  const resultPromise = organization.technician.pushCommand(buildIssue(bin, 1, { note: 'fails at commit' }));

  await expect(resultPromise).rejects.toThrow('Push returned 503');
});

test('an upper-case client_id is rejected, so it cannot evade duplicate detection', async ({
  organization,
}) => {
  const command = buildIssue(await organization.createBin(), 1, {
    client_id: 'AAAAAAAA-0000-4000-8000-000000000000',
  });

  expect(await organization.technician.pushCommand(command)).toMatchObject({
    status: 'rejected',
    reason: 'client_id must be a lower-case UUID',
  });
});

test('a huge rejected command is flagged without its content, which devices would pull', async ({
  organization,
}) => {
  const { client_id } = await organization.technician.pushCommand({
    kind: 'unknown',
    note: 'x'.repeat(2_000_000),
  });

  expect(await organization.getRow('command_results', client_id)).toMatchObject({
    status: 'rejected',
    command_json: null,
  });
});

test('a push with too many commands is refused', async ({ organization, clock }) => {
  const body = { sent_at: clock.now(), commands: Array(LIMITS.commandsPerPush + 1).fill({}) };

  const response = await organization.technician.request('POST', '/sync/push', body);

  expect(response.statusCode).toBe(400);
});

describe('clock correction', () => {
  const shiftTime = (clock, minutes) => new Date(clock.now().getTime() + minutes * 60_000).toISOString();

  test.for([
    ['keeps the time when the clocks differ by two minutes', { sentAt: 2, occurredAt: -30, expected: -30 }],
    ['corrects a clock that is an hour ahead', { sentAt: 60, occurredAt: 50, expected: -10 }],
    ['corrects a clock that is a day behind', { sentAt: -1440, occurredAt: -1450, expected: -10 }],
    ['dates nothing in the future', { sentAt: 0, occurredAt: 600, expected: 0 }],
  ])('%s', async ([, minutes], { organization, clock }) => {
    const command = buildIssue(await organization.createBin(), 1, {
      occurred_at: shiftTime(clock, minutes.occurredAt),
    });

    const { client_id } = await organization.technician.pushCommand(command, {
      sent_at: shiftTime(clock, minutes.sentAt),
    });

    expect((await organization.getRow('issues', client_id)).occurred_at).toBe(
      shiftTime(clock, minutes.expected),
    );
  });

  test("keeps one device's order across pushes when its clock goes back", async ({ organization, clock }) => {
    const bin = await organization.createBin();
    const firstId = await organization.technician.applyCommand(
      buildIssue(bin, 1, { occurred_at: shiftTime(clock, -10) }),
    );

    await organization.technician.pushCommand(buildIssue(bin, 1, { occurred_at: shiftTime(clock, -90) }), {
      previous_client_id: firstId,
    });

    const [first, second] = await organization.findRows('issues');
    expect(Date.parse(second.occurred_at) - Date.parse(first.occurred_at)).toBe(1);
  });
});
