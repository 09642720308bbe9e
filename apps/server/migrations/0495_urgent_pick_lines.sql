-- How much of a pick line is needed today. It names no person and no job.
alter table pick_lines add column urgent_qty numeric(10, 2) not null default 0 check (urgent_qty between 0 and qty);

-- The twin of sumUrgentQuantity. A line's requests take its first free units, oldest first.
create function sum_urgent_quantity(line order_lines) returns numeric
language plpgsql immutable set search_path = public, pg_temp as $$
declare
  request jsonb;
  range_start numeric;
  range_end numeric := 0;
  total numeric := 0;
begin
  for request in select jsonb_array_elements(line.requests) loop
    range_start := greatest(range_end, (request ->> 'qty_received_before')::numeric);
    range_end := range_start + (request ->> 'line_qty')::numeric;
    if (request ->> 'is_urgent')::boolean then
      total := total + greatest(
        least(range_end, line.qty_ordered - line.qty_written_off) - greatest(range_start, line.qty_received), 0);
    end if;
  end loop;
  return total;
end $$;

-- refresh_pick_lines sets qty whenever the order line is written.
create function set_urgent_quantity() returns trigger
language plpgsql set search_path = public, pg_temp as $$
begin
  select least(sum_urgent_quantity(order_lines), new.qty) into new.urgent_qty
  from order_lines where org_id = new.org_id and id = new.order_line_id;
  return new;
end $$;

create trigger set_urgent_quantity before insert or update of qty on pick_lines
  for each row execute function set_urgent_quantity();

update pick_lines set qty = qty where qty > 0;
