import { deriveId } from '../../primitives/ids';
import type { Timestamp } from '../../primitives/time';
import type { RowOverlay } from '../../rows/row-overlay';
import type { RowReader } from '../../rows/row-store';
import type { SetupEvent, SetupProgress } from '../../rows/templates';

const INITIAL_PROGRESS: SetupProgress = {
  id: deriveId('setup-progress'),
  template_applied_at: null,
  labels_printed_at: null,
  checklist_dismissed_at: null,
};

export function getSetupProgress(rows: RowReader): SetupProgress {
  return rows.getRow('setup_progress', INITIAL_PROGRESS.id) ?? INITIAL_PROGRESS;
}

/** Records only the first occurrence of `event`. */
export function recordSetupEvent(rows: RowOverlay, event: SetupEvent, time: Timestamp): void {
  const progress = getSetupProgress(rows);
  if (progress[event] === null) rows.putRow('setup_progress', { ...progress, [event]: time });
}
