import { explainsLastCount } from '@fti/domain/ledger/already-counted';
import { formatQuantity } from '@fti/domain/primitives/quantity';
import type { Timestamp } from '@fti/domain/primitives/time';
import { describeProduct } from '@fti/domain/rows/descriptions';
import type { Bin } from '@fti/domain/rows/stock';
import { DateTime } from 'luxon';
import { useState, type ReactNode } from 'react';
import { useClient, useSnapshot } from '@/data/hooks/use-client';
import { Button } from '@/ui/button';
import { Choice, type ChoiceOption } from '@/ui/choice';
import { Notice } from '@/ui/notice';

type Answer = 'yes' | 'no';

const ANSWER_OPTIONS: ChoiceOption<Answer>[] = [
  { value: 'yes', label: 'Yes, it was' },
  { value: 'no', label: 'No, it came after' },
];
const COMBINED_ANSWER_OPTIONS: ChoiceOption<Answer>[] = [
  { value: 'yes', label: 'Yes, they were' },
  { value: 'no', label: 'No, they came after' },
];
const YES_EXPLANATION = 'Yes explains the difference instead of moving the stock again.';

export interface StockChange {
  /** Undefined for a bin that does not exist yet. */
  bin: Bin | undefined;
  qtyDelta: number;
}

interface CountQuestion {
  countLineId: string;
  /** For example "Tuesday's count". */
  countName: string;
  /** For example "2 more of 1/2 in. PEX elbow". */
  varianceText: string;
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
      countName: describeCount(bin.last_counted_at, clock.now()),
      varianceText: `${formatQuantity(Math.abs(variance))} ${variance > 0 ? 'more' : 'fewer'} of ${describeProduct(snapshot, bin.product_id)}`,
      answer: answers[countLineId] ?? null,
      setAnswer: (answer) => setAnswers((current) => ({ ...current, [countLineId]: answer })),
    });
  }
  const countLineIds = Array.from(questions.keys());
  return {
    questions: Array.from(questions.values()),
    alreadyCountedLineIds: countLineIds.filter((id) => answers[id] === 'yes'),
    blockedReason: countLineIds.every((id) => answers[id]) ? undefined : 'Answer the count question above',
  };
}

function SingleQuestion({ countName, varianceText, answer, setAnswer }: CountQuestion): ReactNode {
  const title = `Was this already in ${countName}?`;
  return (
    <Notice
      tone="warning"
      title={title}
      message={`That count found ${varianceText} than expected. ${YES_EXPLANATION}`}
    >
      <Choice label={title} options={ANSWER_OPTIONS} value={answer} onChange={setAnswer} />
    </Notice>
  );
}

/** Returns the value that all of `values` equal, or null. */
function getCommonValue<Value>(values: Value[]): Value | null {
  return new Set(values).size === 1 ? (values[0] ?? null) : null;
}

function CombinedQuestion({
  questions,
  onSplit,
}: {
  questions: CountQuestion[];
  onSplit: () => void;
}): ReactNode {
  const countName = getCommonValue(questions.map((question) => question.countName));
  const title = `Were these already in ${countName ?? 'their last counts'}?`;
  const varianceLines = questions.map(({ varianceText }) => `• ${varianceText}`);
  return (
    <Notice
      tone="warning"
      title={title}
      message={['Counting found:', ...varianceLines, YES_EXPLANATION].join('\n')}
    >
      <Choice
        label={title}
        options={COMBINED_ANSWER_OPTIONS}
        value={getCommonValue(questions.map((question) => question.answer))}
        onChange={(answer) => questions.forEach((question) => question.setAnswer(answer))}
      />
      <Button label="Answer for each part" variant="plain" shape="compact" onPress={onSplit} />
    </Notice>
  );
}

/** The parts of one form usually moved together, so several questions start as one. */
export function CountQuestions({ questions }: Pick<CountQuestionState, 'questions'>): ReactNode {
  const [isSplit, setIsSplit] = useState(false);
  if (questions.length > 1 && !isSplit)
    return <CombinedQuestion questions={questions} onSplit={() => setIsSplit(true)} />;
  return questions.map((question) => <SingleQuestion key={question.countLineId} {...question} />);
}
