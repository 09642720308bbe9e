import type { Command } from '@fti/domain/commands/registry';
import type { RowReader } from '@fti/domain/rows/row-store';
import type { Issue } from '@fti/domain/rows/stock';
import type { CommandInput } from '@/data/client';
import { useIsOffline, useSnapshot } from '@/data/hooks/use-client';
import { useDraftForm, type DraftForm, type DraftIdentity } from '@/data/hooks/use-draft-form';
import { useSubmitCommand } from '@/data/hooks/use-submit-command';
import { navigateBack } from '@/ui/navigation';
import { useShowToast } from '@/ui/toast';
import {
  createCorrectionValues,
  resolveCorrection,
  summarizeCorrection,
  validateCorrection,
  type Correction,
  type CorrectionValues,
} from './correction-values';

export interface CorrectionTarget {
  issue: Issue;
  /** Includes the issue's movements. */
  rows: RowReader;
  rejected: Extract<Command, { kind: 'correct_issue' }> | undefined;
}

interface CorrectionForm extends DraftForm<CorrectionValues> {
  correction: Correction;
  blockedReason: string | undefined;
}

/** Queues the correction when the device holds the issue. Otherwise only the server can decide it. */
export function useCorrectionForm({ issue, rows, rejected }: CorrectionTarget): CorrectionForm {
  const snapshot = useSnapshot();
  const isOffline = useIsOffline();
  const submitCommand = useSubmitCommand();
  const showToast = useShowToast();
  const form = useDraftForm<CorrectionValues>({
    draftKey: `correct-issue.${rejected?.client_id ?? issue.id}`,
    createInitialValues: (savedValues) => savedValues ?? createCorrectionValues(rejected),
    validate: (values) => validateCorrection(resolveCorrection(rows, issue, values)),
    onSubmit: saveCorrection,
  });
  const correction = resolveCorrection(rows, issue, form.values);
  const isOnDevice = correction.lines.every(({ movement }) => snapshot.getRow('movements', movement.id));

  async function saveCorrection({ note }: CorrectionValues, draft: DraftIdentity): Promise<void> {
    const command: CommandInput = {
      kind: 'correct_issue',
      replaces_client_id: rejected?.client_id,
      issue_id: issue.id,
      property_id: correction.newProperty?.id,
      job_number: correction.newJobNumber,
      lines: correction.loweredLines.map(({ movement, qty }) => ({ movement_id: movement.id, qty })),
      ...correction.serialChanges,
      note,
    };
    await submitCommand({ ...command, client_id: draft.clientId }, draft.key, rows);
    navigateBack();
    showToast({ message: summarizeCorrection(correction).result });
  }

  return {
    ...form,
    correction,
    blockedReason: isOffline && !isOnDevice ? 'Needs a connection' : validateCorrection(correction),
  };
}
