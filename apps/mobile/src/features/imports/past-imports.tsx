import { createLookup } from '@fti/domain/primitives/lookup';
import { joinDetails } from '@fti/domain/primitives/text';
import { formatDateTime } from '@fti/domain/primitives/time';
import { IMPORT_LIMITS, type ImportStatus, type ImportSummary } from '@fti/domain/wire/imports';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useSnapshot } from '@/data/hooks/use-client';
import { useServerQuery } from '@/data/hooks/use-server-query';
import { getMemberName } from '@/data/queries/members';
import type { Snapshot } from '@/data/replica/snapshot';
import { Badge, UNKNOWN_STATUS_BADGE, type BadgeProps } from '@/ui/badge';
import { ListRow } from '@/ui/list-row';
import { PagedRowGroup } from '@/ui/paged-row-group';
import { Section } from '@/ui/panel';
import { Text } from '@/ui/text';
import { IMPORTS_PATH } from './use-import';

const getImportBadge = createLookup<ImportStatus, BadgeProps>(
  {
    draft: { label: 'Not confirmed', tone: 'neutral' },
    running: { label: 'Importing', tone: 'accent' },
    finished: { label: 'Finished', tone: 'success' },
    failed: { label: 'Stopped', tone: 'danger' },
  },
  UNKNOWN_STATUS_BADGE,
);

const getUndoBadge = createLookup<ImportStatus, BadgeProps>(
  {
    draft: { label: 'Undo not confirmed', tone: 'neutral' },
    running: { label: 'Undoing', tone: 'accent' },
    finished: { label: 'Undone', tone: 'neutral' },
    failed: { label: 'Undo stopped', tone: 'danger' },
  },
  UNKNOWN_STATUS_BADGE,
);

function getBadge({ status, undo }: ImportSummary): BadgeProps {
  if (!undo) return getImportBadge(status);
  if (undo.status === 'finished' && undo.left_count > 0) return { label: 'Partly undone', tone: 'warning' };
  return getUndoBadge(undo.status);
}

/** For example "Max Manager · Jan 8, 3:05 PM". */
export function describeAuthor(
  snapshot: Snapshot,
  { member_id, updated_at }: Pick<ImportSummary, 'member_id' | 'updated_at'>,
): string {
  return joinDetails(member_id && getMemberName(snapshot, member_id), formatDateTime(updated_at));
}

export function PastImports(): ReactNode {
  const snapshot = useSnapshot();
  const { data: imports, error } = useServerQuery<ImportSummary[]>(IMPORTS_PATH);
  const emptyMessage = `Each import is listed here, and can be undone, for ${IMPORT_LIMITS.historyDays} days. Choose a file to start one.`;
  return (
    <Section title="Past imports">
      {imports?.length ? (
        <PagedRowGroup>
          {imports.map((summary) => (
            <ListRow
              key={summary.id}
              title={summary.file_name}
              subtitle={describeAuthor(snapshot, summary)}
              trailing={<Badge {...getBadge(summary)} />}
              onPress={() => router.push(`/imports/${summary.id}`)}
            />
          ))}
        </PagedRowGroup>
      ) : (
        <Text variant="detail" color="muted">
          {error ?? (imports ? emptyMessage : 'Loading…')}
        </Text>
      )}
    </Section>
  );
}
