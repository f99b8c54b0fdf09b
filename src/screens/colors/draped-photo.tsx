import { getPhotoCrop } from '@tonelle/engine/face-chart/photo-overlay';
import { pointSchema } from '@tonelle/engine/schemas/primitives';
import type { DoneScan } from '@tonelle/engine/schemas/scan';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { ScanPhoto } from '../shared/scan-photo';

/** Hair to collar, in face chart coordinates. */
const PHOTO_VIEW_BOX = { x: -122, y: -152, width: 244, height: 336 };
const CHIN_LANDMARK_INDEX = 152;
/** The cloth is drawn in units of 1% of the panel's width. */
const PANEL_HEIGHT = 172;
const CHIN_CLEARANCE = 4;

/** Starts at the lowest point of the neckline, rises beside the jaw, and runs off the bottom of the panel. */
const CLOTH_PATH =
  'M0 0C-20 0 -30 -12 -37 -27C-44 -25 -60 -22 -100 -10V120H100V-10C60 -22 44 -25 37 -27C30 -12 20 0 0 0Z';

/** How far each fold hangs below the neckline, and how far its lowest point is off center. */
const FOLDS = [
  { depth: 5, sway: 2 },
  { depth: 15, sway: -5 },
  { depth: 28, sway: 4 },
  { depth: 44, sway: -3 },
];
/** Overlapping translucent crescents of these thicknesses give a fold a soft edge without a blur filter. */
const FOLD_THICKNESSES = [1.2, 2.4, 3.6, 5];
const FOLD_OPACITY = 0.03;

/** A negative `thickness` puts the crescent above the fold's line. */
function createFoldPath({ depth, sway }: (typeof FOLDS)[number], thickness: number): string {
  const endX = 38 + depth * 0.45;
  const endY = -24 + depth * 0.15;
  // A symmetric cubic curve reaches three quarters of the way to its control points.
  const getControlY = (lowestY: number): number => endY + (lowestY - endY) / 0.75;
  const lineY = getControlY(depth);
  const edgeY = getControlY(depth + thickness);
  const leftX = sway - endX * 0.55;
  const rightX = sway + endX * 0.55;
  return `M${-endX} ${endY}C${leftX} ${lineY} ${rightX} ${lineY} ${endX} ${endY}C${rightX} ${edgeY} ${leftX} ${edgeY} ${-endX} ${endY}Z`;
}

/** The scan photo with cloth of `colorHex` under the chin. The face itself is never tinted. */
export function DrapedPhoto({ scan, colorHex }: { scan: DoneScan; colorHex: string }): ReactNode {
  const crop = useMemo(() => getPhotoCrop(scan, PHOTO_VIEW_BOX), [scan]);
  const [chinX, chinY] = pointSchema.parse(scan.landmarks[CHIN_LANDMARK_INDEX]);
  const scale = 100 / crop.width;
  const necklineX = (chinX - crop.x) * scale;
  const necklineY = Math.min((chinY - crop.y) * scale + CHIN_CLEARANCE, crop.height * scale);
  return (
    <View style={styles.panel}>
      <ScanPhoto scan={scan} crop={crop} />
      <Svg
        width="100%"
        height="100%"
        viewBox={`${-necklineX} ${-necklineY} 100 ${PANEL_HEIGHT}`}
        preserveAspectRatio="none"
        style={StyleSheet.absoluteFill}
      >
        <Path d={CLOTH_PATH} fill={colorHex} />
        {FOLD_THICKNESSES.flatMap((thickness) => [thickness, -thickness]).map((thickness) => (
          <Path
            key={thickness}
            d={FOLDS.map((fold) => createFoldPath(fold, thickness)).join('')}
            fill={thickness < 0 ? '#000000' : '#FFFFFF'}
            fillOpacity={FOLD_OPACITY}
          />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { width: '100%', aspectRatio: 100 / PANEL_HEIGHT, pointerEvents: 'none' },
});
