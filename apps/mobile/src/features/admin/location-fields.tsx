import { getLocationKindLabel, LOCATION_KINDS, type LocationKind } from '@fti/domain/rows/locations';
import type { ReactNode } from 'react';
import { CheckboxRow } from '@/ui/checkbox-row';
import { Choice } from '@/ui/choice';
import { Column } from '@/ui/layout';
import { RowGroup } from '@/ui/panel';
import { TextField } from '@/ui/text-field';
import { AssignmentSection } from './assignment-section';
import type { AdminForm } from './use-admin-form';

export interface LocationValues {
  name: string;
  location_kind: LocationKind;
  accepts_drop_offs: boolean;
  shares_stock: boolean;
}

const KIND_OPTIONS = LOCATION_KINDS.map((kind) => ({ value: kind, label: getLocationKindLabel(kind) }));

export function LocationFields({
  form,
  isNew,
}: {
  form: AdminForm<LocationValues>;
  isNew?: boolean;
}): ReactNode {
  const { fields, editFields, assignments } = form;

  function changeKind(location_kind: LocationKind): void {
    editFields(
      isNew ? { location_kind, accepts_drop_offs: location_kind === 'warehouse' } : { location_kind },
    );
  }

  return (
    <>
      <Column gap="lg">
        <TextField
          label="Name"
          hint="What your team calls it, like Van 4"
          autoFocus={isNew}
          value={fields.name}
          onChangeText={(name) => editFields({ name })}
        />
        <Choice label="Kind" options={KIND_OPTIONS} value={fields.location_kind} onChange={changeKind} />
        <RowGroup>
          <CheckboxRow
            title="Open for drop-offs"
            subtitle="Any technician can transfer stock here, without seeing what it holds"
            isChecked={fields.accepts_drop_offs}
            onChange={(accepts_drop_offs) => editFields({ accepts_drop_offs })}
          />
          <CheckboxRow
            title="Share its stock"
            subtitle="Any technician who looks a part up sees how many are here, and who is assigned"
            isChecked={fields.shares_stock}
            onChange={(shares_stock) => editFields({ shares_stock })}
          />
        </RowGroup>
      </Column>
      <AssignmentSection subject="members" {...assignments} />
    </>
  );
}
