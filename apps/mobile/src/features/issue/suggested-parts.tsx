import { findProductBins } from '@fti/domain/ledger/bins';
import { formatQuantity, sumQuantities } from '@fti/domain/primitives/quantity';
import { joinDetails } from '@fti/domain/primitives/text';
import type { Product } from '@fti/domain/rows/catalog';
import type { Location } from '@fti/domain/rows/locations';
import Plus from 'lucide-react-native/icons/plus';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import type { ReactNode } from 'react';
import { useSnapshot } from '@/data/hooks/use-client';
import type { Snapshot } from '@/data/replica/snapshot';
import { listLikelyProducts, listUsualProducts } from '@/data/queries/usual-products';
import { EmptyState } from '@/ui/empty-state';
import { ListRow } from '@/ui/list-row';
import { RowGroup, Section } from '@/ui/panel';

const SUGGESTION_COUNT = 6;

interface SuggestedPartsProps {
  location: Location;
  /** The products that the issue already has. They are left out. */
  addedIds: string[];
  onAdd: (product: Product) => void;
}

/** For example "Shelf A1 · 12 each in stock". */
function describeStock(snapshot: Snapshot, locationId: string, product: Product): string {
  const bins = findProductBins(snapshot, locationId, product.id).filter(({ archived }) => !archived);
  const onHand = sumQuantities(bins.map(({ quantity }) => quantity));
  return joinDetails(
    `${bins.length > 1 ? 'Shelves' : 'Shelf'} ${bins.map(({ code }) => code).join(', ')}`,
    onHand === 0 ? 'None left' : `${formatQuantity(onHand)} ${product.unit} on hand`,
  );
}

/** Offers the member's usual parts for one tap each. The location's stock makes up for a short history. */
export function SuggestedParts({ location, addedIds, onAdd }: SuggestedPartsProps): ReactNode {
  const snapshot = useSnapshot();
  const usualProducts = listUsualProducts(snapshot, location.id).slice(0, SUGGESTION_COUNT);
  const likelyProducts = listLikelyProducts(snapshot, location.id)
    .filter((product) => !usualProducts.includes(product))
    .slice(0, SUGGESTION_COUNT - usualProducts.length);

  function renderGroup(title: string, products: Product[]): ReactNode {
    const offeredProducts = products.filter(({ id }) => !addedIds.includes(id));
    if (offeredProducts.length === 0) return null;
    return (
      <Section title={title}>
        <RowGroup>
          {offeredProducts.map((product) => (
            <ListRow
              key={product.id}
              title={product.name}
              subtitle={describeStock(snapshot, location.id, product)}
              actionIcon={Plus}
              onPress={() => onAdd(product)}
            />
          ))}
        </RowGroup>
      </Section>
    );
  }

  if (usualProducts.length + likelyProducts.length + addedIds.length === 0)
    return (
      <EmptyState
        icon={ScanBarcode}
        title="What did you install?"
        message="Scan each part, or search for it."
      />
    );
  return (
    <>
      {renderGroup('Your usual parts', usualProducts)}
      {renderGroup(`Stocked in ${location.name}`, likelyProducts)}
    </>
  );
}
