import type { Client } from './client';

/** Takes back a return made on this device. If the server has rejected it, discards it instead. */
export function undoReturn(client: Client, returnId: string): Promise<void> {
  const isRejected =
    client.replica.snapshot.getValue().getRow('command_results', returnId)?.status === 'rejected';
  return client.queueCommands([
    isRejected
      ? { kind: 'discard_rejection', rejected_client_id: returnId }
      : { kind: 'undo_return', return_id: returnId },
  ]);
}
