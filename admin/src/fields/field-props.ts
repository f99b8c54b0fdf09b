import type { ReactNode } from 'react';

/** A label, and what `form.getInputProps` supplies. */
export interface FieldProps<Value> {
  label: string;
  description?: string;
  value?: Value;
  error?: ReactNode;
  onChange: (value: Value) => void;
}
