import { useState, type ReactNode } from 'react';
import { useSnapshot } from '@/data/hooks/use-client';
import { listOwnOpenRejections } from '@/data/queries/rejections';
import { Button } from '@/ui/button';
import { Section } from '@/ui/panel';
import { buildRejectionAdvice } from './rejection-advice';
import { RejectionCard } from './rejection-card';

const PAGE_SIZE = 20;

/** Oldest first, because a later change may have failed only for want of an earlier one. */
export function RejectionsSection(): ReactNode {
  const snapshot = useSnapshot();
  const [cardLimit, setCardLimit] = useState(PAGE_SIZE);
  const changes = listOwnOpenRejections(snapshot).reverse();
  if (changes.length === 0) return null;
  return (
    <Section title={`Rejected changes (${changes.length})`}>
      {changes.slice(0, cardLimit).map((change, index) => (
        <RejectionCard
          key={change.result.id}
          change={change}
          advice={buildRejectionAdvice(snapshot, change, changes.slice(0, index))}
        />
      ))}
      {changes.length > cardLimit && (
        <Button
          label={`Show more (${changes.length - cardLimit} left)`}
          variant="plain"
          onPress={() => setCardLimit(cardLimit + PAGE_SIZE)}
        />
      )}
    </Section>
  );
}
