-- Set on a product whose replacement has another unit.
alter table products add column conversion jsonb check (conversion is null or replaced_by is not null);
