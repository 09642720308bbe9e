import type { ReactNode } from 'react';
import { CopyButton } from '@/shared/copy-button';
import { Panel } from '@/ui/panel';
import { Text } from '@/ui/text';

export function SecretText({ secret, copyLabel }: { secret: string; copyLabel: string }): ReactNode {
  return (
    <Panel>
      <Text variant="code" selectable>
        {secret}
      </Text>
      <CopyButton label={copyLabel} text={secret} />
    </Panel>
  );
}
