import { formatQuantity } from '@fti/domain/quantity';
import { joinDetails } from '@fti/domain/text';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ShelfTag } from '@/ui/badge';
import { Button } from '@/ui/button';
import { Icon } from '@/ui/icon';
import { Column, Row } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Stepper } from '@/ui/stepper';
import { Text } from '@/ui/text';
import { useColors, useIsDesk } from '@/ui/theme';
import { describePacks } from '../order-text';
import { hasUndecidedSurplus, type DeliveryEntry, type DeliveryView } from './delivery-values';

interface DeliveryLineRowProps {
  view: DeliveryView;
  onChange: (changes: Partial<DeliveryEntry>) => void;
  onWriteOff: () => void;
}

function LineDescription({ line, product, bin }: DeliveryView): ReactNode {
  return (
    <Row gap="md">
      <ShelfTag code={bin.code} />
      <Column fill>
        <Text variant="label">{product.name}</Text>
        <Text variant="detail" color="muted">
          {joinDetails(
            `Ordered ${formatQuantity(line.qty_ordered)} ${product.unit}`,
            describePacks(product, line.qty_ordered),
            `received ${formatQuantity(line.qty_received)} so far`,
          )}
        </Text>
      </Column>
    </Row>
  );
}

function RemainderControl({ view, onChange, onWriteOff }: DeliveryLineRowProps): ReactNode {
  if (view.isWrittenOff) {
    return <Button label="Keep open" variant="plain" onPress={() => onChange({ writeOffReason: null })} />;
  }
  if (view.missingQty > 0) {
    return (
      <Button label={`Write off ${formatQuantity(view.missingQty)}`} variant="plain" onPress={onWriteOff} />
    );
  }
  return (
    <Row padding="md">
      <Icon glyph={CircleCheck} color="success" />
      <Text variant="label" color="success">
        All here
      </Text>
    </Row>
  );
}

function SurplusNotice({ view, onChange }: Omit<DeliveryLineRowProps, 'onWriteOff'>): ReactNode {
  const surplus = formatQuantity(view.surplusQty);
  if (!hasUndecidedSurplus(view))
    return <Notice tone="accent" title={`Recording ${surplus} extra as found`} />;
  return (
    <Notice
      tone="warning"
      title={`${surplus} more than expected`}
      message="Extra parts can be recorded as found, which counts as an adjustment."
    >
      <Button
        label={`Record ${surplus} as found`}
        variant="secondary"
        shape="compact"
        onPress={() => onChange({ foundQty: view.surplusQty })}
      />
      <Button
        label={`Receive only ${formatQuantity(view.remainingQty)}`}
        variant="secondary"
        shape="compact"
        onPress={() => onChange({ arrivedQty: view.remainingQty })}
      />
    </Notice>
  );
}

export function DeliveryLineRow({ view, onChange, onWriteOff }: DeliveryLineRowProps): ReactNode {
  const colors = useColors();
  const isDesk = useIsDesk();
  const Stack = isDesk ? Row : Column;
  return (
    <View role="group" aria-label={view.product.name} style={{ backgroundColor: colors.surface }}>
      <Column padding="md" gap="sm">
        <Stack gap="sm">
          <Column fill={isDesk}>
            <LineDescription {...view} />
          </Column>
          <Row justify="space-between" wrap>
            <RemainderControl view={view} onChange={onChange} onWriteOff={onWriteOff} />
            <Stepper
              allowsZero
              label={`Received now: ${view.product.name}`}
              value={view.entry.arrivedQty}
              isInvalid={hasUndecidedSurplus(view)}
              onChange={(arrivedQty) => onChange({ arrivedQty })}
            />
          </Row>
        </Stack>
        {view.surplusQty > 0 && <SurplusNotice view={view} onChange={onChange} />}
        {view.isWrittenOff && (
          <Notice
            tone="warning"
            title={`Writing off ${formatQuantity(view.missingQty)}: ${view.entry.writeOffReason}`}
          />
        )}
      </Column>
    </View>
  );
}
