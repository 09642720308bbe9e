import { filterByWords } from '@fti/domain/search/word-filter';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { EmptyState } from '@/ui/empty-state';
import { Column, Divider } from '@/ui/layout';
import { Panel } from '@/ui/panel';
import { SearchField } from '@/ui/text-field';
import { useIsDesk } from '@/ui/theme';
import { useFilterText } from '@/ui/use-saved-param';
import { VirtualList } from '@/ui/virtual-list';
import type { RankedLocation } from './ranked-locations';
import { RankingRow } from './ranking-row';
import { RankingTable } from './ranking-table';
import type { Fleet } from './use-fleet';

interface LocationRankingProps {
  locations: RankedLocation[];
  fleet: Fleet;
  /** Shown above the filter. */
  children: ReactNode;
}

export function LocationRanking({ locations, fleet, children }: LocationRankingProps): ReactNode {
  const isDesk = useIsDesk();
  const [query, setQuery] = useFilterText();
  const matches = filterByWords(locations, query, ({ name, assignees }) => `${name} ${assignees}`);
  const empty = (
    <EmptyState icon={SearchX} title="No locations match" message="Change the filter to see more." />
  );
  const header = (
    <>
      {children}
      <SearchField label="Filter by location or person" value={query} onChangeText={setQuery} />
    </>
  );
  if (isDesk) {
    return (
      <Column fill gap="md">
        {header}
        <Panel flush fill>
          <RankingTable locations={matches} fleet={fleet} empty={empty} />
        </Panel>
      </Column>
    );
  }
  return (
    <VirtualList
      header={
        <>
          <Column padding="md" gap="md">
            {header}
          </Column>
          <Divider />
        </>
      }
      items={matches}
      getKey={(location) => location.id}
      renderItem={(location) => <RankingRow location={location} now={fleet.now} />}
      empty={empty}
    />
  );
}
