-- A search of past orders starts from the parts that it names.
create index on order_lines (org_id, product_id);
create index on purchase_orders (org_id, settled_at, id) where status = 'cancelled';
