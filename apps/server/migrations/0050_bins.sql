create table bins (
  org_id uuid not null,
  id uuid not null,
  version bigint not null,
  location_id uuid not null,
  code text not null,
  product_id uuid not null,
  quantity numeric(10, 2) not null check (quantity >= 0),
  min_level numeric(10, 2) not null check (min_level >= 0),
  max_level numeric(10, 2) check (max_level >= min_level),
  last_movement_at timestamptz,
  last_counted_at timestamptz,
  last_count_line_id uuid,
  last_count_variance numeric(10, 2) not null,
  needs_recount boolean not null default false,
  archived boolean not null check (quantity = 0 or not archived),
  replaced_by uuid check (replaced_by is null or archived),
  replaced_at timestamptz check ((replaced_at is null) = (replaced_by is null)),
  primary key (org_id, id),
  foreign key (org_id, location_id) references locations,
  foreign key (org_id, product_id) references products,
  foreign key (org_id, replaced_by) references bins
);
create unique index bins_one_per_address on bins (org_id, location_id, code, product_id) where replaced_by is null;
create index on bins (org_id, location_id, product_id);
create index on bins (org_id, product_id);
create index on bins (org_id, version, id);
call secure_location_table('bins');
