import { Redirect, useLocalSearchParams } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import type { Client } from '@/data/client';
import { useClient } from '@/data/hooks/use-client';
import { buildCountDraftKey } from '@/data/queries/counts';
import { createCountValues, type CountValues } from './count-values';

/** An unfinished count keeps its entries, and gains the shelf unless it is submitted or covers every shelf. */
function addShelf(values: CountValues, code: string): CountValues {
  if (values.step === 'scope') return { ...values, step: 'entry', shelfCodes: [code] };
  if (values.step === 'review' || values.shelfCodes === null) return values;
  return { ...values, shelfCodes: Array.from(new Set([...values.shelfCodes, code])) };
}

function saveShelfDraft({ replica, platform }: Client, locationId: string, code: string): Promise<void> {
  const draftKey = buildCountDraftKey(locationId);
  const draft = replica.drafts.getDraft(draftKey) ?? {
    clientId: platform.generateId(),
    values: createCountValues(replica.snapshot.getValue(), undefined),
  };
  return replica.drafts.saveDraft(draftKey, {
    ...draft,
    values: addShelf(draft.values as CountValues, code),
  });
}

/** Puts `shelf` in the count of `location`, then opens that count. */
export function CountShelfScreen(): ReactNode {
  const client = useClient();
  const { location = '', shelf = '' } = useLocalSearchParams<{ location?: string; shelf?: string }>();
  const [isSaved, setIsSaved] = useState(false);
  const hasShelf = location !== '' && shelf !== '';
  useEffect(() => {
    if (!hasShelf) return;
    // A failed save keeps the draft in memory. Submitting reports the storage error if it persists.
    void saveShelfDraft(client, location, shelf)
      .catch(() => undefined)
      .then(() => setIsSaved(true));
  }, [client, hasShelf, location, shelf]);
  return isSaved || !hasShelf ? <Redirect href={`/count?location=${location}`} /> : null;
}
