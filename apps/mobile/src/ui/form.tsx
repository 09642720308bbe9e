import type { ReactNode } from 'react';
import { PasswordField, TextField, type TextFieldProps } from './text-field';

/** The part of a TanStack Form field that a text input uses. Its validators return strings. */
interface TextFieldApi {
  state: { value: string; meta: { errors: unknown[] } };
  handleChange: (value: string) => void;
}

export type FormTextFieldProps = { field: TextFieldApi } & Omit<TextFieldProps, keyof BoundProps>;

type BoundProps = Pick<TextFieldProps, 'value' | 'onChangeText' | 'error'>;

function bindField(field: TextFieldApi): BoundProps {
  const error = field.state.meta.errors.find((candidate) => typeof candidate === 'string');
  return { value: field.state.value, onChangeText: field.handleChange, error };
}

export function FormTextField({ field, ...props }: FormTextFieldProps): ReactNode {
  return <TextField {...props} {...bindField(field)} />;
}

export function FormPasswordField({ field, ...props }: FormTextFieldProps): ReactNode {
  return <PasswordField {...props} {...bindField(field)} />;
}

/** Returns validators that stay silent during typing, for a field that is invalid until it is complete. */
export function validateOnSubmit(validate: (value: string) => string | undefined): {
  onSubmit: (field: { value: string }) => string | undefined;
} {
  return { onSubmit: ({ value }) => validate(value) };
}

/** Returns the validators of a field that must not be blank. */
export function requireNonBlank(message: string): {
  onChange: (field: { value: string }) => string | undefined;
} {
  return { onChange: ({ value }) => (value.trim() === '' ? message : undefined) };
}
