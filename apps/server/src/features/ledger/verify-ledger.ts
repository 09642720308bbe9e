import type { Connection } from '../../infrastructure/db/connection';
import type { Database } from '../../infrastructure/db/database';
import type { Job } from '../../infrastructure/jobs/job';
import { buildMergeQuery, UNIT_SIZE_SQL } from '../history/merges';

// One statement reads one snapshot, so a write in progress cannot look like a mismatch.
// A pair that forwards a late movement to a larger unit is rounded to 2 decimals of that unit.
const PROBLEMS_QUERY = `
  with ${buildMergeQuery('products', 'org_id = $1')}
  select format('Bin %s of organization %s holds %s, but its movements sum to %s', id, org_id, quantity, coalesce(total, 0)) as problem
  from bins left join (
    select org_id, bin_id as id, sum(qty_delta) as total from movements where org_id = $1 group by org_id, bin_id
  ) totals using (org_id, id)
  where org_id = $1 and quantity <> coalesce(total, 0)
  union all
  select format('Transfer %s of organization %s sums to %s instead of 0', transfer_group, org_id, round(total, 2))
  from (
    select org_id, transfer_group, sum(qty_delta * ${UNIT_SIZE_SQL}) as total,
      0.005 * case when count(paired_movement_id) = 0 then max(${UNIT_SIZE_SQL}) else 1 end as tolerance
    from movements left join merged_products on duplicate_id = product_id
    where org_id = $1 and type in ('transfer_out', 'transfer_in')
    group by org_id, transfer_group
  ) transfers
  where abs(total) > tolerance or transfer_group is null`;

async function findProblems(connection: Connection, orgId: string): Promise<string[]> {
  const rows = await connection.query<{ problem: string }>(PROBLEMS_QUERY, [orgId]);
  return rows.map((row) => row.problem);
}

/** Returns one line for each bin that differs from its movements and each transfer that does not balance. */
export async function verifyLedger(database: Database): Promise<string[]> {
  const organizations = await database.runAsOwner((connection) =>
    connection.query<{ id: string }>('select id from organizations order by id'),
  );
  let problems: string[] = [];
  for (const { id } of organizations) {
    problems = problems.concat(await database.runAsOwner((connection) => findProblems(connection, id)));
  }
  return problems;
}

export const verifyLedgerJob: Job = {
  name: 'verify_ledger',
  schedule: '40 3 * * *',
  async run({ database }, _payload, { logger }) {
    for (const problem of await verifyLedger(database)) logger.error(`Ledger mismatch: ${problem}`);
  },
};
