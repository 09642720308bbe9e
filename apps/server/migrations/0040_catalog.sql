create table products (
  org_id uuid not null references organizations (org_id),
  id uuid not null,
  version bigint not null,
  sku text not null,
  name text not null,
  barcode text,
  extra_barcodes jsonb not null,
  unit text not null,
  unit_cost numeric(13, 6) not null check (unit_cost >= 0),
  cost_changed_at timestamptz,
  off_catalog boolean not null,
  created_by uuid not null,
  archived boolean not null,
  replaced_by uuid,
  primary key (org_id, id),
  unique (org_id, sku),
  foreign key (org_id, created_by) references members,
  foreign key (org_id, replaced_by) references products
);
create index on products (org_id, version, id);
call secure_table('products');

create table cost_changes (
  org_id uuid not null,
  id uuid not null,
  version bigint not null,
  product_id uuid not null,
  previous_unit_cost numeric(13, 6) not null,
  unit_cost numeric(13, 6) not null,
  member_id uuid not null,
  changed_at timestamptz not null,
  primary key (org_id, id),
  foreign key (org_id, product_id) references products,
  foreign key (org_id, member_id) references members
);
create index on cost_changes (org_id, product_id, changed_at);
call secure_table('cost_changes');
revoke update on cost_changes from inventory_request;

create table properties (
  org_id uuid not null references organizations (org_id),
  id uuid not null,
  version bigint not null,
  label text not null,
  address_text text not null,
  archived boolean not null,
  replaced_by uuid,
  primary key (org_id, id),
  foreign key (org_id, replaced_by) references properties
);
create index on properties (org_id, version, id);
call secure_table('properties');
