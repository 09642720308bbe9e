import type { CommandContext } from '../decision/context';
import { findAccessibleRow } from '../decision/guards';
import { Rejection } from '../decision/rejection';
import type { Receipt } from '../rows/receipts';

/** An unknown receipt and one of an unassigned location get the same rejection. */
export function requireReceipt(context: CommandContext, receiptId: string): Receipt {
  const receipt = findAccessibleRow(context, 'receipts', receiptId);
  if (!receipt) {
    throw new Rejection('location_unavailable', 'That receipt is not in a location assigned to you');
  }
  return receipt;
}
