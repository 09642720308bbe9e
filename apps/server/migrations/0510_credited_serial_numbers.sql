alter table charges add column serial_numbers text[] not null default '{}';
