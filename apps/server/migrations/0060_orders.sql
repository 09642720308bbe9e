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
  reference text,
  approved_by uuid,
  rejected_by uuid,
  rejection_reason text,
  sent_at timestamptz,
  closed_at timestamptz check ((closed_at is not null) = (status in ('closed', 'rejected'))),
  primary key (org_id, id),
  foreign key (org_id, location_id) references locations,
  foreign key (org_id, approved_by) references members,
  foreign key (org_id, rejected_by) references members,
  -- Unlike a partial unique index, this is checked at the end of the statement. One statement writes a whole
  -- push, which may approve one proposal and start the next.
  constraint orders_one_proposal_per_location
    exclude (org_id with =, location_id with =) where (status = 'proposed') deferrable
);
create index on orders (org_id, closed_at, id) where not is_opening_stock;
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
  reserves_bin boolean check (not reserves_bin or (closed_at is null and qty_received + qty_written_off < qty_ordered)),
  removed boolean not null,
  closed_at timestamptz,
  check (qty_received + qty_written_off <= qty_ordered),
  primary key (org_id, id),
  foreign key (org_id, order_id) references orders,
  foreign key (org_id, product_id) references products,
  foreign key (org_id, bin_id) references bins,
  constraint order_lines_one_open_proposal_per_bin
    exclude (org_id with =, bin_id with =) where (reserves_bin) deferrable
);
create index on order_lines (org_id, order_id);
create index on order_lines (org_id, bin_id);
create index on order_lines (org_id, version, id);
call secure_location_table('order_lines');

-- The last date, in the organization's time zone, for which the daily proposal was enqueued.
create table daily_restock_runs (
  org_id uuid primary key references organizations (org_id),
  local_date date not null
);
call restrict_to_owner('daily_restock_runs');
