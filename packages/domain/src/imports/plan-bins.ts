import { DEFAULT_SHELF_CODE, parseOptionalShelfCode } from '../codes/shelf-code';
import { validateLevels, type BinSettings } from '../commands/bins/set-bins';
import { calculateValue } from '../primitives/money';
import { formatQuantity } from '../primitives/quantity';
import { compareText, joinDetails } from '../primitives/text';
import { isSameUnit } from '../primitives/units';
import type { ImportRecord } from '../wire/import-fields';
import { buildMatchKey } from './cells';
import { LocationMatcher } from './location-matcher';
import { MultiMap } from './multi-map';
import {
  describeChange,
  skipRow,
  type BinStep,
  type ExistingBin,
  type ExistingData,
  type ExistingLocation,
  type ExistingProduct,
  type ImportPlan,
  type RowDecision,
  type SkipDecision,
} from './plan';
import { ProductMatcher } from './product-matcher';

const CATALOG_DIFFERS_WARNING = {
  title: 'Some parts have another name, unit or cost in your catalog',
  message: 'Importing bins does not change them. To update them, import this file as Catalog too.',
};

type BinChanges = Pick<BinSettings, 'min_level' | 'opening_qty'> & { max_level?: number };

function findChanges(bin: ExistingBin | undefined, { min, max, quantity }: ImportRecord): BinChanges {
  const changes: BinChanges = {};
  if (min !== undefined && min !== bin?.min_level) changes.min_level = min;
  // Other tools write 0 for "no maximum".
  const isUnsetMax = max === 0 && (min ?? bin?.min_level ?? 0) > 0;
  if (max !== undefined && max !== bin?.max_level && !isUnsetMax) changes.max_level = max;
  if (quantity && !bin?.has_history) changes.opening_qty = quantity;
  return changes;
}

function describeChanges(bin: ExistingBin | undefined, changes: BinChanges, unit: string): string {
  function describeLevel(label: string, level: 'min_level' | 'max_level'): string | undefined {
    const value = changes[level];
    if (value === undefined) return undefined;
    return bin ? describeChange(label, String(bin[level] ?? ''), String(value)) : `${label} ${value}`;
  }
  return joinDetails(
    bin?.archived && 'Restored',
    changes.opening_qty !== undefined && `Opening stock ${formatQuantity(changes.opening_qty)} ${unit}`,
    describeLevel('Min', 'min_level'),
    describeLevel('Max', 'max_level'),
  );
}

function differsFromText(text: string | undefined, savedText: string): boolean {
  return text !== undefined && text !== savedText && buildMatchKey(text) !== buildMatchKey(savedText);
}

function differsFromProduct({ name, unit, unit_cost }: ImportRecord, product: ExistingProduct): boolean {
  if (unit_cost && unit_cost !== product.unit_cost) return true;
  return differsFromText(name, product.name) || differsFromText(unit, product.unit);
}

class BinPlanner {
  /** Keyed by location, so that each location's opening stock lands on few orders. */
  readonly binSteps = new MultiMap<BinStep>();
  private readonly binsById = new Map<string, ExistingBin>();
  private readonly binsByProduct = new MultiMap<ExistingBin>();
  private readonly firstRows = new Map<string, number>();

  constructor(
    bins: readonly ExistingBin[],
    private readonly products: ProductMatcher,
    private readonly locations: LocationMatcher,
    private readonly plan: ImportPlan,
  ) {
    for (const bin of bins) {
      this.binsById.set(bin.id, bin);
      this.binsByProduct.addValue(bin.location_id + bin.product_id, bin);
    }
  }

  planRecord(record: ImportRecord): RowDecision {
    const location = this.locations.findLocation(record);
    if ('outcome' in location) return location;
    const match = this.products.findProduct(record);
    if (match && 'outcome' in match) return match;
    const knownProduct = match && this.products.getCurrentProduct(match);
    if (knownProduct?.archived) return skipRow('This part is archived. Restore it first.');
    if (match && knownProduct && !isSameUnit(match.unit, knownProduct.unit))
      return skipRow(
        `This part was merged into ${knownProduct.sku}. Use that SKU, with quantities in ${knownProduct.unit}.`,
      );
    const shelfCode = parseOptionalShelfCode(record.shelf);
    const bin = knownProduct && this.findBin(location, knownProduct, shelfCode);
    const changes = findChanges(bin, record);
    const levelMessage = validateLevels({
      min_level: changes.min_level ?? bin?.min_level ?? 0,
      max_level: changes.max_level ?? bin?.max_level ?? null,
    });
    if (levelMessage) return skipRow(levelMessage);

    const product = knownProduct ?? this.products.planProduct(record, this.plan);
    if ('outcome' in product) return product;
    const code = bin?.code ?? shelfCode ?? DEFAULT_SHELF_CODE;
    const repetition = this.claimAddress(record, [location.id, product.id, code].join());
    if (repetition) return repetition;
    this.reportIgnoredValues(record, product, bin);
    if (bin && !bin.archived && Object.keys(changes).length === 0) return { outcome: 'unchanged' };

    this.locations.planLocation(record, location);
    const settings = { product_id: product.id, code, ...changes };
    this.binSteps.addValue(location.id, {
      row: record.row,
      title: product.name,
      location_id: location.id,
      settings,
    });
    const openingValue = calculateValue(changes.opening_qty ?? 0, product.unit_cost);
    this.plan.openingStockValue = this.plan.openingStockValue.plus(openingValue);
    return {
      outcome: bin ? 'changed' : 'created',
      title: product.name,
      describe: () => joinDetails(location.name, code, describeChanges(bin, changes, product.unit)),
    };
  }

  /** Follows a bin that has moved, so that importing the old file again does not stock its old shelf again. */
  private findBin(
    location: ExistingLocation,
    product: ExistingProduct,
    shelfCode: string | null,
  ): ExistingBin | undefined {
    let [bin] = this.binsByProduct
      .getValues(location.id + product.id)
      .filter(({ code }) => shelfCode === null || code === shelfCode)
      .sort(
        (left, right) =>
          Number(left.archived) - Number(right.archived) ||
          Number(right.code === DEFAULT_SHELF_CODE) - Number(left.code === DEFAULT_SHELF_CODE) ||
          compareText(left.code, right.code),
      );
    while (bin?.replaced_by) bin = this.binsById.get(bin.replaced_by);
    return bin;
  }

  /** Gives the address to `record`, unless an earlier row has it. */
  private claimAddress(record: ImportRecord, addressKey: string): SkipDecision | undefined {
    const firstRow = this.firstRows.get(addressKey);
    if (firstRow !== undefined)
      return skipRow(`Row ${firstRow} has this part on the same shelf. That row is used.`);
    this.firstRows.set(addressKey, record.row);
    return undefined;
  }

  private reportIgnoredValues(
    record: ImportRecord,
    product: ExistingProduct,
    bin: ExistingBin | undefined,
  ): void {
    if (bin?.has_history && record.quantity !== undefined && record.quantity !== bin.quantity) {
      const detail = `This bin has stock history, so it stays at ${formatQuantity(bin.quantity)}. Count it to change that.`;
      this.plan.addRowWarning(record, detail);
    }
    if (!differsFromProduct(record, product)) return;
    if (this.products.isPlanned(product))
      this.plan.addRowWarning(
        record,
        'An earlier row gives this part another name, unit or cost, which is used',
      );
    else this.plan.fileWarnings.add(CATALOG_DIFFERS_WARNING);
  }
}

/** Plans bins, and the parts and locations that they need. It never edits an existing part. */
export function planBins(
  records: readonly ImportRecord[],
  existingData: ExistingData,
  plan: ImportPlan,
  createsLocations: boolean,
): void {
  const products = new ProductMatcher(existingData.products, records);
  const locations = new LocationMatcher(existingData.locations, plan, createsLocations);
  const planner = new BinPlanner(existingData.bins, products, locations, plan);
  for (const record of records) plan.addDecision(record, planner.planRecord(record));
  for (const step of planner.binSteps.listEntries().flatMap(([, steps]) => steps)) plan.steps.push(step);
}
