import { formatUnitCost } from '@fti/domain/primitives/money';
import { formatCount, joinDetails } from '@fti/domain/primitives/text';
import type { CostQuestion, CostRule, QuestionList } from '@fti/domain/wire/import-questions';
import type { ReactNode } from 'react';
import { useOrganization } from '@/data/hooks/use-client';
import { Choice, type ChoiceOption } from '@/ui/choice';
import { QuestionGroup } from './question-group';
import type { ReviewProps } from './review-props';

const BULK_CHOICES: ChoiceOption<CostRule>[] = [
  { value: 'first', label: 'First row of each' },
  { value: 'last', label: 'Last row of each' },
  { value: 'changed', label: 'The changed cost' },
];

export function CostQuestions({
  list,
  preview,
  options,
  onChangeOptions,
}: ReviewProps & { list: QuestionList<CostQuestion> }): ReactNode {
  const { currency } = useOrganization();
  const { cost_rule = null, cost_answers } = options;
  const hasKnownParts = list.questions.some((question) => question.catalog_cost !== null);
  const dateAdvice = preview.sources.cost_date
    ? 'Their dates do not say which is the latest.'
    : 'If the file has dates, set the column “Date of cost” to use the latest.';
  return (
    <QuestionGroup
      title="Which cost is right?"
      message={`${formatCount(list.total_count, 'part is', 'parts are')} in several rows with different costs. ${dateAdvice}`}
      list={list}
      bulkControl={
        <Choice
          label="Answer for every cost"
          options={BULK_CHOICES.filter(({ value }) => value !== 'changed' || hasKnownParts)}
          value={cost_answers ? null : cost_rule}
          onChange={(rule) => onChangeOptions({ ...options, cost_rule: rule, cost_answers: undefined })}
        />
      }
      describeQuestion={({ catalog_cost }) =>
        catalog_cost === null ? 'New part' : `Costs ${formatUnitCost(catalog_cost, currency)} in your catalog`
      }
      renderControl={({ row, title, choices, answer }) => (
        <Choice
          label={`Cost of ${title}`}
          layout="wrap"
          options={choices.map((choice) => ({
            value: String(choice.row),
            label: formatUnitCost(choice.unit_cost, currency),
            detail: joinDetails(`Row ${choice.row}`, choice.unit),
          }))}
          value={String(cost_answers?.[row] ?? answer)}
          onChange={(chosenRow) =>
            onChangeOptions({ ...options, cost_answers: { ...cost_answers, [row]: Number(chosenRow) } })
          }
        />
      )}
    />
  );
}
