-- The time up to which the author said that no count had found the movement. Null when nobody is to be asked.
alter table movements add column uncounted_until timestamptz;

-- A count of only some of the bins that had been merged into one. It is never posted.
alter table count_lines add column is_partial boolean not null default false;
