import { formatQuantity, formatSignedQuantity } from '@fti/domain/primitives/quantity';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useOrganization } from '@/data/hooks/use-client';
import { Badge, ShelfTag } from '@/ui/badge';
import { Figure } from '@/ui/figure';
import { Icon } from '@/ui/icon';
import { ListRow } from '@/ui/list-row';
import { formatSignedMoney, getVarianceColor, getVarianceValue, type VarianceLine } from './variances';

interface VarianceRowProps {
  line: VarianceLine;
  /** Further lines of text under the quantities. */
  notes?: string[];
  onPress: () => void;
}

function VarianceFigure({ line }: { line: VarianceLine }): ReactNode {
  const { currency } = useOrganization();
  if (line.needsRecount) return <Badge label="Recount" tone="warning" />;
  if (line.variance === 0) return <Icon glyph={Check} color="success" />;
  return (
    <Figure
      value={formatSignedQuantity(line.variance)}
      label={line.unitCost === 0 ? 'Unpriced' : formatSignedMoney(getVarianceValue(line), currency)}
      color={getVarianceColor(line.variance)}
    />
  );
}

export function VarianceRow({ line, notes = [], onPress }: VarianceRowProps): ReactNode {
  const quantities = `Counted ${formatQuantity(line.counted)}, expected ${formatQuantity(line.expected)}`;
  return (
    <ListRow
      leading={<ShelfTag code={line.shelfCode} />}
      title={line.productName}
      subtitle={[quantities, ...notes].join('\n')}
      trailing={<VarianceFigure line={line} />}
      onPress={onPress}
    />
  );
}
