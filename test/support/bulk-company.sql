-- Fills one organization with a consistent history. bulk-company.ts creates the `company` table of parameters.

create function pg_temp.derive_id(seed uuid, kind text, key text) returns uuid language sql immutable
  return md5(seed::text || kind || key)::uuid;

create function pg_temp.derive_integer(key text, upper_bound integer) returns integer language sql immutable
  return (hashtext(key) & 2147483647) % upper_bound;

create temp table vans on commit drop as
select van_index, gen_random_uuid() as location_id, gen_random_uuid() as member_id, gen_random_uuid() as user_id
from company, generate_series(0, van_count - 1) van_index;

insert into users (id, email, password_hash)
select user_id, user_id || '@example.com', password_hash from company, vans;

insert into members (org_id, id, version, user_id, display_name, role, is_admin, active)
select org_id, member_id, first_version, user_id, 'Technician ' || van_index + 1, 'technician', false, true
from company, vans;

insert into locations (org_id, id, version, name, kind, assigned_member_ids, accepts_drop_offs, archived,
  score, penalty_a, penalty_b, penalty_c, score_updated_at, score_trend)
select org_id, location_id, first_version, 'Van ' || van_index + 1, 'van', array[member_id], false, false,
  100, 0, 0, 0, started_at, '[]'
from company, vans;

-- The cost of every tenth part rises by 1 halfway through the history.
create temp table parts on commit drop as
select part_index, gen_random_uuid() as product_id,
  round((50 + pg_temp.derive_integer('cost' || part_index, 4000)) / 100.0, 2) as first_cost,
  (part_index % 10 = 0)::integer as cost_increase,
  case when part_index % 10 = 0 then started_at + duration_seconds / 2 * interval '1 second' end as cost_changed_at
from company, generate_series(0, part_count - 1) part_index;

insert into products (org_id, id, version, sku, name, extra_barcodes, unit, unit_cost, cost_changed_at,
  off_catalog, created_by, archived)
select org_id, product_id, first_version, 'SKU-' || part_index + 1,
  concat_ws(' ', (array['1/2 in.', '3/4 in.', '1 in.'])[part_index % 3 + 1],
    (array['PEX', 'copper', 'PVC', 'brass'])[part_index % 4 + 1],
    (array['elbow', 'tee', 'coupling', 'ball valve', 'adapter'])[part_index % 5 + 1], part_index + 1),
  '[]', 'each', first_cost + cost_increase, cost_changed_at, false, admin_id, false
from company, parts;

insert into cost_changes (org_id, id, version, product_id, previous_unit_cost, unit_cost, member_id, changed_at)
select org_id, gen_random_uuid(), first_version, product_id, first_cost, first_cost + cost_increase, admin_id, cost_changed_at
from company, parts where cost_increase > 0;

insert into properties (org_id, id, version, label, address_text, archived)
select org_id, pg_temp.derive_id(org_id, 'property', property_index::text), first_version,
  'Property ' || property_index + 1, property_index + 1 || ' Alder Court', false
from company, generate_series(0, property_count - 1) property_index;

-- Half of a van's parts are on every van. Vans 2n and 2n + 1 share the other half, and transfer to each other.
create temp table slots on commit drop as
select van_index, slot_index, slot_index / 20 as shelf_index, gen_random_uuid() as bin_id, location_id, member_id, parts.*
from company cross join vans cross join generate_series(0, bins_per_van - 1) slot_index
join parts on part_index = case when slot_index < bins_per_van / 2 then slot_index
  else bins_per_van / 2 + (slot_index + van_index / 2 * (bins_per_van / 2)) % (part_count - bins_per_van / 2) end;

-- After its opening stock, a bin repeats this cycle from an offset of its own. The deltas sum to 0.
create temp table cycle_steps (cycle_index, type, qty_delta, lines_per_record) on commit drop as values
  (-1, 'receive', 20, 20),
  (0, 'issue', -1, 2), (1, 'issue', -1, 2), (2, 'transfer', -1, 1), (3, 'issue', -1, 2), (4, 'issue', -1, 2),
  (5, 'receive', 6, 20), (6, 'issue', -1, 2), (7, 'adjust', -1, 1), (8, 'issue', -1, 2), (9, 'issue', -1, 2),
  (10, 'receipt_scan', 2, 4), (11, 'issue', -1, 2), (12, 'transfer', 1, 1), (13, 'issue', -1, 2),
  (14, 'issue', -1, 2), (15, 'receive', 6, 20), (16, 'issue', -1, 2), (17, 'count_adjust', -1, 20),
  (18, 'issue', -1, 2);

analyze company, vans, slots, cycle_steps;

-- One row per movement. A record is the issue, order, receipt, count or transfer that groups movements.
create temp table entries on commit drop as
select pg_temp.derive_id(org_id, 'movement', concat_ws(':', van_index, slot_index, step_index)) as id,
  pg_temp.derive_id(org_id, 'record', record_key) as record_id,
  org_id, first_version + elapsed_seconds as version, started_at + elapsed_seconds * interval '1 second' as occurred_at,
  van_index, slot_index, step_index, bin_id, location_id, member_id, product_id, signed.qty_delta,
  case when type <> 'transfer' then type when signed.qty_delta < 0 then 'transfer_out' else 'transfer_in' end as type,
  first_cost + case when elapsed_seconds >= duration_seconds / 2 then cost_increase else 0 end as unit_cost,
  case when type = 'issue' and pg_temp.derive_integer('missing' || record_key, 100) > 0 then
    pg_temp.derive_id(org_id, 'property', pg_temp.derive_integer('property' || record_key, property_count)::text)
  end as property_id,
  sum(signed.qty_delta) over (partition by van_index, slot_index order by step_index) as balance
from company cross join slots cross join generate_series(0, step_count - 1) step_index
join cycle_steps on cycle_index = case when step_index = 0 then -1 else (step_index + van_index / 2 + shelf_index) % 19 end,
lateral (select concat_ws(':', case when type = 'transfer' then van_index / 2 * 2 else van_index end,
  slot_index / lines_per_record * lines_per_record, step_index) as record_key offset 0) record,
lateral (select step_index * (duration_seconds / step_count)
  + pg_temp.derive_integer(record_key, duration_seconds / step_count) as elapsed_seconds) elapsed,
lateral (select cycle_steps.qty_delta * (1 + slot_index % 3)
  * case when type = 'transfer' and van_index % 2 = 1 then -1 else 1 end as qty_delta) signed;

analyze entries;

insert into bins (org_id, id, version, location_id, code, product_id, quantity, min_level, max_level,
  last_movement_at, last_counted_at, last_count_line_id, last_count_variance, archived)
select org_id, bin_id, version, location_id, 'S' || slot_index / 20 + 1, product_id, balance,
  case when slot_index % 15 = 0 then 20 else 5 end, 80, occurred_at, counted_at, count_line_id, coalesce(variance, 0), false
from entries left join (
  select distinct on (bin_id) bin_id, id as count_line_id, occurred_at as counted_at, qty_delta as variance
  from entries where type = 'count_adjust' order by bin_id, step_index desc
) last_counts using (bin_id)
where step_index = (select step_count - 1 from company);

insert into issues (org_id, id, version, location_id, property_id, job_number, member_id, occurred_at, received_at)
select org_id, record_id, version, location_id, property_id,
  case when version % 2 = 0 then 'WO-' || version end, member_id, occurred_at, occurred_at
from entries where type = 'issue' and slot_index % 2 = 0 order by occurred_at;

insert into orders (org_id, id, version, location_id, source, status, is_opening_stock, created_at, closed_at)
select distinct org_id, record_id, version, location_id, 'external', 'closed', step_index = 0, occurred_at, occurred_at
from entries where type = 'receive';

insert into order_lines (org_id, id, version, order_id, location_id, product_id, bin_id, qty_ordered, qty_received,
  qty_written_off, removed, closed_at)
select org_id, id, version, record_id, location_id, product_id, bin_id, qty_delta, qty_delta, 0, false, occurred_at
from entries where type = 'receive' order by occurred_at;

insert into receipts (org_id, id, version, location_id, photo_id, image_url, status, vendor_text, total, member_id,
  uploaded_at, reading_updated_at, accepted_at, accepted_by)
select org_id, record_id, version, location_id, record_id, '', 'accepted', 'Supply House ' || version % 12 + 1,
  sum(qty_delta * unit_cost), member_id, occurred_at, occurred_at, occurred_at, member_id
from entries where type = 'receipt_scan' group by org_id, record_id, version, location_id, member_id, occurred_at;

insert into receipt_lines (org_id, id, version, receipt_id, location_id, photo_id, line_index, description, qty,
  unit_cost, pack_quantity, product_id, suggested_product_ids, accepted, issued, closed_at)
select org_id, id, version, record_id, location_id, record_id, slot_index % 4, 'Part', qty_delta,
  unit_cost, 1, product_id, '{}', true, false, occurred_at
from entries where type = 'receipt_scan' order by occurred_at;

insert into cycle_counts (org_id, id, version, location_id, member_id, started_at, submitted_at, confirmed_at,
  received_at, lines, revised_lines, is_opening_stock)
select org_id, record_id, version, location_id, member_id, occurred_at, occurred_at, occurred_at, occurred_at,
  jsonb_agg(jsonb_build_object('bin_id', bin_id, 'counted', balance, 'system', balance - qty_delta, 'unit_cost', unit_cost,
    'counted_at', to_char(occurred_at at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'))), '[]', false
from entries where type = 'count_adjust' group by org_id, record_id, version, location_id, member_id, occurred_at;

insert into count_lines (org_id, id, version, cycle_count_id, location_id, bin_id, product_id, member_id, counted,
  counted_at, received_at, unit_cost, first_variance, variance, needs_recount, is_opening_stock)
select org_id, id, version, record_id, location_id, bin_id, product_id, member_id, balance,
  occurred_at, occurred_at, unit_cost, qty_delta, qty_delta, false, false
from entries where type = 'count_adjust' order by occurred_at;

update locations set last_counted_at = counted_at
from (select location_id, max(occurred_at) as counted_at from entries where type = 'count_adjust' group by location_id) counts
where id = location_id;

insert into movements (org_id, id, version, type, location_id, bin_id, product_id, qty_delta, unit_cost, reason,
  property_id, issue_id, order_line_id, receipt_id, count_line_id, transfer_group, paired_movement_id,
  paired_location_id, member_id, client_id, occurred_at, received_at, synced)
select org_id, id, version, type, entries.location_id, bin_id, product_id, qty_delta, unit_cost,
  case when step_index = 0 then 'opening stock' when type = 'count_adjust' then 'cycle count'
    when type = 'adjust' then (array['damaged', 'lost', 'correction'])[version % 3 + 1] end,
  property_id,
  case when type = 'issue' then record_id end,
  case when type = 'receive' then id end,
  case when type = 'receipt_scan' then record_id end,
  case when type = 'count_adjust' then id end,
  case when paired_van.van_index is not null then record_id end,
  pg_temp.derive_id(org_id, 'movement', paired_van.van_index || ':' || slot_index || ':' || step_index),
  paired_van.location_id,
  case when type = 'transfer_in' then paired_van.member_id else entries.member_id end,
  record_id, occurred_at, occurred_at, true
from entries left join vans paired_van on paired_van.van_index = entries.van_index # 1 and type like 'transfer%'
order by occurred_at;

-- Every job was dispatched. All but the last two weeks' parts are billed, at twice their cost.
insert into jobs (org_id, id, version, number, property_id, visits, created_at, parts_changed_at, parts_change_id)
select distinct on (job_number) org_id, derive_job_id(job_number), version, job_number, property_id,
  jsonb_build_array(jsonb_build_object('date', occurred_at::date, 'member_ids', array[member_id])),
  occurred_at, occurred_at, id
from issues where org_id = (select org_id from company) and job_number is not null;

create temp table charged_entries on commit drop as
select id, entries.org_id, version, location_id, product_id, -qty_delta as qty, unit_cost, occurred_at, job_number,
  case when job_number is null then property_id end as property_id,
  case when occurred_at < started_at + (duration_seconds - 14 * 86400) * interval '1 second' then
    pg_temp.derive_id(entries.org_id, 'bill', coalesce(job_number, record_id::text))
  end as bill_id
from company, entries, lateral (select case when version % 2 = 0 then 'WO-' || version end as job_number) job
where type = 'issue' and (job_number is not null or property_id is not null);

insert into bills (org_id, id, version, job_number, property_id, invoice_number, lines, charge_ids, member_id, billed_at)
select entry.org_id, bill_id, entry.version, job_number, property_id, 'INV-' || entry.version,
  jsonb_agg(jsonb_build_object('product_id', product_id, 'sku', sku, 'name', name, 'unit', unit, 'qty', qty,
    'unit_cost', entry.unit_cost, 'cost', qty * entry.unit_cost, 'unit_price', 2 * entry.unit_cost,
    'amount', 2 * qty * entry.unit_cost)),
  array_agg(entry.id), admin_id, occurred_at
from company, charged_entries entry join products on products.id = product_id where bill_id is not null
group by entry.org_id, bill_id, entry.version, job_number, property_id, admin_id, occurred_at order by occurred_at;

insert into charges (org_id, id, version, location_id, job_number, property_id, movement_id, product_id, qty, unit_cost,
  created_at, bill_id, unit_price)
select org_id, id, version, location_id, job_number, property_id, id, product_id, qty, unit_cost,
  occurred_at, bill_id, case when bill_id is not null then 2 * unit_cost end
from charged_entries order by occurred_at;

update version_counters set version = first_version + duration_seconds
from company where version_counters.org_id = company.org_id;
