import { normalizeBarcode } from '../codes/barcode';
import { DEFAULT_UNIT } from '../commands/catalog/create-product';
import type { ImportRecord } from '../wire/import-fields';
import { buildMatchKey } from './cells';
import { MultiMap } from './multi-map';
import { deriveImportedId, skipRow, type ExistingProduct, type ImportPlan, type SkipDecision } from './plan';

export function stripLeadingZeros(code: string): string {
  return code.replace(/^0+(?=\d+$)/, '');
}

export function parseOffCatalog({ off_catalog }: ImportRecord): boolean | undefined {
  return off_catalog === undefined ? undefined : /^(yes|y|true|1|x)$/i.test(off_catalog);
}

/** Finds the product that a record describes, among the existing ones and those that the plan creates. */
export class ProductMatcher {
  private readonly productsById = new Map<string, ExistingProduct>();
  /** The key ignores case and leading zeros. */
  private readonly productsBySku = new MultiMap<ExistingProduct>();
  private readonly productsByName = new MultiMap<ExistingProduct>();
  private readonly productsByBarcode = new MultiMap<ExistingProduct>();
  private readonly plannedProducts = new Set<ExistingProduct>();
  /** The name and barcode indexes are large, and only records without a SKU need them. */
  private readonly hasRecordsWithoutSku: boolean;

  constructor(products: readonly ExistingProduct[], records: readonly ImportRecord[]) {
    this.hasRecordsWithoutSku = records.some((record) => record.sku === undefined);
    for (const product of products) this.indexProduct(product);
  }

  /** Returns undefined when the record describes a new product. The match may be archived or replaced. */
  findProduct(record: ImportRecord): ExistingProduct | SkipDecision | undefined {
    const matches =
      record.sku === undefined ? this.matchWithoutSku(record) : this.matchBySku(record.sku, record.name);
    if (matches.length <= 1) return matches[0];
    const activeMatches = matches.filter((product) => !product.archived);
    if (activeMatches.length <= 1) return activeMatches[0] ?? matches[0];
    return skipRow(`Matches ${activeMatches.length} parts. Give its exact SKU.`);
  }

  /** Follows `replaced_by` links. */
  getCurrentProduct(product: ExistingProduct): ExistingProduct {
    const replacement = product.replaced_by === null ? undefined : this.productsById.get(product.replaced_by);
    return replacement ? this.getCurrentProduct(replacement) : product;
  }

  isPlanned(product: ExistingProduct): boolean {
    return this.plannedProducts.has(product);
  }

  /** Adds a `create_product` to `plan`. A product whose SKU is still to be generated has an empty one. */
  planProduct(record: ImportRecord, plan: ImportPlan): ExistingProduct | SkipDecision {
    const { sku, name, barcode = null, unit = DEFAULT_UNIT, unit_cost = 0 } = record;
    if (name === undefined)
      return skipRow(
        sku || barcode ? 'Not in the catalog, and a new part needs a name' : 'Has no SKU or name',
      );
    const key = sku === undefined ? `name:${buildMatchKey(name)}` : `sku:${sku}`;
    const id = deriveImportedId('products', key, this.productsById);
    const fields = { name, barcode, unit, unit_cost, off_catalog: parseOffCatalog(record) ?? false };
    plan.addCommand(record, { kind: 'create_product', product_id: id, sku, ...fields });
    const product = { id, sku: sku ?? '', archived: false, replaced_by: null, ...fields };
    this.plannedProducts.add(product);
    this.indexProduct(product);
    return product;
  }

  private indexProduct(product: ExistingProduct): void {
    this.productsById.set(product.id, product);
    if (product.sku !== '')
      this.productsBySku.addValue(stripLeadingZeros(buildMatchKey(product.sku)), product);
    if (!this.hasRecordsWithoutSku) return;
    this.productsByName.addValue(buildMatchKey(product.name), product);
    if (product.barcode !== null) this.productsByBarcode.addValue(normalizeBarcode(product.barcode), product);
  }

  private matchBySku(sku: string, name: string | undefined): ExistingProduct[] {
    const skuKey = buildMatchKey(sku);
    const candidates = this.productsBySku.getValues(stripLeadingZeros(skuKey));
    // The rows of a part's earlier units share its SKU.
    const exactMatches = candidates.filter((product) => product.sku === sku);
    if (exactMatches.length > 0) return exactMatches;
    return candidates.filter((product) => {
      if (buildMatchKey(product.sku) === skuKey) return true;
      // A spreadsheet turns 0017 into 17, but they can also be two parts, so the name must confirm it.
      const hasSameName = name !== undefined && buildMatchKey(name) === buildMatchKey(product.name);
      return hasSameName && !this.isPlanned(product);
    });
  }

  private matchWithoutSku({ name, barcode }: ImportRecord): readonly ExistingProduct[] {
    const barcodeMatches =
      barcode === undefined ? [] : this.productsByBarcode.getValues(normalizeBarcode(barcode));
    if (name === undefined) return barcodeMatches;
    const nameMatches = this.productsByName.getValues(buildMatchKey(name));
    const fullMatches = nameMatches.filter((product) => barcodeMatches.includes(product));
    if (fullMatches.length > 0) return fullMatches;
    if (nameMatches.length > 0) return nameMatches;
    // Two names with one barcode in the same file are two parts.
    return barcodeMatches.length === 1 ? barcodeMatches.filter((product) => !this.isPlanned(product)) : [];
  }
}
