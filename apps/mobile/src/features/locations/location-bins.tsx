import { isLowBin } from '@fti/domain/ledger/bins';
import { calculateValue, formatMoney } from '@fti/domain/primitives/money';
import { router } from 'expo-router';
import Boxes from 'lucide-react-native/icons/boxes';
import type { ReactElement, ReactNode } from 'react';
import { useOrganization, useSnapshot } from '@/data/hooks/use-client';
import { listBinViews, type BinView } from '@/data/queries/bins';
import { getBinSearchFields } from '@/data/queries/search-fields';
import { BinRow } from '@/shared/stock/bin-row';
import { useWordFilter } from '@/shared/use-word-filter';
import { Badge, PendingBadge } from '@/ui/badge';
import { DataTable, type TableColumn } from '@/ui/data-table';
import { EmptyState } from '@/ui/empty-state';
import { Column, Divider } from '@/ui/layout';
import { SearchField } from '@/ui/text-field';
import { useIsDesk } from '@/ui/theme';
import { useFilterText } from '@/ui/use-saved-param';
import { VirtualList } from '@/ui/virtual-list';

function buildColumns(currency: string): TableColumn<BinView>[] {
  const getStockValue = ({ bin, product }: BinView): number =>
    calculateValue(bin.quantity, product.unit_cost).toNumber();
  return [
    { title: 'Shelf', getValue: ({ bin }) => bin.code },
    { title: 'Part', weight: 4, getValue: ({ product }) => product.name },
    { title: 'SKU', weight: 1.6, getValue: ({ product }) => product.sku },
    {
      title: 'Status',
      weight: 1.5,
      getValue: ({ bin }) => Number(!isLowBin(bin)),
      render: ({ bin, isPending }) => (
        <>
          {isLowBin(bin) && <Badge label="Low" tone="warning" />}
          {isPending && <PendingBadge />}
        </>
      ),
    },
    { title: 'On hand', weight: 1.2, isNumeric: true, getValue: ({ bin }) => bin.quantity },
    { title: 'Min', isNumeric: true, getValue: ({ bin }) => bin.min_level },
    { title: 'Max', isNumeric: true, getValue: ({ bin }) => bin.max_level ?? '' },
    {
      title: 'Value',
      weight: 1.3,
      isNumeric: true,
      getValue: getStockValue,
      render: (view) => formatMoney(getStockValue(view), currency),
    },
  ];
}

interface LocationBinsProps {
  locationId: string;
  isLowOnly: boolean;
  /** Scrolls with the rows on a phone. */
  header?: ReactElement;
}

/** A location's bins: rows on a phone, a sortable table at desk size. It fills its parent. */
export function LocationBins({ locationId, isLowOnly, header }: LocationBinsProps): ReactNode {
  const snapshot = useSnapshot();
  const { currency } = useOrganization();
  const isDesk = useIsDesk();
  const [query, setQuery] = useFilterText();
  const allViews = listBinViews(snapshot, { location_id: locationId });
  const matches = useWordFilter(allViews, query, getBinSearchFields);
  const views = isLowOnly ? matches.filter(({ bin }) => isLowBin(bin)) : matches;
  const getKey = ({ bin }: BinView): string => bin.id;
  const empty =
    allViews.length === 0 ? (
      <EmptyState
        icon={Boxes}
        title="No bins yet"
        message="A manager adds bins, and one is created when a part first arrives."
      />
    ) : (
      <EmptyState
        icon={Boxes}
        title={isLowOnly ? 'No low bins' : 'No bins match'}
        message="Change the filter to see more."
      />
    );
  const filterBar = allViews.length > 0 && (
    <>
      <Column padding="md">
        <SearchField label="Filter by part or shelf" value={query} onChangeText={setQuery} />
      </Column>
      <Divider />
    </>
  );
  if (!isDesk) {
    return (
      <VirtualList
        header={
          <>
            {header}
            {filterBar}
          </>
        }
        items={views}
        getKey={getKey}
        renderItem={(view) => <BinRow view={view} titleBy="product" />}
        empty={empty}
      />
    );
  }
  return (
    <>
      {filterBar}
      <DataTable
        label="Bins"
        columns={buildColumns(currency)}
        items={views}
        getKey={getKey}
        empty={empty}
        onPressItem={({ bin }) => router.push(`/bins/${bin.id}`)}
      />
    </>
  );
}
