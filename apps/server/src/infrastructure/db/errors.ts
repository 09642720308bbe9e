import pg from 'pg';

/** The session was revoked, or its member was deactivated, after the JWT was issued. */
export class SessionRefusedError extends Error {}

/** A decision threw something other than a `Rejection` although all of its rows were loaded. */
export class DecisionError extends Error {}

/** Another write changed a row that a decision had read without the write lock. */
export class StaleReadError extends Error {}

// SQLSTATE classes 22 (data), 23 (constraint) and 54 (limit), and 42501 (row-level security).
const REFUSAL_CODE_PATTERN = /^(22|23|54|42501)/;
// SQLSTATE classes 08 (connection), 53 (resources), 55 (not accepting connections) and 57 (shutdown).
const OUTAGE_CODE_PATTERN = /^(08|53|55|57)/;
// node-postgres reports these conditions as plain errors without a code.
const DRIVER_OUTAGE_PATTERN = /^(Connection terminated|timeout exceeded|Client (has encountered|was closed))/;
const SOCKET_ERROR_CODES = ['ECONNREFUSED', 'ECONNRESET', 'EPIPE', 'ETIMEDOUT', 'EHOSTUNREACH', 'ENOTFOUND'];

export function isInvalidAuthorization(error: unknown): boolean {
  return error instanceof pg.DatabaseError && error.code === '28000';
}

/** Whether the data caused `error`, so that a retry would fail again. */
export function isDataRefusal(error: unknown): boolean {
  if (error instanceof DecisionError) return true;
  return error instanceof pg.DatabaseError && REFUSAL_CODE_PATTERN.test(error.code ?? '');
}

export function isDatabaseOutage(error: NodeJS.ErrnoException): boolean {
  if (error instanceof pg.DatabaseError) return OUTAGE_CODE_PATTERN.test(error.code ?? '');
  if (error.syscall === 'connect') return true;
  return SOCKET_ERROR_CODES.includes(error.code ?? '') || DRIVER_OUTAGE_PATTERN.test(error.message);
}
