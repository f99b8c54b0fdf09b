import { Stack } from '@mantine/core';
import type { UseFormReturnType } from '@mantine/form';
import type { ContentItem, ContentKind } from '@tonelle/engine/schemas/content';
import type { ReactNode } from 'react';
import classes from './forms.module.css';

export interface FormProps<Kind extends ContentKind> {
  form: UseFormReturnType<ContentItem<Kind>>;
}

/** Cards of fields, beside a preview that stays in view. */
export function FormLayout({ aside, children }: { aside: ReactNode; children: ReactNode }): ReactNode {
  return (
    <div className={classes.layout}>
      <Stack>{children}</Stack>
      <div className={classes.aside}>{aside}</div>
    </div>
  );
}
