create table billing_settings (
  org_id uuid not null references organizations (org_id),
  id uuid not null,
  version bigint not null,
  markup_percent numeric(6, 2) not null check (markup_percent >= 0),
  starts_at timestamptz,
  has_reminder boolean not null,
  primary key (org_id, id)
);
call secure_table('billing_settings', '(select is_manager())');

create table bills (
  org_id uuid not null,
  id uuid not null,
  version bigint not null,
  job_number text,
  property_id uuid check ((property_id is null) <> (job_number is null)),
  invoice_number text,
  lines jsonb not null,
  charge_ids uuid[] not null,
  member_id uuid not null,
  billed_at timestamptz not null,
  undone_by uuid,
  undone_at timestamptz check ((undone_at is null) = (undone_by is null)),
  primary key (org_id, id),
  foreign key (org_id, job_number) references jobs (org_id, number),
  foreign key (org_id, property_id) references properties,
  foreign key (org_id, member_id) references members,
  foreign key (org_id, undone_by) references members
);
create index on bills (org_id, billed_at, id);
create index on bills (org_id, job_number);
create index on bills (org_id, property_id) where property_id is not null;
call secure_table('bills', '(select is_manager())');

-- Existing issues get no charges, which makes them billed.
-- Every issued line inserts a row, so the columns that are copied from its movement have no foreign keys.
create table charges (
  org_id uuid not null,
  id uuid not null,
  version bigint not null,
  location_id uuid,
  job_number text,
  property_id uuid check ((property_id is null) <> (job_number is null)),
  movement_id uuid not null,
  product_id uuid not null,
  qty numeric(10, 2) not null,
  unit_cost numeric(13, 6) not null,
  created_at timestamptz not null,
  bill_id uuid,
  unit_price numeric check ((unit_price is null) = (bill_id is null)),
  primary key (org_id, id),
  foreign key (org_id, bill_id) references bills
);
create index charges_unbilled on charges (org_id, job_number, property_id, created_at) where bill_id is null;
create index charges_unbilled_changes on charges (org_id, movement_id) where bill_id is null and id <> movement_id;
create index charges_billed on charges (org_id, movement_id) where bill_id is not null;
call secure_location_table('charges');
create policy manager_updates on charges as restrictive for update using ((select is_manager()));

create index products_with_sell_price on products (org_id, id) include (sell_price) where sell_price is not null;
create index jobs_with_visits on jobs (org_id) where visits <> '[]';
create index jobs_newest on jobs (org_id, created_at, number);
