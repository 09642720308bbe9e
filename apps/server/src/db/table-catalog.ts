import type { TableName } from '@fti/domain/rows/tables';
import type { Connection } from './connection';

export interface TableDescription {
  table_name: string;
  /** False for an append-only table. */
  is_updatable: boolean;
  /** The SQL type of each column, in table order. */
  column_types: Record<string, string>;
}

export interface TableCatalog {
  describeTable(table: TableName): TableDescription;
}

/** Reads the tables' columns from PostgreSQL, so the loader and the writer need no column lists. */
export async function readTableCatalog(connection: Connection): Promise<TableCatalog> {
  const descriptions = await connection.query<TableDescription>(`
    select relname as table_name,
           has_table_privilege('inventory_request', pg_class.oid, 'update') as is_updatable,
           json_object_agg(attname, format_type(atttypid, null) order by attnum) as column_types
    from pg_class join pg_attribute on attrelid = pg_class.oid
    where relnamespace = 'public'::regnamespace and relkind = 'r' and attnum > 0 and not attisdropped
    group by pg_class.oid, relname`);
  const descriptionsByTable = new Map(
    descriptions.map((description) => [description.table_name, description]),
  );
  return {
    describeTable(table) {
      const description = descriptionsByTable.get(table);
      if (!description) throw new Error(`Table ${table} has a row type but no migration`);
      return description;
    },
  };
}
