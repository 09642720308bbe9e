create table suppliers (
  org_id uuid not null references organizations (org_id),
  id uuid not null,
  version bigint not null,
  name text not null,
  email text not null,
  account_number text,
  instructions text,
  archived boolean not null,
  primary key (org_id, id)
);
create index on suppliers (org_id, version, id);
call secure_table('suppliers', '(select is_manager())');

-- Technicians read it too, because their orders show pack sizes.
create table product_suppliers (
  org_id uuid not null,
  id uuid not null,
  version bigint not null,
  supplier_id uuid,
  part_number text,
  pack_size integer check (pack_size >= 1),
  primary key (org_id, id),
  foreign key (org_id, id) references products,
  foreign key (org_id, supplier_id) references suppliers
);
create index on product_suppliers (org_id, version, id);
call secure_table('product_suppliers');

-- A product inherits the supplier of a duplicate that was merged into it.
create index products_merged_duplicates on products (org_id, replaced_by) where replaced_by is not null;

create table purchase_orders (
  org_id uuid not null,
  id uuid not null,
  version bigint not null,
  number text not null,
  status text not null check (status in ('unsent', 'queued', 'sending', 'sent', 'cancelled')),
  supplier_id uuid not null,
  supplier_name text not null,
  account_number text,
  instructions text,
  note text,
  line_count integer not null,
  location_count integer not null,
  total numeric not null,
  created_by uuid not null,
  created_at timestamptz not null,
  mail_attempted_at timestamptz,
  mail_failure text check (mail_failure in ('unreachable', 'refused', 'unconfirmed')),
  sent_to text,
  settled_at timestamptz check ((settled_at is not null) = (status in ('sent', 'cancelled'))),
  primary key (org_id, id),
  unique (org_id, number),
  foreign key (org_id, supplier_id) references suppliers,
  foreign key (org_id, created_by) references members
);
create index on purchase_orders (org_id, created_at, id);
create index on purchase_orders (org_id, mail_attempted_at);
create index on purchase_orders (org_id, version, id);
create index on purchase_orders (status) where status in ('queued', 'sending');
call secure_table('purchase_orders', '(select is_manager())');

create table purchase_order_lines (
  org_id uuid not null,
  id uuid not null,
  version bigint not null,
  purchase_order_id uuid not null,
  location_id uuid not null,
  location_name text not null,
  sku text not null,
  product_name text not null,
  part_number text,
  unit text not null,
  qty numeric(10, 2) not null check (qty > 0),
  pack_size integer,
  unit_cost numeric not null,
  amount numeric not null,
  primary key (org_id, id),
  foreign key (org_id, purchase_order_id) references purchase_orders,
  foreign key (org_id, location_id) references locations
);
create index on purchase_order_lines (org_id, purchase_order_id);
call secure_table('purchase_order_lines', '(select is_manager())');
revoke update on purchase_order_lines from inventory_request;

alter table orders
  add purchase_order_id uuid,
  add warehouse_id uuid check (warehouse_id <> location_id),
  add pick_listed_at timestamptz check ((pick_listed_at is null) = (warehouse_id is null)),
  add foreign key (org_id, purchase_order_id) references purchase_orders,
  add foreign key (org_id, warehouse_id) references locations,
  add constraint orders_one_source check (warehouse_id is null or (purchase_order_id is null and sent_at is null));
create index on orders (org_id, purchase_order_id) where purchase_order_id is not null;
create index on orders (org_id, warehouse_id, status) where warehouse_id is not null;
