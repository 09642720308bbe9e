-- Null for a bin that was replaced before this migration, which then counts as moved.
alter table bins add column was_merged boolean;
