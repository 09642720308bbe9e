-- The request role, the claims that policies read, and the procedures that secure a table.

do $$
begin
  begin
    create role inventory_request nologin;
  exception when duplicate_object or unique_violation then
    null; -- Roles belong to the cluster, so another database may have created it.
  end;
  begin
    grant inventory_request to current_user;
  exception when unique_violation then
    null; -- A migration of another database granted it concurrently.
  end;
end $$;

grant usage on schema public to inventory_request;

create function current_org_id() returns uuid language sql stable
  return nullif(current_setting('app.org_id', true), '')::uuid;

create function current_member_id() returns uuid language sql stable
  return nullif(current_setting('app.member_id', true), '')::uuid;

create function current_location_ids() returns uuid[] language sql stable
  return nullif(current_setting('app.location_ids', true), '')::uuid[];

create function is_manager() returns boolean language sql stable
  return current_setting('app.role', true) = 'manager';

create function is_admin() returns boolean language sql stable
  return current_setting('app.is_admin', true) = 'true';

-- Row-level security is enabled without FORCE: FORCE would hide rows from pg_dump and from migrations.
create procedure secure_table(table_name regclass, row_condition text default 'true') language plpgsql as $$
begin
  execute format('alter table %s enable row level security', table_name);
  execute format(
    'create policy request_scope on %s to inventory_request using (org_id = (select current_org_id()) and (%s))',
    table_name, row_condition);
  execute format('grant select, insert, update on %s to inventory_request', table_name);
end $$;

create procedure secure_location_table(table_name regclass, location_column name default 'location_id')
language plpgsql as $$
begin
  call secure_table(
    table_name,
    format('(select is_manager()) or %I = any ((select current_location_ids())::uuid[])', location_column));
end $$;

create procedure restrict_to_owner(table_name regclass) language plpgsql as $$
begin
  execute format('alter table %s enable row level security', table_name);
  execute format('create policy owner_only on %s to inventory_request using (false)', table_name);
end $$;

-- Enqueues a job in the caller's transaction. The request role has no access to the worker's schema.
create function enqueue_job(task_name text, payload json, max_attempts integer default 25) returns void
language sql security definer set search_path = pg_catalog, pg_temp as $$
  select from graphile_worker.add_job(task_name, payload, max_attempts => max_attempts)
$$;
revoke all on function enqueue_job from public;
grant execute on function enqueue_job to inventory_request;
