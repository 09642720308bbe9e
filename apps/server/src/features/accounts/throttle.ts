import { normalizeIP } from '@fastify/rate-limit';
import { normalizeEmail } from '@fti/domain/accounts/credentials';
import { addDuration, type Timestamp } from '@fti/domain/primitives/time';
import type { FastifyRequest } from 'fastify';
import type { Connection } from '../../infrastructure/db/connection';
import { HttpError } from '../../infrastructure/http/http-error';
import type { Services } from '../../infrastructure/services/services';
import { hashToken } from './sessions';

const ATTEMPT_WINDOW = { minutes: 15 } as const;
const KNOWN_SOURCE_LIFETIME = { days: 90 } as const;

/** The counted attempts allowed per `ATTEMPT_WINDOW`. A pair is one email from one source. */
const ATTEMPT_LIMITS = {
  enter_password: { perPair: 10, perEmail: 30, perSource: 100 },
  enter_code: { perPair: 10, perEmail: 30, perSource: 100 },
  request_reset: { perPair: 3, perEmail: 6, perSource: 100 },
  // No limit across sources, so that one organization cannot block or detect another's invitations.
  invite: { perPair: 5, perEmail: Infinity, perSource: 500 },
} as const;

// The first keys of the advisory locks.
const EMAIL_LOCK_CLASS = 2001;
const SOURCE_LOCK_CLASS = 2002;

/** Attempts are counted by email, not by user, so the limits do not reveal which accounts exist. */
interface Attempt {
  action: keyof typeof ATTEMPT_LIMITS;
  email: string;
  /** The client's IP address, or the organization id of an invitation. */
  source: string;
}

interface AttemptHistory {
  pair_count: number;
  email_count: number;
  source_count: number;
  /** Whether any account has signed in from the source. */
  is_known_source: boolean;
  /** Whether this account has. */
  is_known_pair: boolean;
}

/** Returns the client's IPv4 address or IPv6 /64 network. `request.ip` honours `TRUSTED_PROXIES`. */
export function getRequestSource(request: FastifyRequest): string {
  return normalizeIP(request.ip);
}

function hashEmail(email: string): string {
  return hashToken(normalizeEmail(email));
}

function createThrottledError(): HttpError {
  return new HttpError(
    429,
    'too_many_attempts',
    `Too many attempts. Try again in ${ATTEMPT_WINDOW.minutes} minutes.`,
  );
}

async function readHistory(
  connection: Connection,
  attempt: Attempt,
  now: Timestamp,
): Promise<AttemptHistory> {
  const [history] = await connection.query<AttemptHistory>(
    `with known as (select email_hash from known_sources where source = $3 and expires_at > $4)
     select count(*) filter (where email_hash = $2 and source = $3) as pair_count,
            count(*) filter (where email_hash = $2) as email_count,
            count(*) filter (where source = $3) as source_count,
            exists (select from known) as is_known_source,
            exists (select from known where email_hash = $2) as is_known_pair
     from counted_attempts where action = $1 and (email_hash = $2 or source = $3) and expires_at > $4`,
    [attempt.action, hashEmail(attempt.email), attempt.source, now],
  );
  if (!history) throw new Error('The aggregate over counted_attempts returned no row');
  return history;
}

/** Like `readHistory`, but the counts cannot change until the transaction ends. */
async function lockHistory(
  connection: Connection,
  attempt: Attempt,
  now: Timestamp,
): Promise<AttemptHistory> {
  await connection.query(
    `select pg_advisory_xact_lock(${EMAIL_LOCK_CLASS}, hashtext($1)),
            pg_advisory_xact_lock(${SOURCE_LOCK_CLASS}, hashtext($2))`,
    [hashEmail(attempt.email), attempt.source],
  );
  return readHistory(connection, attempt, now);
}

function isPairOverLimit({ action }: Attempt, history: AttemptHistory): boolean {
  return history.pair_count >= ATTEMPT_LIMITS[action].perPair;
}

/** `isExempt` skips the two limits that other people's attempts can exhaust. */
function isOverLimit(attempt: Attempt, history: AttemptHistory, isExempt: boolean): boolean {
  if (isPairOverLimit(attempt, history)) return true;
  const { perEmail, perSource } = ATTEMPT_LIMITS[attempt.action];
  return !isExempt && (history.email_count >= perEmail || history.source_count >= perSource);
}

async function insertAttempt(connection: Connection, attempt: Attempt, now: Timestamp): Promise<void> {
  await connection.query(
    'insert into counted_attempts (action, email_hash, source, expires_at) values ($1, $2, $3, $4)',
    [attempt.action, hashEmail(attempt.email), attempt.source, addDuration(now, ATTEMPT_WINDOW)],
  );
}

async function upsertKnownSource(connection: Connection, attempt: Attempt, now: Timestamp): Promise<void> {
  await connection.query(
    `insert into known_sources (source, email_hash, expires_at) values ($1, $2, $3)
     on conflict (source, email_hash) do update set expires_at = excluded.expires_at`,
    [attempt.source, hashEmail(attempt.email), addDuration(now, KNOWN_SOURCE_LIFETIME)],
  );
}

/** Counts a request that sends mail, or throws a 429 error. `connection` must have the owner's role. */
export async function countAttempt(connection: Connection, attempt: Attempt, now: Timestamp): Promise<void> {
  if (isOverLimit(attempt, await lockHistory(connection, attempt, now), false)) throw createThrottledError();
  await insertAttempt(connection, attempt, now);
}

export async function deletePasswordAttempts(connection: Connection, email: string): Promise<void> {
  await connection.query("delete from counted_attempts where action = 'enter_password' and email_hash = $1", [
    hashEmail(email),
  ]);
}

/**
 * Returns the result of `verify`, which is undefined for a wrong password or code, or throws a 429 error.
 * Successes are never counted. The right secret from a source where the account has signed in before is exempt
 * from the shared limits, so neither a colleague at the same IP address nor a remote guesser can lock it out.
 */
export async function verifyWithThrottle<Result>(
  { database, clock }: Services,
  attempt: Attempt,
  verify: () => Promise<Result | undefined>,
): Promise<Result | undefined> {
  const now = clock.now().toISOString();
  // This early refusal saves the hashing. It ignores `is_known_pair`, which its timing would reveal.
  const earlierHistory = await database.runAsOwner((connection) => readHistory(connection, attempt, now));
  if (isOverLimit(attempt, earlierHistory, earlierHistory.is_known_source)) throw createThrottledError();

  const result = await verify();
  const isVerified = result !== undefined;
  // Concurrent guesses all pass the first check, so only this one decides whether `result` is disclosed.
  const isThrottled = await database.runAsOwner(async (connection) => {
    const history = await lockHistory(connection, attempt, now);
    // Not counted, so that a burst from one pair cannot exhaust the shared limits.
    if (isPairOverLimit(attempt, history)) return true;
    const isRefused = isOverLimit(attempt, history, isVerified && history.is_known_pair);
    if (isVerified && !isRefused) await upsertKnownSource(connection, attempt, now);
    else await insertAttempt(connection, attempt, now);
    return isRefused;
  });
  if (isThrottled) throw createThrottledError();
  return result;
}
