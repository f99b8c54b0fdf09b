import { SimpleGrid, Textarea, TextInput } from '@mantine/core';
import {
  CONCERN_LABELS,
  PRODUCT_CATEGORY_LABELS,
  SKIN_TYPE_LABELS,
  UNDERTONE_LABELS,
} from '@tonelle/engine/schemas/labels';
import type { ReactNode } from 'react';
import { TitledCard } from '../../components/titled-card';
import { AntiAgingField, ChipsField, EVERYONE_HINT } from '../../fields/chip-fields';
import { ColorField } from '../../fields/color-field';
import { ImageField } from '../../fields/media-fields';
import { PriceField } from '../../fields/parsed-fields';
import { CategorySelect, CurrencySelect } from '../../fields/product-selects';
import { TextListField } from '../../fields/text-list-field';
import { joinDetails } from '../../format';
import { ActivesNotice } from './actives-notice';
import { CardPreview } from './card-preview';
import { FormLayout, type FormProps } from './form-layout';

export function ProductForm({ form }: FormProps<'products'>): ReactNode {
  const product = form.values;
  const overline = joinDetails([product.brand, PRODUCT_CATEGORY_LABELS[product.category]]);

  return (
    <FormLayout aside={<CardPreview item={product} overline={overline} text={product.description} />}>
      <TitledCard title="The product">
        <TextInput label="Name" {...form.getInputProps('name')} />
        <SimpleGrid cols={{ base: 1, xs: 2 }}>
          <TextInput label="Brand" placeholder="Optional" {...form.getInputProps('brand')} />
          <CategorySelect {...form.getInputProps('category')} />
        </SimpleGrid>
        <Textarea label="Description" placeholder="Optional" {...form.getInputProps('description')} />
        <TextListField label="Key ingredients" form={form} path="keyIngredients" />
        <ActivesNotice product={product} />
        <ColorField
          label="Shade color"
          placeholder="Optional"
          description="For makeup and clothing. Members are matched by it."
          value={product.shadeHex ?? ''}
          error={form.errors.shadeHex}
          onChange={(hex) => form.setFieldValue('shadeHex', hex === '' ? null : hex)}
        />
        <ImageField label="Photo" {...form.getInputProps('imageKey')} />
      </TitledCard>
      <TitledCard title="Where to buy it">
        <TextInput
          label="Link"
          inputMode="url"
          placeholder="shop.com/my-serum"
          {...form.getInputProps('linkUrl')}
        />
        <SimpleGrid cols={{ base: 1, xs: 2 }}>
          <PriceField label="Price" currency={product.currency} {...form.getInputProps('price')} />
          <CurrencySelect {...form.getInputProps('currency')} />
        </SimpleGrid>
      </TitledCard>
      <TitledCard title="Who it’s for" description={EVERYONE_HINT}>
        <ChipsField label="Skin types" labels={SKIN_TYPE_LABELS} {...form.getInputProps('suitsSkinTypes')} />
        <ChipsField label="Undertones" labels={UNDERTONE_LABELS} {...form.getInputProps('suitsUndertones')} />
        <ChipsField
          label="Concerns it helps with"
          labels={CONCERN_LABELS}
          {...form.getInputProps('targetConcerns')}
        />
        <AntiAgingField {...form.getInputProps('isAntiAging')} />
      </TitledCard>
    </FormLayout>
  );
}
