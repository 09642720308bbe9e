import { REPORT_NAMES, REPORTS } from '@fti/domain/reports/definitions';
import { describeLocation } from '@fti/domain/rows/descriptions';
import { useState, type ReactNode } from 'react';
import { useSnapshot } from '@/data/hooks/use-client';
import { sortLocationsByName } from '@/data/queries/locations';
import { PeriodSheet } from '@/shared/period/period-sheet';
import { toLocationOption } from '@/shared/pickers/location-picker';
import { PickerSheet } from '@/shared/pickers/picker-sheet';
import { Choice } from '@/ui/choice';
import { FilterChip, FilterChipRow } from '@/ui/filter-chip';
import { Column, Divider } from '@/ui/layout';
import { useIsDesk } from '@/ui/theme';
import {
  describeDates,
  describeGrouping,
  describeSupplierFilter,
  UNGROUPED,
  type ReportParams,
  type ReportView,
} from './report-view';

type Setting = 'report' | 'dates' | 'grouping' | 'location';

interface ReportControlsProps {
  view: ReportView;
  onChange: (changes: ReportParams) => void;
}

function SettingSheet({
  setting,
  view,
  onChange,
  onClose,
}: ReportControlsProps & { setting: Setting; onClose: () => void }): ReactNode {
  const snapshot = useSnapshot();
  const { name, query } = view;
  switch (setting) {
    case 'report':
      return (
        <PickerSheet
          title="Choose a report"
          options={REPORT_NAMES.map((id) => ({ id, title: REPORTS[id].title }))}
          selectedId={name}
          onSelect={(report) => onChange({ report, group_by: undefined, supplier: undefined })}
          onClose={onClose}
        />
      );
    case 'dates':
      return (
        <PeriodSheet
          period={query}
          isSingleDay={REPORTS[name].isPointInTime}
          onSelect={onChange}
          onClose={onClose}
        />
      );
    case 'grouping':
      return (
        <PickerSheet
          title="Show totals"
          options={[...REPORTS[name].dimensions, undefined].map((groupBy) => ({
            id: groupBy ?? UNGROUPED,
            title: describeGrouping(groupBy),
          }))}
          selectedId={query.group_by ?? UNGROUPED}
          onSelect={(group_by) => onChange({ group_by })}
          onClose={onClose}
        />
      );
    case 'location':
      return (
        <PickerSheet
          title="Choose a location"
          options={sortLocationsByName(snapshot.listRows('locations')).map(toLocationOption)}
          selectedId={query.location_id}
          onSelect={(location_id) => onChange({ location_id })}
          onClose={onClose}
        />
      );
  }
}

/** Chooses the report, its dates, its grouping and its location. */
export function ReportControls({ view, onChange }: ReportControlsProps): ReactNode {
  const snapshot = useSnapshot();
  const isDesk = useIsDesk();
  const [openSetting, setOpenSetting] = useState<Setting>();
  const { group_by, location_id } = view.query;
  const clearSupplier = (): void => onChange({ supplier: undefined });
  return (
    <>
      {isDesk && (
        <>
          <Column padding="md">
            <Choice
              label="Report"
              options={REPORT_NAMES.map((value) => ({ value, label: REPORTS[value].title }))}
              value={view.name}
              onChange={(report) => onChange({ report, group_by: undefined, supplier: undefined })}
            />
          </Column>
          <Divider />
        </>
      )}
      <FilterChipRow wrap>
        {!isDesk && (
          <FilterChip
            label="Report"
            value={REPORTS[view.name].title}
            onPress={() => setOpenSetting('report')}
          />
        )}
        <FilterChip label="Dates" value={describeDates(view)} onPress={() => setOpenSetting('dates')} />
        <FilterChip
          label="Totals"
          value={describeGrouping(group_by)}
          onPress={() => setOpenSetting('grouping')}
        />
        <FilterChip
          label="Location"
          value={location_id && describeLocation(snapshot, location_id)}
          onPress={() => setOpenSetting('location')}
          onClear={() => onChange({ location_id: undefined })}
        />
        {view.query.supplier !== undefined && (
          <FilterChip
            label="Supplier"
            value={describeSupplierFilter(view)}
            onPress={clearSupplier}
            onClear={clearSupplier}
          />
        )}
      </FilterChipRow>
      {openSetting && (
        <SettingSheet
          setting={openSetting}
          view={view}
          onChange={onChange}
          onClose={() => setOpenSetting(undefined)}
        />
      )}
    </>
  );
}
