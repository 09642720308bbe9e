import { listBarcodes } from '@fti/domain/codes/barcode-lookup';
import type { Bin } from '@fti/domain/rows/stock';
import type { LabelRequest, PartLabelScope } from '@fti/domain/wire/labels';
import type { Snapshot } from '@/data/replica/snapshot';

function listActiveBins(snapshot: Snapshot, locationId: string): Bin[] {
  return snapshot.findRows('bins', { location_id: locationId }).filter((bin) => !bin.archived);
}

function needsPartLabel(snapshot: Snapshot, bin: Bin, scope: PartLabelScope): boolean {
  if (scope !== 'without_barcode') return scope === 'all';
  const product = snapshot.getRow('products', bin.product_id);
  return product !== undefined && listBarcodes(product).every((barcode) => barcode.pack_quantity !== 1);
}

/** Predicts how many labels the server draws for `request`. */
export function countLabels(snapshot: Snapshot, request: LabelRequest): number {
  const { location_ids, shelf_code, includes_shelves, parts } = request;
  return location_ids.reduce((total, locationId) => {
    const bins = listActiveBins(snapshot, locationId).filter(
      (bin) => shelf_code === null || bin.code === shelf_code,
    );
    const shelfCount = includes_shelves ? new Set(bins.map((bin) => bin.code)).size : 0;
    return total + shelfCount + bins.filter((bin) => needsPartLabel(snapshot, bin, parts)).length;
  }, 0);
}
