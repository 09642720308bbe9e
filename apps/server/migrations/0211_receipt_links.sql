alter table receipt_lines
  add column order_links jsonb not null default '[]',
  add column movement_ids uuid[] not null default '{}',
  add column qty_reversed numeric(10, 2) not null default 0;

create index on receipt_lines (org_id, location_id, closed_at);
create index on movements (org_id, order_line_id) where order_line_id is not null;
create index on orders (org_id, location_id, closed_at);

-- A stored line posted one purchase, and an issued one also a line of the issue that has the command's id.
-- Equal lines and their equal movements are numbered, so that each movement goes to one line.
with line as (
  select org_id, id, receipt_id, product_id, issued, qty * pack_quantity as stock_qty,
    row_number() over (
      partition by org_id, receipt_id, product_id, qty * pack_quantity order by unit_cost / pack_quantity, line_index
    ) as ordinal
  from receipt_lines where accepted
), purchase as (
  select org_id, id, receipt_id, product_id, bin_id, client_id, qty_delta as stock_qty,
    row_number() over (partition by org_id, receipt_id, product_id, qty_delta order by unit_cost, id) as ordinal
  from movements where type = 'receipt_scan' and reverses_movement_id is null
), purchased_line as (
  select org_id, line.id, issued, bin_id, stock_qty, purchase.id as purchase_id, client_id as issue_id,
    row_number() over (partition by org_id, client_id, bin_id, stock_qty, issued order by line.id) as ordinal
  from line join purchase using (org_id, receipt_id, product_id, stock_qty, ordinal)
), issue_line as (
  select org_id, id, true as issued, bin_id, -qty_delta as stock_qty, issue_id,
    row_number() over (partition by org_id, issue_id, bin_id, qty_delta order by id) as ordinal
  from movements
  where reverses_movement_id is null and (org_id, issue_id) in (select org_id, client_id from purchase)
)
update receipt_lines set
  movement_ids = array_remove(array[purchase_id, issue_line.id], null),
  qty_reversed = (
    select coalesce(-sum(qty_delta), 0) from movements
    where movements.org_id = purchased_line.org_id and reverses_movement_id = purchase_id)
from purchased_line left join issue_line using (org_id, issue_id, bin_id, stock_qty, issued, ordinal)
where receipt_lines.org_id = purchased_line.org_id and receipt_lines.id = purchased_line.id;
