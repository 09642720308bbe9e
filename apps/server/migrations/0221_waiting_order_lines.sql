-- The state of the bin for which a proposal line's quantity was chosen. It is unknown for stored lines.
alter table order_lines add column basis jsonb;

-- Set while a bin is archived only because its product is. Stored rows do not say which came first, so restoring
-- their product restores them all.
alter table bins add column archived_with_product boolean;
update bins set archived_with_product = true
from products
where products.org_id = bins.org_id and products.id = bins.product_id and products.archived
  and bins.archived and bins.replaced_by is null;

-- Archived products leave the orders that are on neither a purchase order nor a pick list.
update order_lines set removed = true, reserves_bin = false, closed_at = orders.created_at
from orders, products
where orders.org_id = order_lines.org_id and orders.id = order_lines.order_id
  and orders.status in ('proposed', 'approved') and purchase_order_id is null and warehouse_id is null
  and products.org_id = order_lines.org_id and products.id = order_lines.product_id and products.archived
  and not order_lines.removed;

-- An order without lines ends as rejected by nobody.
update orders set status = 'rejected', closed_at = created_at
where status in ('proposed', 'approved') and not exists (
  select from order_lines where order_lines.org_id = orders.org_id and order_id = orders.id and not removed);
