import { useForm } from '@tanstack/react-form';
import { useState, type ReactNode } from 'react';
import { useAction } from '@/data/hooks/use-action';
import { useClient } from '@/data/hooks/use-client';
import { useSubmitCommand } from '@/data/hooks/use-submit-command';
import { FormTextField, requireNonBlank } from '@/ui/form';
import { ErrorNotice } from '@/ui/notice';
import { Sheet } from '@/ui/sheet';
import { SaveButton } from './save-button';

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
  const form = useForm({
    defaultValues: { label: initialLabel, address_text: '' },
    async onSubmit({ value }) {
      await submitCommand({
        kind: 'create_property',
        client_id: propertyId,
        property_id: propertyId,
        ...value,
      });
      onCreate(propertyId);
    },
  });
  const submit = useAction(() => form.handleSubmit());
  const footer = (
    <form.Subscribe selector={(state) => state.values}>
      {(values) => (
        <SaveButton
          label="Save property"
          duplicateQuery={{ table: 'properties', id: propertyId, ...values }}
          duplicateAction={{ verb: 'Use', onSelect: onUseExisting }}
          onSave={submit.run}
        />
      )}
    </form.Subscribe>
  );
  return (
    <Sheet title="New property" onClose={onClose} footer={footer}>
      <form.Field name="label" validators={requireNonBlank('Enter a label for the property')}>
        {(field) => (
          <FormTextField
            field={field}
            label="Label"
            hint="What you call it, like Unit 4B or Lopez house"
            autoFocus
          />
        )}
      </form.Field>
      <form.Field name="address_text">
        {(field) => <FormTextField field={field} label="Address" autoCapitalize="words" />}
      </form.Field>
      <ErrorNotice message={submit.error} />
    </Sheet>
  );
}
