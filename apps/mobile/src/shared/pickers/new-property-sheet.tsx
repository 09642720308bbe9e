import { useState, type ReactNode } from 'react';
import { useClient } from '@/data/hooks/use-client';
import { useSubmitCommand } from '@/data/hooks/use-submit-command';
import { Sheet } from '@/ui/sheet';
import { usePropertyForm } from './use-property-form';

interface NewPropertySheetProps {
  initialLabel: string;
  onCreate: (propertyId: string) => void;
  /** Called with an existing property that the user takes instead. */
  onUseExisting: (propertyId: string) => void;
  onClose: () => void;
}

export function NewPropertySheet({
  initialLabel,
  onCreate,
  onUseExisting,
  onClose,
}: NewPropertySheetProps): ReactNode {
  const client = useClient();
  const submitCommand = useSubmitCommand();
  const [propertyId] = useState(() => client.platform.generateId());
  const { fields, footer } = usePropertyForm({
    propertyId,
    initialValues: { label: initialLabel, address_text: '' },
    autoFocus: true,
    duplicateAction: { verb: 'Use', onSelect: onUseExisting },
    async onSubmit(values) {
      await submitCommand({
        kind: 'create_property',
        client_id: propertyId,
        property_id: propertyId,
        ...values,
      });
      onCreate(propertyId);
    },
  });
  return (
    <Sheet title="New property" onClose={onClose} footer={footer}>
      {fields}
    </Sheet>
  );
}
