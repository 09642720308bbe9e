import { isUndoState } from '@fti/domain/wire/imports';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '@/ui/button';
import { QueryState } from '@/ui/query-state';
import { Screen } from '@/ui/screen';
import { ProgressScreen } from './progress-screen';
import { ReviewScreen } from './review/review-screen';
import { UndoScreen } from './undo-screen';
import { useImportState } from './use-import';

export function ImportDetailScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { data: state, error, refetch } = useImportState(id);
  if (state && isUndoState(state)) return <UndoScreen key={id} state={state} error={error} />;
  if (state?.status === 'draft') return <ReviewScreen key={id} state={state} />;
  if (state) return <ProgressScreen state={state} error={error} />;
  return (
    <Screen title="Import">
      <QueryState subject="the import" error={error} onRetry={refetch}>
        <Button label="Start a new import" variant="plain" onPress={() => router.dismissTo('/import')} />
      </QueryState>
    </Screen>
  );
}
