-- A review looks for another manager.
create index on members (org_id, role);
