import { getMaxLocationsPerCommand } from '@fti/domain/commands/templates/apply-template';
import type { VanTemplate } from '@fti/domain/rows/templates';
import { useState } from 'react';
import { useAction, type Action } from '@/data/hooks/use-action';
import { useSubmitCommand } from '@/data/hooks/use-submit-command';

/** In locations. */
export interface ApplyProgress {
  appliedCount: number;
  totalCount: number;
}

export interface ApplyAction extends Action<[locationIds: string[], movesBins: boolean]> {
  /** Undefined before the first run. */
  progress: ApplyProgress | undefined;
}

/** Sends one short command after another, so that technicians' pushes are decided in between. */
export function useApplyTemplate(template: VanTemplate): ApplyAction {
  const submitCommand = useSubmitCommand();
  const [progress, setProgress] = useState<ApplyProgress>();
  const action = useAction(async (locationIds: string[], movesBins: boolean) => {
    const totalCount = locationIds.length;
    const chunkSize = getMaxLocationsPerCommand(template);
    for (let appliedCount = 0; appliedCount < totalCount; appliedCount += chunkSize) {
      setProgress({ appliedCount, totalCount });
      await submitCommand({
        kind: 'apply_template',
        template_id: template.id,
        revision_id: template.revision_id,
        location_ids: locationIds.slice(appliedCount, appliedCount + chunkSize),
        moves_bins: movesBins,
      });
    }
    setProgress({ appliedCount: totalCount, totalCount });
  });
  return { ...action, progress };
}
