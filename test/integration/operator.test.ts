import { connectClient } from '@fti/server/infrastructure/db/connect-client';
import { expect, onTestFinished } from 'vitest';
import { dropDatabase } from '../../dev/databases';
import { acceptInvitation, generateEmail, runAdminCommand, takeMail } from '../support/accounts';
import { test } from '../support/fixtures';
import { createTestDatabase } from '../support/test-server';

function createOrganization(databaseUrl, options) {
  return runAdminCommand(databaseUrl, 'create-organization', {
    name: 'Ridge Heating',
    'time-zone': 'america/denver',
    currency: 'cad',
    'admin-name': 'Rae Ridge',
    'admin-email': generateEmail(),
    ...options,
  });
}

test('create-organization migrates a new database and stores normalized settings', async () => {
  const databaseUrl = await createTestDatabase();
  onTestFinished(() => dropDatabase(databaseUrl));

  const { stdout } = await createOrganization(databaseUrl);

  const client = await connectClient(databaseUrl);
  const { rows } = await client.query('select * from organizations').finally(() => client.end());
  expect(rows).toMatchObject([{ name: 'Ridge Heating', time_zone: 'America/Denver', currency: 'CAD' }]);
  expect(stdout).toContain(`Created Ridge Heating (id ${rows[0].id})`);
});

test('repeating create-organization is refused', async ({ server }) => {
  const options = { 'admin-email': generateEmail() };
  await createOrganization(server.config.databaseUrl, options);

  const result = await createOrganization(server.config.databaseUrl, options);

  expect(result).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining('already exists with that admin'),
  });
});

test('invite-admin adds an admin to an existing organization', async ({ server, organization }) => {
  const email = generateEmail();
  const options = { organization: organization.id, 'admin-name': 'Rae Ridge', 'admin-email': email };

  await runAdminCommand(server.config.databaseUrl, 'invite-admin', options);

  const response = await acceptInvitation(server, await takeMail(server.mailer, email));
  expect(response.json().member).toMatchObject({
    org_id: organization.id,
    display_name: 'Rae Ridge',
    is_admin: true,
  });
});

test('every bad option is named, followed by the usage', async () => {
  const options = { name: ' ', 'time-zone': 'EST', currency: 'dollars', 'admin-email': 'rae' };

  const { exitCode, stderr } = await runAdminCommand(undefined, 'create-organization', options);

  expect(exitCode).toBe(1);
  expect(stderr).toContain(`--name: Enter a name
--time-zone: must be an IANA time zone such as America/Chicago
--currency: must be an ISO 4217 code such as USD
--admin-name: is required
--admin-email: Enter an email like name@company.com

npm run admin -- create-organization`);
});

test('an unknown command lists the commands', async () => {
  const { stderr } = await runAdminCommand(undefined, 'create');

  expect(stderr).toMatch(/Unknown command "create"\..*create-organization.*invite-admin/s);
});

test('a missing DATABASE_URL is named', async () => {
  expect((await createOrganization(undefined)).stderr).toContain('DATABASE_URL');
});

test('verify-ledger fails only when a bin differs from its movements', async ({ server, organization }) => {
  const runVerification = () => runAdminCommand(server.config.databaseUrl, 'verify-ledger');
  const bin = await organization.createBin({ quantity: 5 });
  expect((await runVerification()).exitCode).toBe(0);

  await server.query('update bins set quantity = 6 where id = $1', [bin.id]);

  expect(await runVerification()).toMatchObject({ exitCode: 1, stderr: expect.stringContaining(bin.id) });
});
