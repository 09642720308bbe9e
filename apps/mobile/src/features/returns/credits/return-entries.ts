import { groupByKey } from '@fti/domain/primitives/group-by-key';
import { compareText } from '@fti/domain/primitives/text';
import { compareTimestamps, type Timestamp } from '@fti/domain/primitives/time';
import { getSupplierKey, sumCreditsOwed } from '@fti/domain/returns/credits-owed';
import { findReturnSupplierName } from '@fti/domain/returns/supplier-return';
import type { SupplierReturn } from '@fti/domain/rows/returns';
import type { RowReader } from '@fti/domain/rows/row-store';

export const NO_SUPPLIER_LABEL = 'No supplier';

interface ReturnEntry {
  supplierReturn: SupplierReturn;
  /** Set on a supplier's first return. */
  heading: { name: string; owedAmount: number } | undefined;
}

/** Lists `supplierReturns` by supplier, the one that owes most first, and then oldest first. */
export function listReturnEntries(
  rows: RowReader,
  supplierReturns: SupplierReturn[],
  now: Timestamp,
): ReturnEntry[] {
  const oldestFirst = supplierReturns
    .slice()
    .sort((left, right) => compareTimestamps(left.occurred_at, right.occurred_at));
  return groupByKey(oldestFirst, (supplierReturn) => getSupplierKey(rows, supplierReturn))
    .map((returns) => ({
      name: findReturnSupplierName(rows, returns[0]) ?? NO_SUPPLIER_LABEL,
      owedAmount: sumCreditsOwed(returns, now).amount,
      returns,
    }))
    .sort((left, right) => right.owedAmount - left.owedAmount || compareText(left.name, right.name))
    .flatMap(({ returns, ...heading }) =>
      returns.map((supplierReturn, index) => ({
        supplierReturn,
        heading: index === 0 ? heading : undefined,
      })),
    );
}
