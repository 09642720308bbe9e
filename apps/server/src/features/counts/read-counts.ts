import { validateOpeningCount, type CountHeader } from '@fti/domain/commands/counts/mark-opening-count';
import type { CountLine, CycleCount } from '@fti/domain/rows/counts';
import type {
  CountDetail,
  CountExplanation,
  CountPage,
  CountQuery,
  CountSummary,
} from '@fti/domain/wire/counts';
import type { Transaction } from '../../infrastructure/db/transaction';
import { HttpError } from '../../infrastructure/http/http-error';
import { buildPage } from '../../infrastructure/http/page';
import { readFindingRecordIds } from '../history/read-findings';

export const COUNT_PAGE_SIZE = 50;

export async function readCountPage(transaction: Transaction, query: CountQuery): Promise<CountPage> {
  const ids = query.view && (await readFindingRecordIds(transaction, 'abandoned_counts'));
  const rows = await transaction.query<CountSummary>(
    `with page as (
       select * from cycle_counts
       where ($1::uuid is null or location_id = $1)
         and ($3::uuid[] is null or id = any ($3))
         and ($2::uuid is null or (received_at, id) < ((select received_at from cycle_counts where id = $2), $2))
       order by received_at desc, id desc
       limit ${COUNT_PAGE_SIZE + 1})
     select id, location_id, member_id, started_at, submitted_at, confirmed_at, received_at, is_opening_stock,
            jsonb_array_length(revised_lines) as revised_count, totals.*
     from page, lateral (
       select count(*) as line_count,
              count(*) filter (where variance <> 0 and not needs_recount) as variance_count,
              coalesce(sum(abs(variance) * unit_cost) filter (where not needs_recount), 0) as variance_value,
              count(*) filter (where needs_recount) as recount_count
       from (
         select variance, unit_cost, needs_recount from count_lines where cycle_count_id = page.id
         union all
         select counted - system, unit_cost, false
         from jsonb_to_recordset(page.lines) as entry (counted numeric, system numeric, unit_cost numeric)
         where page.confirmed_at is null) variances) totals
     order by received_at desc, id desc`,
    [query.location_id, query.before, ids],
  );
  const { rows: counts, next_before } = buildPage(rows, COUNT_PAGE_SIZE);
  return { counts, next_before };
}

export async function readCountDetail(transaction: Transaction, id: string): Promise<CountDetail> {
  const [count] = await transaction.query<CycleCount>('select * from cycle_counts where id = $1', [id]);
  if (!count) throw new HttpError(404, 'not_found', 'That count was not found');
  const lines = await transaction.query<CountLine>('select * from count_lines where cycle_count_id = $1', [
    id,
  ]);
  const explanations = await transaction.query<CountExplanation>(
    `select late_movement.*, offset_movement.count_line_id as explained_line_id
     from movements offset_movement
     join movements late_movement on late_movement.id = offset_movement.offsets_movement_id
     where offset_movement.count_line_id = any ($1)
     order by late_movement.version, late_movement.id`,
    [lines.map((line) => line.id)],
  );
  const locationCounts = await transaction.query<CountHeader>(
    'select id, confirmed_at, is_opening_stock from cycle_counts where location_id = $1',
    [count.location_id],
  );
  return {
    count,
    lines,
    explanations,
    can_mark_opening_stock:
      transaction.actor.role === 'manager' && validateOpeningCount(count, locationCounts) === undefined,
  };
}
