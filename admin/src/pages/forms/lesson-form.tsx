import { SimpleGrid, Textarea, TextInput } from '@mantine/core';
import { GOAL_LABELS, SKILL_LEVEL_LABELS, SKIN_TYPE_LABELS } from '@tonelle/engine/schemas/labels';
import { MAX_LESSON_PRODUCT_COUNT } from '@tonelle/engine/schemas/lesson';
import { useState, type ReactNode } from 'react';
import { TitledCard } from '../../components/titled-card';
import {
  AntiAgingField,
  ArchetypesField,
  ChipsField,
  ChoiceField,
  EVERYONE_HINT,
} from '../../fields/chip-fields';
import { ImageField } from '../../fields/media-fields';
import { RelatedField } from '../../fields/related-field';
import { toOptions } from '../../format';
import { SECTIONS } from '../../sections';
import { CardPreview } from './card-preview';
import { FormLayout, type FormProps } from './form-layout';
import { LessonLengthField } from './lesson-length-field';
import { LessonSteps } from './lesson-steps';
import { VideoCard } from './video-card';

/** The form of an Epic, a massage or an article. */
export function LessonForm({ form }: FormProps<'lessons'>): ReactNode {
  const lesson = form.values;
  /** The preview's player, once it knows its duration. */
  const [player, setPlayer] = useState<HTMLVideoElement | null>(null);
  const isArticle = lesson.kind === 'article';
  const aside = isArticle ? (
    <CardPreview item={lesson} overline={`${lesson.durationMin} min read`} text={lesson.summary} />
  ) : (
    <VideoCard form={form} onPlayerChange={setPlayer} />
  );

  return (
    <FormLayout aside={aside}>
      <TitledCard title={`The ${SECTIONS[lesson.kind].noun}`}>
        <TextInput label="Title" {...form.getInputProps('title')} />
        <Textarea label="Summary" placeholder="Optional" {...form.getInputProps('summary')} />
        <Textarea
          label={isArticle ? 'The takeaway' : 'The result to aim for'}
          placeholder="Optional"
          minRows={1}
          {...form.getInputProps('result')}
        />
        <Textarea
          label="When to take care"
          placeholder="Optional"
          minRows={1}
          {...form.getInputProps('caution')}
        />
        <SimpleGrid cols={{ base: 1, lg: 3 }}>
          <TextInput label="Author" placeholder="Optional" {...form.getInputProps('authorName')} />
          <TextInput label="Author’s role" {...form.getInputProps('authorRole')} />
          <LessonLengthField form={form} />
        </SimpleGrid>
        <ImageField label="Cover image" {...form.getInputProps('coverKey')} />
      </TitledCard>
      <LessonSteps form={form} player={player} />
      <TitledCard title="Products" description="Members can open these from the lesson. Drafts stay hidden.">
        <RelatedField
          kind="products"
          label="Add a product"
          maxCount={MAX_LESSON_PRODUCT_COUNT}
          {...form.getInputProps('productIds')}
        />
      </TitledCard>
      <TitledCard title="Who it’s for" description={EVERYONE_HINT}>
        <ChoiceField label="Level" options={toOptions(SKILL_LEVEL_LABELS)} {...form.getInputProps('level')} />
        <ChipsField label="Goals" labels={GOAL_LABELS} {...form.getInputProps('goals')} />
        <ArchetypesField {...form.getInputProps('archetypeIds')} />
        <ChipsField label="Skin types" labels={SKIN_TYPE_LABELS} {...form.getInputProps('skinTypes')} />
        <AntiAgingField {...form.getInputProps('isAntiAging')} />
      </TitledCard>
    </FormLayout>
  );
}
