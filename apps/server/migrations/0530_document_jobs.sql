-- A document may be in a location that the author of a delivery or a return cannot read, so a job matches the two.

create function request_invoice_prices() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  perform graphile_worker.add_job(
    'price_late_deliveries', json_build_object('org_id', new.org_id, 'supplier_order_id', supplier_order_id),
    job_key => 'invoice-prices:' || new.org_id || ':' || supplier_order_id)
  from orders join receipts on receipts.org_id = orders.org_id and supplier_order_id = coalesce(purchase_order_id, orders.id)
  where orders.org_id = new.org_id and orders.id = new.order_id and invoice_status = 'accepted';
  return null;
end $$;

create trigger request_invoice_prices after update on order_lines
  for each row when (new.qty_received > old.qty_received) execute function request_invoice_prices();

create function request_refund_links() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  perform graphile_worker.add_job(
    'link_refunds', json_build_object('org_id', new.org_id), job_key => 'refunds:' || new.org_id);
  return null;
end $$;

create trigger request_refund_links after update on supplier_returns
  for each row when (new.credits <> old.credits) execute function request_refund_links();
create trigger request_refund_links after update on receipts
  for each row when (new.status = 'accepted' and new.document_kind = 'credit_memo') execute function request_refund_links();
create trigger request_refund_links after insert or update on receipt_lines
  for each row when (new.qty < 0 and new.closed_at is not null) execute function request_refund_links();
