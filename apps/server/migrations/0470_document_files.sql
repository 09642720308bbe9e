alter table receipts
  add column page_count integer not null default 1 check (page_count >= 1),
  add column is_pdf boolean not null default false,
  add column document_kind text not null default 'receipt'
    check (document_kind in ('receipt', 'invoice', 'packing_slip', 'credit_memo')),
  add column invoice_number text,
  add column po_number text;
