import { randomUUID } from 'node:crypto';
import { listOwnOpenRejections } from '@fti/mobile/data/queries/rejections';

/** Queues the device's latest open rejection again, with `fields` changed. Returns the new `client_id`. */
export async function queueResend(device, fields = {}) {
  const [{ command }] = listOwnOpenRejections(device.snapshot);
  const client_id = randomUUID();
  await device.queueCommand({ ...command, client_id, replaces_client_id: command.client_id, ...fields });
  return client_id;
}

/** Queues the discarding of the device's latest open rejection. */
export function queueDiscard(device) {
  const [{ result }] = listOwnOpenRejections(device.snapshot);
  return device.queueCommand({ kind: 'discard_rejection', rejected_client_id: result.id });
}
