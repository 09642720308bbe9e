import { calculateUnitCost, formatUnitCost } from '@fti/domain/primitives/money';
import { parseDecimal } from '@fti/domain/primitives/quantity';
import { formatCount } from '@fti/domain/primitives/text';
import { UNIT_FACTOR_RANGE, type QuestionList, type UnitQuestion } from '@fti/domain/wire/import-questions';
import { useState, type ReactNode } from 'react';
import { useOrganization } from '@/data/hooks/use-client';
import { Button } from '@/ui/button';
import { Sheet } from '@/ui/sheet';
import { TextField } from '@/ui/text-field';
import { QuestionGroup } from './question-group';
import type { ReviewProps } from './review-props';

function formatQuestion({ unit, file_unit }: UnitQuestion): string {
  return `How many ${unit} in one ${file_unit}?`;
}

interface FactorSheetProps {
  question: UnitQuestion;
  onSave: (factor: number) => void;
  onClose: () => void;
}

function FactorSheet({ question, onSave, onClose }: FactorSheetProps): ReactNode {
  const { currency } = useOrganization();
  const { title, unit, file_unit, file_cost, catalog_cost, answer } = question;
  const [text, setText] = useState(String(answer ?? ''));
  const factor = parseDecimal(text);
  const isValid = factor >= UNIT_FACTOR_RANGE.min && factor <= UNIT_FACTOR_RANGE.max;
  const hint =
    isValid && file_cost
      ? `The file's cost is then ${formatUnitCost(calculateUnitCost(file_cost, factor), currency)} per ${unit}. Your catalog has ${formatUnitCost(catalog_cost, currency)}.`
      : undefined;
  const footer = (
    <Button
      label={`Use 1 ${file_unit} = ${factor} ${unit}`}
      blockedReason={isValid ? undefined : 'Enter a number above 0'}
      onPress={() => {
        onClose();
        onSave(factor);
      }}
    />
  );
  return (
    <Sheet title={title} onClose={onClose} footer={footer}>
      <TextField
        autoFocus
        label={formatQuestion(question)}
        inputMode="decimal"
        hint={hint}
        value={text}
        onChangeText={setText}
      />
    </Sheet>
  );
}

export function UnitQuestions({
  list,
  options,
  onChangeOptions,
}: ReviewProps & { list: QuestionList<UnitQuestion> }): ReactNode {
  const [openQuestion, setOpenQuestion] = useState<UnitQuestion>();
  return (
    <>
      <QuestionGroup
        title={`The file has ${formatCount(list.total_count, 'part')} in another unit`}
        message="A part keeps its unit. Its rows are skipped until you say how to convert them."
        list={list}
        describeQuestion={({ unit, file_unit }) =>
          `You count it in ${unit}. The file has it in ${file_unit}.`
        }
        renderControl={(question) => (
          <Button
            label={
              question.answer
                ? `1 ${question.file_unit} = ${question.answer} ${question.unit}`
                : formatQuestion(question)
            }
            variant="secondary"
            shape="compact"
            onPress={() => setOpenQuestion(question)}
          />
        )}
      />
      {openQuestion && (
        <FactorSheet
          question={openQuestion}
          onSave={(factor) =>
            onChangeOptions({
              ...options,
              unit_answers: { ...options.unit_answers, [openQuestion.row]: factor },
            })
          }
          onClose={() => setOpenQuestion(undefined)}
        />
      )}
    </>
  );
}
