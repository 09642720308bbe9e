import type { CommandBody } from '@fti/domain/commands/registry';
import { describeReturnSupplier } from '@fti/domain/commands/returns/return-details';
import type { ReturnToSupplierPayload } from '@fti/domain/commands/returns/return-to-supplier';
import { findProductSupplier } from '@fti/domain/orders/product-suppliers';
import { trimToNull } from '@fti/domain/primitives/text';
import type { Timestamp } from '@fti/domain/primitives/time';
import { findSupplierName, type ReturnSupplier } from '@fti/domain/returns/supplier-return';
import { describeLocation } from '@fti/domain/rows/descriptions';
import type { RowReader } from '@fti/domain/rows/row-store';
import { reopenLines, type Dated } from '@/shared/stock/reopen-lines';
import { listFieldEntries } from '@/shared/stock/stock-descriptions';
import {
  describeStockLine,
  describeTotalQuantity,
  resolveStockLines,
  toBinLines,
  validateStockOnHand,
  type ResolvedStockLine,
  type StockLine,
} from '@/shared/stock/stock-lines';

export interface ReturnValues {
  locationId: string;
  source: 'stock' | 'warranty';
  lines: StockLine[];
  /** Null until the user chooses. `getSupplier` then suggests one. */
  supplier: ReturnSupplier | null;
  returnNumber: string;
  note: string;
  /** The time of the rejected return that this one replaces. */
  backdatedTo: Timestamp | null;
}

export function createReturnValues(
  rows: RowReader,
  defaultLocationId: string,
  rejected: Dated<ReturnToSupplierPayload> | undefined,
): ReturnValues {
  const reopened = rejected && reopenLines(rows, rejected);
  return {
    locationId: reopened?.locationId ?? defaultLocationId,
    source: 'stock',
    lines: reopened?.lines.map(({ line }) => line) ?? [],
    supplier: rejected
      ? { supplier_id: rejected.supplier_id, supplier_name: rejected.supplier_name ?? null }
      : null,
    returnNumber: rejected?.return_number ?? '',
    note: rejected?.note ?? '',
    backdatedTo: rejected?.occurred_at ?? null,
  };
}

/** Returns the user's choice, or else the supplier from which all of the parts are bought. */
export function getSupplier(rows: RowReader, { supplier, lines }: ReturnValues): ReturnSupplier {
  if (supplier) return supplier;
  const [firstId, ...otherIds] = lines.map(
    ({ productId }) => findProductSupplier(rows, productId)?.supplier_id,
  );
  const usualSupplier = firstId && otherIds.every((id) => id === firstId) && findSupplierName(rows, firstId);
  return {
    supplier_id: usualSupplier && !usualSupplier.archived ? usualSupplier.id : null,
    supplier_name: null,
  };
}

export function resolveReturnLines(rows: RowReader, values: ReturnValues): ResolvedStockLine[] {
  return resolveStockLines(rows, values.locationId, values.lines, values.backdatedTo);
}

/** Returns why the return cannot be confirmed yet, or undefined. */
export function validateReturn(rows: RowReader, values: ReturnValues): string | undefined {
  const lines = resolveReturnLines(rows, values);
  if (lines.length === 0) return 'Add a part to return';
  return values.source === 'stock' ? validateStockOnHand(lines) : undefined;
}

export function toReturnCommand(rows: RowReader, values: ReturnValues): CommandBody {
  const lines = resolveReturnLines(rows, values);
  const { supplier_id, supplier_name } = getSupplier(rows, values);
  const details = {
    supplier_id,
    supplier_name: trimToNull(supplier_name),
    return_number: trimToNull(values.returnNumber),
    note: values.note,
  };
  if (values.source === 'stock') return { kind: 'return_to_supplier', ...details, lines: toBinLines(lines) };
  return {
    kind: 'return_under_warranty',
    ...details,
    location_id: values.locationId,
    lines: lines.map(({ product, line }) => ({ product_id: product.id, qty: line.qty })),
  };
}

/** For example "1 to Ferguson". */
export function summarizeReturn(rows: RowReader, values: ReturnValues): string {
  const { supplier_id, supplier_name } = getSupplier(rows, values);
  const supplierText = describeReturnSupplier(rows, {
    supplier_id,
    supplier_name: trimToNull(supplier_name),
  });
  return `${describeTotalQuantity(resolveReturnLines(rows, values))} to ${supplierText}`;
}

/** The other fields show only with parts, so a return without parts is blank. */
export function listReturnEntries(rows: RowReader, values: ReturnValues): string[] {
  if (values.lines.length === 0) return [];
  return [
    ...resolveReturnLines(rows, values).map(describeStockLine),
    values.source === 'stock' ? `From ${describeLocation(rows, values.locationId)}` : 'Under warranty',
    ...listFieldEntries(rows, { note: values.note }),
  ];
}
