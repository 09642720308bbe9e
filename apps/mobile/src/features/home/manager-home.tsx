import { getScoreBand, SCORE_BANDS } from '@fti/domain/score/band';
import { filterByWords, joinDetails } from '@fti/domain/text';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState, type ReactNode } from 'react';
import { useOrganization, useSnapshot } from '@/data/hooks/use-client';
import { useLiveScores } from '@/shared/score/use-live-scores';
import { NoLocationsState } from '@/shared/stock/no-locations-state';
import { EmptyState } from '@/ui/empty-state';
import { Column, Divider } from '@/ui/layout';
import { Panel } from '@/ui/panel';
import { SCORE_BAND_STYLES } from '@/ui/score-badge';
import { Screen, ScrollColumn } from '@/ui/screen';
import { SearchField } from '@/ui/text-field';
import { useIsDesk } from '@/ui/theme';
import { VirtualList } from '@/ui/virtual-list';
import { PendingCount } from './pending-count';
import { listRankedLocations, type RankedLocation } from './ranked-locations';
import { RankingRow } from './ranking-row';
import { RankingTable } from './ranking-table';
import { RejectionsNotice } from './rejections-notice';
import { SetupChecklist } from './setup-checklist';

/** Returns, for example, "1 poor · 2 fair · 4 good". */
function summarizeBands(locations: RankedLocation[]): string {
  return joinDetails(
    ...SCORE_BANDS.map((band) => {
      const locationCount = locations.filter(({ score }) => getScoreBand(score) === band).length;
      return locationCount > 0 && `${locationCount} ${SCORE_BAND_STYLES[band].word.toLowerCase()}`;
    }),
  );
}

function LocationRanking({ locations }: { locations: RankedLocation[] }): ReactNode {
  const isDesk = useIsDesk();
  const [query, setQuery] = useState('');
  const matches = filterByWords(locations, query, ({ name, assignees }) => `${name} ${assignees}`);
  const empty = (
    <EmptyState icon={SearchX} title="No locations match" message="Change the filter to see more." />
  );
  const header = (
    <>
      <RejectionsNotice />
      <SetupChecklist />
      <SearchField label="Filter by location or person" value={query} onChangeText={setQuery} />
    </>
  );
  if (isDesk) {
    return (
      <Column fill padding="lg" gap="md">
        {header}
        <Panel flush fill>
          <RankingTable locations={matches} empty={empty} />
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
      renderItem={(location) => <RankingRow location={location} />}
      empty={empty}
    />
  );
}

export function ManagerHome(): ReactNode {
  const snapshot = useSnapshot();
  const organization = useOrganization();
  const locations = useMemo(() => listRankedLocations(snapshot), [snapshot]);
  useLiveScores();
  return (
    <Screen
      isTab
      isWide
      layout="fill"
      title={organization.name}
      subtitle={summarizeBands(locations)}
      headerAction={<PendingCount />}
    >
      {locations.length > 0 ? (
        <LocationRanking locations={locations} />
      ) : (
        <ScrollColumn>
          <RejectionsNotice />
          <NoLocationsState />
        </ScrollColumn>
      )}
    </Screen>
  );
}
