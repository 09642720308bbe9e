import { formatCount, joinDetails } from '@fti/domain/primitives/text';
import type { Product } from '@fti/domain/rows/catalog';
import { router, useLocalSearchParams } from 'expo-router';
import PackageSearch from 'lucide-react-native/icons/package-search';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useOrganization, useRows } from '@/data/hooks/use-client';
import { sortProductsBySku } from '@/data/queries/products';
import { getProductSearchFields } from '@/data/queries/search-fields';
import { useIncompleteCatalogText } from '@/shared/pickers/use-incomplete-catalog-text';
import { describeUnitCost } from '@/shared/stock/stock-descriptions';
import { useWordFilter } from '@/shared/use-word-filter';
import { Button } from '@/ui/button';
import type { ChoiceOption } from '@/ui/choice';
import { DataTable, type TableColumn } from '@/ui/data-table';
import { EmptyState } from '@/ui/empty-state';
import { FilterBar } from '@/ui/filter-bar';
import { PENDING_TEXT, useIsFirstFrame } from '@/ui/first-frame';
import { ListRow } from '@/ui/list-row';
import { Screen } from '@/ui/screen';
import { useIsDesk } from '@/ui/theme';
import { useFilterText } from '@/ui/use-saved-param';
import { VirtualList } from '@/ui/virtual-list';

const MIN_SEGMENTED_WIDTH = 380;

type CatalogView = 'all' | 'unpriced' | 'off-catalog' | 'archived';

const VIEW_OPTIONS: ChoiceOption<CatalogView>[] = [
  { value: 'all', label: 'All' },
  { value: 'unpriced', label: 'Unpriced' },
  { value: 'off-catalog', label: 'Off-catalog' },
  { value: 'archived', label: 'Archived' },
];

function isInView(product: Product, view: CatalogView): boolean {
  if (product.replaced_by !== null || product.archived !== (view === 'archived')) return false;
  if (view === 'unpriced') return product.unit_cost === 0;
  return view !== 'off-catalog' || product.off_catalog;
}

function buildColumns(currency: string): TableColumn<Product>[] {
  return [
    { title: 'SKU', weight: 1.5, getValue: (product) => product.sku },
    { title: 'Part', weight: 4, getValue: (product) => product.name },
    { title: 'Barcode', weight: 1.6, getValue: (product) => product.barcode ?? '' },
    { title: 'Unit', getValue: (product) => product.unit },
    {
      title: 'Unit cost',
      weight: 1.2,
      isNumeric: true,
      getValue: (product) => product.unit_cost,
      render: (product) => describeUnitCost(product, currency),
    },
  ];
}

export function CatalogScreen(): ReactNode {
  const allProducts = useRows('products');
  const { currency } = useOrganization();
  const isDesk = useIsDesk();
  const incompleteCatalogText = useIncompleteCatalogText();
  const { view = 'all' } = useLocalSearchParams<{ view?: CatalogView }>();
  const [query, setQuery] = useFilterText();
  const isFirstFrame = useIsFirstFrame();
  const viewProducts = isFirstFrame
    ? []
    : sortProductsBySku(allProducts).filter((product) => isInView(product, view));
  const products = useWordFilter(viewProducts, query, getProductSearchFields);
  const columns = buildColumns(currency);
  const openProduct = ({ id }: Product): void => router.push(`/products/${id}/edit`);
  const listProps = {
    items: products,
    getKey: (product: Product) => product.id,
    empty: (
      <EmptyState
        icon={PackageSearch}
        title="No parts here"
        message="Change the filter, or add a part."
        {...incompleteCatalogText}
      />
    ),
  };
  return (
    <Screen
      isWide
      layout="fill"
      title="Parts"
      subtitle={isFirstFrame ? PENDING_TEXT : formatCount(products.length, 'part')}
      footer={<Button label="New part" icon={Plus} onPress={() => router.push('/products/new')} />}
    >
      <FilterBar
        searchLabel="Filter parts"
        query={query}
        onChangeQuery={setQuery}
        options={VIEW_OPTIONS}
        minSegmentedWidth={MIN_SEGMENTED_WIDTH}
        view={view}
        onChangeView={(value) => router.setParams({ view: value })}
      />
      {isDesk ? (
        <DataTable label="Parts" {...listProps} columns={columns} onPressItem={openProduct} />
      ) : (
        <VirtualList
          {...listProps}
          renderItem={(product) => (
            <ListRow
              title={product.name}
              subtitle={joinDetails(product.sku, describeUnitCost(product, currency))}
              onPress={() => openProduct(product)}
            />
          )}
        />
      )}
    </Screen>
  );
}
