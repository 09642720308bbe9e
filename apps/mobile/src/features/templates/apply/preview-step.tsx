import { resolveTemplateLines } from '@fti/domain/commands/templates/template-plan';
import { formatCount } from '@fti/domain/primitives/text';
import type { Location } from '@fti/domain/rows/locations';
import type { VanTemplate } from '@fti/domain/rows/templates';
import Van from 'lucide-react-native/icons/van';
import { useMemo, useState, type ReactNode } from 'react';
import { useIsOffline, useSnapshot } from '@/data/hooks/use-client';
import { listLocations } from '@/data/queries/locations';
import { getLocationGlyph } from '@/shared/pickers/location-picker';
import { Button } from '@/ui/button';
import { CheckboxRow } from '@/ui/checkbox-row';
import { DelayedButton } from '@/ui/delayed-button';
import { EmptyState } from '@/ui/empty-state';
import { StatisticStrip } from '@/ui/figure';
import { Column, Divider } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Notice } from '@/ui/notice';
import { RowGroup } from '@/ui/panel';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { VirtualList } from '@/ui/virtual-list';
import { ChangesSheet } from './changes-sheet';
import { countChanges, describeChanges, hasChanges, type LocationChanges } from './location-changes';
import type { ApplyAction } from './use-apply-template';

interface MoveOption {
  movesBins: boolean;
  onChangeMovesBins: (movesBins: boolean) => void;
}

interface PreviewTotalsProps extends MoveOption {
  changes: LocationChanges[];
  skippedCount: number;
}

function PreviewTotals({
  changes,
  skippedCount,
  movesBins,
  onChangeMovesBins,
}: PreviewTotalsProps): ReactNode {
  const sumCounts = (name: Exclude<keyof LocationChanges, 'location'>): number =>
    changes.reduce((total, locationChanges) => total + locationChanges[name], 0);
  const otherShelfCount = sumCounts('otherShelfCount');
  return (
    <>
      <Column padding="md" gap="md">
        <RowGroup>
          <StatisticStrip
            statistics={[
              { label: 'New bins', value: sumCounts('addedCount').toLocaleString() },
              { label: 'Level changes', value: sumCounts('levelChangeCount').toLocaleString() },
            ]}
          />
          {otherShelfCount > 0 && (
            <CheckboxRow
              title={`Move ${formatCount(otherShelfCount, 'part')} to the template's shelves`}
              subtitle={movesBins ? 'Their stock moves with them.' : 'Otherwise they stay where they are.'}
              isChecked={movesBins}
              onChange={onChangeMovesBins}
            />
          )}
        </RowGroup>
        {skippedCount > 0 && (
          <Notice
            tone="warning"
            title={`${formatCount(skippedCount, 'archived part is', 'archived parts are')} skipped`}
          />
        )}
        <Text variant="detail" color="muted">
          No quantity changes. New bins start empty, and bins that are not in the template stay.
        </Text>
      </Column>
      <Divider />
    </>
  );
}

interface PreviewStepProps extends MoveOption {
  template: VanTemplate;
  locationIds: string[];
  apply: ApplyAction;
  onChangeLocations: () => void;
}

export function PreviewStep({
  template,
  locationIds,
  apply,
  onChangeLocations,
  ...moveOption
}: PreviewStepProps): ReactNode {
  const snapshot = useSnapshot();
  const offlineReason = useIsOffline() ? 'Needs a connection' : undefined;
  const [openLocation, setOpenLocation] = useState<Location>();
  const lines = useMemo(() => resolveTemplateLines(snapshot, template), [snapshot, template]);
  const changes = useMemo(
    () =>
      listLocations(snapshot)
        .filter((location) => locationIds.includes(location.id))
        .map((location) => countChanges(snapshot, lines, location)),
    [snapshot, lines, locationIds],
  );
  const { movesBins } = moveOption;
  const changedIds = changes.filter((item) => hasChanges(item, movesBins)).map((item) => item.location.id);
  const footer = (
    <>
      {apply.error && (
        <Notice tone="danger" title={apply.error} message="The preview shows what is left to do." />
      )}
      <Button label="Change locations" variant="plain" shape="compact" onPress={onChangeLocations} />
      <DelayedButton
        label={`Apply to ${formatCount(changedIds.length, 'location')}`}
        blockedReason={changedIds.length === 0 ? 'Nothing to change' : offlineReason}
        onPress={() => apply.run(changedIds, movesBins)}
      />
    </>
  );
  return (
    <Screen layout="fill" title="Preview" subtitle={template.name} footer={footer}>
      <VirtualList
        header={<PreviewTotals changes={changes} skippedCount={lines.skippedLines.length} {...moveOption} />}
        items={changes}
        getKey={(item) => item.location.id}
        renderItem={(item) => (
          <ListRow
            icon={getLocationGlyph(item.location.kind)}
            title={item.location.name}
            subtitle={describeChanges(item)}
            onPress={() => setOpenLocation(item.location)}
          />
        )}
        empty={<EmptyState icon={Van} title="Those locations are archived" message="Choose others." />}
      />
      {openLocation && (
        <ChangesSheet
          location={openLocation}
          lines={lines}
          movesBins={movesBins}
          onClose={() => setOpenLocation(undefined)}
        />
      )}
    </Screen>
  );
}
