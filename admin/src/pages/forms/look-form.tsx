import { Button, NumberInput, Select, SimpleGrid, Textarea, TextInput } from '@mantine/core';
import { BLANK_LOOK_STEP } from '@tonelle/engine/admin/blank-items';
import { FACE_SHAPE_LABELS, LOOK_CATEGORY_LABELS } from '@tonelle/engine/schemas/labels';
import {
  COLOR_ROLE_LABELS,
  INTENSITY_LABELS,
  LOOK_ZONE_LABELS,
  TECHNIQUE_LABELS,
  ZONE_TECHNIQUES,
  type LookStep,
} from '@tonelle/engine/schemas/look-template';
import { useState, type ReactNode } from 'react';
import { IoImageOutline } from 'react-icons/io5';
import { TitledCard } from '../../components/titled-card';
import { ArchetypesField, ChipsField, ChoiceField, EVERYONE_HINT } from '../../fields/chip-fields';
import { ImageField } from '../../fields/media-fields';
import { SortableList } from '../../fields/sortable-list';
import { toOptions } from '../../format';
import { FormLayout, type FormProps } from './form-layout';
import { LookPreview } from './look-preview';

function StepFields({
  form,
  step,
  index,
}: FormProps<'looks'> & { step: LookStep; index: number }): ReactNode {
  const [hasImageField, setHasImageField] = useState(step.imageKey !== null);
  const path = `steps.${index}`;
  const techniques = ZONE_TECHNIQUES[step.zone].map((value) => ({ value, label: TECHNIQUE_LABELS[value] }));

  function changeZone(zone: string | null): void {
    form.setFieldValue(`${path}.zone`, zone);
    form.setFieldValue(`${path}.technique`, BLANK_LOOK_STEP.technique);
  }

  return (
    <>
      <TextInput label="Heading" {...form.getInputProps(`${path}.title`)} />
      <SimpleGrid cols={{ base: 1, xs: 2 }} spacing="sm">
        <Select
          label="Zone"
          allowDeselect={false}
          data={toOptions(LOOK_ZONE_LABELS)}
          value={step.zone}
          onChange={changeZone}
        />
        <Select
          label="Technique"
          allowDeselect={false}
          data={techniques}
          {...form.getInputProps(`${path}.technique`)}
        />
        <Select
          label="Color"
          allowDeselect={false}
          data={toOptions(COLOR_ROLE_LABELS)}
          {...form.getInputProps(`${path}.colorRole`)}
        />
        <Select
          label="Intensity"
          allowDeselect={false}
          data={toOptions(INTENSITY_LABELS)}
          {...form.getInputProps(`${path}.intensity`)}
        />
      </SimpleGrid>
      <Textarea label="Instructions" {...form.getInputProps(`${path}.text`)} />
      {hasImageField ? (
        <ImageField label="Photo" {...form.getInputProps(`${path}.imageKey`)} />
      ) : (
        <Button
          variant="subtle"
          mr="auto"
          my={-6}
          ml={-10}
          leftSection={<IoImageOutline size={18} aria-hidden />}
          onClick={() => setHasImageField(true)}
        >
          Attach a photo
        </Button>
      )}
    </>
  );
}

export function LookForm({ form }: FormProps<'looks'>): ReactNode {
  return (
    <FormLayout aside={<LookPreview look={form.values} />}>
      <TitledCard title="The look">
        <TextInput label="Title" {...form.getInputProps('title')} />
        <Textarea label="Summary" placeholder="Optional" {...form.getInputProps('summary')} />
        <ChoiceField
          label="Category"
          options={toOptions(LOOK_CATEGORY_LABELS)}
          {...form.getInputProps('category')}
        />
        <NumberInput
          label="Minutes to apply"
          w={160}
          allowDecimal={false}
          allowNegative={false}
          hideControls
          {...form.getInputProps('durationMin')}
        />
      </TitledCard>
      <TitledCard
        title="Steps"
        description="Choose a kind of color, not a shade. Each member gets the one from their own palette."
      >
        <SortableList
          form={form}
          path="steps"
          entries={form.values.steps}
          noun="step"
          blankEntry={BLANK_LOOK_STEP}
          renderEntry={(step, index) => <StepFields form={form} step={step} index={index} />}
        />
      </TitledCard>
      <TitledCard title="Who it’s for" description={EVERYONE_HINT}>
        <ArchetypesField {...form.getInputProps('archetypeIds')} />
        <ChipsField label="Face shapes" labels={FACE_SHAPE_LABELS} {...form.getInputProps('faceShapes')} />
      </TitledCard>
    </FormLayout>
  );
}
