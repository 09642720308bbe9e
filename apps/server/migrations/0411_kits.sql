create table kits (
  org_id uuid not null,
  id uuid not null,
  version bigint not null,
  name text not null,
  lines jsonb not null,
  member_id uuid not null,
  is_removed boolean not null,
  primary key (org_id, id),
  foreign key (org_id, member_id) references members
);
create index on kits (org_id, version, id);
call secure_table('kits');
