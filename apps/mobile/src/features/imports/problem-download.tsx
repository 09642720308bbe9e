import { formatCount } from '@fti/domain/primitives/text';
import type { ImportState, UndoState } from '@fti/domain/wire/imports';
import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { useDownload } from '@/shared/use-download';
import { Button } from '@/ui/button';
import { ErrorNotice } from '@/ui/notice';
import { IMPORTS_PATH } from './use-import';

export function ProblemDownload({ state }: { state: ImportState | UndoState }): ReactNode {
  const download = useDownload();
  return (
    <>
      <Button
        label={`Download ${formatCount(state.preview.problem_count, 'problem')}`}
        icon={Download}
        variant="secondary"
        shape="compact"
        isBusy={download.isRunning}
        onPress={() => download.run(`${IMPORTS_PATH}/${state.id}/problems`)}
      />
      <ErrorNotice message={download.error} />
    </>
  );
}
