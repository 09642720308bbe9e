import { StyleSheet, type TextStyle } from 'react-native';

const stylesByProperty = new Map<keyof TextStyle, Map<unknown, object>>();

/**
 * Returns the style that sets `property` to a token's `value`. react-native-web compiles it once, whereas it
 * compiles an inline style on every render. Use it in the components that a screen has hundreds of.
 */
export function getSingleStyle<Property extends keyof TextStyle>(
  property: Property,
  value: TextStyle[Property],
): object | undefined {
  if (value === undefined) return undefined;
  const stylesByValue = stylesByProperty.get(property) ?? new Map<unknown, object>();
  if (!stylesByValue.has(value)) {
    const { style } = StyleSheet.create({ style: { [property]: value } });
    stylesByProperty.set(property, stylesByValue.set(value, style));
  }
  return stylesByValue.get(value);
}
