import { Image, type ImageContentFit } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon, type IconName } from '../../components/ui/icon';
import { createThemedStyles } from '../../components/ui/theme';
import { useMediaUri } from '../../state/media';

interface MediaImageProps {
  mediaKey: string | null;
  /** Omit for a decorative image. */
  label?: string;
  /** Shown when there is no key, or the image is not on this phone and cannot be downloaded. */
  fallbackIcon?: IconName;
  contentFit?: ImageContentFit;
  /** The default fills the parent. */
  style?: StyleProp<ViewStyle>;
}

/** A photo or content image, cached on the phone by its media key. */
export function MediaImage({
  mediaKey,
  label,
  fallbackIcon = 'image-outline',
  contentFit = 'cover',
  style = StyleSheet.absoluteFill,
}: MediaImageProps): ReactNode {
  const styles = useStyles();
  const { uri, hasFailed } = useMediaUri(mediaKey);
  return (
    <View style={[styles.frame, style]}>
      {uri !== null && (
        <Image
          source={{ uri }}
          recyclingKey={mediaKey}
          cachePolicy="memory"
          contentFit={contentFit}
          accessible={label !== undefined}
          accessibilityLabel={label ?? ''}
          style={StyleSheet.absoluteFill}
        />
      )}
      {(hasFailed || mediaKey === null) && <Icon name={fallbackIcon} size={22} color="secondaryText" />}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: palette.input,
  },
}));
