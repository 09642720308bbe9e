import { IDLE_AFTER_DAYS } from '@fti/domain/advice/idle-stock';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useSnapshot } from '@/data/hooks/use-client';
import { listLocations } from '@/data/queries/locations';
import { LocationPickerRow } from '@/shared/pickers/location-picker';
import { NoLocationsScreen } from '@/shared/stock/no-locations-state';
import { Choice } from '@/ui/choice';
import { Column, Divider } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { BinsToCount, IdleStock } from './bin-lists';
import { LevelSuggestions } from './level-suggestions';

const TITLE = 'Stock advice';

const VIEWS = [
  {
    value: 'levels',
    label: 'Levels',
    Content: LevelSuggestions,
    summary: 'The minimum covers the busiest week. The maximum adds two average weeks.',
  },
  {
    value: 'idle',
    label: 'Not moving',
    Content: IdleStock,
    summary: `No movement in ${IDLE_AFTER_DAYS} days. Open a bin to transfer its stock.`,
  },
  {
    value: 'count',
    label: 'Count today',
    Content: BinsToCount,
    summary: 'Chosen by value, movement and time since the last count. Technicians see this list on Count.',
  },
] as const;

export function AdviceScreen(): ReactNode {
  const snapshot = useSnapshot();
  const params = useLocalSearchParams<{ location?: string; view?: string }>();
  const location = snapshot.getRow('locations', params.location ?? '') ?? listLocations(snapshot)[0];
  const { value, summary, Content } = VIEWS.find((view) => view.value === params.view) ?? VIEWS[0];
  if (!location) return <NoLocationsScreen title={TITLE} />;
  return (
    <Screen title={TITLE} layout="fill">
      <LocationPickerRow
        preposition="For"
        location={location}
        onChange={(locationId) => router.setParams({ location: locationId })}
      />
      <Divider />
      <Column padding="md" gap="sm">
        <Choice
          label="View"
          options={[...VIEWS]}
          value={value}
          onChange={(view) => router.setParams({ view })}
        />
        <Text variant="detail" color="muted">
          {summary}
        </Text>
      </Column>
      <Divider />
      <Content key={location.id} locationId={location.id} />
    </Screen>
  );
}
