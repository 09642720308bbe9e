-- The recent counts that differed from the books, for devices that hold the bin but not its count lines.
alter table bins add column count_variances jsonb not null default '[]';

with recursive bin_chains as (
  select org_id, id as current_id, id as bin_id, last_counted_at from bins where replaced_by is null
  union all
  select chain.org_id, current_id, bins.id, chain.last_counted_at
  from bin_chains chain join bins on bins.org_id = chain.org_id and bins.replaced_by = chain.bin_id
)
update bins set count_variances = recent.count_variances
from (
  select org_id, current_id, jsonb_agg(jsonb_build_object(
    'count_line_id', id, 'bin_id', bin_id, 'counted', counted, 'variance', variance,
    'counted_at', to_char(counted_at at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')
  ) order by counted_at, id) as count_variances
  from bin_chains join count_lines using (org_id, bin_id)
  where variance <> 0 and not needs_recount and counted_at >= last_counted_at - interval '30 days'
  group by org_id, current_id
) recent
where bins.org_id = recent.org_id and bins.id = recent.current_id;

create index on count_lines (org_id, bin_id, needs_recount, counted_at);
drop index count_lines_org_id_bin_id_counted_at_idx;
create index on bins (org_id, replaced_by) where replaced_by is not null;
