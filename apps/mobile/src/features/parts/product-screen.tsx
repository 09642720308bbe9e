import { getCurrentRow } from '@fti/domain/rows/current-row';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useSnapshot } from '@/data/hooks/use-client';
import { MissingScreen } from '@/ui/missing-screen';
import { Screen } from '@/ui/screen';
import { ProductActions } from './product-actions';
import { ProductDetails } from './product-details';

export function ProductScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const product = getCurrentRow(useSnapshot(), 'products', id);
  if (!product) return <MissingScreen subject="part" />;
  return (
    <Screen title="Part" layout="fill" footer={<ProductActions product={product} />}>
      <ProductDetails product={product} />
    </Screen>
  );
}
