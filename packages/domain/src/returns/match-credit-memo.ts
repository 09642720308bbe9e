import { sumAmounts, sumValues } from '../primitives/money';
import { normalizeWording } from '../receipts/line-identity';
import { getCurrentProductId } from '../receipts/pair-lots';
import { listReceiptLines, sumLineAmounts } from '../receipts/receipt';
import type { Receipt } from '../rows/receipts';
import type { ReturnCredit, SupplierReturn } from '../rows/returns';
import type { RowReader } from '../rows/row-store';
import { calculateUncreditedAmount, findReturnSupplierName, listCurrentCredits } from './supplier-return';

/** The supplier's name alone does not tie a credit memo to a return. */
const MIN_LIKELY_EVIDENCE = 2;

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

/** Returns the open ones of `supplierReturns` that `memo` has not credited yet, likeliest first. */
export function matchCreditMemo(
  rows: RowReader,
  memo: Receipt,
  supplierReturns: readonly SupplierReturn[],
): ReturnMatch[] {
  const memoProductIds = listReceiptLines(rows, memo)
    .flatMap((line) => line.product_id ?? line.suggested_product_ids)
    .map((id) => getCurrentProductId(rows, id));
  const printedKeys = [memo.po_number, memo.invoice_number].flatMap((text) =>
    text ? normalizeWording(text) : [],
  );
  const vendorKey = getFirstWordKey(memo.vendor_text);
  const amount = calculateMemoAmount(rows, memo);

  function countEvidence(supplierReturn: SupplierReturn): number {
    const { lines, return_number } = supplierReturn;
    const strongSigns = [
      lines.some((line) => memoProductIds.includes(getCurrentProductId(rows, line.product_id))),
      printedKeys.includes(normalizeWording(return_number ?? '')),
      amount > 0 && amount === calculateUncreditedAmount(supplierReturn),
    ];
    const hasVendor =
      vendorKey !== '' && vendorKey === getFirstWordKey(findReturnSupplierName(rows, supplierReturn));
    return strongSigns.filter(Boolean).length * MIN_LIKELY_EVIDENCE + Number(hasVendor);
  }

  return supplierReturns
    .filter((each) => each.settled_at === null && listMemoCredits(each, memo).length === 0)
    .map((supplierReturn) => ({ supplierReturn, evidence: countEvidence(supplierReturn) }))
    .sort((left, right) => right.evidence - left.evidence)
    .map(({ supplierReturn, evidence }) => ({ supplierReturn, isLikely: evidence >= MIN_LIKELY_EVIDENCE }));
}
