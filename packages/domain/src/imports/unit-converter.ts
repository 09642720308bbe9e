import Big from 'big.js';
import { calculateUnitCost, validateUnitCost, validateUnitPrice } from '../primitives/money';
import { validateQuantity } from '../primitives/quantity';
import { isSameUnit } from '../primitives/units';
import type { ImportRecord } from '../wire/import-fields';
import type { UnitQuestion } from '../wire/import-questions';
import { MultiMap } from './multi-map';
import { skipRow, type ExistingProduct, type PlanningContext, type SkipDecision } from './plan';

const QUANTITY_FIELDS = ['quantity', 'min', 'max'] as const;

function applyFactor(record: ImportRecord, unit: string, factor: number): ImportRecord | SkipDecision {
  const unit_cost = record.unit_cost && calculateUnitCost(record.unit_cost, factor);
  const sell_price = record.sell_price && calculateUnitCost(record.sell_price, factor);
  const convertedRecord = { ...record, unit, unit_cost, sell_price, pack_size: undefined };
  let message = validateUnitCost(unit_cost ?? 0) ?? validateUnitPrice(sell_price ?? 0);
  for (const field of QUANTITY_FIELDS) {
    const value = record[field];
    if (value === undefined) continue;
    const quantity = new Big(value).times(factor).toNumber();
    convertedRecord[field] = quantity;
    message ??= validateQuantity(quantity, 'nonNegative');
  }
  return message ? skipRow(`It cannot be converted to ${unit}. ${message}.`) : convertedRecord;
}

/** Brings rows into the unit that their part is counted in, with a factor that it asks the manager for. */
export class UnitConverter {
  private readonly questionsByProduct = new MultiMap<UnitQuestion>();

  constructor(private readonly context: PlanningContext) {}

  /** A row is skipped until its question is answered. */
  convertRecord(record: ImportRecord, product: ExistingProduct): ImportRecord | SkipDecision {
    const { unit: fileUnit = product.unit } = record;
    if (fileUnit === product.unit || isSameUnit(fileUnit, product.unit)) return record;
    const { answer: factor } = this.getOrAskQuestion(record, fileUnit, product);
    if (factor === null) {
      return skipRow(
        `This row is in ${fileUnit}, but the part is counted in ${product.unit}. Say how many ${product.unit} make one ${fileUnit}.`,
      );
    }
    if (record.pack_size !== undefined)
      this.context.plan.addRowWarning(
        record,
        `The pack size could be in ${fileUnit} or ${product.unit}, so it is left out`,
      );
    return applyFactor(record, product.unit, factor);
  }

  private getOrAskQuestion(
    { row, unit_cost = 0 }: ImportRecord,
    fileUnit: string,
    product: ExistingProduct,
  ): UnitQuestion {
    const { options, plan } = this.context;
    const askedQuestion = this.questionsByProduct
      .getValues(product.id)
      .find((question) => isSameUnit(question.file_unit, fileUnit));
    if (askedQuestion) return askedQuestion;
    const answer = options.unit_answers?.[row] ?? null;
    const question = {
      row,
      title: product.name,
      file_unit: fileUnit,
      file_cost: unit_cost,
      unit: product.unit,
      catalog_cost: product.unit_cost,
      answer,
    };
    this.questionsByProduct.addValue(product.id, question);
    plan.unitQuestions.push(question);
    return question;
  }
}
