-- All that a warehouse's technicians may read of other locations' orders: who gets how many of which part.
create table pick_lines (
  org_id uuid not null,
  id uuid not null,
  version bigint not null,
  location_id uuid not null,
  order_id uuid not null,
  order_line_id uuid not null,
  recipient_id uuid not null,
  recipient_name text not null,
  product_id uuid not null,
  qty numeric(10, 2) not null check (qty >= 0),
  listed_at timestamptz not null,
  expired_at timestamptz check ((expired_at is null) = (qty > 0)),
  primary key (org_id, id)
);
create index on pick_lines (org_id, version, id);
create index on pick_lines (org_id, order_id);
create index on pick_lines (org_id, order_line_id) where qty > 0;
call secure_location_table('pick_lines');
revoke insert, update on pick_lines from inventory_request;

-- A line that moves to another warehouse gets another row, so that the first warehouse's devices pull its expiry.
create function refresh_pick_lines(target_org_id uuid, line_ids uuid[], write_version bigint) returns void
language plpgsql set search_path = public, pg_temp as $$
begin
  with listed as (
    select md5(line.id::text || orders.warehouse_id)::uuid as id, orders.warehouse_id, line.order_id,
      line.id as order_line_id, line.location_id, locations.name, line.product_id,
      line.qty_ordered - line.qty_received - line.qty_written_off as qty, orders.pick_listed_at
    from order_lines line
      join orders on orders.org_id = line.org_id and orders.id = line.order_id
      join locations on locations.org_id = line.org_id and locations.id = line.location_id
    where line.org_id = target_org_id and line.id = any (line_ids) and orders.warehouse_id is not null
      and line.closed_at is null and line.qty_received + line.qty_written_off < line.qty_ordered
  ), expired as (
    update pick_lines set version = write_version, qty = 0, expired_at = 'epoch'
    where org_id = target_org_id and order_line_id = any (line_ids) and qty > 0 and id not in (select id from listed)
  )
  insert into pick_lines
  select target_org_id, id, write_version, warehouse_id, order_id, order_line_id, location_id, name, product_id, qty,
    pick_listed_at
  from listed
  on conflict (org_id, id) do update set version = excluded.version, order_id = excluded.order_id,
    recipient_name = excluded.recipient_name, product_id = excluded.product_id, qty = excluded.qty,
    listed_at = excluded.listed_at, expired_at = null;
end $$;
revoke all on function refresh_pick_lines from public;

create function copy_order_lines_to_pick_lines() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  perform refresh_pick_lines(org_id, array_agg(id), max(version)) from new_rows group by org_id;
  return null;
end $$;

create trigger refresh_pick_lines_on_insert after insert on order_lines
  referencing new table as new_rows for each statement execute function copy_order_lines_to_pick_lines();
create trigger refresh_pick_lines_on_update after update on order_lines
  referencing new table as new_rows for each statement execute function copy_order_lines_to_pick_lines();

create function copy_order_to_pick_lines() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  perform refresh_pick_lines(
    new.org_id, array(select id from order_lines where org_id = new.org_id and order_id = new.id), new.version);
  return null;
end $$;

create trigger refresh_pick_lines after update on orders
  for each row when (old.warehouse_id is distinct from new.warehouse_id) execute function copy_order_to_pick_lines();

create function copy_location_to_pick_lines() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  update pick_lines set version = new.version, recipient_name = new.name
  where org_id = new.org_id and recipient_id = new.id and qty > 0;
  return null;
end $$;

create trigger rename_pick_recipient after update on locations
  for each row when (old.name <> new.name) execute function copy_location_to_pick_lines();

select refresh_pick_lines(org_id, array_agg(id), max(version)) from order_lines where closed_at is null group by org_id;
