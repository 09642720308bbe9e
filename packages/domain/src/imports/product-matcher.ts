import { normalizeBarcode } from '../codes/barcode';
import { DEFAULT_UNIT } from '../commands/catalog/create-product';
import type { ImportRecord } from '../wire/import-fields';
import { buildMatchKey } from './cells';
import { MultiMap } from './multi-map';
import {
  deriveImportedId,
  isSkipDecision,
  skipRow,
  type ExistingProduct,
  type PlanningContext,
  type SkipDecision,
} from './plan';
import { isResavedAs, isResavedDate, isSameText, TextIndex } from './resaved-text';

/** Returns what identifies a new product. One whose SKU is still to be generated has an empty `sku`. */
function buildProductKey(sku: string, name: string): string {
  return sku === '' ? `name:${buildMatchKey(name)}` : `sku:${sku}`;
}

/** Finds the product that a record describes, among the existing ones and the new ones of earlier records. */
export class ProductMatcher {
  private readonly productsById = new Map<string, ExistingProduct>();
  private readonly productsBySku = new TextIndex<ExistingProduct>((product) => product.sku);
  private readonly productsByName = new TextIndex<ExistingProduct>((product) => product.name);
  private readonly productsByBarcode = new MultiMap<ExistingProduct>();
  private readonly newProducts = new Set<ExistingProduct>();
  /** It has `undefined` when a record has no SKU. Only then are the large name and barcode indexes built. */
  private readonly fileSkus: Set<string | undefined>;

  constructor({ records, existingData }: PlanningContext) {
    this.fileSkus = new Set(records.map((record) => record.sku));
    for (const product of existingData.products) {
      this.productsById.set(product.id, product);
      if (!existingData.undoneIds.has(product.id)) this.indexProduct(product);
    }
  }

  /** The match may be new, archived or replaced. Nothing is added to the plan. */
  matchProduct(record: ImportRecord): ExistingProduct | SkipDecision {
    const matches =
      record.sku === undefined ? this.matchWithoutSku(record) : this.matchBySku(record.sku, record.name);
    if (isSkipDecision(matches)) return matches;
    const activeMatches = matches.filter((product) => !product.archived);
    if (activeMatches.length > 1) {
      const skus = activeMatches.map((product) => product.sku).sort();
      return skipRow(
        record.sku === undefined
          ? `Matches ${activeMatches.length} parts. Give its exact SKU.`
          : `Could be SKU ${skus.join(' or ')}. Merge those parts, or give one another SKU.`,
      );
    }
    return (
      activeMatches[0] ??
      matches.find((product) => !product.replaced_by) ??
      matches[0] ??
      this.addNewProduct(record)
    );
  }

  getProduct(productId: string): ExistingProduct | undefined {
    return this.productsById.get(productId);
  }

  /** Follows `replaced_by` links. */
  getCurrentProduct(product: ExistingProduct): ExistingProduct {
    const replacement = product.replaced_by === null ? undefined : this.productsById.get(product.replaced_by);
    return replacement ? this.getCurrentProduct(replacement) : product;
  }

  isNewProduct(product: ExistingProduct): boolean {
    return this.newProducts.has(product);
  }

  isSkuInFile({ sku }: ExistingProduct): boolean {
    return this.fileSkus.has(sku);
  }

  private addNewProduct({ sku = '', name, barcode }: ImportRecord): ExistingProduct | SkipDecision {
    if (name === undefined)
      return skipRow(
        sku || barcode ? 'Not in the catalog, and a new part needs a name' : 'Has no SKU or name',
      );
    const product = {
      id: deriveImportedId('products', buildProductKey(sku, name), this.productsById),
      sku,
      name,
      barcode: barcode ?? null,
      unit: DEFAULT_UNIT,
      unit_cost: 0,
      off_catalog: false,
      archived: false,
      replaced_by: null,
      has_history: false,
    };
    this.newProducts.add(product);
    this.productsById.set(product.id, product);
    this.indexProduct(product);
    return product;
  }

  private indexProduct(product: ExistingProduct): void {
    if (product.sku !== '') this.productsBySku.addItem(product);
    if (!this.fileSkus.has(undefined)) return;
    this.productsByName.addItem(product);
    if (product.barcode !== null) this.productsByBarcode.addValue(normalizeBarcode(product.barcode), product);
  }

  /** A spreadsheet turns 0017 into 17, but they can also be two parts, so the name must confirm it. */
  private matchBySku(sku: string, name: string | undefined): ExistingProduct[] | SkipDecision {
    const hasName = (product: ExistingProduct): boolean =>
      name !== undefined && isSameText(name, product.name);
    const candidates = this.productsBySku.findItems(sku);
    const exactMatches = candidates.filter((product) => product.sku === sku);
    const literalMatches =
      exactMatches.length > 0
        ? exactMatches
        : candidates.filter((product) => buildMatchKey(product.sku) === buildMatchKey(sku));
    // A SKU that another row spells in full was not changed by a spreadsheet.
    const variants = candidates.filter(
      (product) => !literalMatches.includes(product) && !this.isSkuInFile(product),
    );
    const originals = variants.filter((product) => !product.archived && isResavedAs(product.sku, sku));
    if (literalMatches.length > 0 && originals.length === 0) return literalMatches;
    const namedMatches = [...literalMatches, ...variants].filter(hasName);
    if (namedMatches.length > 0) return namedMatches;
    if (originals[0]) {
      return skipRow(
        `SKU ${sku} may be ${originals[0].sku}, changed by a spreadsheet, but that part is named “${originals[0].name}”. Correct the SKU or the name.`,
      );
    }
    return isResavedDate(sku) ? skipRow(`SKU “${sku}” was turned into a date by a spreadsheet`) : [];
  }

  private matchWithoutSku({ name, barcode }: ImportRecord): readonly ExistingProduct[] {
    const barcodeMatches =
      barcode === undefined ? [] : this.productsByBarcode.getValues(normalizeBarcode(barcode));
    if (name === undefined) return barcodeMatches;
    const nameMatches = this.productsByName.findItems(name);
    const fullMatches = nameMatches.filter((product) => barcodeMatches.includes(product));
    if (fullMatches.length > 0) return fullMatches;
    if (nameMatches.length > 0) return nameMatches;
    // Two names with one barcode in the same file are two parts.
    return barcodeMatches.length === 1 ? barcodeMatches.filter((product) => !this.isNewProduct(product)) : [];
  }
}
