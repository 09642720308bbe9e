import { formatCount } from '@fti/domain/primitives/text';
import { isCompleteUndo, validateUndoable, type ImportState } from '@fti/domain/wire/imports';
import { router } from 'expo-router';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useAction } from '@/data/hooks/use-action';
import { useIsOffline, useSnapshot } from '@/data/hooks/use-client';
import { Button } from '@/ui/button';
import { ListRow } from '@/ui/list-row';
import { navigateHome } from '@/ui/navigation';
import { ErrorNotice, Notice } from '@/ui/notice';
import { RowGroup, Section } from '@/ui/panel';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { ImportTotals } from './import-totals';
import { formatItemCount } from './kinds';
import { describeAuthor } from './past-imports';
import { formatProgress, PlanProgress, useHasEnded } from './plan-progress';
import { ProblemDownload } from './problem-download';
import { RowList } from './row-list';
import { useImportApi } from './use-import';

function ImportStatus({ state }: { state: ImportState }): ReactNode {
  const { row_counts, options } = state.preview;
  const itemCount = formatItemCount(row_counts.created + row_counts.changed, options.kind);
  if (state.status === 'failed') {
    const message = `${state.failure_message} Import the file again to finish. Nothing will be doubled.`;
    return (
      <Notice
        tone="danger"
        title={`The import stopped at ${formatProgress(state.progress)}`}
        message={message}
      />
    );
  }
  if (state.status === 'finished' && state.rejection_count > 0) {
    const message = `${formatCount(state.rejection_count, 'change')} could not be made, because your records changed after the preview. The rest is saved.`;
    return <Notice tone="warning" title="Import finished" message={message} />;
  }
  if (state.status === 'finished')
    return <Notice tone="success" title="Import finished" message={`${itemCount} saved.`} />;
  return <PlanProgress title={`Importing ${itemCount}`} progress={state.progress} />;
}

function UndoButton({ state }: { state: ImportState }): ReactNode {
  const isOffline = useIsOffline();
  const { previewUndo } = useImportApi();
  const openPreview = useAction(async () => router.push(`/imports/${(await previewUndo(state.id)).id}`));
  return (
    <>
      <Button
        label={state.undo ? 'Undo the rest' : 'Undo import'}
        icon={Undo2}
        variant="secondary"
        shape="compact"
        isBusy={openPreview.isRunning}
        blockedReason={isOffline ? 'Undo needs a connection' : undefined}
        onPress={openPreview.run}
      />
      <ErrorNotice message={openPreview.error} />
    </>
  );
}

export function ProgressScreen({
  state,
  error,
}: {
  state: ImportState;
  error: string | undefined;
}): ReactNode {
  const { undo } = state;
  const snapshot = useSnapshot();
  const hasEnded = useHasEnded(state.status);
  const footer = hasEnded && (
    <>
      <Button
        label="Import another file"
        variant="secondary"
        onPress={() => router.dismissTo(`/import?kind=${state.preview.options.kind}`)}
      />
      <Button label="Done" onPress={navigateHome} />
    </>
  );
  return (
    <Screen title="Import" subtitle={state.file_name} footer={footer}>
      <ErrorNotice message={hasEnded ? undefined : error} />
      {undo ? (
        <RowGroup>
          <ListRow
            icon={Undo2}
            title={isCompleteUndo(undo) ? 'This import was undone' : 'This import is partly undone'}
            subtitle={describeAuthor(snapshot, undo)}
            onPress={() => router.push(`/imports/${undo.id}`)}
          />
        </RowGroup>
      ) : (
        <ImportStatus state={state} />
      )}
      {state.rejection_count > 0 && (
        <Section title="Not saved">
          <RowList rows={state.rejections} totalCount={state.rejection_count} />
        </Section>
      )}
      <Section title="Rows in the file">
        <ImportTotals preview={state.preview} />
        {state.preview.problem_count > 0 && <ProblemDownload state={state} />}
      </Section>
      <Section title="Imported by">
        <Text>{describeAuthor(snapshot, state)}</Text>
        {validateUndoable(state) === undefined && <UndoButton state={state} />}
        {state.is_undoable === false && (
          <Text variant="detail" color="muted">
            It was imported with an earlier version, so it cannot be undone.
          </Text>
        )}
      </Section>
    </Screen>
  );
}
