import { formatMoney } from '@fti/domain/primitives/money';
import { formatCount } from '@fti/domain/primitives/text';
import type { UndoState } from '@fti/domain/wire/imports';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useAction } from '@/data/hooks/use-action';
import { useIsOffline, useOrganization } from '@/data/hooks/use-client';
import { Button } from '@/ui/button';
import { StatisticStrip } from '@/ui/figure';
import { DetailRow } from '@/ui/list-row';
import { navigateHome } from '@/ui/navigation';
import { ErrorNotice, Notice } from '@/ui/notice';
import { RowGroup, Section } from '@/ui/panel';
import { Screen } from '@/ui/screen';
import { formatProgress, PlanProgress, useHasEnded } from './plan-progress';
import { ProblemDownload } from './problem-download';
import { RowList } from './row-list';
import { useImportApi } from './use-import';

function UndoStatus({ state }: { state: UndoState }): ReactNode {
  if (state.status === 'draft') {
    const message =
      'It takes back opening stock, restores what the import changed, and archives what it created. What somebody has used or edited since stays. It costs no points.';
    return <Notice tone="accent" title="Nothing is undone until you confirm" message={message} />;
  }
  if (state.status === 'failed') {
    const message = `${state.failure_message} Open the import and undo it again to finish.`;
    return (
      <Notice
        tone="danger"
        title={`The undo stopped at ${formatProgress(state.progress)}`}
        message={message}
      />
    );
  }
  if (state.status !== 'finished')
    return <PlanProgress title="Undoing the import" progress={state.progress} />;
  return state.preview.problem_count + state.rejection_count > 0 ? (
    <Notice tone="warning" title="Import undone" message="What had to be left is listed below." />
  ) : (
    <Notice tone="success" title="Import undone" message="You can import a corrected file now." />
  );
}

function ConfirmButton({ state }: { state: UndoState }): ReactNode {
  const isOffline = useIsOffline();
  const { confirmPlan } = useImportApi();
  const confirm = useAction(() => confirmPlan(state));
  return (
    <>
      <ErrorNotice message={confirm.error} />
      <Button
        label={`Undo ${formatCount(state.preview.reversed_count, 'change')}`}
        variant="danger"
        isBusy={confirm.isRunning}
        blockedReason={isOffline ? 'Needs a connection' : (state.preview.blocked_reason ?? undefined)}
        onPress={confirm.run}
      />
    </>
  );
}

function UndoTotals({ state: { status, preview } }: { state: UndoState }): ReactNode {
  const { currency } = useOrganization();
  const leftCount = preview.problem_count;
  return (
    <RowGroup>
      <StatisticStrip
        statistics={[
          {
            label: status === 'finished' ? 'Undone' : 'To undo',
            value: preview.reversed_count.toLocaleString(),
          },
          { label: 'Left', value: leftCount.toLocaleString(), color: leftCount > 0 ? 'warning' : undefined },
        ]}
      />
      {preview.opening_stock_value !== 0 && (
        <DetailRow label="Opening stock" value={formatMoney(preview.opening_stock_value, currency)} />
      )}
    </RowGroup>
  );
}

/** The preview of an undo, and then its progress and result. */
export function UndoScreen({ state, error }: { state: UndoState; error: string | undefined }): ReactNode {
  const { preview, status } = state;
  const hasEnded = useHasEnded(status);
  // Once a row has changed after the preview, the preview's figures and list no longer say what was done.
  const matchesPreview = state.rejection_count === 0;
  const footer = hasEnded ? (
    <>
      <Button label="Import another file" variant="secondary" onPress={() => router.dismissTo('/import')} />
      <Button label="Done" onPress={navigateHome} />
    </>
  ) : (
    status === 'draft' && <ConfirmButton state={state} />
  );
  return (
    <Screen title="Undo import" subtitle={state.file_name} footer={footer}>
      <ErrorNotice message={status === 'running' ? error : undefined} />
      <UndoStatus state={state} />
      {matchesPreview ? (
        <UndoTotals state={state} />
      ) : (
        <Section title="Left, because it changed after the preview">
          <RowList rows={state.rejections} totalCount={state.rejection_count} />
        </Section>
      )}
      {preview.problem_count > 0 && (
        <Section title="Left as it is">
          <RowList rows={preview.problems} totalCount={preview.problem_count} />
          <ProblemDownload state={state} />
        </Section>
      )}
      {matchesPreview && preview.reversed_count > 0 && (
        <Section title="Changes">
          <RowList rows={preview.reversed_rows} totalCount={preview.reversed_count} />
        </Section>
      )}
    </Screen>
  );
}
