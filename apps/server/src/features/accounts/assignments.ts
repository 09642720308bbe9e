import { updateCustody } from '@fti/domain/accounts/custody';
import type { Location } from '@fti/domain/rows/locations';
import type { Transaction, WriteTransaction } from '../../infrastructure/db/transaction';
import { HttpError } from '../../infrastructure/http/http-error';

// Each statement names the organization, because accepting an invitation runs them with the owner's role.

export async function requireLocationsExist(transaction: Transaction, locationIds: string[]): Promise<void> {
  const rows = await transaction.query('select from locations where org_id = $1 and id = any ($2)', [
    transaction.orgId,
    locationIds,
  ]);
  if (rows.length < new Set(locationIds).size)
    throw new HttpError(404, 'not_found', 'That location was not found');
}

export async function assignLocations(
  transaction: WriteTransaction,
  memberId: string,
  locationIds: string[],
): Promise<void> {
  await transaction.query(
    `update locations set version = $2, assigned_member_ids = assigned_member_ids || $3::uuid
     where org_id = $1 and id = any ($4) and $3 <> all (assigned_member_ids)`,
    [transaction.orgId, transaction.writeVersion, memberId, locationIds],
  );
}

export async function unassignLocations(
  transaction: WriteTransaction,
  memberId: string,
  locationIds: string[],
): Promise<void> {
  await transaction.query(
    `update locations set version = $2, assigned_member_ids = array_remove(assigned_member_ids, $3::uuid)
     where org_id = $1 and id = any ($4) and $3 = any (assigned_member_ids)`,
    [transaction.orgId, transaction.writeVersion, memberId, locationIds],
  );
}

/** Call it after changing assignments, or whether a member is active. */
export async function refreshCustody(transaction: WriteTransaction): Promise<void> {
  const locations = await transaction.query<Location & { active_ids: string[] }>(
    `select *, array(
       select id from members where org_id = $1 and id = any (assigned_member_ids) and active order by id
     ) as active_ids
     from locations where org_id = $1`,
    [transaction.orgId],
  );
  const custodies = locations.map((location) => ({
    id: location.id,
    ...updateCustody(location, location.active_ids, transaction.now),
  }));
  await transaction.query(
    `update locations set version = $2, custodian_ids = custody.custodian_ids, changed_hands_at = custody.changed_hands_at
     from json_populate_recordset(null::locations, $3) custody
     where locations.org_id = $1 and locations.id = custody.id and locations.custodian_ids <> custody.custodian_ids`,
    [transaction.orgId, transaction.writeVersion, JSON.stringify(custodies)],
  );
}

export async function replaceAssignments(
  transaction: WriteTransaction,
  memberId: string,
  locationIds: string[],
): Promise<void> {
  const otherLocations = await transaction.query<{ id: string }>(
    'select id from locations where org_id = $1 and id <> all ($2)',
    [transaction.orgId, locationIds],
  );
  const otherLocationIds = otherLocations.map((location) => location.id);
  await unassignLocations(transaction, memberId, otherLocationIds);
  await assignLocations(transaction, memberId, locationIds);
  await refreshCustody(transaction);
}
