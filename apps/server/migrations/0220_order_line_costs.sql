-- Null until the line is ordered, handed over or rejected.
alter table order_lines add column unit_cost numeric(13, 6) check (unit_cost >= 0);

-- Stored lines take the first of three sources that has their cost. First, the purchase order. A printed line names
-- its product by SKU only, which may be that of a duplicate that has been merged since.
update order_lines set unit_cost = printed.unit_cost
from (
  select distinct on (line.org_id, line.id) line.org_id, line.id, printed_line.unit_cost
  from order_lines line
  join orders on orders.org_id = line.org_id and orders.id = line.order_id
  join (
    select org_id, id as product_id, sku from products
    union all
    select org_id, replaced_by, sku from products where replaced_by is not null
  ) skus on skus.org_id = line.org_id and skus.product_id = line.product_id
  join purchase_order_lines printed_line
    on printed_line.org_id = line.org_id and printed_line.purchase_order_id = orders.purchase_order_id
    and printed_line.location_id = line.location_id and printed_line.sku = skus.sku
    and printed_line.qty = line.qty_ordered
  order by line.org_id, line.id, printed_line.id
) printed
where order_lines.org_id = printed.org_id and order_lines.id = printed.id;

-- Second, for opening stock and handovers, which are never sent, the line's first movement.
update order_lines set unit_cost = first_movement.unit_cost
from orders, (
  select distinct on (org_id, order_line_id) org_id, order_line_id, unit_cost
  from movements where order_line_id is not null
  order by org_id, order_line_id, occurred_at, id
) first_movement
where orders.org_id = order_lines.org_id and orders.id = order_lines.order_id and orders.sent_at is null
  and (orders.is_opening_stock or order_lines.qty_received > 0)
  and first_movement.org_id = order_lines.org_id and first_movement.order_line_id = order_lines.id;

-- Third, the catalog cost at the time when the order was placed or rejected.
update order_lines set unit_cost = products.unit_cost - (
  select coalesce(sum(change.unit_cost - change.previous_unit_cost), 0) from cost_changes change
  where change.org_id = products.org_id and change.product_id = products.id and change.changed_at > placed.placed_at
)
from products, (
  select orders.org_id, orders.id, coalesce(purchase_orders.created_at, sent_at, closed_at) as placed_at
  from orders left join purchase_orders
    on purchase_orders.org_id = orders.org_id and purchase_orders.id = orders.purchase_order_id
) placed
where order_lines.unit_cost is null and not order_lines.removed and placed.placed_at is not null
  and placed.org_id = order_lines.org_id and placed.id = order_lines.order_id
  and products.org_id = order_lines.org_id and products.id = order_lines.product_id;
