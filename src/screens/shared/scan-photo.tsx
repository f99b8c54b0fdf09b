import type { ViewBox } from '@tonelle/engine/face-chart/scene';
import type { DoneScan } from '@tonelle/engine/schemas/scan';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MediaImage } from './media-image';
import { getPhotoFrame } from './photo-frame';

interface ScanPhotoProps {
  scan: Pick<DoneScan, 'photoKeys' | 'photoSize'>;
  /** The visible part, in photo pixels. */
  crop: ViewBox;
  /** Drawn over the photo. */
  children?: ReactNode;
}

/** A crop of the scan's face photo, as wide as its parent. */
export function ScanPhoto({ scan, crop, children }: ScanPhotoProps): ReactNode {
  return (
    <View style={[styles.crop, { aspectRatio: crop.width / crop.height }]}>
      <MediaImage
        mediaKey={scan.photoKeys.face_shape}
        fallbackIcon="cloud-offline-outline"
        style={getPhotoFrame(scan.photoSize, crop)}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  crop: { width: '100%', overflow: 'hidden' },
});
