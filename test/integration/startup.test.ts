import { connectClient } from '@fti/server/infrastructure/db/connect-client';
import { migrateDatabase } from '@fti/server/infrastructure/db/migrate';
import { createSmtpMailer } from '@fti/server/infrastructure/mail/smtp-mailer';
import { expect, onTestFinished, test } from 'vitest';
import { dropDatabase } from '../../dev/databases';
import { createTestDatabase } from '../support/test-server';

test('an unreachable database gives one message that says what to do', async () => {
  await expect(migrateDatabase('postgres://user@localhost/inventory?host=/nonexistent')).rejects.toThrow(
    /^Cannot connect to PostgreSQL \(.+\)\. Start the server, or set DATABASE_URL/,
  );
});

test('several processes can migrate a new database at once', async () => {
  const databaseUrl = await createTestDatabase();
  onTestFinished(() => dropDatabase(databaseUrl));

  const outcomes = await Promise.allSettled([1, 2, 3].map(() => migrateDatabase(databaseUrl)));

  expect(outcomes.map((outcome) => outcome.status)).toEqual(['fulfilled', 'fulfilled', 'fulfilled']);
});

test.for(['sec/ret', 'sec#ret', 'se@c/ret', '12/secret'])(
  'the password %s gets a hint to percent-encode it, and is not quoted',
  async (password) => {
    const error = await connectClient(
      `postgres://user:${password}@localhost/inventory?host=/nonexistent`,
    ).catch((cause) => cause);

    expect(error.message).toMatch(
      /^Cannot connect to PostgreSQL \([\w ]+\)\. In DATABASE_URL, write each \/, #/,
    );
  },
);

test('an SMTP password with a slash gets the same hint', () => {
  const environment = { SMTP_URL: 'smtps://user:sec/ret@localhost', MAIL_FROM: 'stock@example.com' };

  expect(() => createSmtpMailer(environment)).toThrow(/In SMTP_URL, write each \/, #/);
});
