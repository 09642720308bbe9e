import type { ReviewedLine } from '@fti/domain/commands/receipts/reviewed-line';
import { findPrintedPackQuantity } from '@fti/domain/receipts/printed-wording';
import { isReturnLine } from '@fti/domain/receipts/receipt';
import { getCurrentRow } from '@fti/domain/rows/current-row';
import Pencil from 'lucide-react-native/icons/pencil';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState, type ReactNode } from 'react';
import { useOrganization, useSnapshot } from '@/data/hooks/use-client';
import { Badge } from '@/ui/badge';
import { IconButton } from '@/ui/button';
import { CheckboxRow } from '@/ui/checkbox-row';
import { Column, Row } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { RowGroup } from '@/ui/panel';
import { describeLinePrice } from '../receipt-text';
import { LineMatch, type LineMatchProps } from './line-match';
import { LineSheet } from './line-sheet';

/** One line under review: whether to add it, its printed figures, and the part that it adds to. */
export function LineCard({
  propertyId,
  ...matchProps
}: LineMatchProps & { propertyId: string | null }): ReactNode {
  const { draftLine, locationId, onChange } = matchProps;
  const { line } = draftLine;
  const property = getCurrentRow(useSnapshot(), 'properties', propertyId ?? '');
  const price = describeLinePrice(line, useOrganization().currency);
  const [isEditing, setIsEditing] = useState(false);
  const packQuantity =
    line.pack_quantity === 1 ? findPrintedPackQuantity(line.description) : line.pack_quantity;
  const title = line.description || 'No description';

  function updateLine(changes: Partial<ReviewedLine>): void {
    onChange({ ...draftLine, line: { ...line, ...changes } });
  }

  if (isReturnLine(line)) {
    return (
      <RowGroup>
        <ListRow icon={Undo2} title={title} subtitle={price}>
          <Badge label="Return, adds no stock" />
        </ListRow>
      </RowGroup>
    );
  }
  return (
    <Column role="group" aria-label={title}>
      <RowGroup>
        <Row gap="none">
          <Column fill>
            <CheckboxRow
              title={title}
              subtitle={price}
              trailing={!line.accepted && <Badge label="Left out" />}
              isChecked={line.accepted}
              onChange={(accepted) => updateLine({ accepted })}
            />
          </Column>
          {line.accepted && (
            <IconButton label="Edit line" icon={Pencil} variant="plain" onPress={() => setIsEditing(true)} />
          )}
        </Row>
        {line.accepted && <LineMatch {...matchProps} />}
        {line.accepted && packQuantity !== undefined && (
          <CheckboxRow
            title={`Pack of ${packQuantity}`}
            subtitle="Stock its pieces one by one"
            isChecked={line.pack_quantity === packQuantity}
            onChange={(isPack) => updateLine({ pack_quantity: isPack ? packQuantity : 1 })}
          />
        )}
        {line.accepted && property && (
          <CheckboxRow
            title={`Issue to ${property.label}`}
            isChecked={line.issued}
            onChange={(issued) => updateLine({ issued })}
          />
        )}
      </RowGroup>
      {isEditing && (
        <LineSheet
          line={line}
          locationId={locationId}
          onSave={updateLine}
          onClose={() => setIsEditing(false)}
        />
      )}
    </Column>
  );
}
