import Delete from 'lucide-react-native/icons/delete';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from './icon';
import type { KeypadKey } from './keypad-input';
import { Column, Row } from './layout';
import { Text } from './text';
import { useColors } from './theme';
import { RADIUS, SIZE } from './tokens';
import { Touchable } from './touchable';

const KEY_ROWS: KeypadKey[][] = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
  ['.', '0', 'delete'],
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
});

export function Keypad({ onKeyPress }: { onKeyPress: (key: KeypadKey) => void }): ReactNode {
  const colors = useColors();
  return (
    <Column gap="xs" role="group" aria-label="Keypad">
      {KEY_ROWS.map((keys) => (
        <Row key={keys.join()} gap="xs">
          {keys.map((key) => (
            <Touchable
              key={key}
              aria-label={KEY_LABELS[key]}
              onPress={() => onKeyPress(key)}
              style={[styles.key, { backgroundColor: colors.surfaceRaised }]}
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
