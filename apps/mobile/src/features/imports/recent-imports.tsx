import { createLookup } from '@fti/domain/primitives/lookup';
import { formatDateTime } from '@fti/domain/primitives/time';
import type { ImportSummary } from '@fti/domain/wire/imports';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useServerQuery } from '@/data/hooks/use-server-query';
import { Badge, UNKNOWN_STATUS_BADGE, type BadgeProps } from '@/ui/badge';
import { ListRow } from '@/ui/list-row';
import { RowGroup, Section } from '@/ui/panel';
import { Text } from '@/ui/text';
import { IMPORTS_PATH } from './use-import';

const getStatusBadge = createLookup<ImportSummary['status'], BadgeProps>(
  {
    draft: { label: 'Not confirmed', tone: 'neutral' },
    running: { label: 'Importing', tone: 'accent' },
    finished: { label: 'Finished', tone: 'success' },
    failed: { label: 'Stopped', tone: 'danger' },
  },
  UNKNOWN_STATUS_BADGE,
);

export function RecentImports(): ReactNode {
  const { data: imports, error } = useServerQuery<ImportSummary[]>(IMPORTS_PATH);
  return (
    <Section title="Last 24 hours">
      {imports?.length ? (
        <RowGroup>
          {imports.map(({ id, file_name, status, updated_at }) => (
            <ListRow
              key={id}
              title={file_name}
              subtitle={formatDateTime(updated_at)}
              trailing={<Badge {...getStatusBadge(status)} />}
              onPress={() => router.push(`/imports/${id}`)}
            />
          ))}
        </RowGroup>
      ) : (
        <Text variant="detail" color="muted">
          {error ?? (imports ? 'No imports yet. Choose a file to start one.' : 'Loading…')}
        </Text>
      )}
    </Section>
  );
}
