import type { Client } from './client';

/** Moves back every part of a transfer made on this device. If the server has rejected it, discards it instead. */
export function undoTransfer(client: Client, transferId: string): Promise<void> {
  const snapshot = client.replica.snapshot.getValue();
  if (snapshot.getRow('command_results', transferId)?.status === 'rejected') {
    return client.queueCommands([{ kind: 'discard_rejection', rejected_client_id: transferId }]);
  }
  const movement_ids = snapshot
    .findRows('movements', { transfer_group: transferId, type: 'transfer_out' })
    .map(({ id }) => id);
  return client.queueCommands([{ kind: 'undo_transfer', transfer_id: transferId, movement_ids }]);
}
