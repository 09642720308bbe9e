-- `supplier_order_id` has no foreign key, because it names a purchase order or an order.
alter table receipts
  add column printed_order jsonb,
  add column printed_job jsonb,
  add column supplier_order_id uuid,
  add column invoice_status text check (invoice_status in ('unchecked', 'accepted', 'disputed', 'cancelled')),
  add column invoice_decision jsonb;
create index on receipts (org_id, supplier_order_id) where supplier_order_id is not null;
create index on receipts (org_id, accepted_at) where invoice_status in ('unchecked', 'disputed');

alter table receipt_lines
  add column qty_unposted numeric(10, 2) not null default 0 check (qty_unposted >= 0),
  add column is_cost_dismissed boolean not null default false,
  drop constraint receipt_lines_match_source_check,
  add check (match_source in ('code', 'history', 'name', 'order'));

alter table receipt_fingerprints
  add column document_kind text not null default 'receipt'
    check (document_kind in ('receipt', 'invoice', 'packing_slip', 'credit_memo'));
