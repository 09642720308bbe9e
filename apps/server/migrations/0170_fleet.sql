-- The fleet overview reads 30 days of adjustments and drop-offs without visiting the other movements.
-- The first index also serves the history's reason filter. Issues and ordinary transfers have no reason.
create index movements_adjustments on movements (org_id, occurred_at, id, type, reason)
  where type in ('adjust', 'count_adjust') or reason is not null;
create index movements_inbound_transfers on movements (org_id, location_id, received_at) where type = 'transfer_in';
