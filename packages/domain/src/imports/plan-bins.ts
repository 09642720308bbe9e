import { groupByKey, type Group } from '../primitives/group-by-key';
import type { ImportRecord } from '../wire/import-fields';
import { CostSelector } from './cost-selector';
import { LocationMatcher } from './location-matcher';
import { matchBinRecords, type LocatedRecord } from './match-bin-records';
import { MultiMap } from './multi-map';
import { NewProductPlanner } from './new-product-planner';
import {
  isSkipDecision,
  type BinStep,
  type ExistingBin,
  type ExistingProduct,
  type PlanningContext,
} from './plan';
import { planBinRow } from './plan-bin-row';
import { describeProductChanges, findProductChanges } from './product-changes';
import { ProductMatcher } from './product-matcher';
import { isSameText, TextIndex } from './resaved-text';
import { matchShelves } from './shelf-matcher';
import { SupplierPlanner } from './supplier-planner';
import { UnitConverter } from './unit-converter';

const CATALOG_DIFFERS_WARNING = {
  title: 'Some parts have other details in your catalog',
  message: 'Importing bins does not change them. To update them, import this file as Catalog too.',
};

function indexShelfCodes(bins: readonly ExistingBin[]): TextIndex<string> {
  return new TextIndex((code) => code, new Set(bins.filter((bin) => !bin.archived).map((bin) => bin.code)));
}

class BinPlanner {
  /** Keyed by location, so that each location's opening stock lands on few orders. */
  private readonly binSteps = new MultiMap<BinStep>();
  private readonly binsByHolding = new MultiMap<ExistingBin>();
  private readonly shelfCodesByLocation = new Map<string, TextIndex<string>>();
  private readonly products: ProductMatcher;
  private readonly locations: LocationMatcher;
  private readonly newProducts: NewProductPlanner;
  private readonly suppliers: SupplierPlanner;
  private readonly costs: CostSelector;
  private readonly units: UnitConverter;

  constructor(private readonly context: PlanningContext) {
    const { bins } = context.existingData;
    for (const bin of bins) this.binsByHolding.addValue(bin.location_id + bin.product_id, bin);
    for (const locationBins of groupByKey(bins, (bin) => bin.location_id))
      this.shelfCodesByLocation.set(locationBins[0].location_id, indexShelfCodes(locationBins));
    this.products = new ProductMatcher(context);
    this.locations = new LocationMatcher(context);
    this.newProducts = new NewProductPlanner(context);
    this.suppliers = new SupplierPlanner(context);
    this.costs = new CostSelector(context);
    this.units = new UnitConverter(context);
  }

  planRecords(): void {
    for (const [product, entries] of matchBinRecords(
      this.context,
      this.products,
      this.locations,
    ).listEntries()) {
      if (this.products.isNewProduct(product)) this.planNewProduct(product, entries);
      else this.planExistingProduct(product, entries);
    }
    this.suppliers.addFileWarning();
    for (const step of this.binSteps.listEntries().flatMap(([, steps]) => steps))
      this.context.plan.steps.push(step);
  }

  private planNewProduct(
    newProduct: ExistingProduct,
    [firstEntry, ...laterEntries]: Group<LocatedRecord>,
  ): void {
    const usedRecord = this.costs.selectRecord(
      [firstEntry.record, ...laterEntries.map(({ record }) => record)],
      null,
    );
    const product = this.newProducts.buildProduct(newProduct, usedRecord);
    const entries = this.convertRecords(product, [firstEntry, ...laterEntries]);
    const { stepCount, importedRecords } = this.planProductBins(product, entries);
    if (stepCount === 0) return;
    this.newProducts.planProduct(product, usedRecord);
    this.suppliers.planProductSupplier(usedRecord, product.id);
    for (const record of importedRecords) {
      if (record !== usedRecord && this.describeDifferences(product, record) !== '')
        this.context.plan.addRowWarning(
          record,
          `Row ${usedRecord.row} gives this part other details, which are used`,
        );
    }
  }

  private planExistingProduct(product: ExistingProduct, entries: readonly LocatedRecord[]): void {
    const { plan } = this.context;
    for (const record of this.planProductBins(product, this.convertRecords(product, entries))
      .importedRecords) {
      const differences = this.describeDifferences(product, record);
      if (differences !== '')
        plan.addRowWarning(record, `Not saved unless you import the file as Catalog: ${differences}`);
      if (differences !== '' || this.suppliers.differsFromCatalog(record, product.id))
        plan.fileWarnings.add(CATALOG_DIFFERS_WARNING);
    }
  }

  private describeDifferences(product: ExistingProduct, record: ImportRecord): string {
    const changes = findProductChanges(product, record);
    if (changes.name && isSameText(changes.name, product.name)) delete changes.name;
    return describeProductChanges(product, changes, this.context.existingData.currency);
  }

  /** Returns the entries in the unit of `product`, and skips the others. */
  private convertRecords(product: ExistingProduct, entries: readonly LocatedRecord[]): LocatedRecord[] {
    return entries.flatMap(({ record, location }) => {
      const convertedRecord = this.units.convertRecord(record, product);
      if (!isSkipDecision(convertedRecord)) return { record: convertedRecord, location };
      this.context.plan.addDecision(record, convertedRecord);
      return [];
    });
  }

  private planProductBins(
    product: ExistingProduct,
    entries: readonly LocatedRecord[],
  ): { stepCount: number; importedRecords: ImportRecord[] } {
    const importedRecords: ImportRecord[] = [];
    let stepCount = 0;
    for (const locationEntries of groupByKey(entries, ({ location }) => location.id)) {
      const [{ location }] = locationEntries;
      const bins = this.binsByHolding.getValues(location.id + product.id);
      const knownCodes = bins.filter((bin) => !bin.archived).map((bin) => bin.code);
      const locationCodes = this.shelfCodesByLocation.get(location.id) ?? indexShelfCodes([]);
      const records = locationEntries.map(({ record }) => record);
      for (const [record, shelf] of matchShelves({ records, bins, locationCodes })) {
        if (isSkipDecision(shelf)) {
          this.context.plan.addDecision(record, shelf);
          continue;
        }
        const { decision, step } = planBinRow(this.context, { record, location, product, shelf, knownCodes });
        this.context.plan.addDecision(record, decision);
        if (decision.outcome !== 'skipped') importedRecords.push(record);
        if (!step) continue;
        this.locations.planLocation(record, location);
        this.binSteps.addValue(location.id, step);
        if (!knownCodes.includes(shelf.code)) knownCodes.push(shelf.code);
        stepCount++;
      }
    }
    return { stepCount, importedRecords };
  }
}

/** Plans bins, and the parts and locations that they need. It never edits an existing part. */
export function planBins(context: PlanningContext): void {
  new BinPlanner(context).planRecords();
}
