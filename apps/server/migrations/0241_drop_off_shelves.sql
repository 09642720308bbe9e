-- Archiving a bin looks only at its own shelf, so that archiving all of a warehouse's bins takes linear time.
create or replace function copy_shelf_to_drop_off() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  if new.archived then
    update drop_offs set version = new.version, shelf_codes = array_remove(shelf_codes, new.code)
    where org_id = new.org_id and id = new.location_id and new.code = any (shelf_codes) and not exists (
      select from bins
      where bins.org_id = drop_offs.org_id and location_id = drop_offs.id and code = new.code
        and replaced_by is null and not archived);
  else
    update drop_offs set version = new.version, shelf_codes = shelf_codes || new.code
    where org_id = new.org_id and id = new.location_id and is_open and new.code <> all (shelf_codes);
  end if;
  return null;
end $$;
