import { LIMITS } from '@fti/domain/primitives/limits';
import { toSerialKey } from '@fti/domain/serial-numbers/serial-entries';
import { MIN_SERIAL_QUERY_LENGTH } from '@fti/domain/wire/installations';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useSnapshot } from '@/data/hooks/use-client';
import { useInstalledParts } from '@/data/hooks/use-installed-parts';
import type { InstalledPart } from '@/data/queries/installations';
import type { Snapshot } from '@/data/replica/snapshot';
import { Button } from '@/ui/button';
import { Divider } from '@/ui/layout';
import { ListHeading } from '@/ui/list-heading';
import { useDelayedValue } from '@/ui/use-delayed-value';
import { getInstalledPartKey, InstalledPartRow } from './installed-part-list';

const SHOWN_MATCH_COUNT = 2;
/** Each query is a request, so it waits for a pause in typing. */
export const SERIAL_QUERY_DELAY_MS = 250;

export function hasSerializedProducts(snapshot: Snapshot): boolean {
  return snapshot.findRows('products', { is_serialized: true }).length > 0;
}

/** Opens the property where `part` is, or its issue when that has none. */
export function getOpenAction({ installation }: InstalledPart): (() => void) | undefined {
  const { id, property_id, is_accessible } = installation;
  if (property_id !== null) return () => router.push(`/properties/${property_id}`);
  return is_accessible ? () => router.push(`/issues/${id}`) : undefined;
}

/** The first of the `parts` that match `query`. */
export function SerialMatches({ query, parts }: { query: string; parts: InstalledPart[] }): ReactNode {
  if (parts.length === 0) return null;
  return (
    <>
      <ListHeading title="Serial numbers" />
      {parts.slice(0, SHOWN_MATCH_COUNT).map((part) => (
        <InstalledPartRow key={getInstalledPartKey(part)} part={part} onPress={getOpenAction(part)} />
      ))}
      {parts.length > SHOWN_MATCH_COUNT && (
        <Button
          label="All matching serial numbers"
          variant="plain"
          shape="compact"
          onPress={() => router.push(`/serial-numbers?q=${encodeURIComponent(query)}`)}
        />
      )}
      <Divider />
    </>
  );
}

/** Returns the installed parts whose serial number matches a search for products. */
export function useSerialMatches(query: string): InstalledPart[] {
  const snapshot = useSnapshot();
  const serial_number = useDelayedValue(query.trim(), SERIAL_QUERY_DELAY_MS);
  // A fraction, such as 3/4, is the size of a part.
  const isSerialLike =
    toSerialKey(serial_number).length > MIN_SERIAL_QUERY_LENGTH &&
    serial_number.length <= LIMITS.barcodeLength &&
    /\d/.test(serial_number) &&
    !/\b\d\/\d\b/.test(serial_number);
  return useInstalledParts(isSerialLike && hasSerializedProducts(snapshot) ? { serial_number } : undefined)
    .parts;
}
