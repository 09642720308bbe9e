import type { CommandContext } from '../../decision/context';
import type { CommandDefinition } from '../../decision/definition';
import { Rejection } from '../../decision/rejection';
import { trimToNull } from '../../primitives/text';
import {
  findReturnSupplierName,
  findSupplierName,
  putReturn,
  requireReturn,
  type ReturnSupplier,
} from '../../returns/supplier-return';
import type { SupplierReturn } from '../../rows/returns';
import type { RowReader } from '../../rows/row-store';

/** Where a return went. */
export interface ReturnDetails {
  supplier_id: string | null;
  /** Names a store that is not one of the suppliers. It is ignored when `supplier_id` is set. */
  supplier_name?: string | null;
  return_number?: string | null;
}

/** An archived supplier is accepted, because the parts may have gone back before it was archived. */
export function requireReturnDetails(
  { rows }: CommandContext,
  { supplier_id, supplier_name, return_number }: ReturnDetails,
): ReturnSupplier & Pick<SupplierReturn, 'return_number'> {
  if (supplier_id !== null && !findSupplierName(rows, supplier_id))
    throw new Rejection('not_found', 'That supplier was not found');
  return {
    supplier_id,
    supplier_name: supplier_id === null ? trimToNull(supplier_name) : null,
    return_number: trimToNull(return_number),
  };
}

/** For example "Ferguson" or "the supplier". */
export function describeReturnSupplier(rows: RowReader, details: ReturnDetails | undefined): string {
  return (details && findReturnSupplierName(rows, details)) ?? 'the supplier';
}

/** For example "the return to Ferguson". */
export function describeReturn(rows: RowReader, returnId: string): string {
  return `the return to ${describeReturnSupplier(rows, rows.getRow('supplier_returns', returnId))}`;
}

/** Replaces the supplier and the return number, which are often known only later. */
export const updateReturn: CommandDefinition<ReturnDetails & { return_id: string }> = {
  access: 'manager',
  needsConnection: true,

  decide(command, context) {
    const supplierReturn = requireReturn(context, command.return_id);
    putReturn(context, { ...supplierReturn, ...requireReturnDetails(context, command) });
  },

  describe: ({ return_id }, rows) => `Edit ${describeReturn(rows, return_id)}`,
};
