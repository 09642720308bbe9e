import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactNode } from 'react';
import { Icon } from './icon';
import { Column, Row } from './layout';
import { rowStyles } from './list-row';
import { Text } from './text';
import { useColors } from './theme';
import { Touchable } from './touchable';
import { useIsLargeText } from './use-text-size';

interface CheckboxRowProps {
  title: string;
  subtitle?: string;
  trailing?: ReactNode;
  /** For a row that shares its width with a button. See `Text`. */
  hasFixedWidth?: boolean;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function CheckboxRow({
  title,
  subtitle,
  trailing,
  hasFixedWidth,
  isChecked,
  onChange,
}: CheckboxRowProps): ReactNode {
  const colors = useColors();
  const isLargeText = useIsLargeText();
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      style={[rowStyles.row, { backgroundColor: colors.surface }]}
    >
      <Icon
        glyph={isChecked ? SquareCheck : Square}
        color={isChecked ? 'accent' : 'muted'}
        size="largeIcon"
      />
      <Column fill>
        <Text variant="label" hasFixedWidth={hasFixedWidth}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="detail" color="muted" hasFixedWidth={hasFixedWidth}>
            {subtitle}
          </Text>
        ) : null}
        {isLargeText && trailing ? <Row>{trailing}</Row> : null}
      </Column>
      {!isLargeText && trailing}
    </Touchable>
  );
}
