alter table products add column distinct_from_ids uuid[] not null default '{}';
alter table properties add column distinct_from_ids uuid[] not null default '{}';
