import { MAX_ORDERS_PER_APPROVAL } from '@fti/domain/commands/orders/approve-order';
import { groupByKey, type Group } from '@fti/domain/primitives/group-by-key';
import { formatMoney, sumAmounts } from '@fti/domain/primitives/money';
import { formatCount, joinDetails } from '@fti/domain/primitives/text';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useOrganization, useSnapshot } from '@/data/hooks/use-client';
import { useIdSet, type IdSet } from '@/shared/use-id-set';
import { useOnlineCommand } from '@/shared/use-online-command';
import { useProposeRestock } from '@/shared/use-propose-restock';
import { Button } from '@/ui/button';
import { CheckboxRow } from '@/ui/checkbox-row';
import { EmptyState } from '@/ui/empty-state';
import { ErrorNotice } from '@/ui/notice';
import { RowGroup } from '@/ui/panel';
import { ProposalLineSheet } from '../detail/proposal-line-sheet';
import { describeBinLevels } from '../order-text';
import { StaleLinesSummary } from '../stale-lines';
import { buildLineColumns, GroupCheckbox, ReorderLineRow } from './line-display';
import {
  collectStaleLines,
  listProposals,
  listReorderLines,
  roundUpLine,
  type ReorderLine,
} from './reorder-lines';
import { openStep } from './step-bar';
import { StepLayout } from './step-layout';

function groupByOrder(lines: ReorderLine[]): Group<ReorderLine>[] {
  return groupByKey(lines, ({ line }) => line.order_id);
}

function ApproveButton({ lines }: { lines: ReorderLine[] }): ReactNode {
  const { currency } = useOrganization();
  const orders = groupByOrder(lines).map((group) => ({
    order_id: group[0].line.order_id,
    lines: group.map(({ line, qty }) => ({ bin_id: line.bin_id, qty: line.qty_ordered, approved_qty: qty })),
  }));
  const proposalCount = formatCount(orders.length, 'proposal');
  const { buttonProps, error } = useOnlineCommand(
    { kind: 'approve_orders', orders },
    `Approved ${proposalCount}`,
    () => openStep('send'),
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

function buildProposalRows(lines: ReorderLine[], exclusions: IdSet): ReactElement[] {
  const groups = groupByOrder(lines);
  const orderIds = groups.map(([{ line }]) => line.order_id);
  const rows = groups.map((group) => {
    const [{ line, locationName }] = group;
    return (
      <GroupCheckbox
        key={line.order_id}
        id={line.order_id}
        title={locationName}
        subtitle={formatCount(group.length, 'part')}
        lines={group}
        exclusions={exclusions}
      />
    );
  });
  if (rows.length <= 1) return rows;
  return [
    <CheckboxRow
      key="all"
      title="Every proposal"
      isChecked={!orderIds.some((id) => exclusions.ids.has(id))}
      onChange={(isChecked) => exclusions.setIncluded(orderIds, !isChecked)}
    />,
    ...rows,
  ];
}

function ProposeButton(): ReactNode {
  const proposeRestock = useProposeRestock(undefined);
  return (
    <>
      <ErrorNotice message={proposeRestock.error} />
      <Button
        label="Check for low bins now"
        variant="secondary"
        shape="compact"
        onPress={proposeRestock.run}
      />
    </>
  );
}

interface RoundingOptionProps {
  proposedLines: ReorderLine[];
  roundedLines: ReorderLine[];
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

function RoundingOption({ proposedLines, roundedLines, ...checkbox }: RoundingOptionProps): ReactNode {
  const { currency } = useOrganization();
  const changedCount = roundedLines.filter(({ line, qty }) => qty !== line.qty_ordered).length;
  if (changedCount === 0) return null;
  const addedCost = formatMoney(sumAmounts(roundedLines) - sumAmounts(proposedLines), currency);
  return (
    <RowGroup>
      <CheckboxRow
        title="Round up to whole packs"
        subtitle={`Changes ${formatCount(changedCount, 'line')} and adds ${addedCost}`}
        {...checkbox}
      />
    </RowGroup>
  );
}

export function ApproveStep(): ReactNode {
  const snapshot = useSnapshot();
  const { currency } = useOrganization();
  const exclusions = useIdSet();
  const [roundsUp, setRoundsUp] = useState(false);
  const [editedLine, setEditedLine] = useState<ReorderLine>();
  const allLines = useMemo(() => listReorderLines(snapshot, listProposals(snapshot)), [snapshot]);
  const allRoundedLines = useMemo(
    () => allLines.map((line) => roundUpLine(snapshot, line)),
    [snapshot, allLines],
  );
  const isIncluded = ({ line }: ReorderLine): boolean => !exclusions.ids.has(line.order_id);
  const proposedLines = allLines.filter(isIncluded);
  const roundedLines = allRoundedLines.filter(isIncluded);
  const lines = roundsUp ? roundedLines : proposedLines;
  return (
    <StepLayout
      step="approve"
      controls={
        <>
          <StaleLinesSummary staleLines={collectStaleLines(lines)} />
          <ProposeButton />
          <RoundingOption
            proposedLines={proposedLines}
            roundedLines={roundedLines}
            isChecked={roundsUp}
            onChange={setRoundsUp}
          />
        </>
      }
      orderRows={buildProposalRows(allLines, exclusions)}
      footer={<ApproveButton lines={lines} />}
      label="Proposed parts"
      items={lines}
      getKey={({ line }) => line.id}
      columns={buildLineColumns(currency, ({ bin }) => describeBinLevels(bin))}
      onPressItem={setEditedLine}
      getHeading={({ locationName }) => locationName}
      renderRow={(item) => (
        <ReorderLineRow
          item={item}
          subtitle={describeBinLevels(item.bin)}
          onPress={() => setEditedLine(item)}
        />
      )}
      empty={
        allLines.length > 0 ? (
          <EmptyState
            icon={ShoppingCart}
            title="No proposal is chosen"
            message="Check one to review its parts."
          />
        ) : (
          <EmptyState
            icon={ShoppingCart}
            title="No proposals are waiting"
            message="Bins at or below their minimum are proposed every morning."
          />
        )
      }
    >
      {editedLine && (
        <ProposalLineSheet
          locationId={editedLine.line.location_id}
          part={editedLine}
          onClose={() => setEditedLine(undefined)}
        />
      )}
    </StepLayout>
  );
}
