import type { ImageSize } from '@tonelle/engine/schemas/primitives';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { createThemedStyles } from '../../components/ui/theme';
import { RADIUS, SCREEN_INSET } from '../../constants/tokens';
import type { CheckRecord } from '../../state/tracker';
import { MediaImage } from '../shared/media-image';
import { alignPhoto } from './photo-alignment';

const FRAME_HEIGHT_RATIO = 1.12;
const MAX_FRAME_WIDTH = 440;

export function usePhotoFrame(): ImageSize {
  const width = Math.min(useWindowDimensions().width - 2 * SCREEN_INSET, MAX_FRAME_WIDTH);
  return { width, height: Math.round(width * FRAME_HEIGHT_RATIO) };
}

interface AlignedPhotoProps {
  check: CheckRecord;
  /** Drawn over the whole photo, and moved with it. */
  children?: ReactNode;
}

/** A check's photo, scaled and leveled so that the eyes are in the same position on every day. */
export function AlignedPhoto({ check, children }: AlignedPhotoProps): ReactNode {
  const styles = useStyles();
  const frame = usePhotoFrame();
  const { bounds, rotationRadians } = alignPhoto(check.geometry, frame);
  return (
    <View style={[styles.frame, frame]}>
      <View style={[styles.photo, bounds, { transform: [{ rotate: `${rotationRadians.toFixed(4)}rad` }] }]}>
        <MediaImage mediaKey={check.photoKey} fallbackIcon="cloud-offline-outline" />
        {children}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  frame: { borderRadius: RADIUS.xxl, overflow: 'hidden', backgroundColor: palette.input },
  photo: { position: 'absolute', pointerEvents: 'none' },
}));
