import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column, Divider, Row } from './layout';
import { Text } from './text';
import { useColors } from './theme';
import { RADIUS, SPACE } from './tokens';

interface PanelProps {
  children: ReactNode;
  /** No padding, for rows that run edge to edge. */
  flush?: boolean;
  fill?: boolean;
}

const styles = StyleSheet.create({
  panel: { borderWidth: 1, borderRadius: RADIUS.control, overflow: 'hidden' },
  padded: { padding: SPACE.lg, gap: SPACE.md },
  fill: { flex: 1 },
});

export function Panel({ children, flush, fill }: PanelProps): ReactNode {
  const colors = useColors();
  return (
    <View
      style={[
        styles.panel,
        !flush && styles.padded,
        fill && styles.fill,
        { backgroundColor: colors.surface, borderColor: colors.border },
      ]}
    >
      {children}
    </View>
  );
}

/** A short list of rows with dividers. Use `VirtualList` when the length is unbounded. */
export function RowGroup({ children }: { children: ReactNode }): ReactNode {
  return (
    <Panel flush>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </Panel>
  );
}

interface SectionProps {
  title: string;
  action?: ReactNode;
  children: ReactNode;
  fill?: boolean;
}

export function Section({ title, action, children, fill }: SectionProps): ReactNode {
  return (
    <Column gap="sm" fill={fill}>
      <Row justify="space-between">
        <Text variant="overline" color="muted" role="heading" aria-level={2}>
          {title}
        </Text>
        {action}
      </Row>
      {children}
    </Column>
  );
}
