import {
  allocateStock,
  buildPickList,
  describeShares,
  findPickLines,
  hasUrgentAllocation,
  type Allocation,
  type PickListEntry,
} from '@fti/domain/orders/pick-list';
import { groupByKey, type Group } from '@fti/domain/primitives/group-by-key';
import { formatQuantity } from '@fti/domain/primitives/quantity';
import { formatCount } from '@fti/domain/primitives/text';
import { router, useLocalSearchParams } from 'expo-router';
import Printer from 'lucide-react-native/icons/printer';
import Warehouse from 'lucide-react-native/icons/warehouse';
import { useState, type ReactNode } from 'react';
import { useIsOffline, useSnapshot } from '@/data/hooks/use-client';
import { listLocations } from '@/data/queries/locations';
import { UrgentBadge } from '@/shared/requests/line-request-badges';
import { useDownload } from '@/shared/use-download';
import { useOnlineCommand } from '@/shared/use-online-command';
import { Badge, ShelfTag } from '@/ui/badge';
import { Button } from '@/ui/button';
import type { TableColumn } from '@/ui/data-table';
import { EmptyState } from '@/ui/empty-state';
import { Figure } from '@/ui/figure';
import { Column, Row } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { ErrorNotice, Notice } from '@/ui/notice';
import { Text } from '@/ui/text';
import { TwoLineCell } from '@/ui/two-line-cell';
import { OrdersLayout } from '../orders-layout';
import { HandoverSheet, toSeenLine } from './handover-sheet';

const COLUMNS: TableColumn<PickListEntry>[] = [
  {
    title: 'Shelf',
    getValue: ({ bin }) => bin?.code ?? '',
    render: ({ bin }) => (bin ? <ShelfTag code={bin.code} /> : <Badge label="Short" tone="warning" />),
  },
  {
    title: 'Part',
    weight: 3.4,
    getValue: ({ product }) => product.name,
    render: ({ product, isUrgent }) => (
      <Column fill gap="xs">
        <Row>
          <TwoLineCell text={product.name} detail={product.sku} />
        </Row>
        {isUrgent && (
          <Row>
            <UrgentBadge />
          </Row>
        )}
      </Column>
    ),
  },
  {
    title: 'For',
    weight: 2.2,
    getValue: ({ allocations }) => describeShares(allocations),
    render: ({ allocations }) => <Text variant="detail">{describeShares(allocations)}</Text>,
  },
  {
    title: 'Quantity',
    weight: 1.3,
    isNumeric: true,
    getValue: ({ qty }) => qty,
    render: ({ qty, product }) => `${formatQuantity(qty)} ${product.unit}`,
  },
];

function PickListRow({
  entry: { bin, product, qty, isUrgent, allocations },
}: {
  entry: PickListEntry;
}): ReactNode {
  return (
    <ListRow
      leading={bin && <ShelfTag code={bin.code} />}
      title={product.name}
      subtitle={describeShares(allocations)}
      trailing={<Figure value={formatQuantity(qty)} label={product.unit} color={bin ? 'text' : 'warning'} />}
    >
      {isUrgent && <UrgentBadge />}
    </ListRow>
  );
}

function ShortfallNotice({ shortfalls }: { shortfalls: PickListEntry[] }): ReactNode {
  const lines = shortfalls.flatMap((entry) => entry.allocations).map(toSeenLine);
  const isManager = useSnapshot().actor.role === 'manager';
  const release = useOnlineCommand(
    { kind: 'release_pick_lines', lines },
    'The shortfalls are ready to send',
    () => router.dismissTo('/orders?stage=send'),
  );
  return (
    <Notice
      tone="warning"
      title={`Short of ${formatCount(shortfalls.length, 'part')}`}
      message={
        isManager
          ? 'Order what is missing, or leave it until the warehouse has more.'
          : 'They stay on the list until the warehouse has more, or a manager orders them.'
      }
    >
      {isManager && (
        <Button
          {...release.buttonProps}
          label="Order shortfalls from suppliers"
          variant="secondary"
          shape="compact"
        />
      )}
      <ErrorNotice message={release.error} />
    </Notice>
  );
}

function HandoverRow({
  allocations,
  onPress,
}: {
  allocations: Group<Allocation>;
  onPress: () => void;
}): ReactNode {
  const shortCount = buildPickList(allocations).shortfalls.length;
  const partCount = new Set(allocations.map(({ product }) => product.id)).size;
  return (
    <ListRow
      title={allocations[0].line.recipient_name}
      subtitle={formatCount(partCount, 'part')}
      onPress={onPress}
    >
      {hasUrgentAllocation(allocations) && <UrgentBadge />}
      {shortCount > 0 && <Badge label={`${shortCount} short`} tone="warning" />}
    </ListRow>
  );
}

function PrintButton({ warehouseId }: { warehouseId: string }): ReactNode {
  const download = useDownload();
  return (
    <>
      <ErrorNotice message={download.error} />
      <Button
        label="Print the pick list"
        icon={Printer}
        isBusy={download.isRunning}
        blockedReason={useIsOffline() ? 'Needs a connection' : undefined}
        onPress={() => download.run(`/api/locations/${warehouseId}/pick-list`)}
      />
    </>
  );
}

/** For managers, and for the technicians who are assigned to the warehouse. */
export function PickListScreen(): ReactNode {
  const snapshot = useSnapshot();
  const params = useLocalSearchParams<{ warehouse?: string }>();
  const [handover, setHandover] = useState<Group<Allocation>>();
  const warehouse =
    snapshot.getRow('locations', params.warehouse ?? '') ??
    listLocations(snapshot).find(({ id }) => findPickLines(snapshot, id).length > 0);
  const allocations = warehouse
    ? allocateStock(snapshot, warehouse.id, findPickLines(snapshot, warehouse.id))
    : [];
  const { picks, shortfalls } = buildPickList(allocations);
  const isListed = warehouse !== undefined && allocations.length > 0;
  const controls = isListed && (
    <>
      {shortfalls.length > 0 && <ShortfallNotice shortfalls={shortfalls} />}
      <Text variant="overline" color="muted" role="heading" aria-level={2}>
        Confirm a handover
      </Text>
    </>
  );
  return (
    <OrdersLayout
      title="Pick list"
      subtitle={warehouse?.name}
      controls={controls}
      rows={groupByKey(allocations, ({ line }) => line.recipient_id).map((group) => (
        <HandoverRow
          key={group[0].line.recipient_id}
          allocations={group}
          onPress={() => setHandover(group)}
        />
      ))}
      footer={isListed && <PrintButton warehouseId={warehouse.id} />}
      table={{
        label: 'Pick list',
        items: [...picks, ...shortfalls],
        getKey: ({ bin, product }) => bin?.id ?? product.id,
        columns: COLUMNS,
        getHeading: ({ bin }) => (bin ? 'Pick in shelf order' : 'Shortfalls'),
        renderRow: (entry) => <PickListRow entry={entry} />,
      }}
      empty={
        <EmptyState
          icon={Warehouse}
          title="Nothing to pick"
          message="Parts appear here when a manager fills an approved order from the warehouse."
        />
      }
    >
      {handover && <HandoverSheet allocations={handover} onClose={() => setHandover(undefined)} />}
    </OrdersLayout>
  );
}
