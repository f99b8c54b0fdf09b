import { Textarea, TextInput } from '@mantine/core';
import { CONCERN_LABELS, GOAL_LABELS, PERIOD_LABELS, SKIN_TYPE_LABELS } from '@tonelle/engine/schemas/labels';
import type { ReactNode } from 'react';
import { TitledCard } from '../../components/titled-card';
import { AntiAgingField, ChipsField, ChoiceField, EVERYONE_HINT } from '../../fields/chip-fields';
import { RelatedField } from '../../fields/related-field';
import { toOptions } from '../../format';
import { CardPreview } from './card-preview';
import { FormLayout, type FormProps } from './form-layout';

const PERIOD_OPTIONS = [{ value: null, label: 'Any time' }, ...toOptions(PERIOD_LABELS)];

export function TipForm({ form }: FormProps<'tips'>): ReactNode {
  const tip = form.values;
  const overline = tip.period === null ? 'Today’s tip' : `${PERIOD_LABELS[tip.period]} tip`;

  return (
    <FormLayout aside={<CardPreview item={tip} overline={overline} text={tip.text} />}>
      <TitledCard title="The tip">
        <TextInput label="Title" {...form.getInputProps('title')} />
        <Textarea
          label="Text"
          description="A sentence or two, shown on Today."
          {...form.getInputProps('text')}
        />
        <ChoiceField label="Time of day" options={PERIOD_OPTIONS} {...form.getInputProps('period')} />
      </TitledCard>
      <TitledCard
        title="Where it leads"
        description="Tapping the tip opens this. Without one, the tip isn’t sent as a reminder."
      >
        <RelatedField
          kind="lessons"
          label="Linked lesson"
          maxCount={1}
          value={tip.lessonId === null ? [] : [tip.lessonId]}
          onChange={([lessonId = null]) => form.setFieldValue('lessonId', lessonId)}
        />
      </TitledCard>
      <TitledCard title="Who it’s for" description={EVERYONE_HINT}>
        <ChipsField label="Skin types" labels={SKIN_TYPE_LABELS} {...form.getInputProps('skinTypes')} />
        <ChipsField label="Concerns" labels={CONCERN_LABELS} {...form.getInputProps('concerns')} />
        <ChipsField label="Goals" labels={GOAL_LABELS} {...form.getInputProps('goals')} />
        <AntiAgingField {...form.getInputProps('isAntiAging')} />
      </TitledCard>
    </FormLayout>
  );
}
