-- The latest undo of the import when this undo was planned. The plan is out of date once there is a later one.
alter table imports add column previous_undo_id uuid;
