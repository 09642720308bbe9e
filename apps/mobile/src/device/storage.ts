import SQLiteAdapter from '@nozbe/watermelondb/adapters/sqlite';
import type { StorageBackend } from '@/data/platform';
import { localMigrations, localSchema } from '@/data/storage/schema';

export async function openStorage(databaseName: string): Promise<StorageBackend> {
  // The JSI mode needs native set-up that Expo's autolinking does not do.
  const adapter = new SQLiteAdapter({
    dbName: databaseName,
    schema: localSchema,
    migrations: localMigrations,
    jsi: false,
  });
  await adapter.initializingPromise;
  // A batch is one SQLite transaction, so it is durable when it resolves.
  return { adapter, flush: () => Promise.resolve() };
}
