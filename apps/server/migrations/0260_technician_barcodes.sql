alter table products add column technician_barcodes jsonb not null default '[]';
