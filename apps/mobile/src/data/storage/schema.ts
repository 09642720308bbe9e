import { appSchema, tableSchema } from '@nozbe/watermelondb';
import { schemaMigrations } from '@nozbe/watermelondb/Schema/migrations/index.js';

export const LOCAL_TABLES = [
  'base_segments',
  'log_segments',
  'outbox',
  'drafts',
  'photos',
  'sync_state',
] as const;
export type LocalTable = (typeof LOCAL_TABLES)[number];

// Each record is one JSON document, so a new server column or table needs no migration on the device.
export const localSchema = appSchema({
  // Raising the version without a matching migration makes WatermelonDB erase the device, outbox included.
  version: 1,
  tables: LOCAL_TABLES.map((name) => tableSchema({ name, columns: [{ name: 'json', type: 'string' }] })),
});

export const localMigrations = schemaMigrations({ migrations: [] });
