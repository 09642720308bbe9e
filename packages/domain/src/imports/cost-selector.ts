import { groupByKey, type Group } from '../primitives/group-by-key';
import type { ImportRecord } from '../wire/import-fields';
import type { CostRule } from '../wire/import-questions';
import { listLatestRecords } from './cost-dates';
import { listDateReadings, type DateReading } from './date-readings';
import { getRecordTitle, type PlanningContext } from './plan';

const MAX_CHOICE_COUNT = 6;

/** Returns the first record of each cost. */
function listDistinctCosts(records: readonly ImportRecord[]): ImportRecord[] {
  return groupByKey(records, (record) => String(record.unit_cost)).map(([record]) => record);
}

function applyCostRule(
  rule: CostRule | undefined,
  records: readonly ImportRecord[],
  catalogCost: number | null,
): ImportRecord | undefined {
  if (rule === 'first') return records[0];
  if (rule === 'last') return records.at(-1);
  return rule && records.filter((record) => record.unit_cost !== catalogCost).at(-1);
}

/** Chooses among the rows of one part by their dates, and asks when those do not settle its cost. */
export class CostSelector {
  private dateReadings: DateReading[] | undefined;

  constructor(private readonly context: PlanningContext) {}

  /** Returns the record that describes the part. While its question is open, the import cannot be confirmed. */
  selectRecord(records: Group<ImportRecord>, catalogCost: number | null): ImportRecord {
    const [firstRecord] = records;
    if (records.length === 1) return firstRecord;
    this.dateReadings ??= listDateReadings(
      this.context.records.map((record) => record.cost_date),
      'utc',
    );
    const pricedRecords = records.filter((record) => record.unit_cost);
    const latestRecords = listLatestRecords(pricedRecords, this.dateReadings);
    const hasConflict = listDistinctCosts(latestRecords).length > 1;
    const answer = hasConflict ? this.askQuestion(firstRecord, latestRecords, catalogCost) : undefined;
    return answer ?? latestRecords[0] ?? firstRecord;
  }

  private askQuestion(
    firstRecord: ImportRecord,
    records: readonly ImportRecord[],
    catalogCost: number | null,
  ): ImportRecord | undefined {
    const { options, plan } = this.context;
    const answer =
      records.find(({ row }) => row === options.cost_answers?.[firstRecord.row]) ??
      applyCostRule(options.cost_rule, records, catalogCost);
    const choices = listDistinctCosts(answer ? [answer, ...records] : records)
      .slice(0, MAX_CHOICE_COUNT)
      .map(({ row, unit_cost = 0, unit = null }) => ({ row, unit_cost, unit }))
      .sort((left, right) => left.unit_cost - right.unit_cost);
    plan.costQuestions.push({
      row: firstRecord.row,
      title: getRecordTitle(firstRecord),
      catalog_cost: catalogCost,
      choices,
      answer: answer?.row ?? null,
    });
    return answer;
  }
}
