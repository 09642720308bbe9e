import { randomBytes } from 'node:crypto';
import { buildInvitationMail } from '@fti/server/features/accounts/code-mails';
import { readConfig } from '@fti/server/infrastructure/runtime/config';
import { expect, test } from 'vitest';
import { readDevConfig } from '../../dev/config';

function buildInvitationText(config) {
  const names = { display_name: 'Nia', organization_name: 'Acme' };
  return buildInvitationMail(config, { email: 'nia@example.com', code: '7K2QD-M9XWA' }, names).text;
}

test("in development the server address has the server's port", () => {
  expect(buildInvitationText(readDevConfig({ PORT: '4000' }))).toContain(
    'Server address: http://localhost:4000\n',
  );
});

test("in development the link has the app's port", () => {
  expect(buildInvitationText(readDevConfig({ PORT: '4000' }))).toContain(
    'http://localhost:4001/accept-invitation#',
  );
});

test('in production the server address is the origin of PUBLIC_URL', () => {
  const config = readConfig({
    DATABASE_URL: 'postgres://localhost/inventory',
    DATA_DIR: 'data',
    JWT_SECRET: randomBytes(32).toString('hex'),
    PUBLIC_URL: 'https://stock.example.com/',
  });
  expect(buildInvitationText(config)).toContain('Server address: https://stock.example.com\n');
});
