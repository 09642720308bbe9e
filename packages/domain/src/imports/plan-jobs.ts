import { resolveSite } from '../commands/jobs/resolve-site';
import { normalizeJobNumber } from '../jobs/job';
import { PropertyMatcher } from '../jobs/match-property';
import { isSameSchedule, mergeVisits } from '../jobs/visits';
import { groupByKey } from '../primitives/group-by-key';
import { LIMITS } from '../primitives/limits';
import { formatCount, joinDetails } from '../primitives/text';
import { formatLocalDate } from '../reports/period';
import type { Property } from '../rows/catalog';
import { getCurrentRow } from '../rows/current-row';
import type { Job, JobVisit } from '../rows/jobs';
import { RowStore } from '../rows/row-store';
import type { ImportRecord } from '../wire/import-fields';
import { buildAddress } from './address';
import { listDateReadings, type DateReading } from './date-readings';
import { skipRow, type PlanningContext, type RowDecision } from './plan';
import { TechnicianMatcher } from './technician-matcher';

const LISTED_NAME_COUNT = 10;
const CANCELED_STATUS_PATTERN = /cancel/i;

function isCanceled(record: ImportRecord): boolean {
  return CANCELED_STATUS_PATTERN.test(record.job_status ?? '');
}

/** Where the column allows both orders, only a company that counts in US dollars writes the month first. */
function chooseDateReading({ records, existingData, plan }: PlanningContext): DateReading {
  const readings = listDateReadings(
    records.map((record) => record.job_date),
    existingData.timeZone,
  );
  const [reading = new Map<string, string>(), otherReading] =
    existingData.currency === 'USD' ? readings : readings.reverse();
  const ambiguousEntry =
    otherReading && Array.from(reading).find(([text, date]) => otherReading.get(text) !== date);
  if (ambiguousEntry) {
    plan.fileWarnings.add({
      title: `“${ambiguousEntry[0]}” is read as ${formatLocalDate(ambiguousEntry[1])}`,
      message: 'If day and month are the other way round, save the dates like 2027-01-31.',
    });
  }
  return reading;
}

function warnOfUnknownNames({ plan }: PlanningContext, { unknownNames }: TechnicianMatcher): void {
  if (unknownNames.size === 0) return;
  plan.fileWarnings.add({
    title: `${formatCount(unknownNames.size, 'technician matches', 'technicians match')} no member`,
    message: `${Array.from(unknownNames).slice(0, LISTED_NAME_COUNT).join(', ')}. Their jobs are imported, but are not on their Home. Give each member the name that dispatch uses, and import again.`,
  });
}

function warnOfUndatedRows({ records, plan }: PlanningContext): void {
  const rowCount = records.filter(
    (record) => record.technicians && !record.job_date && !isCanceled(record),
  ).length;
  if (rowCount === 0) return;
  plan.fileWarnings.add({
    title: `${formatCount(rowCount, 'row has', 'rows have')} a technician but no date`,
    message:
      "A job needs a date to be on a technician's phone. If the file is one day's jobs, open Date and give it one value for every row.",
  });
}

/** A job has a row for each visit. Its rows replace the visits that it had, unless the file says less about them. */
export function planJobs(context: PlanningContext): void {
  const { records, existingData, plan } = context;
  const dates = chooseDateReading(context);
  const technicians = new TechnicianMatcher(existingData.members);
  const propertyMatcher = new PropertyMatcher(existingData.properties);
  const rows = new RowStore();
  for (const property of existingData.properties) rows.putRow('properties', property);
  const jobsByNumber = new Map(existingData.jobs.map((job) => [job.number, job]));
  const hasDates = records.some((record) => record.job_date);
  const hasTechnicians = records.some((record) => record.technicians);

  function listVisits(record: ImportRecord): JobVisit[] {
    if (isCanceled(record)) return [];
    const date = dates.get(record.job_date ?? '') ?? null;
    if (record.job_date && !date)
      plan.addRowWarning(record, `Date “${record.job_date}” is not a date, so it is left out`);
    return [{ date, member_ids: technicians.listMemberIds(record.technicians ?? '') }];
  }

  function planVisits(jobRecords: ImportRecord[], storedVisits: JobVisit[]): JobVisit[] {
    const isScheduled = storedVisits.some(({ date }) => date !== null);
    const replacesVisits = hasDates || (hasTechnicians && !isScheduled) || jobRecords.every(isCanceled);
    return replacesVisits ? mergeVisits(jobRecords.flatMap(listVisits)) : storedVisits;
  }

  function planProperty(record: ImportRecord, job: Pick<Job, 'property_id'> | undefined): Property {
    const site = { label: record.customer ?? '', address_text: buildAddress(record) };
    const { property, command } = resolveSite(rows, propertyMatcher, site, job);
    if (command) plan.addCommand(record, command);
    if (command?.kind === 'create_property') propertyMatcher.addProperty(property);
    rows.putRow('properties', property);
    return property;
  }

  function describeJob(property: Property | undefined, visits: JobVisit[]): string {
    const [{ date = null, member_ids = [] } = {}] = visits;
    const names = existingData.members
      .filter(({ id }) => member_ids.includes(id))
      .map((member) => member.display_name);
    return joinDetails(
      property?.label ?? 'No property',
      date && formatLocalDate(date),
      names.join(', '),
      visits.length > 1 && formatCount(visits.length, 'visit'),
    );
  }

  function planJob(number: string, jobRecords: [ImportRecord, ...ImportRecord[]]): RowDecision {
    const job = jobsByNumber.get(number);
    const visits = planVisits(jobRecords, job?.visits ?? []);
    const siteRecord = jobRecords.find((record) => record.address ?? record.customer);
    if (visits.length > LIMITS.visitsPerJob)
      return skipRow(`Has more than ${formatCount(LIMITS.visitsPerJob, 'visit')}`);
    if (siteRecord && buildAddress(siteRecord).length > LIMITS.nameLength)
      return skipRow(`The address is longer than ${LIMITS.nameLength} characters`);

    const previousProperty = job?.property_id
      ? getCurrentRow(rows, 'properties', job.property_id)
      : undefined;
    const property = siteRecord ? planProperty(siteRecord, job) : previousProperty;
    if (job && property?.id === previousProperty?.id && isSameSchedule(job.visits, visits))
      return { outcome: 'unchanged' };
    plan.addCommand(jobRecords[0], {
      kind: 'save_job',
      job_number: number,
      property_id: property?.id ?? null,
      visits,
      requires_date: true,
    });
    return {
      outcome: job ? 'changed' : 'created',
      title: number,
      describe: () => describeJob(property, visits),
    };
  }

  for (const jobRecords of groupByKey(records, (record) => normalizeJobNumber(record.job_number) ?? '')) {
    const number = normalizeJobNumber(jobRecords[0].job_number);
    if (number) plan.addDecision(jobRecords[0], planJob(number, jobRecords));
    else for (const record of jobRecords) plan.addDecision(record, skipRow('Has no job number'));
  }
  warnOfUnknownNames(context, technicians);
  warnOfUndatedRows(context);
}
