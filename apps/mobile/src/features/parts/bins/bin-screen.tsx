import { isLowBin } from '@fti/domain/ledger/bins';
import { formatQuantity } from '@fti/domain/primitives/quantity';
import { joinDetails } from '@fti/domain/primitives/text';
import { getCurrentRow } from '@fti/domain/rows/current-row';
import { router, useLocalSearchParams } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useSnapshot } from '@/data/hooks/use-client';
import { getBinView, type BinView } from '@/data/queries/bins';
import { MovementList } from '@/shared/stock/movement-list';
import { Badge, PendingBadge } from '@/ui/badge';
import { Button } from '@/ui/button';
import { StatisticStrip } from '@/ui/figure';
import { Column, Divider, Row } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { MissingScreen } from '@/ui/missing-screen';
import { RowGroup } from '@/ui/panel';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { ProductChangesRow } from '../changes/product-changes-row';

function BinSummary({ view: { bin, product, isPending } }: { view: BinView }): ReactNode {
  const isManager = useSnapshot().actor.role === 'manager';
  return (
    <>
      <Column padding="lg" gap="lg">
        <RowGroup>
          <ListRow
            title={product.name}
            subtitle={joinDetails(product.sku, product.unit)}
            onPress={() => router.push(`/products/${product.id}`)}
          >
            {isLowBin(bin) && <Badge label="Low" tone="warning" />}
            {bin.archived && <Badge label="Archived" />}
            {isPending && <PendingBadge />}
          </ListRow>
          <StatisticStrip
            statistics={[
              {
                label: 'On hand',
                value: formatQuantity(bin.quantity),
                color: isLowBin(bin) ? 'warning' : 'text',
              },
              { label: 'Minimum', value: formatQuantity(bin.min_level) },
              { label: 'Maximum', value: bin.max_level === null ? 'None' : formatQuantity(bin.max_level) },
            ]}
          />
          {isManager && <ProductChangesRow productId={product.id} />}
        </RowGroup>
        <Text variant="overline" color="muted" role="heading" aria-level={2}>
          Movements
        </Text>
      </Column>
      <Divider />
    </>
  );
}

export function BinScreen(): ReactNode {
  const snapshot = useSnapshot();
  const { id } = useLocalSearchParams<{ id: string }>();
  const view = getBinView(snapshot, getCurrentRow(snapshot, 'bins', id)?.id ?? id);
  if (!view) return <MissingScreen subject="bin" />;
  const { bin, location } = view;
  const footer = (
    <Row>
      <Button
        fill
        label="Transfer"
        variant="secondary"
        onPress={() => router.push(`/transfer?bin=${bin.id}`)}
      />
      <Button fill label="Adjust" variant="secondary" onPress={() => router.push(`/adjust?bin=${bin.id}`)} />
      <Button fill label="Issue" onPress={() => router.push(`/issue?bin=${bin.id}`)} />
    </Row>
  );
  return (
    <Screen
      layout="fill"
      title={`Bin ${bin.code}`}
      subtitle={location.name}
      footer={footer}
      headerAction={
        snapshot.actor.role === 'manager' && (
          <Button
            label="Edit bin"
            icon={Pencil}
            variant="onBrand"
            onPress={() => router.push(`/bins/${bin.id}/edit`)}
          />
        )
      }
    >
      <MovementList locationId={location.id} binId={bin.id} header={<BinSummary view={view} />} />
    </Screen>
  );
}
