import type { Property } from '@fti/domain/rows/catalog';
import { useForm } from '@tanstack/react-form';
import type { ComponentProps, ReactNode } from 'react';
import { useAction } from '@/data/hooks/use-action';
import { FormTextField, requireNonBlank } from '@/ui/form';
import { ErrorNotice } from '@/ui/notice';
import { SaveButton } from './save-button';

type PropertyValues = Pick<Property, 'label' | 'address_text'>;

interface PropertyFormOptions extends Pick<ComponentProps<typeof SaveButton>, 'duplicateAction'> {
  propertyId: string;
  initialValues: PropertyValues;
  autoFocus?: boolean;
  onSubmit: (values: PropertyValues) => Promise<void>;
}

/** Returns a property's fields and their Save, for a screen or a sheet to lay out. */
export function usePropertyForm({
  propertyId,
  initialValues,
  autoFocus,
  duplicateAction,
  onSubmit,
}: PropertyFormOptions): { fields: ReactNode; footer: ReactNode } {
  const form = useForm({ defaultValues: initialValues, onSubmit: ({ value }) => onSubmit(value) });
  const submit = useAction(() => form.handleSubmit());
  const fields = (
    <>
      <form.Field name="label" validators={requireNonBlank('Enter a label for the property')}>
        {(field) => (
          <FormTextField
            field={field}
            label="Label"
            hint="What you call it, like Unit 4B or Lopez house"
            autoFocus={autoFocus}
          />
        )}
      </form.Field>
      <form.Field name="address_text">
        {(field) => <FormTextField field={field} label="Address" autoCapitalize="words" />}
      </form.Field>
      <ErrorNotice message={submit.error} />
    </>
  );
  const footer = (
    <form.Subscribe selector={(state) => state.values}>
      {(values) => (
        <SaveButton
          label="Save property"
          duplicateQuery={{ table: 'properties', id: propertyId, ...values }}
          duplicateAction={duplicateAction}
          onSave={submit.run}
        />
      )}
    </form.Subscribe>
  );
  return { fields, footer };
}
