create table orders (
  org_id uuid not null,
  id uuid not null,
  version bigint not null,
  location_id uuid not null,
  source text not null check (source in ('restock_proposal', 'external')),
  status text not null
    check (status in ('proposed', 'approved', 'sent', 'partially_received', 'closed', 'rejected')),
  is_opening_stock boolean not null,
  created_at timestamptz not null,
  approved_by uuid,
  sent_at timestamptz,
  closed_at timestamptz check ((closed_at is not null) = (status in ('closed', 'rejected'))),
  primary key (org_id, id),
  foreign key (org_id, location_id) references locations,
  foreign key (org_id, approved_by) references members
);
create index on orders (org_id, location_id, status);
create index on orders (org_id, version, id);
call secure_location_table('orders');

create table order_lines (
  org_id uuid not null,
  id uuid not null,
  version bigint not null,
  order_id uuid not null,
  location_id uuid not null,
  product_id uuid not null,
  bin_id uuid not null,
  qty_ordered numeric(10, 2) not null check (qty_ordered > 0),
  qty_received numeric(10, 2) not null check (qty_received >= 0),
  qty_written_off numeric(10, 2) not null check (qty_written_off >= 0),
  write_off_reason text check (write_off_reason is not null or qty_written_off = 0),
  removed boolean not null,
  closed_at timestamptz,
  check (qty_received + qty_written_off <= qty_ordered),
  primary key (org_id, id),
  foreign key (org_id, order_id) references orders,
  foreign key (org_id, product_id) references products,
  foreign key (org_id, bin_id) references bins
);
create index on order_lines (org_id, order_id);
create index on order_lines (org_id, bin_id);
create index on order_lines (org_id, version, id);
call secure_location_table('order_lines');
