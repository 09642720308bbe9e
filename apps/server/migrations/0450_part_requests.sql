-- The requests for the part that have joined the line. They follow it through splits, moves and merges.
alter table order_lines add column requests jsonb;
