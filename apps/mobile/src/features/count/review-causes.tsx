import { explainVariances, type VarianceExplanation } from '@fti/domain/advice/explain-variances';
import { formatQuantity } from '@fti/domain/primitives/quantity';
import type { ReactNode } from 'react';
import { useSnapshot } from '@/data/hooks/use-client';
import { useNow } from '@/data/hooks/use-now';
import { Button, type ButtonProps } from '@/ui/button';
import { LikelyCauses } from './likely-causes';
import type { CountForm } from './use-count-form';
import type { VarianceLine } from './variances';

export interface ReviewCausesProps {
  form: CountForm;
  lines: VarianceLine[];
  onRevise: (binId: string, counted: number) => void;
}

/** The likely causes of an unconfirmed count's variances, each with its remedy. */
export function ReviewCauses({ form, lines, onRevise }: ReviewCausesProps): ReactNode {
  const snapshot = useSnapshot();
  const now = useNow();
  const countedAt = form.submittedCount?.submitted_at;
  const explanations = explainVariances(snapshot, {
    lines,
    countedAt: countedAt ?? now,
    viewerRole: snapshot.actor.role,
  });

  function resetToExpected(binIds: string[]): void {
    for (const line of lines.filter(({ binId }) => binIds.includes(binId)))
      onRevise(line.binId, line.expected);
  }

  function getRemedy({ bin, cause }: VarianceExplanation): Pick<ButtonProps, 'label' | 'onPress'> {
    const confirmAndOpen = (href: string) => () => form.confirmAndOpen.run(href);
    if (cause.kind === 'later_entry')
      return { label: 'It was already in my count', onPress: () => resetToExpected([bin.id]) };
    if (cause.kind === 'delivery')
      return {
        label: 'Confirm, then receive it',
        onPress: confirmAndOpen(`/receive?order=${cause.orderId}`),
      };
    if (cause.kind === 'receipt')
      return { label: 'Confirm, then accept it', onPress: confirmAndOpen(`/receipts/${cause.receiptId}`) };
    if (cause.kind === 'pack')
      return {
        label: `Count as ${formatQuantity(cause.correctedCount)}`,
        onPress: () => onRevise(bin.id, cause.correctedCount),
      };
    if (cause.otherBin.location_id !== bin.location_id) {
      return {
        label: 'Confirm, then record the transfer',
        onPress: confirmAndOpen(`/counts/${form.submittedCount?.id ?? ''}`),
      };
    }
    return { label: 'I moved them back', onPress: () => resetToExpected([bin.id, cause.otherBin.id]) };
  }

  if (form.values.isOpeningStock) return null;
  return (
    <LikelyCauses
      explanations={explanations}
      renderRemedy={(explanation) => (
        <Button variant="secondary" shape="compact" {...getRemedy(explanation)} />
      )}
    />
  );
}
