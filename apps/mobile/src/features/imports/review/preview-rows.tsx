import type { ImportState } from '@fti/domain/wire/imports';
import FileCheck from 'lucide-react-native/icons/file-check';
import { useState, type ReactNode } from 'react';
import { Choice } from '@/ui/choice';
import { EmptyState } from '@/ui/empty-state';
import { Section } from '@/ui/panel';
import { ProblemDownload } from '../problem-download';
import { RowList } from '../row-list';

export function PreviewRows({ state }: { state: ImportState }): ReactNode {
  const { preview } = state;
  const [selectedLabel, setSelectedLabel] = useState<string>();
  const lists = [
    { label: 'Problems', rows: preview.problems, totalCount: preview.problem_count },
    { label: 'Changed', rows: preview.changed_rows, totalCount: preview.row_counts.changed },
    { label: 'New', rows: preview.created_rows, totalCount: preview.row_counts.created },
  ].filter(({ totalCount }) => totalCount > 0);
  const list = lists.find(({ label }) => label === selectedLabel) ?? lists[0];
  if (!list) {
    return preview.row_counts.unchanged > 0 ? (
      <EmptyState icon={FileCheck} title="Already up to date" message="Every row matches what you have." />
    ) : (
      <EmptyState
        icon={FileCheck}
        title="No rows under the header"
        message="Check the header row, or choose another file."
      />
    );
  }
  return (
    <Section title={lists.length > 1 ? 'Details' : list.label}>
      {lists.length > 1 && (
        <Choice
          label="Rows to show"
          options={lists.map(({ label }) => ({ value: label, label }))}
          value={list.label}
          onChange={setSelectedLabel}
        />
      )}
      {list.rows === preview.problems && <ProblemDownload state={state} />}
      <RowList rows={list.rows} totalCount={list.totalCount} />
    </Section>
  );
}
