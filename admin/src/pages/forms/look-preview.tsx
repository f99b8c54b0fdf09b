import { Box, ColorSwatch, Select, SimpleGrid, Stack, Text, UnstyledButton } from '@mantine/core';
import { useDebouncedValue } from '@mantine/hooks';
import { CHART_VIEW_BOXES, composeChart, createBareChart } from '@tonelle/engine/face-chart/face-chart';
import { REFERENCE_FACES } from '@tonelle/engine/face-chart/reference-faces';
import type { Archetype } from '@tonelle/engine/schemas/archetype';
import { FACE_SHAPE_LABELS, SKIN_DEPTH_LABELS } from '@tonelle/engine/schemas/labels';
import { LOOK_ZONE_LABELS, type LookStep, type LookTemplate } from '@tonelle/engine/schemas/look-template';
import { SKIN_DEPTHS, type SkinDepth } from '@tonelle/engine/schemas/vocabulary';
import { useMemo, useState, type ReactNode } from 'react';
import { useArchetypes } from '../../api/content';
import { SceneImage } from '../../components/scene-image';
import { TitledCard } from '../../components/titled-card';
import { generateSampleLook, getSampleArchetypeId } from '../../look-chart';
import classes from './forms.module.css';

/** Keeps typing smooth: each change redraws eight charts. */
const REDRAW_DELAY_MS = 300;

interface FaceProps {
  look: LookTemplate;
  skinDepth: SkinDepth;
  archetype: Archetype | undefined;
  markedStep?: LookStep;
}

function Face({ look, skinDepth, archetype, markedStep }: FaceProps): ReactNode {
  const face = REFERENCE_FACES[skinDepth];
  const bareChart = useMemo(() => createBareChart(face), [face]);
  const chart = useMemo(() => {
    const { layers, backdropHex } = generateSampleLook(look, skinDepth, archetype);
    return {
      scene: composeChart(bareChart, { layers, markedZone: markedStep, viewBox: CHART_VIEW_BOXES.face }),
      backdropHex,
    };
  }, [bareChart, look, skinDepth, archetype, markedStep]);
  return (
    <SceneImage
      {...chart}
      alt={`${SKIN_DEPTH_LABELS[skinDepth]} skin, ${FACE_SHAPE_LABELS[face.faceShape].toLowerCase()} face`}
    />
  );
}

/** The look as the app would generate it for each reference face. */
export function LookPreview({ look: typedLook }: { look: LookTemplate }): ReactNode {
  const [look] = useDebouncedValue(typedLook, REDRAW_DELAY_MS);
  const archetypes = useArchetypes();
  const [shownDepth, setShownDepth] = useState<SkinDepth>('medium');
  const [selectedArchetypeId, setSelectedArchetypeId] = useState<string | null>(null);
  const [markedIndex, setMarkedIndex] = useState<number | null>(null);

  function getArchetype(skinDepth: SkinDepth): Archetype | undefined {
    return archetypes.find(({ id }) => id === (selectedArchetypeId ?? getSampleArchetypeId(look, skinDepth)));
  }

  const shownArchetype = getArchetype(shownDepth);
  const paletteSelect = (
    <Select
      aria-label="Preview palette"
      placeholder={shownArchetype?.name}
      w={180}
      my={-8}
      data={archetypes.map(({ id, name }) => ({ value: id, label: name }))}
      value={selectedArchetypeId}
      onChange={setSelectedArchetypeId}
    />
  );
  return (
    <TitledCard title="Preview" accessory={paletteSelect}>
      <Stack gap="sm">
        <Box className={classes.picture} h={360}>
          <Face
            look={look}
            skinDepth={shownDepth}
            archetype={shownArchetype}
            markedStep={markedIndex === null ? undefined : look.steps[markedIndex]}
          />
        </Box>
        <SimpleGrid cols={SKIN_DEPTHS.length} spacing={6}>
          {SKIN_DEPTHS.map((skinDepth) => (
            <UnstyledButton
              key={skinDepth}
              className={classes.face}
              aria-pressed={skinDepth === shownDepth}
              onClick={() => setShownDepth(skinDepth)}
            >
              <Face look={look} skinDepth={skinDepth} archetype={getArchetype(skinDepth)} />
            </UnstyledButton>
          ))}
        </SimpleGrid>
        <SimpleGrid cols={2} spacing={2} mx={-10}>
          {generateSampleLook(look, shownDepth, shownArchetype).steps.map(({ zone, shade }, index) => (
            <UnstyledButton
              key={index}
              className={classes.previewRow}
              aria-pressed={index === markedIndex}
              onClick={() => setMarkedIndex(index === markedIndex ? null : index)}
            >
              <ColorSwatch color={shade.hex} size={24} />
              <Box miw={0}>
                <Text size="sm" fw={600} truncate>
                  {LOOK_ZONE_LABELS[zone]}
                </Text>
                <Text size="xs" c="dimmed" truncate>
                  {shade.name}
                </Text>
              </Box>
            </UnstyledButton>
          ))}
        </SimpleGrid>
      </Stack>
    </TitledCard>
  );
}
