alter table receipts add column job_number text;
