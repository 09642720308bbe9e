import { joinDetails } from '@fti/domain/primitives/text';
import { formatDate, formatDateTime } from '@fti/domain/primitives/time';
import type { Receipt } from '@fti/domain/rows/receipts';
import type { ReactNode } from 'react';
import { useSnapshot } from '@/data/hooks/use-client';
import { getMemberName } from '@/data/queries/members';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { ReceiptBadges } from './receipt-badges';
import { describeSupplierDocument, describeVendor } from './receipt-text';
import { VendorButton } from './vendor-button';

interface ReceiptHeadingProps {
  receipt: Receipt;
  onVendorChange: (vendorText: string | null) => void;
}

export function ReceiptHeading({ receipt, onVendorChange }: ReceiptHeadingProps): ReactNode {
  const memberName = getMemberName(useSnapshot(), receipt.member_id);
  const documentText = joinDetails(
    describeSupplierDocument(receipt),
    receipt.purchase_date !== null && `Dated ${formatDate(receipt.purchase_date)}`,
  );
  return (
    <Row align="flex-start">
      <Column fill gap="xs">
        <Text variant="heading">{describeVendor(receipt)}</Text>
        {documentText !== '' && <Text variant="label">{documentText}</Text>}
        {receipt.po_number !== null && <Text variant="detail">Your reference: {receipt.po_number}</Text>}
        <Text variant="detail" color="muted">
          {joinDetails(memberName, formatDateTime(receipt.uploaded_at))}
        </Text>
        <Row wrap gap="xs">
          <ReceiptBadges receipt={receipt} />
        </Row>
      </Column>
      <VendorButton vendorText={receipt.vendor_text} onChange={onVendorChange} />
    </Row>
  );
}
