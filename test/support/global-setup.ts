import { randomBytes } from 'node:crypto';
import { migrateDatabase } from '@fti/server/infrastructure/db/migrate';
import { createDatabase, dropDatabase, getDatabaseUrl, replaceDatabaseName } from '../../dev/databases';

/** Migrates the one database of which each test server gets a copy. Returns the teardown function. */
export default async function createTemplateDatabase() {
  const name = `inventory_test_template_${randomBytes(6).toString('hex')}`;
  const databaseUrl = replaceDatabaseName(getDatabaseUrl(), name);
  await createDatabase(databaseUrl);
  await migrateDatabase(databaseUrl);
  process.env.TEST_TEMPLATE_NAME = name;
  return () => dropDatabase(databaseUrl);
}
