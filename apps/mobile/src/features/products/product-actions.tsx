import type { Product } from '@fti/domain/rows/catalog';
import { router } from 'expo-router';
import PackageMinus from 'lucide-react-native/icons/package-minus';
import type { ReactNode } from 'react';
import { Button } from '@/ui/button';
import { Row } from '@/ui/layout';

export function ProductActions({ product }: { product: Product }): ReactNode {
  return (
    <Row>
      <Button
        fill
        label="Issue this part"
        icon={PackageMinus}
        onPress={() => router.push(`/issue?product=${product.id}`)}
      />
    </Row>
  );
}
