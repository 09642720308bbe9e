-- The fleet overview reads 30 days of adjustments and drop-offs without visiting the other movements.
create index movements_adjustments on movements (org_id, occurred_at) where type in ('adjust', 'count_adjust');
create index movements_inbound_transfers on movements (org_id, location_id, received_at) where type = 'transfer_in';
