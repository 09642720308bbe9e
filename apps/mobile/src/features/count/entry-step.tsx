import { formatQuantity } from '@fti/domain/primitives/quantity';
import { joinDetails } from '@fti/domain/primitives/text';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import type { ReactElement, ReactNode } from 'react';
import { useSnapshot } from '@/data/hooks/use-client';
import { listRecountBins } from '@/data/queries/counts';
import { Badge, ShelfTag } from '@/ui/badge';
import { EmptyState } from '@/ui/empty-state';
import { Figure } from '@/ui/figure';
import { ListRow } from '@/ui/list-row';
import { Screen } from '@/ui/screen';
import { SelectionList } from '@/ui/selection-list';
import type { CountBin } from './count-bins';
import { DiscardButton } from './discard-button';
import { EntryFooter } from './entry-footer';
import { useCountEntry } from './use-count-entry';
import type { CountForm } from './use-count-form';

export function EntryStep({ form }: { form: CountForm }): ReactNode {
  const { location, values } = form;
  const snapshot = useSnapshot();
  const entry = useCountEntry(form);
  const recountBinIds = new Set(listRecountBins(snapshot, location.id).map((bin) => bin.id));
  const entryCount = Object.keys(values.entries).length;

  function renderBin({ id, code, product }: CountBin): ReactElement {
    const counted = values.entries[id]?.counted;
    return (
      <ListRow
        leading={<ShelfTag code={code} />}
        title={product.name}
        subtitle={product.sku}
        isSelected={id === entry.selectedBin?.id}
        onPress={() => entry.selectBin(id)}
        trailing={
          counted === undefined ? (
            <Figure value="–" label={product.unit} color="muted" />
          ) : (
            <Figure value={formatQuantity(counted)} label={product.unit} />
          )
        }
      >
        {recountBinIds.has(id) && <Badge label="Recount" tone="warning" />}
      </ListRow>
    );
  }

  return (
    <Screen
      title="Cycle Count"
      subtitle={joinDetails(
        `${entryCount.toLocaleString()} of ${entry.bins.length.toLocaleString()} counted`,
        location.name,
      )}
      layout="fill"
      headerAction={<DiscardButton form={form} />}
      footer={<EntryFooter form={form} entry={entry} />}
    >
      <SelectionList
        items={entry.bins}
        selectedId={entry.selectedBin?.id}
        renderItem={renderBin}
        empty={
          <EmptyState icon={ScanBarcode} title="What is here?" message="Scan each part, or add it by name." />
        }
      />
    </Screen>
  );
}
