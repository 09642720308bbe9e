import { filterByWords } from '@fti/domain/search/word-filter';
import { useState, type ReactNode } from 'react';
import { Button } from '@/ui/button';
import { CheckboxRow } from '@/ui/checkbox-row';
import { RowGroup, Section } from '@/ui/panel';
import { Text } from '@/ui/text';
import { SearchField } from '@/ui/text-field';
import type { AssignmentEdits, AssignmentOption } from './assignments';

const PAGE_SIZE = 8;

interface AssignmentSectionProps {
  subject: 'members' | 'locations';
  options: AssignmentOption[];
  edits: AssignmentEdits;
  onChange: (edits: AssignmentEdits) => void;
}

/** A checklist with the saved assignments first. A long one is searchable, and pages its unchecked rows. */
export function AssignmentSection({ subject, options, edits, onChange }: AssignmentSectionProps): ReactNode {
  const [query, setQuery] = useState('');
  const [rowLimit, setRowLimit] = useState(PAGE_SIZE);
  const matches = filterByWords(options, query, (option) => option.title).sort(
    (left, right) => Number(right.isAssigned) - Number(left.isAssigned),
  );
  const visibleOptions = matches.filter(
    ({ id, isAssigned }, index) => index < rowLimit || isAssigned || id in edits,
  );
  return (
    <Section title={`Assigned ${subject}`}>
      {options.length > PAGE_SIZE && (
        <SearchField label={`Find ${subject}`} value={query} onChangeText={setQuery} />
      )}
      {matches.length === 0 ? (
        <Text color="muted">
          {options.length === 0 ? `No ${subject} yet. You can assign them later.` : 'Nothing matches.'}
        </Text>
      ) : (
        <RowGroup>
          {visibleOptions.map(({ id, title, subtitle, isAssigned }) => (
            <CheckboxRow
              key={id}
              title={title}
              subtitle={subtitle}
              isChecked={edits[id] ?? isAssigned}
              onChange={(isChecked) => onChange({ ...edits, [id]: isChecked })}
            />
          ))}
          {visibleOptions.length < matches.length && (
            <Button label="Show more" variant="plain" onPress={() => setRowLimit(rowLimit * 2)} />
          )}
        </RowGroup>
      )}
    </Section>
  );
}
