import { LIMITS } from '@fti/domain/primitives/limits';
import { formatCount } from '@fti/domain/primitives/text';
import type { Location } from '@fti/domain/rows/locations';
import { useCallback, useMemo } from 'react';
import type { Action } from '@/data/hooks/use-action';
import { useSnapshot } from '@/data/hooks/use-client';
import { useDraftForm } from '@/data/hooks/use-draft-form';
import { useSubmitCommand } from '@/data/hooks/use-submit-command';
import { listBinViews, type BinView } from '@/data/queries/bins';
import { navigateBack } from '@/ui/navigation';
import { useShowToast } from '@/ui/toast';
import {
  buildLevelLines,
  mergeLevelTexts,
  validateLevelTexts,
  type LevelEdits,
  type LevelTexts,
} from './level-edits';

export interface LevelsForm {
  binViews: BinView[];
  edits: LevelEdits;
  changedCount: number;
  blockedReason: string | undefined;
  /** Keeps its identity between renders. */
  editLevels: (binIds: string[], texts: LevelTexts) => void;
  discardEdits: () => void;
  submit: Action<[]>;
}

export function useLevelsForm(location: Location): LevelsForm {
  const submitCommand = useSubmitCommand();
  const snapshot = useSnapshot();
  const showToast = useShowToast();
  const binViews = useMemo(
    () => listBinViews(snapshot, { location_id: location.id }),
    [snapshot, location.id],
  );
  const bins = binViews.map((view) => view.bin);

  function validateEdits(edits: LevelEdits): string | undefined {
    const invalidView = binViews.find(({ bin }) => edits[bin.id] && validateLevelTexts(bin, edits[bin.id]));
    if (invalidView) return `Check the levels of ${invalidView.product.name}`;
    const lineCount = buildLevelLines(bins, edits).length;
    if (lineCount > LIMITS.linesPerCommand)
      return `Change at most ${formatCount(LIMITS.linesPerCommand, 'bin')} at a time`;
    return lineCount === 0 ? 'No changes to save' : undefined;
  }

  const { values, setValue, submit } = useDraftForm<{ edits: LevelEdits }>({
    draftKey: `levels.${location.id}`,
    createInitialValues: (savedValues) => savedValues ?? { edits: {} },
    validate: ({ edits }) => validateEdits(edits),
    async onSubmit({ edits }, draft) {
      const lines = buildLevelLines(bins, edits);
      await submitCommand({ kind: 'set_bin_levels', client_id: draft.clientId, lines }, draft.key);
      navigateBack();
      showToast({ message: `Changed the levels of ${formatCount(lines.length, 'bin')} in ${location.name}` });
    },
  });
  const editLevels = useCallback<LevelsForm['editLevels']>(
    (binIds, texts) => setValue('edits', (edits) => mergeLevelTexts(edits, binIds, texts)),
    [setValue],
  );
  return {
    binViews,
    edits: values.edits,
    changedCount: buildLevelLines(bins, values.edits).length,
    blockedReason: validateEdits(values.edits),
    editLevels,
    discardEdits: () => setValue('edits', {}),
    submit,
  };
}
