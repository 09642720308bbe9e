import { listIssueLines } from '@fti/domain/commands/corrections/correct-issue';
import type { Client } from './client';

/** Puts back every part of an issue made on this device. If the server has rejected it, discards it instead. */
export function undoIssue(client: Client, issueId: string): Promise<void> {
  const snapshot = client.replica.snapshot.getValue();
  if (snapshot.getRow('command_results', issueId)?.status === 'rejected') {
    return client.queueCommands([{ kind: 'discard_rejection', rejected_client_id: issueId }]);
  }
  const lines = listIssueLines(snapshot, issueId).map(({ movement }) => ({
    movement_id: movement.id,
    qty: 0,
  }));
  return client.queueCommands([{ kind: 'correct_issue', issue_id: issueId, lines }]);
}
