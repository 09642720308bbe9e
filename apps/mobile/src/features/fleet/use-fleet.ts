import { listAttentionItems } from '@fti/domain/fleet/attention';
import { listAttentionEntries, type AttentionEntry } from '@fti/domain/fleet/attention-entries';
import { listDuplicateIds } from '@fti/domain/fleet/catalog-attention';
import { sumStockByLocation, type StockByLocation } from '@fti/domain/fleet/stock-totals';
import type { Timestamp } from '@fti/domain/primitives/time';
import type { Product, Property } from '@fti/domain/rows/catalog';
import type { Bin } from '@fti/domain/rows/stock';
import type { FleetActivity } from '@fti/domain/wire/fleet';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';
import { useClient, useIsOffline, useSnapshot } from '@/data/hooks/use-client';
import { cacheByRows } from '@/data/queries/cached-sort';
import type { Snapshot } from '@/data/replica/snapshot';

const FLEET_PATH = '/api/fleet';
const REFRESH_INTERVAL_MS = 20_000;

// These outlive Home, which a browser mounts anew each time that the sidebar opens it.
const getStockByLocation = cacheByRows((products: readonly Product[]) =>
  cacheByRows((bins: readonly Bin[]) => sumStockByLocation(bins, products)),
);
const getDuplicateIds = cacheByRows((products: readonly Product[]) =>
  cacheByRows((properties: readonly Property[]) => listDuplicateIds(products, properties)),
);

export interface Fleet {
  now: Timestamp;
  stockByLocation: StockByLocation;
  attentionEntries: AttentionEntry[];
  /** The last successful read, if any. */
  activity: FleetActivity | undefined;
  hasReadFailed: boolean;
  refetch: () => void;
}

interface DeviceSample {
  refreshedAtMs: number;
  now: Timestamp;
  rows: Snapshot;
  bins: readonly Bin[];
  products: readonly Product[];
  properties: readonly Property[];
}

/** Reads on focus, on reconnecting, when a command's result arrives, and on an interval. */
function useActivityQuery(): UseQueryResult<FleetActivity> {
  const { api } = useClient();
  const isOffline = useIsOffline();
  // A manager pulls the results of their own commands, and of other people's only the rejections.
  const commandResults = useSnapshot().listRows('command_results');
  const query = useQuery({
    queryKey: [FLEET_PATH],
    queryFn: () => api.request<FleetActivity>(FLEET_PATH),
    // A static query is exempt from the refetch after each sync, which a busy fleet triggers every second.
    staleTime: 'static',
  });
  const { refetch } = query;
  useEffect(() => {
    void refetch();
  }, [refetch, isOffline, commandResults]);
  useFocusEffect(
    useCallback(() => {
      const refresh = (): void => void refetch({ cancelRefetch: false });
      refresh();
      const timer = setInterval(refresh, REFRESH_INTERVAL_MS);
      return () => clearInterval(timer);
    }, [refetch]),
  );
  return query;
}

/** Returns the device's rows as they were when `refreshedAtMs` last changed. */
function useDeviceSample(refreshedAtMs: number): DeviceSample {
  const { clock } = useClient().replica;
  const rows = useSnapshot();
  const takeSample = (): DeviceSample => ({
    refreshedAtMs,
    now: clock.getTimestamp(),
    rows,
    bins: rows.listRows('bins'),
    products: rows.listRows('products'),
    properties: rows.listRows('properties'),
  });
  const [sample, setSample] = useState(takeSample);
  if (sample.refreshedAtMs !== refreshedAtMs) setSample(takeSample());
  return sample;
}

/** The totals read whole tables, so they follow each attempt to read the server instead of each pull. */
export function useFleet(): Fleet {
  const { data: activity, dataUpdatedAt, errorUpdatedAt, refetch } = useActivityQuery();
  const { now, rows, bins, products, properties } = useDeviceSample(Math.max(dataUpdatedAt, errorUpdatedAt));
  const stockByLocation = getStockByLocation(products)(bins);
  const hasReadFailed = errorUpdatedAt > dataUpdatedAt;
  const deviceCandidateIds = hasReadFailed && !activity ? getDuplicateIds(products)(properties) : undefined;
  const items = listAttentionItems({ rows, now, stockByLocation, activity, deviceCandidateIds });
  const attentionEntries = listAttentionEntries(rows, items, now);
  return {
    now,
    stockByLocation,
    attentionEntries,
    activity,
    hasReadFailed,
    refetch: () => void refetch(),
  };
}
