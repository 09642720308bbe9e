create index unaccepted_receipts on receipts (org_id, job_number) where status <> 'accepted';
