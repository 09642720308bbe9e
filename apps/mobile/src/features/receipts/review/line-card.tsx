import { validatePackQuantity, type LineProduct } from '@fti/domain/commands/receipts/line-product';
import type { ReviewedLine } from '@fti/domain/commands/receipts/reviewed-line';
import { formatQuantity } from '@fti/domain/primitives/quantity';
import { findPrintedPackQuantity } from '@fti/domain/receipts/printed-wording';
import { isReturnLine } from '@fti/domain/receipts/receipt';
import { getCurrentRow } from '@fti/domain/rows/current-row';
import Package from 'lucide-react-native/icons/package';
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
import { editLine } from './review-values';

function findPackQuantity({ pack_quantity, description }: ReviewedLine): number | undefined {
  return pack_quantity === 1 ? findPrintedPackQuantity(description) : pack_quantity;
}

/** Offers to split a pack into pieces, unless the part is stocked by that pack. */
function PackRow({
  line,
  productId,
  onChange,
}: LineProduct & { onChange: (changes: Partial<ReviewedLine>) => void }): ReactNode {
  const snapshot = useSnapshot();
  const packQuantity = findPackQuantity(line) ?? 1;
  const isChecked = line.pack_quantity === packQuantity;
  const isStockUnit =
    validatePackQuantity(snapshot, { ...line, pack_quantity: packQuantity }, productId) !== undefined;
  if (isStockUnit && !isChecked) {
    return (
      <ListRow
        icon={Package}
        title={`Stocked by the pack of ${packQuantity}`}
        subtitle="A manager can change the part's unit"
      />
    );
  }
  return (
    <CheckboxRow
      title={`Pack of ${packQuantity}`}
      subtitle={isStockUnit ? 'Untick this: the part is stocked by the pack' : 'Stock its pieces one by one'}
      isChecked={isChecked}
      onChange={(isPack) => onChange({ pack_quantity: isPack ? packQuantity : 1 })}
    />
  );
}

/** One line under review: whether to add it, its printed figures, and the part that it adds to. */
export function LineCard({
  propertyId,
  ...matchProps
}: LineMatchProps & { propertyId: string | null }): ReactNode {
  const { draftLine, locationId, productId, addsStock, onChange } = matchProps;
  const { line } = draftLine;
  const property = getCurrentRow(useSnapshot(), 'properties', propertyId ?? '');
  const price = describeLinePrice(line, useOrganization().currency);
  const [isEditing, setIsEditing] = useState(false);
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
              hasFixedWidth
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
        {line.accepted && findPackQuantity(line) !== undefined && (
          <PackRow line={line} productId={productId} onChange={updateLine} />
        )}
        {line.accepted && property && (
          <CheckboxRow
            title={`Issue ${line.issued_qty ? `${formatQuantity(line.issued_qty)} ` : ''}to ${property.label}`}
            isChecked={line.issued}
            onChange={(issued) => updateLine({ issued, issued_qty: undefined })}
          />
        )}
      </RowGroup>
      {isEditing && (
        <LineSheet
          line={line}
          locationId={locationId}
          addsStock={addsStock}
          onSave={(editedLine) => onChange(editLine(draftLine, editedLine))}
          onClose={() => setIsEditing(false)}
        />
      )}
    </Column>
  );
}
