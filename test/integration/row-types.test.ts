import { fileURLToPath } from 'node:url';
import ts from 'typescript';
import { expect } from 'vitest';
import { test } from '../support/fixtures';

const TABLES_PATH = fileURLToPath(new URL('../../packages/domain/src/rows/tables.ts', import.meta.url));

/** The type of the JSON value that a column of each SQL type yields. */
const VALUE_TYPES = {
  uuid: 'string',
  text: 'string',
  timestamptz: 'string',
  date: 'string',
  float4: 'number',
  float8: 'number',
  numeric: 'number',
  int2: 'number',
  int4: 'number',
  int8: 'number',
  bool: 'boolean',
  json: 'object',
  jsonb: 'object',
  _uuid: 'string[]',
  _text: 'string[]',
};

const COLUMNS_SQL = `
  select table_name, column_name, udt_name, is_nullable = 'YES' as is_nullable, (
    select pg_get_constraintdef(oid) from pg_constraint
    where conrelid = table_name::regclass and starts_with(pg_get_constraintdef(oid), format('CHECK ((%s = ANY', column_name))
  ) as value_check
  from information_schema.columns
  where table_schema = 'public' and table_name = any ($1) and column_name not in ('org_id', 'version')`;

/** Returns, for example, "null | string" or "'manager' | 'technician'". */
function formatUnion(names) {
  return [...new Set(names)].sort().join(' | ');
}

function describeColumn({ udt_name, is_nullable, value_check }) {
  const names = value_check?.match(/'\w+'/g) ?? [VALUE_TYPES[udt_name]];
  return formatUnion(is_nullable ? [...names, 'null'] : names);
}

/** The writer stores an absent field as null. */
function describeType(checker, type) {
  if (type.isUnion()) return formatUnion(type.types.map((member) => describeType(checker, member)));
  if (type.isStringLiteral()) return `'${type.value}'`;
  if (type.flags & ts.TypeFlags.BooleanLiteral) return 'boolean';
  if (type.flags & ts.TypeFlags.Undefined) return 'null';
  const name = checker.typeToString(type);
  return type.flags & ts.TypeFlags.Object && name !== 'string[]' ? 'object' : name;
}

/** Returns the type of each field of `Tables`, by table and column. */
function readRowTypes() {
  const program = ts.createProgram([TABLES_PATH], { strict: true, types: [], lib: ['lib.es5.d.ts'] });
  const checker = program.getTypeChecker();
  const moduleSymbol = checker.getSymbolAtLocation(program.getSourceFile(TABLES_PATH));
  const mapProperties = (type, mapType) =>
    Object.fromEntries(
      type.getProperties().map((symbol) => [symbol.name, mapType(checker.getTypeOfSymbol(symbol))]),
    );
  return mapProperties(checker.getDeclaredTypeOfSymbol(moduleSymbol.exports.get('Tables')), (rowType) =>
    mapProperties(rowType, (fieldType) => describeType(checker, fieldType)),
  );
}

test('the row types have the columns, types, nullability and values of the migrated schema', async ({
  server,
}) => {
  const rowTypes = readRowTypes();
  const schemaTypes = {};

  for (const column of await server.query(COLUMNS_SQL, [Object.keys(rowTypes)])) {
    schemaTypes[column.table_name] ??= {};
    schemaTypes[column.table_name][column.column_name] = describeColumn(column);
  }

  // A new rejection code needs no migration, so that column has no check.
  rowTypes.command_results.code = 'null | string';
  expect(rowTypes).toEqual(schemaTypes);
});
