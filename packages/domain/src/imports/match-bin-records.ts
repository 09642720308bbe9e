import { isSameUnit } from '../primitives/units';
import type { ImportRecord } from '../wire/import-fields';
import type { LocationMatcher } from './location-matcher';
import { MultiMap } from './multi-map';
import {
  isSkipDecision,
  skipRow,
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

/** Returns a function that finds a part of the given name which a location holds, and whose SKU no record has. */
function createNamesakeFinder(
  { existingData }: PlanningContext,
  products: ProductMatcher,
): (location: ExistingLocation, name: string) => ExistingProduct | undefined {
  const locationIdsByProduct = new MultiMap<string, ExistingProduct>();
  for (const bin of existingData.bins) {
    const product = products.getProduct(bin.product_id);
    if (product && !bin.archived && !products.isSkuInFile(product))
      locationIdsByProduct.addValue(product, bin.location_id);
  }
  const heldProducts = locationIdsByProduct.listEntries().map(([product]) => product);
  const productsByName = new TextIndex((product) => product.name, heldProducts);
  return (location, name) =>
    productsByName
      .findItems(name)
      .find((product) => locationIdsByProduct.getValues(product).includes(location.id));
}

/** Groups the records of a bins import by their current part, and skips those that name no usable part or location. */
export function matchBinRecords(
  context: PlanningContext,
  products: ProductMatcher,
  locations: LocationMatcher,
): MultiMap<LocatedRecord, ExistingProduct> {
  const findNamesake = createNamesakeFinder(context, products);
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
    // Whatever changed the SKU, a new part would get a second copy of the stock.
    const namesake = products.isNewProduct(product) && findNamesake(location, product.name);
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
