create table cycle_counts (
  org_id uuid not null,
  id uuid not null,
  version bigint not null,
  location_id uuid not null,
  member_id uuid not null,
  started_at timestamptz not null,
  submitted_at timestamptz,
  confirmed_at timestamptz,
  received_at timestamptz not null,
  lines jsonb not null,
  revised_lines jsonb not null,
  is_opening_stock boolean not null,
  primary key (org_id, id),
  foreign key (org_id, location_id) references locations,
  foreign key (org_id, member_id) references members
);
create index on cycle_counts (org_id, location_id, received_at);
create index on cycle_counts (org_id, received_at, id);
create index on cycle_counts (org_id, location_id, version);
create index on cycle_counts (org_id, member_id, version);
call secure_location_table('cycle_counts');

create table count_lines (
  org_id uuid not null,
  id uuid not null,
  version bigint not null,
  cycle_count_id uuid not null,
  location_id uuid not null,
  bin_id uuid not null,
  product_id uuid not null,
  member_id uuid not null,
  counted numeric(10, 2) not null check (counted >= 0),
  counted_at timestamptz not null,
  received_at timestamptz not null,
  unit_cost numeric(13, 6) not null,
  first_variance numeric(10, 2) not null,
  variance numeric(10, 2) not null,
  needs_recount boolean not null,
  is_opening_stock boolean not null,
  primary key (org_id, id),
  foreign key (org_id, cycle_count_id) references cycle_counts,
  foreign key (org_id, bin_id) references bins
);
create index on count_lines (org_id, bin_id, counted_at);
create index on count_lines (org_id, cycle_count_id);
create index on count_lines (org_id, location_id, received_at);
create index on count_lines (org_id, location_id, version);
create index on count_lines (org_id, member_id, version);
call secure_location_table('count_lines');
