import type { Database } from '../db/database';
import type { Caller, Transaction, WriteTransaction } from '../db/transaction';
import { HttpError } from './http-error';

export function requireAdmin({ actor }: Transaction): void {
  if (!actor.isAdmin) throw new HttpError(403, 'forbidden', 'Only an admin can do this');
}

/** Returns the result of `write`, or an empty response body. */
export function writeAsAdmin(
  database: Database,
  caller: Caller,
  write: (transaction: WriteTransaction) => Promise<unknown>,
): Promise<unknown> {
  return database.write(caller, async (transaction) => {
    requireAdmin(transaction);
    return (await write(transaction)) ?? {};
  });
}
