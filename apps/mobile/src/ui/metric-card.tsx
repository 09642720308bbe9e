import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './icon';
import { Column, Row } from './layout';
import { Text } from './text';
import { SPACE } from './tokens';
import { Touchable } from './touchable';

interface MetricCardProps {
  title: string;
  value: string;
  /** Stands beside the value. */
  badge?: ReactNode;
  /** A chart. */
  children?: ReactNode;
  onPress?: () => void;
}

const styles = StyleSheet.create({ card: { flexGrow: 1, padding: SPACE.md, gap: SPACE.xs } });

/** One headline figure, for a flush `Panel`. */
export function MetricCard({ title, value, badge, children, onPress }: MetricCardProps): ReactNode {
  const content = (
    <>
      <Column>
        <Row justify="space-between">
          <Text variant="overline" color="muted">
            {title}
          </Text>
          {onPress && <Icon glyph={ChevronRight} size="smallIcon" />}
        </Row>
        <Row wrap>
          <Text variant="quantity">{value}</Text>
          {badge}
        </Row>
      </Column>
      {children}
    </>
  );
  if (!onPress) return <View style={styles.card}>{content}</View>;
  return (
    <Touchable onPress={() => onPress()} style={styles.card}>
      {content}
    </Touchable>
  );
}
