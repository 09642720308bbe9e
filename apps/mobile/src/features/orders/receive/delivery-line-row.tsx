import { describeReceivers } from '@fti/domain/commands/orders/unseen-deliveries';
import { describePacks } from '@fti/domain/orders/packs';
import { formatQuantity } from '@fti/domain/primitives/quantity';
import { joinDetails } from '@fti/domain/primitives/text';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSnapshot } from '@/data/hooks/use-client';
import { ShelfTag } from '@/ui/badge';
import { Button } from '@/ui/button';
import { CheckboxRow } from '@/ui/checkbox-row';
import { Row } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Stepper } from '@/ui/stepper';
import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';
import { SIZE, SPACE } from '@/ui/tokens';
import {
  hasUndecidedSurplus,
  resolveOverlap,
  type DeliveryEntry,
  type DeliveryView,
} from './delivery-values';

interface DeliveryLineRowProps {
  view: DeliveryView;
  onChange: (changes: Partial<DeliveryEntry>) => void;
  onWriteOff: () => void;
}

/** Describes the line. Checking it enters the whole remaining quantity. */
function LineCheckbox({ view, onChange }: Omit<DeliveryLineRowProps, 'onWriteOff'>): ReactNode {
  const snapshot = useSnapshot();
  const { line, product, bin } = view;
  return (
    <CheckboxRow
      title={product.name}
      subtitle={joinDetails(
        `Ordered ${formatQuantity(line.qty_ordered)} ${product.unit}`,
        describePacks(snapshot, product, line.qty_ordered),
        `received ${formatQuantity(line.qty_received)}`,
      )}
      trailing={<ShelfTag code={bin.code} />}
      isChecked={view.missingQty === 0}
      onChange={(isChecked) =>
        onChange({ arrivedQty: isChecked ? view.remainingQty : 0, writeOffReason: null })
      }
    />
  );
}

function RemainderControl({ view, onChange, onWriteOff }: DeliveryLineRowProps): ReactNode {
  if (view.unseenQty > 0) return <View />;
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

function OverlapNotice({ view, onChange }: Omit<DeliveryLineRowProps, 'onWriteOff'>): ReactNode {
  const receivers = describeReceivers(useSnapshot(), view.line, view.unseenQty);
  return (
    <Notice
      tone="warning"
      title={`${receivers} received ${formatQuantity(view.unseenQty)} meanwhile`}
      message="Are those among the parts that you entered?"
    >
      <Button
        label="Same parts, count them once"
        variant="secondary"
        shape="compact"
        onPress={() => onChange(resolveOverlap(view, true))}
      />
      <Button
        label="Mine are another delivery"
        variant="secondary"
        shape="compact"
        onPress={() => onChange(resolveOverlap(view, false))}
      />
    </Notice>
  );
}

const styles = StyleSheet.create({
  underCheckbox: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.md },
  half: { flexGrow: 1, flexShrink: 1, flexBasis: SIZE.halfRowWidth },
  controls: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm },
});

export function DeliveryLineRow({ view, onChange, onWriteOff }: DeliveryLineRowProps): ReactNode {
  const colors = useColors();
  return (
    <View style={{ backgroundColor: colors.surface }}>
      <Row wrap gap="none">
        <View style={styles.half}>
          <LineCheckbox view={view} onChange={onChange} />
        </View>
        <View style={[styles.half, styles.controls]}>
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
        </View>
      </Row>
      {view.unseenQty > 0 && (
        <View style={styles.underCheckbox}>
          <OverlapNotice view={view} onChange={onChange} />
        </View>
      )}
      {view.surplusQty > 0 && view.unseenQty === 0 && (
        <View style={styles.underCheckbox}>
          <SurplusNotice view={view} onChange={onChange} />
        </View>
      )}
      {view.isWrittenOff && (
        <View style={styles.underCheckbox}>
          <Notice
            tone="warning"
            title={`Writing off ${formatQuantity(view.missingQty)}: ${view.entry.writeOffReason}`}
          />
        </View>
      )}
    </View>
  );
}
