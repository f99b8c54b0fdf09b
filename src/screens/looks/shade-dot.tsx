import { adjustColor } from '@tonelle/engine/face-chart/tones';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { usePalette } from '../../components/ui/theme';

/** A round swatch. The caller names the shade in text. */
export function ShadeDot({ hex, size }: { hex: string; size: number }): ReactNode {
  const { border } = usePalette();
  return (
    <LinearGradient
      colors={[adjustColor(hex, 6), hex, adjustColor(hex, -5)]}
      start={{ x: 0.2, y: 0 }}
      end={{ x: 0.8, y: 1 }}
      style={{ width: size, height: size, borderRadius: size / 2, boxShadow: `0 0 0 1px ${border}` }}
    />
  );
}
