import { SimpleGrid, Switch, TextInput } from '@mantine/core';
import type { UseFormReturnType } from '@mantine/form';
import type { ImportOptions } from '@tonelle/engine/admin/csv/import-api';
import type { ReactNode } from 'react';
import { TitledCard } from '../../components/titled-card';
import { ANTI_AGING_OPTIONS, ChoiceField } from '../../fields/chip-fields';
import { CategorySelect, CurrencySelect } from '../../fields/product-selects';

const DECIMAL_SEPARATOR_OPTIONS = [
  { value: null, label: 'Automatic' },
  { value: '.', label: 'Point: 1,250.50' },
  { value: ',', label: 'Comma: 1.250,50' },
];

export function DefaultsCard({
  form,
  hasPrices,
}: {
  form: UseFormReturnType<ImportOptions>;
  hasPrices: boolean;
}): ReactNode {
  return (
    <TitledCard title="Fill in the gaps" description="New products get these wherever the file says nothing.">
      <SimpleGrid cols={{ base: 1, xs: 2 }}>
        <CategorySelect placeholder="None" clearable {...form.getInputProps('defaults.category')} />
        <TextInput label="Brand" placeholder="None" {...form.getInputProps('defaults.brand')} />
        <TextInput
          label="Link"
          inputMode="url"
          placeholder="A web search for each product"
          value={form.values.defaults.linkUrl ?? ''}
          error={form.errors['defaults.linkUrl']}
          onChange={({ target }) => form.setFieldValue('defaults.linkUrl', target.value || null)}
        />
        <CurrencySelect {...form.getInputProps('defaults.currency')} />
      </SimpleGrid>
      <ChoiceField
        label="Are they anti-aging?"
        options={[{ value: null, label: 'Decide later' }, ...ANTI_AGING_OPTIONS]}
        {...form.getInputProps('defaults.isAntiAging')}
      />
      {hasPrices && (
        <ChoiceField
          label="Decimal mark in prices"
          options={DECIMAL_SEPARATOR_OPTIONS}
          {...form.getInputProps('decimalSeparator')}
        />
      )}
      <Switch
        label="Update products that are already here"
        description="Changes to a published product reach members right away."
        {...form.getInputProps('shouldUpdateExisting', { type: 'checkbox' })}
      />
    </TitledCard>
  );
}
