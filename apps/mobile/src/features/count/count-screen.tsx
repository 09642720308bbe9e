import type { Location } from '@fti/domain/rows/locations';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ComponentType, type ReactNode } from 'react';
import { useClient, useSnapshot, useSnapshotSelector } from '@/data/hooks/use-client';
import { useRejectedCommand } from '@/data/hooks/use-rejected-command';
import { buildCountDraftKey, hasUnfinishedCount } from '@/data/queries/counts';
import { getCurrentLocation, listLocations } from '@/data/queries/locations';
import type { Replica } from '@/data/replica/replica';
import { NoLocationsScreen } from '@/shared/stock/no-locations-state';
import { UnassignedCountNotices } from '@/shared/sync/unassigned-count-notices';
import { FirstFrameProvider } from '@/ui/first-frame';
import { MissingScreen } from '@/ui/missing-screen';
import { Screen } from '@/ui/screen';
import type { CountValues } from './count-values';
import { EntryStep } from './entry-step';
import { ReviewStep } from './review-step';
import { ScopeStep } from './scope-step';
import { useCountForm, type CountForm, type RejectedCount } from './use-count-form';

const STEP_COMPONENTS: Record<CountValues['step'], ComponentType<{ form: CountForm }>> = {
  scope: ScopeStep,
  entry: EntryStep,
  review: ReviewStep,
};

function CountSteps({
  location,
  rejected,
}: {
  location: Location;
  rejected: RejectedCount | undefined;
}): ReactNode {
  const form = useCountForm(location, rejected);
  const StepComponent = STEP_COMPONENTS[form.step];
  return (
    <FirstFrameProvider key={form.step}>
      <StepComponent form={form} />
    </FirstFrameProvider>
  );
}

/** A location with an unfinished count comes before the current van. */
function getDefaultLocationId(replica: Replica): string | undefined {
  const snapshot = replica.snapshot.getValue();
  const draftLocation = listLocations(snapshot).find(({ id }) =>
    replica.drafts.getDraft(buildCountDraftKey(id)),
  );
  return (draftLocation ?? getCurrentLocation(snapshot))?.id;
}

/** `location` selects the location to count. `replaces` reopens a rejected count. */
export function CountScreen(): ReactNode {
  const { replica } = useClient();
  const snapshot = useSnapshot();
  const params = useLocalSearchParams<Partial<Record<'location' | 'replaces', string>>>();
  const rejected = useRejectedCommand('count', params.replaces);
  const [defaultLocationId] = useState(() => getDefaultLocationId(replica));
  const locationId =
    rejected?.location_id || params.location || defaultLocationId || getCurrentLocation(snapshot)?.id;
  const isCounting = useSnapshotSelector(() => hasUnfinishedCount(replica, locationId ?? ''));
  if (!locationId) return <NoLocationsScreen title="Cycle Count" />;
  const location = snapshot.getRow('locations', locationId);
  if (!location && isCounting) {
    return (
      <Screen title="Cycle Count">
        <UnassignedCountNotices />
      </Screen>
    );
  }
  if (!location) return <MissingScreen subject="location" />;
  return <CountSteps key={rejected?.client_id ?? location.id} location={location} rejected={rejected} />;
}
