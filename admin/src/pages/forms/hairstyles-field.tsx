import { Checkbox, SimpleGrid, Text } from '@mantine/core';
import { createFaceChart } from '@tonelle/engine/face-chart/face-chart';
import { REFERENCE_FACES } from '@tonelle/engine/face-chart/reference-faces';
import { HAIR_STYLE_IDS, HAIR_STYLE_LABELS, type HairStyleId } from '@tonelle/engine/schemas/archetype';
import { useMemo, type ReactNode } from 'react';
import { SceneImage } from '../../components/scene-image';
import type { FieldProps } from '../../fields/field-props';
import { getSampleSkinDepth } from '../../look-chart';
import classes from './forms.module.css';

function HairstyleOption({ hairStyle }: { hairStyle: HairStyleId }): ReactNode {
  const scene = useMemo(() => {
    const faceWithStyle = Object.values(REFERENCE_FACES).find((face) => face.hairStyle === hairStyle);
    return createFaceChart(faceWithStyle ?? { ...REFERENCE_FACES[getSampleSkinDepth(hairStyle)], hairStyle });
  }, [hairStyle]);

  return (
    <Checkbox.Card value={hairStyle} className={classes.pictureOption}>
      <SceneImage scene={scene} alt="" />
      <Checkbox.Indicator
        pos="absolute"
        top={8}
        right={8}
        radius="xs"
        color="var(--brand)"
        iconColor="var(--on-brand)"
      />
      <Text span size="xs" ta="center" w="100%" py="xs">
        {HAIR_STYLE_LABELS[hairStyle]}
      </Text>
    </Checkbox.Card>
  );
}

/** Created once, so that React skips the twelve charts when the form renders again. */
const OPTION_GRID = (
  <SimpleGrid cols={{ base: 3, lg: 4 }} spacing="sm">
    {HAIR_STYLE_IDS.map((hairStyle) => (
      <HairstyleOption key={hairStyle} hairStyle={hairStyle} />
    ))}
  </SimpleGrid>
);

export function HairstylesField(props: FieldProps<string[]>): ReactNode {
  return <Checkbox.Group {...props}>{OPTION_GRID}</Checkbox.Group>;
}
