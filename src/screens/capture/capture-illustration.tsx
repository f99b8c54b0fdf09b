import { REFERENCE_FACES } from '@tonelle/engine/face-chart/reference-faces';
import type { CaptureKind, SkinDepth } from '@tonelle/engine/schemas/vocabulary';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Ellipse, Path, Rect } from 'react-native-svg';
import { FaceChart } from '../../components/face-chart/face-chart';
import { RADIUS } from '../../constants/tokens';

/** In face chart coordinates, whose origin lies between the eyes. */
const VIEW_BOX = { x: -170, y: -185, width: 340, height: 425 };
const BACKGROUND_COLORS = ['#8C7A63', '#5C4F40'] as const;
const GUIDE = {
  fill: 'none',
  stroke: '#FFFFFF',
  strokeWidth: 4,
  strokeDasharray: [8, 10],
  strokeLinecap: 'round',
} as const;

function SquareGuide(origin: { x: number; y: number }): ReactNode {
  return <Rect {...origin} width={74} height={74} rx={14} {...GUIDE} />;
}

/** A forearm with the palm up: the arm, the thumb, four fingers from the index, and back down. */
const ARM_PATH = [
  'M-62 240C-56 180-44 130-45 84C-48 60-76 40-90 10C-98-8-108-20-120-34C-128-48-112-60-98-50C-84-40-74-24-62-18',
  'L-68-128C-68-147-42-148-41-129L-35-66L-30-152C-29-171-2-171-2-152L0-66L12-138C15-156 41-153 39-134L32-58',
  'L54-104C61-120 84-111 78-94L62-34C62 14 60 50 45 84C44 130 56 180 62 240Z',
].join('');
const ARM_CREASES_PATH = 'M-30 78Q0 86 30 78M-52-10Q-14 14-12 62M-44-28Q0-22 36 4M-14-42Q22-30 54-28';

const ILLUSTRATIONS: Record<CaptureKind, { skinDepth: SkinDepth | null; overlay: ReactNode }> = {
  face_shape: { skinDepth: 'deep', overlay: <Ellipse cx={0} cy={16} rx={108} ry={146} {...GUIDE} /> },
  skin: { skinDepth: 'light', overlay: <Ellipse cx={0} cy={16} rx={108} ry={146} {...GUIDE} /> },
  daily_check: { skinDepth: 'medium', overlay: <Ellipse cx={0} cy={16} rx={108} ry={146} {...GUIDE} /> },
  white_balance: { skinDepth: 'tan', overlay: <Path d="M-122 162L120 154L126 240H-126Z" fill="#FFFFFF" /> },
  cheek: { skinDepth: 'medium', overlay: <SquareGuide x={18} y={16} /> },
  jaw: { skinDepth: 'very_deep', overlay: <SquareGuide x={22} y={72} /> },
  wrist: {
    skinDepth: null,
    overlay: (
      <>
        <Path d={ARM_PATH} fill={REFERENCE_FACES.medium.coloring.skinHex} />
        <Path
          d={ARM_CREASES_PATH}
          fill="none"
          stroke="#5A3320"
          strokeOpacity={0.3}
          strokeWidth={2.5}
          strokeLinecap="round"
        />
        <SquareGuide x={-37} y={98} />
      </>
    ),
  },
};

/** Shows how to frame a capture. */
export function CaptureIllustration({
  kind,
  style,
}: {
  kind: CaptureKind;
  style: StyleProp<ViewStyle>;
}): ReactNode {
  const { skinDepth, overlay } = ILLUSTRATIONS[kind];
  const { x, y, width, height } = VIEW_BOX;
  return (
    <LinearGradient aria-hidden colors={BACKGROUND_COLORS} style={[styles.frame, style]}>
      {skinDepth && (
        <FaceChart
          face={{ ...REFERENCE_FACES[skinDepth], hairStyle: 'pulled-back' }}
          eyes="open"
          viewBox={VIEW_BOX}
          style={styles.chart}
        />
      )}
      <View style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" viewBox={`${x} ${y} ${width} ${height}`}>
          {overlay}
        </Svg>
      </View>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  frame: { aspectRatio: VIEW_BOX.width / VIEW_BOX.height, borderRadius: RADIUS.md, overflow: 'hidden' },
  chart: { width: '100%' },
});
