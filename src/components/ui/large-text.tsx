import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

const MIN_SIDE_BY_SIDE_WIDTH = 280;
const MIN_DECORATED_WIDTH = 220;

/** Returns the window width divided by the font scale: the available width in units of unscaled text. */
export function useScaledWidth(): number {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale;
}

/** True when the scaled width is too small for two texts side by side. */
export function useHasLargeText(): boolean {
  return useScaledWidth() < MIN_SIDE_BY_SIDE_WIDTH;
}

/** Wraps a row's icon or thumbnail, and omits it when a long word would not fit beside it. */
export function RowDecoration({ children }: { children: ReactNode }): ReactNode {
  return useScaledWidth() < MIN_DECORATED_WIDTH ? null : children;
}
