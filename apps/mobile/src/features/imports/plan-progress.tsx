import type { ImportStatus } from '@fti/domain/wire/imports';
import { useEffect, type ReactNode } from 'react';
import { useClient } from '@/data/hooks/use-client';
import { Row } from '@/ui/layout';
import { Panel } from '@/ui/panel';
import { ProgressBar } from '@/ui/progress-bar';
import { Text } from '@/ui/text';

export function formatProgress(progress: number): string {
  return `${Math.floor(progress * 100)}%`;
}

/** Returns whether an import or an undo has ended, and pulls its changes when it has. */
export function useHasEnded(status: ImportStatus): boolean {
  const { sync } = useClient();
  const hasEnded = status !== 'draft' && status !== 'running';
  useEffect(() => {
    if (hasEnded) void sync.synchronize();
  }, [hasEnded, sync]);
  return hasEnded;
}

export function PlanProgress({ title, progress }: { title: string; progress: number }): ReactNode {
  return (
    <Panel>
      <Row justify="space-between">
        <Text variant="heading">{title}</Text>
        <Text variant="quantity">{formatProgress(progress)}</Text>
      </Row>
      <ProgressBar label={title} fraction={progress} />
      <Text variant="detail" color="muted">
        You can leave this screen. It carries on without you.
      </Text>
    </Panel>
  );
}
