alter table receipts
  add column photo_digest text,
  add column purchase_date text,
  add column duplicate_of jsonb,
  add column separate_ids uuid[] not null default '{}',
  add column flags jsonb not null default '[]';

-- It has no location, so a technician's push can compare a receipt with those of the whole organization. No route serves it.
create table receipt_fingerprints (
  org_id uuid not null,
  id uuid not null,
  version bigint not null,
  state text not null check (state in ('pending', 'posted', 'ignored')),
  uploaded_at timestamptz not null,
  photo_digest text,
  vendor_text text,
  purchase_date text,
  total text,
  line_sum text,
  lines jsonb not null,
  separate_ids uuid[] not null,
  primary key (org_id, id),
  foreign key (org_id, id) references receipts
);
create index on receipt_fingerprints (org_id, photo_digest);
create index on receipt_fingerprints (org_id, total, uploaded_at);
create index on receipt_fingerprints (org_id, line_sum, uploaded_at);
call secure_table('receipt_fingerprints');

insert into receipt_fingerprints (org_id, id, version, state, uploaded_at, vendor_text, total, line_sum, lines, separate_ids)
select receipts.org_id, receipts.id, receipts.version,
  case when status <> 'accepted' then 'pending' when bool_or(accepted) then 'posted' else 'ignored' end,
  uploaded_at, vendor_text, total::text, sum(round(qty * unit_cost, 2))::text,
  jsonb_agg(
    jsonb_build_object('description', description, 'product_id', product_id, 'amount', round(qty * unit_cost, 2))
    order by line_index),
  '{}'
from receipts join receipt_lines line
  on line.org_id = receipts.org_id and line.receipt_id = receipts.id and line.photo_id = receipts.photo_id
group by receipts.org_id, receipts.id;
