import { joinDetails } from '@fti/domain/primitives/text';
import { FIELD_LABELS, KIND_FIELDS, type ImportField } from '@fti/domain/wire/import-fields';
import type { FieldSource, ImportColumn } from '@fti/domain/wire/imports';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import { useState, type ReactNode } from 'react';
import { Icon } from '@/ui/icon';
import { ListRow } from '@/ui/list-row';
import { RowGroup, Section } from '@/ui/panel';
import { getColumnName } from './column-names';
import type { ReviewProps } from './review-props';
import { SourceSheet } from './source-sheet';

function describeSource(source: FieldSource | undefined, columns: readonly ImportColumn[]): string {
  if (!source) return 'Not imported';
  if ('value' in source) return `“${source.value}” for every row`;
  return joinDetails(
    `From “${getColumnName(columns, source.column_index)}”`,
    columns[source.column_index]?.examples[0],
  );
}

export function ColumnSection(props: ReviewProps): ReactNode {
  const { preview, options } = props;
  const [editedField, setEditedField] = useState<ImportField>();
  const sources = { ...preview.sources, ...options.sources };
  return (
    <Section title="Columns">
      <RowGroup>
        {KIND_FIELDS[preview.options.kind].map((field) => (
          <ListRow
            key={field}
            leading={
              sources[field] ? <Icon glyph={CircleCheck} color="accent" /> : <Icon glyph={CircleDashed} />
            }
            title={FIELD_LABELS[field]}
            subtitle={describeSource(sources[field], preview.columns)}
            onPress={() => setEditedField(field)}
          />
        ))}
      </RowGroup>
      {editedField && (
        <SourceSheet {...props} field={editedField} onClose={() => setEditedField(undefined)} />
      )}
    </Section>
  );
}
