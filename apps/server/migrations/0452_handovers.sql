alter table locations add column custodian_ids uuid[] not null default '{}', add column changed_hands_at timestamptz;
update locations set custodian_ids = array(
  select id from members where org_id = locations.org_id and id = any (assigned_member_ids) and active order by id);

create table handover_answers (
  org_id uuid not null,
  id uuid not null,
  version bigint not null,
  location_id uuid not null,
  source_location_id uuid not null,
  sender_id uuid not null,
  handed_over_at timestamptz not null,
  member_id uuid not null,
  answered_at timestamptz not null,
  missing_lines jsonb not null,
  note text,
  settlement text check (settlement in ('never_left', 'lost', 'arrived')),
  settled_by uuid check ((settled_by is null) = (settlement is null)),
  settlement_note text,
  closed_at timestamptz,
  primary key (org_id, id),
  foreign key (org_id, location_id) references locations,
  foreign key (org_id, source_location_id) references locations,
  foreign key (org_id, sender_id) references members,
  foreign key (org_id, member_id) references members,
  foreign key (org_id, settled_by) references members
);
create index on handover_answers (org_id, version, id);
call secure_location_table('handover_answers');
