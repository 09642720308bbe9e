import type { Timestamp } from '../primitives/time';
import { getSupplierKey } from '../returns/credits-owed';
import { calculateUncreditedAmount, isCreditOverdue } from '../returns/supplier-return';
import { groupRecords, type AttentionItem, type FleetRows } from './attention-item';

/** One item for each supplier, who is the one to chase. */
export function listReturnItems(rows: FleetRows, now: Timestamp): AttentionItem[] {
  const records = rows
    .listRows('supplier_returns')
    .filter((supplierReturn) => isCreditOverdue(supplierReturn, now))
    .map((supplierReturn) => ({
      id: supplierReturn.id,
      value: calculateUncreditedAmount(supplierReturn),
      time: supplierReturn.occurred_at,
      groupKey: getSupplierKey(rows, supplierReturn),
      locationId: supplierReturn.location_id,
    }));
  return groupRecords('overdue_credits', records);
}
