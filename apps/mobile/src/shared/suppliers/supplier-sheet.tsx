import { MAX_EMAIL_LENGTH, validateEmail } from '@fti/domain/accounts/credentials';
import { LIMITS } from '@fti/domain/primitives/limits';
import type { Supplier } from '@fti/domain/rows/purchasing';
import { useForm } from '@tanstack/react-form';
import { useState, type ReactNode } from 'react';
import { useAction } from '@/data/hooks/use-action';
import { useClient } from '@/data/hooks/use-client';
import { useSubmitCommand } from '@/data/hooks/use-submit-command';
import { FormTextField, requireNonBlank, validateOnSubmit } from '@/ui/form';
import { ErrorNotice } from '@/ui/notice';
import { Sheet } from '@/ui/sheet';
import { pickChangedFields } from '../changed-fields';
import { SaveButton } from '../pickers/save-button';

interface SupplierSheetProps {
  /** Absent for a new supplier. */
  supplier?: Supplier;
  onSaved: (supplierId: string) => void;
  onClose: () => void;
  /** Shown under the fields. */
  children?: ReactNode;
}

export function SupplierSheet({ supplier, onSaved, onClose, children }: SupplierSheetProps): ReactNode {
  const client = useClient();
  const submitCommand = useSubmitCommand();
  const [supplier_id] = useState(() => supplier?.id ?? client.platform.generateId());
  const [defaultValues] = useState({
    name: supplier?.name ?? '',
    email: supplier?.email ?? '',
    account_number: supplier?.account_number ?? '',
    instructions: supplier?.instructions ?? '',
  });
  const form = useForm({
    defaultValues,
    async onSubmit({ value }) {
      await submitCommand(
        supplier
          ? { kind: 'update_supplier', supplier_id, ...pickChangedFields(defaultValues, value) }
          : { kind: 'create_supplier', supplier_id, ...value },
      );
      onSaved(supplier_id);
    },
  });
  const submit = useAction(() => form.handleSubmit());
  const footer = (
    <form.Subscribe selector={(state) => state.values}>
      {({ name, email }) => (
        <SaveButton
          label="Save supplier"
          duplicateQuery={{ table: 'suppliers', id: supplier_id, name, email }}
          duplicateAction={supplier ? undefined : { verb: 'Use', onSelect: onSaved }}
          onSave={submit.run}
        />
      )}
    </form.Subscribe>
  );
  return (
    <Sheet title={supplier ? 'Edit supplier' : 'New supplier'} onClose={onClose} footer={footer}>
      <form.Field name="name" validators={requireNonBlank("Enter the supplier's name")}>
        {(field) => <FormTextField field={field} label="Name" autoCapitalize="words" />}
      </form.Field>
      <form.Field name="email" validators={validateOnSubmit(validateEmail)}>
        {(field) => (
          <FormTextField
            field={field}
            label="Email for orders"
            inputMode="email"
            autoCapitalize="none"
            autoCorrect={false}
            maxLength={MAX_EMAIL_LENGTH}
          />
        )}
      </form.Field>
      <form.Field name="account_number">
        {(field) => (
          <FormTextField field={field} label="Your account number (optional)" maxLength={LIMITS.codeLength} />
        )}
      </form.Field>
      <form.Field name="instructions">
        {(field) => (
          <FormTextField
            field={field}
            label="Delivery address or instructions (optional)"
            hint="Printed on every purchase order"
            maxLength={LIMITS.noteLength}
          />
        )}
      </form.Field>
      <ErrorNotice message={submit.error} />
      {children}
    </Sheet>
  );
}
