import { LOCATION_KIND_LABELS } from '@fti/domain/rows/locations';
import { joinDetails } from '@fti/domain/text';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useSnapshot } from '@/data/hooks/use-client';
import { getMemberName } from '@/data/queries/members';
import { MovementList } from '@/shared/stock/movement-list';
import { Choice, type ChoiceOption } from '@/ui/choice';
import { Column, Divider } from '@/ui/layout';
import { MissingScreen } from '@/ui/missing-screen';
import { Screen } from '@/ui/screen';
import { LocationBins } from './location-bins';

type LocationView = 'bins' | 'low' | 'movements';

const VIEW_OPTIONS: ChoiceOption<LocationView>[] = [
  { value: 'bins', label: 'Bins' },
  { value: 'low', label: 'Low' },
  { value: 'movements', label: 'Movements' },
];

export function LocationScreen(): ReactNode {
  const snapshot = useSnapshot();
  const { id, view = 'bins' } = useLocalSearchParams<{ id: string; view?: LocationView }>();
  const location = snapshot.getRow('locations', id);
  if (!location) return <MissingScreen subject="location" />;
  const memberNames = location.assigned_member_ids.map((memberId) => getMemberName(snapshot, memberId));
  return (
    <Screen
      isWide
      layout="fill"
      title={location.name}
      subtitle={joinDetails(LOCATION_KIND_LABELS[location.kind], memberNames.join(', '))}
    >
      <Column padding="md">
        <Choice
          label="View"
          options={VIEW_OPTIONS}
          value={view}
          onChange={(value) => router.setParams({ view: value })}
        />
      </Column>
      <Divider />
      {view === 'movements' ? (
        <MovementList locationId={id} />
      ) : (
        <LocationBins locationId={id} isLowOnly={view === 'low'} />
      )}
    </Screen>
  );
}
