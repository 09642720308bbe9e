import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FormFooter, FormScope } from './form-scope';
import { Column, Divider } from './layout';
import { Screen } from './screen';
import { Text } from './text';
import { useColors } from './theme';
import { SPACE } from './tokens';
import { IsCompactContext, useIsShortWindow } from './window-space';

const styles = StyleSheet.create({
  bar: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md, gap: SPACE.sm },
});

function PaneBar({ children }: { children: ReactNode }): ReactNode {
  return <View style={[styles.bar, { backgroundColor: useColors().surface }]}>{children}</View>;
}

interface PaneProps {
  /** Stays at the bottom. The primary button goes last. */
  footer?: ReactNode;
  /** Neither scrolled nor padded, as in a `Screen` with the `fill` layout. */
  children: ReactNode;
}

/** One side of a `SplitView`, with a footer of its own. */
export function Pane({ footer, children }: PaneProps): ReactNode {
  const isShort = useIsShortWindow();
  return (
    <FormScope>
      <Column fill>
        <Column fill>{children}</Column>
        {footer ? <Divider /> : null}
        {footer ? (
          <PaneBar>
            <IsCompactContext value={isShort}>
              <FormFooter>{footer}</FormFooter>
            </IsCompactContext>
          </PaneBar>
        ) : null}
      </Column>
    </FormScope>
  );
}

interface DetailFrameProps extends PaneProps {
  title: string;
  subtitle?: string;
  isPane: boolean;
}

/** Frames a record as the detail of a `SplitView` when `isPane` is set, and as a whole screen otherwise. */
export function DetailFrame({ isPane, ...props }: DetailFrameProps): ReactNode {
  if (!isPane) return <Screen layout="fill" {...props} />;
  return (
    <Pane footer={props.footer}>
      <PaneBar>
        <Column>
          <Text variant="title" role="heading" aria-level={2} numberOfLines={2}>
            {props.title}
          </Text>
          {props.subtitle ? (
            <Text variant="detail" color="muted">
              {props.subtitle}
            </Text>
          ) : null}
        </Column>
      </PaneBar>
      <Divider />
      {props.children}
    </Pane>
  );
}
