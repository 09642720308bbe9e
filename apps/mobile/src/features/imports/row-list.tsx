import type { ImportProblem, RowDescription } from '@fti/domain/wire/imports';
import type { ReactNode } from 'react';
import { Badge } from '@/ui/badge';
import { Column } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { PagedRowGroup } from '@/ui/paged-row-group';
import { Text } from '@/ui/text';

interface RowListProps {
  rows: readonly (RowDescription | ImportProblem)[];
  /** Exceeds the length of `rows` when the server sent only the first ones. */
  totalCount: number;
}

export function RowList({ rows, totalCount }: RowListProps): ReactNode {
  return (
    <>
      <PagedRowGroup>
        {rows.map((row) => (
          <ListRow
            key={`${row.row} ${row.detail}`}
            title={row.title || 'No name'}
            subtitle={row.detail}
            trailing={
              <Column align="flex-end" gap="xs">
                <Text variant="code" color="muted">
                  Row {row.row}
                </Text>
                {'is_skipped' in row && row.is_skipped && <Badge label="Skipped" tone="warning" />}
              </Column>
            }
          />
        ))}
      </PagedRowGroup>
      {totalCount > rows.length && (
        <Text variant="detail" color="muted" align="center">
          Showing {rows.length} of {totalCount.toLocaleString()}
        </Text>
      )}
    </>
  );
}
