import type { CountQuestion } from '@fti/domain/ledger/count-questions';
import { formatQuantity } from '@fti/domain/primitives/quantity';
import { joinDetails } from '@fti/domain/primitives/text';
import { formatDateTime, type Timestamp } from '@fti/domain/primitives/time';
import type { CountReference } from '@fti/domain/rows/counts';
import { describeLocation, describeProduct } from '@fti/domain/rows/descriptions';
import type { RowReader } from '@fti/domain/rows/row-store';
import type { Movement } from '@fti/domain/rows/stock';
import { useAtomValue } from 'jotai';
import { DateTime } from 'luxon';
import { Fragment, useState, type ReactNode } from 'react';
import { useSnapshot } from '@/data/hooks/use-client';
import { useNow } from '@/data/hooks/use-now';
import { countPromptAtom, type CountPrompt } from '@/data/hooks/use-submit-command';
import { getMemberName } from '@/data/queries/members';
import { toMovementEntry } from '@/data/queries/movements';
import type { Snapshot } from '@/data/replica/snapshot';
import { Button } from '@/ui/button';
import { Column } from '@/ui/layout';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { describeMovedQuantity, describeMovement } from './movement-descriptions';

function describeCount(countedAt: Timestamp, now: Timestamp): string {
  const day = DateTime.fromISO(countedAt, { locale: 'en' }).startOf('day');
  const ageInDays = DateTime.fromISO(now).diff(day, 'days').days;
  if (ageInDays < 1) return "today's count";
  return ageInDays < 7 ? `${day.toFormat('cccc')}'s count` : `the count of ${day.toFormat('LLL d')}`;
}

/** For example "It found 2 fewer of 1/2 in. PEX elbow than expected.". */
function describeFinding(rows: RowReader, { productId, qtyDelta, variance }: CountQuestion): string {
  const productName = describeProduct(rows, productId);
  if (variance === undefined) {
    return `Yes if ${formatQuantity(Math.abs(qtyDelta))} × ${productName} had already ${qtyDelta > 0 ? 'reached' : 'left'} the shelf when it was counted.`;
  }
  return `It found ${formatQuantity(Math.abs(variance))} ${variance > 0 ? 'more' : 'fewer'} of ${productName} than expected.`;
}

function describeCountedBin(rows: RowReader, { bin_id, counted_at }: CountReference): string {
  const bin = rows.getRow('bins', bin_id);
  return joinDetails(
    bin && describeLocation(rows, bin.location_id),
    bin && `Shelf ${bin.code}`,
    formatDateTime(counted_at),
  );
}

/** For example "Yes only if they were put on shelf D3, not A1.". */
function describeOtherShelf(rows: RowReader, { count, binId, qtyDelta }: CountQuestion): string {
  const [countedCode, code] = [count.bin_id, binId].map((id) => rows.getRow('bins', id)?.code);
  return `Yes only if they were ${qtyDelta > 0 ? 'put on' : 'taken from'} shelf ${countedCode}, not ${code}.`;
}

/** For example "Issued to Unit 4B · −3 · Sam Ortiz · Mar 4, 2:10 PM". */
function describeRecord(
  snapshot: Snapshot,
  movement: Movement,
  { productId, qtyDelta }: CountQuestion,
): string {
  return joinDetails(
    describeMovement(snapshot, toMovementEntry(snapshot, movement)),
    describeMovedQuantity(snapshot, { product_id: productId, qty_delta: qtyDelta }),
    getMemberName(snapshot, movement.member_id),
    formatDateTime(movement.occurred_at),
  );
}

/** The parts of one form usually moved together, so several questions start as one. */
function PromptSheet({ questions, submitAnswers, cancel }: CountPrompt): ReactNode {
  const snapshot = useSnapshot();
  const now = useNow();
  /** The answers so far, once the user answers for each part. */
  const [answers, setAnswers] = useState<boolean[]>();
  const shownQuestions = answers ? questions.slice(answers.length, answers.length + 1) : questions;
  const isPlural = shownQuestions.length > 1;
  const [countName, otherCountName] = new Set(
    shownQuestions.map(({ count }) => describeCount(count.counted_at, now)),
  );

  function handleAnswer(isYes: boolean): void {
    const allAnswers = [...(answers ?? []), ...shownQuestions.map(() => isYes)];
    if (allAnswers.length < questions.length) setAnswers(allAnswers);
    else submitAnswers(questions.filter((_question, index) => allAnswers[index]));
  }

  // The key gives each question buttons of its own, so that a double tap cannot answer two.
  const footer = (
    <Fragment key={answers?.length}>
      {isPlural && <Button label="Answer for each part" variant="plain" onPress={() => setAnswers([])} />}
      <Button
        label={isPlural ? 'Yes, they were' : 'Yes, it was'}
        variant="secondary"
        onPress={() => handleAnswer(true)}
      />
      <Button
        label={isPlural ? 'No, they came after' : 'No, it came after'}
        variant="secondary"
        onPress={() => handleAnswer(false)}
      />
    </Fragment>
  );
  return (
    <Sheet
      title={`${isPlural ? 'Were these' : 'Was this'} already in ${otherCountName ? 'their counts' : countName}?`}
      onClose={cancel}
      footer={footer}
    >
      {shownQuestions.map((question) => (
        <Column key={question.binId}>
          {question.recordedMovements && (
            <Text>{describeRecord(snapshot, question.recordedMovements[0], question)}</Text>
          )}
          <Text variant="label">{describeFinding(snapshot, question)}</Text>
          <Text variant="detail" color="muted">
            {describeCountedBin(snapshot, question.count)}
          </Text>
          {question.isOtherShelf && <Text>{describeOtherShelf(snapshot, question)}</Text>}
        </Column>
      ))}
      <Text color="muted">Yes records it as before the count, so the stock does not move a second time.</Text>
    </Sheet>
  );
}

/** Asks the count questions of whichever form is being submitted. */
export function CountQuestionSheet(): ReactNode {
  const prompt = useAtomValue(countPromptAtom);
  return prompt && <PromptSheet key={JSON.stringify(prompt.questions)} {...prompt} />;
}
