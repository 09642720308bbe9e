create table receipts (
  org_id uuid not null,
  id uuid not null,
  version bigint not null,
  location_id uuid not null,
  photo_id uuid not null,
  replaced_photo_ids uuid[] not null default '{}',
  image_url text not null,
  status text not null check (status in ('uploaded', 'parsing', 'review', 'accepted', 'failed')),
  vendor_text text,
  total numeric(12, 2),
  subtotal numeric(12, 2),
  -- No foreign key: a photo can arrive before the queued command that creates its property.
  property_id uuid,
  member_id uuid not null,
  uploaded_at timestamptz not null,
  reading_attempt_count integer not null default 0,
  reading_updated_at timestamptz not null,
  accepted_at timestamptz check ((accepted_at is not null) = (status = 'accepted')),
  accepted_by uuid,
  no_lines_reason text,
  primary key (org_id, id),
  foreign key (org_id, location_id) references locations,
  foreign key (org_id, member_id) references members,
  foreign key (org_id, accepted_by) references members
);
create index on receipts (org_id, location_id, uploaded_at);
create index on receipts (org_id, version, id);
create index on receipts (reading_updated_at) where status in ('uploaded', 'parsing');
call secure_location_table('receipts');

create table receipt_lines (
  org_id uuid not null,
  id uuid not null,
  version bigint not null,
  receipt_id uuid not null,
  location_id uuid not null,
  photo_id uuid not null,
  line_index integer not null,
  description text not null,
  code text,
  qty numeric(10, 2) not null,
  unit_cost numeric(13, 6) not null,
  pack_quantity numeric(10, 2) not null check (pack_quantity > 0),
  product_id uuid,
  match_source text check (match_source in ('code', 'history', 'name')),
  suggested_product_ids uuid[] not null,
  accepted boolean not null check (not accepted or (qty > 0 and product_id is not null)),
  issued boolean not null,
  closed_at timestamptz,
  primary key (org_id, id),
  foreign key (org_id, receipt_id) references receipts,
  foreign key (org_id, product_id) references products
);
create index on receipt_lines (org_id, receipt_id);
create index on receipt_lines (org_id, version, id);
call secure_location_table('receipt_lines');

create table receipt_aliases (
  org_id uuid not null,
  id uuid not null,
  version bigint not null,
  code text,
  product_id uuid not null,
  pack_quantity numeric(10, 2) not null check (pack_quantity > 0),
  primary key (org_id, id),
  foreign key (org_id, product_id) references products
);
call secure_table('receipt_aliases');
