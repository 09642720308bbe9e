import { describeProduct } from '@fti/domain/commands/descriptions';
import { explainsLastCount } from '@fti/domain/ledger/already-counted';
import { formatQuantity } from '@fti/domain/quantity';
import type { Bin } from '@fti/domain/rows/stock';
import type { Timestamp } from '@fti/domain/time';
import { DateTime } from 'luxon';
import { useState, type ReactNode } from 'react';
import { useClient, useSnapshot } from '@/data/hooks/use-client';
import { Choice, type ChoiceOption } from '@/ui/choice';
import { Notice } from '@/ui/notice';

type Answer = 'yes' | 'no';

const ANSWER_OPTIONS: ChoiceOption<Answer>[] = [
  { value: 'yes', label: 'Yes, it was' },
  { value: 'no', label: 'No, it came after' },
];

export interface StockChange {
  /** Undefined for a bin that does not exist yet. */
  bin: Bin | undefined;
  qtyDelta: number;
}

interface CountQuestion {
  countLineId: string;
  title: string;
  message: string;
  answer: Answer | null;
  setAnswer: (answer: Answer) => void;
}

export interface CountQuestionState {
  questions: CountQuestion[];
  /** The command's `already_counted_line_ids`. */
  alreadyCountedLineIds: string[];
  /** The primary button's blocked reason, until every question is answered. */
  blockedReason: string | undefined;
}

function describeCount(countedAt: Timestamp, now: Date): string {
  const day = DateTime.fromISO(countedAt, { locale: 'en' }).startOf('day');
  const ageInDays = DateTime.fromJSDate(now).diff(day, 'days').days;
  if (ageInDays < 1) return "today's count";
  return ageInDays < 7 ? `${day.toFormat('cccc')}'s count` : `the count of ${day.toFormat('LLL d')}`;
}

/** Asks "Was this already in Tuesday's count?" for each change that would explain a bin's last variance. */
export function useCountQuestions(changes: StockChange[]): CountQuestionState {
  const snapshot = useSnapshot();
  const { clock } = useClient().platform;
  const [answers, setAnswers] = useState<Record<string, Answer>>({});
  const questions = new Map<string, CountQuestion>();
  for (const { bin, qtyDelta } of changes) {
    if (!bin?.last_count_line_id || !bin.last_counted_at || !explainsLastCount(bin, qtyDelta)) continue;
    const { last_count_line_id: countLineId, last_count_variance: variance } = bin;
    questions.set(countLineId, {
      countLineId,
      title: `Was this already in ${describeCount(bin.last_counted_at, clock.now())}?`,
      message: `That count found ${formatQuantity(Math.abs(variance))} ${variance > 0 ? 'more' : 'fewer'} of ${describeProduct(snapshot, bin.product_id)} than expected. Yes explains the difference instead of moving the stock again.`,
      answer: answers[countLineId] ?? null,
      setAnswer: (answer) => setAnswers({ ...answers, [countLineId]: answer }),
    });
  }
  const countLineIds = Array.from(questions.keys());
  return {
    questions: Array.from(questions.values()),
    alreadyCountedLineIds: countLineIds.filter((id) => answers[id] === 'yes'),
    blockedReason: countLineIds.every((id) => answers[id]) ? undefined : 'Answer the count question above',
  };
}

export function CountQuestions({ questions }: Pick<CountQuestionState, 'questions'>): ReactNode {
  return questions.map(({ countLineId, title, message, answer, setAnswer }) => (
    <Notice key={countLineId} tone="warning" title={title} message={message}>
      <Choice label={title} options={ANSWER_OPTIONS} value={answer} onChange={setAnswer} />
    </Notice>
  ));
}
