create table api_keys (
  org_id uuid not null,
  id uuid not null,
  name text not null,
  -- The SHA-256 of the key.
  key_hash text not null unique,
  key_suffix text not null,
  created_by uuid not null,
  created_at timestamptz not null,
  last_used_at timestamptz,
  primary key (org_id, id),
  foreign key (org_id, created_by) references members
);
call secure_table('api_keys', '(select is_admin())');
grant delete on api_keys to inventory_request;

create table webhooks (
  org_id uuid primary key references organizations (org_id),
  url text not null,
  secret text not null,
  -- Null while it is enabled.
  disabled_reason text check (disabled_reason in ('gone', 'restored'))
);
call secure_table('webhooks', '(select is_admin())');
grant delete on webhooks to inventory_request;

-- Its times are the database's, because the worker's are. They are not business time.
create table webhook_deliveries (
  org_id uuid not null references webhooks on delete cascade,
  id uuid not null default gen_random_uuid(),
  -- Null for a test.
  job_number text,
  created_at timestamptz not null default clock_timestamp(),
  attempt_count integer not null default 0,
  -- Null once it is delivered or given up.
  next_attempt_at timestamptz default clock_timestamp(),
  is_delivered boolean not null default false,
  -- The last attempt's status code or failure, worded for an admin.
  outcome text,
  primary key (org_id, id)
);
create index on webhook_deliveries (org_id, created_at);
create index on webhook_deliveries (org_id, next_attempt_at) where next_attempt_at is not null;
call secure_table('webhook_deliveries', '(select is_admin())');

-- The queue runs one job at a time, so addresses that time out occupy one worker at most. A retry has a key, so that
-- only one waits. A push's job has none, because every organization would contend for that key's row.
create function enqueue_webhook_job(retry_at timestamptz default null) returns void
language sql security definer set search_path = pg_catalog, pg_temp as $$
  select from graphile_worker.add_job(
    'deliver_webhooks', queue_name => 'webhooks', run_at => retry_at,
    job_key => case when retry_at is not null then 'webhook-retry' end)
$$;
revoke all on function enqueue_webhook_job from public;
grant execute on function enqueue_webhook_job to inventory_request;

create function add_webhook_delivery() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  insert into webhook_deliveries (org_id, job_number)
  select org_id, new.number from webhooks where org_id = new.org_id and disabled_reason is null;
  if found then perform enqueue_webhook_job(); end if;
  return null;
end $$;

create trigger add_webhook_delivery_on_insert after insert on jobs
  for each row when (new.parts_change_id is not null) execute function add_webhook_delivery();
create trigger add_webhook_delivery_on_update after update on jobs
  for each row when (new.parts_change_id is distinct from old.parts_change_id) execute function add_webhook_delivery();
