-- A change of unit replaces a product with one that has the same SKU. Unlike a partial unique index, this constraint is
-- checked at the end of the statement, which writes both rows.
alter table products
  drop constraint products_org_id_sku_key,
  add constraint products_one_per_sku exclude (org_id with =, sku with =) where (replaced_by is null) deferrable;
create index products_by_sku on products (org_id, sku);

create table product_changes (
  org_id uuid not null,
  id uuid not null,
  version bigint not null,
  product_id uuid not null,
  member_id uuid not null,
  changed_at timestamptz not null,
  details jsonb not null,
  primary key (org_id, id),
  foreign key (org_id, product_id) references products,
  foreign key (org_id, member_id) references members
);
create index on product_changes (org_id, product_id, changed_at);
call secure_table('product_changes', '(select is_manager())');
revoke update on product_changes from inventory_request;
