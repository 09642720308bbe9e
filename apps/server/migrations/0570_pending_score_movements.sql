-- Nearly every push inserts movements while it holds the write lock. For a location that is already pending, they
-- write nothing to `pending_scores`, and `settle_pending_scores` finds them by their version instead.
create function request_scores_for_movements() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  -- As in `request_scores`.
  job_timeout constant interval := '10 seconds';
begin
  if exists (
    select from new_rows where not coalesce((
      select enqueued_at >= clock_timestamp() - job_timeout from pending_scores
      where org_id = new_rows.org_id and location_id = new_rows.location_id), false)
  ) then
    perform request_scores(org_id, array_agg(distinct location_id), max(version)) from new_rows group by org_id;
  end if;
  return null;
end $$;

create or replace trigger request_scores_on_insert after insert on movements
  referencing new table as new_rows for each statement execute function request_scores_for_movements();

-- Clears the locations that were calculated at `read_version` and not written since. The rest get a new job.
create or replace function settle_pending_scores(location_ids uuid[], read_version bigint) returns void
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  delete from pending_scores pending
  where org_id = current_org_id() and location_id = any (location_ids) and version <= read_version
    and (select coalesce(max(version), 0) from movements
         where org_id = pending.org_id and location_id = pending.location_id) <= read_version;
  update pending_scores set enqueued_at = clock_timestamp() where org_id = current_org_id();
  if found then perform enqueue_score_job(current_org_id()); end if;
end $$;
