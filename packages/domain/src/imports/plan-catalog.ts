import type { ProductFields } from '../commands/catalog/update-product';
import { formatUnitCost } from '../primitives/money';
import { joinDetails } from '../primitives/text';
import type { ImportRecord } from '../wire/import-fields';
import { cleanText } from './cells';
import {
  describeChange,
  skipRow,
  type ExistingData,
  type ExistingProduct,
  type ImportPlan,
  type RowDecision,
} from './plan';
import { parseOffCatalog, ProductMatcher, stripLeadingZeros } from './product-matcher';

/** A blank cell changes nothing, and neither does a cost of 0, which other tools write for "unknown". */
function findChanges(product: ExistingProduct, record: ImportRecord): Partial<ProductFields> {
  const { name, barcode, unit, unit_cost } = record;
  const offCatalog = parseOffCatalog(record);
  const changes: Partial<ProductFields> = {};
  if (name && name !== cleanText(product.name)) changes.name = name;
  if (barcode && stripLeadingZeros(barcode) !== stripLeadingZeros(cleanText(product.barcode ?? '')))
    changes.barcode = barcode;
  if (unit && unit !== cleanText(product.unit)) changes.unit = unit;
  if (unit_cost && unit_cost !== product.unit_cost) changes.unit_cost = unit_cost;
  if (offCatalog !== undefined && offCatalog !== product.off_catalog) changes.off_catalog = offCatalog;
  return changes;
}

function describeNewProduct(product: ExistingProduct, currency: string): string {
  const cost = product.unit_cost > 0 ? formatUnitCost(product.unit_cost, currency) : 'No cost';
  return joinDetails(product.sku || 'SKU to be generated', cost, product.unit, product.barcode);
}

function describeChanges(
  product: ExistingProduct,
  changes: Partial<ProductFields>,
  currency: string,
): string {
  const formatCost = (unitCost: number): string => formatUnitCost(unitCost, currency);
  return joinDetails(
    product.sku,
    changes.unit_cost !== undefined &&
      describeChange('Cost', formatCost(product.unit_cost), formatCost(changes.unit_cost)),
    changes.name && `Renamed to ${changes.name}`,
    changes.barcode && describeChange('Barcode', product.barcode, changes.barcode),
    changes.unit && describeChange('Unit', product.unit, changes.unit),
    changes.off_catalog !== undefined && (changes.off_catalog ? 'Becomes off-catalog' : 'Joins the catalog'),
  );
}

export function planCatalog(
  records: readonly ImportRecord[],
  existingData: ExistingData,
  plan: ImportPlan,
): void {
  const { currency } = existingData;
  const matcher = new ProductMatcher(existingData.products, records);
  const firstRecords = new Map<ExistingProduct, ImportRecord>();

  function planNewProduct(record: ImportRecord): RowDecision {
    const product = matcher.planProduct(record, plan);
    if ('outcome' in product) return product;
    firstRecords.set(product, record);
    return { outcome: 'created', title: product.name, describe: () => describeNewProduct(product, currency) };
  }

  function skipRepeatedProduct(record: ImportRecord, firstRecord: ImportRecord): RowDecision {
    const fields = ['name', 'barcode', 'unit', 'unit_cost'] as const;
    if (fields.every((field) => record[field] === firstRecord[field]))
      return skipRow(`Repeats row ${firstRecord.row}`);
    const subject = record.sku === undefined ? 'This part' : `SKU ${record.sku}`;
    return skipRow(`${subject} is also in row ${firstRecord.row} with other values. That row is used.`);
  }

  function planRecord(record: ImportRecord): RowDecision {
    const product = matcher.findProduct(record);
    if (!product) return planNewProduct(record);
    if ('outcome' in product) return product;
    if (product.replaced_by)
      return skipRow(`This part was merged into ${matcher.getCurrentProduct(product).sku}`);
    if (product.archived) return skipRow('This part is archived. Restore it first.');
    const firstRecord = firstRecords.get(product);
    if (firstRecord) return skipRepeatedProduct(record, firstRecord);
    firstRecords.set(product, record);
    if (record.unit_cost === 0 && product.unit_cost > 0)
      plan.addRowWarning(record, 'A cost of 0 does not replace the cost that the part has');
    const changes = findChanges(product, record);
    if (Object.keys(changes).length === 0) return { outcome: 'unchanged' };
    plan.addCommand(record, { kind: 'update_product', product_id: product.id, ...changes });
    return {
      outcome: 'changed',
      title: product.name,
      describe: () => describeChanges(product, changes, currency),
    };
  }

  for (const record of records) plan.addDecision(record, planRecord(record));
}
