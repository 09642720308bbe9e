create table locations (
  org_id uuid not null references organizations (org_id),
  id uuid not null,
  version bigint not null,
  name text not null,
  kind text not null check (kind in ('van', 'warehouse', 'site')),
  assigned_member_ids uuid[] not null,
  accepts_drop_offs boolean not null,
  archived boolean not null,
  score integer not null check (score between 0 and 100),
  penalty_a double precision not null,
  penalty_b double precision not null,
  penalty_c double precision not null,
  score_updated_at timestamptz not null,
  score_trend jsonb not null,
  last_counted_at timestamptz,
  primary key (org_id, id)
);
create index on locations (org_id, version, id);
create index on locations using gin (assigned_member_ids) with (fastupdate = off);
call secure_location_table('locations', 'id');
