import { countLabelsPerPage, countPages, LABEL_FORMATS } from '@fti/domain/labels/label-formats';
import { formatCount } from '@fti/domain/primitives/text';
import type { Location } from '@fti/domain/rows/locations';
import { validateLabelCount, type LabelRequest } from '@fti/domain/wire/labels';
import { useLocalSearchParams } from 'expo-router';
import Printer from 'lucide-react-native/icons/printer';
import Van from 'lucide-react-native/icons/van';
import { useMemo, useState, type ReactNode } from 'react';
import { useAction } from '@/data/hooks/use-action';
import { useClient, useIsOffline, useSnapshot } from '@/data/hooks/use-client';
import { listLocations } from '@/data/queries/locations';
import { LocationChecklist } from '@/shared/pickers/location-checklist';
import { NoLocationsScreen } from '@/shared/stock/no-locations-state';
import { useDownload } from '@/shared/use-download';
import { Button } from '@/ui/button';
import { ListRow } from '@/ui/list-row';
import { ErrorNotice } from '@/ui/notice';
import { Pane } from '@/ui/pane';
import { RowGroup, Section } from '@/ui/panel';
import { Screen, ScrollColumn } from '@/ui/screen';
import { Sheet } from '@/ui/sheet';
import { SplitView } from '@/ui/split-view';
import { useIsDesk } from '@/ui/theme';
import { LabelOptions } from './label-options';
import { countLabels } from './label-selection';

const TITLE = 'Labels';

function describePrintJob(labelCount: number, request: LabelRequest): string {
  const format = LABEL_FORMATS[request.format];
  const labelsText = formatCount(labelCount, 'label');
  if (countLabelsPerPage(format) === 1) return labelsText;
  return `${labelsText} on ${formatCount(countPages(format, labelCount, request.start_position), 'sheet')}`;
}

function PrintFooter({ request }: { request: LabelRequest }): ReactNode {
  const { sync } = useClient();
  const snapshot = useSnapshot();
  const offlineReason = useIsOffline() ? 'Needs a connection' : undefined;
  const labelCount = useMemo(() => countLabels(snapshot, request), [snapshot, request]);
  const download = useDownload();
  const print = useAction(async () => {
    // The count includes bins that are still in the outbox.
    await sync.synchronize();
    download.run('/api/labels', { json: request });
  });
  const selectionError =
    request.location_ids.length === 0 ? 'Choose locations first' : validateLabelCount(labelCount);
  return (
    <>
      <ErrorNotice message={download.error} />
      <Button
        label={`Print ${describePrintJob(labelCount, request)}`}
        icon={Printer}
        blockedReason={selectionError ?? offlineReason}
        isBusy={print.isRunning || download.isRunning}
        onPress={print.run}
      />
    </>
  );
}

function LocationsSection({
  selected,
  checklist,
}: {
  selected: Location[];
  checklist: ReactNode;
}): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = (): void => setIsOpen(false);
  const title = selected.length > 1 ? formatCount(selected.length, 'location') : selected[0]?.name;
  return (
    <Section title="Locations">
      <RowGroup>
        <ListRow icon={Van} title={title ?? 'Choose locations'} onPress={() => setIsOpen(true)} />
      </RowGroup>
      {isOpen && (
        <Sheet
          title="Choose locations"
          layout="fill"
          footer={<Button label="Done" onPress={closeSheet} />}
          onClose={closeSheet}
        >
          {checklist}
        </Sheet>
      )}
    </Section>
  );
}

/** `location` and `shelf` preselect what is labelled. */
export function LabelsScreen(): ReactNode {
  const locations = listLocations(useSnapshot());
  const isDesk = useIsDesk();
  const params = useLocalSearchParams<{ location?: string; shelf?: string }>();
  const [request, setRequest] = useState<LabelRequest>({
    location_ids: locations
      .filter(({ id }) => id === params.location || locations.length === 1)
      .map(({ id }) => id),
    shelf_code: params.shelf || null,
    includes_shelves: true,
    parts: 'all',
    format: 'avery_5160',
    start_position: 1,
  });
  if (locations.length === 0) return <NoLocationsScreen title={TITLE} />;
  const updateRequest = (changes: Partial<LabelRequest>): void => setRequest({ ...request, ...changes });
  const checklist = (
    <LocationChecklist
      locations={locations}
      selectedIds={request.location_ids}
      onChange={(location_ids) => updateRequest({ location_ids })}
    />
  );
  const options = <LabelOptions request={request} onChange={updateRequest} />;
  const footer = <PrintFooter request={request} />;
  if (isDesk) {
    return (
      <Screen isWide layout="fill" title={TITLE}>
        <SplitView
          list={checklist}
          detail={
            <Pane footer={footer}>
              <ScrollColumn>{options}</ScrollColumn>
            </Pane>
          }
        />
      </Screen>
    );
  }
  return (
    <Screen title={TITLE} footer={footer}>
      <LocationsSection
        selected={locations.filter(({ id }) => request.location_ids.includes(id))}
        checklist={checklist}
      />
      {options}
    </Screen>
  );
}
