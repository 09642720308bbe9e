import type { ProductFields } from '../commands/catalog/update-product';
import { formatUnitCost } from '../primitives/money';
import { joinDetails } from '../primitives/text';
import { isSameUnit } from '../primitives/units';
import type { ImportRecord } from '../wire/import-fields';
import { cleanText } from './cells';
import { describeChange } from './plan';
import { isResavedAs, stripLeadingZeros } from './resaved-text';

/** A spreadsheet writes a number to a CSV file as it shows it, which is with at most this many digits. */
const SAVED_DIGIT_COUNT = 10;

function isSavedText(savedText: string, text: string): boolean {
  return text === savedText || text === cleanText(savedText) || isResavedAs(savedText, text);
}

function isSavedCost(savedCost: number, cost: number): boolean {
  return cost === savedCost || cost === Number(savedCost.toPrecision(SAVED_DIGIT_COUNT));
}

/** A blank cell changes nothing, and neither does a cost or price of 0, which other tools write for "unknown". */
export function findProductChanges(product: ProductFields, record: ImportRecord): Partial<ProductFields> {
  const { name, barcode, unit, unit_cost, sell_price, off_catalog } = record;
  const isOffCatalog =
    off_catalog === undefined ? product.off_catalog : /^(yes|y|true|1|x)$/i.test(off_catalog);
  const changes: Partial<ProductFields> = {};
  if (name && !isSavedText(product.name, name)) changes.name = name;
  if (barcode && !isSavedText(stripLeadingZeros(product.barcode ?? ''), stripLeadingZeros(barcode)))
    changes.barcode = barcode;
  if (unit && !isSavedText(product.unit, unit) && !isSameUnit(product.unit, unit)) changes.unit = unit;
  if (unit_cost && !isSavedCost(product.unit_cost, unit_cost)) changes.unit_cost = unit_cost;
  if (sell_price && !isSavedCost(product.sell_price ?? 0, sell_price)) changes.sell_price = sell_price;
  if (isOffCatalog !== product.off_catalog) changes.off_catalog = isOffCatalog;
  return changes;
}

export function describeProductChanges(
  product: ProductFields,
  changes: Partial<ProductFields>,
  currency: string,
): string {
  const formatCost = (unitCost: number): string => formatUnitCost(unitCost, currency);
  const formatPrice = (price: number | null): string | null => (price === null ? null : formatCost(price));
  return joinDetails(
    changes.unit_cost !== undefined &&
      describeChange('Cost', formatCost(product.unit_cost), formatCost(changes.unit_cost)),
    changes.sell_price !== undefined &&
      describeChange('Sell price', formatPrice(product.sell_price), formatPrice(changes.sell_price)),
    changes.name && `Renamed to ${changes.name}`,
    changes.barcode !== undefined && describeChange('Barcode', product.barcode, changes.barcode),
    changes.unit && describeChange('Unit', product.unit, changes.unit),
    changes.off_catalog !== undefined && (changes.off_catalog ? 'Becomes off-catalog' : 'Joins the catalog'),
  );
}
