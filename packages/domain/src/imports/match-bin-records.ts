import { isSameUnit } from '../primitives/units';
import type { ImportRecord } from '../wire/import-fields';
import type { LocationMatcher } from './location-matcher';
import { MultiMap } from './multi-map';
import {
  isSkipDecision,
  skipRow,
  type ExistingBin,
  type ExistingLocation,
  type ExistingProduct,
  type PlanningContext,
  type SkipDecision,
} from './plan';
import type { ProductMatcher } from './product-matcher';
import { TextIndex } from './resaved-text';

export interface LocatedRecord {
  record: ImportRecord;
  location: ExistingLocation;
}

/** Returns the ids of the locations that have an active bin of each part. */
function indexHoldings(
  bins: readonly ExistingBin[],
  products: ProductMatcher,
): MultiMap<string, ExistingProduct> {
  const locationIdsByProduct = new MultiMap<string, ExistingProduct>();
  for (const bin of bins) {
    const product = products.getProduct(bin.product_id);
    if (product && !bin.archived) locationIdsByProduct.addValue(product, bin.location_id);
  }
  return locationIdsByProduct;
}

/** Groups the records of a bins import by their current part, and skips those that name no usable part or location. */
export function matchBinRecords(
  context: PlanningContext,
  products: ProductMatcher,
  locations: LocationMatcher,
): MultiMap<LocatedRecord, ExistingProduct> {
  const holdings = indexHoldings(context.existingData.bins, products);
  const unlistedProducts = holdings
    .listEntries()
    .map(([product]) => product)
    .filter((product) => !products.isSkuInFile(product));
  const unlistedProductsByName = new TextIndex((product) => product.name, unlistedProducts);
  const recordsByProduct = new MultiMap<LocatedRecord, ExistingProduct>();

  function addRecord(record: ImportRecord): SkipDecision | undefined {
    const location = locations.findLocation(record);
    if (isSkipDecision(location)) return location;
    const match = products.matchProduct(record);
    if (isSkipDecision(match)) return match;
    const product = products.getCurrentProduct(match);
    if (product.archived) return skipRow('This part is archived. Restore it first.');
    if (match !== product && !isSameUnit(match.unit, product.unit))
      return skipRow(
        `This part was merged into ${product.sku}. Use that SKU, with quantities in ${product.unit}.`,
      );
    const isHeld = (candidate: ExistingProduct): boolean =>
      holdings.getValues(candidate).includes(location.id);
    // The row's quantity and levels are those of one of the merged parts, and the bins hold both.
    if (match !== product && isHeld(product))
      return skipRow(`This part was merged into ${product.sku}, which ${location.name} holds. Use that SKU.`);
    // Whatever changed the SKU, a new part would get a second copy of the stock.
    const namesake =
      products.isNewProduct(product) && unlistedProductsByName.findItems(product.name).find(isHeld);
    if (namesake) {
      return skipRow(
        `${location.name} already holds a part of this name, with SKU ${namesake.sku}. Use that SKU, or another name for another part.`,
      );
    }
    recordsByProduct.addValue(product, { record, location });
    return undefined;
  }

  for (const record of context.records) {
    const skipDecision = addRecord(record);
    if (skipDecision) context.plan.addDecision(record, skipDecision);
  }
  return recordsByProduct;
}
