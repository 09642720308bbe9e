create table van_templates (
  org_id uuid not null,
  id uuid not null,
  version bigint not null,
  name text not null,
  status text not null check (status in ('active', 'removed')),
  source_location_id uuid not null,
  lines jsonb not null,
  revision_id uuid not null,
  saved_at timestamptz not null,
  primary key (org_id, id),
  foreign key (org_id, source_location_id) references locations
);
create index on van_templates (org_id, status);
create index on van_templates (org_id, version, id);
call secure_table('van_templates', '(select is_manager())');

create table setup_progress (
  org_id uuid not null references organizations (org_id),
  id uuid not null,
  version bigint not null,
  template_applied_at timestamptz,
  labels_printed_at timestamptz,
  checklist_dismissed_at timestamptz,
  primary key (org_id, id)
);
create index on setup_progress (org_id, version, id);
call secure_table('setup_progress', '(select is_manager())');
