-- It has no location, so a technician's push can join a job that is not theirs. Devices pull `job_assignments` instead.
create table jobs (
  org_id uuid not null references organizations (org_id),
  id uuid not null,
  version bigint not null,
  number text not null,
  property_id uuid,
  visits jsonb not null,
  created_at timestamptz not null,
  parts_changed_at timestamptz,
  parts_change_id uuid,
  primary key (org_id, id),
  unique (org_id, number),
  foreign key (org_id, property_id) references properties
);
create index on jobs (org_id, property_id);
call secure_table('jobs');

create table job_assignments (
  org_id uuid not null,
  id uuid not null,
  version bigint not null,
  member_id uuid not null,
  job_number text not null,
  property_id uuid,
  is_assigned boolean not null,
  dates text[] not null,
  active_at timestamptz not null,
  primary key (org_id, id),
  foreign key (org_id, member_id) references members,
  foreign key (org_id, job_number) references jobs (org_id, number),
  foreign key (org_id, property_id) references properties
);
create index on job_assignments (org_id, member_id, version, id);
call secure_table('job_assignments', '(select is_manager()) or member_id = (select current_member_id())');

create index on issues (org_id, job_number) where job_number is not null;

-- The same version 3 UUID as `deriveJobId`.
create function derive_job_id(job_number text) returns uuid language sql immutable
return (
  select encode(set_byte(set_byte(digest, 6, get_byte(digest, 6) & 15 | 48), 8, get_byte(digest, 8) & 63 | 128), 'hex')::uuid
  from decode(md5(uuid_send('6f1d2c0e-8a53-4b7e-9c41-d25e7b0a93f8') || convert_to(job_number, 'UTF8')), 'hex') digest
);

-- A number that was used at several properties gets the latest one. Each issue keeps its own.
insert into jobs (org_id, id, version, number, property_id, visits, created_at, parts_changed_at, parts_change_id)
select org_id, derive_job_id(job_number), max(version), job_number,
  (array_agg(property_id order by occurred_at desc, id) filter (where property_id is not null))[1],
  '[]', min(received_at), max(received_at), (array_agg(id order by received_at desc, id))[1]
from issues where job_number is not null
group by org_id, job_number;
