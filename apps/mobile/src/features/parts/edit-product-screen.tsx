import type { ProductEdits } from '@fti/domain/commands/catalog/update-product';
import { describeMerge } from '@fti/domain/decision/product-guards';
import type { Product } from '@fti/domain/rows/catalog';
import { getCurrentRow } from '@fti/domain/rows/current-row';
import { isMergedProduct } from '@fti/domain/rows/unit-conversion';
import { router, useLocalSearchParams } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import Merge from 'lucide-react-native/icons/merge';
import { useState, type ReactNode } from 'react';
import { useIsOffline, useSnapshot } from '@/data/hooks/use-client';
import { useSubmitCommand } from '@/data/hooks/use-submit-command';
import { pickChangedFields } from '@/shared/changed-fields';
import { OnlineCommandButton } from '@/shared/online-command';
import { ProductPicker } from '@/shared/pickers/product-picker';
import { Button } from '@/ui/button';
import { MissingScreen } from '@/ui/missing-screen';
import { navigateBack } from '@/ui/navigation';
import { Notice } from '@/ui/notice';
import { Section } from '@/ui/panel';
import { useShowToast } from '@/ui/toast';
import { affectsStock, ConfirmEditSheet } from './changes/confirm-edit-sheet';
import { MergeProductsSheet } from './changes/merge-products-sheet';
import { ProductForm, type ProductFormFields } from './product-form';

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
        <MergeProductsSheet
          duplicate={duplicate}
          keptProduct={keptProduct}
          isSuggested={keptProduct.id === suggestedId}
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
          ? 'It appears in search again, and its bins are restocked again.'
          : 'It leaves search, restocking and any order that has not been sent. Its history stays, and you can restore it.'
      }
      successMessage={`${product.archived ? 'Restored' : 'Archived'} ${product.name}`}
      blockedReason={isInStock ? 'A part in stock cannot be archived' : undefined}
      onSuccess={navigateBack}
    />
  );
}

/** For a part that was merged, or got another unit, while its form was open. */
function ReplacedNotice({ product, replacement }: { product: Product; replacement: Product }): ReactNode {
  const isMerged = isMergedProduct(useSnapshot(), product.id);
  return (
    <Notice
      tone="warning"
      title={isMerged ? describeMerge(replacement) : `This part is now counted in ${replacement.unit}`}
      message="This form is out of date, so it cannot be saved."
    >
      <Button
        label="Open the current part"
        variant="secondary"
        onPress={() => router.push(`/products/${replacement.id}/edit`)}
      />
    </Notice>
  );
}

export function EditProductScreen(): ReactNode {
  const submitCommand = useSubmitCommand();
  const snapshot = useSnapshot();
  const { id } = useLocalSearchParams<EditProductParams>();
  // Changes are measured against the product as it was when the form opened.
  const [product] = useState(() => getCurrentRow(snapshot, 'products', id));
  const [unconfirmedEdit, setUnconfirmedEdit] = useState<ProductEdits>();
  if (!product) return <MissingScreen subject="part" />;
  const currentProduct = getCurrentRow(snapshot, 'products', product.id) ?? product;

  const saveProduct = async (fields: ProductFormFields): Promise<void> => {
    const edit = pickChangedFields(product, fields);
    if (affectsStock(snapshot, product, edit)) return setUnconfirmedEdit(edit);
    if (Object.keys(edit).length > 0)
      await submitCommand({ kind: 'update_product', product_id: product.id, ...edit });
    navigateBack();
  };

  return (
    <ProductForm
      title="Edit part"
      productId={product.id}
      initialFields={product}
      blockingNotice={
        currentProduct.id !== product.id && <ReplacedNotice product={product} replacement={currentProduct} />
      }
      onSubmit={saveProduct}
    >
      <Section title="Duplicates and old parts">
        <MergeButton duplicate={product} />
        <ArchiveButton product={product} />
      </Section>
      {unconfirmedEdit && (
        <ConfirmEditSheet
          product={product}
          edit={unconfirmedEdit}
          onClose={() => setUnconfirmedEdit(undefined)}
        />
      )}
    </ProductForm>
  );
}
