-- The score reads only the few rows of its window that can cost points, however long the history is.
create index movements_score_window on movements (org_id, location_id, received_at) where type = 'adjust';
create index count_lines_score_window on count_lines (org_id, location_id, received_at) where variance <> 0;
create index issues_score_window on issues (org_id, location_id, received_at) where property_id is null;

-- The locations whose score is out of date. Only a holder of the organization's write lock changes its rows.
create table pending_scores (
  org_id uuid not null,
  location_id uuid not null,
  -- The organization's version at the latest write that affects this score.
  version bigint not null,
  -- When the job for this row was enqueued, by the database's clock. It is not business time.
  enqueued_at timestamptz not null,
  primary key (org_id, location_id),
  foreign key (org_id, location_id) references locations
) with (fillfactor = 50);
call restrict_to_owner('pending_scores');

-- People wait for a score on screen, so its job runs before those of the default priority.
create function enqueue_score_job(target_org_id uuid) returns void language sql as $$
  select from graphile_worker.add_job(
    'recalculate_pending_scores', json_build_object('org_id', target_org_id),
    priority => -1, job_key => 'scores:' || target_org_id, job_key_mode => 'preserve_run_at')
$$;

-- A job and its NOTIFY are expensive, so none is enqueued while the organization already waits for one. A
-- killed worker keeps its job locked for hours, so that wait times out.
create function request_scores(target_org_id uuid, location_ids uuid[], write_version bigint) returns void
language plpgsql as $$
declare
  job_timeout constant interval := '10 seconds';
  job_enqueued_at timestamptz := (select max(enqueued_at) from pending_scores where org_id = target_org_id);
begin
  if job_enqueued_at is null or job_enqueued_at < clock_timestamp() - job_timeout then
    perform enqueue_score_job(target_org_id);
    job_enqueued_at := clock_timestamp();
  end if;
  insert into pending_scores select target_org_id, unnest(location_ids), write_version, job_enqueued_at
  on conflict (org_id, location_id) do update set version = excluded.version, enqueued_at = excluded.enqueued_at;
end $$;

create function list_pending_scores() returns table (location_id uuid)
language sql stable security definer set search_path = public, pg_temp as $$
  select location_id from pending_scores where org_id = current_org_id()
$$;

-- Clears the locations that were calculated at `read_version` and not written since. The rest get a new job.
create function settle_pending_scores(location_ids uuid[], read_version bigint) returns void
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  delete from pending_scores
  where org_id = current_org_id() and location_id = any (location_ids) and version <= read_version;
  update pending_scores set enqueued_at = clock_timestamp() where org_id = current_org_id();
  if found then perform enqueue_score_job(current_org_id()); end if;
end $$;

revoke all on function enqueue_score_job, request_scores, list_pending_scores, settle_pending_scores from public;
grant execute on function list_pending_scores, settle_pending_scores to inventory_request;

create function request_scores_for_rows() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  perform request_scores(org_id, array_agg(distinct location_id), max(version)) from new_rows group by org_id;
  return null;
end $$;

-- A new issue and a new count variance come with a movement, so their inserts need no trigger.
create trigger request_scores_on_insert after insert on movements
  referencing new table as new_rows for each statement execute function request_scores_for_rows();
create trigger request_scores_on_update after update on issues
  referencing new table as new_rows for each statement execute function request_scores_for_rows();
create trigger request_scores_on_update after update on count_lines
  referencing new table as new_rows for each statement execute function request_scores_for_rows();
create trigger request_scores_on_insert after insert on receipts
  referencing new table as new_rows for each statement execute function request_scores_for_rows();
create trigger request_scores_on_update after update on receipts
  referencing new table as new_rows for each statement execute function request_scores_for_rows();

-- A catalog cost is part of the stock value of every location that holds the product.
create function request_scores_for_costs() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  perform request_scores(org_id, array_agg(distinct location_id), (select max(version) from new_rows))
  from (
    select org_id, id as product_id, unit_cost from new_rows except select org_id, id, unit_cost from old_rows
  ) repriced_products join bins using (org_id, product_id)
  where quantity > 0
  group by org_id;
  return null;
end $$;

create trigger request_scores_on_update after update on products
  referencing old table as old_rows new table as new_rows
  for each statement execute function request_scores_for_costs();
