-- The bin that an order line had before it followed a move or a merge. It is unknown for stored lines.
alter table order_lines add column original_bin_id uuid;
