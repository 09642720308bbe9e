import { formatCount } from '@fti/domain/primitives/text';
import type { ImportState } from '@fti/domain/wire/imports';
import { router } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { useClient } from '@/data/hooks/use-client';
import { Button } from '@/ui/button';
import { Row } from '@/ui/layout';
import { navigateHome } from '@/ui/navigation';
import { ErrorNotice, Notice } from '@/ui/notice';
import { Panel, Section } from '@/ui/panel';
import { ProgressBar } from '@/ui/progress-bar';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { ImportTotals } from './import-totals';
import { formatItemCount } from './kinds';
import { ProblemDownload } from './problem-download';
import { RowList } from './row-list';

function ImportStatus({ state }: { state: ImportState }): ReactNode {
  const { row_counts, options } = state.preview;
  const itemCount = formatItemCount(row_counts.created + row_counts.changed, options.kind);
  const percent = `${Math.floor(state.progress * 100)}%`;
  if (state.status === 'failed') {
    const message = `${state.failure_message} Import the file again to finish. Nothing will be doubled.`;
    return <Notice tone="danger" title={`The import stopped at ${percent}`} message={message} />;
  }
  if (state.status === 'finished' && state.rejection_count > 0) {
    const message = `${formatCount(state.rejection_count, 'change')} could not be made, because your records changed after the preview. The rest is saved.`;
    return <Notice tone="warning" title="Import finished" message={message} />;
  }
  if (state.status === 'finished')
    return <Notice tone="success" title="Import finished" message={`${itemCount} saved.`} />;
  return (
    <Panel>
      <Row justify="space-between">
        <Text variant="heading">Importing {itemCount}</Text>
        <Text variant="quantity">{percent}</Text>
      </Row>
      <ProgressBar label="Import progress" fraction={state.progress} />
      <Text variant="detail" color="muted">
        You can leave this screen. The import carries on without you.
      </Text>
    </Panel>
  );
}

export function ProgressScreen({
  state,
  error,
}: {
  state: ImportState;
  error: string | undefined;
}): ReactNode {
  const { sync } = useClient();
  const hasEnded = state.status !== 'running';
  useEffect(() => {
    if (hasEnded) void sync.synchronize();
  }, [hasEnded, sync]);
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
      <ImportStatus state={state} />
      {state.rejection_count > 0 && (
        <Section title="Not saved">
          <RowList rows={state.rejections} totalCount={state.rejection_count} />
        </Section>
      )}
      <Section title="Rows in the file">
        <ImportTotals preview={state.preview} />
        {state.preview.problem_count > 0 && <ProblemDownload state={state} />}
      </Section>
    </Screen>
  );
}
