import { sumValues } from '../primitives/money';
import type { Timestamp } from '../primitives/time';
import type { SupplierReturn } from '../rows/returns';
import type { RowReader } from '../rows/row-store';
import { calculateUncreditedAmount, findReturnSupplierName, isCreditOverdue } from './supplier-return';

export interface CreditsOwed {
  return_count: number;
  amount: number;
  /** Of those, the returns that have waited `CREDIT_DUE_DAYS`. */
  overdue_count: number;
  overdue_amount: number;
}

/** Totals those of `supplierReturns` whose credit is still owed. */
export function sumCreditsOwed(supplierReturns: readonly SupplierReturn[], now: Timestamp): CreditsOwed {
  const openReturns = supplierReturns.filter(({ settled_at }) => settled_at === null);
  const overdueReturns = openReturns.filter((supplierReturn) => isCreditOverdue(supplierReturn, now));
  return {
    return_count: openReturns.length,
    amount: sumValues(openReturns.map(calculateUncreditedAmount)).toNumber(),
    overdue_count: overdueReturns.length,
    overdue_amount: sumValues(overdueReturns.map(calculateUncreditedAmount)).toNumber(),
  };
}

/** Returns a key that is equal for the returns to one supplier, whether it was picked or its name was typed. */
export function getSupplierKey(rows: RowReader, supplierReturn: SupplierReturn): string {
  return findReturnSupplierName(rows, supplierReturn)?.toLowerCase() ?? '';
}
