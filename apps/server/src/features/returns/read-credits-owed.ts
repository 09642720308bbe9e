import { sumCreditsOwed, type CreditsOwed } from '@fti/domain/returns/credits-owed';
import type { SupplierReturn } from '@fti/domain/rows/returns';
import type { Transaction } from '../../infrastructure/db/transaction';

/** Totals the credits owed at `transaction.now`. A manager's scope, or a job's, covers the whole organization. */
export async function readCreditsOwed(transaction: Transaction): Promise<CreditsOwed> {
  const openReturns = await transaction.query<SupplierReturn>(
    'select * from supplier_returns where settled_at is null',
  );
  return sumCreditsOwed(openReturns, transaction.now);
}
