import { compareText } from '@fti/domain/primitives/text';
import type { Product } from '@fti/domain/rows/catalog';
import { MAX_LABELS_PER_PDF, validateLabelCount, type LabelRequest } from '@fti/domain/wire/labels';
import type { Transaction } from '../../infrastructure/db/transaction';
import { HttpError } from '../../infrastructure/http/http-error';

export interface Label {
  location_id: string;
  location_name: string;
  shelf_code: string;
  /** Null on a shelf label. */
  product: Pick<Product, 'sku' | 'name'> | null;
}

const LABELS_QUERY = `
  with selected_bins as not materialized (
    select location_id, locations.name as location_name, code as shelf_code, product_id
    from bins join locations on locations.id = location_id
    where location_id = any ($1) and not bins.archived and not locations.archived
      and ($2::text is null or code = $2)
  )
  select location_id, location_name, shelf_code, null::json as product
  from selected_bins where $3 group by location_id, location_name, shelf_code
  union all
  select location_id, location_name, shelf_code, json_build_object('sku', sku, 'name', name)
  -- OFFSET 0 keeps this an index lookup per bin, also before a new import has been analyzed.
  from selected_bins, lateral (select * from products where id = product_id offset 0) product
  where $4 = 'all'
     or ($4 = 'without_barcode' and barcode is null and not extra_barcodes @> '[{"pack_quantity": 1}]')
  limit ${MAX_LABELS_PER_PDF + 1}`;

function compareLabels(left: Label, right: Label): number {
  return (
    compareText(left.location_name, right.location_name) ||
    compareText(left.shelf_code, right.shelf_code) ||
    compareText(left.product?.name ?? '', right.product?.name ?? '')
  );
}

/** Returns the labels by location and shelf, with each shelf's label before those of its parts. */
export async function readLabels(transaction: Transaction, request: LabelRequest): Promise<Label[]> {
  const labels = await transaction.query<Label>(LABELS_QUERY, [
    request.location_ids,
    request.shelf_code,
    request.includes_shelves,
    request.parts,
  ]);
  const message = validateLabelCount(labels.length);
  if (message) throw new HttpError(400, 'invalid_request', message);
  return labels.sort(compareLabels);
}
