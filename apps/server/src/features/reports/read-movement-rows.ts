import type { Timestamp } from '@fti/domain/primitives/time';
import type { ReportRow } from '@fti/domain/reports/definitions';
import type { MovementType } from '@fti/domain/rows/stock';
import type { MovementFilter } from '@fti/domain/wire/history';
import type { Database } from '../../infrastructure/db/database';
import { QueryParameters } from '../../infrastructure/db/query-parameters';
import type { Caller } from '../../infrastructure/db/transaction';
import { MERGE_QUERIES } from '../history/merges';
import { resolveMovementFilter } from '../history/movement-filter';

export const MOVEMENTS_PER_PAGE = 2000;

export type MovementRow = ReportRow & {
  id: string;
  type: MovementType;
  occurred_at: Timestamp;
  received_at: Timestamp;
};

/** OFFSET 0 keeps the join as one index lookup per movement, instead of a scan of `table` per page. */
function buildLookup(table: string, id: string): string {
  return `left join lateral (select * from ${table} where id = ${id} offset 0) ${table} on true`;
}

/** `page` is materialized because under row-level security a lookup by COALESCE cannot use an index. */
function buildPageSql(conditions: string[]): string {
  return `with ${MERGE_QUERIES}, page as materialized (
      select movement.*, job_number,
        coalesce(merged_products.current_id, product_id) as current_product_id,
        coalesce(merged_properties.current_id, issues.property_id) as current_property_id
      from (
        select * from movements where ${conditions.join(' and ')} order by occurred_at, id limit ${MOVEMENTS_PER_PAGE}
      ) movement
      ${buildLookup('issues', 'movement.issue_id')}
      left join merged_products on merged_products.duplicate_id = product_id
      left join merged_properties on merged_properties.duplicate_id = issues.property_id
    )
    select page.id, occurred_at, received_at, type,
      page.location_id, locations.name as location, bin_id, code as shelf,
      products.id as product_id, products.name as part, sku,
      (select unit from products recorded where recorded.id = page.product_id) as unit,
      qty_delta as quantity, page.unit_cost, qty_delta * page.unit_cost as value,
      page.member_id, display_name as person,
      properties.id as property_id, label as property, job_number,
      reason, page.note, movement_reviews.note as review_note
    from page
    ${buildLookup('locations', 'page.location_id')}
    ${buildLookup('members', 'page.member_id')}
    ${buildLookup('bins', 'page.bin_id')}
    ${buildLookup('products', 'page.current_product_id')}
    ${buildLookup('properties', 'page.current_property_id')}
    ${buildLookup('movement_reviews', 'page.id')}
    order by occurred_at, page.id`;
}

/**
 * Yields the movements that match `filter`, oldest first. Each page is a transaction of its own, so no connection
 * waits for the client. The ledger is append-only, so pinning the version yields the movements of one snapshot.
 */
export async function* readMovementRows(
  database: Database,
  caller: Caller,
  filter: MovementFilter,
): AsyncGenerator<MovementRow, void> {
  const { version, buildCondition } = await database.read(caller, async (transaction) => ({
    version: transaction.version,
    buildCondition: await resolveMovementFilter(transaction, filter),
  }));
  let rows: MovementRow[] = [];
  do {
    const parameters = new QueryParameters();
    const conditions = [buildCondition(parameters), `version <= ${parameters.bindValue(version)}`];
    const lastRow = rows.at(-1);
    if (lastRow) {
      conditions.push(
        `(occurred_at, id) > (${parameters.bindValue(lastRow.occurred_at)}, ${parameters.bindValue(lastRow.id)})`,
      );
    }
    rows = await database.read(caller, (transaction) =>
      transaction.query<MovementRow>(buildPageSql(conditions), parameters.values),
    );
    yield* rows;
  } while (rows.length === MOVEMENTS_PER_PAGE);
}
