import { joinDetails } from '@fti/domain/primitives/text';
import type { Location } from '@fti/domain/rows/locations';
import { getScoreBand, SCORE_BANDS } from '@fti/domain/score/band';
import type { ReactNode } from 'react';
import { useOrganization, useSnapshot } from '@/data/hooks/use-client';
import { listLocations } from '@/data/queries/locations';
import { useLiveScores } from '@/shared/score/use-live-scores';
import { NoLocationsState } from '@/shared/stock/no-locations-state';
import { PendingCount } from '@/shared/sync/pending-count';
import { RejectionsNotice } from '@/shared/sync/rejections-notice';
import { SCORE_BAND_STYLES } from '@/ui/score-badge';
import { Screen, ScrollColumn } from '@/ui/screen';
import { FleetOverview } from './fleet-overview';

/** Returns, for example, "1 poor · 2 fair · 4 good". */
function summarizeBands(locations: Location[]): string {
  return joinDetails(
    ...SCORE_BANDS.map((band) => {
      const locationCount = locations.filter(({ score }) => getScoreBand(score) === band).length;
      return locationCount > 0 && `${locationCount} ${SCORE_BAND_STYLES[band].word.toLowerCase()}`;
    }),
  );
}

export function ManagerHome(): ReactNode {
  const organization = useOrganization();
  const locations = listLocations(useSnapshot());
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
        <FleetOverview />
      ) : (
        <ScrollColumn>
          <RejectionsNotice />
          <NoLocationsState />
        </ScrollColumn>
      )}
    </Screen>
  );
}
