alter table issues add column lacks_serial_numbers boolean not null default false;
create index on issues (org_id, occurred_at, id) where lacks_serial_numbers;

-- An issue's serial numbers are its rows without `is_removed`. Two issues may have the same one.
create table serial_numbers (
  org_id uuid not null,
  id uuid not null,
  version bigint not null,
  issue_id uuid not null,
  location_id uuid not null,
  member_id uuid not null,
  received_at timestamptz not null,
  product_id uuid not null,
  serial_number text not null,
  entry_index integer not null,
  is_removed boolean not null,
  primary key (org_id, id),
  foreign key (org_id, issue_id) references issues,
  foreign key (org_id, product_id) references products
);
create index on serial_numbers (org_id, issue_id);
create index on serial_numbers (org_id, location_id, version);
create index on serial_numbers (org_id, member_id, version);
call secure_location_table('serial_numbers');
