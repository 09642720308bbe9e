import { joinDetails } from '@fti/domain/primitives/text';
import { getLocationKindLabel } from '@fti/domain/rows/locations';
import { router, useLocalSearchParams } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useSnapshot } from '@/data/hooks/use-client';
import { describeAssignees } from '@/shared/score/location-descriptions';
import { useLiveScores } from '@/shared/score/use-live-scores';
import { MovementList } from '@/shared/stock/movement-list';
import { Button } from '@/ui/button';
import { Choice, type ChoiceOption } from '@/ui/choice';
import { Column, Divider } from '@/ui/layout';
import { MissingScreen } from '@/ui/missing-screen';
import { Screen } from '@/ui/screen';
import { useIsDesk } from '@/ui/theme';
import { LocationActions } from './location-actions';
import { LocationBins } from './location-bins';
import { ScoreBreakdown } from './score/score-breakdown';
import { ShelfScreen } from './shelf-screen';

type LocationView = 'bins' | 'low' | 'movements';

const VIEW_OPTIONS: ChoiceOption<LocationView>[] = [
  { value: 'bins', label: 'Bins' },
  { value: 'low', label: 'Low' },
  { value: 'movements', label: 'Movements' },
];

export function LocationScreen(): ReactNode {
  const snapshot = useSnapshot();
  const isDesk = useIsDesk();
  const {
    id,
    view = 'bins',
    shelf,
  } = useLocalSearchParams<{ id: string; view?: LocationView; shelf?: string }>();
  useLiveScores();
  const location = snapshot.getRow('locations', id);
  if (!location) return <MissingScreen subject="location" />;
  if (shelf) return <ShelfScreen location={location} code={shelf} />;
  const canAddBin = snapshot.actor.role === 'manager' && !location.archived;
  const overview = (
    <>
      <Column padding="md" gap="md">
        <ScoreBreakdown location={location} />
        <Choice
          label="View"
          options={VIEW_OPTIONS}
          value={view}
          onChange={(value) => router.setParams({ view: value })}
        />
      </Column>
      <Divider />
    </>
  );
  // On a phone the overview scrolls away with the rows.
  const listHeader = isDesk ? undefined : overview;
  return (
    <Screen
      isWide
      layout="fill"
      title={location.name}
      subtitle={joinDetails(
        location.archived ? 'Archived' : getLocationKindLabel(location.kind),
        describeAssignees(snapshot, location),
      )}
      headerAction={
        canAddBin && (
          <Button
            label="New bin"
            icon={Plus}
            variant="onBrand"
            onPress={() => router.push(`/bins/new?location=${id}`)}
          />
        )
      }
      footer={!location.archived && <LocationActions location={location} />}
    >
      {isDesk && overview}
      {view === 'movements' ? (
        <MovementList locationId={id} header={listHeader} />
      ) : (
        <LocationBins locationId={id} isLowOnly={view === 'low'} header={listHeader} />
      )}
    </Screen>
  );
}
