import { groupByKey } from '@fti/domain/primitives/group-by-key';
import { compareText } from '@fti/domain/primitives/text';
import { compareTimestamps, type Timestamp } from '@fti/domain/primitives/time';
import { getSupplierKey, sumCreditsOwed } from '@fti/domain/returns/credits-owed';
import { findReturnSupplierName } from '@fti/domain/returns/supplier-return';
import type { SupplierReturn } from '@fti/domain/rows/returns';
import type { RowReader } from '@fti/domain/rows/row-store';

export const NO_SUPPLIER_LABEL = 'No supplier';

export interface SupplierGroup {
  key: string;
  name: string;
  owedAmount: number;
  /** Oldest first. */
  returns: SupplierReturn[];
}

/** Groups `supplierReturns` by supplier, the one that owes most first. */
export function groupBySupplier(
  rows: RowReader,
  supplierReturns: SupplierReturn[],
  now: Timestamp,
): SupplierGroup[] {
  const oldestFirst = supplierReturns
    .slice()
    .sort((left, right) => compareTimestamps(left.occurred_at, right.occurred_at));
  return groupByKey(oldestFirst, (supplierReturn) => getSupplierKey(rows, supplierReturn))
    .map((returns) => ({
      key: getSupplierKey(rows, returns[0]),
      name: findReturnSupplierName(rows, returns[0]) ?? NO_SUPPLIER_LABEL,
      owedAmount: sumCreditsOwed(returns, now).amount,
      returns,
    }))
    .sort((left, right) => right.owedAmount - left.owedAmount || compareText(left.name, right.name));
}
