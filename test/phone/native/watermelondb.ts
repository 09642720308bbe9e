// WatermelonDB's native bridge, over a WebAssembly build of SQLite with a file for each database.
import { randomBytes } from 'node:crypto';
import { join } from 'node:path';
import { afterEach } from '@jest/globals';
import { defineReactModule, PLATFORM } from '../support/native-registry';
import { directories } from './file-system';

/** Android's cursor window, which must hold a whole row. */
const MAX_ROW_BYTES = PLATFORM === 'android' ? 2 * 1024 * 1024 : Infinity;

const openDatabases = [];

afterEach(() => {
  for (const database of openDatabases.splice(0)) database.close();
});

/** Returns the JSON text of each document that the app's databases hold in `table`. */
export function listStoredDocuments(table) {
  return openDatabases.flatMap((database) =>
    database.all(`select json from ${table}`).map((row) => row.json),
  );
}

function runTransaction(database, writeRows) {
  database.exec('begin');
  try {
    writeRows();
    database.exec('commit');
  } catch (error) {
    database.exec('rollback');
    throw error;
  }
}

defineReactModule('WMDatabaseBridge', () => {
  /** By tag. The bridge sends a record once, and from then on only its id; `sentKeys` lists those records. */
  const connections = new Map();

  async function applySchema(tag, sql, version) {
    const { database } = connections.get(tag);
    runTransaction(database, () => database.exec(`${sql}; pragma user_version = ${version}`));
  }

  async function queryRows(tag, sql, values) {
    return Array.from(connections.get(tag).database.all(sql, values), (row) => {
      if (Buffer.byteLength(Object.values(row).join('')) > MAX_ROW_BYTES)
        throw new Error(`Row ${row.id} is too big to fit into a CursorWindow`);
      return { ...row };
    });
  }

  async function queryRecords(tag, table, sql, values) {
    const { sentKeys } = connections.get(tag);
    return (await queryRows(tag, sql, values)).map((row) => {
      if (sentKeys.has(`${table}/${row.id}`)) return row.id;
      sentKeys.add(`${table}/${row.id}`);
      return row;
    });
  }

  return {
    async initialize(tag, name, schemaVersion) {
      const database = new host.sqlite.Database(join(directories.database, `${name}.db`));
      openDatabases.push(database);
      connections.set(tag, { database, sentKeys: new Set() });
      const { user_version: databaseVersion } = database.get('pragma user_version');
      if (databaseVersion === schemaVersion) return { code: 'ok' };
      return databaseVersion === 0
        ? { code: 'schema_needed' }
        : { code: 'migrations_needed', databaseVersion };
    },
    setUpWithSchema: (tag, _name, sql, version) => applySchema(tag, sql, version),
    setUpWithMigrations: (tag, _name, sql, _fromVersion, toVersion) => applySchema(tag, sql, toVersion),
    query: queryRecords,
    unsafeQueryRaw: queryRows,

    async batch(tag, operations) {
      const { database, sentKeys } = connections.get(tag);
      runTransaction(database, () => {
        for (const [, , sql, valueLists] of operations)
          for (const values of valueLists) database.run(sql, values);
      });
      for (const [cacheChange, table, , valueLists] of operations) {
        for (const [id] of valueLists) {
          if (cacheChange === 1) sentKeys.add(`${table}/${id}`);
          if (cacheChange === -1) sentKeys.delete(`${table}/${id}`);
        }
      }
    },

    getRandomBytes: (byteCount) => Array.from(randomBytes(byteCount)),
  };
});
