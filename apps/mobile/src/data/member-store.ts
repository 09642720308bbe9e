import { deriveId } from '@fti/domain/primitives/ids';
import { RowStore } from '@fti/domain/rows/row-store';
import { PhotoStore } from './photos/photo-store';
import type { Platform } from './platform';
import { Outbox } from './replica/outbox';
import { PullStore } from './replica/pull-store';
import { SearchIndexStore } from './search-index-store';
import { LocalStore } from './storage/local-store';

/** Lists the stores of ended sessions that may still hold pulled rows. */
const PENDING_ERASURES_KEY = 'pending_erasures';

/** A device keeps one store for each server and member. */
export function buildStoreName(serverUrl: string, memberId: string): string {
  return `inventory-${deriveId(serverUrl, memberId)}`;
}

/** Returns the number of commands and receipt photos that the server has not received. */
export function countUnsentChanges(outbox: Outbox, photoStore: PhotoStore): number {
  const commandCount = outbox.listEntries().filter(({ state }) => state === 'queued').length;
  return commandCount + photoStore.listPhotos('waiting').length + photoStore.listPhotos('refused').length;
}

/** Like `countUnsentChanges`, for a store that is not open. */
export async function readUnsentCount(platform: Platform, storeName: string): Promise<number> {
  const store = new LocalStore(await platform.openStorage(storeName));
  const outbox = new Outbox();
  const photoStore = new PhotoStore(store, await platform.openPhotoFiles(storeName));
  await outbox.load(store);
  await photoStore.load();
  return countUnsentChanges(outbox, photoStore);
}

async function listPendingErasures({ secrets }: Platform): Promise<string[]> {
  return JSON.parse((await secrets.getItem(PENDING_ERASURES_KEY)) ?? '[]') as string[];
}

export async function setErasurePending(
  platform: Platform,
  storeName: string,
  isPending: boolean,
): Promise<void> {
  const pendingNames = await listPendingErasures(platform);
  if (pendingNames.includes(storeName) === isPending) return;
  const names = isPending ? [...pendingNames, storeName] : pendingNames.filter((name) => name !== storeName);
  if (names.length === 0) await platform.secrets.deleteItem(PENDING_ERASURES_KEY);
  else await platform.secrets.setItem(PENDING_ERASURES_KEY, JSON.stringify(names));
}

async function erasePulledRows(platform: Platform, storeName: string): Promise<void> {
  const store = new LocalStore(await platform.openStorage(storeName));
  const pullStore = new PullStore();
  await pullStore.load(store);
  await store.writeDocuments(pullStore.stageReplacement(new RowStore(), undefined).documents);
  await new SearchIndexStore(platform, storeName).eraseIndex();
  await setErasurePending(platform, storeName, false);
}

/** Repeats the erasures that failed or were interrupted. One that fails again stays pending. No store may be open. */
export async function retryPendingErasures(platform: Platform): Promise<void> {
  for (const storeName of await listPendingErasures(platform)) {
    await erasePulledRows(platform, storeName).catch(() => undefined);
  }
}
