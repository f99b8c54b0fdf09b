import { CHART_VIEW_BOXES } from '@tonelle/engine/face-chart/face-chart';
import { createPhotoOutlinePath, getPhotoCrop } from '@tonelle/engine/face-chart/photo-overlay';
import type { DoneScan } from '@tonelle/engine/schemas/scan';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { RADIUS } from '../../constants/tokens';
import { ScanPhoto } from '../shared/scan-photo';

const LINE_COLOR = '#FFF6E2';
const LINE_SHADOW_COLOR = 'rgba(26, 23, 20, 0.28)';
/** The stroke width as a fraction of the crop's width. */
const STROKE_RATIO = 0.009;
/** Face mesh indices of the widths that the analyzer compares: forehead, cheekbones and jaw. */
const MEASURED_SPANS = [
  [54, 284],
  [234, 454],
  [172, 397],
];

/** The scan photo with the face's outline and the measured widths drawn over it. */
export function OutlinedPhoto({ scan, style }: { scan: DoneScan; style: StyleProp<ViewStyle> }): ReactNode {
  const crop = useMemo(() => getPhotoCrop(scan, CHART_VIEW_BOXES.face), [scan]);
  const outlinePath = useMemo(() => createPhotoOutlinePath(scan.landmarks), [scan]);
  const spansPath = MEASURED_SPANS.map(
    (indices) => `M${indices.map((index) => scan.landmarks[index]?.join(' ')).join('L')}`,
  ).join('');
  const strokeWidth = crop.width * STROKE_RATIO;
  return (
    <View
      accessible
      role="img"
      aria-label="Your scan photo with the outline of your face"
      style={[styles.frame, style]}
    >
      <ScanPhoto scan={scan} crop={crop}>
        <Svg
          width="100%"
          height="100%"
          viewBox={`${crop.x} ${crop.y} ${crop.width} ${crop.height}`}
          style={StyleSheet.absoluteFill}
        >
          <Path d={outlinePath} fill="none" stroke={LINE_SHADOW_COLOR} strokeWidth={strokeWidth * 2} />
          <Path d={outlinePath} fill="none" stroke={LINE_COLOR} strokeWidth={strokeWidth} />
          <Path
            d={spansPath}
            stroke={LINE_COLOR}
            strokeWidth={strokeWidth * 0.7}
            strokeDasharray={[strokeWidth * 0.1, strokeWidth * 2.4]}
            strokeLinecap="round"
          />
        </Svg>
      </ScanPhoto>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { borderRadius: RADIUS.md, overflow: 'hidden' } });
