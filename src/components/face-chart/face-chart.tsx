import {
  CHART_VIEW_BOXES,
  composeChart,
  createBareChart,
  type ChartFace,
  type FaceChartOptions,
} from '@tonelle/engine/face-chart/face-chart';
import { useMemo, type ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { SceneView } from './scene-view';

interface FaceChartProps extends Omit<FaceChartOptions, 'hasExactColoring'> {
  face: ChartFace;
  /** Omit it for a decorative chart, which screen readers skip. */
  accessibilityLabel?: string;
  /** Set a width or a height; the other follows from the view box. */
  style?: StyleProp<ViewStyle>;
}

export function FaceChart({
  face,
  eyes,
  layers,
  markedZone,
  arrows,
  viewBox = CHART_VIEW_BOXES.bust,
  accessibilityLabel,
  style,
}: FaceChartProps): ReactElement {
  // Callers create `face` on every render, so the memo depends on its values.
  const { landmarks, faceShape, eyeShape, hairStyle } = face;
  const { skinHex, hairHex, eyeHex, lipHex } = face.coloring;
  const bareChart = useMemo(
    () =>
      createBareChart(
        { landmarks, coloring: { skinHex, hairHex, eyeHex, lipHex }, faceShape, eyeShape, hairStyle },
        { eyes },
      ),
    [landmarks, skinHex, hairHex, eyeHex, lipHex, faceShape, eyeShape, hairStyle, eyes],
  );
  const scene = useMemo(
    () => composeChart(bareChart, { layers, markedZone, arrows, viewBox }),
    [bareChart, layers, markedZone, arrows, viewBox],
  );
  const isDecorative = accessibilityLabel === undefined;
  return (
    <View
      accessible={!isDecorative}
      role="img"
      aria-label={accessibilityLabel}
      aria-hidden={isDecorative}
      style={[{ aspectRatio: viewBox.width / viewBox.height }, style]}
    >
      <SceneView scene={scene} />
    </View>
  );
}
