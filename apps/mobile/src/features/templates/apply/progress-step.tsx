import { formatCount } from '@fti/domain/primitives/text';
import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Tags from 'lucide-react-native/icons/tags';
import type { ReactNode } from 'react';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { navigateBack } from '@/ui/navigation';
import { Panel } from '@/ui/panel';
import { ProgressBar } from '@/ui/progress-bar';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import type { ApplyProgress } from './use-apply-template';

export function ProgressStep({
  templateName,
  appliedCount,
  totalCount,
}: ApplyProgress & { templateName: string }): ReactNode {
  const locationsText = formatCount(totalCount, 'location');
  if (appliedCount < totalCount) {
    return (
      <Screen title="Applying" subtitle={templateName}>
        <Panel>
          <Text variant="heading">{`${appliedCount} of ${locationsText}`}</Text>
          <ProgressBar label="Locations done" fraction={appliedCount / totalCount} />
          <Text variant="detail" color="muted">
            Keep the app open. If this is interrupted, apply the template again: nothing is doubled.
          </Text>
        </Panel>
      </Screen>
    );
  }
  const footer = (
    <>
      <Button
        label="Print labels"
        icon={Tags}
        variant="secondary"
        onPress={() => router.replace('/labels')}
      />
      <Button label="Done" onPress={navigateBack} />
    </>
  );
  return (
    <Screen title="Template applied" subtitle={templateName} footer={footer}>
      <EmptyState
        icon={CircleCheck}
        title={`Applied to ${locationsText}`}
        message="For parts that are already on the new shelves, import opening stock, or mark each location's first count as opening stock. The next restock proposal has the rest."
      />
    </Screen>
  );
}
