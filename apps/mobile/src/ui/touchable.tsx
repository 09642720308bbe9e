import { useId, type ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { isDoubleTap, type Tap } from './double-tap';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

const styles = StyleSheet.create({ pressed: { opacity: 0.6 } });

let lastPress: { touchableId: string; tap: Tap } | undefined;

/**
 * The base of every tappable component: a button role and visible press feedback. It ignores a double tap that
 * began on another component, because the first tap may have opened this one under the finger.
 */
export function Touchable({ style, onPress, ...props }: TouchableProps): ReactNode {
  const touchableId = useId();

  function handlePress(event: GestureResponderEvent): void {
    const tap = event.nativeEvent;
    if (lastPress && lastPress.touchableId !== touchableId && isDoubleTap(lastPress.tap, tap)) return;
    lastPress = { touchableId, tap };
    onPress?.(event);
  }

  return (
    <Pressable
      role="button"
      {...props}
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    />
  );
}
