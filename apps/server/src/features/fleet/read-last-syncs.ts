import type { Timestamp } from '@fti/domain/primitives/time';
import type { FleetActivity } from '@fti/domain/wire/fleet';
import { SIGN_IN_LIFETIME } from '@fti/domain/wire/session';
import { Duration } from 'luxon';
import { runWithOwnerRole } from '../../infrastructure/db/owner-role';
import type { Transaction } from '../../infrastructure/db/transaction';

// A syncing device renews its session with each new JWT, so a pull needs no write of its own. Sign-out deletes
// the session, which leaves the last command. Resolving a rejection raises its version, so those are skipped.
const LAST_SYNCS_SQL = `
  with contacts as materialized (
    select id as member_id, greatest(
      (select max(expires_at) - make_interval(secs => $2) from sessions
       where org_id = $1 and member_id = members.id),
      (select received_at from command_results
       where org_id = $1 and member_id = members.id and resolution is null order by version desc limit 1)
    ) as contacted_at
    from members where org_id = $1 and active)
  select id, max(contacted_at) as synced_at
  from locations cross join unnest(assigned_member_ids) as member_id join contacts using (member_id)
  where org_id = $1 and contacted_at is not null
  group by id`;

export async function readLastSyncs(transaction: Transaction): Promise<FleetActivity['last_syncs']> {
  const rows = await runWithOwnerRole(transaction, () =>
    transaction.query<{ id: string; synced_at: Timestamp }>(LAST_SYNCS_SQL, [
      transaction.orgId,
      Duration.fromDurationLike(SIGN_IN_LIFETIME).as('seconds'),
    ]),
  );
  return Object.fromEntries(rows.map(({ id, synced_at }) => [id, synced_at]));
}
