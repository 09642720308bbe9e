import type { Product } from '@fti/domain/rows/catalog';
import { calculateProductStock } from '@fti/domain/rows/product-stock';
import { router } from 'expo-router';
import HandHelping from 'lucide-react-native/icons/hand-helping';
import PackageMinus from 'lucide-react-native/icons/package-minus';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useSnapshot } from '@/data/hooks/use-client';
import { buildRequestHref } from '@/shared/requests/request-text';
import { Button } from '@/ui/button';
import { Column, Row } from '@/ui/layout';

export function ProductActions({ product }: { product: Product }): ReactNode {
  const snapshot = useSnapshot();
  const isManager = snapshot.actor.role === 'manager';
  const canRequest = !isManager && !product.archived;
  const isRequestMain = canRequest && calculateProductStock(snapshot, product).quantity === 0;
  const requestButton = canRequest && (
    <Button
      label="Request this part"
      icon={HandHelping}
      variant={isRequestMain ? 'primary' : 'secondary'}
      onPress={() => router.push(buildRequestHref(product.id))}
    />
  );
  return (
    <Column gap="sm">
      {isManager && (
        <Row>
          <Button
            fill
            label="Edit part"
            icon={Pencil}
            variant="secondary"
            onPress={() => router.push(`/products/${product.id}/edit`)}
          />
          <Button
            fill
            label="New bin"
            icon={Plus}
            variant="secondary"
            onPress={() => router.push(`/bins/new?product=${product.id}`)}
          />
        </Row>
      )}
      {!isRequestMain && requestButton}
      <Row align="stretch">
        <Button
          label="Return"
          variant="secondary"
          onPress={() => router.push(`/return?product=${product.id}`)}
        />
        <Button
          fill
          label="Issue this part"
          icon={PackageMinus}
          variant={isRequestMain ? 'secondary' : 'primary'}
          onPress={() => router.push(`/issue?product=${product.id}`)}
        />
      </Row>
      {isRequestMain && requestButton}
    </Column>
  );
}
