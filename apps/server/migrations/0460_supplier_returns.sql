-- All that a technician may read about a supplier, to say where a return went.
create table supplier_names (
  org_id uuid not null,
  id uuid not null,
  version bigint not null,
  name text not null,
  archived boolean not null,
  primary key (org_id, id),
  foreign key (org_id, id) references suppliers
);
create index on supplier_names (org_id, version, id);
call secure_table('supplier_names');
revoke insert, update on supplier_names from inventory_request;

insert into supplier_names select org_id, id, version, name, archived from suppliers;

create function copy_supplier_name() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  insert into supplier_names values (new.org_id, new.id, new.version, new.name, new.archived)
  on conflict (org_id, id) do update set version = excluded.version, name = excluded.name, archived = excluded.archived;
  return null;
end $$;

create trigger copy_supplier_name after insert or update on suppliers
  for each row execute function copy_supplier_name();

create table supplier_returns (
  org_id uuid not null,
  id uuid not null,
  version bigint not null,
  location_id uuid not null,
  source text not null check (source in ('stock', 'warranty', 'reversal')),
  supplier_id uuid,
  supplier_name text,
  return_number text,
  note text,
  lines jsonb not null,
  credits jsonb not null,
  closure jsonb,
  member_id uuid not null,
  occurred_at timestamptz not null,
  received_at timestamptz not null,
  settled_at timestamptz,
  primary key (org_id, id),
  foreign key (org_id, location_id) references locations,
  foreign key (org_id, supplier_id) references suppliers,
  foreign key (org_id, member_id) references members
);
create index on supplier_returns (org_id, version, id);
create index on supplier_returns (org_id, settled_at, id);
call secure_location_table('supplier_returns');

alter table movements
  add supplier_return_id uuid,
  add foreign key (org_id, supplier_return_id) references supplier_returns;
create index on movements (org_id, supplier_return_id) where supplier_return_id is not null;
