alter table receipts add column is_photo_missing boolean not null default false;
create index on receipts (org_id, uploaded_at, id) where is_photo_missing;

-- An organization has a row from a failed mail until its next delivered one.
create table mail_problems (
  org_id uuid primary key references organizations (org_id),
  problem text not null,
  failing_since timestamptz not null,
  last_failed_at timestamptz not null
);
call secure_table('mail_problems', '(select is_admin())');

-- The worker's public view hides payloads, so a flag names the organization of a job.
create or replace function enqueue_job(task_name text, payload json, max_attempts integer default 25) returns void
language sql security definer set search_path = pg_catalog, pg_temp as $$
  select from graphile_worker.add_job(
    task_name, payload, max_attempts => max_attempts,
    flags => array_remove(array['org:' || coalesce(payload ->> 'org_id', public.current_org_id()::text)], null))
$$;

-- The unfinished jobs of the caller's organization. A score job has its organization in its key.
create function list_organization_jobs()
returns table (
  task_identifier text, created_at timestamptz, run_at timestamptz, locked_at timestamptz,
  attempts smallint, max_attempts smallint)
language sql stable security definer set search_path = pg_catalog, pg_temp as $$
  select task_identifier, created_at, run_at, locked_at, attempts, max_attempts from graphile_worker.jobs
  where flags ? ('org:' || public.current_org_id()) or key = 'scores:' || public.current_org_id()
$$;
revoke all on function list_organization_jobs from public;
grant execute on function list_organization_jobs to inventory_request;
