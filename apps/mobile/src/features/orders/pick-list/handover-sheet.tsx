import type { ReleasedLine } from '@fti/domain/commands/orders/release-pick-lines';
import { findProductBins } from '@fti/domain/ledger/bins';
import { calculateTakeableQuantity } from '@fti/domain/ledger/count-questions';
import { describeShortage } from '@fti/domain/ledger/post-movement';
import type { Allocation } from '@fti/domain/orders/pick-list';
import { groupByKey, type Group } from '@fti/domain/primitives/group-by-key';
import { formatQuantity } from '@fti/domain/primitives/quantity';
import { compareText, formatCount } from '@fti/domain/primitives/text';
import type { RowReader } from '@fti/domain/rows/row-store';
import type { Bin } from '@fti/domain/rows/stock';
import { useState, type ReactNode } from 'react';
import { useSnapshot } from '@/data/hooks/use-client';
import { UrgentBadge } from '@/shared/requests/line-request-badges';
import { useOnlineCommand } from '@/shared/use-online-command';
import { ShelfTag } from '@/ui/badge';
import { Button } from '@/ui/button';
import { Column, Row } from '@/ui/layout';
import { ErrorNotice, Notice } from '@/ui/notice';
import { Sheet } from '@/ui/sheet';
import { Stepper } from '@/ui/stepper';
import { Text } from '@/ui/text';
import { VirtualList } from '@/ui/virtual-list';

type BinPick = Allocation & { bin: Bin };

interface HandoverSheetProps {
  /** Those of one order, as they were when the sheet opened, so the commands carry the quantities that the user saw. */
  allocations: Group<Allocation>;
  onClose: () => void;
}

export function toSeenLine({ line, qty }: Pick<Allocation, 'line' | 'qty'>): ReleasedLine {
  return { order_line_id: line.order_line_id, qty, seen_remaining_qty: line.qty };
}

/**
 * Includes, at 0, the stocked bins that the pick list gave to other orders, so the user can decide otherwise, and
 * those that a count found empty, because the parts may have been collected before it.
 */
function listBinPicks(rows: RowReader, warehouseId: string, allocations: Allocation[]): BinPick[] {
  return groupByKey(allocations, ({ line }) => line.id)
    .flatMap((group) =>
      findProductBins(rows, warehouseId, group[0].product.id)
        .filter((bin) => calculateTakeableQuantity(rows, bin) > 0)
        .map((bin) => ({
          ...group[0],
          bin,
          qty: group.find((allocation) => allocation.bin?.id === bin.id)?.qty ?? 0,
        })),
    )
    .sort(
      (left, right) =>
        compareText(left.bin.code, right.bin.code) || compareText(left.product.name, right.product.name),
    );
}

function BinPickRow({
  pick: { line, product, bin, qty },
  onChange,
}: {
  pick: BinPick;
  onChange: (qty: number) => void;
}): ReactNode {
  const isShort = qty > calculateTakeableQuantity(useSnapshot(), bin);
  return (
    <Column padding="md" gap="sm">
      <Row wrap>
        <ShelfTag code={bin.code} />
        <Text variant="label">{product.name}</Text>
        {line.urgent_qty > 0 && <UrgentBadge />}
      </Row>
      <Row justify="space-between" wrap>
        <Text variant="detail" color={isShort ? 'danger' : 'muted'}>
          {isShort
            ? describeShortage(bin.quantity)
            : `Needs ${formatQuantity(line.qty)} ${product.unit}\n${formatQuantity(bin.quantity)} on hand`}
        </Text>
        <Stepper label={product.name} value={qty} onChange={onChange} allowsZero isInvalid={isShort} />
      </Row>
    </Column>
  );
}

export function HandoverSheet({ allocations, onClose }: HandoverSheetProps): ReactNode {
  const snapshot = useSnapshot();
  const { order_id, location_id: warehouseId, recipient_name: locationName } = allocations[0].line;
  const [picks, setPicks] = useState(() => listBinPicks(snapshot, warehouseId, allocations));
  const lines = picks
    .filter(({ qty }) => qty > 0)
    .map((pick) => ({ ...toSeenLine(pick), from_bin_id: pick.bin.id }));
  const openLines = Array.from(new Set(allocations.map(({ line }) => line)));
  const shortfalls = allocations.filter(({ bin }) => !bin);
  const partCount = formatCount(new Set(lines.map((line) => line.order_line_id)).size, 'part');
  const handover = useOnlineCommand(
    { kind: 'hand_over_order', order_id, lines },
    `Handed ${partCount} to ${locationName}`,
    onClose,
  );
  const release = useOnlineCommand(
    {
      kind: 'release_pick_lines',
      lines: openLines.map((line) => toSeenLine({ line, qty: line.qty })),
    },
    'The order is ready to send',
    onClose,
  );
  const footer = (
    <>
      <ErrorNotice message={handover.error ?? release.error} />
      <Button
        {...handover.buttonProps}
        label={`Hand ${partCount} to ${locationName}`}
        blockedReason={lines.length === 0 ? 'Nothing to hand over' : handover.buttonProps.blockedReason}
      />
    </>
  );
  const listFooter = (
    <Column padding="lg" gap="lg">
      {shortfalls.length > 0 && (
        <Notice
          tone="warning"
          title="What is short stays on the pick list"
          message={shortfalls
            .map(({ product, qty }) => `${formatQuantity(qty)} × ${product.name}`)
            .join('\n')}
        />
      )}
      {snapshot.actor.role === 'manager' && (
        <Button
          {...release.buttonProps}
          label="Take this order off the pick list"
          variant="secondary"
          shape="compact"
        />
      )}
    </Column>
  );
  return (
    <Sheet title={`Handover to ${locationName}`} layout="fill" onClose={onClose} footer={footer}>
      <VirtualList
        items={picks}
        getKey={({ line, bin }) => `${line.id}:${bin.id}`}
        renderItem={(pick) => (
          <BinPickRow
            pick={pick}
            onChange={(qty) =>
              setPicks(picks.map((candidate) => (candidate === pick ? { ...pick, qty } : candidate)))
            }
          />
        )}
        empty={<></>}
        footer={listFooter}
      />
    </Sheet>
  );
}
