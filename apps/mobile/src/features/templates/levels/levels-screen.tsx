import { formatCount } from '@fti/domain/primitives/text';
import type { Location } from '@fti/domain/rows/locations';
import { router, useLocalSearchParams } from 'expo-router';
import Boxes from 'lucide-react-native/icons/boxes';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState, type ReactNode } from 'react';
import { useSnapshot } from '@/data/hooks/use-client';
import { getCurrentLocation, listLocations } from '@/data/queries/locations';
import { getBinSearchFields } from '@/data/queries/search-fields';
import { getLocationGlyph, toLocationOption } from '@/shared/pickers/location-picker';
import { PickerSheet } from '@/shared/pickers/picker-sheet';
import { NoLocationsScreen } from '@/shared/stock/no-locations-state';
import { useWordFilter } from '@/shared/use-word-filter';
import { Button, IconButton } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { HiddenWhileTyping } from '@/ui/hidden-while-typing';
import { Column, Row } from '@/ui/layout';
import { ErrorNotice } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { ConfirmSheet } from '@/ui/sheet';
import { SearchField } from '@/ui/text-field';
import { useFilterText } from '@/ui/use-saved-param';
import { LevelGrid } from './level-grid';
import { SetAllSheet } from './set-all-sheet';
import { useLevelsForm, type LevelsForm } from './use-levels-form';

const TITLE = 'Edit levels';

/** It sits in the title band, so the grid keeps its height while a phone's keyboard is open. */
function LocationButton({ location }: { location: Location }): ReactNode {
  const snapshot = useSnapshot();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        label="Location"
        icon={getLocationGlyph(location.kind)}
        variant="onBrand"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PickerSheet
          title="Edit the levels of"
          options={listLocations(snapshot).map(toLocationOption)}
          selectedId={location.id}
          onSelect={(locationId) => router.setParams({ location: locationId })}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

function LevelsFooter({ form }: { form: LevelsForm }): ReactNode {
  const [isDiscarding, setIsDiscarding] = useState(false);
  const binsText = formatCount(form.changedCount, 'bin');
  return (
    <>
      <ErrorNotice message={form.submit.error} />
      <Row>
        {form.changedCount > 0 && (
          <IconButton label="Discard changes" icon={Undo2} onPress={() => setIsDiscarding(true)} />
        )}
        <Button
          fill
          label={`Save ${binsText}`}
          blockedReason={form.blockedReason}
          isBusy={form.submit.isRunning}
          onPress={form.submit.run}
        />
      </Row>
      {isDiscarding && (
        <ConfirmSheet
          isDestructive
          title="Discard changes?"
          message={`Your unsaved changes to ${binsText} will be lost.`}
          confirmLabel="Discard"
          onConfirm={() => {
            form.discardEdits();
            setIsDiscarding(false);
          }}
          onClose={() => setIsDiscarding(false)}
        />
      )}
    </>
  );
}

function LocationLevels({ location }: { location: Location }): ReactNode {
  const form = useLevelsForm(location);
  const [query, setQuery] = useFilterText();
  const [isSettingAll, setIsSettingAll] = useState(false);
  const views = useWordFilter(form.binViews, query, getBinSearchFields);
  return (
    <Screen
      layout="fill"
      title={TITLE}
      subtitle={location.name}
      headerAction={<LocationButton location={location} />}
      footer={<LevelsFooter form={form} />}
    >
      <HiddenWhileTyping>
        <Row padding="md">
          <Column fill>
            <SearchField label="Part or shelf" value={query} onChangeText={setQuery} />
          </Column>
          {views.length > 0 && (
            <Button label="Set all" variant="secondary" onPress={() => setIsSettingAll(true)} />
          )}
        </Row>
      </HiddenWhileTyping>
      {views.length > 0 ? (
        <LevelGrid views={views} form={form} />
      ) : (
        <EmptyState
          icon={Boxes}
          title="No bins here"
          message="Change the filter, import bins or apply a template."
        />
      )}
      {isSettingAll && (
        <SetAllSheet
          binCount={views.length}
          onConfirm={(texts) =>
            form.editLevels(
              views.map((view) => view.bin.id),
              texts,
            )
          }
          onClose={() => setIsSettingAll(false)}
        />
      )}
    </Screen>
  );
}

/** `location` selects the location whose levels are edited. */
export function LevelsScreen(): ReactNode {
  const params = useLocalSearchParams<{ location?: string }>();
  const snapshot = useSnapshot();
  const location = snapshot.getRow('locations', params.location ?? '') ?? getCurrentLocation(snapshot);
  if (location) return <LocationLevels key={location.id} location={location} />;
  return <NoLocationsScreen title={TITLE} />;
}
