-- An uploaded file, its latest preview and its progress. The file and the plan are in the data directory.
create table imports (
  org_id uuid not null,
  id uuid not null,
  member_id uuid not null,
  file_name text not null,
  status text not null default 'draft' check (status in ('draft', 'running', 'finished', 'failed')),
  plan_id uuid not null,
  preview json not null,
  step_count integer not null,
  -- Advances in the transaction that applies the steps, so none is applied twice.
  applied_step_count integer not null default 0 check (applied_step_count <= step_count),
  rejections json not null default '[]',
  rejection_count integer not null default 0,
  failure_message text,
  updated_at timestamptz not null,
  primary key (org_id, id),
  foreign key (org_id, member_id) references members
);
create unique index imports_one_running on imports (org_id) where status = 'running';
call secure_table('imports', $$(select is_manager()) and (status <> 'draft' or member_id = (select current_member_id()))$$);
grant delete on imports to inventory_request;
