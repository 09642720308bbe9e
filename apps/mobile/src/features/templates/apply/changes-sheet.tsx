import { planTemplate, type ResolvedLines } from '@fti/domain/commands/templates/template-plan';
import type { Location } from '@fti/domain/rows/locations';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useSnapshot } from '@/data/hooks/use-client';
import { describeLevels } from '@/shared/stock/stock-descriptions';
import { Badge, ShelfTag } from '@/ui/badge';
import { EmptyState } from '@/ui/empty-state';
import { ListRow } from '@/ui/list-row';
import { Sheet } from '@/ui/sheet';
import { VirtualList } from '@/ui/virtual-list';
import { getLineKey, joinLineProducts } from '../template-views';

interface ChangesSheetProps {
  location: Location;
  lines: ResolvedLines;
  movesBins: boolean;
  onClose: () => void;
}

/** Every bin in which one location differs from the template. */
export function ChangesSheet({ location, lines, movesBins, onClose }: ChangesSheetProps): ReactNode {
  const snapshot = useSnapshot();
  return (
    <Sheet title={`Changes in ${location.name}`} layout="fill" onClose={onClose}>
      <VirtualList
        items={joinLineProducts(snapshot, planTemplate(snapshot, lines, location.id))}
        getKey={getLineKey}
        renderItem={({ line, product, bin, changesLevels, isOnOtherShelf }) => (
          <ListRow
            leading={<ShelfTag code={line.code} />}
            title={product.name}
            subtitle={describeLevels(line)}
          >
            {!bin && <Badge label="New bin" tone="accent" />}
            {bin && changesLevels && <Badge label={`Was ${describeLevels(bin)}`} />}
            {bin && isOnOtherShelf && (
              <Badge label={`${movesBins ? 'Moves from' : 'Stays on'} shelf ${bin.code}`} />
            )}
          </ListRow>
        )}
        empty={<EmptyState icon={CircleCheck} title="Already matches" message="Nothing changes here." />}
      />
    </Sheet>
  );
}
