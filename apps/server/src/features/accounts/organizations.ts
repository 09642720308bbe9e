import type { Member, Organization } from '@fti/domain/rows/organization';
import type { Connection } from '../../infrastructure/db/connection';

/** Inserts an organization with its first members, all at version 1. `connection` must have the owner's role. */
export async function insertOrganization(
  connection: Connection,
  organization: Organization,
  members: Member[],
): Promise<void> {
  const stampRow = (row: object): object => ({ ...row, org_id: organization.id, version: 1 });
  await connection.query(
    'insert into organizations select * from json_populate_record(null::organizations, $1)',
    [JSON.stringify(stampRow(organization))],
  );
  await connection.query('insert into members select * from json_populate_recordset(null::members, $1)', [
    JSON.stringify(members.map(stampRow)),
  ]);
}
