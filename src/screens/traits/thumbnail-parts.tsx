import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Path } from 'react-native-svg';
import { createThemedStyles, usePalette } from '../../components/ui/theme';
import { RADIUS } from '../../constants/tokens';
import { OVAL_FACE_PATH, THUMBNAIL_SIZE, type SkinZone } from './thumbnail-paths';

const DEFAULT_ZONE_WIDTH = 4.5;

export function ThumbnailFrame({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.frame}>
      {children}
    </View>
  );
}

export function OutlinePath({ path }: { path: string | undefined }): ReactNode {
  const { brand } = usePalette();
  return (
    <Path
      d={path}
      fill="none"
      stroke={brand}
      strokeWidth={1.5}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

export function FaceWithZone({ zone }: { zone: SkinZone | undefined }): ReactNode {
  return (
    <>
      {zone && (
        <Path
          d={zone.path}
          fill="none"
          stroke={zone.color}
          strokeWidth={zone.width ?? DEFAULT_ZONE_WIDTH}
          strokeLinecap="round"
        />
      )}
      <OutlinePath path={OVAL_FACE_PATH} />
    </>
  );
}

const useStyles = createThemedStyles((palette) => ({
  frame: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.md,
    overflow: 'hidden',
    backgroundColor: palette.brandTint,
  },
}));
