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
}
