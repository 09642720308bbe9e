import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Icon, type Glyph } from './icon';
import { Column } from './layout';
import { Text } from './text';
import { useColors } from './theme';
import { RADIUS, SPACE } from './tokens';

interface EmptyStateProps {
  icon: Glyph;
  title: string;
  /** Says what to do next. */
  message: string;
  children?: ReactNode;
}

const styles = StyleSheet.create({
  iconFrame: { borderWidth: 1, borderStyle: 'dashed', borderRadius: RADIUS.control, padding: SPACE.md },
});

export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactNode {
  const colors = useColors();
  return (
    <Column padding="xl" gap="md" align="center">
      <View style={[styles.iconFrame, { borderColor: colors.controlBorder }]}>
        <Icon glyph={icon} color="accent" size="largeIcon" />
      </View>
      <Text variant="heading" align="center">
        {title}
      </Text>
      <Text variant="detail" color="muted" align="center">
        {message}
      </Text>
      {children}
    </Column>
  );
}

export function LoadingState({ label }: { label: string }): ReactNode {
  const colors = useColors();
  return (
    <Column padding="xl" gap="md" align="center" aria-live="polite">
      <ActivityIndicator aria-hidden color={colors.accent} size="large" />
      <Text color="muted" align="center">
        {label}
      </Text>
    </Column>
  );
}
