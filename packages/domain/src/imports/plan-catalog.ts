import { findProductSupplier } from '../orders/product-suppliers';
import type { Group } from '../primitives/group-by-key';
import { formatUnitCost } from '../primitives/money';
import { joinDetails } from '../primitives/text';
import { FIELD_LABELS, MONEY_FIELDS, type ImportField, type ImportRecord } from '../wire/import-fields';
import { CostSelector } from './cost-selector';
import { MultiMap } from './multi-map';
import { NewProductPlanner } from './new-product-planner';
import {
  isSkipDecision,
  skipRow,
  type ExistingProduct,
  type PlanningContext,
  type RowDecision,
  type SkipDecision,
} from './plan';
import { describeProductChanges, findProductChanges } from './product-changes';
import { ProductMatcher } from './product-matcher';
import { SupplierPlanner } from './supplier-planner';
import { UnitConverter } from './unit-converter';

const COMPARED_FIELDS = [
  'name',
  'barcode',
  'unit',
  'unit_cost',
  'sell_price',
  'supplier',
  'supplier_part_number',
  'pack_size',
] as const;

function skipRepeatedProduct(record: ImportRecord, usedRecord: ImportRecord): SkipDecision {
  if (COMPARED_FIELDS.every((field) => record[field] === usedRecord[field]))
    return skipRow(`Repeats row ${usedRecord.row}`);
  const subject = record.sku === undefined ? 'This part' : `SKU ${record.sku}`;
  const date = usedRecord.cost_date === undefined ? '' : `, dated ${usedRecord.cost_date},`;
  return skipRow(`${subject} is also in row ${usedRecord.row}${date} with other values. That row is used.`);
}

class CatalogPlanner {
  readonly suppliers: SupplierPlanner;
  private readonly products: ProductMatcher;
  private readonly newProducts: NewProductPlanner;
  private readonly costs: CostSelector;
  private readonly units: UnitConverter;

  constructor(private readonly context: PlanningContext) {
    this.suppliers = new SupplierPlanner(context);
    this.products = new ProductMatcher(context);
    this.newProducts = new NewProductPlanner(context);
    this.costs = new CostSelector(context);
    this.units = new UnitConverter(context);
  }

  matchProduct(record: ImportRecord): ExistingProduct | SkipDecision {
    const product = this.products.matchProduct(record);
    if (isSkipDecision(product)) return product;
    if (product.replaced_by)
      return skipRow(`This part was merged into ${this.products.getCurrentProduct(product).sku}`);
    return product.archived ? skipRow('This part is archived. Restore it first.') : product;
  }

  planRecords(product: ExistingProduct, records: Group<ImportRecord>): void {
    const isNew = this.products.isNewProduct(product);
    const usedRecord = this.costs.selectRecord(records, isNew ? null : product.unit_cost);
    const decision = isNew ? this.planNewProduct(product, usedRecord) : this.planUpdate(product, usedRecord);
    for (const record of records)
      this.context.plan.addDecision(
        record,
        record === usedRecord ? decision : skipRepeatedProduct(record, usedRecord),
      );
  }

  private planNewProduct(newProduct: ExistingProduct, record: ImportRecord): RowDecision {
    const product = this.newProducts.buildProduct(newProduct, record);
    this.newProducts.planProduct(product, record);
    const hasSupplier = this.suppliers.planProductSupplier(record, product.id) !== '';
    const describe = (): string =>
      joinDetails(
        product.sku || 'SKU to be generated',
        product.unit_cost > 0
          ? formatUnitCost(product.unit_cost, this.context.existingData.currency)
          : 'No cost',
        product.sell_price !== null &&
          `sells for ${formatUnitCost(product.sell_price, this.context.existingData.currency)}`,
        product.unit,
        product.barcode,
        hasSupplier && record.supplier,
      );
    return { outcome: 'created', title: product.name, describe };
  }

  private planUpdate(product: ExistingProduct, fileRecord: ImportRecord): RowDecision {
    const { plan, existingData } = this.context;
    // A cost or price that the row does not replace would stay per the old unit.
    const canChangeUnit =
      !product.has_history && MONEY_FIELDS.every((field) => !product[field] || fileRecord[field]);
    const record = canChangeUnit ? fileRecord : this.units.convertRecord(fileRecord, product);
    if (isSkipDecision(record)) return record;
    this.reportKeptValues(product, record);
    const changes = findProductChanges(product, record);
    const hasChanges = Object.keys(changes).length > 0;
    if (hasChanges) plan.addCommand(record, { kind: 'update_product', product_id: product.id, ...changes });
    const supplierChanges = this.suppliers.planProductSupplier(record, product.id);
    if (!hasChanges && supplierChanges === '') return { outcome: 'unchanged' };
    return {
      outcome: 'changed',
      title: product.name,
      describe: () =>
        joinDetails(
          product.sku,
          describeProductChanges(product, changes, existingData.currency),
          supplierChanges,
        ),
    };
  }

  private reportKeptValues(product: ExistingProduct, record: ImportRecord): void {
    const { plan, existingData } = this.context;
    if (record.unit_cost === 0 && product.unit_cost > 0)
      plan.addRowWarning(record, 'A cost of 0 does not replace the cost that the part has');
    if (!record.blank_fields) return;
    const supplierRow = findProductSupplier(existingData.productSupplierRows, product.id);
    const savedValues: Partial<Record<ImportField, unknown>> = {
      barcode: product.barcode,
      supplier: supplierRow?.supplier_id,
      supplier_part_number: supplierRow?.part_number,
      pack_size: supplierRow?.pack_size,
    };
    for (const field of record.blank_fields.filter((blankField) => savedValues[blankField]))
      plan.addRowWarning(record, `${FIELD_LABELS[field]} is blank, so the part keeps the one it has`);
  }
}

export function planCatalog(context: PlanningContext): void {
  const planner = new CatalogPlanner(context);
  const recordsByProduct = new MultiMap<ImportRecord, ExistingProduct>();
  for (const record of context.records) {
    const product = planner.matchProduct(record);
    if (isSkipDecision(product)) context.plan.addDecision(record, product);
    else recordsByProduct.addValue(product, record);
  }
  for (const [product, records] of recordsByProduct.listEntries()) planner.planRecords(product, records);
  planner.suppliers.addFileWarning();
}
