import type { ViewBox } from '@tonelle/engine/face-chart/scene';
import type { DoneScan } from '@tonelle/engine/schemas/scan';
import type { ReactNode } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import { MediaImage } from './media-image';

interface ScanPhotoProps {
  scan: Pick<DoneScan, 'photoKeys' | 'photoSize'>;
  /** The visible part, in photo pixels. */
  crop: ViewBox;
  /** Drawn over the photo. */
  children?: ReactNode;
}

function formatPercent(fraction: number): DimensionValue {
  return `${fraction * 100}%`;
}

/** A crop of the scan's face photo, as wide as its parent. */
export function ScanPhoto({ scan, crop, children }: ScanPhotoProps): ReactNode {
  const photoFrame = {
    left: formatPercent(-crop.x / crop.width),
    top: formatPercent(-crop.y / crop.height),
    width: formatPercent(scan.photoSize.width / crop.width),
    height: formatPercent(scan.photoSize.height / crop.height),
  };
  return (
    <View style={[styles.crop, { aspectRatio: crop.width / crop.height }]}>
      <MediaImage
        mediaKey={scan.photoKeys.face_shape}
        fallbackIcon="cloud-offline-outline"
        style={[styles.photo, photoFrame]}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  crop: { width: '100%', overflow: 'hidden' },
  photo: { position: 'absolute' },
});
