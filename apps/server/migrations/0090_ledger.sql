create table issues (
  org_id uuid not null,
  id uuid not null,
  version bigint not null,
  location_id uuid not null,
  property_id uuid,
  job_number text,
  note text,
  member_id uuid not null,
  occurred_at timestamptz not null,
  received_at timestamptz not null,
  late_reduction_at timestamptz,
  undone_at timestamptz,
  primary key (org_id, id),
  foreign key (org_id, location_id) references locations,
  foreign key (org_id, property_id) references properties
);
create index on issues (org_id, location_id, late_reduction_at) where late_reduction_at is not null;
create index on issues (org_id, location_id, version);
create index on issues (org_id, member_id, version);
call secure_location_table('issues');

create table movements (
  org_id uuid not null,
  id uuid not null,
  version bigint not null,
  type text not null check (type in (
    'issue', 'receive', 'receipt_scan', 'adjust', 'count_adjust', 'transfer_out', 'transfer_in', 'write_off')),
  location_id uuid not null,
  bin_id uuid not null,
  product_id uuid not null,
  qty_delta numeric(10, 2) not null check ((qty_delta = 0) = (type = 'write_off')),
  unit_cost numeric(13, 6) not null,
  reason text,
  note text,
  property_id uuid,
  issue_id uuid,
  order_line_id uuid,
  receipt_id uuid,
  transfer_group uuid,
  paired_movement_id uuid check (paired_movement_id is null or transfer_group is not null),
  paired_location_id uuid check ((paired_location_id is null) = (paired_movement_id is null)),
  count_line_id uuid,
  reverses_movement_id uuid,
  offsets_movement_id uuid,
  member_id uuid not null,
  client_id uuid not null,
  occurred_at timestamptz not null,
  received_at timestamptz not null,
  synced boolean not null check (synced),
  primary key (org_id, id),
  foreign key (org_id, bin_id) references bins,
  foreign key (org_id, member_id) references members,
  foreign key (org_id, property_id) references properties,
  foreign key (org_id, issue_id) references issues,
  foreign key (org_id, order_line_id) references order_lines,
  foreign key (org_id, receipt_id) references receipts,
  foreign key (org_id, count_line_id) references count_lines,
  -- One leg of a transfer cannot be stored without the other.
  foreign key (org_id, paired_movement_id) references movements,
  foreign key (org_id, reverses_movement_id) references movements,
  foreign key (org_id, offsets_movement_id) references movements
);
create index on movements (org_id, location_id, version);
create index on movements (org_id, member_id, version);
-- The last two columns let a filter for a rare person or type skip the table, without an index of its own.
create index on movements (org_id, occurred_at, id, member_id, type);
create index on movements (org_id, bin_id, occurred_at, id);
create index on movements (org_id, location_id, occurred_at, id);
create index on movements (org_id, issue_id) where issue_id is not null;
create index on movements (org_id, receipt_id) where receipt_id is not null;
create index on movements (org_id, count_line_id) where count_line_id is not null;
create index on movements (org_id, reverses_movement_id) where reverses_movement_id is not null;
create index on movements (org_id, offsets_movement_id) where offsets_movement_id is not null;
call secure_location_table('movements');
-- The ledger is append-only.
revoke update on movements from inventory_request;
