import { formatCount, joinDetails } from '@fti/domain/primitives/text';
import { formatDate } from '@fti/domain/primitives/time';
import type { SupplierOrderMatch } from '@fti/domain/receipts/match-supplier-orders';
import { getDocumentName } from '@fti/domain/receipts/receipt';
import { describeLocation } from '@fti/domain/rows/descriptions';
import type { DocumentKind, Receipt } from '@fti/domain/rows/receipts';
import type { RowReader } from '@fti/domain/rows/row-store';
import type { ReactNode } from 'react';
import { useSnapshot } from '@/data/hooks/use-client';
import type { DraftForm } from '@/data/hooks/use-draft-form';
import { CheckboxRow } from '@/ui/checkbox-row';
import { Choice } from '@/ui/choice';
import { Notice } from '@/ui/notice';
import { RowGroup } from '@/ui/panel';
import { describeSentOrder } from '../receipt-text';
import { matchLinesToOrder } from './document-values';
import type { ReviewValues } from './review-values';
import { NO_ORDER, type SupplierOrderQuestion } from './supplier-order-question';

const YES_EFFECTS: Partial<Record<DocumentKind, string>> = {
  invoice: 'It adds no stock, and is checked against what was received.',
  packing_slip: 'Its quantities fill in Receive.',
  credit_memo: 'It is kept with that order.',
};

function describeLocations(rows: RowReader, { orders }: SupplierOrderMatch): string | undefined {
  const [order, secondOrder] = orders;
  return secondOrder
    ? formatCount(orders.length, 'location')
    : order && describeLocation(rows, order.location_id);
}

/** For example "It has the number of PO 77, sent Jan 8, 2027, for Van 1." */
function describeMatches(
  rows: RowReader,
  receipt: Receipt,
  [match, secondMatch]: SupplierOrderMatch[],
): string {
  if (!match || secondMatch) return 'Several orders have its parts.';
  const [order] = match.orders;
  if (!order) return `It has the number of an order${receipt.po_number ? `, ${receipt.po_number}` : ''}.`;
  const orderText = `${describeSentOrder(order)}, for ${describeLocations(rows, match)}`;
  return `It has the ${match.isPrinted ? 'number' : 'parts'} of ${orderText}.`;
}

function describeEffect(documentKind: DocumentKind, { answer, hasGoods }: SupplierOrderQuestion): string {
  if (answer === null) return '';
  if (hasGoods) return 'Accepting receives them on the order.';
  return answer === NO_ORDER ? 'The order stays as it is.' : (YES_EFFECTS[documentKind] ?? '');
}

interface SupplierOrderNoticeProps extends Pick<DraftForm<ReviewValues>, 'values' | 'setValue'> {
  receipt: Receipt;
  question: SupplierOrderQuestion;
}

export function SupplierOrderNotice({
  receipt,
  question,
  values,
  setValue,
}: SupplierOrderNoticeProps): ReactNode {
  const snapshot = useSnapshot();
  const { matches, answer } = question;
  const title = `Is this ${getDocumentName(values.documentKind)} for an order?`;
  const yesOptions = matches.map((match) => {
    const [order] = match.orders;
    const detail = joinDetails(
      describeLocations(snapshot, match),
      order?.sent_at && formatDate(order.sent_at),
    );
    return matches.length === 1
      ? { value: match.id, label: 'Yes, it is for that order' }
      : { value: match.id, label: `Yes, ${order?.reference ?? 'that order'}`, detail };
  });
  const noLabel = values.documentKind === 'credit_memo' ? 'No' : 'No, a separate purchase';

  function answerQuestion(newAnswer: string): void {
    setValue('supplierOrderAnswer', newAnswer);
    // The server has already matched the lines to an order whose number is printed.
    if (answer === null && newAnswer !== NO_ORDER && !receipt.printed_order)
      setValue('lines', (lines) => matchLinesToOrder(snapshot, lines, newAnswer));
  }

  return (
    <Notice
      tone={answer ? 'neutral' : 'warning'}
      title={title}
      message={`${describeMatches(snapshot, receipt, matches)} ${describeEffect(values.documentKind, question)}`.trim()}
    >
      <Choice
        label={title}
        layout="wrappingSegments"
        options={[...yesOptions, { value: NO_ORDER, label: noLabel }]}
        value={answer}
        onChange={answerQuestion}
      />
      {question.canHaveGoods && (
        <RowGroup>
          <CheckboxRow
            title="The parts came with it"
            subtitle="Receive them now"
            isChecked={question.hasGoods}
            onChange={(hasGoods) => setValue('hasGoods', hasGoods)}
          />
        </RowGroup>
      )}
    </Notice>
  );
}
