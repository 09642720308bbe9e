import { formatCount, joinDetails } from '@fti/domain/primitives/text';
import type { Kit } from '@fti/domain/rows/kits';
import type { Location } from '@fti/domain/rows/locations';
import Layers from 'lucide-react-native/icons/layers';
import { useState, type ReactNode } from 'react';
import { useSnapshot } from '@/data/hooks/use-client';
import { listKits, toCurrentKitLines } from '@/data/queries/kits';
import type { Snapshot } from '@/data/replica/snapshot';
import { PickerSheet, type PickerOption } from '@/shared/pickers/picker-sheet';
import { resolveStockLines, type StockLine } from '@/shared/stock/stock-lines';
import { Button } from '@/ui/button';
import { useShowToast } from '@/ui/toast';

/** Returns the lines that `kit` adds, and how many it leaves out because their parts are archived. */
function resolveKit(snapshot: Snapshot, kit: Kit): { lines: StockLine[]; archivedCount: number } {
  const kitLines = toCurrentKitLines(snapshot, kit.lines);
  const lines = kitLines
    .filter(({ product_id }) => !snapshot.getRow('products', product_id)?.archived)
    .map(({ product_id, qty }) => ({ productId: product_id, binId: null, qty }));
  return { lines, archivedCount: kitLines.length - lines.length };
}

function toKitOption(snapshot: Snapshot, location: Location, kit: Kit): PickerOption {
  const { lines } = resolveKit(snapshot, kit);
  const shortCount = resolveStockLines(snapshot, location.id, lines).filter(({ isShort }) => isShort).length;
  return {
    id: kit.id,
    icon: Layers,
    title: kit.name,
    subtitle: joinDetails(
      formatCount(lines.length, 'part'),
      shortCount > 0 ? `${location.name} is short of ${shortCount}` : `all in ${location.name}`,
    ),
  };
}

export function KitButton({
  location,
  onAdd,
}: {
  location: Location;
  onAdd: (lines: StockLine[]) => void;
}): ReactNode {
  const snapshot = useSnapshot();
  const showToast = useShowToast();
  const [isPicking, setIsPicking] = useState(false);

  function addKit(kitId: string): void {
    const kit = snapshot.getRow('kits', kitId);
    if (!kit) return;
    const { lines, archivedCount } = resolveKit(snapshot, kit);
    onAdd(lines);
    if (archivedCount > 0) showToast({ message: `Left out ${formatCount(archivedCount, 'archived part')}` });
  }

  return (
    <>
      <Button isNarrow label="Kits" variant="secondary" onPress={() => setIsPicking(true)} />
      {isPicking && (
        <PickerSheet
          title="Add a kit"
          options={listKits(snapshot).map((kit) => toKitOption(snapshot, location, kit))}
          onSelect={addKit}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
