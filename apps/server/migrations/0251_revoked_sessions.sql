-- Deactivation keeps a member's sessions until they expire, so that their devices can be told why they ended.
alter table sessions add column is_revoked boolean not null default false;
