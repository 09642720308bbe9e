import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './text';
import { useColors } from './theme';
import { SPACE } from './tokens';

const styles = StyleSheet.create({
  heading: {
    paddingHorizontal: SPACE.lg,
    paddingTop: SPACE.lg,
    paddingBottom: SPACE.sm,
    borderBottomWidth: 1,
  },
});

/** A section title between the rows of a `VirtualList`. */
export function ListHeading({ title }: { title: string }): ReactNode {
  return (
    <View style={[styles.heading, { borderColor: useColors().border }]}>
      <Text variant="overline" color="muted" role="heading" aria-level={2}>
        {title}
      </Text>
    </View>
  );
}
