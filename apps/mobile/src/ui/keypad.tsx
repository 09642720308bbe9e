import Delete from 'lucide-react-native/icons/delete';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type Glyph } from './icon';
import type { KeypadKey } from './keypad-input';
import { Column, Row } from './layout';
import { Text } from './text';
import { useColors } from './theme';
import { RADIUS, SIZE, SPACE } from './tokens';
import { Touchable } from './touchable';
import { useIsCompact } from './window-space';

const KEY_ROWS: KeypadKey[][] = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
  ['.', '0', 'delete'],
];
const COMPACT_KEY_ROWS: KeypadKey[][] = [
  ['1', '2', '3', 'delete'],
  ['4', '5', '6', '.'],
  ['7', '8', '9', '0'],
];
const KEY_LABELS: Partial<Record<KeypadKey, string>> = { '.': 'Decimal point', delete: 'Delete digit' };

const styles = StyleSheet.create({
  key: {
    flex: 1,
    minHeight: SIZE.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
  },
  compactKey: { minHeight: SIZE.compactTarget },
  actions: { width: SIZE.tile, gap: SPACE.xs },
  action: { borderWidth: 1 },
  primaryAction: { flex: 2, minHeight: 2 * SIZE.target + SPACE.xs },
});

export function Keypad({ onKeyPress }: { onKeyPress: (key: KeypadKey) => void }): ReactNode {
  const colors = useColors();
  const isCompact = useIsCompact();
  return (
    <Column gap="xs" role="group" aria-label="Keypad">
      {(isCompact ? COMPACT_KEY_ROWS : KEY_ROWS).map((keys) => (
        <Row key={keys.join()} gap="xs">
          {keys.map((key) => (
            <Touchable
              key={key}
              aria-label={KEY_LABELS[key]}
              onPress={() => onKeyPress(key)}
              style={[styles.key, isCompact && styles.compactKey, { backgroundColor: colors.surfaceRaised }]}
            >
              {key === 'delete' ? (
                <Icon glyph={Delete} color="text" size="largeIcon" />
              ) : (
                <Text variant="quantity">{key}</Text>
              )}
            </Touchable>
          ))}
        </Row>
      ))}
    </Column>
  );
}

interface KeypadAction {
  label: string;
  icon: Glyph;
  onPress: () => void;
  /** Fills the key with the accent colour and doubles its height unless the keypad is compact. */
  isPrimary?: boolean;
}

function ActionKey({ label, icon, onPress, isPrimary }: KeypadAction): ReactNode {
  const colors = useColors();
  const isCompact = useIsCompact();
  const isLarge = isPrimary && !isCompact;
  const foreground = isPrimary ? 'onAccent' : 'accent';
  const variantStyle = isPrimary
    ? [isLarge && styles.primaryAction, { backgroundColor: colors.accent }]
    : [styles.action, { borderColor: colors.controlBorder }];
  return (
    <Touchable onPress={() => onPress()} style={[styles.key, isCompact && styles.compactKey, variantStyle]}>
      <Icon glyph={icon} color={foreground} size={isLarge ? 'largeIcon' : 'icon'} />
      <Text
        hasFixedWidth
        variant={isLarge ? 'heading' : 'caption'}
        color={foreground}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {label}
      </Text>
    </Touchable>
  );
}

/** A keypad with a column of `actions` beside it, for entering one quantity after another. */
export function ActionKeypad({
  onKeyPress,
  actions,
}: {
  onKeyPress: (key: KeypadKey) => void;
  actions: KeypadAction[];
}): ReactNode {
  return (
    <Row gap="xs" align="stretch">
      <Column fill>
        <Keypad onKeyPress={onKeyPress} />
      </Column>
      <View style={styles.actions}>
        {actions.map((action) => (
          <ActionKey key={action.label} {...action} />
        ))}
      </View>
    </Row>
  );
}
