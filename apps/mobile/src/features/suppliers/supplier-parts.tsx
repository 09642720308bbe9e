import { formatCount, joinDetails } from '@fti/domain/primitives/text';
import type { Product } from '@fti/domain/rows/catalog';
import type { SearchFields } from '@fti/domain/search/word-filter';
import PackageSearch from 'lucide-react-native/icons/package-search';
import Pencil from 'lucide-react-native/icons/pencil';
import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { getProductSearchFields } from '@/data/queries/search-fields';
import type { Snapshot } from '@/data/replica/snapshot';
import { ProductSupplierSheet } from '@/shared/suppliers/product-supplier-sheet';
import { useIdSet } from '@/shared/use-id-set';
import { useWordFilter } from '@/shared/use-word-filter';
import { Button, IconButton } from '@/ui/button';
import { CheckboxRow } from '@/ui/checkbox-row';
import { EmptyState } from '@/ui/empty-state';
import { Column, Divider, Row } from '@/ui/layout';
import { DetailFrame } from '@/ui/pane';
import { SearchField } from '@/ui/text-field';
import { useColors, useIsDesk } from '@/ui/theme';
import { useFilterText } from '@/ui/use-saved-param';
import { VirtualList } from '@/ui/virtual-list';
import type { PartGroup, SuppliedPart } from './part-groups';
import { SupplierActions } from './supplier-actions';

interface PartRowProps {
  part: SuppliedPart;
  showsSupplier: boolean;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  onEdit: () => void;
}

function PartRow({
  part: { product, supplier, productSupplier },
  showsSupplier,
  onEdit,
  ...checkbox
}: PartRowProps): ReactNode {
  const { part_number, pack_size } = productSupplier ?? {};
  const subtitle = joinDetails(
    product.sku,
    showsSupplier && (supplier?.name ?? 'No supplier'),
    part_number && `their no. ${part_number}`,
    pack_size === 1 ? 'sold singly' : Boolean(pack_size) && `pack of ${pack_size}`,
  );
  return (
    <View style={{ backgroundColor: useColors().surface }}>
      <Row gap="none">
        <Column fill>
          <CheckboxRow title={product.name} subtitle={subtitle} {...checkbox} />
        </Column>
        <IconButton label={`Edit ${product.name}`} icon={Pencil} variant="plain" onPress={onEdit} />
      </Row>
    </View>
  );
}

function getSearchFields({ product, productSupplier }: SuppliedPart, snapshot: Snapshot): SearchFields {
  const fields = getProductSearchFields(product, snapshot);
  return { ...fields, skus: fields.skus.concat(productSupplier?.part_number ?? []) };
}

export function SupplierParts({ group: { title, supplier, parts } }: { group: PartGroup }): ReactNode {
  const [query, setQuery] = useFilterText();
  const selection = useIdSet();
  const [editedProducts, setEditedProducts] = useState<Product[]>();
  const shownParts = useWordFilter(parts, query, getSearchFields);
  const shownIds = useMemo(() => shownParts.map(({ product }) => product.id), [shownParts]);
  const selectedProducts = useMemo(
    () => parts.filter(({ product }) => selection.ids.has(product.id)).map(({ product }) => product),
    [parts, selection.ids],
  );
  const footer =
    selectedProducts.length > 0 ? (
      <Button
        label={`Set the supplier of ${formatCount(selectedProducts.length, 'part')}`}
        onPress={() => setEditedProducts(selectedProducts)}
      />
    ) : (
      supplier && <SupplierActions supplier={supplier} />
    );
  return (
    <DetailFrame
      isPane={useIsDesk()}
      title={title}
      subtitle={
        supplier
          ? joinDetails(
              supplier.email || 'No email address yet',
              supplier.account_number && `account ${supplier.account_number}`,
            )
          : 'Tick parts to set their supplier'
      }
      footer={footer}
    >
      <Column padding="md">
        <SearchField label="Filter parts" value={query} onChangeText={setQuery} />
      </Column>
      <Divider />
      {shownIds.length > 1 && (
        <>
          <CheckboxRow
            title={`Select all ${formatCount(shownIds.length, 'part')}`}
            isChecked={shownIds.every((id) => selection.ids.has(id))}
            onChange={(isChecked) => selection.setIncluded(shownIds, isChecked)}
          />
          <Divider />
        </>
      )}
      <VirtualList
        items={shownParts}
        getKey={({ product }) => product.id}
        renderItem={(part) => (
          <PartRow
            part={part}
            showsSupplier={!supplier}
            isChecked={selection.ids.has(part.product.id)}
            onChange={(isChecked) => selection.setIncluded([part.product.id], isChecked)}
            onEdit={() => setEditedProducts([part.product])}
          />
        )}
        empty={
          <EmptyState
            icon={PackageSearch}
            title="No parts here"
            message={
              supplier && query === ''
                ? 'Paste a list, or choose some under All parts.'
                : 'Change the filter, or choose another list.'
            }
          />
        }
      />
      {editedProducts && (
        <ProductSupplierSheet
          products={editedProducts}
          onSaved={selection.clearIds}
          onClose={() => setEditedProducts(undefined)}
        />
      )}
    </DetailFrame>
  );
}
