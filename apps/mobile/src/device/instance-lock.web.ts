import type { InstanceLockOptions } from './instance-lock';

const LOCK_NAME = 'local-store';
/** Long enough for the previous page to unload after a reload. */
const ACQUIRE_TIMEOUT_MS = 1000;
const TAKEOVER_TIMEOUT_MS = 10_000;

/** Two tabs would overwrite each other's IndexedDB data, so only the holder of a Web Lock opens the store. */
export function acquireInstanceLock({ takesOver, onRelease }: InstanceLockOptions): Promise<boolean> {
  const channel = new BroadcastChannel(LOCK_NAME);
  if (takesOver) channel.postMessage('release');
  const signal = AbortSignal.timeout(takesOver ? TAKEOVER_TIMEOUT_MS : ACQUIRE_TIMEOUT_MS);
  return new Promise((resolve) => {
    async function holdLock(): Promise<void> {
      resolve(true);
      await new Promise((resolveMessage) => channel.addEventListener('message', resolveMessage));
      await onRelease();
    }
    navigator.locks
      .request(LOCK_NAME, { signal }, holdLock)
      .catch(() => resolve(false))
      .finally(() => channel.close());
  });
}
