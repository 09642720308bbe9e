create table receipts (
  org_id uuid not null,
  id uuid not null,
  version bigint not null,
  location_id uuid not null,
  image_url text not null,
  status text not null check (status in ('uploaded', 'parsing', 'review', 'accepted', 'failed')),
  vendor_text text,
  total numeric(12, 2),
  member_id uuid not null,
  uploaded_at timestamptz not null,
  accepted_at timestamptz check ((accepted_at is not null) = (status = 'accepted')),
  primary key (org_id, id),
  foreign key (org_id, location_id) references locations,
  foreign key (org_id, member_id) references members
);
create index on receipts (org_id, location_id, uploaded_at);
create index on receipts (org_id, version, id);
call secure_location_table('receipts');

create table receipt_lines (
  org_id uuid not null,
  id uuid not null,
  version bigint not null,
  receipt_id uuid not null,
  location_id uuid not null,
  description text not null,
  qty numeric(10, 2) not null,
  unit_cost numeric(13, 6) not null,
  product_id uuid,
  accepted boolean not null,
  closed_at timestamptz,
  primary key (org_id, id),
  foreign key (org_id, receipt_id) references receipts,
  foreign key (org_id, product_id) references products
);
create index on receipt_lines (org_id, receipt_id);
create index on receipt_lines (org_id, version, id);
call secure_location_table('receipt_lines');
