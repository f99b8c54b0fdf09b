import { adjustColor } from '@tonelle/engine/face-chart/tones';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useIsDark } from '../ui/theme';

const DEFAULT_BACKDROP_HEX = '#EBDDC9';
/** Dark hair needs a light ground, so the dark theme only dims it. */
const DARK_THEME_LIGHTNESS_DELTA = -16;

/** Fills its parent with the tinted ground that a face chart is drawn on. */
export function ChartBackdrop({ hex = DEFAULT_BACKDROP_HEX }: { hex?: string }): ReactNode {
  const lightnessDelta = useIsDark() ? DARK_THEME_LIGHTNESS_DELTA : 0;
  return (
    <LinearGradient
      colors={[adjustColor(hex, lightnessDelta + 2, 0.85), adjustColor(hex, lightnessDelta - 4, 1.15)]}
      style={StyleSheet.absoluteFill}
    />
  );
}
