import type { ReleasedLine } from '@fti/domain/commands/orders/release-pick-lines';
import { findProductBins } from '@fti/domain/ledger/bins';
import { calculateTakeableQuantity } from '@fti/domain/ledger/count-questions';
import { describeShortage } from '@fti/domain/ledger/post-movement';
import {
  allocateStock,
  buildPickList,
  hasUrgentAllocation,
  type Allocation,
} from '@fti/domain/orders/pick-list';
import { groupByKey, type Group } from '@fti/domain/primitives/group-by-key';
import { formatQuantity, sumQuantities } from '@fti/domain/primitives/quantity';
import { compareText, formatCount } from '@fti/domain/primitives/text';
import type { Product } from '@fti/domain/rows/catalog';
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

/** What one bin gives to the location, for all of its orders. */
interface BinPick {
  bin: Bin;
  product: Product;
  qty: number;
  /** Of the product, from all its bins. */
  neededQuantity: number;
  isUrgent: boolean;
}

interface HandoverSheetProps {
  /** Those of one location, as they were when the sheet opened, so the commands carry the quantities that the user saw. */
  allocations: Group<Allocation>;
  onClose: () => void;
}

export function toSeenLine({ line, qty }: Pick<Allocation, 'line' | 'qty'>): ReleasedLine {
  return { order_line_id: line.order_line_id, qty, seen_remaining_qty: line.qty };
}

function sumParts(parts: { qty: number }[]): number {
  return sumQuantities(parts.map(({ qty }) => qty));
}

/**
 * Includes, at 0, the stocked bins that the pick list gave to other locations, so the user can decide otherwise, and
 * those that a count found empty, because the parts may have been collected before it.
 */
function listBinPicks(rows: RowReader, warehouseId: string, allocations: Allocation[]): BinPick[] {
  return groupByKey(allocations, ({ product }) => product.id)
    .flatMap((group) =>
      findProductBins(rows, warehouseId, group[0].product.id)
        .filter((bin) => calculateTakeableQuantity(rows, bin) > 0)
        .map((bin) => ({
          bin,
          product: group[0].product,
          qty: sumParts(group.filter((allocation) => allocation.bin?.id === bin.id)),
          neededQuantity: sumParts(group),
          isUrgent: hasUrgentAllocation(group),
        })),
    )
    .sort(
      (left, right) =>
        compareText(left.bin.code, right.bin.code) || compareText(left.product.name, right.product.name),
    );
}

function validatePickedQuantities(picks: BinPick[]): string | undefined {
  if (sumParts(picks) === 0) return 'Nothing to hand over';
  const [excessPick] =
    groupByKey(picks, ({ product }) => product.id).find(
      (group) => sumParts(group) > group[0].neededQuantity,
    ) ?? [];
  return (
    excessPick &&
    `Only ${formatQuantity(excessPick.neededQuantity)} left to hand over of ${excessPick.product.name}`
  );
}

function BinPickRow({
  pick: { product, bin, qty, neededQuantity, isUrgent },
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
        {isUrgent && <UrgentBadge />}
      </Row>
      <Row justify="space-between" wrap>
        <Text variant="detail" color={isShort ? 'danger' : 'muted'}>
          {isShort
            ? describeShortage(bin.quantity)
            : `Needs ${formatQuantity(neededQuantity)} ${product.unit}\n${formatQuantity(bin.quantity)} on hand`}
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
  const openLines = Array.from(new Set(allocations.map(({ line }) => line)));
  const pickedQuantities = new Map(picks.map(({ bin, qty }) => [bin.id, qty]));
  const shares = allocateStock(snapshot, warehouseId, openLines, ({ id }) => pickedQuantities.get(id) ?? 0);
  const lines = shares.flatMap((share) =>
    share.bin ? { ...toSeenLine(share), from_bin_id: share.bin.id } : [],
  );
  const { shortfalls } = buildPickList(shares);
  const pickedProductIds = new Set(picks.filter(({ qty }) => qty > 0).map(({ product }) => product.id));
  const partCount = formatCount(pickedProductIds.size, 'part');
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
    'The parts are ready to send',
    onClose,
  );
  const footer = (
    <>
      <ErrorNotice message={handover.error ?? release.error} />
      <Button
        {...handover.buttonProps}
        label={`Hand ${partCount} to ${locationName}`}
        blockedReason={validatePickedQuantities(picks) ?? handover.buttonProps.blockedReason}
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
          label="Take these parts off the pick list"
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
        getKey={({ bin }) => bin.id}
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
