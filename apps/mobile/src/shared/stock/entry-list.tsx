import type { ReactNode } from 'react';
import { Column } from '@/ui/layout';
import { Panel } from '@/ui/panel';
import { Text } from '@/ui/text';

/** What a draft or a rejected change holds, one line of text for each of its parts and fields. */
export function EntryList({ entries }: { entries: string[] }): ReactNode {
  return (
    <Panel>
      <Column gap="xs">
        {entries.map((entry, index) => (
          <Text key={index}>{entry}</Text>
        ))}
      </Column>
    </Panel>
  );
}
