import { formatMoney } from '@fti/domain/primitives/money';
import { joinDetails } from '@fti/domain/primitives/text';
import { sumCreditsOwed } from '@fti/domain/returns/credits-owed';
import { CREDIT_DUE_DAYS } from '@fti/domain/returns/supplier-return';
import type { SupplierReturn } from '@fti/domain/rows/returns';
import { RETENTION_DAYS } from '@fti/domain/rows/tables';
import { router, useLocalSearchParams } from 'expo-router';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import type { ReactNode } from 'react';
import { useOrganization, useSnapshot } from '@/data/hooks/use-client';
import { useNow } from '@/data/hooks/use-now';
import { Button } from '@/ui/button';
import { Choice, type ChoiceOption } from '@/ui/choice';
import { EmptyState } from '@/ui/empty-state';
import { StatisticStrip } from '@/ui/figure';
import { Column } from '@/ui/layout';
import { ListHeading } from '@/ui/list-heading';
import { Pane } from '@/ui/pane';
import { RowGroup } from '@/ui/panel';
import { Screen } from '@/ui/screen';
import { SplitView } from '@/ui/split-view';
import { useIsDesk } from '@/ui/theme';
import { VirtualList } from '@/ui/virtual-list';
import { ReturnDetail } from './return-detail';
import { listReturnEntries } from './return-entries';
import { ReturnRow } from './return-row';

type View = 'owed' | 'closed';

const VIEW_OPTIONS: ChoiceOption<View>[] = [
  { value: 'owed', label: 'Owed' },
  { value: 'closed', label: 'Closed' },
];

const EMPTY_TEXTS: Record<View, { title: string; message: string }> = {
  owed: { title: 'No credits are owed', message: 'A return to a supplier waits here until it is credited.' },
  closed: {
    title: `Nothing closed in ${RETENTION_DAYS} days`,
    message: 'An older return opens from its movements, and from the Spend report.',
  },
};

function OwedTotals({ returns }: { returns: SupplierReturn[] }): ReactNode {
  const { currency } = useOrganization();
  const { amount, overdue_amount, overdue_count } = sumCreditsOwed(returns, useNow());
  return (
    <RowGroup>
      <StatisticStrip
        statistics={[
          { label: 'Owed', value: formatMoney(amount, currency), color: 'accent' },
          {
            label: `Over ${CREDIT_DUE_DAYS} days`,
            value: formatMoney(overdue_amount, currency),
            color: overdue_count > 0 ? 'warning' : undefined,
          },
        ]}
      />
    </RowGroup>
  );
}

/** Lists the returns by supplier and age. A technician's device holds only those of their own locations. */
export function ReturnsScreen(): ReactNode {
  const snapshot = useSnapshot();
  const { currency } = useOrganization();
  const now = useNow();
  const isDesk = useIsDesk();
  const params = useLocalSearchParams<{ view?: string; selected?: string }>();
  const view: View = params.view === 'closed' ? 'closed' : 'owed';
  const returns = snapshot
    .listRows('supplier_returns')
    .filter(({ settled_at }) => (settled_at === null) === (view === 'owed'));
  const entries = listReturnEntries(snapshot, returns, now);
  const selectedReturn = snapshot.getRow('supplier_returns', params.selected ?? '');

  function openReturn(id: string): void {
    if (isDesk) router.setParams({ selected: id });
    else router.push(`/returns/${id}`);
  }

  const returnButton = (
    <Button label="Return to supplier" variant="secondary" onPress={() => router.push('/return')} />
  );
  const header = (
    <Column padding="lg" gap="lg">
      <Choice
        label="Show"
        options={VIEW_OPTIONS}
        value={view}
        onChange={(value) => router.setParams({ view: value, selected: undefined })}
      />
      {view === 'owed' && entries.length > 0 && <OwedTotals returns={returns} />}
    </Column>
  );
  const list = (
    <Pane footer={isDesk && returnButton}>
      <VirtualList
        header={header}
        items={entries}
        getKey={({ supplierReturn }) => supplierReturn.id}
        renderItem={({ supplierReturn, heading }) => (
          <>
            {heading && (
              <ListHeading
                title={joinDetails(
                  heading.name,
                  view === 'owed' && formatMoney(heading.owedAmount, currency),
                )}
              />
            )}
            <ReturnRow
              supplierReturn={supplierReturn}
              isSelected={isDesk ? supplierReturn === selectedReturn : undefined}
              onPress={() => openReturn(supplierReturn.id)}
            />
          </>
        )}
        empty={<EmptyState icon={HandCoins} {...EMPTY_TEXTS[view]} />}
        scrollResetKey={view}
      />
    </Pane>
  );
  const detail = selectedReturn ? (
    <ReturnDetail key={selectedReturn.id} rows={snapshot} supplierReturn={selectedReturn} isPane />
  ) : (
    entries.length > 0 && (
      <EmptyState icon={HandCoins} title="Choose a return" message="Its parts and credits show here." />
    )
  );
  return (
    <Screen isWide layout="fill" title="Credits owed" footer={!isDesk && returnButton}>
      <SplitView list={list} detail={detail} onClose={() => router.setParams({ selected: undefined })} />
    </Screen>
  );
}
