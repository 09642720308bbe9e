alter table receipt_lines
  add column order_links jsonb not null default '[]',
  add column movement_ids uuid[] not null default '{}',
  add column qty_reversed numeric(10, 2) not null default 0;

create index on receipt_lines (org_id, location_id, closed_at);
create index on movements (org_id, order_line_id) where order_line_id is not null;
create index on orders (org_id, location_id, closed_at);

-- A stored line posted one purchase, and an issued one also a line of the issue that has the command's id.
update receipt_lines set movement_ids = posted.movement_ids, qty_reversed = posted.qty_reversed
from (
  select line.org_id, line.id, array_agg(distinct movement.id) as movement_ids, min(reversed.qty) as qty_reversed
  from receipt_lines line
  join movements purchase
    on purchase.org_id = line.org_id and purchase.receipt_id = line.receipt_id
    and purchase.product_id = line.product_id and purchase.qty_delta = line.qty * line.pack_quantity
  cross join lateral (
    select purchase.id
    union all
    select id from movements
    where line.issued and org_id = line.org_id and issue_id = purchase.client_id
      and bin_id = purchase.bin_id and qty_delta = -purchase.qty_delta
  ) movement
  cross join lateral (
    select coalesce(-sum(qty_delta), 0) as qty from movements
    where org_id = line.org_id and reverses_movement_id = purchase.id
  ) reversed
  where line.accepted
  group by line.org_id, line.id
) posted
where receipt_lines.org_id = posted.org_id and receipt_lines.id = posted.id;
