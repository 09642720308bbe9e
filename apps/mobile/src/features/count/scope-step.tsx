import { formatCount, joinDetails } from '@fti/domain/primitives/text';
import { formatDate } from '@fti/domain/primitives/time';
import { router } from 'expo-router';
import Boxes from 'lucide-react-native/icons/boxes';
import { useMemo, type ReactNode } from 'react';
import { useSnapshot } from '@/data/hooks/use-client';
import { listRecountBins } from '@/data/queries/counts';
import { listLocations } from '@/data/queries/locations';
import { LocationPickerRow } from '@/shared/pickers/location-picker';
import { useIdSet } from '@/shared/use-id-set';
import { Button } from '@/ui/button';
import { CheckboxRow } from '@/ui/checkbox-row';
import { EmptyState } from '@/ui/empty-state';
import { Column } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { RowGroup } from '@/ui/panel';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { VirtualList } from '@/ui/virtual-list';
import { listShelves, type Shelf } from './count-bins';
import { CountTodayNotice } from './count-today-notice';
import type { CountForm } from './use-count-form';

function getStartLabel(shelves: Shelf[], selectedCodes: string[]): string {
  if (shelves.length === 0) return 'Start counting';
  if (selectedCodes.length > 0) return `Count ${formatCount(selectedCodes.length, 'shelf', 'shelves')}`;
  const binCount = shelves.reduce((total, shelf) => total + shelf.binCount, 0);
  return binCount === 1 ? 'Count 1 bin' : `Count all ${formatCount(binCount, 'bin')}`;
}

function RecountNotice({ form }: { form: CountForm }): ReactNode {
  const bins = listRecountBins(useSnapshot(), form.location.id);
  if (bins.length === 0) return null;
  return (
    <Notice
      tone="warning"
      title={`${formatCount(bins.length, 'bin needs', 'bins need')} a recount`}
      message="More went out after the last count than that count found, so the stock was left as it was."
    >
      <Button
        label={`Recount ${formatCount(bins.length, 'bin')}`}
        variant="secondary"
        onPress={() => form.startWithBins(bins)}
      />
    </Notice>
  );
}

export function ScopeStep({ form }: { form: CountForm }): ReactNode {
  const { location, setValue } = form;
  const snapshot = useSnapshot();
  const shelves = useMemo(() => listShelves(snapshot, location.id), [snapshot, location.id]);
  const selection = useIdSet();
  const selectedCodes = Array.from(selection.ids);

  function startCount(): void {
    setValue('shelfCodes', selectedCodes.length > 0 ? selectedCodes : null);
    setValue('step', 'entry');
  }

  const header = (
    <Column padding="lg" gap="md">
      {listLocations(snapshot).length > 1 && (
        <RowGroup>
          <LocationPickerRow
            preposition="In"
            location={location}
            onChange={(locationId) => router.setParams({ location: locationId })}
          />
        </RowGroup>
      )}
      <RecountNotice form={form} />
      <CountTodayNotice form={form} />
      {shelves.length > 0 && (
        <Text variant="detail" color="muted">
          Count everything, or tick some shelves. Expected quantities stay hidden until you submit.
        </Text>
      )}
    </Column>
  );
  return (
    <Screen
      title="Cycle Count"
      subtitle={joinDetails(
        location.name,
        location.last_counted_at
          ? `last full count ${formatDate(location.last_counted_at)}`
          : 'no full count yet',
      )}
      layout="fill"
      footer={<Button label={getStartLabel(shelves, selectedCodes)} onPress={startCount} />}
    >
      <VirtualList
        items={shelves}
        getKey={(shelf) => shelf.code}
        header={header}
        renderItem={({ code, binCount }) => (
          <CheckboxRow
            title={`Shelf ${code}`}
            trailing={<Text color="muted">{formatCount(binCount, 'bin')}</Text>}
            isChecked={selection.ids.has(code)}
            onChange={(isChecked) => selection.setIncluded([code], isChecked)}
          />
        )}
        empty={
          <EmptyState
            icon={Boxes}
            title="No bins yet"
            message="Start counting, then scan or add each part that is here."
          />
        }
      />
    </Screen>
  );
}
