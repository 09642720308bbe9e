import type { Organization } from '@fti/domain/rows/organization';
import { atom, useAtomValue } from 'jotai';
import { useSyncExternalStore } from 'react';
import { UnreachableError } from '../api/http';
import type { Client } from '../client';
import type { Snapshot } from '../replica/snapshot';
import type { SyncStatus } from '../sync/sync-engine';

/** Undefined while nobody is signed in. */
export const clientAtom = atom<Client | undefined>(undefined);

export function useClient(): Client {
  const client = useAtomValue(clientAtom);
  if (!client) throw new Error('useClient was called outside the signed-in layout');
  return client;
}

/** Returns the current rows, and renders again whenever a command or a pull changes them. */
export function useSnapshot(): Snapshot {
  const { snapshot } = useClient().replica;
  return useSyncExternalStore(snapshot.subscribe, snapshot.getValue);
}

export function useOrganization(): Organization {
  const [organization] = useSnapshot().listRows('organizations');
  if (!organization) throw new Error('useOrganization was called before the first download');
  return organization;
}

export function useSyncStatus(): SyncStatus {
  const { status } = useClient().sync;
  return useSyncExternalStore(status.subscribe, status.getValue);
}

/** Whether the last sync could not reach the server or its database. */
export function useIsOffline(): boolean {
  const { status } = useClient().sync;
  return useSyncExternalStore(status.subscribe, () => status.getValue().error instanceof UnreachableError);
}
