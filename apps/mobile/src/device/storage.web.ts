import LokiJSAdapter from '@nozbe/watermelondb/adapters/lokijs';
import type { StorageBackend } from '@/data/platform';
import { localMigrations, localSchema } from '@/data/storage/schema';

interface Loki {
  persistenceAdapter: { mode?: string };
  saveDatabase(callback: (error?: unknown) => void): void;
}

/**
 * WatermelonDB sets up a new store by deleting it, and Loki logs an error when that has to wait for its own
 * connection to close, although it then succeeds. Returns a function that restores `console.error`.
 */
function suppressBlockedDeletionLog(): () => void {
  const logError = console.error;
  console.error = (...args: unknown[]) => {
    if (!String(args[0]).startsWith("Deleting database failed because it's blocked")) logError(...args);
  };
  return () => (console.error = logError);
}

export async function openStorage(databaseName: string): Promise<StorageBackend> {
  const restoreLogging = suppressBlockedDeletionLog();
  const [adapter, loki] = await new Promise<[LokiJSAdapter, Loki]>((resolve, reject) => {
    const newAdapter = new LokiJSAdapter({
      dbName: databaseName,
      schema: localSchema,
      migrations: localMigrations,
      useWebWorker: false,
      useIncrementalIndexedDB: true,
      extraLokiOptions: { autosave: false },
      onSetUpError: reject,
    });
    newAdapter.unsafeExecute({ loki: (instance: Loki) => resolve([newAdapter, instance]) }, () => undefined);
  }).finally(restoreLogging);
  // Without IndexedDB, Loki silently falls back to memory, and a reload would lose the outbox.
  if (loki.persistenceAdapter.mode !== 'incremental') throw new Error('IndexedDB is unavailable');

  return {
    adapter,
    // A resolved WatermelonDB write is only in memory until Loki saves it.
    flush: () =>
      new Promise((resolve, reject) => {
        loki.saveDatabase((error) =>
          error ? reject(new Error('IndexedDB write failed', { cause: error })) : resolve(),
        );
      }),
  };
}
