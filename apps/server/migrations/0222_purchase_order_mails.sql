-- A purchase order that a command inserts as queued gets its mail job in the same transaction.
create function enqueue_purchase_order_mail() returns trigger language plpgsql as $$
begin
  perform enqueue_job('mail_purchase_order', json_build_object('org_id', new.org_id, 'id', new.id), max_attempts => 5);
  return null;
end $$;

create trigger enqueue_purchase_order_mail after insert on purchase_orders
  for each row when (new.status = 'queued') execute function enqueue_purchase_order_mail();
