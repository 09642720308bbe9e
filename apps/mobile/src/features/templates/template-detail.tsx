import { joinDetails } from '@fti/domain/primitives/text';
import { formatDate } from '@fti/domain/primitives/time';
import type { VanTemplate } from '@fti/domain/rows/templates';
import { router, useLocalSearchParams } from 'expo-router';
import Boxes from 'lucide-react-native/icons/boxes';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState, type ReactNode } from 'react';
import { useSnapshot } from '@/data/hooks/use-client';
import { OnlineCommandButton } from '@/shared/online-command';
import { describeLevels } from '@/shared/stock/stock-descriptions';
import { Badge, ShelfTag } from '@/ui/badge';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Column, Divider, Row } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { MissingScreen } from '@/ui/missing-screen';
import { navigateBack } from '@/ui/navigation';
import { DetailFrame } from '@/ui/pane';
import { RowGroup } from '@/ui/panel';
import { VirtualList } from '@/ui/virtual-list';
import { SaveTemplateSheet } from './save-template-sheet';
import { describeLines, getLineKey, getTemplate, joinLineProducts } from './template-views';

interface TemplateDetailProps {
  template: VanTemplate;
  isPane: boolean;
}

function TemplateActions({ template, isPane }: TemplateDetailProps): ReactNode {
  const source = useSnapshot().getRow('locations', template.source_location_id);
  const [isReplacing, setIsReplacing] = useState(false);
  return (
    <>
      <Column padding="md" gap="sm">
        {source && !source.archived && (
          <RowGroup>
            <ListRow
              icon={SlidersHorizontal}
              title={`Edit levels in ${source.name}`}
              subtitle={`Copied from there on ${formatDate(template.saved_at)}. Replace the template to copy again.`}
              onPress={() => router.push(`/levels?location=${source.id}`)}
            />
          </RowGroup>
        )}
        <Row align="stretch">
          <Column fill>
            <Button label="Replace template" variant="secondary" onPress={() => setIsReplacing(true)} />
          </Column>
          <Column fill>
            <OnlineCommandButton
              command={{ kind: 'remove_template', template_id: template.id }}
              label="Remove template"
              message="The locations that it was applied to keep their bins and levels."
              successMessage={`Removed ${template.name}`}
              onSuccess={isPane ? undefined : navigateBack}
            />
          </Column>
        </Row>
      </Column>
      <Divider />
      {isReplacing && <SaveTemplateSheet template={template} onClose={() => setIsReplacing(false)} />}
    </>
  );
}

export function TemplateDetail({ template, isPane }: TemplateDetailProps): ReactNode {
  const snapshot = useSnapshot();
  const items = joinLineProducts(
    snapshot,
    template.lines.map((line) => ({ line })),
  );
  return (
    <DetailFrame
      isPane={isPane}
      title={template.name}
      subtitle={describeLines(template.lines)}
      footer={
        <Button label="Apply to locations" onPress={() => router.push(`/templates/${template.id}/apply`)} />
      }
    >
      <VirtualList
        header={<TemplateActions template={template} isPane={isPane} />}
        items={items}
        getKey={getLineKey}
        renderItem={({ line, product }) => (
          <ListRow
            leading={<ShelfTag code={line.code} />}
            title={product.name}
            subtitle={joinDetails(product.sku, describeLevels(line))}
          >
            {product.id !== line.product_id && <Badge label="Replaces a merged part" />}
            {product.archived && <Badge label="Archived, so it is skipped" tone="warning" />}
          </ListRow>
        )}
        empty={<EmptyState icon={Boxes} title="No bins" message="Replace this template to fill it." />}
      />
    </DetailFrame>
  );
}

export function TemplateScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const template = getTemplate(useSnapshot(), id);
  return template ? (
    <TemplateDetail template={template} isPane={false} />
  ) : (
    <MissingScreen subject="template" />
  );
}
