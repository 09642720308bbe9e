import type { Transaction } from './transaction';

/**
 * Runs `callback` as the database owner inside a scoped transaction, so that a change to members and a change
 * to the owner-only account tables commit together. Row-level security does not apply until it returns.
 */
export async function runWithOwnerRole<Result>(
  transaction: Transaction,
  callback: () => Promise<Result>,
): Promise<Result> {
  await transaction.query('set local role none');
  const result = await callback();
  await transaction.query('set local role inventory_request');
  return result;
}
