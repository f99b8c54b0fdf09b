import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { RADIUS } from '../constants/tokens';
import { ProgressRing } from './ui/progress';
import { createThemedStyles, usePalette } from './ui/theme';

const PHOTO_SIZE = 196;
const BAND_HEIGHT = 72;
const SWEEP_DURATION_MS = 1800;

/** The member's photo in a progress ring, with a band of light passing over it. */
export function AnalysisPortrait({ uri, fraction }: { uri: string | null; fraction: number }): ReactNode {
  const styles = useStyles();
  const { accent } = usePalette();
  const bandOffset = useSharedValue(-BAND_HEIGHT);
  useEffect(() => {
    bandOffset.set(withRepeat(withTiming(PHOTO_SIZE, { duration: SWEEP_DURATION_MS }), -1, true));
  }, [bandOffset]);
  const bandStyle = useAnimatedStyle(() => ({ transform: [{ translateY: bandOffset.get() }] }));

  return (
    <View aria-hidden style={styles.portrait}>
      <ProgressRing fraction={fraction} color={accent} size={PHOTO_SIZE + 28} strokeWidth={3}>
        <View style={styles.photo}>
          {uri !== null && (
            <Image
              source={{ uri }}
              cachePolicy="memory"
              accessibilityLabel=""
              style={StyleSheet.absoluteFill}
            />
          )}
          <Animated.View style={bandStyle}>
            <LinearGradient colors={[`${accent}00`, `${accent}B3`, `${accent}00`]} style={styles.band} />
          </Animated.View>
        </View>
      </ProgressRing>
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  portrait: { alignSelf: 'center' },
  photo: {
    width: PHOTO_SIZE,
    height: PHOTO_SIZE,
    borderRadius: RADIUS.pill,
    overflow: 'hidden',
    backgroundColor: palette.card,
  },
  band: { height: BAND_HEIGHT },
}));
