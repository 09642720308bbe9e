import Van from 'lucide-react-native/icons/van';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './icon';
import { Column, Row } from './layout';
import { Text } from './text';
import { useColors } from './theme';
import { RADIUS, SPACE } from './tokens';

const styles = StyleSheet.create({
  mark: { borderWidth: 2, borderRadius: RADIUS.control, padding: SPACE.sm },
});

/** The mark and the product's name, for a brand surface. */
export function Logo(): ReactNode {
  const colors = useColors();
  return (
    <Row gap="md">
      <View style={[styles.mark, { borderColor: colors.brandAccent }]}>
        <Icon glyph={Van} color="brandAccent" size="largeIcon" />
      </View>
      <Column fill>
        <Text variant="overline" color="brandAccent">
          Field Technician
        </Text>
        <Text variant="title" color="onBrand">
          Inventory
        </Text>
      </Column>
    </Row>
  );
}
