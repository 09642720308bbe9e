import { TestMember } from './test-member';

const TABLES_SQL = `
  select relname as name from pg_class join pg_attribute on attrelid = pg_class.oid
  where attname = 'org_id' and relkind = 'r' and relnamespace = 'public'::regnamespace and relname <> 'sessions'`;

/** Returns the rows of one organization, as JSON text by table. Tests share a server, so it cannot copy the database. */
export async function takeBackup(server, orgId) {
  const backup = new Map();
  for (const { name } of await server.query(TABLES_SQL)) {
    const [{ rows }] = await server.query(
      `select coalesce(json_agg(stored), '[]')::text as rows from ${name} stored where org_id = $1`,
      [orgId],
    );
    backup.set(name, rows);
  }
  return backup;
}

/** Replaces the organization's rows with `backup`, and ends its sessions as `finish-restore` does. */
export function restoreBackup(server, organization, backup) {
  for (const member of Object.values(organization))
    if (member instanceof TestMember) member.token = undefined;
  const tables = [...backup.keys()];
  // Foreign keys are checked at the end of a statement, so one statement covers every table.
  const joinStatements = (statements) =>
    `with ${statements.map((sql, index) => `s${index} as (${sql})`).join()} select`;
  const deletes = [...tables, 'sessions'].map((table) => `delete from ${table} where org_id = $1`);
  const inserts = tables.map(
    (table, index) =>
      `insert into ${table} select * from json_populate_recordset(null::${table}, $${index + 1})`,
  );
  return server.database.runAsOwner(async (connection) => {
    for (const table of tables) await connection.query(`alter table ${table} disable trigger user`);
    await connection.query(joinStatements(deletes), [organization.id]);
    await connection.query(joinStatements(inserts), [...backup.values()]);
    await connection.query('set constraints all immediate');
    for (const table of tables) await connection.query(`alter table ${table} enable trigger user`);
  });
}
