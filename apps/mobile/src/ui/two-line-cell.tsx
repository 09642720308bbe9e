import type { ReactNode } from 'react';
import { Column, Row } from './layout';
import { Text } from './text';

interface TwoLineCellProps {
  text: string;
  detail: string | undefined;
  align?: 'right';
  /** Badges, shown after `detail`. */
  children?: ReactNode;
}

/** The content of a `DataTable` cell: `text` over a muted `detail`. */
export function TwoLineCell({ text, detail, align, children }: TwoLineCellProps): ReactNode {
  return (
    <Column fill>
      <Text variant="detail" align={align} numberOfLines={2}>
        {text}
      </Text>
      <Row gap="xs" wrap justify={align === 'right' ? 'flex-end' : 'flex-start'}>
        {detail !== undefined && (
          <Text variant="detail" color="muted" numberOfLines={1}>
            {detail}
          </Text>
        )}
        {children}
      </Row>
    </Column>
  );
}
