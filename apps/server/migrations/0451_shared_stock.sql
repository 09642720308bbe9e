alter table locations add column shares_stock boolean not null default false;

-- All that a member may read about the shared locations to which they are not assigned.
create function list_shared_stock(target_product_id uuid)
returns table (location_name text, assignee_names text[], quantity numeric)
language sql stable security definer set search_path = public, pg_temp as $$
  select location.name,
    array(
      select display_name from members
      where org_id = location.org_id and id = any (location.assigned_member_ids) and active order by display_name),
    stock.quantity
  from (
    select location_id, sum(quantity) as quantity from bins
    where org_id = current_org_id() and product_id = target_product_id and quantity > 0 group by location_id
  ) stock
  join locations location on location.org_id = current_org_id() and location.id = stock.location_id
  where location.shares_stock and not location.archived and current_member_id() <> all (location.assigned_member_ids)
  order by stock.quantity desc, location.name
$$;
revoke all on function list_shared_stock from public;
grant execute on function list_shared_stock to inventory_request;
