import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactNode } from 'react';
import { Icon } from './icon';
import { Column } from './layout';
import { rowStyles } from './list-row';
import { Text } from './text';
import { useColors } from './theme';
import { Touchable } from './touchable';

interface CheckboxRowProps {
  title: string;
  subtitle?: string;
  trailing?: ReactNode;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function CheckboxRow({ title, subtitle, trailing, isChecked, onChange }: CheckboxRowProps): ReactNode {
  const colors = useColors();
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
        <Text variant="label">{title}</Text>
        {subtitle ? (
          <Text variant="detail" color="muted">
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {trailing}
    </Touchable>
  );
}
