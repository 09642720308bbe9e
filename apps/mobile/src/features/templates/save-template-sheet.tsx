import {
  buildTemplateLines,
  validateTemplateLineCount,
  validateTemplateName,
} from '@fti/domain/commands/templates/save-template';
import type { Location } from '@fti/domain/rows/locations';
import type { VanTemplate } from '@fti/domain/rows/templates';
import { useState, type ReactNode } from 'react';
import { useAction } from '@/data/hooks/use-action';
import { useClient, useIsOffline, useSnapshot } from '@/data/hooks/use-client';
import { useSubmitCommand } from '@/data/hooks/use-submit-command';
import { listLocations } from '@/data/queries/locations';
import type { Snapshot } from '@/data/replica/snapshot';
import { LocationPickerRow } from '@/shared/pickers/location-picker';
import { Button } from '@/ui/button';
import { ErrorNotice } from '@/ui/notice';
import { RowGroup } from '@/ui/panel';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { TextField } from '@/ui/text-field';
import { useShowToast } from '@/ui/toast';
import { describeLines } from './template-views';

interface SaveTemplateSheetProps {
  /** The template to replace. Undefined creates one. */
  template?: VanTemplate;
  onSaved?: (templateId: string) => void;
  onClose: () => void;
}

/** Returns the location with `locationId`, else the first van that has bins, else the first location. */
function getSourceLocation(snapshot: Snapshot, locationId: string | undefined): Location | undefined {
  const locations = listLocations(snapshot);
  return (
    locations.find(({ id }) => id === locationId) ??
    locations.find(({ id, kind }) => kind === 'van' && buildTemplateLines(snapshot, id).length > 0) ??
    locations[0]
  );
}

export function SaveTemplateSheet({ template, onSaved, onClose }: SaveTemplateSheetProps): ReactNode {
  const { platform } = useClient();
  const snapshot = useSnapshot();
  const submitCommand = useSubmitCommand();
  const showToast = useShowToast();
  const [templateId] = useState(() => template?.id ?? platform.generateId());
  const [name, setName] = useState(template?.name ?? '');
  const [locationId, setLocationId] = useState(template?.source_location_id);
  const location = getSourceLocation(snapshot, locationId);
  const lines = location ? buildTemplateLines(snapshot, location.id) : [];
  const blockedReason = useIsOffline()
    ? 'Needs a connection'
    : (validateTemplateLineCount(lines.length) ?? validateTemplateName(snapshot, templateId, name));
  const save = useAction(async () => {
    if (!location || blockedReason) return;
    await submitCommand({ kind: 'save_template', template_id: templateId, name, location_id: location.id });
    onClose();
    onSaved?.(templateId);
    showToast({ message: `Saved ${name.trim()}` });
  });
  const footer = (
    <Button
      label={`${template ? 'Replace with' : 'Save'} ${describeLines(lines)}`}
      blockedReason={blockedReason}
      isBusy={save.isRunning}
      onPress={save.run}
    />
  );
  return (
    <Sheet title={template ? 'Replace template' : 'New template'} footer={footer} onClose={onClose}>
      <TextField
        label="Name"
        placeholder="For example, Service van"
        autoFocus={!template}
        value={name}
        onChangeText={setName}
      />
      {location && (
        <RowGroup>
          <LocationPickerRow preposition="Copy from" location={location} onChange={setLocationId} />
        </RowGroup>
      )}
      <Text variant="detail" color="muted">
        Shelves, minimums and maximums are copied as they are now. No van changes until you apply the
        template.
      </Text>
      <ErrorNotice message={save.error} />
    </Sheet>
  );
}
