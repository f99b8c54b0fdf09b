import { getMemberFace } from '@tonelle/engine/face-chart/face-chart';
import { getBustViewBox } from '@tonelle/engine/face-chart/framing';
import { suggestHairStyles } from '@tonelle/engine/looks/hair-suggestions';
import type { Traits } from '@tonelle/engine/members/traits';
import { HAIR_STYLE_IDS, HAIR_STYLE_LABELS } from '@tonelle/engine/schemas/archetype';
import { FACE_SHAPE_LABELS } from '@tonelle/engine/schemas/labels';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChartBackdrop } from '../../components/face-chart/chart-backdrop';
import { FaceChart } from '../../components/face-chart/face-chart';
import { HairstyleCarousel } from '../../components/face-chart/hairstyle-carousel';
import { NavigationHeader } from '../../components/ui/headers';
import { Screen } from '../../components/ui/screen';
import { Text } from '../../components/ui/text';
import { RADIUS, SPACE } from '../../constants/tokens';
import { useArchetype } from '../../state/looks';
import { CanvasCaption } from '../looks/canvas-caption';
import { useCanvasSize } from '../looks/canvas-size';
import { PersonalizedScreen } from '../looks/personalized-screen';
import { HairColorPicker } from './hair-color-picker';

const TITLE = 'Hairstyles';
const UNSUGGESTED_STYLE_TEXT = 'Not a classic match for your shape, but the best cut is the one you love.';

function HairstylePreview({ traits }: { traits: Traits }): ReactNode {
  const params = useLocalSearchParams<{ styleId?: string }>();
  const archetype = useArchetype(traits);
  const size = useCanvasSize();
  const [colorIndex, setColorIndex] = useState(0);

  const suggestions = suggestHairStyles(traits.faceShape, archetype?.hairStyleIds ?? []);
  const styleIds = [...new Set([...suggestions.map(({ styleId }) => styleId), ...HAIR_STYLE_IDS])];
  const hairStyle =
    styleIds.find((styleId) => styleId === params.styleId) ?? styleIds[0] ?? HAIR_STYLE_IDS[0];
  const suggestion = suggestions.find(({ styleId }) => styleId === hairStyle);

  const face = getMemberFace(traits);
  const ownColors =
    face.coloring.hairHex === null ? [] : [{ name: 'Your color', hex: face.coloring.hairHex }];
  const colors = [...ownColors, ...(archetype?.hairColors ?? [])];
  const coloring = { ...face.coloring, hairHex: colors[colorIndex]?.hex ?? null };

  return (
    <Screen header={<NavigationHeader title={TITLE} />} contentStyle={styles.content}>
      <View style={[styles.canvas, size]}>
        <ChartBackdrop />
        <FaceChart
          face={{ ...face, coloring, hairStyle }}
          viewBox={getBustViewBox(size.width / size.height)}
          accessibilityLabel={`Your face chart with this hairstyle: ${HAIR_STYLE_LABELS[hairStyle]}`}
          style={{ width: size.width }}
        />
      </View>
      <HairstyleCarousel
        face={face}
        styleIds={styleIds}
        selectedId={hairStyle}
        onSelect={(styleId) => router.setParams({ styleId })}
      />
      <CanvasCaption
        overline={
          suggestion
            ? `Suits your ${FACE_SHAPE_LABELS[traits.faceShape].toLowerCase()} face`
            : 'Something different'
        }
        title={HAIR_STYLE_LABELS[hairStyle]}
        text={suggestion?.reason ?? UNSUGGESTED_STYLE_TEXT}
      />
      {archetype !== null && archetype.hairColors.length > 0 && (
        <View style={styles.colors}>
          <Text role="heading" variant="overline" color="brand">
            Hair colors for {archetype.name}
          </Text>
          <HairColorPicker colors={colors} selectedIndex={colorIndex} onSelect={setColorIndex} />
        </View>
      )}
    </Screen>
  );
}

export function HairstylesScreen(): ReactNode {
  return (
    <PersonalizedScreen
      title={TITLE}
      invitation={{
        title: 'Try a new cut first',
        message: 'Your scan finds the styles and hair colors that suit you, and draws them on your face.',
      }}
      component={HairstylePreview}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: SPACE.xs },
  canvas: { borderRadius: RADIUS.xl, overflow: 'hidden' },
  colors: { gap: SPACE.sm, marginTop: SPACE.xs },
});
