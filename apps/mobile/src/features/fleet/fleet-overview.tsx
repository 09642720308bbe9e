import { formatDateTime } from '@fti/domain/primitives/time';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useIsOffline } from '@/data/hooks/use-client';
import { RejectionsNotice } from '@/shared/sync/rejections-notice';
import { Button } from '@/ui/button';
import { Choice, type ChoiceOption } from '@/ui/choice';
import { Column, Divider, Row } from '@/ui/layout';
import { ListHeading } from '@/ui/list-heading';
import { Notice } from '@/ui/notice';
import { Panel } from '@/ui/panel';
import { ScrollColumn } from '@/ui/screen';
import { useIsDesk } from '@/ui/theme';
import { SIZE } from '@/ui/tokens';
import { AttentionList } from './attention-list';
import { FleetTotals } from './fleet-totals';
import { LocationRanking } from './location-ranking';
import type { RankedLocation } from './ranked-locations';
import { SetupChecklist } from './setup-checklist';
import type { Fleet } from './use-fleet';

type FleetView = 'locations' | 'attention' | 'totals';

interface LayoutProps {
  fleet: Fleet;
  locations: RankedLocation[];
}

const styles = StyleSheet.create({ attentionPane: { width: '30%' } });

function ReadFailureNotice({ fleet: { hasReadFailed, activity, refetch } }: { fleet: Fleet }): ReactNode {
  const isOffline = useIsOffline();
  if (!hasReadFailed) return null;
  const state = activity ? `are from ${formatDateTime(activity.read_at)}` : 'did not load';
  return (
    <Notice tone="neutral" title={`Losses, last syncs and part of what needs attention ${state}`}>
      {!isOffline && <Button label="Try again" variant="secondary" shape="compact" onPress={refetch} />}
    </Notice>
  );
}

function Notices({ fleet }: { fleet: Fleet }): ReactNode {
  return (
    <>
      <RejectionsNotice />
      <SetupChecklist />
      <ReadFailureNotice fleet={fleet} />
    </>
  );
}

function WideLayout({ fleet, locations }: LayoutProps): ReactNode {
  return (
    <Column fill padding="lg" gap="md">
      <Notices fleet={fleet} />
      <Row fill gap="md" align="stretch">
        <LocationRanking locations={locations} fleet={fleet}>
          <FleetTotals locations={locations} losses={fleet.activity?.losses} />
        </LocationRanking>
        <View role="region" aria-label="Needs attention" style={styles.attentionPane}>
          <Panel flush fill>
            <ListHeading title="Needs attention" />
            <AttentionList fleet={fleet} />
          </Panel>
        </View>
      </Row>
    </Column>
  );
}

/** Shows one view at a time, and keeps the choice in the address. */
function NarrowLayout({ fleet, locations }: LayoutProps): ReactNode {
  const isDesk = useIsDesk();
  const params = useLocalSearchParams<{ view?: string }>();
  const urgentCount = fleet.attentionEntries.filter(({ kind }) => kind === 'urgent_request').length;
  const options: ChoiceOption<FleetView>[] = [
    { value: 'locations', label: 'Locations' },
    {
      value: 'attention',
      label: `Attention (${fleet.attentionEntries.length})`,
      detail: urgentCount > 0 ? `${urgentCount} needed today` : undefined,
    },
    { value: 'totals', label: 'Totals' },
  ];
  const view = options.find(({ value }) => value === params.view)?.value ?? 'locations';
  const failureNotice = <ReadFailureNotice fleet={fleet} />;
  return (
    <>
      <Column padding="sm">
        <Choice
          label="View"
          options={options}
          value={view}
          onChange={(value) => router.setParams({ view: value })}
        />
      </Column>
      <Divider />
      {view === 'locations' && (
        <Column fill padding={isDesk ? 'sm' : 'none'}>
          <LocationRanking locations={locations} fleet={fleet}>
            <Notices fleet={fleet} />
          </LocationRanking>
        </Column>
      )}
      {view === 'attention' && (
        <AttentionList
          fleet={fleet}
          header={fleet.hasReadFailed ? <Column padding="md">{failureNotice}</Column> : undefined}
        />
      )}
      {view === 'totals' && (
        <ScrollColumn>
          {failureNotice}
          <FleetTotals locations={locations} losses={fleet.activity?.losses} />
        </ScrollColumn>
      )}
    </>
  );
}

export function FleetOverview(props: LayoutProps): ReactNode {
  const Layout = useWindowDimensions().width >= SIZE.pageWidth ? WideLayout : NarrowLayout;
  return <Layout {...props} />;
}
