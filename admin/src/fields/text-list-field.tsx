import { TagsInput } from '@mantine/core';
import type { UseFormReturnType } from '@mantine/form';
import type { ReactNode } from 'react';

interface TextListFieldProps {
  label: string;
  form: Pick<UseFormReturnType<unknown>, 'errors' | 'getInputProps'>;
  path: string;
}

/** A list of short texts. The form keys an entry's error as `<path>.<index>`. */
export function TextListField({ label, form, path }: TextListFieldProps): ReactNode {
  const [, error] = Object.entries(form.errors).find(([errorPath]) => errorPath.split('.')[0] === path) ?? [];
  return (
    <TagsInput
      label={label}
      description="Press Enter after each one."
      splitChars={[';']}
      {...form.getInputProps(path)}
      error={error}
    />
  );
}
