import { describeShortage } from '@fti/domain/ledger/post-movement';
import { subtractQuantities } from '@fti/domain/primitives/quantity';
import { convertQuantity } from '@fti/domain/rows/unit-conversion';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useSnapshot } from '@/data/hooks/use-client';
import { Button } from '@/ui/button';
import { Row } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { buildRequestHref } from '../requests/request-text';
import type { ResolvedStockLine } from './stock-lines';

function RemedyButton({ label, href }: { label: string; href: string }): ReactNode {
  return <Button fill label={label} variant="secondary" shape="compact" onPress={() => router.push(href)} />;
}

/** "Only N on hand", with the ways to get the missing stock onto the books, or to ask for it. The draft stays. */
export function ShortageNotice({
  locationId,
  jobNumber,
  resolvedLine: { line, product, bin, onHand },
}: {
  locationId: string;
  jobNumber?: string | null;
  resolvedLine: ResolvedStockLine;
}): ReactNode {
  const target = bin ? `bin=${bin.id}` : `location=${locationId}&product=${product.id}`;
  const missingQuantity = subtractQuantities(line.qty, onHand);
  const foundQuantity = convertQuantity(
    useSnapshot(),
    missingQuantity,
    product.id,
    bin?.product_id ?? product.id,
  );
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
        <RemedyButton label="Scan Receipt" href={`/scan-receipt?location=${locationId}`} />
      </Row>
      <Row align="stretch">
        <RemedyButton label="Transfer in" href={`/transfer?to=${locationId}&product=${product.id}`} />
        <RemedyButton label="Record as found" href={`/adjust?${target}&found=${foundQuantity}`} />
      </Row>
      <Row>
        <RemedyButton
          label="Request this part"
          href={buildRequestHref(product.id, { locationId, qty: missingQuantity, jobNumber })}
        />
      </Row>
    </Notice>
  );
}
