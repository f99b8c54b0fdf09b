import { createDrapeGeometry, DRAPE_PANEL_SIZE } from '@tonelle/engine/profile/drape';
import type { DoneScan } from '@tonelle/engine/schemas/scan';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { ScanPhoto } from '../shared/scan-photo';

const VIEW_BOX = `0 0 ${DRAPE_PANEL_SIZE.width} ${DRAPE_PANEL_SIZE.height}`;

/** The scan photo with cloth of `colorHex` under the chin. The face itself is never tinted. */
export function DrapedPhoto({ scan, colorHex }: { scan: DoneScan; colorHex: string }): ReactNode {
  const { crop, clothPath, shadowPaths, highlightPaths } = useMemo(() => createDrapeGeometry(scan), [scan]);
  return (
    <View style={styles.panel}>
      <ScanPhoto scan={scan} crop={crop} />
      <Svg
        width="100%"
        height="100%"
        viewBox={VIEW_BOX}
        preserveAspectRatio="none"
        style={StyleSheet.absoluteFill}
      >
        <Path d={clothPath} fill={colorHex} />
        {shadowPaths.map((path) => (
          <Path key={path} d={path} fill="#000000" fillOpacity={0.02} />
        ))}
        {highlightPaths.map((path) => (
          <Path key={path} d={path} fill="#FFFFFF" fillOpacity={0.012} />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    width: '100%',
    aspectRatio: DRAPE_PANEL_SIZE.width / DRAPE_PANEL_SIZE.height,
    pointerEvents: 'none',
  },
});
