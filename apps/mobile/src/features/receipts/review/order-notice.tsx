import type { OrderAnswer } from '@fti/domain/commands/receipts/order-check';
import type { OrderPortion } from '@fti/domain/receipts/match-orders';
import type { ReactNode } from 'react';
import { useSnapshot } from '@/data/hooks/use-client';
import { describeLots } from '@/shared/stock/lot-descriptions';
import { Choice, type ChoiceOption } from '@/ui/choice';
import { Notice } from '@/ui/notice';
import { describeSentOrder } from '../receipt-text';
import type { ReviewQuestions } from './review-questions';

const PORTION_LABELS: Record<OrderPortion, string> = {
  delivered: 'Yes, the parts already received',
  outstanding: 'Yes, the parts still to come',
};

const ANSWER_EFFECTS: Record<OrderAnswer['answer'], string> = {
  delivered: 'What was already received is not added again.',
  outstanding: 'Accepting receives them on the order.',
  separate: 'The order stays as it is.',
};

interface OrderNoticeProps {
  question: ReviewQuestions['orders'][number];
  onAnswer: (answer: OrderAnswer) => void;
}

export function OrderNotice({ question, onAnswer }: OrderNoticeProps): ReactNode {
  const snapshot = useSnapshot();
  const { order, pairs, portions, receivedQuantity } = question;
  const givenAnswer = question.answer?.answer ?? null;
  // A yes stays a yes when a delivery has since left it one meaning.
  const answer =
    givenAnswer === null || givenAnswer === 'separate' || portions.includes(givenAnswer)
      ? givenAnswer
      : (portions[0] ?? null);
  const options: ChoiceOption<OrderAnswer['answer']>[] = [
    ...portions.map((value) => ({
      value,
      label: portions.length === 1 ? 'Yes, it is for that order' : PORTION_LABELS[value],
    })),
    { value: 'separate', label: 'No, a separate purchase' },
  ];
  const stateText = portions.includes('delivered')
    ? 'It has had a delivery.'
    : 'They have not been received yet.';
  return (
    <Notice
      tone={answer ? 'neutral' : 'warning'}
      title="Is this receipt for an order?"
      message={`${describeSentOrder(order)}, also has ${describeLots(snapshot, pairs)}. ${answer ? ANSWER_EFFECTS[answer] : stateText}`}
    >
      <Choice
        label={`Is it for ${describeSentOrder(order)}?`}
        layout="wrappingSegments"
        options={options}
        value={answer}
        onChange={(value) =>
          onAnswer({ order_id: order.id, answer: value, seen_received_qty: receivedQuantity })
        }
      />
    </Notice>
  );
}
