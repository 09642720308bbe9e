import { DEFAULT_UNIT } from '@fti/domain/commands/catalog/create-product';
import { createLookup } from '@fti/domain/primitives/lookup';
import { formatUnitCost } from '@fti/domain/primitives/money';
import { formatQuantity, formatSignedQuantity } from '@fti/domain/primitives/quantity';
import { convertToStockUnits } from '@fti/domain/receipts/receipt';
import type { Product } from '@fti/domain/rows/catalog';
import { getCurrentRow } from '@fti/domain/rows/current-row';
import type { MatchSource } from '@fti/domain/rows/receipts';
import { convertQuantity, convertUnitCost } from '@fti/domain/rows/unit-conversion';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import PackageCheck from 'lucide-react-native/icons/package-check';
import PackagePlus from 'lucide-react-native/icons/package-plus';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactNode } from 'react';
import { useOrganization, useSnapshot } from '@/data/hooks/use-client';
import { ProductPicker } from '@/shared/pickers/product-picker';
import { Badge } from '@/ui/badge';
import { Figure } from '@/ui/figure';
import { Icon } from '@/ui/icon';
import { Column, Row } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Notice } from '@/ui/notice';
import { RowGroup } from '@/ui/panel';
import { createDecidedLine, isUndecided, type DraftLine } from './review-values';

const getMatchLabel = createLookup<MatchSource, string>(
  {
    code: 'Matched by code',
    history: 'Matched as last time',
    name: 'Matched by name',
    order: 'Matched to the order',
  },
  'Matched',
);

export interface LineMatchProps {
  draftLine: DraftLine;
  locationId: string;
  /** The product that the line names or derives. It may be replaced, or not exist yet. */
  productId: string;
  /** False for a document that is attached to its order. */
  addsStock: boolean;
  onChange: (draftLine: DraftLine) => void;
}

function describeNoProduct(addsStock: boolean): string {
  return addsStock ? 'New off-catalog part' : 'Not on the order';
}

function describeCost(unitCost: number, product: Product | undefined, currency: string): string | undefined {
  const paidText = formatUnitCost(unitCost, currency);
  if (!product) return `Its cost will be ${paidText}`;
  if (product.unit_cost === unitCost || unitCost === 0) return undefined;
  return `Paid ${paidText}. Catalog cost stays ${formatUnitCost(product.unit_cost, currency)}.`;
}

function ChosenProductRow({
  draftLine,
  productId,
  addsStock,
  onPress,
}: Pick<LineMatchProps, 'draftLine' | 'productId' | 'addsStock'> & { onPress: () => void }): ReactNode {
  const { line, matchSource } = draftLine;
  const { currency } = useOrganization();
  const snapshot = useSnapshot();
  const product = getCurrentRow(snapshot, 'products', productId);
  const currentId = product?.id ?? productId;
  const { qty, unit_cost } = convertToStockUnits(line);
  const quantity = convertQuantity(snapshot, qty, productId, currentId);
  const quantityText = addsStock ? formatSignedQuantity(quantity) : formatQuantity(quantity);
  const costText = describeCost(
    convertUnitCost(snapshot, unit_cost, productId, currentId),
    product,
    currency,
  );
  return (
    <ListRow
      icon={product ? PackageCheck : PackagePlus}
      title={product?.name ?? describeNoProduct(addsStock)}
      subtitle={addsStock ? costText : undefined}
      trailing={
        <Row gap="none">
          <Figure value={quantityText} label={product?.unit ?? DEFAULT_UNIT} />
          <Icon glyph={ChevronRight} />
        </Row>
      }
      onPress={onPress}
    >
      {matchSource && <Badge label={getMatchLabel(matchSource)} tone="success" />}
    </ListRow>
  );
}

/** Shows the product that a line adds to, or the choices for it while it is doubtful or being changed. */
export function LineMatch({
  draftLine,
  locationId,
  productId,
  addsStock,
  onChange,
}: LineMatchProps): ReactNode {
  const snapshot = useSnapshot();
  const [isChanging, setIsChanging] = useState(false);
  const [isSearching, setIsSearching] = useState(false);
  const { line, suggestedProductIds } = draftLine;

  function chooseProduct(chosenId: string | null): void {
    setIsChanging(false);
    // The same part keeps the id in whose unit `pack_quantity` is given.
    const isSamePart = chosenId === getCurrentRow(snapshot, 'products', productId)?.id;
    onChange(createDecidedLine({ ...line, product_id: isSamePart ? productId : chosenId }));
  }

  if (!isChanging && !isUndecided(draftLine)) {
    return (
      <ChosenProductRow
        draftLine={draftLine}
        productId={productId}
        addsStock={addsStock}
        onPress={() => setIsChanging(true)}
      />
    );
  }
  const offeredIds = line.product_id === null ? suggestedProductIds : [line.product_id];
  const offeredProducts = new Set(offeredIds.flatMap((id) => getCurrentRow(snapshot, 'products', id) ?? []));
  return (
    <Column padding="sm">
      <Notice tone={isChanging ? 'neutral' : 'warning'} title="Which part is this?">
        <RowGroup>
          {Array.from(offeredProducts, ({ id, name, sku }) => (
            <ListRow
              key={id}
              icon={PackageCheck}
              title={name}
              subtitle={sku}
              onPress={() => chooseProduct(id)}
            />
          ))}
          <ListRow icon={Search} title="Search the catalog" onPress={() => setIsSearching(true)} />
          <ListRow
            icon={PackagePlus}
            title={describeNoProduct(addsStock)}
            onPress={() => chooseProduct(null)}
          />
        </RowGroup>
      </Notice>
      {isSearching && (
        <ProductPicker
          locationId={locationId}
          onSelect={({ id }) => chooseProduct(id)}
          onClose={() => setIsSearching(false)}
        />
      )}
    </Column>
  );
}
