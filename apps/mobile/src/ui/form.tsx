import type { ReactNode } from 'react';
import { TextField, type TextFieldProps } from './text-field';

/** The part of a TanStack Form field that a text input uses. Its validators return strings. */
interface TextFieldApi {
  state: { value: string; meta: { errors: unknown[] } };
  handleChange: (value: string) => void;
}

export function FormTextField({
  field,
  ...props
}: { field: TextFieldApi } & Omit<TextFieldProps, 'value' | 'onChangeText' | 'error'>): ReactNode {
  const error = field.state.meta.errors.find((candidate) => typeof candidate === 'string');
  return <TextField {...props} value={field.state.value} onChangeText={field.handleChange} error={error} />;
}

/** Returns the validators of a field that must not be blank. */
export function requireNonBlank(message: string): {
  onChange: (field: { value: string }) => string | undefined;
} {
  return { onChange: ({ value }) => (value.trim() === '' ? message : undefined) };
}
