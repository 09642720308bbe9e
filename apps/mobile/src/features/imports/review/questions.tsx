import { formatCount } from '@fti/domain/primitives/text';
import { getLocationKindLabel } from '@fti/domain/rows/locations';
import { FIELD_LABELS, type ImportField } from '@fti/domain/wire/import-fields';
import type { DecimalMark, DecimalQuestion } from '@fti/domain/wire/imports';
import { useState, type ReactNode } from 'react';
import { useSnapshot } from '@/data/hooks/use-client';
import { Button } from '@/ui/button';
import { CheckboxRow } from '@/ui/checkbox-row';
import { Choice, type ChoiceOption } from '@/ui/choice';
import { Column, Row } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { RowGroup } from '@/ui/panel';
import { getColumnName } from './column-names';
import { CostQuestions } from './cost-questions';
import type { ReviewProps } from './review-props';
import { ShelfQuestions } from './shelf-questions';
import { SourceSheet } from './source-sheet';
import { UnitQuestions } from './unit-questions';

const MAX_LISTED_LOCATIONS = 30;

function MissingFieldQuestion({ field, ...props }: ReviewProps & { field: ImportField }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const message =
    field === 'location'
      ? 'Choose one location for the whole file, or the column that names them.'
      : 'Choose the column that holds it.';
  return (
    <Notice tone="warning" title={`No ${FIELD_LABELS[field]} column was found`} message={message}>
      <Button
        label={`Set ${FIELD_LABELS[field]}`}
        variant="secondary"
        shape="compact"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <SourceSheet {...props} field={field} onClose={() => setIsOpen(false)} />}
    </Notice>
  );
}

function NumberQuestion({
  question,
  options,
  onChangeOptions,
}: ReviewProps & { question: DecimalQuestion }): ReactNode {
  const { field, row, text, readings } = question;
  const answer = options.decimal_marks?.[field] ?? null;
  const title = `What does “${text}” mean in ${FIELD_LABELS[field]}?`;
  const markName = text.includes(',') ? 'comma' : 'point';
  const choices = (['.', ','] as const).map((mark): ChoiceOption<DecimalMark> => ({
    value: mark,
    label: String(readings[mark]),
    detail: `${text.includes(mark) ? 'Decimal' : 'Thousands'} ${markName}`,
  }));
  return (
    <Notice
      tone={answer ? 'neutral' : 'warning'}
      title={title}
      message={`It is in row ${row}. Your answer applies to the whole column.`}
    >
      <Choice
        label={title}
        options={choices}
        value={answer}
        onChange={(mark) =>
          onChangeOptions({ ...options, decimal_marks: { ...options.decimal_marks, [field]: mark } })
        }
      />
    </Notice>
  );
}

function LocationQuestion({ preview, options, onChangeOptions }: ReviewProps): ReactNode {
  const { isAdmin } = useSnapshot().actor;
  const locations = preview.unknown_locations;
  const locationCount = formatCount(locations.length, 'location');
  const names = locations.slice(0, MAX_LISTED_LOCATIONS).map(({ name, kind }) => {
    const kindLabel = getLocationKindLabel(kind).toLowerCase();
    return name.toLowerCase().includes(kindLabel) ? name : `${name} (${kindLabel})`;
  });
  const nameList = names.join(', ') + (locations.length > names.length ? ' and more' : '');
  const title = `The file names ${locationCount} that you do not have`;
  if (!isAdmin)
    return (
      <Notice
        tone="warning"
        title={title}
        message={`${nameList}. Those rows are skipped, because only an admin can create a location.`}
      />
    );
  return (
    <Notice tone={options.create_locations ? 'neutral' : 'warning'} title={title} message={nameList}>
      <RowGroup>
        <CheckboxRow
          title={`Create ${locationCount}`}
          isChecked={options.create_locations ?? false}
          onChange={(isChecked) => onChangeOptions({ ...options, create_locations: isChecked })}
        />
      </RowGroup>
    </Notice>
  );
}

function PriceQuestion({
  columnIndex,
  preview,
  options,
  onChangeOptions,
}: ReviewProps & { columnIndex: number }): ReactNode {
  const answerQuestion = (isCost: boolean): void =>
    onChangeOptions({
      ...options,
      sources: { ...options.sources, unit_cost: isCost ? { column_index: columnIndex } : null },
    });
  return (
    <Notice
      tone="accent"
      title={`Is “${getColumnName(preview.columns, columnIndex)}” what you pay?`}
      message="It may be a selling price, so it is not imported as the cost unless you say so."
    >
      <Row>
        <Button
          fill
          label="Leave it out"
          variant="secondary"
          shape="compact"
          onPress={() => answerQuestion(false)}
        />
        <Button
          fill
          label="Use as cost"
          variant="secondary"
          shape="compact"
          onPress={() => answerQuestion(true)}
        />
      </Row>
    </Notice>
  );
}

/** What the manager has to answer or should know before confirming. */
export function Questions(props: ReviewProps): ReactNode {
  const { missing_field, decimal_questions, unknown_locations, price_column_index, warnings } = props.preview;
  const { shelves, units, costs } = props.preview.row_questions ?? {};
  const notices = [
    missing_field && <MissingFieldQuestion key="field" {...props} field={missing_field} />,
    shelves?.total_count && <ShelfQuestions key="shelves" {...props} list={shelves} />,
    ...decimal_questions.map((question) => (
      <NumberQuestion key={question.field} {...props} question={question} />
    )),
    units?.total_count && <UnitQuestions key="units" {...props} list={units} />,
    costs?.total_count && <CostQuestions key="costs" {...props} list={costs} />,
    unknown_locations.length > 0 && <LocationQuestion key="locations" {...props} />,
    price_column_index !== null && <PriceQuestion key="price" {...props} columnIndex={price_column_index} />,
    ...warnings.map((warning) => <Notice key={warning.title} tone="warning" {...warning} />),
  ].filter(Boolean);
  return notices.length > 0 ? <Column gap="md">{notices}</Column> : null;
}
