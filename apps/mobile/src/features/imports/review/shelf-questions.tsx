import { formatQuantity } from '@fti/domain/primitives/quantity';
import { formatCount } from '@fti/domain/primitives/text';
import type { QuestionList, ShelfAnswer, ShelfQuestion } from '@fti/domain/wire/import-questions';
import type { ReactNode } from 'react';
import { Choice, type ChoiceOption } from '@/ui/choice';
import { QuestionGroup } from './question-group';
import type { ReviewProps } from './review-props';

const BULK_CHOICES: ChoiceOption<ShelfAnswer>[] = [
  { value: 'moved', label: 'All moved' },
  { value: 'second_shelf', label: 'All second shelves' },
  { value: 'skip', label: 'Skip all' },
];

function describeQuestion({ location_name, held_bins, unit, code, quantity }: ShelfQuestion): string {
  const holdings = held_bins.map((bin) => `${formatQuantity(bin.quantity)} ${unit} on ${bin.code}`);
  const listing = quantity === null ? 'it' : formatQuantity(quantity);
  return `${location_name} has ${holdings.join(', ')}. The file has ${listing} on ${code}.`;
}

function listChoices({ moved_from_code, code, quantity }: ShelfQuestion): ChoiceOption<ShelfAnswer>[] {
  const choices: ChoiceOption<ShelfAnswer>[] = [
    { value: 'moved', label: 'Moved', detail: `${moved_from_code} → ${code}` },
    {
      value: 'second_shelf',
      label: 'Second shelf',
      detail: quantity ? `Adds ${formatQuantity(quantity)}` : undefined,
    },
    { value: 'skip', label: 'Skip' },
  ];
  return choices.filter(({ value }) => value !== 'moved' || moved_from_code !== null);
}

export function ShelfQuestions({
  list,
  options,
  onChangeOptions,
}: ReviewProps & { list: QuestionList<ShelfQuestion> }): ReactNode {
  const { shelf_rule = null, shelf_answers } = options;
  const openMessage =
    list.open_count > 0 ? ` ${formatCount(list.open_count, 'is', 'are')} skipped until you answer.` : '';
  return (
    <QuestionGroup
      title="Moved, or a second shelf?"
      message={`${formatCount(list.total_count, 'row names', 'rows name')} a part that its location already holds on another shelf.${openMessage}`}
      list={list}
      bulkControl={
        <Choice
          label="Answer for every shelf"
          options={BULK_CHOICES}
          value={shelf_answers ? null : shelf_rule}
          onChange={(answer) => onChangeOptions({ ...options, shelf_rule: answer, shelf_answers: undefined })}
        />
      }
      describeQuestion={describeQuestion}
      renderControl={(question) => (
        <Choice
          label={`Row ${question.row}, ${question.title}`}
          options={listChoices(question)}
          value={shelf_answers?.[question.row] ?? shelf_rule}
          onChange={(answer) =>
            onChangeOptions({ ...options, shelf_answers: { ...shelf_answers, [question.row]: answer } })
          }
        />
      )}
    />
  );
}
