import { MAX_ORDERS_PER_APPROVAL } from '@fti/domain/commands/orders/approve-order';
import { groupByKey, type Group } from '@fti/domain/primitives/group-by-key';
import { formatMoney, sumAmounts } from '@fti/domain/primitives/money';
import { formatCount, joinDetails } from '@fti/domain/primitives/text';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import { View } from 'react-native';
import { useMemo, useState, type ReactNode } from 'react';
import { useOrganization, useSnapshot } from '@/data/hooks/use-client';
import { useOnlineCommand } from '@/shared/use-online-command';
import { Button, IconButton } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Column, Row } from '@/ui/layout';
import { ErrorNotice } from '@/ui/notice';
import { useColors } from '@/ui/theme';
import { ProposalLineSheet } from '../detail/proposal-line-sheet';
import { describeBinLevels } from '../order-text';
import { OrdersLayout } from '../orders-layout';
import { StaleLinesSummary } from '../stale-lines';
import { useOpenOrder } from './entry-rows';
import { useLineSelection, useLineTable } from './line-display';
import { ExternalOrderButton, ProposeButton } from './open-stages';
import { openStage, type StageProps } from './stages';
import { collectStaleLines, filterLinesByOrders, listWaitingLines, type WaitingLine } from '../waiting-lines';

function groupByOrder(lines: WaitingLine[]): Group<WaitingLine>[] {
  return groupByKey(lines, ({ line }) => line.order_id);
}

function ApproveButton({ lines }: { lines: WaitingLine[] }): ReactNode {
  const { currency } = useOrganization();
  const orders = groupByOrder(lines).map((group) => ({
    order_id: group[0].line.order_id,
    lines: group.map(({ line, qty }) => ({ bin_id: line.bin_id, qty: line.qty_ordered, approved_qty: qty })),
  }));
  const proposalCount = formatCount(orders.length, 'proposal');
  const { buttonProps, error } = useOnlineCommand(
    { kind: 'approve_orders', orders },
    `Approved ${proposalCount}`,
    () => openStage('send'),
  );
  const limitReason =
    orders.length > MAX_ORDERS_PER_APPROVAL ? `Choose at most ${MAX_ORDERS_PER_APPROVAL}` : undefined;
  return (
    <>
      <ErrorNotice message={error} />
      <Button
        {...buttonProps}
        label={joinDetails(`Approve ${proposalCount}`, formatMoney(sumAmounts(lines), currency))}
        blockedReason={
          orders.length === 0 ? 'Nothing to approve' : (limitReason ?? buttonProps.blockedReason)
        }
      />
    </>
  );
}

export function ApproveStage({ frame, stageOrders, orders, query, locationId }: StageProps): ReactNode {
  const snapshot = useSnapshot();
  const { surface } = useColors();
  const openOrder = useOpenOrder();
  const [editedLine, setEditedLine] = useState<WaitingLine>();
  const stageLines = useMemo(() => listWaitingLines(snapshot, stageOrders), [snapshot, stageOrders]);
  const { allLines, lines, roundingCheckbox, renderCheckbox } = useLineSelection(
    filterLinesByOrders(stageLines, orders),
    ({ line }) => line.order_id,
  );
  const rows = groupByOrder(allLines).map((group) => {
    const [{ line, locationName }] = group;
    return (
      <View key={line.order_id} style={{ backgroundColor: surface }}>
        <Row gap="none">
          <Column fill>{renderCheckbox(group, locationName, formatCount(group.length, 'part'))}</Column>
          <IconButton
            label={`Open the proposal of ${locationName}`}
            icon={ChevronRight}
            variant="plain"
            onPress={() => openOrder(line.order_id)}
          />
        </Row>
      </View>
    );
  });
  const table = useLineTable({
    label: 'Proposed parts',
    items: lines,
    getHeading: ({ locationName }) => locationName,
    getDetail: ({ bin }) => describeBinLevels(bin),
    onPressItem: setEditedLine,
  });
  const emptyTitle = query ? 'No proposal matches' : 'No proposals are waiting';
  return (
    <OrdersLayout
      {...frame}
      controls={
        <>
          <StaleLinesSummary staleLines={collectStaleLines(lines)} />
          <Row align="stretch">
            <ExternalOrderButton fill shape="compact" locationId={locationId} />
            <ProposeButton fill shape="compact" variant="secondary" locationId={locationId} />
          </Row>
          {roundingCheckbox}
        </>
      }
      rows={rows.length > 1 ? [renderCheckbox(allLines, 'Every proposal'), ...rows] : rows}
      table={table}
      footer={<ApproveButton lines={lines} />}
      empty={
        <EmptyState
          icon={ShoppingCart}
          title={allLines.length > 0 ? 'No proposal is chosen' : emptyTitle}
          message="Bins at or below their minimum are proposed every morning."
        />
      }
    >
      {editedLine && (
        <ProposalLineSheet
          locationId={editedLine.line.location_id}
          part={editedLine}
          onClose={() => setEditedLine(undefined)}
        />
      )}
    </OrdersLayout>
  );
}
