import { DEFAULT_UNIT } from '@fti/domain/commands/catalog/create-product';
import type { ProductFields } from '@fti/domain/commands/catalog/update-product';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useClient } from '@/data/hooks/use-client';
import { useSubmitCommand } from '@/data/hooks/use-submit-command';
import { ProductForm, type ProductFormFields } from './product-form';

const BLANK_FIELDS: ProductFields = {
  name: '',
  sku: '',
  barcode: null,
  unit: DEFAULT_UNIT,
  unit_cost: 0,
  sell_price: null,
  off_catalog: false,
};

export function NewProductScreen(): ReactNode {
  const client = useClient();
  const submitCommand = useSubmitCommand();
  const [productId] = useState(() => client.platform.generateId());

  async function createProduct(fields: ProductFormFields): Promise<void> {
    await submitCommand({ kind: 'create_product', client_id: productId, product_id: productId, ...fields });
    router.replace(`/products/${productId}`);
  }

  return (
    <ProductForm
      title="New part"
      productId={productId}
      initialFields={BLANK_FIELDS}
      onSubmit={createProduct}
    />
  );
}
