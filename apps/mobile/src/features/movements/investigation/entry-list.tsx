import { calculateValue, formatMoney } from '@fti/domain/primitives/money';
import { formatQuantity, formatSignedQuantity } from '@fti/domain/primitives/quantity';
import { joinDetails } from '@fti/domain/primitives/text';
import { describeLocation, describeProduct } from '@fti/domain/rows/descriptions';
import type { Organization } from '@fti/domain/rows/organization';
import { DateTime } from 'luxon';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useOrganization, useSnapshot } from '@/data/hooks/use-client';
import { getMemberName } from '@/data/queries/members';
import type { Snapshot } from '@/data/replica/snapshot';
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
  /** In the organization's time zone, like the date filter. */
  localTime: DateTime;
  productName: string;
  locationName: string;
  memberName: string;
  value: number;
}

function toEntryItem(snapshot: Snapshot, { time_zone }: Organization, entry: InvestigationEntry): EntryItem {
  const { occurred_at, product_id, location_id, bin_id, member_id, qty_delta, unit_cost } = entry.movement;
  const shelfCode = entry.balance !== undefined && snapshot.getRow('bins', bin_id)?.code;
  return {
    ...entry,
    localTime: DateTime.fromISO(occurred_at, { zone: time_zone }),
    productName: describeProduct(snapshot, product_id),
    locationName: joinDetails(describeLocation(snapshot, location_id), shelfCode),
    memberName: getMemberName(snapshot, member_id),
    value: calculateValue(qty_delta, unit_cost).toNumber(),
  };
}

/** Names the zone when it differs from the device's, in which other screens show times. */
function formatLocalTime(localTime: DateTime, format: Intl.DateTimeFormatOptions): string {
  const isDeviceOffset = localTime.offset === localTime.toLocal().offset;
  return localTime.toLocaleString(isDeviceOffset ? format : { ...format, timeZoneName: 'short' });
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
  getValue: ({ balance = 0 }) => balance,
  render: ({ balance = 0 }) => <Text variant="label">{formatQuantity(balance)}</Text>,
};

function listColumns(currency: string, hasBalances: boolean): TableColumn<EntryItem>[] {
  return [
    {
      title: 'When',
      weight: 1.1,
      getValue: ({ localTime }) => localTime.toMillis(),
      render: ({ localTime }) => (
        <TwoLineCell
          text={localTime.toLocaleString(DateTime.DATE_MED)}
          detail={formatLocalTime(localTime, DateTime.TIME_SIMPLE)}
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
      weight: 0.5,
      isNumeric: true,
      getValue: ({ movement }) => movement.qty_delta,
      render: ({ movement }) => formatSignedQuantity(movement.qty_delta),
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
  const items = useMemo(
    () => entries.map((entry) => toEntryItem(snapshot, organization, entry)),
    [snapshot, organization, entries],
  );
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
        subtitle={`${item.description}\n${origin}\n${formatLocalTime(item.localTime, DateTime.DATETIME_MED)}`}
        trailing={<Figure value={formatSignedQuantity(movement.qty_delta)} label={figureLabel} />}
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
      columns={listColumns(organization.currency, entries[0]?.balance !== undefined)}
      selectedKey={selectedId}
      onPressItem={({ movement }) => onSelect(movement.id)}
    />
  );
}
