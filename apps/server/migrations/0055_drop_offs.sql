-- All that an unassigned technician may read about a drop-off location: its name and its shelf codes.
create table drop_offs (
  org_id uuid not null,
  id uuid not null,
  version bigint not null,
  is_open boolean not null,
  name text not null,
  shelf_codes text[] not null,
  primary key (org_id, id),
  foreign key (org_id, id) references locations
);
create index on drop_offs (org_id, version, id);
call secure_table('drop_offs');
revoke insert, update on drop_offs from inventory_request;

create function list_shelf_codes(target_org_id uuid, target_location_id uuid) returns text[] language sql stable as $$
  select coalesce(array_agg(distinct code), '{}')
  from public.bins
  where org_id = target_org_id and location_id = target_location_id and not archived
$$;

create function copy_location_to_drop_off() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  if new.accepts_drop_offs and not new.archived then
    insert into drop_offs values (new.org_id, new.id, new.version, true, new.name, list_shelf_codes(new.org_id, new.id))
    on conflict (org_id, id) do update
      set version = excluded.version, is_open = true, name = excluded.name, shelf_codes = excluded.shelf_codes;
  else
    update drop_offs set version = new.version, is_open = false, name = '', shelf_codes = '{}'
    where org_id = new.org_id and id = new.id and is_open;
  end if;
  return null;
end $$;

create trigger open_drop_off after insert on locations
  for each row when (new.accepts_drop_offs) execute function copy_location_to_drop_off();

create trigger update_drop_off after update on locations
  for each row when ((old.name, old.accepts_drop_offs, old.archived) <> (new.name, new.accepts_drop_offs, new.archived))
  execute function copy_location_to_drop_off();

create function copy_shelf_to_drop_off() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  if new.archived then
    update drop_offs set version = new.version, shelf_codes = list_shelf_codes(new.org_id, new.location_id)
    where org_id = new.org_id and id = new.location_id and is_open;
  else
    update drop_offs set version = new.version, shelf_codes = shelf_codes || new.code
    where org_id = new.org_id and id = new.location_id and is_open and new.code <> all (shelf_codes);
  end if;
  return null;
end $$;

create trigger add_drop_off_shelf after insert on bins
  for each row execute function copy_shelf_to_drop_off();

create trigger update_drop_off_shelf after update on bins
  for each row when (old.archived <> new.archived) execute function copy_shelf_to_drop_off();
