import { Select, SimpleGrid, Textarea, TextInput } from '@mantine/core';
import {
  MAX_MOODBOARD_IMAGE_COUNT,
  SWATCH_ROLE_LABELS,
  type NamedColor,
  type Swatch,
} from '@tonelle/engine/schemas/archetype';
import { memo, type ReactNode } from 'react';
import { TitledCard } from '../../components/titled-card';
import { ColorField } from '../../fields/color-field';
import { ImageListField } from '../../fields/media-fields';
import { SortableList } from '../../fields/sortable-list';
import { TextListField } from '../../fields/text-list-field';
import { toOptions } from '../../format';
import { CardPreview } from './card-preview';
import { FormLayout, type FormProps } from './form-layout';
import classes from './forms.module.css';
import { HairstylesField } from './hairstyles-field';

const BLANK_HAIR_COLOR: NamedColor = { name: '', hex: '#5A4030' };
const BLANK_SWATCH: Swatch = { name: '', hex: '#B5705F', role: 'lip' };

interface ColorFieldsProps extends NamedColor, Partial<Pick<Swatch, 'role'>> {
  path: string;
  hexError: ReactNode;
  nameError: ReactNode;
  onChange: (path: string, value: string | null) => void;
}

/** Memoized because a palette has dozens of rows, and rendering them all slows typing. */
const ColorFields = memo(function ColorFields({
  path,
  hex,
  name,
  role,
  hexError,
  nameError,
  onChange,
}: ColorFieldsProps): ReactNode {
  return (
    <SimpleGrid cols={{ base: 1, lg: role === undefined ? 2 : 3 }} spacing="xs" mb={{ base: 'sm', lg: 0 }}>
      <ColorField
        aria-label="Color"
        value={hex}
        error={hexError}
        onChange={(value) => onChange(`${path}.hex`, value)}
      />
      <TextInput
        aria-label="Color name"
        placeholder="Color name"
        value={name}
        error={nameError}
        onChange={({ target }) => onChange(`${path}.name`, target.value)}
      />
      {role !== undefined && (
        <Select
          aria-label="Used for"
          allowDeselect={false}
          data={toOptions(SWATCH_ROLE_LABELS)}
          value={role}
          onChange={(value) => onChange(`${path}.role`, value)}
        />
      )}
    </SimpleGrid>
  );
});

export function ArchetypeForm({ form }: FormProps<'archetypes'>): ReactNode {
  const archetype = form.values;

  function renderColor(color: NamedColor | Swatch, path: string): ReactNode {
    const errors = { hexError: form.errors[`${path}.hex`], nameError: form.errors[`${path}.name`] };
    return <ColorFields {...color} {...errors} path={path} onChange={form.setFieldValue} />;
  }

  const preview = (
    <CardPreview item={archetype} overline="Your colors" text={archetype.tagline}>
      <SimpleGrid cols={7} spacing={6} mt="sm">
        {archetype.palette.map((swatch, index) => (
          <div
            key={index}
            className={classes.swatch}
            title={swatch.name}
            style={{ backgroundColor: swatch.hex }}
          />
        ))}
      </SimpleGrid>
    </CardPreview>
  );

  return (
    <FormLayout aside={preview}>
      <TitledCard title="The archetype">
        <TextInput label="Name" {...form.getInputProps('name')} />
        <TextInput label="Tagline" placeholder="Optional" {...form.getInputProps('tagline')} />
        <Textarea label="Description" placeholder="Optional" {...form.getInputProps('description')} />
      </TitledCard>
      <TitledCard
        title="Palette"
        description="At least five swatches. Looks take their lip, cheek and eye shades from here."
      >
        <SortableList
          form={form}
          path="palette"
          entries={archetype.palette}
          noun="swatch"
          blankEntry={BLANK_SWATCH}
          isCompact
          renderEntry={(swatch, index) => renderColor(swatch, `palette.${index}`)}
        />
      </TitledCard>
      <TitledCard
        title="Moodboard"
        description={`Up to ${MAX_MOODBOARD_IMAGE_COUNT} images. The first is shown largest.`}
      >
        <ImageListField
          label="moodboard image"
          maxCount={MAX_MOODBOARD_IMAGE_COUNT}
          {...form.getInputProps('moodboardKeys')}
        />
      </TitledCard>
      <TitledCard title="Celebrity matches" description="Well-known people with similar coloring.">
        <TextListField label="Names" form={form} path="celebrityMatches" />
      </TitledCard>
      <TitledCard title="Hairstyles">
        <HairstylesField label="Styles to suggest first" {...form.getInputProps('hairStyleIds')} />
      </TitledCard>
      <TitledCard title="Hair colors" description="Shades that suit this coloring.">
        <SortableList
          form={form}
          path="hairColors"
          entries={archetype.hairColors}
          noun="hair color"
          blankEntry={BLANK_HAIR_COLOR}
          isCompact
          renderEntry={(color, index) => renderColor(color, `hairColors.${index}`)}
        />
      </TitledCard>
    </FormLayout>
  );
}
