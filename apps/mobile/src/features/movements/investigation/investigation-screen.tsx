import { selectsBins, type MovementFilter } from '@fti/domain/wire/history';
import { router, useLocalSearchParams } from 'expo-router';
import History from 'lucide-react-native/icons/rotate-ccw-clock';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { DownloadAction } from '@/shared/download-action';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Divider } from '@/ui/layout';
import { Pane } from '@/ui/pane';
import { QueryState } from '@/ui/query-state';
import { Screen } from '@/ui/screen';
import { SidePaneLayout } from '@/ui/side-pane';
import { useIsDesk } from '@/ui/theme';
import { SIZE } from '@/ui/tokens';
import { MovementPane } from '../movement-screen';
import { EntryList } from './entry-list';
import { FilterChips } from './filter-chips';
import { buildClearedFields, FILTER_FIELDS, parseFilter } from './filter-definitions';
import { TotalsFooter } from './totals-footer';
import { useInvestigation } from './use-investigation';

/** `selected` is the id of the movement that is open beside the table. */
type InvestigationParams = Partial<Record<keyof MovementFilter | 'selected', string>>;

function changeFilter(changes: MovementFilter): void {
  router.setParams({ ...changes, selected: undefined });
}

function ClearFiltersButton(): ReactNode {
  return (
    <Button
      label="Clear filters"
      variant="secondary"
      onPress={() => changeFilter(buildClearedFields(FILTER_FIELDS))}
    />
  );
}

function NoMovementsState({ filter }: { filter: MovementFilter }): ReactNode {
  if (Object.keys(filter).length === 0) {
    return (
      <EmptyState
        icon={History}
        title="No movements yet"
        message="Stock a van, and its history appears here."
      />
    );
  }
  return (
    <EmptyState icon={SearchX} title="No movements match" message="Remove a filter or choose other dates.">
      <ClearFiltersButton />
    </EmptyState>
  );
}

export function InvestigationScreen(): ReactNode {
  const params = useLocalSearchParams<InvestigationParams>();
  const isDesk = useIsDesk();
  const hasRoomForTableAndPane = useWindowDimensions().width >= SIZE.pageWidth;
  const filter = parseFilter(params);
  const investigation = useInvestigation(filter);
  const { data: entries, error, refetch } = investigation;
  const selectedId = isDesk ? params.selected : undefined;

  function selectMovement(id: string): void {
    if (isDesk) router.setParams({ selected: id });
    else router.push(`/movements/${id}`);
  }

  return (
    <Screen
      title="Movements"
      subtitle={selectsBins(filter) ? 'With running balance' : undefined}
      layout="fill"
      isWide
      headerAction={
        <DownloadAction
          description="Every movement that matches the filters, oldest first."
          path="/reports/movements"
          query={{ ...filter }}
        />
      }
    >
      <FilterChips filter={filter} onChange={changeFilter} />
      <Divider />
      <SidePaneLayout
        sidePane={selectedId && <MovementPane key={selectedId} id={selectedId} />}
        onClose={() => router.setParams({ selected: undefined })}
      >
        {entries ? (
          <Pane footer={entries.length > 0 && <TotalsFooter filter={filter} investigation={investigation} />}>
            <EntryList
              key={JSON.stringify(filter)}
              entries={entries}
              layout={isDesk && (hasRoomForTableAndPane || !selectedId) ? 'table' : 'list'}
              selectedId={selectedId}
              onSelect={selectMovement}
              empty={<NoMovementsState filter={filter} />}
            />
          </Pane>
        ) : (
          <QueryState subject="movements" error={error} onRetry={refetch}>
            {Object.keys(filter).length > 0 && <ClearFiltersButton />}
          </QueryState>
        )}
      </SidePaneLayout>
    </Screen>
  );
}
