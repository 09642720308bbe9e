import { formatMoney } from '@fti/domain/primitives/money';
import { formatCount, joinDetails } from '@fti/domain/primitives/text';
import type { Timestamp } from '@fti/domain/primitives/time';
import {
  calculateCreditedAmount,
  calculateReturnValue,
  calculateUncreditedAmount,
  getReturnStatus,
  isCreditOverdue,
  type ReturnStatus,
} from '@fti/domain/returns/supplier-return';
import { describeBinLines, describeLocation } from '@fti/domain/rows/descriptions';
import type { SupplierReturn } from '@fti/domain/rows/returns';
import { Duration } from 'luxon';
import type { ReactNode } from 'react';
import { useOrganization, useSnapshot } from '@/data/hooks/use-client';
import { useNow } from '@/data/hooks/use-now';
import { Badge, PendingBadge, type BadgeProps } from '@/ui/badge';
import { ListRow } from '@/ui/list-row';
import { Text } from '@/ui/text';

const SETTLED_BADGES: Record<Exclude<ReturnStatus, 'owed'>, BadgeProps> = {
  credited: { label: 'Credited', tone: 'success' },
  closed: { label: 'Closed' },
  lost: { label: 'Loss', tone: 'danger' },
  undone: { label: 'Undone' },
};

function describeAge(time: Timestamp, now: Timestamp): string {
  const days = Math.floor(Duration.fromMillis(Date.parse(now) - Date.parse(time)).as('days'));
  return days < 1 ? 'Under a day' : formatCount(days, 'day');
}

/** Shows how long a credit has been owed, or else how the return ended. */
export function ReturnBadges({ supplierReturn }: { supplierReturn: SupplierReturn }): ReactNode {
  const now = useNow();
  const isPending = useSnapshot().isPending('supplier_returns', supplierReturn.id);
  const status = getReturnStatus(supplierReturn);
  const age = describeAge(supplierReturn.occurred_at, now);
  const ageBadge: BadgeProps = isCreditOverdue(supplierReturn, now)
    ? { label: `Overdue, ${age}`, tone: 'warning' }
    : { label: age };
  return (
    <>
      <Badge {...(status === 'owed' ? ageBadge : SETTLED_BADGES[status])} />
      {status === 'owed' && calculateCreditedAmount(supplierReturn) > 0 && <Badge label="Partly credited" />}
      {supplierReturn.source === 'warranty' && <Badge label="Warranty" />}
      {isPending && <PendingBadge />}
    </>
  );
}

interface ReturnRowProps {
  supplierReturn: SupplierReturn;
  isSelected: boolean | undefined;
  onPress: () => void;
}

export function ReturnRow({ supplierReturn, ...props }: ReturnRowProps): ReactNode {
  const snapshot = useSnapshot();
  const { currency } = useOrganization();
  const { lines, location_id, return_number, settled_at } = supplierReturn;
  const amount = (settled_at === null ? calculateUncreditedAmount : calculateReturnValue)(supplierReturn);
  return (
    <ListRow
      {...props}
      title={describeBinLines(snapshot, lines)}
      subtitle={joinDetails(describeLocation(snapshot, location_id), return_number)}
      trailing={<Text variant="heading">{formatMoney(amount, currency)}</Text>}
    >
      <ReturnBadges supplierReturn={supplierReturn} />
    </ListRow>
  );
}
