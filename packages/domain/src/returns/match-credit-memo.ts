import { calculateAmount, sumAmounts, sumValues } from '../primitives/money';
import { normalizeWording } from '../receipts/line-identity';
import { getCurrentProductId } from '../receipts/pair-lots';
import { isReturnLine, listReceiptLines, sumLineAmounts } from '../receipts/receipt';
import type { Receipt } from '../rows/receipts';
import type { ReturnCredit, SupplierReturn } from '../rows/returns';
import type { RowReader } from '../rows/row-store';
import { calculateUncreditedAmount, findReturnSupplierName, listCurrentCredits } from './supplier-return';

/** The supplier's name alone does not tie a credit memo to a return. */
const MIN_LIKELY_EVIDENCE = 2;
/** Two signs tie them without a question. */
export const MIN_CERTAIN_EVIDENCE = 3;

export interface ReturnMatch {
  supplierReturn: SupplierReturn;
  /** Whether they share a part, the return's number or the amount. */
  isLikely: boolean;
}

export function listMemoCredits(supplierReturn: SupplierReturn, memo: Receipt): ReturnCredit[] {
  return listCurrentCredits(supplierReturn).filter(({ receipt_id }) => receipt_id === memo.id);
}

/** Returns what `memo` credits: its lines without their tax, or its total when a fee makes that less. */
export function calculateMemoAmount(rows: RowReader, memo: Receipt): number {
  const amounts = [sumLineAmounts(listReceiptLines(rows, memo)).toNumber(), memo.total ?? 0].map(Math.abs);
  const printedAmounts = amounts.filter((amount) => amount > 0);
  return printedAmounts.length === 0 ? 0 : Math.min(...printedAmounts);
}

/** Returns the part of `memo` that none of `supplierReturns` has been credited with. */
export function calculateUnappliedAmount(
  rows: RowReader,
  memo: Receipt,
  supplierReturns: readonly SupplierReturn[],
): number {
  const appliedAmount = sumAmounts(supplierReturns.flatMap((each) => listMemoCredits(each, memo)));
  return Math.max(sumValues([calculateMemoAmount(rows, memo), -appliedAmount]).toNumber(), 0);
}

function getFirstWordKey(text: string | null | undefined): string {
  return normalizeWording(text?.replace(/^the\s+/i, '').split(' ')[0] ?? '');
}

/**
 * Returns a function that counts what speaks for `memo`, which may also be a refund receipt, crediting `amount` to a
 * return: a shared part, the return's number, the amount and the supplier.
 */
export function createEvidenceCounter(
  rows: RowReader,
  memo: Receipt,
): (supplierReturn: SupplierReturn, amount: number) => number {
  const memoLines = listReceiptLines(rows, memo).filter(
    (line) => memo.document_kind === 'credit_memo' || isReturnLine(line),
  );
  const memoProductIds = memoLines
    .flatMap((line) => line.product_id ?? line.suggested_product_ids)
    .map((id) => getCurrentProductId(rows, id));
  const printedKeys = [memo.po_number, memo.invoice_number].flatMap((text) =>
    text ? normalizeWording(text) : [],
  );
  const printedAmounts = [
    memo.total ?? 0,
    sumLineAmounts(memoLines).toNumber(),
    ...memoLines.map(({ qty, unit_cost }) => calculateAmount(qty, unit_cost)),
  ].map(Math.abs);
  const vendorKey = getFirstWordKey(memo.vendor_text);
  return (supplierReturn, amount) => {
    const { lines, return_number } = supplierReturn;
    const strongSigns = [
      lines.some((line) => memoProductIds.includes(getCurrentProductId(rows, line.product_id))),
      printedKeys.includes(normalizeWording(return_number ?? '')),
      amount > 0 && printedAmounts.includes(amount),
    ];
    const supplierKey = getFirstWordKey(findReturnSupplierName(rows, supplierReturn));
    // A name that is missing contradicts nothing.
    const canBeSameSupplier = vendorKey === supplierKey || vendorKey === '' || supplierKey === '';
    return strongSigns.filter(Boolean).length * MIN_LIKELY_EVIDENCE + Number(canBeSameSupplier);
  };
}

/** Returns the open ones of `supplierReturns` that `memo` has not credited yet, likeliest first. */
export function matchCreditMemo(
  rows: RowReader,
  memo: Receipt,
  supplierReturns: readonly SupplierReturn[],
): ReturnMatch[] {
  const countEvidence = createEvidenceCounter(rows, memo);
  return supplierReturns
    .filter((each) => each.settled_at === null && listMemoCredits(each, memo).length === 0)
    .map((each) => ({ supplierReturn: each, evidence: countEvidence(each, calculateUncreditedAmount(each)) }))
    .sort((left, right) => right.evidence - left.evidence)
    .map(({ supplierReturn, evidence }) => ({ supplierReturn, isLikely: evidence >= MIN_LIKELY_EVIDENCE }));
}
