import type { ReactNode } from 'react';
import { useOrganization, useSnapshot } from '@/data/hooks/use-client';
import { listLocations } from '@/data/queries/locations';
import { getMemberName } from '@/data/queries/members';
import { listRecentMovements } from '@/data/queries/movements';
import { PickListLinks } from '@/shared/pick-list-links';
import { MovementSection } from '@/shared/stock/movement-list';
import { NoLocationsState } from '@/shared/stock/no-locations-state';
import { PendingCount } from '@/shared/sync/pending-count';
import { RejectionsNotice } from '@/shared/sync/rejections-notice';
import { Column } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { ActionButtons } from './action-buttons';
import { HandoverCard } from './handover-card';
import { LocationCard } from './location-card';
import { ProgressCard } from './progress-card';
import { ReceiptReminder } from './receipt-reminder';
import { TodaysJobs } from './todays-jobs';

const RECENT_MOVEMENT_COUNT = 3;

export function TechnicianHome(): ReactNode {
  const snapshot = useSnapshot();
  const organization = useOrganization();
  const locations = listLocations(snapshot);
  const recentEntries = listRecentMovements(snapshot, RECENT_MOVEMENT_COUNT);
  return (
    <Screen
      isTab
      title={getMemberName(snapshot, snapshot.actor.memberId)}
      subtitle={organization.name}
      headerAction={<PendingCount />}
      footer={locations.length > 0 && <ActionButtons />}
    >
      <Column gap="lg">
        <RejectionsNotice />
        <ReceiptReminder />
        <PickListLinks />
        {locations.length === 0 ? <NoLocationsState /> : <TodaysJobs />}
        <HandoverCard />
        {locations.map((location) => (
          <LocationCard key={location.id} location={location} />
        ))}
        <ProgressCard />
        <MovementSection title="Your latest" entries={recentEntries} />
      </Column>
    </Screen>
  );
}
