import {
  allocateStock,
  buildPickList,
  describeShares,
  findPickLines,
  findPickOrders,
  type Allocation,
  type PickListEntry,
} from '@fti/domain/orders/pick-list';
import { formatQuantity } from '@fti/domain/primitives/quantity';
import { formatCount } from '@fti/domain/primitives/text';
import { describeLocation } from '@fti/domain/rows/descriptions';
import type { Order } from '@fti/domain/rows/orders';
import type { RowReader } from '@fti/domain/rows/row-store';
import { router, useLocalSearchParams } from 'expo-router';
import Printer from 'lucide-react-native/icons/printer';
import Warehouse from 'lucide-react-native/icons/warehouse';
import { useState, type ReactNode } from 'react';
import { useIsOffline, useSnapshot } from '@/data/hooks/use-client';
import { sortLocationsByName } from '@/data/queries/locations';
import { useDownload } from '@/shared/use-download';
import { useOnlineCommand } from '@/shared/use-online-command';
import { Badge, ShelfTag } from '@/ui/badge';
import { Button } from '@/ui/button';
import { Choice } from '@/ui/choice';
import type { TableColumn } from '@/ui/data-table';
import { EmptyState } from '@/ui/empty-state';
import { Figure } from '@/ui/figure';
import { ListRow } from '@/ui/list-row';
import { ErrorNotice, Notice } from '@/ui/notice';
import { Text } from '@/ui/text';
import { TwoLineCell } from '@/ui/two-line-cell';
import { HandoverSheet, toSeenLine } from './handover-sheet';
import { openStep } from './step-bar';
import { StepLayout } from './step-layout';

function buildColumns(rows: RowReader): TableColumn<PickListEntry>[] {
  return [
    {
      title: 'Shelf',
      getValue: ({ bin }) => bin?.code ?? '',
      render: ({ bin }) => (bin ? <ShelfTag code={bin.code} /> : <Badge label="Short" tone="warning" />),
    },
    {
      title: 'Part',
      weight: 3.4,
      getValue: ({ product }) => product.name,
      render: ({ product }) => <TwoLineCell text={product.name} detail={product.sku} />,
    },
    {
      title: 'For',
      weight: 2.2,
      getValue: ({ allocations }) => describeShares(rows, allocations),
      render: ({ allocations }) => <Text variant="detail">{describeShares(rows, allocations)}</Text>,
    },
    {
      title: 'Quantity',
      weight: 1.3,
      isNumeric: true,
      getValue: ({ qty }) => qty,
      render: ({ qty, product }) => `${formatQuantity(qty)} ${product.unit}`,
    },
  ];
}

function PickListRow({ entry: { bin, product, qty, allocations } }: { entry: PickListEntry }): ReactNode {
  return (
    <ListRow
      leading={bin && <ShelfTag code={bin.code} />}
      title={product.name}
      subtitle={describeShares(useSnapshot(), allocations)}
      trailing={<Figure value={formatQuantity(qty)} label={product.unit} color={bin ? 'text' : 'warning'} />}
    />
  );
}

function ShortfallNotice({ shortfalls }: { shortfalls: PickListEntry[] }): ReactNode {
  const lines = shortfalls.flatMap((entry) => entry.allocations).map(toSeenLine);
  const release = useOnlineCommand(
    { kind: 'release_pick_lines', lines },
    'The shortfalls are ready to send',
    () => openStep('send'),
  );
  return (
    <Notice
      tone="warning"
      title={`Short of ${formatCount(shortfalls.length, 'part')}`}
      message="Order what is missing, or leave it until the warehouse has more."
    >
      <Button
        {...release.buttonProps}
        label="Order shortfalls from suppliers"
        variant="secondary"
        shape="compact"
      />
      <ErrorNotice message={release.error} />
    </Notice>
  );
}

interface HandoverRowProps {
  order: Order;
  /** Those of the whole pick list. */
  allocations: Allocation[];
  onPress: () => void;
}

function HandoverRow({ order, allocations, onPress }: HandoverRowProps): ReactNode {
  const snapshot = useSnapshot();
  const orderAllocations = allocations.filter(({ line }) => line.order_id === order.id);
  const shortCount = orderAllocations.filter(({ bin }) => !bin).length;
  const lineCount = new Set(orderAllocations.map(({ line }) => line.id)).size;
  return (
    <ListRow
      title={describeLocation(snapshot, order.location_id)}
      subtitle={formatCount(lineCount, 'part')}
      onPress={onPress}
    >
      {shortCount > 0 && <Badge label={`${shortCount} short`} tone="warning" />}
    </ListRow>
  );
}

function usePickList(warehouseId: string | undefined): {
  allocations: Allocation[];
  picks: PickListEntry[];
  shortfalls: PickListEntry[];
} {
  const snapshot = useSnapshot();
  const allocations = warehouseId
    ? allocateStock(snapshot, warehouseId, findPickLines(snapshot, warehouseId))
    : [];
  return { allocations, ...buildPickList(allocations) };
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

export function PickStep(): ReactNode {
  const snapshot = useSnapshot();
  const params = useLocalSearchParams<{ warehouse?: string }>();
  const [openOrder, setOpenOrder] = useState<Order>();
  const warehouses = sortLocationsByName(snapshot.listRows('locations')).filter(
    ({ id }) => findPickOrders(snapshot, id).length > 0,
  );
  const warehouse = warehouses.find(({ id }) => id === params.warehouse) ?? warehouses[0];
  const { allocations, picks, shortfalls } = usePickList(warehouse?.id);
  const controls = warehouse && (
    <>
      {warehouses.length > 1 && (
        <Choice
          label="Warehouse"
          layout="wrap"
          options={warehouses.map(({ id, name }) => ({ value: id, label: name }))}
          value={warehouse.id}
          onChange={(id) => router.setParams({ warehouse: id })}
        />
      )}
      {shortfalls.length > 0 && <ShortfallNotice shortfalls={shortfalls} />}
      <Text variant="overline" color="muted" role="heading" aria-level={2}>
        Confirm a handover
      </Text>
    </>
  );
  const pickOrders = warehouse ? findPickOrders(snapshot, warehouse.id) : [];
  return (
    <StepLayout
      step="pick"
      controls={controls}
      orderRows={pickOrders.map((order) => (
        <HandoverRow
          key={order.id}
          order={order}
          allocations={allocations}
          onPress={() => setOpenOrder(order)}
        />
      ))}
      footer={warehouse && <PrintButton warehouseId={warehouse.id} />}
      label="Pick list"
      items={[...picks, ...shortfalls]}
      getKey={({ bin, product }) => bin?.id ?? product.id}
      columns={buildColumns(snapshot)}
      getHeading={({ bin }) => (bin ? 'Pick in shelf order' : 'Shortfalls')}
      renderRow={(entry) => <PickListRow entry={entry} />}
      empty={
        <EmptyState
          icon={Warehouse}
          title="Nothing to pick"
          message="Under Send, you can pick approved parts from your warehouse instead of buying them."
        />
      }
    >
      {openOrder?.warehouse_id ? (
        <HandoverSheet
          order={openOrder}
          warehouseId={openOrder.warehouse_id}
          allocations={allocations.filter(({ line }) => line.order_id === openOrder.id)}
          onClose={() => setOpenOrder(undefined)}
        />
      ) : null}
    </StepLayout>
  );
}
