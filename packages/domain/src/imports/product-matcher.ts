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
import {
  isNumericCode,
  isResavedAs,
  isResavedDate,
  isSameText,
  mayBeReformattedAs,
  stripLeadingZeros,
  TextIndex,
} from './resaved-text';

/** Returns what identifies a new product. One whose SKU is still to be generated has an empty `sku`. */
function buildProductKey(sku: string, name: string): string {
  return sku === '' ? `name:${buildMatchKey(name)}` : `sku:${sku}`;
}

function buildBarcodeKey(barcode: string): string {
  return stripLeadingZeros(normalizeBarcode(barcode));
}

function skipAmbiguousRecord({ sku, name }: ImportRecord, matches: readonly ExistingProduct[]): SkipDecision {
  if (sku === undefined) return skipRow(`Matches ${matches.length} parts. Give its exact SKU.`);
  const skus = matches.map((product) => product.sku).sort();
  const advice =
    name === undefined ? 'Give the name of the part too.' : 'Merge those parts, or give one another SKU.';
  return skipRow(`Could be SKU ${skus.join(' or ')}. ${advice}`);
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
  /** The active products with a numeric SKU that no record has. It is built for the first new SKU. */
  private unlistedProductsByName: TextIndex<ExistingProduct> | undefined;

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
    if (activeMatches.length > 1) return skipAmbiguousRecord(record, activeMatches);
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
      sell_price: null,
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
    if (product.barcode !== null) this.productsByBarcode.addValue(buildBarcodeKey(product.barcode), product);
  }

  /** A spreadsheet turns 0017 into 17, but they can also be two parts, so the record's name must not disagree. */
  private matchBySku(sku: string, name: string | undefined): ExistingProduct[] | SkipDecision {
    const candidates = this.productsBySku.findItems(sku);
    const exactMatches = candidates.filter((product) => product.sku === sku);
    const literalMatches =
      exactMatches.length > 0
        ? exactMatches
        : candidates.filter((product) => buildMatchKey(product.sku) === buildMatchKey(sku));
    // A file that spells two known SKUs in full means both.
    const variants = candidates.filter(
      (product) =>
        !literalMatches.includes(product) &&
        !this.isNewProduct(product) &&
        (literalMatches.length === 0 || !this.isSkuInFile(product)),
    );
    const originals = variants.filter((product) => !product.archived && isResavedAs(product.sku, sku));
    if (literalMatches.length > 0 && originals.length === 0) return literalMatches;
    const matches =
      name === undefined
        ? [...literalMatches, ...originals]
        : [...literalMatches, ...variants].filter((product) => isSameText(name, product.name));
    if (matches.length > 0) return matches;
    const message = this.validateNewSku(sku, name ?? '', originals);
    return message ? skipRow(message) : [];
  }

  /** Returns why `sku`, which matches no part, may be the work of a spreadsheet. */
  private validateNewSku(
    sku: string,
    name: string,
    originals: readonly ExistingProduct[],
  ): string | undefined {
    const original = originals.find((product) => !this.isSkuInFile(product));
    if (original)
      return `SKU ${sku} may be ${original.sku}, changed by a spreadsheet, but that part is named “${original.name}”. Correct the SKU or the name.`;
    if (isResavedDate(sku)) return `SKU “${sku}” was turned into a date by a spreadsheet`;
    this.unlistedProductsByName ??= this.indexUnlistedProducts();
    const namesake = this.unlistedProductsByName
      .findItems(name)
      .find((product) => mayBeReformattedAs(product.sku, sku));
    return (
      namesake &&
      `SKU ${sku} may be ${namesake.sku}, changed by a spreadsheet. Use that SKU, or another name for another part.`
    );
  }

  private indexUnlistedProducts(): TextIndex<ExistingProduct> {
    const products = Array.from(this.productsById.values()).filter(
      (product) => !product.archived && isNumericCode(product.sku) && !this.isSkuInFile(product),
    );
    return new TextIndex((product) => product.name, products);
  }

  private matchWithoutSku({ name, barcode }: ImportRecord): readonly ExistingProduct[] {
    const barcodeMatches =
      barcode === undefined ? [] : this.productsByBarcode.getValues(buildBarcodeKey(barcode));
    if (name === undefined) return barcodeMatches;
    const nameMatches = this.productsByName.findItems(name);
    const fullMatches = nameMatches.filter((product) => barcodeMatches.includes(product));
    if (fullMatches.length > 0) return fullMatches;
    if (nameMatches.length > 0) return nameMatches;
    // Two names with one barcode in the same file are two parts.
    return barcodeMatches.length === 1 ? barcodeMatches.filter((product) => !this.isNewProduct(product)) : [];
  }
}
