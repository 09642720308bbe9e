create table movement_reviews (
  org_id uuid not null,
  -- The id of the reviewed movement.
  id uuid not null,
  version bigint not null,
  note text not null,
  member_id uuid not null,
  reviewed_at timestamptz not null,
  primary key (org_id, id),
  foreign key (org_id, id) references movements,
  foreign key (org_id, member_id) references members
);
call secure_table('movement_reviews', '(select is_manager())');
revoke update on movement_reviews from inventory_request;
