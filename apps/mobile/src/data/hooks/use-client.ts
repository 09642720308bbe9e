import type { Organization } from '@fti/domain/rows/organization';
import type { TableName, Tables } from '@fti/domain/rows/tables';
import { atom, useAtomValue } from 'jotai';
import { useState } from 'react';
import { isOfflineError } from '../api/http';
import type { Client } from '../client';
import type { Snapshot } from '../replica/snapshot';
import type { SyncStatus } from '../sync/sync-engine';
import { useObservable, useObservableSelector } from './use-observable';

/** Undefined while nobody is signed in. */
export const clientAtom = atom<Client | undefined>(undefined);

export function useClient(): Client {
  const client = useAtomValue(clientAtom);
  if (!client) throw new Error('useClient was called outside the signed-in layout');
  return client;
}

/** Returns the current rows, and renders again whenever a command or a pull changes them. */
export function useSnapshot(): Snapshot {
  return useObservable(useClient().replica.snapshot);
}

/** Renders again only when the result of `select` changes. It must be a primitive or keep its identity. */
export function useSnapshotSelector<Result>(select: (snapshot: Snapshot) => Result): Result {
  return useObservableSelector(useClient().replica.snapshot, select);
}

/** Renders again only when `table` changes. */
export function useRows<Table extends TableName>(table: Table): readonly Tables[Table][] {
  return useSnapshotSelector((snapshot) => snapshot.listRows(table));
}

/** Returns a snapshot that keeps its identity until one of `tables` changes. Read no other table from it. */
export function useTablesSnapshot(tables: readonly TableName[]): Snapshot {
  const snapshot = useSnapshot();
  const rowLists = tables.map((table) => snapshot.listRows(table));
  const [cached, setCached] = useState({ snapshot, rowLists });
  if (rowLists.some((rows, index) => rows !== cached.rowLists[index])) setCached({ snapshot, rowLists });
  return cached.snapshot;
}

export function useOrganization(): Organization {
  const [organization] = useRows('organizations');
  if (!organization) throw new Error('useOrganization was called before the first download');
  return organization;
}

export function useSyncStatus(): SyncStatus {
  return useObservable(useClient().sync.status);
}

/** Whether the last sync could not reach the server or its database. */
export function useIsOffline(): boolean {
  return useObservableSelector(useClient().sync.status, ({ error }) => isOfflineError(error));
}

/** How much of the catalog has arrived, from 0 to 99. Undefined once all of it has. Until then no part is unknown. */
export function useCatalogPercent(): number | undefined {
  return useObservable(useClient().replica.catalogPercent);
}
