import type { ReviewedLine } from '@fti/domain/commands/receipts/reviewed-line';
import { formatMoney } from '@fti/domain/primitives/money';
import { sumLineAmounts } from '@fti/domain/receipts/receipt';
import type { Receipt } from '@fti/domain/rows/receipts';
import type { ReactNode } from 'react';
import { useOrganization } from '@/data/hooks/use-client';
import { Notice } from '@/ui/notice';

/** Says whether `lines`, left-out ones included, add up to the figure printed on the receipt. */
export function SumNotice({ receipt, lines }: { receipt: Receipt; lines: ReviewedLine[] }): ReactNode {
  const { currency } = useOrganization();
  const sum = sumLineAmounts(lines);
  const title = `Lines add up to ${formatMoney(sum, currency)}`;
  const printedAmount = receipt.subtotal ?? receipt.total;
  if (receipt.document_kind === 'packing_slip' && sum.eq(0)) return null;
  if (printedAmount === null) {
    return (
      <Notice tone="neutral" title={title} message="No total was read, so check them against the photo." />
    );
  }
  const figureName = receipt.subtotal === null ? 'total' : 'subtotal';
  // A refund's tax is negative too, and it may print its figures with or without a sign.
  const difference =
    receipt.document_kind === 'credit_memo' || sum.lt(0)
      ? sum.abs().minus(Math.abs(printedAmount))
      : sum.minus(printedAmount);
  if (difference.eq(0))
    return <Notice tone="success" title={title} message={`That matches the printed ${figureName}.`} />;
  const comparison = `${formatMoney(difference.abs(), currency)} ${difference.lt(0) ? 'less' : 'more'}`;
  const mayBeTax = receipt.subtotal === null && difference.lt(0);
  const advice = mayBeTax ? 'Unless that is tax, check the photo.' : 'Check them against the photo.';
  return (
    <Notice
      tone="warning"
      title={title}
      message={`That is ${comparison} than the printed ${figureName} of ${formatMoney(printedAmount, currency)}. ${advice}`}
    />
  );
}
