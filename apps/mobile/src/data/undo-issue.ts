import { listIssueLines } from '@fti/domain/commands/corrections/issue-lines';
import type { Client } from './client';

/** Puts back every part of an issue made on this device. If the server has rejected it, discards it instead. */
export function undoIssue(client: Client, issueId: string): Promise<void> {
  const snapshot = client.replica.snapshot.getValue();
  if (snapshot.getRow('command_results', issueId)?.status === 'rejected') {
    return client.queueCommands([{ kind: 'discard_rejection', rejected_client_id: issueId }]);
  }
  const movements = listIssueLines(snapshot, issueId).map(({ movement }) => movement);
  const issuedAt = snapshot.getRow('issues', issueId)?.occurred_at ?? '';
  // A line that was dated before a count took no stock, so it is undone before that count too.
  const already_counted = movements
    .filter(({ occurred_at }) => occurred_at < issuedAt)
    .map(({ id, bin_id, occurred_at }) => ({
      count_line_id: snapshot.findRows('movements', { offsets_movement_id: id })[0]?.count_line_id ?? null,
      bin_id,
      counted_at: occurred_at,
    }));
  const lines = movements.map(({ id }) => ({ movement_id: id, qty: 0 }));
  return client.queueCommands([{ kind: 'correct_issue', issue_id: issueId, lines, already_counted }]);
}
