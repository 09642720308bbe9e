import { migrateDatabase } from '@fti/server/infrastructure/db/migrate';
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
