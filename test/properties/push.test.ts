import { COMMAND_KINDS } from '@fti/domain/commands/registry';
import { verifyLedger } from '@fti/server/features/ledger/verify-ledger';
import { commandSchemas } from '@fti/server/features/sync/parse-command';
import fc from 'fast-check';
import { expect } from 'vitest';
import { createCompany, listIdentifiers, readAllRows, test } from '../access/support/company';
import { buildPushBody } from '../access/support/requests';
import { COMMAND_ROWS } from '../access/support/table';
import { anyJson, createMutation, createObjectMutation, SEED } from './arbitraries';

/** The reason for a command that crashed its `decide` or that PostgreSQL refused. */
const CRASH_REASON = 'The server could not save this change';

async function listCrashingCommands(member, commands) {
  const sent_at = member.server.clock.now();
  const response = await member.request('POST', '/sync/push', { sent_at, commands });
  expect(response.statusCode, response.body).toBe(200);
  const { results } = response.json();
  return commands.filter((_command, index) => results[index].reason === CRASH_REASON);
}

test.for(COMMAND_ROWS)('no mutation of a valid %s crashes the server', async ([kind, row], { server }) => {
  const company = await createCompany(server);
  const member = company[row.allowed.at(-1)];
  const [validCommand] = buildPushBody(server, kind, await row.build(company, member)).commands;
  const absentFields = Object.keys(commandSchemas.get(kind).describe().keys).map((name) => [name, undefined]);
  const knownIds = listIdentifiers(await readAllRows(company));
  const mutation = fc
    .uuid()
    .chain((client_id) =>
      createObjectMutation({ ...Object.fromEntries(absentFields), ...validCommand, client_id }, (field) =>
        createMutation(field, knownIds),
      ),
    );

  expect(await listCrashingCommands(member, fc.sample(mutation, { seed: SEED, numRuns: 200 }))).toEqual([]);
  expect(await verifyLedger(server.database)).toEqual([]);
});

test('no arbitrary JSON command crashes the server', async ({ server }) => {
  const { admin } = await createCompany(server);
  const envelope = fc.record({
    kind: fc.oneof(fc.constantFrom(...COMMAND_KINDS), anyJson),
    client_id: fc.oneof(fc.uuid(), anyJson),
    occurred_at: anyJson,
    lines: anyJson,
  });

  const commands = fc.sample(fc.oneof(anyJson, envelope), { seed: SEED, numRuns: 500 });

  expect(await listCrashingCommands(admin, commands)).toEqual([]);
});
