import { joinDetails } from '@fti/domain/primitives/text';
import { formatDateTime } from '@fti/domain/primitives/time';
import type { Receipt } from '@fti/domain/rows/receipts';
import type { ReactNode } from 'react';
import { useSnapshot } from '@/data/hooks/use-client';
import { getMemberName } from '@/data/queries/members';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { ReceiptBadges } from './receipt-badges';
import { describeVendor } from './receipt-text';

export function ReceiptHeading({ receipt }: { receipt: Receipt }): ReactNode {
  const memberName = getMemberName(useSnapshot(), receipt.member_id);
  return (
    <Column gap="xs">
      <Text variant="heading">{describeVendor(receipt)}</Text>
      <Text variant="detail" color="muted">
        {joinDetails(memberName, formatDateTime(receipt.uploaded_at))}
      </Text>
      <Row wrap gap="xs">
        <ReceiptBadges receipt={receipt} />
      </Row>
    </Column>
  );
}
