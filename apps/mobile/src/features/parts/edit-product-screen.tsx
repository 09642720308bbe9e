import type { ProductFields } from '@fti/domain/commands/catalog/update-product';
import type { Product } from '@fti/domain/rows/catalog';
import { getCurrentRow } from '@fti/domain/rows/current-row';
import { useLocalSearchParams } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import Merge from 'lucide-react-native/icons/merge';
import { useState, type ReactNode } from 'react';
import { useIsOffline, useSnapshot } from '@/data/hooks/use-client';
import { useSubmitCommand } from '@/data/hooks/use-submit-command';
import { pickChangedFields } from '@/shared/changed-fields';
import { MergeSheet } from '@/shared/merge-sheet';
import { OnlineCommandButton } from '@/shared/online-command';
import { ProductPicker } from '@/shared/pickers/product-picker';
import { Button } from '@/ui/button';
import { MissingScreen } from '@/ui/missing-screen';
import { navigateBack } from '@/ui/navigation';
import { Section } from '@/ui/panel';
import { useShowToast } from '@/ui/toast';
import { ProductForm } from './product-form';

/** `merge_into` opens the screen on the confirmation of a merge into that product. */
type EditProductParams = { id: string; merge_into?: string };

function MergeButton({ duplicate }: { duplicate: Product }): ReactNode {
  const snapshot = useSnapshot();
  const showToast = useShowToast();
  const isOffline = useIsOffline();
  const { merge_into: suggestedId = '' } = useLocalSearchParams<EditProductParams>();
  const [isPicking, setIsPicking] = useState(false);
  const [keptProduct, setKeptProduct] = useState(snapshot.getRow('products', suggestedId));

  function selectProduct(product: Product): void {
    if (product.id === duplicate.id)
      showToast({ message: 'Choose the other part, the one to keep', isError: true });
    else setKeptProduct(product);
  }

  return (
    <>
      <Button
        label="Merge into another part"
        icon={Merge}
        variant="secondary"
        blockedReason={isOffline ? 'Merging needs a connection' : undefined}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <ProductPicker
          locationId={undefined}
          initialQuery={duplicate.name}
          onSelect={selectProduct}
          onClose={() => setIsPicking(false)}
        />
      )}
      {keptProduct && (
        <MergeSheet
          mergeCommand={{
            kind: 'merge_products',
            duplicate_product_id: duplicate.id,
            product_id: keptProduct.id,
          }}
          dismissCommand={
            keptProduct.id === suggestedId
              ? { kind: 'update_product', product_id: duplicate.id, distinct_from_id: suggestedId }
              : undefined
          }
          label="Merge parts"
          message={`The stock, barcodes and open orders of ${duplicate.name} (${duplicate.sku}) move to ${keptProduct.name} (${keptProduct.sku}). This cannot be undone.`}
          keptName={keptProduct.name}
          onClose={() => setKeptProduct(undefined)}
        />
      )}
    </>
  );
}

function ArchiveButton({ product }: { product: Product }): ReactNode {
  const isInStock = useSnapshot()
    .findRows('bins', { product_id: product.id })
    .some((bin) => bin.quantity > 0);
  return (
    <OnlineCommandButton
      command={{ kind: 'archive_product', product_id: product.id, archived: !product.archived }}
      icon={Archive}
      label={product.archived ? 'Restore part' : 'Archive part'}
      message={
        product.archived
          ? 'It appears in search again.'
          : 'It leaves search and restocking. Its history stays, and you can restore it.'
      }
      successMessage={`${product.archived ? 'Restored' : 'Archived'} ${product.name}`}
      blockedReason={isInStock ? 'A part in stock cannot be archived' : undefined}
      onSuccess={navigateBack}
    />
  );
}

export function EditProductScreen(): ReactNode {
  const submitCommand = useSubmitCommand();
  const snapshot = useSnapshot();
  const { id } = useLocalSearchParams<EditProductParams>();
  // Changes are measured against the product as it was when the form opened.
  const [product] = useState(() => getCurrentRow(snapshot, 'products', id));
  if (!product) return <MissingScreen subject="part" />;

  const saveProduct = async (fields: ProductFields): Promise<void> => {
    const changes = pickChangedFields(product, fields);
    if (Object.keys(changes).length > 0)
      await submitCommand({ kind: 'update_product', product_id: product.id, ...changes });
    navigateBack();
  };

  return (
    <ProductForm title="Edit part" productId={product.id} initialFields={product} onSubmit={saveProduct}>
      <Section title="Duplicates and old parts">
        <MergeButton duplicate={product} />
        <ArchiveButton product={product} />
      </Section>
    </ProductForm>
  );
}
