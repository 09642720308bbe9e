import type { ImportState } from '@fti/domain/wire/imports';
import { useState, type ReactNode } from 'react';
import { useAction } from '@/data/hooks/use-action';
import { useIsOffline } from '@/data/hooks/use-client';
import { Button } from '@/ui/button';
import { Choice, type ChoiceOption } from '@/ui/choice';
import { ErrorNotice } from '@/ui/notice';
import { Section } from '@/ui/panel';
import { Screen, ScrollColumn } from '@/ui/screen';
import { SplitView } from '@/ui/split-view';
import { useIsDesk } from '@/ui/theme';
import { ImportTotals } from '../import-totals';
import { formatItemCount } from '../kinds';
import { useImportApi } from '../use-import';
import { ColumnSection } from './column-section';
import { FileSection } from './file-section';
import { PreviewRows } from './preview-rows';
import { Questions } from './questions';
import { useImportOptions } from './use-import-options';

type PaneName = 'preview' | 'columns';

const PANE_OPTIONS: ChoiceOption<PaneName>[] = [
  { value: 'preview', label: 'Preview' },
  { value: 'columns', label: 'Columns' },
];

export function ReviewScreen({ state }: { state: ImportState }): ReactNode {
  const { preview } = state;
  const isDesk = useIsDesk();
  const isOffline = useIsOffline();
  const [paneName, setPaneName] = useState<PaneName>('preview');
  const { options, setOptions, isUpdating, error } = useImportOptions(state);
  const { confirmPlan } = useImportApi();
  const confirm = useAction(() => confirmPlan(state));
  const reviewProps = { preview, options, onChangeOptions: setOptions };

  const panes: Record<PaneName, ReactNode> = {
    columns: (
      <>
        <FileSection {...reviewProps} />
        <ColumnSection {...reviewProps} />
      </>
    ),
    preview: (
      <>
        <Questions {...reviewProps} />
        <Section title="Rows in the file">
          <ImportTotals preview={preview} />
        </Section>
        <PreviewRows state={state} />
      </>
    ),
  };
  const itemCount = formatItemCount(
    preview.row_counts.created + preview.row_counts.changed,
    preview.options.kind,
  );
  const footer = (
    <>
      <ErrorNotice message={error ?? confirm.error} />
      {isUpdating ? (
        <Button label="Updating the preview" variant="secondary" isBusy onPress={confirm.run} />
      ) : (
        <Button
          label={`Import ${itemCount}`}
          isBusy={confirm.isRunning}
          blockedReason={isOffline ? 'Needs a connection' : (preview.blocked_reason ?? undefined)}
          onPress={confirm.run}
        />
      )}
    </>
  );

  return (
    <Screen
      title="Check the import"
      subtitle={state.file_name}
      footer={footer}
      layout={isDesk ? 'fill' : 'scroll'}
      isWide
    >
      {isDesk ? (
        <SplitView
          list={<ScrollColumn>{panes.columns}</ScrollColumn>}
          detail={<ScrollColumn>{panes.preview}</ScrollColumn>}
        />
      ) : (
        <>
          <Choice label="View" options={PANE_OPTIONS} value={paneName} onChange={setPaneName} />
          {panes[paneName]}
        </>
      )}
    </Screen>
  );
}
