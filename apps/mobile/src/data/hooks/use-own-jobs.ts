import { useMemo } from 'react';
import { listOwnJobs, type OwnJob } from '../queries/jobs';
import { useOrganization, useSnapshot } from './use-client';
import { useNow } from './use-now';

export function useOwnJobs(): OwnJob[] {
  const snapshot = useSnapshot();
  const now = useNow();
  const { time_zone } = useOrganization();
  return useMemo(() => listOwnJobs(snapshot, now, time_zone), [snapshot, now, time_zone]);
}
