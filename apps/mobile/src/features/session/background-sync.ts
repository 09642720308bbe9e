import { getDefaultStore } from 'jotai';
import { clientAtom } from '@/data/hooks/use-client';
import { defineBackgroundTask } from '@/device/background-task';
import { startAppAtom } from './session-state';

/**
 * A phone runs the task and the screens in one JavaScript runtime, whichever starts first. They share these atoms,
 * and therefore one `Client`: a store never has two writers, and only the signed-in member's work is sent.
 */
export function defineBackgroundSync(): void {
  defineBackgroundTask(async () => {
    const store = getDefaultStore();
    await store.set(startAppAtom, { takesOver: false });
    await store.get(clientAtom)?.flushChanges();
  });
}
