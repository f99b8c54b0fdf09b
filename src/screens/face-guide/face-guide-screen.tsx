import { createGuideTopic, GUIDE_ZONES, type GuideZone } from '@tonelle/engine/looks/face-guide';
import type { Traits } from '@tonelle/engine/members/traits';
import { EYE_SHAPE_LABELS, FACE_SHAPE_LABELS } from '@tonelle/engine/schemas/labels';
import { LOOK_ZONE_LABELS } from '@tonelle/engine/schemas/look-template';
import { EYE_SHAPES, FACE_SHAPES } from '@tonelle/engine/schemas/vocabulary';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ChipRow, type Option } from '../../components/ui/chip';
import { NavigationHeader, SectionTitle } from '../../components/ui/headers';
import { Screen } from '../../components/ui/screen';
import { SegmentedControl } from '../../components/ui/segmented-control';
import { Text } from '../../components/ui/text';
import { SPACE } from '../../constants/tokens';
import { useWearer } from '../../state/looks';
import { CanvasCaption } from '../looks/canvas-caption';
import { MakeupCanvas } from '../looks/makeup-canvas';
import { PersonalizedScreen } from '../looks/personalized-screen';

const TITLE = 'Face guide';
const ZONE_OPTIONS = GUIDE_ZONES.map((value) => ({ value, label: LOOK_ZONE_LABELS[value] }));

function listShapeOptions<Shape extends string>(
  shapes: readonly Shape[],
  labels: Record<Shape, string>,
  ownShape: Shape,
): Option<Shape>[] {
  return [
    { value: ownShape, label: `${labels[ownShape]} (yours)` },
    ...shapes.filter((shape) => shape !== ownShape).map((value) => ({ value, label: labels[value] })),
  ];
}

function FaceGuide({ traits }: { traits: Traits }): ReactNode {
  const wearer = useWearer(traits);
  const [zone, setZone] = useState<GuideZone>('blush');
  const [faceShape, setFaceShape] = useState(traits.faceShape);
  const [eyeShape, setEyeShape] = useState(traits.eyeShape);
  const { title, text, layers } = createGuideTopic(zone, { ...wearer, faceShape, eyeShape });
  const subject =
    zone === 'liner' ? `${EYE_SHAPE_LABELS[eyeShape]} eyes` : `${FACE_SHAPE_LABELS[faceShape]} face`;

  return (
    <Screen header={<NavigationHeader title={TITLE} />} contentStyle={styles.content}>
      <SegmentedControl isStretched label="Topic" options={ZONE_OPTIONS} value={zone} onChange={setZone} />
      <MakeupCanvas
        traits={{ ...traits, faceShape, eyeShape }}
        layers={layers}
        markedZone={layers[0]}
        initialEyes="open"
        description={`with the ${LOOK_ZONE_LABELS[zone].toLowerCase()} marked`}
      />
      <CanvasCaption overline={`${LOOK_ZONE_LABELS[zone]} · ${subject}`} title={title} text={text} />
      <SectionTitle title="Compare shapes" />
      {zone === 'liner' ? (
        <ChipRow
          key="eye"
          label="Eye shape"
          options={listShapeOptions(EYE_SHAPES, EYE_SHAPE_LABELS, traits.eyeShape)}
          value={eyeShape}
          onChange={setEyeShape}
        />
      ) : (
        <ChipRow
          key="face"
          label="Face shape"
          options={listShapeOptions(FACE_SHAPES, FACE_SHAPE_LABELS, traits.faceShape)}
          value={faceShape}
          onChange={setFaceShape}
        />
      )}
      <Text variant="small" color="secondaryText">
        Most of us sit between two shapes. Trying another here won’t change your profile.
      </Text>
    </Screen>
  );
}

export function FaceGuideScreen(): ReactNode {
  return (
    <PersonalizedScreen
      title={TITLE}
      invitation={{
        title: 'A map of your own face',
        message: 'Your scan shows where blush, contour and highlight suit you best.',
      }}
      component={FaceGuide}
    />
  );
}

const styles = StyleSheet.create({ content: { paddingTop: SPACE.xs } });
