import type { ExistingData } from '@fti/domain/imports/plan';
import type { ImportKind } from '@fti/domain/wire/import-fields';
import type { Transaction } from '../../../infrastructure/db/transaction';

/** Reads the tables that an import of `kind` is compared with, and leaves the others empty. */
export async function readExistingData(transaction: Transaction, kind: ImportKind): Promise<ExistingData> {
  const [organization] = await transaction.query<{ currency: string }>('select currency from organizations');
  if (!organization) throw new Error(`Organization ${transaction.orgId} does not exist`);
  const data: ExistingData = { ...organization, products: [], locations: [], bins: [], properties: [] };
  if (kind === 'properties') {
    data.properties = await transaction.query(
      'select id, label, address_text, archived, replaced_by from properties',
    );
    return data;
  }
  data.products = await transaction.query(
    'select id, sku, name, barcode, unit, unit_cost, off_catalog, archived, replaced_by from products',
  );
  if (kind === 'catalog') return data;
  data.locations = await transaction.query('select id, name, archived from locations');
  data.bins = await transaction.query(
    `select id, location_id, product_id, code, quantity, min_level, max_level, archived, replaced_by,
       coalesce(last_movement_at, last_counted_at) is not null as has_history
     from bins`,
  );
  return data;
}
