import { SYNCED_TABLES } from '@fti/domain/rows/tables';

const SERVER_STATE_QUERY = `
  select
    (select role from members where org_id = $1 and id = $2) as role,
    array(select id from locations where org_id = $1 and $2 = any (assigned_member_ids)) as location_ids,
    array(select distinct client_id from movements where org_id = $1) as posted_client_ids,
    (select json_object_agg(id, quantity) from bins where org_id = $1) as quantities`;

/** Reads, as the database owner, what a pull by `memberId` should reflect at this moment. */
export async function readServerState(server, organization, memberId) {
  const [row] = await server.query(SERVER_STATE_QUERY, [organization.id, memberId]);
  return {
    memberId,
    role: row.role,
    assignedLocationIds: row.location_ids,
    postedClientIds: new Set(row.posted_client_ids),
    quantitiesByBinId: row.quantities,
  };
}

/** Reads every synced table as the database owner. The result has a snapshot's methods for reading rows. */
export async function readServerRows(organization) {
  const tables = {};
  for (const table of SYNCED_TABLES) {
    tables[table] = new Map((await organization.findRows(table)).map((row) => [row.id, row]));
  }
  const listRows = (table) => [...tables[table].values()];
  return {
    listRows,
    getRow: (table, id) => tables[table].get(id),
    findRows: (table, filter) =>
      listRows(table).filter((row) => Object.keys(filter).every((column) => row[column] === filter[column])),
  };
}
