import { calculateValue, formatMoney } from '@fti/domain/primitives/money';
import { formatQuantity } from '@fti/domain/primitives/quantity';
import { joinDetails } from '@fti/domain/primitives/text';
import { formatDate, formatTimestamp } from '@fti/domain/primitives/time';
import { describeLocation, describeProduct } from '@fti/domain/rows/descriptions';
import { DateTime } from 'luxon';
import type { ReactElement, ReactNode } from 'react';
import { useOrganization, useSnapshot } from '@/data/hooks/use-client';
import { getMemberName } from '@/data/queries/members';
import type { Snapshot } from '@/data/replica/snapshot';
import { describeMovedQuantity } from '@/shared/stock/movement-descriptions';
import { renderMovementBadges } from '@/shared/stock/movement-list';
import { Badge } from '@/ui/badge';
import { DataTable, type TableColumn } from '@/ui/data-table';
import { Figure } from '@/ui/figure';
import { ListRow } from '@/ui/list-row';
import { Text } from '@/ui/text';
import { TwoLineCell } from '@/ui/two-line-cell';
import { VirtualList } from '@/ui/virtual-list';
import type { InvestigationEntry } from './use-investigation';

interface EntryItem extends InvestigationEntry {
  quantityText: string;
  productName: string;
  locationName: string;
  memberName: string;
  value: number;
}

function toEntryItem(snapshot: Snapshot, entry: InvestigationEntry): EntryItem {
  const { product_id, location_id, bin_id, member_id, qty_delta, unit_cost } = entry.movement;
  const shelfCode = entry.balance !== undefined && snapshot.getRow('bins', bin_id)?.code;
  return {
    ...entry,
    quantityText: describeMovedQuantity(snapshot, entry.movement),
    productName: describeProduct(snapshot, product_id),
    locationName: joinDetails(describeLocation(snapshot, location_id), shelfCode),
    memberName: getMemberName(snapshot, member_id),
    value: calculateValue(qty_delta, unit_cost).toNumber(),
  };
}

function renderBadges(item: EntryItem): ReactNode[] {
  return [
    ...renderMovementBadges(item),
    item.isReviewed && <Badge key="review" label="Reviewed" tone="success" />,
  ];
}

const BALANCE_COLUMN: TableColumn<EntryItem> = {
  title: 'Balance',
  weight: 0.8,
  isNumeric: true,
  isUnsortable: true,
  getValue: ({ balance = 0 }) => balance,
  render: ({ balance = 0 }) => <Text variant="label">{formatQuantity(balance)}</Text>,
};

function listColumns(currency: string, hasBalances: boolean): TableColumn<EntryItem>[] {
  return [
    {
      title: 'When',
      weight: 1.1,
      getValue: ({ movement }) => movement.occurred_at,
      render: ({ movement }) => (
        <TwoLineCell
          text={formatDate(movement.occurred_at)}
          detail={formatTimestamp(movement.occurred_at, DateTime.TIME_SIMPLE)}
        />
      ),
    },
    {
      title: 'Part',
      weight: 3,
      getValue: ({ productName }) => productName,
      render: (item) => (
        <TwoLineCell text={item.productName} detail={item.description}>
          {renderBadges(item)}
        </TwoLineCell>
      ),
    },
    {
      title: 'Location',
      weight: 1.3,
      getValue: ({ locationName }) => locationName,
      render: ({ locationName, memberName }) => <TwoLineCell text={locationName} detail={memberName} />,
    },
    {
      title: 'Qty',
      weight: 0.8,
      isNumeric: true,
      getValue: ({ movement }) => movement.qty_delta,
      render: ({ quantityText }) => quantityText,
    },
    {
      title: 'Value',
      weight: 0.9,
      isNumeric: true,
      getValue: ({ value }) => value,
      render: ({ value }) => formatMoney(value, currency),
    },
    ...(hasBalances ? [BALANCE_COLUMN] : []),
  ];
}

interface EntryListProps {
  entries: InvestigationEntry[];
  layout: 'table' | 'list';
  selectedId: string | undefined;
  onSelect: (movementId: string) => void;
  empty: ReactElement;
}

export function EntryList({ entries, layout, selectedId, onSelect, empty }: EntryListProps): ReactNode {
  const snapshot = useSnapshot();
  const organization = useOrganization();
  const items = entries.map((entry) => toEntryItem(snapshot, entry));
  const listProps = { items, empty, getKey: ({ movement }: EntryItem) => movement.id };

  function renderRow(item: EntryItem): ReactElement {
    const { movement, balance } = item;
    const origin = joinDetails(item.locationName, item.memberName);
    const figureLabel =
      balance === undefined
        ? formatMoney(item.value, organization.currency)
        : `${formatQuantity(balance)} left`;
    return (
      <ListRow
        title={item.productName}
        subtitle={`${item.description}\n${origin}\n${formatTimestamp(movement.occurred_at)}`}
        trailing={<Figure value={item.quantityText} label={figureLabel} />}
        isSelected={movement.id === selectedId}
        onPress={() => onSelect(movement.id)}
      >
        {renderBadges(item)}
      </ListRow>
    );
  }

  if (layout === 'list') return <VirtualList {...listProps} renderItem={renderRow} />;
  return (
    <DataTable
      {...listProps}
      label="Movements"
      isPresorted
      columns={listColumns(organization.currency, entries[0]?.balance !== undefined)}
      selectedKey={selectedId}
      onPressItem={({ movement }) => onSelect(movement.id)}
    />
  );
}
