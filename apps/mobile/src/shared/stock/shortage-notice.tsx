import { describeShortage } from '@fti/domain/ledger/post-movement';
import { subtractQuantities } from '@fti/domain/primitives/quantity';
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

function RemedyButton({ label, href }: { label: string; href: string }): ReactNode {
  return <Button fill label={label} variant="secondary" shape="compact" onPress={() => router.push(href)} />;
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
  const foundQuantity = subtractQuantities(requestedQuantity, onHand);
  return (
    <Notice
      tone="danger"
      title={describeShortage(onHand)}
      message={
        onHand === 0
          ? 'Record where the part came from, or remove it.'
          : 'Lower the quantity, or record where the rest came from.'
      }
    >
      <Row align="stretch">
        <RemedyButton label="Receive" href="/receive" />
        <RemedyButton label="Scan a receipt" href={`/scan-receipt?location=${locationId}`} />
      </Row>
      <Row align="stretch">
        <RemedyButton label="Transfer in" href={`/transfer?to=${locationId}&product=${productId}`} />
        <RemedyButton label="Record as found" href={`/adjust?${target}&found=${foundQuantity}`} />
      </Row>
    </Notice>
  );
}
