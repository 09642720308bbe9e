import type { TableName } from '@fti/domain/rows/tables';
import { LRUCache } from 'lru-cache';
import type { Connection } from './connection';

/** PostgreSQL's own JSON for a timestamp has an offset and a varying precision, so it does not sort as text. */
const TIMESTAMP_COLUMN_FORMAT = `to_char(%1$I at time zone interval '0', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') as %1$I`;

const MAX_CACHED_STATEMENTS = 1000;

export interface TableDescription {
  table_name: string;
  /** False for an append-only table. */
  is_updatable: boolean;
  /** The SQL type of each column, in table order. */
  column_types: Record<string, string>;
  /** A select list of every column, whose JSON is the domain's representation of a row. */
  json_columns: string;
}

export interface TableCatalog {
  /** The name of the latest applied migration. */
  schemaVersion: string;
  describeTable(table: TableName): TableDescription;
  /** Calls `buildSql` once for each `key`, because a push's statements are several kilobytes long. */
  getStatement(key: string, buildSql: () => string): string;
}

/** Reads the tables' columns from PostgreSQL, so the loader and the writer need no column lists. */
export async function readTableCatalog(connection: Connection): Promise<TableCatalog> {
  const descriptions = await connection.query<TableDescription>(
    `
    select relname as table_name,
           has_table_privilege('inventory_request', pg_class.oid, 'update') as is_updatable,
           json_object_agg(attname, format_type(atttypid, null) order by attnum) as column_types,
           string_agg(format(case when atttypid = 'timestamptz'::regtype then $1 else '%I' end, attname), ',' order by attnum)
             as json_columns
    from pg_class join pg_attribute on attrelid = pg_class.oid
    where relnamespace = 'public'::regnamespace and relkind = 'r' and attnum > 0 and not attisdropped
    group by pg_class.oid, relname`,
    [TIMESTAMP_COLUMN_FORMAT],
  );
  const descriptionsByTable = new Map(
    descriptions.map((description) => [description.table_name, description]),
  );
  const [migration] = await connection.query<{ name: string }>(
    'select max(name) as name from migrations.applied',
  );
  const statements = new LRUCache<string, string>({ max: MAX_CACHED_STATEMENTS });
  return {
    schemaVersion: migration?.name ?? '',
    describeTable(table) {
      const description = descriptionsByTable.get(table);
      if (!description) throw new Error(`Table ${table} has a row type but no migration`);
      return description;
    },
    getStatement(key, buildSql) {
      const sql = statements.get(key) ?? buildSql();
      statements.set(key, sql);
      return sql;
    },
  };
}
