import type { VarianceExplanation } from '@fti/domain/advice/explain-variances';
import { formatQuantity, formatSignedQuantity } from '@fti/domain/primitives/quantity';
import { formatCount } from '@fti/domain/primitives/text';
import { describeLocation, describeProduct } from '@fti/domain/rows/descriptions';
import { useState, type ReactNode } from 'react';
import { useSnapshot } from '@/data/hooks/use-client';
import { getMemberName } from '@/data/queries/members';
import type { Snapshot } from '@/data/replica/snapshot';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';
import { Section } from '@/ui/panel';

const PAGE_SIZE = 3;

function describeCause(rows: Snapshot, { bin, variance, cause }: VarianceExplanation): string {
  switch (cause.kind) {
    case 'later_entry':
      return `${getMemberName(rows, cause.memberId)} recorded ${formatSignedQuantity(variance)} after you counted. If that had happened before, it would count twice.`;
    case 'delivery':
      return `A delivery of ${formatQuantity(cause.quantity)} has not been received. Receive it, and answer that it was already in this count.`;
    case 'receipt':
      return `A receipt with ${formatQuantity(cause.quantity)} has not been accepted. Accept it, and answer that it was already in this count.`;
    case 'pack':
      return `${formatCount(cause.packCount, 'pack')} of ${cause.packSize} may have been counted as ${formatCount(cause.packCount, 'piece')}.`;
    case 'uncounted_shelf':
      return `It is also kept on shelf ${cause.otherBin.code}, which was not counted. Check that shelf.`;
    case 'opposite_variance': {
      const { code, location_id } = cause.otherBin;
      const otherName =
        location_id === bin.location_id ? `Shelf ${code}` : describeLocation(rows, location_id);
      return `${otherName} was counted ${formatQuantity(Math.abs(variance))} ${variance > 0 ? 'short' : 'over'}. They may have been moved without a transfer.`;
    }
  }
}

interface LikelyCausesProps {
  explanations: VarianceExplanation[];
  renderRemedy: (explanation: VarianceExplanation) => ReactNode;
}

/** Renders nothing when no variance has a likely cause. */
export function LikelyCauses({ explanations, renderRemedy }: LikelyCausesProps): ReactNode {
  const snapshot = useSnapshot();
  const [shownCount, setShownCount] = useState(PAGE_SIZE);
  if (explanations.length === 0) return null;
  return (
    <Section title={`Likely causes (${explanations.length})`}>
      {explanations.slice(0, shownCount).map((explanation) => (
        <Notice
          key={explanation.binId}
          tone="accent"
          title={`${describeProduct(snapshot, explanation.bin.product_id)}: ${formatSignedQuantity(explanation.variance)}`}
          message={describeCause(snapshot, explanation)}
        >
          {renderRemedy(explanation)}
        </Notice>
      ))}
      {explanations.length > shownCount && (
        <Button
          label="Show more causes"
          variant="plain"
          shape="compact"
          onPress={() => setShownCount(shownCount * 2)}
        />
      )}
    </Section>
  );
}
