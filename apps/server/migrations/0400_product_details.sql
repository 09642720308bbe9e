alter table products
  add column sell_price numeric(13, 6) check (sell_price >= 0),
  add column is_serialized boolean not null default false,
  add column nicknames text[] not null default '{}';
