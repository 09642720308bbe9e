import { joinDetails } from '@fti/domain/primitives/text';
import { getScoreBand, SCORE_BANDS } from '@fti/domain/score/band';
import { useMemo, type ReactNode } from 'react';
import { useOrganization, useSnapshot } from '@/data/hooks/use-client';
import { listLocations } from '@/data/queries/locations';
import { useLiveScores } from '@/shared/score/use-live-scores';
import { NoLocationsState } from '@/shared/stock/no-locations-state';
import { PendingCount } from '@/shared/sync/pending-count';
import { RejectionsNotice } from '@/shared/sync/rejections-notice';
import { PENDING_TEXT, useIsFirstFrame } from '@/ui/first-frame';
import { SCORE_BAND_STYLES } from '@/ui/score-badge';
import { Screen, ScrollColumn } from '@/ui/screen';
import { FleetOverview } from './fleet-overview';
import { listRankedLocations, type RankedLocation } from './ranked-locations';
import { useFleet } from './use-fleet';

/** Returns, for example, "1 poor · 2 fair · 4 good · 3 empty". */
function summarizeBands(locations: RankedLocation[]): string {
  const ratedLocations = locations.filter((location) => location.isRated);
  const emptyCount = locations.length - ratedLocations.length;
  return joinDetails(
    ...SCORE_BANDS.map((band) => {
      const locationCount = ratedLocations.filter(({ score }) => getScoreBand(score) === band).length;
      return locationCount > 0 && `${locationCount} ${SCORE_BAND_STYLES[band].word.toLowerCase()}`;
    }),
    emptyCount > 0 && `${emptyCount} empty`,
  );
}

function HomeScreen({ subtitle, children }: { subtitle?: string; children?: ReactNode }): ReactNode {
  const { name } = useOrganization();
  return (
    <Screen isTab isWide layout="fill" title={name} subtitle={subtitle} headerAction={<PendingCount />}>
      {children}
    </Screen>
  );
}

function FleetHome(): ReactNode {
  const snapshot = useSnapshot();
  const fleet = useFleet();
  const { stockByLocation, activity } = fleet;
  const locations = useMemo(
    () => listRankedLocations(snapshot, { stockByLocation, activity }),
    [snapshot, stockByLocation, activity],
  );
  return (
    <HomeScreen subtitle={summarizeBands(locations)}>
      <FleetOverview fleet={fleet} locations={locations} />
    </HomeScreen>
  );
}

export function ManagerHome(): ReactNode {
  useLiveScores();
  const snapshot = useSnapshot();
  if (useIsFirstFrame()) return <HomeScreen subtitle={PENDING_TEXT} />;
  if (listLocations(snapshot).length > 0) return <FleetHome />;
  return (
    <HomeScreen>
      <ScrollColumn>
        <RejectionsNotice />
        <NoLocationsState />
      </ScrollColumn>
    </HomeScreen>
  );
}
