-- An undo is a row of `imports` too, so it is previewed, confirmed and applied like one.
alter table imports
  add column undone_import_id uuid,
  add foreign key (org_id, undone_import_id) references imports on delete cascade,
  -- False when version 1.0.0 made the plan. That version kept no journal.
  add column is_undoable boolean not null default false;
create index on imports (org_id, undone_import_id) where undone_import_id is not null;

-- What each chunk of an import did, written in the chunk's transaction.
create table import_journals (
  org_id uuid not null,
  import_id uuid not null,
  start_index integer not null,
  entries json not null,
  primary key (org_id, import_id, start_index),
  foreign key (org_id, import_id) references imports on delete cascade
);
call secure_table('import_journals', '(select is_manager())');
revoke update on import_journals from inventory_request;

-- The parts, properties, locations and suppliers that an undo archived. A later import brings these back, and no
-- other archived row.
create table undone_rows (
  org_id uuid not null references organizations (org_id),
  id uuid not null,
  primary key (org_id, id)
);
call secure_table('undone_rows', '(select is_manager())');
grant delete on undone_rows to inventory_request;

-- An undo archives only what nothing refers to.
create index on issues (org_id, property_id) where property_id is not null;
create index on properties (org_id, replaced_by) where replaced_by is not null;
create index on product_suppliers (org_id, supplier_id);
