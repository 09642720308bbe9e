import type { CommandContext } from '../../decision/context';
import type { CommandDefinition } from '../../decision/definition';
import { requireValid } from '../../decision/guards';
import { Rejection } from '../../decision/rejection';
import { validateAmount } from '../../primitives/money';
import { requireReceipt } from '../../receipts/receipt-guard';
import {
  calculateCreditedAmount,
  listCurrentCredits,
  putReturn,
  requireCreditableReturn,
} from '../../returns/supplier-return';
import type { ReturnCredit, SupplierReturn } from '../../rows/returns';
import { describeReturn } from './return-details';

export const MAX_CREDITS_PER_RETURN = 100;

export interface CreditReturnPayload {
  return_id: string;
  /** It may exceed the return's value. It is 0 only to close a return without a credit. */
  amount: number;
  /**
   * The credit memo or refund receipt that prints this credit. Spend then counts the two once. Null says that none in
   * the app does. When absent, `linkRefunds` looks for it.
   */
  receipt_id?: string | null;
  /** Whether no more credit will come. Otherwise a remainder stays owed. */
  is_final?: boolean;
  /** The credited amount that the manager saw. When given, the command fails if it has changed. */
  seen_credited_amount?: number;
}

/** Rejects when somebody has changed the credits of `supplierReturn` since the manager saw `seenAmount`. */
export function requireSeenCredits(supplierReturn: SupplierReturn, seenAmount: number | undefined): void {
  if (seenAmount !== undefined && seenAmount !== calculateCreditedAmount(supplierReturn))
    throw new Rejection('conflict', 'Somebody has just changed the credit for this return. Check it again.');
}

function appendCredit(
  { clientId, actor }: CommandContext,
  credits: ReturnCredit[],
  credit: Pick<ReturnCredit, 'amount' | 'receipt_id' | 'receipts_declined_at' | 'credited_at'>,
): ReturnCredit[] {
  if (credits.length >= MAX_CREDITS_PER_RETURN)
    throw new Rejection('invalid', `A return can have at most ${MAX_CREDITS_PER_RETURN} credits`);
  return [...credits, { ...credit, id: clientId, member_id: actor.memberId, replaced_by: null }];
}

export const creditReturn: CommandDefinition<CreditReturnPayload> = {
  access: 'manager',
  needsConnection: true,

  decide(command, context) {
    const { return_id, amount, receipt_id = null, is_final = false, seen_credited_amount } = command;
    const { actor, occurredAt } = context;
    const supplierReturn = requireCreditableReturn(context, return_id);
    requireValid(validateAmount(amount));
    if (amount === 0 && !is_final) throw new Rejection('invalid', 'Enter the amount credited');
    requireSeenCredits(supplierReturn, seen_credited_amount);
    if (supplierReturn.settled_at !== null) throw new Rejection('conflict', 'This return is already closed');
    if (receipt_id !== null) {
      requireReceipt(context, receipt_id);
      if (listCurrentCredits(supplierReturn).some((credit) => credit.receipt_id === receipt_id))
        throw new Rejection('conflict', 'That receipt has already been credited to this return');
    }
    const { credits } = supplierReturn;
    const receipts_declined_at = command.receipt_id === null ? context.receivedAt : undefined;
    putReturn(context, {
      ...supplierReturn,
      credits:
        amount === 0
          ? credits
          : appendCredit(context, credits, {
              amount,
              receipt_id,
              receipts_declined_at,
              credited_at: occurredAt,
            }),
      closure: is_final ? { member_id: actor.memberId, closed_at: occurredAt, loss_movement_ids: [] } : null,
    });
  },

  describe: ({ return_id }, rows) => `Record a credit for ${describeReturn(rows, return_id)}`,
};

export interface CorrectReturnCreditPayload {
  return_id: string;
  credit_id: string;
  /** 0 removes the credit. */
  amount: number;
  /** Defaults to the receipt that the credit names. */
  receipt_id?: string | null;
}

/** Replaces a mistyped credit, on that credit's own day. The return keeps both. */
export const correctReturnCredit: CommandDefinition<CorrectReturnCreditPayload> = {
  access: 'manager',
  needsConnection: true,

  decide(command, context) {
    const { amount } = command;
    const supplierReturn = requireCreditableReturn(context, command.return_id);
    requireValid(validateAmount(amount));
    const original = listCurrentCredits(supplierReturn).find(({ id }) => id === command.credit_id);
    if (!original) throw new Rejection('conflict', 'That credit has already been corrected');
    const { receipt_id = original.receipt_id } = command;
    if (receipt_id !== null) requireReceipt(context, receipt_id);
    const credits = supplierReturn.credits.map((credit) =>
      credit === original ? { ...credit, replaced_by: context.clientId } : credit,
    );
    const isUnlinked = receipt_id === null && original.receipt_id !== null;
    const receipts_declined_at = isUnlinked ? context.receivedAt : original.receipts_declined_at;
    putReturn(context, {
      ...supplierReturn,
      credits: appendCredit(context, credits, { ...original, amount, receipt_id, receipts_declined_at }),
      // The manager closed it for the mistyped amount, so a larger remainder is owed again.
      closure: amount < original.amount ? null : supplierReturn.closure,
    });
  },

  describe: ({ return_id }, rows) => `Correct a credit for ${describeReturn(rows, return_id)}`,
};
