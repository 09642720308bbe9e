import { router, useLocalSearchParams } from 'expo-router';
import Copy from 'lucide-react-native/icons/copy';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useSnapshot } from '@/data/hooks/use-client';
import { listLocations } from '@/data/queries/locations';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { ListRow } from '@/ui/list-row';
import { Pane } from '@/ui/pane';
import { Screen } from '@/ui/screen';
import { SplitView } from '@/ui/split-view';
import { useIsDesk } from '@/ui/theme';
import { VirtualList } from '@/ui/virtual-list';
import { SaveTemplateSheet } from './save-template-sheet';
import { TemplateDetail } from './template-detail';
import { describeLines, getTemplate, listTemplates } from './template-views';

/** `template` selects the template that is shown beside the list at desk size. */
export function TemplatesScreen(): ReactNode {
  const snapshot = useSnapshot();
  const isDesk = useIsDesk();
  const { template: selectedId = '' } = useLocalSearchParams<{ template?: string }>();
  const [isCreating, setIsCreating] = useState(false);
  const templates = listTemplates(snapshot);
  const selected = isDesk ? (getTemplate(snapshot, selectedId) ?? templates[0]) : undefined;

  function openTemplate(templateId: string): void {
    if (isDesk) router.setParams({ template: templateId });
    else router.push(`/templates/${templateId}`);
  }

  const list = (
    <VirtualList
      items={templates}
      getKey={(template) => template.id}
      renderItem={({ id, name, lines }) => (
        <ListRow
          icon={Copy}
          title={name}
          subtitle={describeLines(lines)}
          isSelected={id === selected?.id}
          onPress={() => openTemplate(id)}
        />
      )}
      empty={
        <EmptyState
          icon={Copy}
          title="No templates yet"
          message="Set up one van, save its shelves and levels as a template, then apply it to the rest."
        />
      }
    />
  );
  const newButton = (
    <Button
      label="New template"
      icon={Plus}
      variant={selected ? 'secondary' : 'primary'}
      blockedReason={listLocations(snapshot).length === 0 ? 'Add a location first' : undefined}
      onPress={() => setIsCreating(true)}
    />
  );
  return (
    <Screen isWide layout="fill" title="Van templates" footer={!selected && newButton}>
      {selected ? (
        <SplitView
          list={<Pane footer={newButton}>{list}</Pane>}
          detail={<TemplateDetail key={selected.id} isPane template={selected} />}
        />
      ) : (
        list
      )}
      {isCreating && <SaveTemplateSheet onSaved={openTemplate} onClose={() => setIsCreating(false)} />}
    </Screen>
  );
}
