import { describeShortage } from '@fti/domain/ledger/post-movement';
import { subtractQuantities } from '@fti/domain/quantity';
import type { Bin } from '@fti/domain/rows/stock';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '@/ui/button';
import { Row } from '@/ui/layout';
import { Notice } from '@/ui/notice';

interface ShortageNoticeProps {
  locationId: string;
  productId: string;
  /** Undefined when the location has no bin for the product. */
  bin: Bin | undefined;
  requestedQuantity: number;
}

/** "Only N on hand", with the ways to get the missing stock onto the books. The draft stays. */
export function ShortageNotice({
  locationId,
  productId,
  bin,
  requestedQuantity,
}: ShortageNoticeProps): ReactNode {
  const onHand = bin?.quantity ?? 0;
  const target = bin ? `bin=${bin.id}` : `location=${locationId}&product=${productId}`;
  const remedies = [
    { label: 'Receive', href: '/receive' },
    { label: 'Scan a receipt', href: `/scan-receipt?location=${locationId}` },
    { label: 'Transfer in', href: `/transfer?to=${locationId}&product=${productId}` },
    {
      label: 'Record as found',
      href: `/adjust?${target}&found=${subtractQuantities(requestedQuantity, onHand)}`,
    },
  ];
  return (
    <Notice
      tone="danger"
      title={describeShortage(onHand)}
      message="Lower the quantity, or record where the rest came from."
    >
      <Row wrap>
        {remedies.map(({ label, href }) => (
          <Button
            key={label}
            label={label}
            variant="secondary"
            shape="compact"
            onPress={() => router.push(href)}
          />
        ))}
      </Row>
    </Notice>
  );
}
