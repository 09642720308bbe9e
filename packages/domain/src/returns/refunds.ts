import { sumAmounts, sumValues } from '../primitives/money';
import { addDuration } from '../primitives/time';
import { DUPLICATE_REASON, isReturnLine, listReceiptLines, sumLineAmounts } from '../receipts/receipt';
import type { Receipt } from '../rows/receipts';
import type { ReturnCredit, SupplierReturn } from '../rows/returns';
import type { RowOverlay } from '../rows/row-overlay';
import type { RowReader } from '../rows/row-store';
import { calculateMemoAmount, createEvidenceCounter, MIN_CERTAIN_EVIDENCE } from './match-credit-memo';
import { calculateUncreditedAmount, listCurrentCredits } from './supplier-return';

/** How long after its refund receipt was sent a return may still be recorded. */
const LATE_RETURN_DAYS = 7;

/** A credit memo, or a receipt with negative lines. */
export interface Refund {
  receipt: Receipt;
  /** What it refunds beyond the credits that name it. */
  amount: number;
}

/** Returns the credit that Spend takes `receipt` to be, once it is accepted. */
function calculateRefund(rows: RowReader, receipt: Receipt): number {
  const { document_kind, no_lines_reason } = receipt;
  if (document_kind === 'credit_memo')
    return no_lines_reason === null ? calculateMemoAmount(rows, receipt) : 0;
  if (no_lines_reason === DUPLICATE_REASON) return 0;
  return sumLineAmounts(listReceiptLines(rows, receipt).filter(isReturnLine)).abs().toNumber();
}

/** Returns those of `receipts` whose refund `credits` have not used up. */
export function listRefunds(
  rows: RowReader,
  receipts: readonly Receipt[],
  credits: readonly ReturnCredit[],
): Refund[] {
  return receipts
    .map((receipt) => {
      const namedAmount = sumAmounts(credits.filter(({ receipt_id }) => receipt_id === receipt.id));
      return { receipt, amount: sumValues([calculateRefund(rows, receipt), -namedAmount]).toNumber() };
    })
    .filter(({ amount }) => amount > 0);
}

interface UnnamedCredit {
  supplierReturn: SupplierReturn;
  credit: ReturnCredit;
}

function canPrintCredit({ uploaded_at }: Receipt, { supplierReturn, credit }: UnnamedCredit): boolean {
  return (
    addDuration(uploaded_at, { days: LATE_RETURN_DAYS }) >= supplierReturn.occurred_at &&
    uploaded_at > (credit.receipts_declined_at ?? '')
  );
}

/** Returns the credits that `receipt` may print. A return that still awaits one has the first claim. */
function matchCredits(
  rows: RowReader,
  receipt: Receipt,
  unnamedCredits: UnnamedCredit[],
  openReturns: SupplierReturn[],
): (UnnamedCredit & { receipt: Receipt; evidence: number })[] {
  const countEvidence = createEvidenceCounter(rows, receipt);
  const claims = openReturns
    .filter(({ occurred_at }) => occurred_at <= receipt.uploaded_at)
    .filter((each) => !listCurrentCredits(each).some(({ receipt_id }) => receipt_id === receipt.id))
    .map((each) => ({ id: each.id, evidence: countEvidence(each, calculateUncreditedAmount(each)) }));
  return unnamedCredits
    .filter((each) => canPrintCredit(receipt, each))
    .map((each) => ({ ...each, receipt, evidence: countEvidence(each.supplierReturn, each.credit.amount) }))
    .filter(({ evidence }) => evidence >= MIN_CERTAIN_EVIDENCE)
    .filter(({ supplierReturn, evidence }) =>
      claims.every((claim) => claim.id === supplierReturn.id || claim.evidence < evidence),
    );
}

/** Makes each credit that names no receipt name the one of `receipts` that prints it, so that Spend counts it once. */
export function linkRefunds(rows: RowOverlay, supplierReturns: SupplierReturn[], receipts: Receipt[]): void {
  const unnamedCredits = supplierReturns
    .flatMap((supplierReturn) =>
      listCurrentCredits(supplierReturn).map((credit) => ({ supplierReturn, credit })),
    )
    .filter(({ credit }) => credit.receipt_id === null);
  const openReturns = supplierReturns.filter(({ settled_at }) => settled_at === null);
  const refunds = listRefunds(rows, receipts, supplierReturns.flatMap(listCurrentCredits));
  const remainders = new Map(refunds.map(({ receipt, amount }) => [receipt.id, amount]));
  const matches = refunds
    .flatMap(({ receipt }) => matchCredits(rows, receipt, unnamedCredits, openReturns))
    .sort((left, right) => right.evidence - left.evidence);
  for (const { supplierReturn, credit, receipt } of matches) {
    const currentReturn = rows.getRow('supplier_returns', supplierReturn.id) ?? supplierReturn;
    const remainder = remainders.get(receipt.id) ?? 0;
    const isNamed = currentReturn.credits.some(({ id, receipt_id }) => id === credit.id && receipt_id);
    if (isNamed || remainder <= 0) continue;
    remainders.set(receipt.id, sumValues([remainder, -credit.amount]).toNumber());
    const credits = currentReturn.credits.map((each) =>
      each.id === credit.id ? { ...each, receipt_id: receipt.id } : each,
    );
    rows.putRow('supplier_returns', { ...currentReturn, credits });
  }
}
