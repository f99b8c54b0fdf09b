import { SKIN_GUIDE_AREA } from '@tonelle/engine/capture/check-capture';
import type { Rectangle } from '@tonelle/engine/capture/rectangle';
import type { CaptureKind } from '@tonelle/engine/schemas/vocabulary';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { usePalette } from '../../components/ui/theme';
import { FACE_OVAL, FRAME_ASPECT_RATIO } from './frame-geometry';

const WIDTH = 300;
const HEIGHT = WIDTH / FRAME_ASPECT_RATIO;
const CORNER_RADIUS = 14;
const GUIDE_COLOR = '#F1DFB8';
const BRACKETS_PATH = 'M22 42V22H42M258 22H278V42M278 358V378H258M42 378H22V358';

function scaleToViewBox({ x, y, width, height }: Rectangle): Rectangle {
  return { x: x * WIDTH, y: y * HEIGHT, width: width * WIDTH, height: height * HEIGHT };
}

function createOvalPath(area: Rectangle): string {
  const { x, y, width, height } = scaleToViewBox(area);
  const radii = `${width / 2} ${height / 2}`;
  return `M${x} ${y + height / 2}a${radii} 0 1 0 ${width} 0a${radii} 0 1 0 ${-width} 0Z`;
}

function createRoundedRectanglePath(area: Rectangle): string {
  const { x, y, width, height } = scaleToViewBox(area);
  const [right, bottom] = [x + width, y + height];
  return [
    `M${x + CORNER_RADIUS} ${y}`,
    `H${right - CORNER_RADIUS}Q${right} ${y} ${right} ${y + CORNER_RADIUS}`,
    `V${bottom - CORNER_RADIUS}Q${right} ${bottom} ${right - CORNER_RADIUS} ${bottom}`,
    `H${x + CORNER_RADIUS}Q${x} ${bottom} ${x} ${bottom - CORNER_RADIUS}`,
    `V${y + CORNER_RADIUS}Q${x} ${y} ${x + CORNER_RADIUS} ${y}Z`,
  ].join('');
}

const FACE_PATH = createOvalPath(FACE_OVAL);
const SKIN_PATH = createRoundedRectanglePath(SKIN_GUIDE_AREA);
const FACE_AND_PAPER_PATH =
  createOvalPath({ x: 0.26, y: 0.08, width: 0.48, height: 0.53 }) +
  createRoundedRectanglePath({ x: 0.17, y: 0.65, width: 0.66, height: 0.25 });

const GUIDE_PATHS: Record<CaptureKind, string> = {
  face_shape: FACE_PATH,
  white_balance: FACE_AND_PAPER_PATH,
  cheek: SKIN_PATH,
  jaw: SKIN_PATH,
  wrist: SKIN_PATH,
  skin: FACE_PATH,
  daily_check: FACE_PATH,
};

/** Dims the frame around the area that the member should fill, and outlines that area. */
export function FrameGuide({ kind, hasError }: { kind: CaptureKind; hasError: boolean }): ReactNode {
  const palette = usePalette();
  const stroke = {
    fill: 'none',
    stroke: hasError ? palette.danger : GUIDE_COLOR,
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  } as const;
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.overlay]}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`} preserveAspectRatio="none">
        <Path
          d={`M0 0H${WIDTH}V${HEIGHT}H0Z${GUIDE_PATHS[kind]}`}
          fill={palette.page}
          fillOpacity={0.5}
          fillRule="evenodd"
        />
        <Path d={GUIDE_PATHS[kind]} {...stroke} strokeWidth={1.8} strokeDasharray={[4, 6]} />
        <Path d={BRACKETS_PATH} {...stroke} strokeWidth={2.5} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ overlay: { pointerEvents: 'none' } });
