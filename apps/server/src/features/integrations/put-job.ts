import { randomUUID } from 'node:crypto';
import { normalizeEmail } from '@fti/domain/accounts/credentials';
import { resolveSite } from '@fti/domain/commands/jobs/resolve-site';
import { decideCommand, type CommandBody } from '@fti/domain/commands/registry';
import { findJob } from '@fti/domain/jobs/job';
import { PropertyMatcher, type JobSite } from '@fti/domain/jobs/match-property';
import { createDateParser } from '@fti/domain/primitives/parse-date';
import { isLocalDate, type LocalDate } from '@fti/domain/reports/period';
import type { Property } from '@fti/domain/rows/catalog';
import type { JobVisit } from '@fti/domain/rows/jobs';
import { RowOverlay } from '@fti/domain/rows/row-overlay';
import { getHouseNumber } from '@fti/domain/search/addresses';
import type { Database } from '../../infrastructure/db/database';
import type { Caller, Transaction } from '../../infrastructure/db/transaction';
import { HttpError } from '../../infrastructure/http/http-error';
import { requireValidRequest } from '../accounts/fields';
import { readMemberEmails } from '../accounts/members';
import { readTimeZone } from '../history/time-zone';
import { readJobAndProperty } from './read-api-job';

/** An absent field keeps what the job has. Null equals blank. */
export interface PutJobRequest {
  customer?: string | null;
  address?: string | null;
  /** Blank removes the date. */
  scheduled_date?: string | null;
  /** An item may list several, separated by commas. */
  technician_emails?: string[] | null;
}

/** The values of a request that depend on stored rows. */
interface ResolvedRequest {
  date: LocalDate | null | undefined;
  memberIds: string[] | undefined;
  unknownEmails: string[];
  /** Undefined when the job keeps its property. */
  site: JobSite | undefined;
  matcher: PropertyMatcher;
}

async function resolveDate(transaction: Transaction, text: string | null): Promise<LocalDate | null> {
  if (!text?.trim()) return null;
  const timeZone = await readTimeZone(transaction);
  const date = createDateParser('month_first', timeZone)(text);
  // A single value cannot show whether its day or its month comes first.
  if (date && isLocalDate(date) && date === createDateParser('day_first', timeZone)(text)) return date;
  throw new HttpError(
    400,
    'invalid_request',
    'scheduled_date must be a date such as 2027-01-31, or an ISO 8601 time',
  );
}

/** Reads the properties that `site` can match, so that a request does not load them all. */
function readCandidateProperties(transaction: Transaction, site: JobSite): Promise<Property[]> {
  const houseNumber = getHouseNumber(site);
  const textSql = `coalesce(nullif(address_text, ''), label)`;
  return houseNumber === ''
    ? transaction.query(`select * from properties where ${textSql} !~ '^\\d+\\w* +[A-Za-z]'`)
    : transaction.query(
        `select * from properties where strpos(${textSql}, $1) > 0 and ${textSql} ~ ('\\m' || $1 || '(\\D|$)')`,
        [houseNumber],
      );
}

/** Returns undefined when the request leaves the property of an existing job as it is. */
async function readSite(
  transaction: Transaction,
  jobNumber: string,
  { customer, address }: PutJobRequest,
): Promise<JobSite | undefined> {
  const { job, property } = await readJobAndProperty(transaction, jobNumber);
  if (job && address === undefined && (property || customer === undefined)) return undefined;
  const site = { label: customer?.trim() ?? '', address_text: address?.trim() ?? '' };
  requireValidRequest(
    site.label || site.address_text ? undefined : 'customer and address cannot both be blank',
  );
  return site;
}

async function resolveRequest(
  transaction: Transaction,
  jobNumber: string,
  request: PutJobRequest,
): Promise<ResolvedRequest> {
  const { scheduled_date, technician_emails } = request;
  const site = await readSite(transaction, jobNumber, request);
  const emailTexts = technician_emails === null ? [] : technician_emails;
  const emails = emailTexts?.flatMap((text) => text.split(',').map(normalizeEmail)).filter(Boolean);
  const idsByEmail = new Map(
    Object.entries(await readMemberEmails(transaction)).map(([id, email]) => [email, id]),
  );
  return {
    date: scheduled_date === undefined ? undefined : await resolveDate(transaction, scheduled_date),
    memberIds: emails?.flatMap((email) => idsByEmail.get(email) ?? []),
    unknownEmails: emails?.filter((email) => !idsByEmail.has(email)) ?? [],
    site,
    matcher: new PropertyMatcher(site ? await readCandidateProperties(transaction, site) : []),
  };
}

function updateVisits(visits: JobVisit[], { date, memberIds }: ResolvedRequest): JobVisit[] {
  const storedVisits = visits.length > 0 ? visits : [{ date: null, member_ids: [] }];
  return storedVisits.map((visit) => ({
    date: date === undefined ? visit.date : date,
    member_ids: memberIds ?? visit.member_ids,
  }));
}

/** Creates or updates a job and its property. Returns the emails of `request` that belong to no member. */
export async function putJob(
  database: Database,
  caller: Caller,
  jobNumber: string,
  request: PutJobRequest,
): Promise<string[]> {
  const resolvedRequest = await database.read(caller, (transaction) =>
    resolveRequest(transaction, jobNumber, request),
  );
  const client_id = randomUUID();
  await database.decideAndWrite(caller, (storedRows, { actor, now }) => {
    const rows = new RowOverlay(storedRows);
    const { site, matcher } = resolvedRequest;
    const job = findJob(rows, jobNumber);
    const { property, command } = site ? resolveSite(rows, matcher, site, job) : {};
    const visits = updateVisits(job?.visits ?? [], resolvedRequest);
    const saveCommand: CommandBody = {
      kind: 'save_job',
      job_number: jobNumber,
      property_id: property?.id ?? job?.property_id ?? null,
      visits,
    };
    const options = { actor, occurredAt: now, receivedAt: now, isPrediction: false };
    for (const body of command ? [command, saveCommand] : [saveCommand]) {
      const decision = decideCommand({ ...body, client_id, occurred_at: now }, rows, options);
      // Every row that the commands name was found above, so this happens only while rows are still being loaded.
      if (decision.rejection) throw decision.rejection;
      rows.changes.putAllRows(decision.changes);
    }
    return { result: undefined, changes: rows.changes };
  });
  return resolvedRequest.unknownEmails;
}
