import { Select, type SelectProps } from '@mantine/core';
import { PRODUCT_CATEGORY_LABELS } from '@tonelle/engine/schemas/labels';
import type { ReactNode } from 'react';
import { toOptions } from '../format';

const CURRENCY_NAMES = new Intl.DisplayNames('en', { type: 'currency' });
const CURRENCY_OPTIONS = Intl.supportedValuesOf('currency').map((code) => ({
  value: code,
  label: `${code} · ${CURRENCY_NAMES.of(code) ?? code}`,
}));

export function CurrencySelect(props: SelectProps): ReactNode {
  return <Select label="Currency" searchable allowDeselect={false} data={CURRENCY_OPTIONS} {...props} />;
}

export function CategorySelect(props: SelectProps): ReactNode {
  return (
    <Select
      label="Category"
      searchable
      allowDeselect={false}
      data={toOptions(PRODUCT_CATEGORY_LABELS)}
      {...props}
    />
  );
}
