import { formatCount } from '@fti/domain/primitives/text';
import type { VanTemplate } from '@fti/domain/rows/templates';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useSnapshot } from '@/data/hooks/use-client';
import { listLocations } from '@/data/queries/locations';
import { LocationChecklist } from '@/shared/pickers/location-checklist';
import { Button } from '@/ui/button';
import { MissingScreen } from '@/ui/missing-screen';
import { Screen } from '@/ui/screen';
import { getTemplate } from '../template-views';
import { PreviewStep } from './preview-step';
import { ProgressStep } from './progress-step';
import { useApplyTemplate } from './use-apply-template';

function ApplySteps({ template }: { template: VanTemplate }): ReactNode {
  const snapshot = useSnapshot();
  const [locationIds, setLocationIds] = useState<string[]>([]);
  const [isPreviewing, setIsPreviewing] = useState(false);
  const [movesBins, setMovesBins] = useState(false);
  const apply = useApplyTemplate(template);
  if (apply.progress && !apply.error)
    return <ProgressStep templateName={template.name} {...apply.progress} />;
  if (isPreviewing) {
    return (
      <PreviewStep
        template={template}
        locationIds={locationIds}
        apply={apply}
        movesBins={movesBins}
        onChangeMovesBins={setMovesBins}
        onChangeLocations={() => setIsPreviewing(false)}
      />
    );
  }
  const footer = (
    <Button
      label={`Preview ${formatCount(locationIds.length, 'location')}`}
      blockedReason={locationIds.length === 0 ? 'Choose locations' : undefined}
      onPress={() => setIsPreviewing(true)}
    />
  );
  return (
    <Screen layout="fill" title="Apply template" subtitle={template.name} footer={footer}>
      <LocationChecklist
        locations={listLocations(snapshot)}
        selectedIds={locationIds}
        onChange={setLocationIds}
      />
    </Screen>
  );
}

export function ApplyTemplateScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const template = getTemplate(useSnapshot(), id);
  return template ? <ApplySteps template={template} /> : <MissingScreen subject="template" />;
}
