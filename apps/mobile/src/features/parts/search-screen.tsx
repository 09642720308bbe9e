import { hasGtin } from '@fti/domain/codes/barcode';
import { findCodeMatches, type CodeMatch } from '@fti/domain/codes/barcode-lookup';
import type { Product } from '@fti/domain/rows/catalog';
import { getCurrentRow } from '@fti/domain/rows/current-row';
import { router, useLocalSearchParams } from 'expo-router';
import PackageSearch from 'lucide-react-native/icons/package-search';
import { useState, type ReactNode } from 'react';
import { useSnapshot } from '@/data/hooks/use-client';
import { getCurrentLocation } from '@/data/queries/locations';
import {
  hasSerializedProducts,
  SerialMatches,
  useSerialMatches,
} from '@/shared/installations/serial-matches';
import { ProductResults } from '@/shared/pickers/product-results';
import { UnknownCodeSheet } from '@/shared/pickers/unknown-code-sheet';
import { buildRequestHref, describeNoStock } from '@/shared/requests/request-text';
import { Scanner } from '@/shared/scanner/scanner';
import { EmptyState } from '@/ui/empty-state';
import { Column, Divider } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { SplitView } from '@/ui/split-view';
import { SearchField } from '@/ui/text-field';
import { useIsDesk } from '@/ui/theme';
import { useFilterText } from '@/ui/use-saved-param';
import { ProductActions } from './product-actions';
import { ProductDetails } from './product-details';

function openRequest({ id }: Product): void {
  router.push(buildRequestHref(id));
}

export function SearchScreen(): ReactNode {
  const snapshot = useSnapshot();
  const isDesk = useIsDesk();
  const { selected } = useLocalSearchParams<{ selected?: string }>();
  const selectedProduct = isDesk && selected ? getCurrentRow(snapshot, 'products', selected) : undefined;
  const [query, setQuery] = useFilterText();
  const [unknownBarcode, setUnknownBarcode] = useState<string>();
  const serialMatches = useSerialMatches(query);

  function openProduct(product: Product): void {
    if (isDesk) router.setParams({ selected: product.id });
    else router.push(`/products/${product.id}`);
  }

  function openExactMatch(): void {
    const [match, ...otherMatches] = findCodeMatches(snapshot, query);
    if (match && otherMatches.length === 0) openProduct(match.product);
  }

  function openLinkedProduct({ product }: CodeMatch): void {
    setUnknownBarcode(undefined);
    openProduct(product);
  }

  /** The results show where that serial number is, or else offer to link the code. */
  function searchSerialNumber(code: string): boolean {
    const isSerialLike = !hasGtin(code) && hasSerializedProducts(snapshot);
    if (isSerialLike) setQuery(code);
    return isSerialLike;
  }

  const searchBar = (
    <Scanner isCompact onProduct={openProduct} onUnknownCode={searchSerialNumber}>
      <SearchField
        label="Name, SKU or barcode"
        value={query}
        onChangeText={setQuery}
        onSubmitEditing={openExactMatch}
      />
    </Scanner>
  );
  const list = (
    <>
      {isDesk && (
        <Column padding="md" gap="sm">
          {searchBar}
        </Column>
      )}
      {isDesk && <Divider />}
      <SerialMatches query={query} parts={serialMatches} />
      <ProductResults
        showsAllLocations
        query={query}
        locationId={getCurrentLocation(snapshot)?.id}
        selectedId={selectedProduct?.id}
        onSelect={openProduct}
        onLinkBarcode={serialMatches.length > 0 ? undefined : setUnknownBarcode}
        outOfStock={{
          label: describeNoStock(snapshot.actor),
          onRequest: snapshot.actor.role === 'technician' ? openRequest : undefined,
        }}
      />
    </>
  );
  const detail = selectedProduct ? (
    <ProductDetails product={selectedProduct} actions={<ProductActions product={selectedProduct} />} />
  ) : (
    <EmptyState icon={PackageSearch} title="Choose a part" message="Its details and bins appear here." />
  );
  return (
    <Screen isTab isWide title="Product Search" layout="fill" footer={!isDesk && searchBar}>
      <SplitView list={list} detail={detail} onClose={() => router.setParams({ selected: undefined })} />
      {unknownBarcode !== undefined && (
        <UnknownCodeSheet
          startsPicking
          code={unknownBarcode}
          onMatch={openLinkedProduct}
          onClose={() => setUnknownBarcode(undefined)}
        />
      )}
    </Screen>
  );
}
